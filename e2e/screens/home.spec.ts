import { captureScreen } from '../support/capture';
import { waitForPersistedQuery } from '../support/device';
import { API_URL } from '../support/environment';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

test('Home with stories', async ({ page, api, profile }) => {
  await api.createReadyStory(profile, { theme: 'trains', moralId: 'kindness', language: 'fr' });
  await api.createReadyStory(profile, { theme: 'animals', moralId: 'sharing', language: 'hi' });
  const story = await api.createReadyStory(profile);
  await api.sendRequest('PATCH', `/stories/${story.id}`, { favourite: true });

  await page.goto('/');

  await expect(page.getByText(story.title)).toBeVisible();
  await captureScreen(page, 'home');
});

test('Home with no stories', async ({ page, profile }) => {
  await page.goto('/');

  await expect(page.getByText(`${profile.displayName}’s first book`)).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home while a story is being made, with the longest name', async ({ page, api }) => {
  await api.setGenerationFaults({ pageDelayMs: 3000 });
  await api.queueStory(await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME }));

  await page.goto('/');

  await expect(page.getByText(/Illustrating page [2-6]/)).toBeVisible();
  await captureScreen(page, 'home-generating-long-name');
});

test('Home with the profile switcher open', async ({ page, api, profile }) => {
  await api.createProfile({
    displayName: 'Leo',
    ageBand: '2-3',
    language: 'fr',
    avatar: undefined,
    appearance: 'red curly hair, fair skin',
    isActive: false,
  });
  await page.goto('/');

  await page.getByRole('button', { name: /Switch child/ }).tap();

  await expect(page.getByRole('radio', { name: profile.displayName })).toBeVisible();
  await captureScreen(page, 'home-switcher');
});

test('Home offline', async ({ page, profile }) => {
  await page.goto('/');
  await waitForPersistedQuery(page, profile.displayName);
  await disconnectApi(page);

  await page.reload();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('Home loading', async ({ page, api }) => {
  await api.createProfile();
  await stallRequests(page, /profiles/);

  await page.goto('/');

  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('Home when the profiles cannot be loaded', async ({ page, api }) => {
  await api.createProfile();
  await failRequests(page, /profiles/);

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('a render error, and the way back to Home', async ({ page, profile }) => {
  await page.route(`${API_URL}/profiles`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(`"${profile.displayName}"`, 'null');
    await route.fulfill({ response, body });
  });

  await page.goto('/');
  await expect(page.getByText('Something toppled over')).toBeVisible();
  await captureScreen(page, 'crash');

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Back to Home' }).tap();
  await expect(page.getByRole('button', { name: 'New story' })).toBeVisible();
});

test('an unknown link', async ({ page }) => {
  await page.goto('/no-such-screen');

  await expect(page.getByRole('button', { name: 'Back to Home' })).toBeVisible();
  await captureScreen(page, 'not-found');
});
