import type { ReactNode } from 'react';

import type { MoralId, StoryPreview } from '@/core/api/generated';
import { getMoralLabel, useCatalog } from '@/features/catalog/catalogQueries';
import { Banner, TextButton } from '@/ui';

interface LessonNoticeProps {
  preview: StoryPreview;
  childName: string;
  moralId: MoralId;
  onSelectMoral: (moralId: MoralId) => void;
}

/** Warns that the choices retell one of the child's stories, or lead to another lesson. */
export function LessonNotice({
  preview,
  childName,
  moralId,
  onSelectMoral,
}: LessonNoticeProps): ReactNode {
  const catalog = useCatalog();
  const { suggestedMoralId } = preview;
  if (preview.isRepeat) {
    return (
      <Banner
        tone="warning"
        icon="repeat"
        message={`This would retell a story ${childName} already has.`}
      >
        {suggestedMoralId && suggestedMoralId !== moralId && (
          <TextButton
            label={`Try ${getMoralLabel(catalog, suggestedMoralId)} for a new one`}
            color="warning"
            trailingIcon="chevron-forward"
            onPress={() => onSelectMoral(suggestedMoralId)}
          />
        )}
      </Banner>
    );
  }
  if (preview.moralId === moralId) return null;
  const lesson = getMoralLabel(catalog, preview.moralId).toLowerCase();
  return (
    <Banner tone="success" icon="leaf" message={`Our story for this idea is about ${lesson}.`} />
  );
}
