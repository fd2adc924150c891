import { useState } from 'react';
import { type ScrollViewProps, useWindowDimensions, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/design-system';

/** With large text in a shorter window, a fixed footer would leave no room for the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 440;
/** Overflow up to this height hides only the content's bottom padding. */
const OVERFLOW_TOLERANCE = 12;

interface FooterLayout {
  /** False when the footer must scroll with the content. */
  isFooterFixed: boolean;
  /** The top border of a fixed footer, visible only if the content overflows. */
  dividerStyle: ViewStyle;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useFooterLayout(dividerColor: ColorName = 'divider'): FooterLayout {
  const { height, fontScale } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;
  return {
    isFooterFixed: height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER,
    dividerStyle: {
      borderTopWidth: 1,
      borderTopColor: isOverflowing ? colors[dividerColor] : 'transparent',
    },
    scrollViewProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, nextHeight) => setContentHeight(nextHeight),
    },
  };
}
