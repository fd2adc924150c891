import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/features/profiles/activeProfile';
import { useStoryRecord, useStoryStore } from '@/features/stories/storyStore';

import { NewStoryForm } from './NewStoryForm';
import { createDefaultDraft, createRetryDraft } from './storyDraft';

export function NewStoryScreen(): ReactNode {
  const { retryStoryId } = useLocalSearchParams<{ retryStoryId?: string }>();
  const failedStory = useStoryRecord(retryStoryId)?.story;
  const records = useStoryStore((state) => state.records);
  const profile = useActiveProfile();
  if (!profile) return null;

  const stories = records
    .map(({ story }) => story)
    .filter(({ profileId }) => profileId === profile.id);
  return (
    <NewStoryForm
      key={profile.id}
      profile={profile}
      initialDraft={
        failedStory ? createRetryDraft(profile, failedStory) : createDefaultDraft(profile, stories)
      }
      isMoralPreset={failedStory !== undefined || profile.defaults.moralId !== undefined}
    />
  );
}
