import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from '@/core/session/createPersistedStore';
import type { StoryRecord } from '@/features/stories/storyRecord';
import { useStoryStore } from '@/features/stories/storyStore';

interface StoredChoice {
  storyId: string | null;
  /** The child's newest story when the choice was made. */
  newestStoryId: string | null;
}

export interface StoryChoice {
  /** The child's ready stories, newest first. */
  records: StoryRecord[];
  /** Null selects no story. */
  storyId: string | null;
  saveStoryId: (storyId: string | null) => void;
}

const useChoiceStore = createPersistedStore<StoredChoice>('talkStory', {
  storyId: null,
  newestStoryId: null,
});

/** Returns the story for the next activity: the parent's last choice, until a newer story exists. */
export function useStoryChoice(profileId: string): StoryChoice {
  const stored = useChoiceStore();
  const records = useStoryStore(
    useShallow((state) =>
      state.records.filter(
        ({ story }) => story.profileId === profileId && story.status === 'ready',
      ),
    ),
  );
  const newestStoryId = records[0]?.story.id ?? null;
  const isAvailable =
    stored.storyId === null || records.some(({ story }) => story.id === stored.storyId);
  return {
    records,
    storyId: isAvailable && stored.newestStoryId === newestStoryId ? stored.storyId : newestStoryId,
    saveStoryId: (storyId) => void useChoiceStore.setState({ storyId, newestStoryId }),
  };
}
