import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design-system';

const LARGE_TEXT_FONT_SCALE = 1.5;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The centred content column, with gutters and the tablet width limit. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

/** Returns true when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

/** Returns the distance from the top of the screen to the bottom of the header. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + sizes.header;
}

/** Returns the bottom padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
