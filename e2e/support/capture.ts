import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Longer than the longest transition. */
const SETTLE_DELAY_MS = 500;

/** Saves screenshots/PROJECT/NAME.png, and checks the screen for WCAG A and AA violations. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left > innerWidth,
    ),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name.replace('screens-', '')}/${name}.png`,
  });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // Keyboard scrolling concerns the browser preview only.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `Accessibility violations on ${name}`).toEqual([]);
}
