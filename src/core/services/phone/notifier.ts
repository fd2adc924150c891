import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createTaskQueue } from '@/core/createTaskQueue';

import type { Notifier, StoryNotification } from '../types';

const CHANNEL_ID = 'stories';
const BACKGROUND_CHECK_TASK_NAME = 'check-unfinished-stories';
const BACKGROUND_CHECK_INTERVAL_MINUTES = 15;

async function requestPermission(): Promise<void> {
  // Android shows the permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Finished stories',
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
  await Notifications.requestPermissionsAsync();
}

function createTrigger(delaySeconds?: number): Notifications.NotificationTriggerInput {
  if (delaySeconds === undefined) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: delaySeconds,
    channelId: CHANNEL_ID,
  };
}

async function postNotification(notification: StoryNotification): Promise<void> {
  const { storyId, title, body, delaySeconds } = notification;
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  // On Android, an immediate notification leaves the alarm of the same identifier set.
  await Notifications.cancelScheduledNotificationAsync(storyId);
  await Notifications.scheduleNotificationAsync({
    identifier: storyId,
    content: { title, body },
    trigger: createTrigger(delaySeconds),
  });
}

async function cancelNotification(storyId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(storyId);
  await Notifications.dismissNotificationAsync(storyId);
}

async function cancelAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  // A tap that no session has handled must not open its story in the next session.
  Notifications.clearLastNotificationResponse();
}

function subscribeToTaps(listener: (storyId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function defineBackgroundCheck(runCheck: () => Promise<void>): void {
  defineTask(BACKGROUND_CHECK_TASK_NAME, async () => {
    await runCheck();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

function setBackgroundCheckEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(BACKGROUND_CHECK_TASK_NAME, {
        minimumInterval: BACKGROUND_CHECK_INTERVAL_MINUTES,
      })
    : BackgroundTask.unregisterTaskAsync(BACKGROUND_CHECK_TASK_NAME);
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

  const enqueueCall = createTaskQueue();
  return {
    requestPermission: () => enqueueCall(requestPermission),
    postNotification: (notification) => enqueueCall(() => postNotification(notification)),
    cancelNotification: (storyId) => enqueueCall(() => cancelNotification(storyId)),
    cancelAllNotifications: () => enqueueCall(cancelAllNotifications),
    setBackgroundCheckEnabled: (isEnabled) =>
      enqueueCall(() => setBackgroundCheckEnabled(isEnabled)),
    subscribeToTaps,
    defineBackgroundCheck,
  };
}
