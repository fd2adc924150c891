import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  createStory,
  previewStory,
  type Story,
  type StoryInput,
  type StoryPreview,
} from '@/core/api/generated';
import { queryClient } from '@/core/query/queryClient';
import { invalidateAccount } from '@/features/account/accountQueries';
import { watchStory } from '@/features/notifications/storyNotifications';
import { getRecordsById } from '@/features/stories/storyStore';
import { receiveStories } from '@/features/stories/storySync';

interface DraftRequests {
  preview: UseQueryResult<StoryPreview>;
  /** Resolves to null, with no credit spent, when the preview has a warning not yet shown. */
  creation: UseMutationResult<Story | null, Error, StoryInput>;
}

function getPreviewOptions(
  draftId: string,
  input: StoryInput,
): { queryKey: QueryKey; queryFn: () => Promise<StoryPreview> } {
  return { queryKey: ['storyPreview', draftId, input], queryFn: () => previewStory(input) };
}

async function hasUnseenWarning(draftId: string, input: StoryInput): Promise<boolean> {
  const options = getPreviewOptions(draftId, input);
  if (queryClient.getQueryData(options.queryKey)) return false;
  const preview = await queryClient.fetchQuery(options);
  return preview.isRepeat || preview.unsupportedTerms.length > 0;
}

async function submitDraft(draftId: string, input: StoryInput): Promise<Story | null> {
  if (await hasUnseenWarning(draftId, input)) return null;
  const recordsAtRequest = getRecordsById();
  const story = await createStory(input, { 'Idempotency-Key': draftId });
  void receiveStories([story], recordsAtRequest);
  watchStory(story.id);
  return story;
}

/** Returns the requests of one draft. Every submission of it has the same idempotency key. */
export function useDraftRequests(previewInput: StoryInput): DraftRequests {
  const [draftId] = useState(randomUUID);
  return {
    preview: useQuery({
      ...getPreviewOptions(draftId, previewInput),
      placeholderData: keepPreviousData,
    }),
    creation: useMutation({
      mutationFn: (input) => submitDraft(draftId, input),
      onSettled: () => void invalidateAccount(),
    }),
  };
}
