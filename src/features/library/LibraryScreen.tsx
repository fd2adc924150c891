import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/network/connectivityStore';
import { useStorySyncQuery } from '@/features/stories/storyQueries';
import { useStoryStore } from '@/features/stories/storyStore';
import { Button, MessageScreen, TitleRow } from '@/ui';

import { EmptyLibraryScreen } from './EmptyLibraryScreen';
import { StoryGridScreen } from './StoryGridScreen';

export function LibraryScreen(): ReactNode {
  const sync = useStorySyncQuery();
  const hasStories = useStoryStore((state) => state.records.length > 0);
  const isRestored = useStoryStore((state) => state.isRestored);
  // While offline, the banner already says why the sync failed.
  const syncError = useIsOffline() ? null : sync.error;
  const isLoading = hasStories ? !isRestored : sync.isPending;

  if (hasStories || isLoading) {
    return <StoryGridScreen isLoading={isLoading} syncError={syncError} />;
  }
  if (syncError) {
    return (
      <MessageScreen
        header={<TitleRow title="Library" />}
        sky="morning"
        picture="train"
        title="We couldn’t load your stories"
        message={getErrorMessage(syncError)}
      >
        <Button label="Try again" isLoading={sync.isFetching} onPress={sync.refetch} />
      </MessageScreen>
    );
  }
  return <EmptyLibraryScreen />;
}
