import type { ReactNode } from 'react';

import { spacing } from '@/design-system';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { NowPlayingBar } from '@/features/sleep/NowPlayingBar';
import { StorageErrorBanner } from '@/features/stories/StorageErrorBanner';
import { OfflineBanner, Screen } from '@/ui';

import { HomeHeader } from './HomeHeader';
import { HERO_HEIGHT, HomeHero } from './HomeHero';
import { HubCards } from './HubCards';
import { RecentStories } from './RecentStories';

export function HomeScreen(): ReactNode {
  const profile = useActiveProfile();
  if (!profile) return null;
  return (
    <Screen header={<HomeHeader />} landscapeHeight={HERO_HEIGHT + spacing.md}>
      <HomeHero profile={profile} />
      <NowPlayingBar />
      <OfflineBanner />
      <StorageErrorBanner />
      <RecentStories profile={profile} />
      <HubCards />
    </Screen>
  );
}
