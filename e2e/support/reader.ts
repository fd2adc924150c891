import { expect, type Page } from '@playwright/test';

import { dragFinger } from './touch';

/** Matches only while `pageIndex` is the current page. */
export function getPicture(page: Page, pageIndex: number) {
  return page.getByRole('img', { name: `Page ${pageIndex} of 6` });
}

export async function openBook(page: Page, storyId: string) {
  await page.goto(`/stories/${storyId}`);
  await expect(getPicture(page, 1)).toBeVisible();
}

export function swipeForward(page: Page) {
  return dragFinger(page, { x: 240, y: 280 }, { x: 90, y: 280 });
}

/** Swipes from the first page to `targetIndex`, and waits until that page has settled. */
export async function turnToPage(page: Page, targetIndex: number) {
  for (let pageIndex = 2; pageIndex <= targetIndex; pageIndex += 1) {
    await swipeForward(page);
    await expect(getPicture(page, pageIndex)).toBeVisible();
  }
  await expect(page.getByTestId(`narration-band-${targetIndex}`)).toBeInViewport({ ratio: 0.99 });
}

export async function finishBook(page: Page) {
  await turnToPage(page, 6);
  await swipeForward(page);
  await expect(page.getByRole('heading', { name: 'The End' })).toBeVisible();
}

export function readZoomScale(page: Page, pageIndex: number) {
  return getPicture(page, pageIndex).evaluate(
    (element) => new DOMMatrix(getComputedStyle(element).transform).a,
  );
}

export async function selectTextSize(page: Page, label: string) {
  await page.getByRole('button', { name: 'Text size' }).tap();
  await page.getByRole('radio', { name: label, exact: true }).tap();
}
