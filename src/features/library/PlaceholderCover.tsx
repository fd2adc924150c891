import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { colors, radii, sizes, spacing } from '@/design-system';
import { StoryProgressBar } from '@/features/stories/StoryProgressBar';
import { SpotPicture } from '@/ui';

const PICTURE_WIDTH_RATIO = 0.7;

/** Fills the cover of an unfinished or failed story, which has no picture. */
export function PlaceholderCover({ story, width }: { story: Story; width: number }): ReactNode {
  const hasFailed = story.status === 'failed';
  return (
    <View style={[styles.cover, !hasFailed && styles.unfinished]}>
      <SpotPicture
        name="egg"
        size={width * PICTURE_WIDTH_RATIO}
        style={hasFailed && styles.faded}
      />
      <View style={styles.footer}>
        {!hasFailed && (
          <View style={styles.progress}>
            <StoryProgressBar story={story} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  unfinished: { backgroundColor: colors.violetSoft },
  faded: { opacity: 0.55 },
  footer: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  progress: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.surface },
});
