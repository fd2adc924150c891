import { restorePersistedStores } from '@/core/session/createPersistedStore';
import { restoreSession, useSessionStore } from '@/core/session/sessionStore';
import { refreshStory } from '@/features/stories/storySync';

import { announceOutcomes, getWatchedStoryIds } from './storyNotifications';

function hasSession(): boolean {
  return useSessionStore.getState().token !== null;
}

/** The background task. A story whose request fails stays watched until the next run. */
export async function checkWatchedStories(): Promise<void> {
  // In a headless start no React tree has restored the device's state.
  if (!hasSession()) await Promise.all([restoreSession(), restorePersistedStores()]);
  if (!hasSession()) return;
  await Promise.allSettled(getWatchedStoryIds().map(refreshStory));
  await announceOutcomes();
}
