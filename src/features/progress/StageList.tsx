import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { getCurrentStage, getStageLabel, STAGES } from '@/features/stories/storyStages';
import { Icon, layoutStyles, Spinner, Text } from '@/ui';

const MARKER_SIZE = 26;

export function StageList({ story }: { story: Story }): ReactNode {
  const currentIndex = STAGES.indexOf(getCurrentStage(story));
  return (
    <View aria-live="polite" style={styles.list}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.row}>
          <View style={styles.marker}>
            {index < currentIndex && (
              <View accessible role="img" aria-label="Done">
                <Icon name="checkmark-circle" size={MARKER_SIZE} color="success" />
              </View>
            )}
            {index === currentIndex && <Spinner />}
            {index > currentIndex && (
              <Icon name="ellipse-outline" size={MARKER_SIZE} color="fieldBorder" />
            )}
          </View>
          <Text
            variant={index === currentIndex ? 'labelBold' : 'label'}
            fontSize={17}
            color={index > currentIndex ? 'textMuted' : 'text'}
            style={layoutStyles.fill}
          >
            {getStageLabel(story, stage)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE + spacing.xs, justifyContent: 'center' },
});
