import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildAccount, buildProfile, buildStory } from '@/testing/builders';
import { pressButton, selectOption } from '@/testing/interactions';
import { type ApiState, apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';
import { mockTalkActivities, mockTalkStart } from '@/testing/talk';

const STORIES = [
  buildStory({ id: 'egg-story', createdAt: '2027-01-06T18:00:00Z' }),
  buildStory({ id: 'kite-story', title: 'The Kite' }),
];

async function startActivity() {
  await pressButton(/Hello, friends!/);
  await pressButton('Start');
}

async function renderStartedActivity(state: Partial<ApiState> = {}) {
  await renderApp({ route: '/talk', ...state });
  await startActivity();
}

async function changeStory(title: string) {
  await pressButton('Change story');
  await selectOption(title);
}

beforeEach(() => {
  mockTalkActivities();
  mockTalkStart();
});

describe('steps', () => {
  test('Next shows the next line and tip', async () => {
    await renderStartedActivity();

    await pressButton('Next');

    expect(screen.getByText('“Bye-bye!”')).toBeOnTheScreen();
    expect(screen.getByText('Tip 2.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 2 of 2')).toBeOnTheScreen();
  });

  test('the last step has Done and no Next', async () => {
    await renderStartedActivity();

    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen();
  });

  test('Previous step returns to the earlier line', async () => {
    await renderStartedActivity();
    await pressButton('Next');

    await pressButton('Previous step');

    expect(screen.getByText('“Look at this!”')).toBeOnTheScreen();
  });

  test('a French line is in guillemets', async () => {
    await renderStartedActivity({ profiles: [buildProfile({ language: 'fr' })] });

    expect(await screen.findByText('« Look at this! »')).toBeOnTheScreen();
  });

  test('Done returns to the list, which shows the new allowance', async () => {
    await renderApp({ route: '/talk' });
    await screen.findByText('3 free activities');
    apiState.account = buildAccount({ talkStartsRemaining: 2 });
    await startActivity();

    await pressButton('Done');

    expect(await screen.findByText('2 free activities')).toBeOnTheScreen();
  });
});

describe('story', () => {
  test('defaults to the newest ready story of the active child', async () => {
    const createdAt = '2027-01-07T18:00:00Z';
    const ineligibleStories = [
      buildStory({ createdAt, status: 'failed' }),
      buildStory({ createdAt, profileId: 'profile-2' }),
    ];

    await renderStartedActivity({ stories: [...ineligibleStories, ...STORIES] });

    expect(await screen.findByText('“Look at egg-story!”')).toBeOnTheScreen();
  });

  test('Change story repeats the Idempotency-Key, so that it is no second start', async () => {
    const starts = mockTalkStart();
    await renderStartedActivity({ stories: STORIES });

    await changeStory('The Kite');

    expect(await screen.findByText('“Look at kite-story!”')).toBeOnTheScreen();
    const keys = starts.map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('the next activity keeps the changed story', async () => {
    await renderStartedActivity({ stories: STORIES });
    await changeStory('The Kite');
    await screen.findByText('“Look at kite-story!”');

    await pressButton('Done');
    await pressButton(/Hello, friends!/);

    expect(screen.getByRole('radio', { name: 'The Kite' })).toBeChecked();
  });

  test('a failed change shows its error and keeps the current story', async () => {
    await renderStartedActivity({ stories: STORIES });
    await screen.findByText('“Look at egg-story!”');
    mockEndpoint('post', '/talk/start', () => buildErrorResponse(500));

    await changeStory('The Kite');

    expect(await screen.findByText('That did not work.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: STORIES[0]!.title })).toBeChecked();
  });

  test('Change story is absent on a step that cannot use a story', async () => {
    await renderStartedActivity({ stories: STORIES });

    await pressButton('Next');

    expect(screen.queryByRole('button', { name: 'Change story' })).not.toBeOnTheScreen();
  });
});

describe('failed start', () => {
  test('Try again repeats the Idempotency-Key', async () => {
    const failures = mockEndpoint('post', '/talk/start', () => buildErrorResponse(500));
    await renderStartedActivity();
    await screen.findByText('We couldn’t start');
    const retries = mockTalkStart();

    await pressButton('Try again');

    expect(await screen.findByText('“Look at this!”')).toBeOnTheScreen();
    expect(retries[0]!.headers.get('Idempotency-Key')).toBe(
      failures[0]!.headers.get('Idempotency-Key'),
    );
  });

  test('a story that another device deleted can be left out', async () => {
    mockEndpoint('post', '/talk/start', () =>
      HttpResponse.json({ code: 'story_not_found', message: 'No such story.' }, { status: 404 }),
    );
    await renderStartedActivity({ stories: STORIES });
    await screen.findByText('No such story.');
    mockTalkStart();

    await pressButton('Start without the story');

    expect(await screen.findByText('“Look at this!”')).toBeOnTheScreen();
  });

  test('a 403 opens Plans', async () => {
    mockEndpoint('post', '/talk/start', () => buildErrorResponse(403));

    await renderStartedActivity();

    expect(await screen.findByRole('button', { name: /^Choose/ })).toBeOnTheScreen();
  });
});
