import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createPhoneNotifier } from './notifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const OUTCOME = { storyId: 'story-1', title: 'Ready', body: 'Kite' };
const REMINDER = { ...OUTCOME, title: 'Reminder', delaySeconds: 60 };
const TAP = {
  notification: { request: { identifier: OUTCOME.storyId } },
} as Notifications.NotificationResponse;

const system = jest.mocked(Notifications);
const scheduledIds = new Set<string>();
const deliveredIds = new Set<string>();

function setPermission(granted: boolean) {
  const permission = { granted } as Notifications.NotificationPermissionsStatus;
  system.getPermissionsAsync.mockResolvedValue(permission);
  return permission;
}

beforeEach(() => {
  scheduledIds.clear();
  deliveredIds.clear();
  setPermission(true);
  system.scheduleNotificationAsync.mockImplementation(async ({ identifier = '', trigger }) => {
    (trigger && 'seconds' in trigger ? scheduledIds : deliveredIds).add(identifier);
    return identifier;
  });
  system.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void scheduledIds.delete(id),
  );
  system.dismissNotificationAsync.mockImplementation(async (id) => void deliveredIds.delete(id));
  system.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  system.dismissAllNotificationsAsync.mockImplementation(async () => deliveredIds.clear());
});

test('a reminder is scheduled with its delay, on the channel that the permission request created', async () => {
  const notifier = createPhoneNotifier();
  await notifier.requestPermission();
  const [channelId] = system.setNotificationChannelAsync.mock.lastCall!;

  await notifier.postNotification(REMINDER);

  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'story-1',
    content: { title: 'Reminder', body: 'Kite' },
    trigger: { type: 'timeInterval', seconds: 60, channelId },
  });
});

test('nothing is posted without permission', async () => {
  setPermission(false);

  await createPhoneNotifier().postNotification(OUTCOME);

  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a notification posted during the permission prompt is delivered once it is granted', async () => {
  const notifier = createPhoneNotifier();
  setPermission(false);
  system.requestPermissionsAsync.mockImplementationOnce(async () => setPermission(true));

  await Promise.all([notifier.requestPermission(), notifier.postNotification(OUTCOME)]);

  expect([...deliveredIds]).toEqual(['story-1']);
});

test('an outcome cancels the reminder of its story', async () => {
  const notifier = createPhoneNotifier();
  await notifier.postNotification(REMINDER);

  await notifier.postNotification(OUTCOME);

  expect([...scheduledIds]).toEqual([]);
  expect([...deliveredIds]).toEqual(['story-1']);
});

test.each([OUTCOME, REMINDER])(
  'a cancellation does not overtake the post of "$title"',
  async (notification) => {
    const notifier = createPhoneNotifier();

    await Promise.all([
      notifier.postNotification(notification),
      notifier.cancelNotification('story-1'),
    ]);

    expect([...scheduledIds, ...deliveredIds]).toEqual([]);
  },
);

test('cancelAllNotifications removes scheduled and delivered notifications', async () => {
  const notifier = createPhoneNotifier();
  await notifier.postNotification(OUTCOME);
  await notifier.postNotification({ ...REMINDER, storyId: 'story-2' });

  await notifier.cancelAllNotifications();

  expect([...scheduledIds, ...deliveredIds]).toEqual([]);
});

test('a notification in the foreground is a silent banner', async () => {
  createPhoneNotifier();
  const [handler] = system.setNotificationHandler.mock.lastCall!;

  const actual = await handler!.handleNotification(TAP.notification);

  expect(actual).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
});

test('the tap that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  system.getLastNotificationResponse.mockReturnValueOnce(TAP);

  createPhoneNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['story-1']]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  createPhoneNotifier().subscribeToTaps(listener);
  const [handleResponse] = system.addNotificationResponseReceivedListener.mock.lastCall!;

  handleResponse(TAP);

  expect(listener.mock.calls).toEqual([['story-1']]);
});

test('the registered background task runs the defined check', async () => {
  const runCheck = jest.fn();
  const notifier = createPhoneNotifier();
  notifier.defineBackgroundCheck(runCheck);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;

  await notifier.setBackgroundCheckEnabled(true);
  await runTask({ data: {}, error: null, executionInfo: { eventId: '1', taskName } });

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(runCheck).toHaveBeenCalledTimes(1);
});
