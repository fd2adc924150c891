import type { Notifier, StoryNotification } from '@/core/services/types';

const PERMISSION_KEY = 'notificationPermission';
const NOTIFICATIONS_KEY = 'postedNotifications';
const TAP_PARAMETER = 'tappedStoryId';

export interface PostedNotification extends StoryNotification {
  deliveryTimeMs: number;
}

function readNotifications(): PostedNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]');
}

function replaceNotification(storyId: string, replacements: PostedNotification[]): void {
  const others = readNotifications().filter((notification) => notification.storyId !== storyId);
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify([...others, ...replacements]));
}

let tappedStoryId = new URLSearchParams(globalThis.location?.search).get(TAP_PARAMETER);

/**
 * Keeps notifications in localStorage, where they outlive the tab as a phone's outlive the app.
 * Each is logged with a link that starts the app as a tap on it would.
 */
export const browserNotifier: Notifier = {
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
  async postNotification(notification) {
    if (localStorage.getItem(PERMISSION_KEY) !== 'granted') return;
    const { storyId, title, body, delaySeconds = 0 } = notification;
    const deliveryTimeMs = Date.now() + delaySeconds * 1000;
    replaceNotification(storyId, [{ ...notification, deliveryTimeMs }]);
    const tapUrl = `${location.origin}/?${TAP_PARAMETER}=${storyId}`;
    console.info(`[notification in ${delaySeconds} s] ${title}: ${body} ${tapUrl}`);
  },
  cancelNotification: async (storyId) => replaceNotification(storyId, []),
  cancelAllNotifications: async () => localStorage.removeItem(NOTIFICATIONS_KEY),
  subscribeToTaps(listener) {
    if (tappedStoryId !== null) listener(tappedStoryId);
    tappedStoryId = null;
    return () => undefined;
  },
  // A closed tab runs no task.
  defineBackgroundCheck: () => undefined,
  setBackgroundCheckEnabled: async () => undefined,
};
