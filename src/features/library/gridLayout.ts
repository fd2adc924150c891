import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/design-system';
import { useIsLargeText } from '@/ui';

export const COVER_ASPECT_RATIO = 0.82;
export const COLUMN_GAP = 14;

const MIN_COVER_WIDTH = 130;
const LARGE_TEXT_MIN_COVER_WIDTH = 200;

export function useGridLayout(): { columnCount: number; coverWidth: number } {
  const { width } = useWindowDimensions();
  const minWidth = useIsLargeText() ? LARGE_TEXT_MIN_COVER_WIDTH : MIN_COVER_WIDTH;
  // Each column is counted with one gap, so the row is given one gap more than it has.
  const rowWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter + COLUMN_GAP;
  const columnCount = Math.max(Math.floor(rowWidth / (minWidth + COLUMN_GAP)), 1);
  return { columnCount, coverWidth: rowWidth / columnCount - COLUMN_GAP };
}
