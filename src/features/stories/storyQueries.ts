import {
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { ignoreNotFoundError } from '@/core/api/errors';
import { deleteStory } from '@/core/api/generated';
import { queryClient } from '@/core/query/queryClient';
import { invalidateAccount } from '@/features/account/accountQueries';

import { downloadStory } from './storyDownloads';
import { isStoryUnfinished } from './storyRecord';
import { removeRecords, useStoryRecord, useStoryStore } from './storyStore';
import { refreshStory, syncStories } from './storySync';

const BACKGROUND_POLL_INTERVAL_MS = 3000;
const FOREGROUND_POLL_INTERVAL_MS = 500;
const SYNC_QUERY_KEY = ['storySync'];

// These queries hold the state of a request. The stories themselves are in the story store.

/** Syncs on mount, on return to the foreground and on reconnection. */
export function useStorySyncQuery(): UseQueryResult<null> {
  return useQuery({ queryKey: SYNC_QUERY_KEY, queryFn: () => syncStories().then(() => null) });
}

export function invalidateStories(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
}

function getRefreshOptions(storyId: string): UseQueryOptions<null> {
  return {
    queryKey: ['storyRefresh', storyId],
    queryFn: async () => {
      await refreshStory(storyId);
      await downloadStory(storyId);
      return null;
    },
  };
}

/** Fetches a story until it has failed or is on the device, polling while it is unfinished. */
export function useStoryRefreshQuery(storyId: string): UseQueryResult<null> {
  const record = useStoryRecord(storyId);
  return useQuery({
    ...getRefreshOptions(storyId),
    enabled: !record?.isDownloaded,
    refetchInterval: ({ state }) => {
      const isDownloadDue = record?.story.status === 'ready' && state.status !== 'error';
      const isPolling = isDownloadDue || (record !== undefined && isStoryUnfinished(record.story));
      return isPolling && FOREGROUND_POLL_INTERVAL_MS;
    },
  });
}

export function useUnfinishedStoryPolling(): void {
  const storyIds = useStoryStore(
    useShallow(({ records }) =>
      records.filter(({ story }) => isStoryUnfinished(story)).map(({ story }) => story.id),
    ),
  );
  useQueries({
    queries: storyIds.map((storyId) => ({
      ...getRefreshOptions(storyId),
      refetchInterval: BACKGROUND_POLL_INTERVAL_MS,
    })),
  });
}

export function useDeleteStoryMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (storyId) => {
      await deleteStory(storyId).catch(ignoreNotFoundError);
      await removeRecords([storyId]);
      void invalidateAccount();
    },
  });
}
