import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing } from '@/design-system';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'primaryText',
  isLoading = false,
  isDisabled = false,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <InlineIcon name={icon} color={color} />}
      <Text variant="labelBold" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <InlineIcon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
