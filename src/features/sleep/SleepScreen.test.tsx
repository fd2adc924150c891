import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';
import { useEffect } from 'react';

import { getServices } from '@/core/services/registry';
import { buildAccount, buildStory } from '@/testing/builders';
import { pressButton, selectOption } from '@/testing/interactions';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function mockSoundList() {
  mockEndpoint('get', '/sleep-sounds', () =>
    HttpResponse.json(
      [
        { id: 'soft-rain', title: 'Soft rain', durationSec: 45 },
        { id: 'music-box', title: 'Music box', durationSec: 60 },
      ].map((sound) =>
        apiState.account.tier === 'none' ? sound : { ...sound, audioUrl: `/media/${sound.id}.wav` },
      ),
    ),
  );
}

function renderSubscriberScreen() {
  return renderApp({ route: '/sleep', account: buildAccount({ tier: 't15' }) });
}

beforeEach(mockSoundList);

test('a tile plays its sound and shows when it fades out', async () => {
  await renderSubscriberScreen();

  await selectOption('Music box');

  expect(await screen.findByText(/^Fades out at \d/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Music box' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('without a plan, a sound leads to Plans', async () => {
  await renderApp({ route: '/sleep' });

  await pressButton('Soft rain, locked');

  expect(await screen.findByText('Sleep sounds come with every plan.')).toBeOnTheScreen();
});

test('locks when a download finds that the plan has lapsed', async () => {
  await renderSubscriberScreen();
  await screen.findByRole('radio', { name: 'Soft rain' });
  apiState.account = buildAccount();

  await pressButton('Play');

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('Try again plays a sound whose download failed', async () => {
  await renderSubscriberScreen();
  jest.spyOn(getServices().mediaCache, 'downloadFile').mockRejectedValueOnce(new Error('reset'));
  await selectOption('Music box');
  await screen.findByText('“Music box” didn’t download.');

  await pressButton('Try again');

  expect(await screen.findByText(/^Fades out at/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('Try again loads a list that failed', async () => {
  mockEndpoint('get', '/sleep-sounds', () => buildErrorResponse(500));
  await renderSubscriberScreen();
  await screen.findByRole('alert');
  mockSoundList();

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: 'Soft rain' })).toBeOnTheScreen();
});

test('Stop removes the now-playing bar from Home', async () => {
  await renderSubscriberScreen();
  await pressButton('Play');
  await pressButton('Back');

  await pressButton('Stop');

  expect(screen.queryByText('Soft rain')).not.toBeOnTheScreen();
});

test('leave the Reader for Sleep Sounds: keep-awake is released', async () => {
  const events: string[] = [];
  jest.mocked(useKeepAwake).mockImplementation(function useRecordedKeepAwake() {
    useEffect(() => {
      events.push('acquire');
      return () => void events.push('release');
    }, []);
  });
  const story = buildStory();
  await renderApp({ route: `/stories/${story.id}`, stories: [story] });
  await screen.findByText('Narration 1.');

  act(() => router.navigate('/sleep'));

  await screen.findByRole('button', { name: 'Soft rain, locked' });
  expect(events).toEqual(['acquire', 'release']);
});
