import type { Notifier } from '@/core/services/types';

const timeoutByStoryId = new Map<string, ReturnType<typeof setTimeout>>();

/** Writes notifications to the console. */
export const browserNotifier: Notifier = {
  async requestPermission() {
    console.info('[notifier] permission requested');
  },
  async postNotification({ storyId, title, body, delaySeconds = 0 }) {
    clearTimeout(timeoutByStoryId.get(storyId));
    const timeout = setTimeout(
      () => console.info(`[notifier] ${title}: ${body}`),
      delaySeconds * 1000,
    );
    timeoutByStoryId.set(storyId, timeout);
  },
  async cancelNotification(storyId) {
    clearTimeout(timeoutByStoryId.get(storyId));
  },
  // A console line cannot be tapped, and a closed tab runs no task.
  subscribeToTaps: () => () => undefined,
  setBackgroundCheckEnabled: async () => undefined,
};
