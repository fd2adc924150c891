import { computePageLayout } from './pageLayout';

const FACE_AREA = { left: 90, right: 990, top: 330, bottom: 1500 };
const PHONES = [
  { width: 320, height: 568 },
  { width: 360, height: 840 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const TABLETS = [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

describe.each([...PHONES, ...TABLETS])('at $width×$height', (screen) => {
  const { picture, band } = computePageLayout(screen, 34, false);
  const scale = picture.width / 1080;

  test('no face is cropped', () => {
    expect(picture.left + FACE_AREA.left * scale).toBeGreaterThanOrEqual(0);
    expect(picture.left + FACE_AREA.right * scale).toBeLessThanOrEqual(screen.width);
    expect(picture.top + FACE_AREA.top * scale).toBeGreaterThanOrEqual(0);
  });

  test('the band covers no face at the default text size', () => {
    const bandTop = screen.height - band.bottom - band.maxHeight;

    expect(Math.round(bandTop)).toBeGreaterThanOrEqual(
      Math.round(picture.top + FACE_AREA.bottom * scale),
    );
  });
});

test.each(PHONES)('the picture fills a $width×$height phone', (screen) => {
  const { picture } = computePageLayout(screen, 0, false);

  expect(picture.width).toBeGreaterThanOrEqual(screen.width);
  expect(picture.top + picture.height).toBeGreaterThanOrEqual(screen.height);
});

test.each(TABLETS)('a $width×$height tablet shows the whole page', (screen) => {
  const { picture } = computePageLayout(screen, 0, false);

  expect(picture.height).toBeCloseTo(screen.height);
  expect(picture.left).toBeGreaterThan(0);
});
