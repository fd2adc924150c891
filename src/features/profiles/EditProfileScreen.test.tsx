import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { Profile, Story } from '@/core/api/generated';
import { readRecordFile, readStoryIds } from '@/features/stories/storyFiles';
import { buildAvatar, buildItem, buildProfile, buildStory } from '@/testing/builders';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { buildPerson, listStoredLabels, mockFamilyApi } from '@/testing/mockFamilyApi';
import { renderApp } from '@/testing/renderApp';

const NOTE_LABEL = 'Or say it in words';

async function openProfile(overrides: Partial<Profile> = {}, stories: Story[] = []) {
  const sibling = buildProfile({ id: 'profile-2', displayName: 'Leo', isActive: false });
  await renderApp({ route: '/settings', profiles: [buildProfile(overrides), sibling], stories });
  await pressButton(/^Meera,/);
}

async function openLook(tab: string, overrides: Partial<Profile> = {}) {
  await openProfile(overrides);
  await pressButton('Look');
  await selectOption(tab);
}

async function submitAndOpenSettings(buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByRole('heading', { name: 'Settings' });
}

beforeEach(mockFamilyApi);

describe('the details', () => {
  test('a new name keeps the story defaults', async () => {
    const defaults = { moralId: 'courage', language: 'fr' } as const;
    await openProfile({ defaults });
    await fillField('Child’s name', 'Mimi');

    await submitAndOpenSettings();

    expect(apiState.profiles[0]).toMatchObject({ displayName: 'Mimi', defaults });
    expect(screen.getByRole('button', { name: /^Mimi,/ })).toBeOnTheScreen();
  });

  test('a new language replaces the default story language', async () => {
    await openProfile({ defaults: { moralId: 'courage', language: 'fr' } });
    await selectOption('മലയാളം');

    await submitAndOpenSettings();

    expect(screen.getByRole('button', { name: 'Story language, മലയാളം' })).toBeOnTheScreen();
  });

  test('a link to a missing profile opens Home', async () => {
    await renderApp({ route: '/profiles/missing' });

    expect(await screen.findByRole('button', { name: /Switch child/ })).toBeOnTheScreen();
  });
});

describe('the look', () => {
  test('saves a pick from each tab', async () => {
    await openLook('Skin');
    const picks = ['Tone-10', 'Hair', 'Red', 'curls', 'Clothes', 'Teal', 'kurta', 'Extras'];
    for (const pick of picks) await selectOption(pick);
    await selectOption('freckles', 'checkbox');

    await submitAndOpenSettings();

    expect(apiState.profiles[0]?.avatar).toEqual({
      ageGroup: 'child',
      skinTone: 'tone-10',
      hairColor: 'red',
      hairStyle: 'curls',
      outfitColor: 'teal',
      outfit: 'kurta',
      accessories: ['freckles'],
    });
  });

  test('one pair of glasses replaces the other', async () => {
    await openLook('Extras', {
      avatar: buildAvatar({ accessories: ['round-glasses', 'freckles'] }),
    });
    await selectOption('square-glasses', 'checkbox');

    await submitAndOpenSettings();

    expect(apiState.profiles[0]?.avatar.accessories).toEqual(['freckles', 'square-glasses']);
  });

  test('keeps the pickers and the pick when a preview fails', async () => {
    await openLook('Skin');
    mockEndpoint('post', '/avatars/preview', () => buildErrorResponse(500));

    await selectOption('Tone-10');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tone-10' })).toBeChecked();
  });
});

