import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LINE_HEIGHT_RATIO, textVariants } from '@/design-system';

import { DEFAULT_ICON_SIZE, Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends IconProps {
  /** In a top-aligned row, centres the icon on the first line of text with this font size. */
  textFontSize?: number;
}

/** An icon beside text, which grows with the system text size. */
export function InlineIcon({
  size = DEFAULT_ICON_SIZE,
  textFontSize = 0,
  ...iconProps
}: InlineIconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, textVariants.label.maxFontScale);
  return (
    <View style={[styles.line, { minHeight: textFontSize * textScale * LINE_HEIGHT_RATIO }]}>
      <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
