import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test as endToEndTest } from '../../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

export const DEMO_ADMIN = { email: 'admin@spineout.example', password: 'spineout-demo' };
export const DEMO_STAFF = { email: 'staff@spineout.example', password: 'spineout-demo' };

/** Opens devices in the style of the Playwright project, without animation. */
export const test = endToEndTest.extend({
  openDevice: async ({ openDevice }, use, { project }) => {
    await use((options) =>
      openDevice({
        platform: project.name,
        reducedMotion: 'reduce',
        deviceScaleFactor: 2,
        ...options,
      }),
    );
  },
});

/** Waits for `visibleText`, then saves the screen at both sizes in both color schemes. */
export async function captureScreen(page: Page, name: string, visibleText: string | RegExp) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      const variant = `${test.info().project.name}-${colorScheme}-${viewport.width}`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
        animations: 'disabled',
      });
    }
  }
}

/** A size or scheme change takes a media event, a React render and a list layout to settle. */
function waitForRender(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

export { expect };
