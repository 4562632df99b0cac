import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { buildDeviceUrl, type DeviceOptions } from '../../../dev/device/device-options';
import { createDevice, type Device } from './device';
import { createTestStore, type TestStore } from './test-store';

type OpenDeviceOptions = Partial<Pick<DeviceOptions, 'platform' | 'server'>> &
  BrowserContextOptions;

interface Fixtures {
  /** A new USD store with one administrator and no products. */
  store: TestStore;
  /** Opens the app on a new device with empty storage. A console error on it fails the test. */
  openDevice: (options?: OpenDeviceOptions) => Promise<Device>;
}

// Chromium logs each 4xx response, including those that the app expects and handles.
const CLIENT_ERROR_RESPONSE_PATTERN = /^Failed to load resource: .* status of 4\d\d/;

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  store: async ({}, use) => {
    await use(await createTestStore());
  },

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await use(async ({ platform = 'ios', server = 'real', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_PREVIEW_URL,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isApiClientError =
          message.location().url.includes('/api/') &&
          CLIENT_ERROR_RESPONSE_PATTERN.test(message.text());
        if (message.type() === 'error' && !isApiClientError) consoleErrors.push(message.text());
      });
      await page.goto(buildDeviceUrl({ platform, server }));
      return createDevice(page);
    });

    for (const context of contexts) await context.close();
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export { createTestStore, expect };
