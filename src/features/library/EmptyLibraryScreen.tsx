import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsOffline } from '@/core/network/connectivityStore';
import { spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { openNewStory } from '@/features/stories/storyNavigation';
import {
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  TitleRow,
  useEmptyStatePictureHeight,
} from '@/ui';

/** The banner's area is reserved, so that the picture stays on the landscape when it appears. */
const BANNER_AREA_HEIGHT_RATIO = 0.1;

export function EmptyLibraryScreen(): ReactNode {
  const account = useAccountQuery().data;
  const profile = useActiveProfile();
  const isOffline = useIsOffline();
  const bannerAreaHeight = useWindowDimensions().height * BANNER_AREA_HEIGHT_RATIO;
  const landscapeHeight = bannerAreaHeight + spacing.lg + useEmptyStatePictureHeight();
  const subject = profile ? `${profile.displayName}’s first book` : 'Your first book';
  return (
    <Screen header={<TitleRow title="Library" />} sky="morning" landscapeHeight={landscapeHeight}>
      <View style={{ minHeight: bannerAreaHeight }}>
        <OfflineBanner detail="New stories will have to wait." />
      </View>
      <EmptyState
        picture="egg"
        title="No stories yet"
        message={
          isOffline
            ? `${subject} can hatch as soon as you’re back online.`
            : `${subject} is waiting to hatch.`
        }
      >
        <Button
          label="New story"
          icon="add"
          isDisabled={isOffline}
          onPress={() => openNewStory(account)}
        />
      </EmptyState>
    </Screen>
  );
}
