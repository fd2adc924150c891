import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { BackHandler, Platform } from 'react-native';

import type { FamiliarItemInput, ProfileInput } from '@/core/api/generated';
import { buildProfile } from '@/testing/builders';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import {
  buildPerson,
  listStoredLabels,
  mockFamilyApi,
  storeItem,
  storeProfile,
} from '@/testing/mockFamilyApi';
import { renderApp } from '@/testing/renderApp';

const NAME_LABEL = 'Child’s name';

async function openPeopleStep(childName = 'Noor') {
  await fillField(NAME_LABEL, childName);
  await pressButton('Next');
  await screen.findByLabelText('Step 2 of 3');
  await pressButton('Next');
}

async function addPerson(label: string) {
  await pressButton('Add someone else');
  await fillField('What does your child call them?', label);
  await pressButton('Save');
  await screen.findByRole('button', { name: `Edit ${label}` });
}

async function saveAndOpenHome(buttonName = 'Save and start') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: /Switch child/ });
}

beforeEach(mockFamilyApi);

describe('the details step', () => {
  test('saves the name, spellings, age band, language and pronoun', async () => {
    await renderApp({ profiles: [] });
    await pressButton('Spell it in Hindi or Malayalam');
    await fillField('Hindi spelling', 'मीरा');
    for (const option of ['6–8', 'हिन्दी', 'She']) await selectOption(option);
    await openPeopleStep('Meera');

    await saveAndOpenHome();

    expect(apiState.profiles).toMatchObject([
      {
        displayName: 'Meera',
        nameByLanguage: { hi: 'मीरा' },
        ageBand: '6-8',
        language: 'hi',
        pronoun: 'she',
      },
    ]);
  });

  test('does not guess a pronoun', async () => {
    await renderApp({ profiles: [] });

    expect(await screen.findByRole('radio', { name: 'Name only' })).toBeChecked();
  });

  test.each([
    ['of 31 Malayalam code points', 'മ'.repeat(31), 'Please keep this to 30 characters.'],
    ['of only spaces', '   ', 'Enter your child’s name.'],
    ['with U+0000', 'Al\u0000ex', 'There’s a hidden character in here. Please retype it.'],
  ])('refuses a name %s at its field and keeps it', async (_, name, expectedMessage) => {
    await renderApp({ profiles: [] });
    await fillField(NAME_LABEL, name);

    await pressButton('Next');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(NAME_LABEL)).toHaveProp('value', name);
  });

  test('saves a pasted name with a line break inside with one space', async () => {
    await renderApp({ profiles: [] });
    await openPeopleStep('Anna\r\nLise');

    await saveAndOpenHome();

    expect(apiState.profiles).toMatchObject([{ displayName: 'Anna Lise' }]);
  });

  test('lets a first-time parent sign out', async () => {
    await renderApp({ profiles: [] });
    await fillField(NAME_LABEL, 'Noor');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  test('keeps the typed name on the previous step', async () => {
    await renderApp({ profiles: [] });
    await openPeopleStep('Noor');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Noor');
  });

  test('Android’s back button opens the previous step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ profiles: [] });
    await screen.findByLabelText(NAME_LABEL);
    const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    await openPeopleStep();
    await screen.findByLabelText('Step 3 of 3');
    platformOverride.restore();
    const [, handleBackPress] = addListener.mock.lastCall!;

    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('asks before discarding typed input, and keeps it on refusal', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Add a child');
    await fillField(NAME_LABEL, 'Leo');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Leo');
  });

  test('leaves once the parent agrees to discard typed input', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Add a child');
    await fillField(NAME_LABEL, 'Leo');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test.each([
    ['displayName', 'Step 1 of 3'],
    ['appearance', 'Step 2 of 3'],
  ])('shows the server’s error for %s on its step', async (field, expectedStep) => {
    mockEndpoint('post', '/profiles', () => buildErrorResponse(422, 'Choose another.', field));
    await renderApp({ profiles: [] });
    await openPeopleStep();

    await pressButton('Save and start');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose another.');
    expect(screen.getByLabelText(expectedStep)).toBeOnTheScreen();
  });

  test('creates one child when retried after a lost response', async () => {
    mockEndpoint<ProfileInput>('post', '/profiles', ({ body }) => {
      storeProfile(body);
      return HttpResponse.error();
    });
    await renderApp({ profiles: [] });
    await openPeopleStep('Noor');
    await pressButton('Save and start');
    await screen.findByRole('alert');
    mockFamilyApi();

    await saveAndOpenHome('Try again');

    expect(apiState.profiles).toMatchObject([{ displayName: 'Noor' }]);
  });

  describe('that stored one of two people', () => {
    beforeEach(async () => {
      mockEndpoint<FamiliarItemInput>('post', '/profiles/:profileId/items', ({ url, body }) =>
        body.label === 'Amma'
          ? HttpResponse.json(storeItem(url, body))
          : buildErrorResponse(422, 'Choose another.', 'label'),
      );
      await renderApp({ profiles: [] });
      await openPeopleStep();
      await addPerson('Amma');
      await addPerson('Papa');
      await pressButton('Save and start');
      await screen.findByRole('alert');
      mockFamilyApi();
    });

    test('names the person whom the server refused', () => {
      expect(screen.getByRole('alert')).toHaveTextContent('We couldn’t save Papa. Choose another.');
    });

    test('stores each person once on retry', async () => {
      await saveAndOpenHome('Try again');

      expect(listStoredLabels()).toEqual(['Amma', 'Papa']);
    });

    test('deletes the stored person when the parent removes them before the retry', async () => {
      await pressButton('Edit Amma');
      await pressButton('Remove from the list');
      await pressButton('Remove');

      await saveAndOpenHome('Try again');

      expect(listStoredLabels()).toEqual(['Papa']);
    });
  });
});

describe('a further child', () => {
  test('becomes the active child on Home', async () => {
    await renderApp({ route: '/profiles/new' });
    await openPeopleStep('Leo');

    await saveAndOpenHome();

    expect(screen.getByRole('button', { name: 'Leo. Switch child' })).toBeOnTheScreen();
  });

  test('takes over the first child’s people, and the first child as a sibling', async () => {
    const firstChild = buildProfile({ items: [buildPerson('Amma'), buildPerson('leo')] });
    await renderApp({ route: '/profiles/new', profiles: [firstChild] });
    await openPeopleStep('Leo');

    await pressButton('Add all');
    await saveAndOpenHome();

    expect(apiState.profiles[1]?.items).toMatchObject([
      { label: 'Meera', relation: 'Sister', avatar: firstChild.avatar },
      { label: 'Amma' },
    ]);
  });

  test('is refused when the account has six', async () => {
    const profiles = [1, 2, 3, 4, 5, 6].map((index) => buildProfile({ id: `profile-${index}` }));

    await renderApp({ route: '/profiles/new', profiles });

    expect(await screen.findByText(/holds up to 6 children/)).toBeOnTheScreen();
  });
});
