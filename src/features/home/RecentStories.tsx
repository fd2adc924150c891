import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Profile } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { spacing } from '@/design-system';
import { StoryCover } from '@/features/stories/StoryCover';
import { openStory } from '@/features/stories/storyNavigation';
import { useStorySyncQuery } from '@/features/stories/storyQueries';
import { isStoryUnfinished, type StoryRecord } from '@/features/stories/storyRecord';
import { useStoryStore } from '@/features/stories/storyStore';
import {
  Card,
  ErrorBanner,
  layoutStyles,
  ScrollRow,
  SectionHeader,
  Skeleton,
  SpotPicture,
  Text,
  TextButton,
  Touchable,
} from '@/ui';

import { UnfinishedStoryCard } from './UnfinishedStoryCard';

const MAX_RECENT_STORY_COUNT = 6;
const COVER_WIDTH = 128;
const COVER_ASPECT_RATIO = 0.74;
const MAX_COVER_SCALE = 1.5;

export function RecentStoriesSkeleton(): ReactNode {
  return (
    <View style={styles.skeletonRow}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} width={COVER_WIDTH} height={COVER_WIDTH / COVER_ASPECT_RATIO} />
      ))}
    </View>
  );
}

interface RecentStoryListProps {
  profile: Profile;
  /** True when a status card shows one of this child's stories, which replaces the empty state. */
  hasStatusCard: boolean;
}

function RecentStoryList({ profile, hasStatusCard }: RecentStoryListProps): ReactNode {
  const sync = useStorySyncQuery();
  const isOffline = useIsOffline();
  const width = COVER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COVER_SCALE);
  const records = useStoryStore(
    useShallow((state) =>
      state.records
        .filter(({ story }) => story.profileId === profile.id && story.status === 'ready')
        .slice(0, MAX_RECENT_STORY_COUNT),
    ),
  );

  if (records.length > 0) {
    return (
      <ScrollRow contentContainerStyle={styles.covers}>
        {records.map((record) => (
          <Touchable
            key={record.story.id}
            aria-label={record.story.title}
            onPress={() => openStory(record.story)}
            style={{ width }}
          >
            <StoryCover record={record} aspectRatio={COVER_ASPECT_RATIO} />
            <Text variant="captionBold" numberOfLines={2} style={styles.title}>
              {record.story.title}
            </Text>
          </Touchable>
        ))}
      </ScrollRow>
    );
  }
  if (sync.isPending) return <RecentStoriesSkeleton />;
  if (sync.isError && !isOffline) return <ErrorBanner error={sync.error} onRetry={sync.refetch} />;
  if (hasStatusCard) return null;
  return (
    <Card style={styles.emptyCard}>
      <SpotPicture name="egg" size={88} />
      <View style={layoutStyles.fill}>
        <Text variant="heading">No stories yet</Text>
        <Text
          variant="body"
          fontSize={15}
          color="textSecondary"
        >{`${profile.displayName}’s first book will hatch right here.`}</Text>
      </View>
    </Card>
  );
}

/** A failure stays on Home only until a newer story exists. */
function needsStatusCard({ story }: StoryRecord, index: number): boolean {
  return isStoryUnfinished(story) || (story.status === 'failed' && index === 0);
}

export function RecentStories({ profile }: { profile: Profile }): ReactNode {
  const statusRecords = useStoryStore(useShallow((state) => state.records.filter(needsStatusCard)));
  const hasStatusCard = statusRecords.some(({ story }) => story.profileId === profile.id);
  return (
    <View style={styles.section}>
      <SectionHeader title="Recent stories">
        <TextButton
          label="Library"
          trailingIcon="chevron-forward"
          onPress={() => router.navigate('/library')}
        />
      </SectionHeader>
      <View style={styles.stories}>
        {statusRecords.map(({ story }) => (
          <UnfinishedStoryCard key={story.id} story={story} />
        ))}
        <RecentStoryList profile={profile} hasStatusCard={hasStatusCard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  stories: { gap: spacing.md },
  covers: { gap: spacing.md },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  skeletonRow: {
    flexDirection: 'row',
    gap: spacing.md,
    marginRight: -spacing.gutter,
    paddingBottom: 50,
    overflow: 'hidden',
  },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
