import { computePictureFrame } from './pictureLayout';

test('fills the width of a tall area and crops the sky', () => {
  const actual = computePictureFrame({ width: 540, height: 700 });

  expect(actual).toEqual({ width: 540, height: 1080, left: 0, top: -95 });
});

test('narrows and centres the page in a short area, so that no figure is cropped', () => {
  const actual = computePictureFrame({ width: 320, height: 315 });

  expect(actual).toEqual({ width: 270, height: 540, left: 25, top: -82.5 });
});

test('leaves no gap above the page', () => {
  const actual = computePictureFrame({ width: 360, height: 600 });

  expect(actual.top).toBe(0);
});
