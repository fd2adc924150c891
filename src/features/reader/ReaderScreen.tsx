import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '@/core/api/errors';
import { goHome } from '@/core/navigation';
import { useIsOffline } from '@/core/network/connectivityStore';
import { StorageFullError } from '@/core/services/StorageFullError';
import { useStoryRefreshQuery } from '@/features/stories/storyQueries';
import { useStoryRecord } from '@/features/stories/storyStore';
import { Button, MessageScreen } from '@/ui';

import { BookSkeleton } from './BookSkeleton';
import { OpenBook } from './OpenBook';

export function ReaderScreen(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const record = useStoryRecord(storyId);
  const refresh = useStoryRefreshQuery(storyId);
  const isOffline = useIsOffline();
  const [isStreaming, setIsStreaming] = useState(false);

  if (record && record.story.status !== 'ready')
    return <Redirect href={`/stories/${storyId}/progress`} />;
  if (record && (record.isDownloaded || isStreaming))
    return <OpenBook key={storyId} record={record} />;
  if (refresh.isFetching || refresh.isPending) return <BookSkeleton />;
  if (refresh.isError) {
    const message = isOffline
      ? 'You’re offline. It will open by itself once you’re back online.'
      : getErrorMessage(refresh.error);
    return (
      <MessageScreen picture="train" title="This book isn’t here yet" message={message}>
        <Button label="Try again" onPress={refresh.refetch} />
        {refresh.error instanceof StorageFullError && (
          <Button
            label="Read without saving"
            variant="secondary"
            onPress={() => setIsStreaming(true)}
          />
        )}
      </MessageScreen>
    );
  }
  if (record) return <BookSkeleton />;
  return (
    <MessageScreen
      picture="elephant"
      title="This story is gone"
      message="It was deleted, perhaps on another device."
    >
      <Button label="Back to Home" onPress={goHome} />
    </MessageScreen>
  );
}
