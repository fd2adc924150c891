import { sizes, spacing } from '@/design-system';

// The illustrator's page, in its own units.
const PAGE_WIDTH = 1080;
const PAGE_HEIGHT = 2160;
const FIGURE_AREA_TOP = 250;
const FACE_AREA_BOTTOM = 1500;

/** A screen with a larger width-to-height ratio shows the whole page instead of filling itself. */
const MAX_FILLED_ASPECT_RATIO = 0.6;
const MAX_BAND_HEIGHT_RATIO = 0.4;
const MAX_TYPE_SCALE = 1.25;

export interface Size {
  width: number;
  height: number;
}

export interface PageLayout {
  screen: Size;
  picture: Size & { left: number; top: number };
  band: { width: number; bottom: number; maxHeight: number };
  /** The narration size on this screen, relative to the design's. */
  typeScale: number;
  isTextEnlarged: boolean;
}

/** Positions the picture and the band. Unless `isTextEnlarged`, the band stays below every face. */
export function computePageLayout(
  screen: Size,
  bottomInset: number,
  isTextEnlarged: boolean,
): PageLayout {
  const scales = [screen.width / PAGE_WIDTH, screen.height / PAGE_HEIGHT];
  const isFilled = screen.width / screen.height <= MAX_FILLED_ASPECT_RATIO;
  const scale = isFilled ? Math.max(...scales) : Math.min(...scales);
  const width = PAGE_WIDTH * scale;
  const height = PAGE_HEIGHT * scale;
  // Sky is cropped before ground, which leaves the most room for the band.
  const top = -Math.min(height - screen.height, FIGURE_AREA_TOP * scale);

  const visibleWidth = Math.min(width, screen.width);
  const bandBottom = Math.max(bottomInset - spacing.sm, spacing.sm);
  const heightBelowFaces = screen.height - bandBottom - (top + FACE_AREA_BOTTOM * scale);
  const heightLimit = screen.height * MAX_BAND_HEIGHT_RATIO;
  return {
    screen,
    picture: { width, height, top, left: (screen.width - width) / 2 },
    band: {
      width: visibleWidth - 2 * spacing.md,
      bottom: bandBottom,
      maxHeight: isTextEnlarged ? heightLimit : Math.min(heightLimit, heightBelowFaces),
    },
    typeScale: Math.min(visibleWidth / sizes.designWidth, MAX_TYPE_SCALE),
    isTextEnlarged,
  };
}
