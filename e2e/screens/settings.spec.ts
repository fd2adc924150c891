import { captureScreen } from '../support/capture';
import { waitForPersistedQuery } from '../support/device';
import { disconnectApi, expect, failRequests, test } from '../support/fixtures';
import { selectOption, tapButton } from '../support/profileForm';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

test.describe('with two children', () => {
  test.beforeEach(async ({ page, api }) => {
    await api.createProfile({ defaults: { moralId: 'kindness' } });
    await api.createProfile({
      displayName: 'Leo',
      ageBand: '2-3',
      language: 'fr',
      avatar: undefined,
      appearance: 'red curly hair, fair skin, blue overalls',
    });
    await page.goto('/settings');
    await expect(page.getByText(api.account.email)).toBeVisible();
  });

  test('Settings', async ({ page }) => {
    await captureScreen(page, 'settings');
  });

  test('Settings offline', async ({ page }) => {
    await waitForPersistedQuery(page, 'Leo');
    await disconnectApi(page);

    await page.reload();

    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen(page, 'settings-offline');
  });

  test('the usual lesson', async ({ page }) => {
    await tapButton(page, /Usual lesson/);

    await expect(page.getByRole('radio', { name: 'Kindness' })).toBeChecked();
    await captureScreen(page, 'settings-lesson');
  });

  test('a story language that cannot be saved', async ({ page }) => {
    await failRequests(page, /profiles/);
    await tapButton(page, /Story language/);

    await selectOption(page, 'Français');

    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'settings-language-error');
  });

  test('the privacy page', async ({ page }) => {
    await tapButton(page, 'Privacy');

    await expect(page.getByText('What we keep')).toBeVisible();
    await captureScreen(page, 'settings-privacy');
  });

  test('signing out', async ({ page }) => {
    await tapButton(page, 'Sign out');

    await expect(page.getByText('Sign out?')).toBeVisible();
    await captureScreen(page, 'settings-sign-out');
  });
});

test('Settings and account deletion for a subscriber with the longest name', async ({
  page,
  api,
}) => {
  await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME, language: 'ml' });
  await api.purchaseTier('t30');
  await page.goto('/settings');
  await expect(page.getByText('30 stories a month')).toBeVisible();
  await captureScreen(page, 'settings-long-name');
  await tapButton(page, 'Delete account and data');
  await captureScreen(page, 'settings-delete-account');
});
