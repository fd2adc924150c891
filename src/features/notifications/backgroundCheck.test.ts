import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpResponse } from 'msw';

import { getServices } from '@/core/services/registry';
import { writeRecordFile, writeStoryIds } from '@/features/stories/storyFiles';
import { buildStory, buildToken } from '@/testing/builders';
import { apiState, disconnectApi, mockApi, mockEndpoint } from '@/testing/mockApi';

import { checkWatchedStories } from './backgroundCheck';

const STORY_ID = 'watched-story';
const TOKEN = buildToken();

const getNotifier = () => jest.mocked(getServices().notifier);

// A headless start has only what an earlier run left on the device.
beforeEach(async () => {
  const story = buildStory({ id: STORY_ID, status: 'writing' });
  const state = { watchedStoryIds: [STORY_ID] };
  await getServices().tokenStore.writeToken(TOKEN);
  await writeRecordFile({ story, isDownloaded: false, isFavouritePending: false });
  await writeStoryIds([STORY_ID]);
  await AsyncStorage.setItem('store/notifications', JSON.stringify({ state, version: 0 }));
  apiState.stories = [buildStory({ id: STORY_ID })];
});

test('a headless start sends the stored session with its request', async () => {
  const requests = mockEndpoint('get', '/stories/:id', () =>
    HttpResponse.json(apiState.stories[0]),
  );

  await checkWatchedStories();

  expect(requests[0]?.headers.get('Authorization')).toBe(`Bearer ${TOKEN}`);
});

test('two runs post the outcome once', async () => {
  await checkWatchedStories();
  await checkWatchedStories();

  expect(getNotifier().postNotification.mock.calls).toMatchObject([
    [{ storyId: STORY_ID, title: 'Your story is ready' }],
  ]);
});

test('the task is disabled after the last outcome', async () => {
  await checkWatchedStories();

  expect(getNotifier().setBackgroundCheckEnabled).toHaveBeenLastCalledWith(false);
});

test('an unfinished story keeps its reminder and the task', async () => {
  apiState.stories = [buildStory({ id: STORY_ID, status: 'illustrating' })];

  await checkWatchedStories();

  expect(getNotifier().postNotification).not.toHaveBeenCalled();
  expect(getNotifier().cancelNotification).not.toHaveBeenCalled();
  expect(getNotifier().setBackgroundCheckEnabled).not.toHaveBeenCalled();
});

test('a run without a connection leaves the outcome to the next run', async () => {
  disconnectApi();
  await checkWatchedStories();
  mockApi.resetHandlers();

  await checkWatchedStories();

  expect(getNotifier().postNotification).toHaveBeenCalledTimes(1);
});

test('the reminder of a story deleted on another device is cancelled', async () => {
  apiState.stories = [];

  await checkWatchedStories();

  expect(getNotifier().cancelNotification).toHaveBeenCalledWith(STORY_ID);
});

test('a run without a session posts nothing and disables the task', async () => {
  await getServices().tokenStore.deleteToken();

  await checkWatchedStories();

  expect(getNotifier().postNotification).not.toHaveBeenCalled();
  expect(getNotifier().setBackgroundCheckEnabled).toHaveBeenLastCalledWith(false);
});
