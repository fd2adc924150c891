import { screen, waitFor } from '@testing-library/react-native';

import type { FamiliarItem } from '@/core/api/generated';
import { buildAvatar, buildItem, buildProfile } from '@/testing/builders';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { buildPerson, listStoredLabels, mockFamilyApi } from '@/testing/mockFamilyApi';
import { renderApp } from '@/testing/renderApp';

const WORD_LABEL = 'A word your child knows';
const PERSON_LABEL = 'What does your child call them?';

function openList(items: FamiliarItem[] = [], route = '/familiar') {
  const avatar = buildAvatar({ skinTone: 'tone-10' });
  return renderApp({ route, profiles: [buildProfile({ items, avatar })] });
}

async function typeWord(word: string) {
  await pressButton('Add a word');
  await fillField(WORD_LABEL, word);
}

async function typePerson(label: string) {
  await pressButton('Add someone else');
  await fillField(PERSON_LABEL, label);
}

async function saveAndClose() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
}

beforeEach(mockFamilyApi);

describe('words and places', () => {
  test.each([
    ['kite', 'We’ll draw: a kite'],
    ['uh-oh!', 'We can’t draw this one, but the story will still say it.'],
  ])('says before saving whether %s will be drawn', async (word, expectedMessage) => {
    await openList();

    await typeWord(word);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('lists a saved word as drawn', async () => {
    await openList();
    await typeWord('kite');

    await saveAndClose();

    expect(screen.getByRole('button', { name: 'Edit kite, drawn' })).toBeOnTheScreen();
  });

  test('renames a place', async () => {
    await openList([buildItem({ kind: 'place', label: 'park' })]);
    await pressButton(/^Edit park/);
    await fillField('A place your child knows', 'beach');

    await saveAndClose();

    expect(apiState.profiles[0]?.items).toMatchObject([{ kind: 'place', label: 'beach' }]);
  });

  test('keeps "Ball" and " ball " as one word', async () => {
    await openList([buildItem({ label: 'Ball' })]);
    await typeWord(' ball ');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('That one is already on the list.');
    expect(listStoredLabels()).toEqual(['Ball']);
  });

  test.each([
    ['a refusal of the field', 422, 'label'],
    ['a server failure', 500, undefined],
  ])('shows %s and keeps the typed word', async (_, status, field) => {
    mockEndpoint('post', '/profiles/:id/items', () => buildErrorResponse(status, 'No.', field));
    await openList();
    await typeWord('kite');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('No.');
    expect(screen.getByLabelText(WORD_LABEL)).toHaveDisplayValue('kite');
  });

  test('asks before discarding a typed word', async () => {
    await openList();
    await typeWord('kite');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('removes a word after a confirm step', async () => {
    await openList([buildItem({ label: 'kite' })]);
    await pressButton(/^Edit kite/);
    await pressButton('Remove from the list');

    await pressButton('Remove');

    expect(await screen.findByText('0 of 50 added')).toBeOnTheScreen();
    expect(listStoredLabels()).toEqual([]);
  });

  test('offers no way to add a 51st item', async () => {
    const items = Array.from({ length: 50 }, (_, index) => buildItem({ label: `word ${index}` }));

    await openList(items, '/familiar?add=word');

    expect(await screen.findByRole('button', { name: 'Add a word' })).toBeDisabled();
    expect(screen.queryByLabelText(WORD_LABEL)).not.toBeOnTheScreen();
  });
});

describe('people', () => {
  test('takes the default look from the relation and the child', async () => {
    await openList();
    await typePerson('Ammamma');
    await selectOption('Grandmother');

    await saveAndClose();

    expect(apiState.profiles[0]?.items).toMatchObject([
      { relation: 'Grandmother', avatar: { ageGroup: 'elder', skinTone: 'tone-10' } },
    ]);
  });

  test('keeps a chosen look when the relation changes', async () => {
    await openList();
    await typePerson('Minou');
    await pressButton('Change their look');
    for (const option of ['Pet', 'kitten']) await selectOption(option);
    await pressButton('Back');

    await selectOption('Grandmother');
    await saveAndClose();

    expect(apiState.profiles[0]?.items).toMatchObject([{ avatar: { animal: 'kitten' } }]);
  });

  test('offers no extras for a baby', async () => {
    await openList([buildPerson('Vava')]);
    await pressButton('Edit Vava');
    await pressButton('Change their look');
    await selectOption('Extras');

    await selectOption('Baby');

    expect(await screen.findByRole('radio', { name: 'Skin', checked: true })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Extras' })).not.toBeOnTheScreen();
  });

  test('returns from the look to the name field when the name is missing', async () => {
    await openList([], '/familiar?add=person');
    await pressButton('Change their look');

    await pressButton('Save');

    expect(await screen.findByText('Enter the name that your child uses.')).toBeOnTheScreen();
  });

  test('offers a younger sibling to the first child', async () => {
    const sibling = buildProfile({ id: 'profile-2', displayName: 'Leo', pronoun: 'he' });
    await renderApp({ route: '/familiar', profiles: [buildProfile(), sibling] });

    await pressButton('Add Leo');

    expect(await screen.findByRole('button', { name: 'Edit Leo' })).toBeOnTheScreen();
    expect(apiState.profiles[0]?.items).toMatchObject([{ label: 'Leo', relation: 'Brother' }]);
  });
});

test('returns to New Story with the word that was added from there', async () => {
  mockEndpoint('post', '/stories/preview', () => buildErrorResponse(500));
  await openList([], '/stories/new');
  await typeWord('kite');

  await saveAndClose();

  expect(await screen.findByRole('checkbox', { name: /kite/ })).toBeOnTheScreen();
});
