import type { Profile } from '@/core/api/generated';

import { type AccountApi, createEmail } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, stallRequests, test } from '../support/fixtures';
import { finishProfile, openLookStep, selectOption, tapButton } from '../support/profileForm';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';
import { signInByEmail } from '../support/signIn';

const NAMES = ['Harshita', 'Zoë', 'D’Arcy', 'Anne-Lise', 'मीरा', 'അമ്മു', LONGEST_MALAYALAM_NAME];
const MARKUP_NAMES = ['{{.Child}}', '<b>Al</b>', '100%s'];

function listProfiles(api: AccountApi) {
  return api.sendRequest<Profile[]>('GET', '/profiles');
}

test('acceptance check 1: a new account gets Onboarding, then 3 free stories on Home', async ({
  page,
}) => {
  await page.goto('/');
  await signInByEmail(page, createEmail());

  await openLookStep(page, 'Meera');
  await finishProfile(page);

  await expect(page.getByText('3 free stories')).toBeVisible();
});

test('a link opens Onboarding while the account has no profile', async ({ page, api: _api }) => {
  await page.goto('/settings');

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
});

for (const name of [...NAMES, ...MARKUP_NAMES]) {
  test(`the name ${name} is accepted and shown as typed`, async ({ page, api }) => {
    await page.goto('/');

    await openLookStep(page, name);
    await finishProfile(page);

    await expect(page.getByRole('button', { name: /Switch child/ })).toContainText(name);
    expect(await listProfiles(api)).toMatchObject([{ displayName: name }]);
  });
}

test('the person माँ is stored as typed, as an adult with the child’s skin tone', async ({
  page,
  api,
}) => {
  await page.goto('/');
  await openLookStep(page, 'मीरा');
  await selectOption(page, 'Tone 8');
  await tapButton(page, 'Next');

  await tapButton(page, 'Add someone else');
  await page.getByLabel('What does your child call them?').fill('माँ');
  await tapButton(page, 'Save');
  await tapButton(page, 'Save and start');

  await expect
    .poll(() => listProfiles(api))
    .toMatchObject([
      { items: [{ label: 'माँ', avatar: { ageGroup: 'adult', skinTone: 'tone-8' } }] },
    ]);
});

test('the note "curly black hair, glasses, yellow dress" sets all three', async ({ page, api }) => {
  const profile = await api.createProfile({
    avatar: undefined,
    appearance: 'short blond hair, blue sweater',
  });
  await page.goto(`/profiles/${profile.id}`);
  await tapButton(page, 'Look');

  await page.getByLabel('Or say it in words').fill('curly black hair, glasses, yellow dress');
  await expect(page.getByText(/We’ll draw:.*glasses/)).toBeVisible();
  await tapButton(page, 'Save');

  const avatar = {
    hairStyle: 'curls',
    hairColor: 'black',
    accessories: ['round-glasses'],
    outfit: 'dress',
    outfitColor: 'yellow',
  };
  await expect.poll(() => listProfiles(api)).toMatchObject([{ avatar }]);
});

test('each hair style is pictured in red, on the deepest skin tone', async ({ page, profile }) => {
  await page.goto(`/profiles/${profile.id}`);
  await tapButton(page, 'Look');

  for (const option of ['Tone 10', 'Hair', 'Red']) await selectOption(page, option);

  const styles = page.getByRole('radiogroup', { name: 'Hair style' });
  await expect(styles.locator('img[src*="tone-10"][src*="_red_"]')).toHaveCount(17);
});

test('the portrait keeps its picture until the next one has loaded', async ({ page, profile }) => {
  await page.goto(`/profiles/${profile.id}`);
  await tapButton(page, 'Look');
  const portrait = page.getByRole('img', { name: 'Portrait' });
  await expect(portrait.locator('img')).toHaveJSProperty('complete', true);
  await stallRequests(page, /tone-9/);

  await selectOption(page, 'Tone 9');

  await expect(portrait.locator('img[src*="tone-9"]')).toBeAttached();
  await expect(portrait.locator('img[src*="tone-6"]')).toBeVisible();
});

test('a save retried after its response was lost creates one child', async ({ page, api }) => {
  await page.goto('/');
  await openLookStep(page, 'Meera');
  await tapButton(page, 'Next');
  await page.route(
    `${API_URL}/profiles`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, 'Save and start');

  await tapButton(page, 'Try again');

  await expect(page.getByText('3 free stories')).toBeVisible();
  expect(await listProfiles(api)).toHaveLength(1);
});

test('the words "Ball" and " ball " are one word', async ({ page, api, profile }) => {
  await api.createItem(profile, { kind: 'word', label: 'Ball' });
  await page.goto('/familiar?add=word');

  await page.getByLabel('A word your child knows').fill(' ball ');
  await tapButton(page, 'Save');

  await expect(page.getByText('That one is already on the list.')).toBeVisible();
  expect(await listProfiles(api)).toMatchObject([{ items: [{ label: 'Ball' }] }]);
});

test('New Story starts with the defaults from Settings', async ({ page, profile: _profile }) => {
  await page.goto('/');
  await tapButton(page, 'Settings');
  await tapButton(page, /Usual lesson/);
  await selectOption(page, 'Courage');
  await tapButton(page, /Story language/);
  await selectOption(page, 'Français');

  await tapButton(page, 'Back');
  await tapButton(page, 'New story');

  await expect(page.getByRole('radio', { name: 'Courage' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
});
