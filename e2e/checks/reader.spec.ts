import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  getPicture,
  openBook,
  readZoomScale,
  selectTextSize,
  swipeForward,
  turnToPage,
} from '../support/reader';
import { dragFinger, pinchFingers, tapTwice } from '../support/touch';

const CENTER = { x: 195, y: 400 };
const LEFT_EDGE = { x: 20, y: 400 };
const RIGHT_EDGE = { x: 370, y: 400 };

async function readPictureLeft(page: Page, pageIndex: number) {
  return (await getPicture(page, pageIndex).boundingBox())!.x;
}

async function zoomByDoubleTap(page: Page, pageIndex: number) {
  await tapTwice(page, CENTER);
  await expect.poll(() => readZoomScale(page, pageIndex)).toBe(2);
}

test.beforeEach(async ({ page, api, profile }) => {
  await openBook(page, (await api.createReadyStory(profile)).id);
});

test.describe('turning', () => {
  test('the page follows the finger', async ({ page }) => {
    const restingLeft = await readPictureLeft(page, 1);

    await dragFinger(
      page,
      { x: 300, y: 400 },
      { x: 150, y: 400 },
      {
        beforeRelease: () =>
          expect.poll(() => readPictureLeft(page, 1)).toBeLessThan(restingLeft - 110),
      },
    );
  });

  test('a short, slow swipe turns the page', async ({ page }) => {
    await dragFinger(page, { x: 220, y: 400 }, { x: 170, y: 400 }, { durationMs: 700 });

    await expect(getPicture(page, 2)).toBeVisible();
  });

  test('a tap on the right edge turns forward', async ({ page }) => {
    await page.touchscreen.tap(RIGHT_EDGE.x, RIGHT_EDGE.y);

    await expect(getPicture(page, 2)).toBeVisible();
  });

  test('a tap on the left edge turns back', async ({ page }) => {
    await turnToPage(page, 3);

    await page.touchscreen.tap(LEFT_EDGE.x, LEFT_EDGE.y);

    await expect(getPicture(page, 2)).toBeVisible();
  });

  test('the next page is loaded at full size before it is turned to', async ({ page }) => {
    await expect(page.locator('img[src$="page-2.jpg"]')).toHaveJSProperty('naturalWidth', 1440);
  });

  test('under Reduce Motion the page does not slide', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    const restingLeft = await readPictureLeft(page, 1);

    await dragFinger(
      page,
      { x: 300, y: 400 },
      { x: 150, y: 400 },
      {
        beforeRelease: async () => expect(await readPictureLeft(page, 1)).toBe(restingLeft),
      },
    );

    await expect(getPicture(page, 2)).toBeVisible();
  });
});

test.describe('zooming', () => {
  test('a pinch zooms to at most 4×', async ({ page }) => {
    await pinchFingers(page, CENTER, 30, 360);

    expect(await readZoomScale(page, 1)).toBe(4);
  });

  test('page 3, zoomed to 2× and dragged 300 points, is still page 3', async ({ page }) => {
    await turnToPage(page, 3);
    await zoomByDoubleTap(page, 3);

    await dragFinger(page, { x: 350, y: 400 }, { x: 50, y: 400 });

    const picture = (await getPicture(page, 3).boundingBox())!;
    expect(picture.x + picture.width).toBeCloseTo(page.viewportSize()!.width, 0);
  });

  test('the band fades while zoomed', async ({ page }) => {
    await zoomByDoubleTap(page, 1);

    await expect(page.getByTestId('narration-band-1').locator('..')).toHaveCSS('opacity', '0');
  });

  test('pages turn again after pinching back out', async ({ page }) => {
    await zoomByDoubleTap(page, 1);
    await pinchFingers(page, CENTER, 300, 60);

    await swipeForward(page);

    await expect(getPicture(page, 2)).toBeVisible();
  });
});

test.describe('controls', () => {
  test('fade, and return on a tap', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Close book' })).toBeHidden();

    await page.touchscreen.tap(CENTER.x, CENTER.y);

    await expect(page.getByRole('button', { name: 'Close book' })).toBeVisible();
  });

  test('bedtime light and text size are remembered', async ({ page }) => {
    await page.getByRole('switch', { name: 'Bedtime light' }).tap();
    await selectTextSize(page, 'Largest');

    await page.reload();

    await page.getByRole('button', { name: 'Text size' }).tap();
    await expect(page.getByRole('radio', { name: 'Largest' })).toBeChecked();
    await expect(page.getByRole('switch', { name: 'Bedtime light' })).toBeChecked();
  });
});

test.describe('touch lock', () => {
  test.beforeEach(({ page }) => page.getByRole('button', { name: 'Touch lock' }).tap());

  test('a swipe turns the page and an edge tap does not', async ({ page }) => {
    await page.touchscreen.tap(RIGHT_EDGE.x, RIGHT_EDGE.y);
    await swipeForward(page);

    await expect(getPicture(page, 2)).toBeVisible();
  });

  test('a long press unlocks', async ({ page }) => {
    await dragFinger(page, CENTER, CENTER, {
      beforeRelease: () => expect(page.getByRole('button', { name: 'Close book' })).toBeVisible(),
    });
  });
});
