import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Waits until the outbox is empty. A tab's root screen must be visible. */
export function waitUntilSynced(page: Page) {
  return expect(page.getByRole('button', { name: 'Sync: Up to date' })).toBeVisible();
}
