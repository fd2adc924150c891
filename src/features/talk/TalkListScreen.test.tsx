import { screen } from '@testing-library/react-native';

import { buildAccount, buildStory } from '@/testing/builders';
import { pressButton, selectOption } from '@/testing/interactions';
import { buildErrorResponse, disconnectApi, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';
import { mockTalkActivities, mockTalkStart } from '@/testing/talk';

beforeEach(() => {
  mockTalkActivities();
});

test('shows the free activities and the disclaimer', async () => {
  await renderApp({ route: '/talk' });

  expect(await screen.findByText('3 free activities')).toBeOnTheScreen();
  expect(screen.getByText(/don’t assess, diagnose or replace/)).toBeOnTheScreen();
});

test('lists only the activities of the selected skill', async () => {
  await renderApp({ route: '/talk' });

  await selectOption('Turn-taking');

  expect(await screen.findByText('Knock, knock')).toBeOnTheScreen();
  expect(screen.queryByText('Hello, friends!')).not.toBeOnTheScreen();
});

test('asks before it uses a free start', async () => {
  const starts = mockTalkStart();
  await renderApp({ route: '/talk', account: buildAccount({ talkStartsRemaining: 1 }) });

  await pressButton(/Hello, friends!/);

  expect(await screen.findByText('Uses your last free activity')).toBeOnTheScreen();
  expect(starts).toHaveLength(0);
});

test('starts with the story that the parent chose', async () => {
  mockTalkStart();
  const stories = [
    buildStory({ createdAt: '2027-01-06T18:00:00Z' }),
    buildStory({ id: 'kite-story', title: 'The Kite' }),
  ];
  await renderApp({ route: '/talk', stories });
  await pressButton(/Hello, friends!/);

  await selectOption('The Kite');
  await pressButton('Start');

  expect(await screen.findByText('“Look at kite-story!”')).toBeOnTheScreen();
});

test('starts at once on an unlimited plan', async () => {
  mockTalkStart();
  const account = buildAccount({ tier: 't30', talkStartsRemaining: null });
  await renderApp({ route: '/talk', account });

  await pressButton(/Hello, friends!/);

  expect(await screen.findByText('“Look at this!”')).toBeOnTheScreen();
});

test('acceptance check 9: a fourth activity opens Plans and starts nothing', async () => {
  const starts = mockTalkStart();
  await renderApp({ route: '/talk', account: buildAccount({ talkStartsRemaining: 0 }) });

  await pressButton(/Hello, friends!.*Needs a plan/);

  expect(await screen.findByRole('button', { name: /^Choose/ })).toBeOnTheScreen();
  expect(starts).toHaveLength(0);
});

test('disables the activities once the server is unreachable', async () => {
  await renderApp({ route: '/talk' });
  await pressButton(/Hello, friends!/);
  disconnectApi();

  await pressButton('Start');
  await screen.findByText('We couldn’t start');
  await pressButton('Close');

  expect(await screen.findByText(/You’re offline. Connect to start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Hello, friends!/ })).toBeDisabled();
});

test('loads the list again after an error', async () => {
  mockEndpoint('get', '/talk/activities', () => buildErrorResponse(500));
  await renderApp({ route: '/talk' });
  await screen.findByText('The activities didn’t load');
  mockTalkActivities();

  await pressButton('Try again');

  expect(await screen.findByText('Hello, friends!')).toBeOnTheScreen();
});
