import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { startTalkActivity, type TalkSession } from '@/core/api/generated';
import { queryClient } from '@/core/query/queryClient';
import { invalidateAccount } from '@/features/account/accountQueries';

import { useStoryChoice } from './storyChoice';

interface TalkSessionState {
  query: UseQueryResult<TalkSession>;
  storyId: string | null;
  /** Loads the steps for another story. The current steps stay when it rejects. */
  changeStory: (storyId: string | null) => Promise<void>;
  /** Starts again without a story, after the first request was refused. */
  clearStory: () => void;
}

/** Starts an activity on mount. Every request has the same Idempotency-Key, so it counts once. */
export function useTalkSession(activityId: string, profileId: string): TalkSessionState {
  const choice = useStoryChoice(profileId);
  const [startId] = useState(() => randomUUID());
  const [storyId, setStoryId] = useState(choice.storyId);

  function buildOptions(requestedStoryId: string | null): UseQueryOptions<TalkSession> {
    return {
      queryKey: ['talkSession', startId, requestedStoryId],
      queryFn: () =>
        startTalkActivity(
          { activityId, profileId, storyId: requestedStoryId ?? undefined },
          { 'Idempotency-Key': startId },
        ).finally(() => void invalidateAccount()),
      staleTime: Infinity,
      // A request can use a free start, so only the parent repeats a failed one.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    };
  }

  return {
    query: useQuery(buildOptions(storyId)),
    storyId,
    changeStory: async (nextStoryId) => {
      await queryClient.fetchQuery(buildOptions(nextStoryId));
      setStoryId(nextStoryId);
      choice.saveStoryId(nextStoryId);
    },
    clearStory: () => setStoryId(null),
  };
}
