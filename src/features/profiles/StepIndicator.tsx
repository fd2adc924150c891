import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';

import { type Step, STEPS } from './profileDraft';

export function StepIndicator({ step }: { step: Step }): ReactNode {
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: -spacing.sm },
  segment: { width: 34, height: 6, borderRadius: radii.pill, backgroundColor: colors.field },
  reached: { backgroundColor: colors.primary },
});
