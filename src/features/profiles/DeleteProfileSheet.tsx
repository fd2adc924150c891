import type { ReactNode } from 'react';

import type { Profile } from '@/core/api/generated';
import { formatCount } from '@/core/format';
import { useStorySyncQuery } from '@/features/stories/storyQueries';
import { useStoryStore } from '@/features/stories/storyStore';
import { ConfirmSheet } from '@/ui';

import { useDeleteProfileMutation } from './profileMutations';

/** `storyCount` is undefined until the device's stories have been synced. */
function describeLoss(name: string, storyCount: number | undefined): string {
  if (storyCount === 0) return `${name}’s profile will be deleted. It has no stories yet.`;
  const stories =
    storyCount === undefined ? 'all their stories' : formatCount(storyCount, 'story', 'stories');
  return `${name}’s profile and ${stories} will be deleted from all your devices.`;
}

interface DeleteProfileSheetProps {
  profile: Profile;
  onClose: () => void;
}

export function DeleteProfileSheet({ profile, onClose }: DeleteProfileSheetProps): ReactNode {
  const isSynced = useStorySyncQuery().isSuccess;
  const storyCount = useStoryStore(
    ({ records }) =>
      records.filter(({ story }) => story.profileId === profile.id && story.status !== 'failed')
        .length,
  );
  const deletion = useDeleteProfileMutation();
  const loss = describeLoss(profile.displayName, isSynced ? storyCount : undefined);
  return (
    <ConfirmSheet
      title="Delete this profile?"
      message={`${loss} This can’t be undone.`}
      confirmLabel="Delete profile"
      cancelLabel="Keep profile"
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(profile.id)}
      onClose={onClose}
    />
  );
}
