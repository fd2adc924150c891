import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/design-system';
import { Screen, Skeleton, Wordmark } from '@/ui';

import { HERO_HEIGHT } from './HomeHero';
import { RecentStoriesSkeleton } from './RecentStories';

export function HomeSkeleton(): ReactNode {
  return (
    <Screen header={<Wordmark fontSize={21} />} landscapeHeight={HERO_HEIGHT + spacing.md}>
      <View style={styles.hero}>
        <Skeleton width={128} height={sizes.touchTarget} borderRadius={radii.pill} />
        <Skeleton height={sizes.button} borderRadius={radii.button} />
      </View>
      <Skeleton width={140} height={24} />
      <RecentStoriesSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { height: HERO_HEIGHT, justifyContent: 'space-between' },
});
