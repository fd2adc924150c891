import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import type { Story } from '@/core/api/generated';
import { getServices } from '@/core/services/registry';
import { signOut } from '@/features/auth/sessionActions';
import { invalidateStories } from '@/features/stories/storyQueries';
import { buildStory, FAILURE_MESSAGE } from '@/testing/builders';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

import { watchStory } from './storyNotifications';

const STORY_ID = 'watched-story';
const PROGRESS_PATH = `/stories/${STORY_ID}/progress`;
const OTHER_STORY = buildStory({ title: 'Another book' });
const OTHER_READER_PATH = `/stories/${OTHER_STORY.id}`;
const READY_NOTIFICATION = { storyId: STORY_ID, title: 'Your story is ready', body: 'Kite' };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

const getNotifier = () => jest.mocked(getServices().notifier);
const getPostedNotifications = () => getNotifier().postNotification.mock.calls.flat();
const navigateTo = (path: string) => act(async () => router.navigate(path));

async function setStoryStatus(status: Story['status']) {
  apiState.stories = [buildStory({ id: STORY_ID, title: 'Kite', status }), OTHER_STORY];
  await act(invalidateStories);
}

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function renderWithWatchedStory(route: string) {
  await renderApp({
    route,
    stories: [buildStory({ id: STORY_ID, status: 'writing' }), OTHER_STORY],
  });
  await screen.findAllByText(/Writing the story|Narration 1/);
  await act(async () => watchStory(STORY_ID));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('permission', () => {
  test('is not requested before a story is created on this device', async () => {
    await renderApp({ stories: [OTHER_STORY] });

    await screen.findByText(OTHER_STORY.title);

    expect(getNotifier().requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested on the progress screen or over the book', async () => {
    await renderWithWatchedStory(PROGRESS_PATH);

    await setStoryStatus('ready');
    await screen.findByText(/Narration 1/);

    expect(getNotifier().requestPermission).not.toHaveBeenCalled();
  });

  test('is requested once, on leaving the progress screen', async () => {
    await renderWithWatchedStory(PROGRESS_PATH);

    await navigateTo('/');
    await navigateTo(PROGRESS_PATH);
    await navigateTo('/');

    expect(getNotifier().requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('an outcome', () => {
  test('is posted once for a ready story', async () => {
    await renderWithWatchedStory('/');

    await setStoryStatus('ready');
    await setAppState('background');
    await setAppState('active');

    expect(getPostedNotifications()).toEqual([READY_NOTIFICATION]);
  });

  test('says that the credit was returned for a failed story', async () => {
    await renderWithWatchedStory('/');

    await setStoryStatus('failed');

    expect(getPostedNotifications()).toMatchObject([{ storyId: STORY_ID, body: FAILURE_MESSAGE }]);
  });

  test('is not posted when the progress screen showed it', async () => {
    await renderWithWatchedStory(PROGRESS_PATH);

    await setStoryStatus('failed');
    await navigateTo('/');

    expect(getPostedNotifications()).toEqual([]);
  });

  test('does not interrupt the Reader', async () => {
    await renderWithWatchedStory(OTHER_READER_PATH);

    await setStoryStatus('ready');

    expect(getPostedNotifications()).toEqual([]);
  });

  test('is posted after the Reader closes', async () => {
    await renderWithWatchedStory(OTHER_READER_PATH);
    await setStoryStatus('ready');

    await navigateTo('/');

    expect(getPostedNotifications()).toEqual([READY_NOTIFICATION]);
  });
});

describe('a reminder', () => {
  test.each(['background', 'inactive'] as const)(
    'is scheduled for 60 s later, without an outcome, when the app becomes %s',
    async (appState) => {
      await renderWithWatchedStory(PROGRESS_PATH);

      await setAppState(appState);

      expect(getPostedNotifications()).toMatchObject([
        { storyId: STORY_ID, title: 'Check on your story', delaySeconds: 60 },
      ]);
    },
  );

  test('is cancelled when the parent returns', async () => {
    await renderWithWatchedStory('/');
    await setAppState('background');

    await setAppState('active');

    expect(getNotifier().cancelNotification).toHaveBeenCalledWith(STORY_ID);
  });

  test('is not scheduled for a deleted story', async () => {
    await renderWithWatchedStory('/');
    apiState.stories = [];
    await act(invalidateStories);

    await setAppState('background');

    expect(getPostedNotifications()).toEqual([]);
  });
});

test.each([
  ['ready', /Narration 1/],
  ['failed', 'This one didn’t hatch'],
  ['illustrating', 'Making Meera’s story'],
] as const)(
  'a tap that launches the app opens the screen of a story that is %s',
  async (status, expected) => {
    getNotifier().subscribeToTaps.mockImplementation((listener) => {
      listener(STORY_ID);
      return () => undefined;
    });

    await renderApp({ stories: [buildStory({ id: STORY_ID, status })] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('sign-out cancels every notification and the background check', async () => {
  await renderWithWatchedStory('/');

  await act(signOut);

  expect(getNotifier().cancelAllNotifications).toHaveBeenCalledTimes(1);
  expect(getNotifier().setBackgroundCheckEnabled).toHaveBeenLastCalledWith(false);
});

test('a 401 cancels every notification', async () => {
  await renderWithWatchedStory('/');
  mockEndpoint('get', '/stories', () => buildErrorResponse(401));

  await act(invalidateStories);

  await waitFor(() => expect(getNotifier().cancelAllNotifications).toHaveBeenCalledTimes(1));
});
