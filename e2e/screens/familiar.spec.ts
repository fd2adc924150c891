import type { FamiliarItemInput } from '@/core/api/generated';

import { captureScreen } from '../support/capture';
import { waitForPersistedQuery } from '../support/device';
import { disconnectApi, expect, test } from '../support/fixtures';
import { selectOption, tapButton } from '../support/profileForm';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

const ITEMS: FamiliarItemInput[] = [
  { kind: 'person', label: 'Amma' },
  { kind: 'person', label: 'Papa' },
  { kind: 'person', label: 'Ammamma', relation: 'Grandmother' },
  { kind: 'person', label: 'Bruno', relation: 'Dog' },
  { kind: 'person', label: LONGEST_MALAYALAM_NAME, relation: 'Teacher' },
  { kind: 'word', label: 'kite' },
  { kind: 'word', label: 'uh-oh!' },
  { kind: 'word', label: 'ആന' },
  { kind: 'word', label: 'गेंद' },
  { kind: 'place', label: 'garden' },
  { kind: 'place', label: 'Kochi' },
];

test.describe('a list with items', () => {
  test.beforeEach(async ({ page, api, profile }) => {
    for (const item of ITEMS) await api.createItem(profile, item);
    await api.createProfile({ displayName: 'Leo', avatar: undefined, isActive: false });
    await page.goto('/familiar');
    await expect(page.getByLabel('Edit Bruno')).toBeVisible();
  });

  test('the list', async ({ page }) => {
    await captureScreen(page, 'familiar');
    await page.getByText('A brush means').scrollIntoViewIfNeeded();
    await captureScreen(page, 'familiar-scrolled');
  });

  test('the list offline', async ({ page }) => {
    await waitForPersistedQuery(page, 'Bruno');
    await disconnectApi(page);

    await page.reload();

    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen(page, 'familiar-offline');
  });

  test('a person and their look', async ({ page }) => {
    await tapButton(page, 'Edit Ammamma');
    await captureScreen(page, 'person-edit');
    await tapButton(page, 'Change their look');
    await selectOption(page, 'Extras');
    await captureScreen(page, 'person-look');
  });

  test('the look of a pet', async ({ page }) => {
    await tapButton(page, 'Edit Bruno');

    await tapButton(page, 'Change their look');

    await expect(page.getByRole('radio', { name: 'Dog' })).toBeChecked();
    await captureScreen(page, 'person-look-pet');
  });

  test('a word that cannot be drawn, and its removal', async ({ page }) => {
    await tapButton(page, /Edit uh-oh/);
    await expect(page.getByText('We can’t draw this one')).toBeVisible();
    await captureScreen(page, 'word-edit');
    await tapButton(page, 'Remove from the list');
    await captureScreen(page, 'word-remove');
  });
});

test('an empty list', async ({ page, profile }) => {
  await page.goto('/familiar');

  await expect(page.getByText(`${profile.displayName}’s world`)).toBeVisible();
  await captureScreen(page, 'familiar-empty');
});

test('a full list', async ({ page, api, profile }) => {
  for (let index = 1; index <= 50; index += 1) {
    await api.createItem(profile, { kind: 'word', label: `word ${index}` });
  }

  await page.goto('/familiar');

  await expect(page.getByText('Remove one to add another')).toBeVisible();
  await captureScreen(page, 'familiar-full');
});

test('adding a word', async ({ page, profile: _profile }) => {
  await page.goto('/familiar?add=word');

  await page.getByLabel('A word your child knows').fill('patang');

  await expect(page.getByText('We’ll draw:')).toBeVisible();
  await captureScreen(page, 'word-add');
});

test('adding a person without a name', async ({ page, profile: _profile }) => {
  await page.goto('/familiar?add=person');

  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'person-add-invalid');
});
