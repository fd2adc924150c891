import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/design-system';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'nightPrimary' | 'nightSecondary';
type ButtonPalette = Record<'fill' | 'border' | 'label', ColorName>;

const PALETTES: Record<ButtonVariant, ButtonPalette> = {
  primary: { fill: 'primary', border: 'primary', label: 'textOnPrimary' },
  secondary: { fill: 'field', border: 'divider', label: 'text' },
  danger: { fill: 'danger', border: 'danger', label: 'textOnPrimary' },
  nightPrimary: { fill: 'accent', border: 'accent', label: 'nightBackground' },
  nightSecondary: { fill: 'nightSurface', border: 'nightSurfaceRaised', label: 'bedtimeNarration' },
};
const DISABLED_PALETTE: ButtonPalette = { fill: 'divider', border: 'divider', label: 'textMuted' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const palette = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
        style,
      ]}
    >
      {isLoading && <Spinner color={palette.label} />}
      {!isLoading && icon && <InlineIcon name={icon} color={palette.label} />}
      <Text variant="heading" fontSize={18} color={palette.label} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
