import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { colors, radii, spacing } from '@/design-system';
import { Fade } from '@/ui';

import { PAGE_COUNT } from './storyRecord';

/** Shows one segment per page, filled once that page is illustrated. */
export function StoryProgressBar({ story }: { story: Story }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Pages illustrated"
      aria-valuemin={0}
      aria-valuemax={PAGE_COUNT}
      aria-valuenow={story.progress}
      style={styles.bar}
    >
      {Array.from({ length: PAGE_COUNT }, (_, index) => (
        <View key={index} style={styles.segment}>
          <Fade isVisible={index < story.progress} style={styles.fill} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
});
