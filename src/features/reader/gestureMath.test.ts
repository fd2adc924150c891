import { alignPicturePoint, clampOffset, findPicturePoint, getSwipeStep } from './gestureMath';
import { computePageLayout } from './pageLayout';

const layout = computePageLayout({ width: 400, height: 800 }, 0, false);

test.each([
  ['a short, slow swipe to the left turns forward', -24, -30, 1],
  ['a short, slow swipe to the right turns back', 24, 30, -1],
  ['a tiny flick turns', -10, -600, 1],
  ['a tiny, slow movement does not turn', -10, -30, 0],
  ['a swipe that is flicked back does not turn', -120, 600, 0],
])('%s', (_, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX)).toBe(expectedStep);
});

test('zooming keeps the pinched point under the fingers', () => {
  const focalPoint = { x: 120, y: 300 };
  const picturePoint = findPicturePoint(focalPoint, { x: 0, y: 0 }, 1, layout);

  const offset = alignPicturePoint(picturePoint, focalPoint, 3, layout);

  expect(findPicturePoint(focalPoint, offset, 3, layout)).toEqual(picturePoint);
});

test('panning stops at the edge of the picture', () => {
  expect(clampOffset({ x: 900, y: -900 }, 2, layout)).toEqual({ x: 200, y: -400 });
});
