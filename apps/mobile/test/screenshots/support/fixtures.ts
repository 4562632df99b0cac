import path from 'node:path';
import type { ElementHandle, Page } from '@playwright/test';
import { createDevice } from '../../e2e/support/device';
import { expect, test as endToEndTest } from '../../e2e/support/fixtures';
import { DEFAULT_VIEWPORT, getVariants } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../../screenshots');

/** Opens devices in the style of the Playwright project, without animation. */
export const test = endToEndTest.extend({
  openDevice: async ({ openDevice }, use, { project }) => {
    await use((options) =>
      openDevice({
        platform: project.metadata.platform,
        reducedMotion: 'reduce',
        deviceScaleFactor: 2,
        ...options,
      }),
    );
  },
});

// Scenarios find their elements in English. A capture switches to the project's language.

/** Waits for `visibleText`, then saves the screen in each variant. */
export async function captureScreen(page: Page, name: string, visibleText?: string | RegExp) {
  if (visibleText) await expect(locateText(page, visibleText)).toBeVisible();
  await runInProjectLanguage(page, () => captureVariants(page, name));
}

/** Saves the screen in each variant, scrolled to `text`. */
export async function captureSection(page: Page, name: string, text: string) {
  const scrollTarget = await locateText(page, text).elementHandle();
  await runInProjectLanguage(page, () => captureVariants(page, name, scrollTarget));
}

/**
 * Presses a button in the project's language, and saves the field error (`alert`), sheet (`dialog`)
 * or toast (`status`) that follows. The app translates their text once, at the press.
 */
export async function capturePress(
  page: Page,
  name: string,
  buttonName: string | RegExp,
  expectedRole: 'alert' | 'dialog' | 'status',
) {
  const button = await page.getByRole('button', { name: buttonName, exact: true }).elementHandle();
  await runInProjectLanguage(page, async () => {
    await button.click();
    await expect(page.getByRole(expectedRole).first()).toBeVisible();
    await captureVariants(page, name);
  });
}

function locateText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function runInProjectLanguage(page: Page, callback: () => Promise<void>) {
  const { setLanguageTag } = createDevice(page);
  await setLanguageTag(test.info().project.metadata.languageTag);
  await waitForRender(page);
  await callback();
  await setLanguageTag(null);
  await waitForRender(page);
}

async function captureVariants(page: Page, name: string, scrollTarget?: ElementHandle<Element>) {
  const { setFontScale } = createDevice(page);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of getVariants(test.info().project.name)) {
    const { viewport, colorScheme, fontScale } = variant;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    if (fontScale) await setFontScale(fontScale);
    await waitForRender(page);
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
      animations: 'disabled',
    });
    if (fontScale) await setFontScale(1);
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
}

/** A size or scheme change takes a media event, a React render and a list layout to settle. */
function waitForRender(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

export { DEMO_ADMIN, DEMO_STAFF } from '../../e2e/support/demo-store';
export { expect };
