import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

import { sizes, spacing } from '@/design-system';

import { Grid } from './Grid';

/** The window width for each column at which a caption's longest word fits its tile. */
const WINDOW_WIDTH_PER_COLUMN = 96;
const MIN_COLUMN_COUNT = 2;

/** A grid of captioned tiles, with fewer columns on a narrow screen or with large text. */
export function TileGrid({
  maxColumnCount = Infinity,
  ...viewProps
}: ViewProps & { maxColumnCount?: number }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, sizes.maxContentWidth) / fontScale;
  const fittingCount = Math.floor(scaledWidth / WINDOW_WIDTH_PER_COLUMN);
  const columnCount = Math.max(Math.min(fittingCount, maxColumnCount), MIN_COLUMN_COUNT);
  return <Grid {...viewProps} columnCount={columnCount} gap={spacing.sm} />;
}
