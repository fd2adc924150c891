import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorOption } from '@/core/api/generated';
import { colors, radii } from '@/design-system';
import { Icon, Touchable } from '@/ui';

import { Grid } from './Grid';

const ROW_COUNT = 2;
const MIN_LIGHT_GREEN_CHANNEL = 0x98;

/** Estimates the lightness of a #rrggbb colour from its green channel. */
function isLightColor(color: string): boolean {
  return parseInt(color.slice(3, 5), 16) >= MIN_LIGHT_GREEN_CHANNEL;
}

interface SwatchGridProps {
  'aria-label': string;
  options: ColorOption[];
  value: string;
  onChange: (id: string) => void;
}

export function SwatchGrid({
  'aria-label': accessibleLabel,
  options,
  value,
  onChange,
}: SwatchGridProps): ReactNode {
  return (
    <Grid
      role="radiogroup"
      aria-label={accessibleLabel}
      columnCount={Math.ceil(options.length / ROW_COUNT)}
      gap={2}
    >
      {options.map(({ id, label, color }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={label}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={styles.target}
        >
          <View style={[styles.ring, id === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {id === value && (
                <Icon name="checkmark" color={isLightColor(color) ? 'text' : 'textOnPrimary'} />
              )}
            </View>
          </View>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  target: { width: '100%', maxWidth: 56, alignSelf: 'center' },
  ring: {
    aspectRatio: 1,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.coverSpine,
  },
});
