import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ignoreNotFoundError } from '@/core/api/errors';
import {
  deleteProfile,
  type Profile,
  type StoryDefaults,
  updateProfile,
} from '@/core/api/generated';
import { invalidateAccount } from '@/features/account/accountQueries';
import { removeRecords, restoreRecords, useStoryStore } from '@/features/stories/storyStore';

import { updateCachedProfiles, upsertById } from './profileQueries';

export function useSaveDefaultsMutation(
  profile: Profile,
): UseMutationResult<void, Error, StoryDefaults> {
  return useMutation({
    mutationFn: async (defaults) => {
      const { id, items, portraitUrl, ...input } = profile;
      const savedProfile = await updateProfile(id, { ...input, defaults });
      await updateCachedProfiles((profiles) => upsertById(profiles, savedProfile));
    },
  });
}

async function removeStoredStories(profileId: string): Promise<void> {
  await restoreRecords();
  const stories = useStoryStore.getState().records.map(({ story }) => story);
  await removeRecords(stories.filter((story) => story.profileId === profileId).map(({ id }) => id));
}

export function useDeleteProfileMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (profileId) => {
      await deleteProfile(profileId).catch(ignoreNotFoundError);
      await removeStoredStories(profileId);
      await updateCachedProfiles((profiles) => profiles.filter(({ id }) => id !== profileId));
      // The server refunds the profile's unfinished stories.
      void invalidateAccount();
    },
  });
}
