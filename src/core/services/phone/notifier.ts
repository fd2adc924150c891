import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import type { Notifier } from '../types';

export const STORY_CHECK_TASK_NAME = 'check-unfinished-stories';

const CHANNEL_ID = 'stories';
const BACKGROUND_CHECK_INTERVAL_MINUTES = 15;

function createTrigger(delaySeconds?: number): Notifications.NotificationTriggerInput {
  if (delaySeconds === undefined) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: delaySeconds,
    channelId: CHANNEL_ID,
  };
}

export function createPhoneNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Finished stories',
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
      });
      await Notifications.requestPermissionsAsync();
    },

    async postNotification({ storyId, title, body, delaySeconds }) {
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: storyId,
        content: { title, body },
        trigger: createTrigger(delaySeconds),
      });
    },

    async cancelNotification(storyId) {
      await Notifications.cancelScheduledNotificationAsync(storyId);
      await Notifications.dismissNotificationAsync(storyId);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    setBackgroundCheckEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(STORY_CHECK_TASK_NAME, {
            minimumInterval: BACKGROUND_CHECK_INTERVAL_MINUTES,
          })
        : BackgroundTask.unregisterTaskAsync(STORY_CHECK_TASK_NAME),
  };
}
