import type { Page } from '@playwright/test';

const FRAME_MS = 16;

export interface Point {
  x: number;
  y: number;
}

interface FingerPath {
  from: Point;
  to: Point;
}

interface MoveOptions {
  durationMs?: number;
  /** Runs while the fingers are still down. */
  beforeRelease?: () => Promise<void>;
}

/** Sends real touch events, one finger per path. */
async function moveFingers(
  page: Page,
  paths: FingerPath[],
  { durationMs = 200, beforeRelease }: MoveOptions,
) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (ratio: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * ratio,
      y: from.y + (to.y - from.y) * ratio,
    }));
  const stepCount = Math.ceil(durationMs / FRAME_MS);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function dragFinger(page: Page, from: Point, to: Point, options: MoveOptions = {}) {
  return moveFingers(page, [{ from, to }], options);
}

/** Moves two fingers horizontally about `center`, from one distance apart to another. */
export function pinchFingers(page: Page, center: Point, fromDistance: number, toDistance: number) {
  const paths = [-0.5, 0.5].map((side) => ({
    from: { x: center.x + side * fromDistance, y: center.y },
    to: { x: center.x + side * toDistance, y: center.y },
  }));
  return moveFingers(page, paths, { durationMs: 400 });
}

export async function tapTwice(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page);
  // The events are queued together, so that a busy machine cannot stretch the gap between the taps.
  await Promise.all(
    [0, 1].flatMap(() => [
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ]),
  );
}
