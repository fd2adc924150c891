import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, shadows, sizes, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Visible text after the icon. It turns the circle into a pill. */
  caption?: string;
  color?: ColorName;
  fill?: ColorName;
  isFlat?: boolean;
}

export function IconButton({
  icon,
  caption,
  color = 'text',
  fill = 'surface',
  isFlat = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        caption !== undefined && styles.pill,
        !isFlat && { backgroundColor: colors[fill], boxShadow: shadows.control },
        style,
      ]}
    >
      <Icon name={icon} size={caption === undefined ? 22 : 18} color={color} />
      {caption !== undefined && (
        <Text variant="labelBold" color={color} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
