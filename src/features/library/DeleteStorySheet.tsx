import type { ReactNode } from 'react';

import type { Story } from '@/core/api/generated';
import { useDeleteStoryMutation } from '@/features/stories/storyQueries';
import { isStoryUnfinished } from '@/features/stories/storyRecord';
import { useStoryRecord } from '@/features/stories/storyStore';
import { ConfirmSheet } from '@/ui';

function describeDeletion(story: Story): string {
  const subject = story.title ? `“${story.title}”` : 'This story';
  if (story.status === 'failed') {
    return `${subject} wasn’t finished, and its credit has already been returned.`;
  }
  return isStoryUnfinished(story)
    ? `${subject} is still being made. We’ll stop, and return your credit.`
    : `${subject} and its six pictures will be deleted from all your devices. This can’t be undone.`;
}

interface DeleteStorySheetProps {
  storyId: string;
  onClose: () => void;
}

/** Renders nothing once the story is gone, whichever device deleted it. */
export function DeleteStorySheet({ storyId, onClose }: DeleteStorySheetProps): ReactNode {
  const record = useStoryRecord(storyId);
  const deletion = useDeleteStoryMutation();
  if (!record) return null;
  return (
    <ConfirmSheet
      title="Delete this story?"
      message={describeDeletion(record.story)}
      confirmLabel="Delete story"
      cancelLabel="Keep it"
      requiresConnection
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(storyId)}
      onClose={onClose}
    />
  );
}
