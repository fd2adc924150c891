import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { StoryRecord } from '@/features/stories/storyRecord';
import { ErrorBanner, Sheet, Text } from '@/ui';

import { StoryPicker } from './StoryPicker';

interface ChangeStorySheetProps {
  records: StoryRecord[];
  storyId: string | null;
  onChange: (storyId: string | null) => Promise<void>;
  onClose: () => void;
}

export function ChangeStorySheet({
  records,
  storyId,
  onChange,
  onClose,
}: ChangeStorySheetProps): ReactNode {
  const change = useMutation({ mutationFn: onChange, onSuccess: onClose });
  return (
    <Sheet title="Change story" onClose={onClose}>
      <Text variant="body" color="textSecondary">
        Same activity, different pictures.
      </Text>
      <ErrorBanner error={change.error} onRetry={() => change.mutate(change.variables ?? null)} />
      <StoryPicker
        records={records}
        storyId={change.isPending ? change.variables : storyId}
        isLoading={change.isPending}
        onSelect={change.mutate}
      />
    </Sheet>
  );
}
