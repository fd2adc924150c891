import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { readStoryIds } from '@/features/stories/storyFiles';
import { buildAccount, buildProfile, buildStory } from '@/testing/builders';
import { pressButton, selectOption } from '@/testing/interactions';
import { apiState, buildErrorResponse, disconnectApi, mockEndpoint } from '@/testing/mockApi';
import { mockFamilyApi } from '@/testing/mockFamilyApi';
import { renderApp } from '@/testing/renderApp';

const route = '/settings';

async function openWithStoredStory() {
  await renderApp({ route, stories: [buildStory()] });
  await waitFor(async () => expect(await readStoryIds()).toHaveLength(1));
}

async function expectDeviceToBeCleared() {
  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
  await waitFor(async () => expect(await readStoryIds()).toEqual([]));
}

beforeEach(mockFamilyApi);

test('disables Add a child at six profiles', async () => {
  const profiles = [1, 2, 3, 4, 5, 6].map((index) => buildProfile({ id: `profile-${index}` }));

  await renderApp({ route, profiles });

  expect(await screen.findByRole('button', { name: 'Add a child, 6 is the limit' })).toBeDisabled();
});

test('saves the story language and leaves the rest of the profile', async () => {
  const profile = buildProfile({ nameByLanguage: { hi: 'मीरा' }, defaults: { moralId: 'nature' } });
  await renderApp({ route, profiles: [profile] });
  await pressButton(/^Story language/);

  await selectOption('Français');

  expect(await screen.findByRole('button', { name: 'Story language, Français' })).toBeOnTheScreen();
  expect(apiState.profiles).toEqual([
    { ...profile, defaults: { moralId: 'nature', language: 'fr' } },
  ]);
});

test.each([
  ['Courage', { moralId: 'courage' }],
  ['Surprise us', {}],
])('saves %s as the usual lesson', async (label, expectedDefaults) => {
  await renderApp({ route, profiles: [buildProfile({ defaults: { moralId: 'nature' } })] });
  await pressButton(/^Usual lesson/);

  await selectOption(label);

  expect(await screen.findByRole('button', { name: `Usual lesson, ${label}` })).toBeOnTheScreen();
  expect(apiState.profiles[0]?.defaults).toEqual(expectedDefaults);
});

test('disables changes once the server cannot be reached', async () => {
  await renderApp({ route });
  await pressButton(/^Story language/);
  disconnectApi();

  await selectOption('Français');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t reach Lullaleaf/);
  expect(screen.getByRole('button', { name: 'Story language, English' })).toBeDisabled();
});

test('shows the plan of a subscriber', async () => {
  await renderApp({ route, account: buildAccount({ tier: 't30' }) });

  expect(await screen.findByRole('button', { name: 'Plan, 30 stories a month' })).toBeOnTheScreen();
});

test('the plan row opens Plans', async () => {
  await renderApp({ route });

  await pressButton('Plan, Free');

  expect(await screen.findByRole('radio', { name: /30 stories/ })).toBeOnTheScreen();
});

test('signing out clears the device', async () => {
  await openWithStoredStory();
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await expectDeviceToBeCleared();
});

describe('deleting the account', () => {
  test.each([
    ['succeeds', 204],
    ['had already succeeded', 401],
  ])('clears the device when it %s', async (_, status) => {
    mockEndpoint('delete', '/account', () => new HttpResponse(null, { status }));
    await openWithStoredStory();
    await pressButton('Delete account and data');

    await pressButton('Delete everything');

    await expectDeviceToBeCleared();
  });

  test('shows a failure and keeps the stories', async () => {
    mockEndpoint('delete', '/account', () => buildErrorResponse(500, 'It failed.'));
    await openWithStoredStory();
    await pressButton('Delete account and data');

    await pressButton('Delete everything');

    expect(await screen.findByRole('alert')).toHaveTextContent('It failed.');
    expect(await readStoryIds()).toHaveLength(1);
  });

  test('warns a subscriber that the subscription continues', async () => {
    await renderApp({ route, account: buildAccount({ tier: 't15' }) });

    await pressButton('Delete account and data');

    expect(await screen.findByText(/doesn’t cancel your subscription/)).toBeOnTheScreen();
  });
});
