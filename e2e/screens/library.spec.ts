import { captureScreen } from '../support/capture';
import { waitForOfflineData } from '../support/device';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import {
  createFailedStory,
  createPausedStory,
  getTileCenter,
  getTiles,
  markFavourite,
  setCreationTimes,
} from '../support/library';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';
import { dragFinger } from '../support/touch';

test('Library with stories, searched and filtered', async ({ page, api, profile }) => {
  await api.purchaseTier('t15');
  const oldest = await api.createReadyStory(profile, { theme: 'family', moralId: 'gratitude' });
  await api.createReadyStory(profile, { theme: 'school', moralId: 'teamwork' });
  await api.createReadyStory(profile, { theme: 'animals', moralId: 'kindness', language: 'hi' });
  await api.createReadyStory(profile, { theme: 'trains', moralId: 'feelings', language: 'fr' });
  await markFavourite(api, await api.createReadyStory(profile));
  await setCreationTimes(page, { [oldest.id]: '2024-09-20T12:00:00Z' });

  await page.goto('/library');
  await expect(page.getByText('4 stories')).toBeVisible();
  await captureScreen(page, 'library');

  // The list is virtualized, so with large text its last tile mounts only after scrolling.
  await expect(async () => {
    await getTiles(page).last().scrollIntoViewIfNeeded();
    await expect(getTiles(page).filter({ hasText: oldest.title })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
  await captureScreen(page, 'library-scrolled');

  await page.getByRole('button', { name: 'Search' }).tap();
  await page.keyboard.type(oldest.pages![2]!.text.match(/\b[a-z]{4,}/g)!.at(-1)!);
  await expect(getTiles(page)).not.toHaveCount(5);
  await expect(getTiles(page).last()).toContainText(oldest.title);
  await captureScreen(page, 'library-search');

  await page.getByRole('searchbox').fill('submarine');
  await captureScreen(page, 'library-no-matches');

  await page.getByRole('button', { name: 'Clear search' }).tap();
  await page.getByRole('button', { name: 'Filter by month' }).tap();
  await captureScreen(page, 'library-month-filter');
});

test('Library with two children and the longest name', async ({ page, api, profile }) => {
  const sibling = await api.createProfile({
    displayName: LONGEST_MALAYALAM_NAME,
    language: 'ml',
    avatar: undefined,
  });
  await api.createReadyStory(sibling);
  await createFailedStory(api, profile);
  await createPausedStory(api, sibling);

  await page.goto('/library');
  await expect(getTiles(page)).toHaveCount(3);
  await captureScreen(page, 'library-unfinished-and-failed');

  await page.getByRole('button', { name: 'Filter by child' }).tap();
  await captureScreen(page, 'library-child-filter');

  await page.getByRole('radio', { name: LONGEST_MALAYALAM_NAME }).tap();
  await captureScreen(page, 'library-long-name');

  await getTiles(page).nth(1).scrollIntoViewIfNeeded();
  const center = await getTileCenter(page, 1);
  await dragFinger(
    page,
    center,
    { ...center, x: center.x - 110 },
    { beforeRelease: () => captureScreen(page, 'library-swipe') },
  );
  await expect(page.getByRole('button', { name: 'Delete story' })).toBeVisible();
  await captureScreen(page, 'library-delete');
});

test('Library with a saved story when the sync fails, and offline', async ({
  page,
  api,
  profile,
}) => {
  await api.createReadyStory(profile);
  await page.goto('/');
  await waitForOfflineData(page);

  await failRequests(page, /^\/stories$/);
  await page.goto('/library');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'library-sync-error');

  await disconnectApi(page);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await captureScreen(page, 'library-offline');
});

test('Library with no stories, online and offline', async ({ page, profile }) => {
  await page.goto('/library');
  await expect(page.getByText(`${profile.displayName}’s first book is waiting`)).toBeVisible();
  await captureScreen(page, 'library-empty');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'New story' })).toBeDisabled();
  await captureScreen(page, 'library-empty-offline');
});

test('Library loading', async ({ page, api }) => {
  await api.createProfile();
  await stallRequests(page, /stories/);

  await page.goto('/library');

  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'library-loading');
});

test('Library when the stories cannot be loaded', async ({ page, api }) => {
  await api.createProfile();
  await failRequests(page, /stories/);

  await page.goto('/library');

  await expect(page.getByText('We couldn’t load your stories')).toBeVisible();
  await captureScreen(page, 'library-error');
});
