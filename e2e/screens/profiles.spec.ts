import { captureScreen } from '../support/capture';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import { openLookStep, selectOption, tapButton } from '../support/profileForm';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

test.describe('Onboarding', () => {
  test.beforeEach(async ({ page, api: _api }) => {
    await page.goto('/');
    await expect(page.getByLabel('Child’s name')).toBeVisible();
  });

  test('the details step', async ({ page }) => {
    await captureScreen(page, 'onboarding-details');
  });

  test('the details step with a name that is too long', async ({ page }) => {
    await page.getByLabel('Child’s name').fill(`${LONGEST_MALAYALAM_NAME}ക`);
    await tapButton(page, 'Spell it in Hindi or Malayalam');

    await tapButton(page, 'Next');

    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'onboarding-details-invalid');
  });

  test('each tab of the look step', async ({ page }) => {
    await openLookStep(page, 'Meera');
    await page.getByLabel('Or say it in words').fill('Two buns and her round glasses.');
    await expect(page.getByText('We’ll draw:')).toBeVisible();

    for (const tab of ['Skin', 'Hair', 'Extras', 'Clothes']) {
      await selectOption(page, tab);
      await page.getByLabel('Step 2 of 3').evaluate((element) => element.scrollIntoView(false));
      await captureScreen(page, `onboarding-look-${tab.toLowerCase()}`);
    }
  });

  test('the look step with a note that cannot be drawn', async ({ page }) => {
    await openLookStep(page, LONGEST_MALAYALAM_NAME);
    await selectOption(page, 'Hair');

    await page.getByLabel('Or say it in words').fill('Always giggling');

    await page.getByText('We can’t draw anything').scrollIntoViewIfNeeded();
    await captureScreen(page, 'onboarding-look-unknown-note');
  });

  test('the people step', async ({ page }) => {
    await openLookStep(page, 'Meera');

    await tapButton(page, 'Next');

    await expect(page.getByLabel('Add a dog').locator('img')).toBeVisible();
    await captureScreen(page, 'onboarding-people-empty');
  });

  test('a failed save', async ({ page }) => {
    await openLookStep(page, 'Meera');
    await tapButton(page, 'Next');
    await tapButton(page, 'Add a mother');
    await page.getByLabel('What does your child call them?').fill('Amma');
    await tapButton(page, 'Save');
    await failRequests(page, /profiles/);

    await tapButton(page, 'Save and start');

    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, 'onboarding-save-error');
  });
});

test('the look step while loading', async ({ page, api: _api }) => {
  await stallRequests(page, /avatars/);
  await page.goto('/');

  await openLookStep(page, 'Meera');

  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'onboarding-look-loading');
});

test('the look step when the preview fails', async ({ page, api: _api }) => {
  await failRequests(page, /avatars/);
  await page.goto('/');

  await openLookStep(page, 'Meera');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'onboarding-look-error');
});

test('the people step of a second child', async ({ page, api, profile }) => {
  for (const label of ['Amma', 'Papa', 'Ammamma', 'Appooppan', LONGEST_MALAYALAM_NAME]) {
    await api.createItem(profile, { kind: 'person', label });
  }
  await page.goto('/profiles/new');
  await openLookStep(page, 'Leo');
  await tapButton(page, 'Next');

  await tapButton(page, 'Add Amma');
  await tapButton(page, `Add ${LONGEST_MALAYALAM_NAME}`);

  await expect(page.getByLabel('Edit Amma')).toBeVisible();
  await captureScreen(page, 'onboarding-people-sibling');
});

test('a seventh child', async ({ page, api }) => {
  for (const displayName of ['Ana', 'Ben', 'Cleo', 'Dev', 'Eva', 'Finn']) {
    await api.createProfile({ displayName });
  }

  await page.goto('/profiles/new');

  await expect(page.getByText('That’s a full house')).toBeVisible();
  await captureScreen(page, 'profile-limit');
});

test('editing a profile', async ({ page, profile }) => {
  await page.goto(`/profiles/${profile.id}`);

  await expect(page.getByText('About Meera')).toBeVisible();
  await captureScreen(page, 'profile-edit');
});

test('editing a profile offline', async ({ page, profile }) => {
  await page.goto(`/profiles/${profile.id}`);
  await tapButton(page, 'Look');
  await expect(page.getByRole('radiogroup', { name: 'Skin tone' })).toBeVisible();
  await disconnectApi(page);

  await selectOption(page, 'Tone 8');

  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'profile-edit-offline');
});

test('leaving a profile with unsaved changes', async ({ page, profile }) => {
  await page.goto(`/profiles/${profile.id}`);
  await page.getByLabel('Child’s name').fill(LONGEST_MALAYALAM_NAME);

  await tapButton(page, 'Back');

  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreen(page, 'profile-discard');
});

test('deleting a profile', async ({ page, api }) => {
  const profile = await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME });
  await api.queueStory(profile);
  await page.goto(`/profiles/${profile.id}`);

  await tapButton(page, 'Delete this profile');

  await expect(page.getByText('and 1 story')).toBeVisible();
  await captureScreen(page, 'profile-delete');
});
