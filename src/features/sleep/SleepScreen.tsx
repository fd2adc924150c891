import type { UseQueryResult } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SleepSound } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { colors, spacing } from '@/design-system';
import {
  ErrorBanner,
  HeaderBar,
  layoutStyles,
  OfflineBanner,
  TitleRow,
  useBottomPadding,
  useHeaderHeight,
  useScrollState,
} from '@/ui';

import { LockedControls, PlayerControls } from './PlayerControls';
import { playSound } from './sleepPlayer';
import { usePlaybackStore } from './sleepStore';
import { SoundGrid, SoundGridSkeleton } from './SoundGrid';
import { useAreSoundsLocked, useSelectedSound, useSoundsQuery } from './soundQueries';
import { SoundScenery } from './SoundScenery';

/** The height of everything below the scenery, at the default text size. */
const CONTROLS_HEIGHT = 420;
const MIN_SCENERY_HEIGHT = 164;
const MAX_SCENERY_HEIGHT = 320;

function SoundNotice({ sounds }: { sounds: UseQueryResult<SleepSound[]> }): ReactNode {
  const isOffline = useIsOffline();
  const failure = usePlaybackStore((state) => state.failure);
  const failedSound = sounds.data?.find(({ id }) => id === failure?.soundId);
  if (failedSound) {
    return <ErrorBanner error={failure?.error} onRetry={() => playSound(failedSound)} isNight />;
  }
  if (isOffline) {
    const detail = sounds.data ? 'Saved sounds still play.' : 'Connect to get the sounds.';
    return <OfflineBanner detail={detail} isNight />;
  }
  return !sounds.data && <ErrorBanner error={sounds.error} onRetry={sounds.refetch} isNight />;
}

export function SleepScreen(): ReactNode {
  const sounds = useSoundsQuery();
  const selectedSound = useSelectedSound(sounds.data);
  const isLocked = useAreSoundsLocked();
  const { isScrolled, handleScroll } = useScrollState();
  const headerHeight = useHeaderHeight();
  const paddingBottom = useBottomPadding();
  const freeHeight = useWindowDimensions().height - headerHeight - CONTROLS_HEIGHT - paddingBottom;
  const sceneryHeight = Math.min(Math.max(freeHeight, MIN_SCENERY_HEIGHT), MAX_SCENERY_HEIGHT);
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <HeaderBar isScrolled={isScrolled} fill="nightBackground">
        <TitleRow title="Sleep Sounds" tone="night" />
      </HeaderBar>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingTop: headerHeight + sceneryHeight, paddingBottom }}
      >
        <SoundScenery soundId={selectedSound?.id} height={sceneryHeight} />
        <View style={[layoutStyles.column, styles.content]}>
          {isLocked ? <LockedControls /> : <PlayerControls sound={selectedSound} />}
          {!(isLocked && sounds.data) && <SoundNotice sounds={sounds} />}
          {sounds.data && <SoundGrid sounds={sounds.data} isLocked={isLocked} />}
          {sounds.isPending && <SoundGridSkeleton />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.nightBackground },
  content: { gap: spacing.lg, paddingVertical: spacing.md },
});
