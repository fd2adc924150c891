import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/design-system';
import { type Option, SegmentedControl, TextButton } from '@/ui';

import { type TextSize, useReaderPalette, useReaderPreferences } from './readerPreferences';

const TEXT_SIZE_OPTIONS: Option<TextSize>[] = [
  { id: 'regular', label: 'Regular' },
  { id: 'large', label: 'Large' },
  { id: 'largest', label: 'Largest' },
];

interface TextMenuProps {
  isBandVisible: boolean;
  onToggleBand: () => void;
}

export function TextMenu({ isBandVisible, onToggleBand }: TextMenuProps): ReactNode {
  const { textSize, isBedtimeLight } = useReaderPreferences();
  const palette = useReaderPalette();
  return (
    <View style={[styles.menu, { backgroundColor: colors[palette.control] }]}>
      <SegmentedControl
        aria-label="Size of the words"
        options={TEXT_SIZE_OPTIONS}
        value={textSize}
        onChange={(nextSize) => useReaderPreferences.setState({ textSize: nextSize })}
        tone={isBedtimeLight ? 'night' : 'day'}
      />
      <TextButton
        label={isBandVisible ? 'Hide the words' : 'Show the words'}
        icon={isBandVisible ? 'eye-off-outline' : 'eye-outline'}
        color={palette.icon}
        onPress={onToggleBand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 280,
    alignSelf: 'flex-end',
    marginRight: spacing.md,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    boxShadow: shadows.control,
  },
});
