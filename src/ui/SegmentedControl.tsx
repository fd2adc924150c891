import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/design-system';

import { useIsLargeText } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PALETTES = {
  day: { track: 'surfaceSunken', label: 'textSecondary', thumb: 'field', selected: 'primaryText' },
  night: {
    track: 'nightSurface',
    label: 'nightTextMuted',
    thumb: 'nightText',
    selected: 'nightBackground',
  },
} as const;

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

export interface Option<Id> {
  id: Id;
  label: string;
}

interface SegmentedControlProps<Id> {
  'aria-label': string;
  options: readonly Option<Id>[];
  value: Id;
  onChange: (id: Id) => void;
  tone?: keyof typeof PALETTES;
}

export function SegmentedControl<Id>({
  'aria-label': accessibleLabel,
  options,
  value,
  onChange,
  tone = 'day',
}: SegmentedControlProps<Id>): ReactNode {
  const palette = PALETTES[tone];
  const isLargeText = useIsLargeText();
  // Large text wraps, so the options are divided evenly between the rows.
  const rowCount = Math.ceil(options.length / MAX_LARGE_TEXT_COLUMN_COUNT);
  const widthPercent = Math.floor(100 / Math.ceil(options.length / rowCount));
  return (
    <View
      role="radiogroup"
      aria-label={accessibleLabel}
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {options.map(({ id, label }) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[
            styles.segment,
            isLargeText && { minWidth: `${widthPercent}%` },
            id === value && { backgroundColor: colors[palette.thumb] },
          ]}
        >
          <Text
            variant="labelBold"
            fontSize={15}
            color={id === value ? palette.selected : palette.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radii.field },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
});
