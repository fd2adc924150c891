import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getServices } from '@/core/services/registry';
import { clearSession } from '@/core/session/sessionStore';
import { readRecordFile, readStoryIds } from '@/features/stories/storyFiles';
import { getRecordsById } from '@/features/stories/storyStore';
import { syncStories } from '@/features/stories/storySync';
import { buildStory, buildToken } from '@/testing/builders';
import { apiState, buildErrorResponse, disconnectApi, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

import { signOut, startSession } from './sessionActions';

async function signInWithStory() {
  const story = buildStory();
  apiState.stories = [story];
  await startSession({ token: buildToken() });
  await syncStories();
  return story;
}

test('a 401 returns to Sign-in', async () => {
  mockEndpoint('get', '/profiles', () => buildErrorResponse(401));

  await renderApp();

  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
});

test('a session in use is renewed', async () => {
  const renewedToken = buildToken();
  mockEndpoint('post', '/auth/refresh', () => HttpResponse.json({ token: renewedToken }));

  await renderApp({ token: buildToken({ remainingDays: 40 }) });

  await waitFor(async () => expect(await getServices().tokenStore.readToken()).toBe(renewedToken));
});

test('sign-out revokes the session on the server', async () => {
  const requests = mockEndpoint(
    'delete',
    '/auth/session',
    () => new HttpResponse(null, { status: 204 }),
  );
  await signInWithStory();

  await signOut();

  expect(requests).toHaveLength(1);
});

test('sign-out removes the family from the device, offline too', async () => {
  const story = await signInWithStory();
  disconnectApi();

  await signOut();

  expect(await readRecordFile(story.id)).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await getServices().tokenStore.readToken()).toBeNull();
});

test('after a 401, another parent signing in removes the first family', async () => {
  const story = await signInWithStory();
  await clearSession();

  await startSession({ token: buildToken({ accountId: 'account-2' }) });

  expect(await readRecordFile(story.id)).toBeNull();
  expect(await readStoryIds()).toEqual([]);
});

test('after a 401, the same parent signing in keeps their books', async () => {
  const story = await signInWithStory();
  await clearSession();

  await startSession({ token: buildToken() });

  expect(await readRecordFile(story.id)).not.toBeNull();
});

test('a listing that arrives after sign-out is discarded', async () => {
  await startSession({ token: buildToken() });
  mockEndpoint('get', '/stories', async () => {
    await signOut();
    return HttpResponse.json({ stories: [buildStory()] });
  });

  await expect(syncStories()).rejects.toThrow('The session ended');

  expect(getRecordsById().size).toBe(0);
});
