import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Portrait } from './Portrait';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        portraitUrl !== undefined && styles.withPortrait,
      ]}
    >
      {portraitUrl !== undefined && <Portrait url={portraitUrl} size={32} />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="labelBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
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
