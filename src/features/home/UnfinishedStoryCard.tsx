import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { openStory } from '@/features/stories/storyNavigation';
import { StoryProgressBar } from '@/features/stories/StoryProgressBar';
import { getStoryTitle } from '@/features/stories/storyRecord';
import { getStageLabel } from '@/features/stories/storyStages';
import { cardStyle, Icon, SpotPicture, Text, Touchable } from '@/ui';

/** Shows a story that is being made, or one that failed. */
export function UnfinishedStoryCard({ story }: { story: Story }): ReactNode {
  const title = getStoryTitle(story);
  const statusText = story.failureReason ?? getStageLabel(story);
  return (
    <Touchable
      aria-label={`${title}. ${statusText}`}
      onPress={() => openStory(story)}
      style={[cardStyle, styles.card]}
    >
      <SpotPicture name="egg" size={56} />
      <View style={styles.details}>
        <Text variant="labelBold" numberOfLines={1}>
          {title}
        </Text>
        {story.status !== 'failed' && <StoryProgressBar story={story} />}
        <Text variant="caption" color="textSecondary">
          {statusText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  details: { flex: 1, gap: 2 },
});
