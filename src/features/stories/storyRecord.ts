import type { Story } from '@/core/api/generated';

export const PAGE_COUNT = 6;

/** A story as the device holds it. This is also the format of its story.json file. */
export interface StoryRecord {
  story: Story;
  /** True once the cover and all six pages are on the device. */
  isDownloaded: boolean;
  /** True while `story.favourite` holds a change that the server has not received. */
  isFavouritePending: boolean;
}

export function isStoryUnfinished(story: Story): boolean {
  return story.status !== 'ready' && story.status !== 'failed';
}

export function getStoryTitle(story: Story): string {
  return story.title || 'A new story';
}
