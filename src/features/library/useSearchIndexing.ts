import { useEffect } from 'react';

import type { StoryRecord } from '@/features/stories/storyRecord';

import { getSearchText } from './storySearch';

/** Longer than the transition that opens the screen. */
const START_DELAY_MS = 400;
const BATCH_SIZE = 40;

/** Folds the text of `records` in batches, so that the first keystroke does not fold all of it. */
export function useSearchIndexing(records: StoryRecord[]): void {
  useEffect(() => {
    let timeout = setTimeout(() => indexBatch(0), START_DELAY_MS);

    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      records.slice(startIndex, endIndex).forEach(({ story }) => getSearchText(story));
      if (endIndex < records.length) timeout = setTimeout(() => indexBatch(endIndex));
    }

    return () => clearTimeout(timeout);
  }, [records]);
}
