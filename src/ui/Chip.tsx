import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii, sizes, spacing } from '@/design-system';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Portrait } from './Portrait';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH = 280;
/** The largest scale at which the longest built-in label fits on one line. */
const MAX_FONT_SCALE = 1.6;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  portraitUrl?: string;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  portraitUrl,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_WIDTH * fontScale, width - 2 * spacing.gutter);
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { maxWidth },
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        portraitUrl !== undefined && styles.withPortrait,
      ]}
    >
      {portraitUrl !== undefined && <Portrait url={portraitUrl} size={32} />}
      {icon && <InlineIcon name={icon} size={18} color={color} />}
      <Text
        variant="labelBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <InlineIcon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  disabled: { opacity: 0.45 },
  withPortrait: { paddingLeft: spacing.xs },
  label: { flexShrink: 1 },
});
