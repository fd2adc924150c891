import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './layout';
import { Portrait } from './Portrait';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEADING_SIZE = 40;

interface ListRowProps {
  label: string;
  onPress: () => void;
  value?: string;
  portraitUrl?: string;
  icon?: IconName;
  tone?: 'primary' | 'success' | 'warning' | 'danger' | 'violet';
  /** Makes the row a radio button with this state. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  value,
  portraitUrl,
  icon,
  tone = 'primary',
  isSelected,
  isDisabled = false,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {portraitUrl !== undefined && <Portrait url={portraitUrl} size={LEADING_SIZE} />}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Soft`] }]}>
          <Icon name={icon} color={tone} />
        </View>
      )}
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        <Text variant="labelBold" color={tone === 'danger' ? 'danger' : 'text'} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text fontSize={15} color="textSecondary" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {!isRadio && <Icon name="chevron-forward" size={18} color="textMuted" />}
      {isSelected === true && <Icon name="checkmark-circle" size={24} color="primary" />}
      {isSelected === false && <Icon name="ellipse-outline" size={24} color="fieldBorder" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
  iconTile: {
    width: LEADING_SIZE,
    height: LEADING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedTexts: { flex: 1 },
  text: { flexShrink: 1 },
});
