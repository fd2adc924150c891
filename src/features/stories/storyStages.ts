import type { Story } from '@/core/api/generated';

import { PAGE_COUNT } from './storyRecord';

export const STAGES = ['writing', 'checking', 'illustrating', 'finishing'] as const;

export type Stage = (typeof STAGES)[number];

export function getCurrentStage({ status, progress }: Story): Stage {
  if (status === 'queued' || status === 'writing') return 'writing';
  if (status === 'checking') return 'checking';
  return progress < PAGE_COUNT ? 'illustrating' : 'finishing';
}

export function getStageLabel(story: Story, stage = getCurrentStage(story)): string {
  switch (stage) {
    case 'writing':
      return 'Writing the story';
    case 'checking':
      return 'Checking every page';
    case 'illustrating':
      return stage === getCurrentStage(story)
        ? `Illustrating page ${story.progress + 1} of ${PAGE_COUNT}`
        : 'Illustrating six pages';
    case 'finishing':
      return 'Finishing';
  }
}
