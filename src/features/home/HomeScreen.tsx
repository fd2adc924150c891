import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { spacing } from '@/design-system';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { NowPlayingBar } from '@/features/sleep/NowPlayingBar';
import { StorageErrorBanner } from '@/features/stories/StorageErrorBanner';
import { isStoryUnfinished, type StoryRecord } from '@/features/stories/storyRecord';
import { useStoryStore } from '@/features/stories/storyStore';
import { OfflineBanner, Screen } from '@/ui';

import { HomeHeader } from './HomeHeader';
import { HERO_HEIGHT, HomeHero } from './HomeHero';
import { HubCards } from './HubCards';
import { RecentStories } from './RecentStories';
import { UnfinishedStoryCard } from './UnfinishedStoryCard';

/** A failure stays on Home only until a newer story exists. */
function needsStatusCard({ story }: StoryRecord, index: number): boolean {
  return isStoryUnfinished(story) || (story.status === 'failed' && index === 0);
}

export function HomeScreen(): ReactNode {
  const profile = useActiveProfile();
  const statusRecords = useStoryStore(useShallow((state) => state.records.filter(needsStatusCard)));
  if (!profile) return null;
  return (
    <Screen header={<HomeHeader />} landscapeHeight={HERO_HEIGHT + spacing.md}>
      <HomeHero profile={profile} />
      <NowPlayingBar />
      <OfflineBanner />
      <StorageErrorBanner />
      {statusRecords.map(({ story }) => (
        <UnfinishedStoryCard key={story.id} story={story} />
      ))}
      <RecentStories profile={profile} />
      <HubCards />
    </Screen>
  );
}
