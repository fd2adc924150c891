import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/core/navigation';
import { colors, radii, sizes, spacing } from '@/design-system';
import { Button, IconButton } from '@/ui';

interface StepButtonsProps {
  stepIndex: number;
  stepCount: number;
  onStepChange: (stepIndex: number) => void;
}

export function StepButtons({ stepIndex, stepCount, onStepChange }: StepButtonsProps): ReactNode {
  const hasNextStep = stepIndex < stepCount - 1;
  return (
    <View style={styles.row}>
      {stepIndex > 0 && (
        <IconButton
          aria-label="Previous step"
          icon="chevron-back"
          isFlat
          onPress={() => onStepChange(stepIndex - 1)}
          style={styles.previous}
        />
      )}
      <Button
        label="Done"
        variant={hasNextStep ? 'secondary' : 'primary'}
        onPress={goBack}
        style={styles.done}
      />
      {hasNextStep && (
        <Button label="Next" onPress={() => onStepChange(stepIndex + 1)} style={styles.next} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  previous: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  done: { flexGrow: 1 },
  next: { flexBasis: '54%', flexShrink: 1 },
});
