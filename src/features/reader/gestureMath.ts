import type { PageLayout } from './pageLayout';

/** A pinch that ends below this scale returns to the whole picture. */
export const MIN_ZOOMED_SCALE = 1.08;

const MIN_TURN_DISTANCE = 20;
const MIN_FLICK_VELOCITY = 250;

export interface Point {
  x: number;
  y: number;
}

/** Returns the page step of a finished swipe: 1, -1 or 0. A flick back cancels the swipe. */
export function getSwipeStep(translationX: number, velocityX: number): number {
  'worklet';
  const isFlick = Math.abs(velocityX) >= MIN_FLICK_VELOCITY;
  const isTurn = isFlick
    ? velocityX * translationX > 0
    : Math.abs(translationX) >= MIN_TURN_DISTANCE;
  return isTurn ? -Math.sign(translationX) : 0;
}

function getPictureCenter({ picture }: PageLayout): Point {
  'worklet';
  return { x: picture.left + picture.width / 2, y: picture.top + picture.height / 2 };
}

function clampAxis(offset: number, center: number, length: number, screenLength: number): number {
  'worklet';
  if (length <= screenLength) return screenLength / 2 - center;
  return Math.min(Math.max(offset, screenLength - center - length / 2), length / 2 - center);
}

/** Limits `offset` so that no edge of the picture at `scale` moves into the screen. */
export function clampOffset(offset: Point, scale: number, layout: PageLayout): Point {
  'worklet';
  const center = getPictureCenter(layout);
  return {
    x: clampAxis(offset.x, center.x, layout.picture.width * scale, layout.screen.width),
    y: clampAxis(offset.y, center.y, layout.picture.height * scale, layout.screen.height),
  };
}

/** Returns the unscaled picture point under `screenPoint`, relative to the picture's centre. */
export function findPicturePoint(
  screenPoint: Point,
  offset: Point,
  scale: number,
  layout: PageLayout,
): Point {
  'worklet';
  const center = getPictureCenter(layout);
  return {
    x: (screenPoint.x - center.x - offset.x) / scale,
    y: (screenPoint.y - center.y - offset.y) / scale,
  };
}

/** Returns the offset that puts `picturePoint` under `screenPoint` at `scale`, within bounds. */
export function alignPicturePoint(
  picturePoint: Point,
  screenPoint: Point,
  scale: number,
  layout: PageLayout,
): Point {
  'worklet';
  const center = getPictureCenter(layout);
  const offset = {
    x: screenPoint.x - center.x - picturePoint.x * scale,
    y: screenPoint.y - center.y - picturePoint.y * scale,
  };
  return clampOffset(offset, scale, layout);
}