describe('the appearance note', () => {
  test('sets the pickers and says what will be drawn', async () => {
    await openLook('Hair');

    await fillField(NOTE_LABEL, 'lovely red hair');

    expect(await screen.findByText('We’ll draw: red hair')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
  });

  test('says so when nothing in it can be drawn', async () => {
    await openLook('Hair');

    await fillField(NOTE_LABEL, 'always giggling');

    expect(await screen.findByText(/We can’t draw anything from this note/)).toBeOnTheScreen();
  });

  test('restores the pickers when it is cleared', async () => {
    await openLook('Hair');
    await fillField(NOTE_LABEL, 'red hair');
    await screen.findByText('We’ll draw: red hair');

    await fillField(NOTE_LABEL, '');

    expect(await screen.findByRole('radio', { name: 'Black', checked: true })).toBeOnTheScreen();
  });

  test('is applied to the saved avatar', async () => {
    await openLook('Hair');
    await fillField(NOTE_LABEL, 'red hair');

    await submitAndOpenSettings();

    expect(apiState.profiles[0]?.avatar.hairColor).toBe('red');
  });

  test('gives way to a later pick', async () => {
    await openLook('Hair');
    await fillField(NOTE_LABEL, 'red hair');
    await screen.findByText('We’ll draw: red hair');

    await selectOption('Black');
    await screen.findByText(/Your picks differ from this note/);
    await submitAndOpenSettings();

    expect(apiState.profiles[0]).toMatchObject({
      appearance: 'red hair',
      avatar: { hairColor: 'black' },
    });
  });

  test('shows the server’s refusal at the field', async () => {
    await openLook('Hair');
    mockEndpoint('post', '/avatars/preview', () =>
      buildErrorResponse(422, 'Choose another word.', 'appearance'),
    );

    await fillField(NOTE_LABEL, 'something unsafe');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose another word.');
  });
});

describe('the people', () => {
  test('renames a person and removes another, leaving the words', async () => {
    await openProfile({ items: [buildPerson('Amma'), buildPerson('Bruno'), buildItem()] });
    await pressButton(/^People and pets/);
    await pressButton('Edit Amma');
    await fillField('What does your child call them?', 'Mummy');
    await userEvent.press(within(screen.getByLabelText('Edit person')).getByText('Save'));
    await screen.findByRole('button', { name: 'Edit Mummy' });
    for (const name of ['Edit Bruno', 'Remove from the list', 'Remove']) await pressButton(name);
    await waitFor(() => expect(screen.queryByText('Edit person')).not.toBeOnTheScreen());

    await submitAndOpenSettings();

    expect(listStoredLabels()).toEqual(['Mummy', 'kite']);
  });

  test('keeps a person who was added on another device meanwhile', async () => {
    await openProfile();
    await fillField('Child’s name', 'Mimi');
    apiState.profiles[0]?.items.push(buildPerson('Nani'));

    await submitAndOpenSettings();

    expect(listStoredLabels()).toEqual(['Nani']);
  });
});

describe('deletion', () => {
  test('counts the child’s own stories in the confirm step', async () => {
    await openProfile({}, [buildStory(), buildStory(), buildStory({ profileId: 'profile-2' })]);

    await pressButton('Delete this profile');

    expect(await screen.findByText(/Meera’s profile and 2 stories/)).toBeOnTheScreen();
  });

  test('removes the child’s stories from the device and keeps a sibling’s', async () => {
    const [story, siblingStory] = [buildStory(), buildStory({ profileId: 'profile-2' })];
    await openProfile({}, [story, siblingStory]);
    await pressButton('Delete this profile');
    await screen.findByText(/and 1 story/);

    await submitAndOpenSettings('Delete profile');

    expect(await readStoryIds()).toEqual([siblingStory.id]);
    expect(await readRecordFile(story.id)).toBeNull();
  });

  test('shows a failure and keeps the stories', async () => {
    const story = buildStory();
    mockEndpoint('delete', '/profiles/:profileId', () => buildErrorResponse(500, 'It failed.'));
    await openProfile({}, [story]);
    await pressButton('Delete this profile');

    await pressButton('Delete profile');

    expect(await screen.findByRole('alert')).toHaveTextContent('It failed.');
    expect(await readStoryIds()).toEqual([story.id]);
  });

  test('of the last profile leads to Onboarding', async () => {
    await renderApp({ route: '/profiles/profile-1' });
    await pressButton('Delete this profile');

    await pressButton('Delete profile');

    expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });
});
