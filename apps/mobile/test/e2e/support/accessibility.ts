import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Returns axe's serious and critical violations in both color schemes, one line per element. */
export async function findAxeViolations(page: Page) {
  const violations: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app receives the change in the first frame, and has rendered it by the second.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    const results = await new AxeBuilder({ page })
      // This input takes the focus to receive a scanner's keystrokes, and is not a control.
      .exclude('[data-testid="hardware-scanner-input"]')
      // The default mode opens a second page for each run, to support iframes.
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of results.violations) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      violations.push(...nodes.map((node) => `${colorScheme} ${id}: ${node.html}`));
    }
  }
  return violations;
}

/** Returns the controls that are narrower or lower than `MIN_TARGET_SIZE`. */
export function findSmallTargets(page: Page) {
  return page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('checkbox'))
    .or(page.getByRole('radio'))
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `target-size: ${element.ariaLabel ?? element.textContent}`),
      MIN_TARGET_SIZE,
    );
}

/** Returns the texts that extend past a side of the window, except in a horizontal scroll view. */
export function findOverflowingTexts(page: Page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) => {
    const isInHorizontalScrollView = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > window.innerWidth) && !isInHorizontalScrollView(element);
      })
      .map((element) => `overflow: ${element.textContent}`);
  });
}
