import path from 'node:path';
import type { Page } from '@playwright/test';
import { createDevice } from '../../e2e/support/device';
import { expect, test as endToEndTest } from '../../e2e/support/fixtures';
import { buildFontScaleCss } from '../../e2e/support/font-scale';
import { DEFAULT_VIEWPORT, getVariants, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../../screenshots');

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

/** Waits for `visibleText`, then saves the screen in each variant. */
export async function captureScreen(page: Page, name: string, visibleText?: string | RegExp) {
  if (visibleText) {
    await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  }
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of getVariants(test.info().project.name)) {
    await captureVariant(page, name, variant);
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await waitForRender(page);
}

async function captureVariant(page: Page, name: string, variant: Variant) {
  const { viewport, colorScheme, languageTag, fontScale } = variant;
  const { setLanguageTag } = createDevice(page);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  if (languageTag) await setLanguageTag(languageTag);
  const styleTag = fontScale && (await page.addStyleTag({ content: buildFontScaleCss(fontScale) }));
  await waitForRender(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
    animations: 'disabled',
  });
  if (styleTag) await styleTag.evaluate((element: Element) => element.remove());
  if (languageTag) await setLanguageTag(null);
}

/** A size or scheme change takes a media event, a React render and a list layout to settle. */
function waitForRender(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

export { DEMO_ADMIN, DEMO_STAFF } from '../../e2e/support/demo-store';
export { expect };
