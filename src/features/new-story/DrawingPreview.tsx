import type { ReactNode } from 'react';

import type { StoryPreview } from '@/core/api/generated';
import { Banner } from '@/ui';

/** Says what the parent's words were understood as, and which of them cannot be drawn. */
export function DrawingPreview({ preview }: { preview: StoryPreview | undefined }): ReactNode {
  if (!preview) return null;
  const { recognizedTerms, unsupportedTerms } = preview;
  const quotedTerms = unsupportedTerms.map((term) => `“${term}”`).join(', ');
  return (
    <>
      {recognizedTerms.length > 0 && (
        <Banner tone="success" icon="brush" message={`We’ll draw: ${recognizedTerms.join(', ')}`} />
      )}
      {unsupportedTerms.length > 0 && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          message={`We can’t draw ${quotedTerms} in this story.`}
        />
      )}
    </>
  );
}
