import type { Page } from '@playwright/test';

import type { Profile, Story, StoryList } from '@/core/api/generated';

import type { AccountApi } from './api';
import { API_URL } from './environment';

export const LISTING_URL = `${API_URL}/stories?*`;

export function getTiles(page: Page) {
  return page.getByTestId('story-tile');
}

export async function getTileCenter(page: Page, tileIndex = 0) {
  const { x, y, width } = (await getTiles(page).nth(tileIndex).boundingBox())!;
  return { x: x + width / 2, y: y + width / 2 };
}

/** Rewrites creation times in the listing, since the API cannot create a story in the past. */
export async function setCreationTimes(page: Page, createdAtByStoryId: Record<string, string>) {
  await page.route(LISTING_URL, async (route) => {
    const response = await route.fetch();
    const listing: StoryList = await response.json();
    for (const story of listing.stories) {
      story.createdAt = createdAtByStoryId[story.id] ?? story.createdAt;
    }
    await route.fulfill({ response, json: listing });
  });
}

/** Creates a story that stays at "page 4 of 6" until the generation faults are set again. */
export async function createPausedStory(api: AccountApi, profile: Profile) {
  await api.setGenerationFaults({ pauseAtStatus: 'illustrating', pauseAtProgress: 3 });
  const { id } = await api.queueStory(profile);
  return api.waitForStory(id, { status: 'illustrating', progress: 3 });
}

export async function createFailedStory(api: AccountApi, profile: Profile) {
  await api.setGenerationFaults({ unsafePageCount: 3 });
  const { id } = await api.queueStory(profile, { theme: 'trains' });
  return api.waitForStory(id, { status: 'failed' });
}

export function markFavourite(api: AccountApi, story: Story) {
  return api.sendRequest('PATCH', `/stories/${story.id}`, { favourite: true });
}
