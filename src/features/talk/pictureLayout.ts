/** A page, and its band that holds every face, figure and prop, in the illustrator's units. */
const PAGE_WIDTH = 1080;
const PAGE_HEIGHT = 2160;
const SUBJECT_TOP = 330;
const SUBJECT_BOTTOM = 1590;

export interface Size {
  width: number;
  height: number;
}

export interface PictureFrame extends Size {
  top: number;
  left: number;
}

/** Returns the largest frame for a page whose subject band is wholly inside `area`. */
export function computePictureFrame(area: Size): PictureFrame {
  const scale = Math.min(area.width / PAGE_WIDTH, area.height / (SUBJECT_BOTTOM - SUBJECT_TOP));
  const width = Math.ceil(PAGE_WIDTH * scale);
  return {
    width,
    height: PAGE_HEIGHT * scale,
    top: Math.min(area.height - SUBJECT_BOTTOM * scale, 0),
    left: (area.width - width) / 2,
  };
}
