import type { Story } from '@/core/api/generated';
import { getServices } from '@/core/services/registry';
import type { StoryNotification } from '@/core/services/types';
import { createPersistedStore } from '@/core/session/createPersistedStore';
import { useSessionStore } from '@/core/session/sessionStore';
import { isStoryUnfinished } from '@/features/stories/storyRecord';
import { useStoryStore } from '@/features/stories/storyStore';

const REMINDER_DELAY_SECONDS = 60;

interface NotificationState {
  /** The stories created on this device whose outcome the parent has not been told. */
  watchedStoryIds: string[];
  hasCreatedStory: boolean;
  hasRequestedPermission: boolean;
}

export const useNotificationStore = createPersistedStore<NotificationState>('notifications', {
  watchedStoryIds: [],
  hasCreatedStory: false,
  hasRequestedPermission: false,
});

// This covers sign-out, account deletion and a 401, also in a headless start.
useSessionStore.subscribe(({ token }) => {
  if (token !== null) return;
  const { notifier } = getServices();
  void notifier.cancelAllNotifications();
  void notifier.setBackgroundCheckEnabled(false);
});

export function getWatchedStoryIds(): string[] {
  return useNotificationStore.getState().watchedStoryIds;
}

/** Makes the app notify the parent once when the story with `storyId` is ready or has failed. */
export function watchStory(storyId: string): void {
  useNotificationStore.setState({
    watchedStoryIds: [...new Set([...getWatchedStoryIds(), storyId])],
    hasCreatedStory: true,
  });
  void getServices().notifier.setBackgroundCheckEnabled(true);
}

/** Stops watching `storyId`, and replaces its reminder with `notification` or else cancels it. */
async function unwatchStory(storyId: string, notification?: StoryNotification): Promise<void> {
  const { notifier } = getServices();
  useNotificationStore.setState({
    watchedStoryIds: getWatchedStoryIds().filter((id) => id !== storyId),
  });
  await (notification
    ? notifier.postNotification(notification)
    : notifier.cancelNotification(storyId));
  // This comes last, because unregistering the task can end the run that is posting.
  if (getWatchedStoryIds().length === 0) await notifier.setBackgroundCheckEnabled(false);
}

function buildOutcomeNotification(story: Story): StoryNotification {
  return story.status === 'ready'
    ? { storyId: story.id, title: 'Your story is ready', body: story.title }
    : { storyId: story.id, title: 'This story didn’t hatch', body: story.failureReason ?? '' };
}

export interface VisibleScreen {
  /** The story that the screen shows, whose outcome therefore needs no notification. */
  storyId?: string;
  /** True when the notifications of other stories must wait for a later call. */
  defersNotifications?: boolean;
}

/** Posts the outcome of each watched story that has one in the story store. */
export async function announceOutcomes(screen: VisibleScreen = {}): Promise<void> {
  const { recordsById, isRestored } = useStoryStore.getState();
  if (!isRestored || useSessionStore.getState().token === null) return;
  await Promise.all(
    getWatchedStoryIds().map(async (storyId) => {
      const story = recordsById.get(storyId)?.story;
      if (story && isStoryUnfinished(story)) return;
      if (!story || storyId === screen.storyId) return unwatchStory(storyId);
      if (!screen.defersNotifications) await unwatchStory(storyId, buildOutcomeNotification(story));
    }),
  );
}

/** A closed app cannot learn an outcome, so the reminder claims none. */
export function scheduleReminders(): void {
  for (const storyId of getWatchedStoryIds()) {
    void getServices().notifier.postNotification({
      storyId,
      title: 'Check on your story',
      body: 'Tap to see how it’s coming along.',
      delaySeconds: REMINDER_DELAY_SECONDS,
    });
  }
}

export function cancelReminders(): void {
  for (const storyId of getWatchedStoryIds()) {
    void getServices().notifier.cancelNotification(storyId);
  }
}
