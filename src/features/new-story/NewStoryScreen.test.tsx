import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { StoryInput, StoryPreview } from '@/core/api/generated';
import { buildItem, buildProfile, buildStory } from '@/testing/builders';
import { type ApiState, apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

function mockPreview(getOverrides: (input: StoryInput) => Partial<StoryPreview> = () => ({})) {
  mockEndpoint<StoryInput>('post', '/stories/preview', ({ body }) =>
    HttpResponse.json({
      recognizedTerms: [],
      unsupportedTerms: [],
      suggestedThemes: [],
      moralId: body.moralId,
      isRepeat: false,
      ...getOverrides(body),
    }),
  );
}

function acceptStories() {
  return mockEndpoint<StoryInput>('post', '/stories', () => {
    apiState.stories = [buildStory({ status: 'writing', title: '' })];
    return HttpResponse.json(apiState.stories[0], { status: 201 });
  });
}

async function openForm(state: Partial<ApiState> = {}) {
  const { user } = await renderApp(state);
  await user.press(await screen.findByRole('button', { name: 'New story' }));
  const pressCreate = () => user.press(screen.getByRole('button', { name: 'Create story' }));
  const enterIdea = async (idea: string) => {
    await user.press(screen.getByRole('radio', { name: 'My idea' }));
    await user.paste(screen.getByLabelText('Your idea'), idea);
  };
  return { user, pressCreate, enterIdea };
}

beforeEach(() => mockPreview());

test('Home to a book being made is two taps', async () => {
  acceptStories();
  const { pressCreate } = await openForm();

  await pressCreate();

  expect(await screen.findByText('Making Meera’s story')).toBeOnTheScreen();
});

test('opens with the story defaults of the profile', async () => {
  await openForm({
    profiles: [buildProfile({ defaults: { moralId: 'courage', language: 'fr' } })],
  });

  expect(screen.getByRole('radio', { name: 'Courage' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Français' })).toBeChecked();
});

test('a retry after a failure repeats the idempotency key', async () => {
  const failedRequests = mockEndpoint('post', '/stories', () => buildErrorResponse(500));
  const { pressCreate } = await openForm();
  await pressCreate();
  await screen.findByRole('alert');
  const requests = acceptStories();

  await pressCreate();

  await screen.findByText('Making Meera’s story');
  expect(requests[0]?.headers.get('Idempotency-Key')).toBe(
    failedRequests[0]!.headers.get('Idempotency-Key'),
  );
});

test('allows at most three items', async () => {
  const items = ['ball', 'kite', 'drum', 'bell'].map((label) => buildItem({ label }));
  const { user } = await openForm({ profiles: [buildProfile({ items })] });

  for (const name of ['ball', 'kite', 'drum'])
    await user.press(screen.getByRole('checkbox', { name }));

  expect(screen.getByRole('checkbox', { name: 'bell' })).toBeDisabled();
});

test.each([
  ['My idea', 'Tell us your idea in a few words.'],
  ['Our words', 'Choose at least one word for the story to be about.'],
])(
  '"%s" with nothing given shows a message and spends no credit',
  async (theme, expectedMessage) => {
    const requests = acceptStories();
    const { user, pressCreate } = await openForm();
    await user.press(screen.getByRole('radio', { name: theme }));

    await pressCreate();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  },
);

test('shows a refusal from the server at its field and keeps the text', async () => {
  mockEndpoint('post', '/stories', () =>
    buildErrorResponse(422, 'Please choose a gentler word.', 'customTheme'),
  );
  const { pressCreate, enterIdea } = await openForm();
  await enterIdea('a gun');

  await pressCreate();

  expect(await screen.findByRole('alert')).toHaveTextContent('Please choose a gentler word.');
  expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('a gun');
});

test('shows what an idea will be drawn as', async () => {
  mockPreview(({ customTheme }) => ({
    recognizedTerms: customTheme ? ['the beach', 'a kite'] : [],
  }));
  const { enterIdea } = await openForm();

  await enterIdea('kites at the seaside');

  expect(await screen.findByText('We’ll draw: the beach, a kite')).toBeOnTheScreen();
});

test('says what cannot be drawn before spending a credit, even when Create is tapped at once', async () => {
  const requests = acceptStories();
  mockPreview(({ customTheme }) => ({ unsupportedTerms: customTheme ? [customTheme] : [] }));
  const { pressCreate, enterIdea } = await openForm();
  await enterIdea('unicorn');

  await pressCreate();

  expect(await screen.findByText(/We can’t draw “unicorn”/)).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

describe('when the child has read the plots of kindness', () => {
  beforeEach(() =>
    mockPreview(({ moralId }) => ({
      isRepeat: moralId === 'kindness',
      suggestedMoralId: 'honesty',
    })),
  );

  test('with no default moral, one with an unread plot is chosen', async () => {
    await openForm();

    await waitFor(() => expect(screen.getByRole('radio', { name: 'Honesty' })).toBeChecked());
  });

  test('with kindness as the default, the form says that it would retell a story', async () => {
    await openForm({ profiles: [buildProfile({ defaults: { moralId: 'kindness' } })] });

    expect(
      await screen.findByText('This would retell a story Meera already has.'),
    ).toBeOnTheScreen();
  });
});

test('Try again on a failed story fills in its choices', async () => {
  const story = buildStory({ status: 'failed', theme: 'trains', settingNote: 'In the snow' });
  const { user } = await renderApp({ route: `/stories/${story.id}/progress`, stories: [story] });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(screen.getByRole('radio', { name: 'Trains' })).toBeChecked();
  expect(screen.getByLabelText('A note about the setting')).toHaveDisplayValue('In the snow');
});
