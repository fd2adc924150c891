import { createEmail } from '../support/api';
import { readDeviceData, waitForOfflineData } from '../support/device';
import { API_URL } from '../support/environment';
import { disconnectApi, expect, test } from '../support/fixtures';
import { getPicture, swipeForward } from '../support/reader';
import { signInByEmail } from '../support/signIn';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const COVER_SELECTOR = 'img[src$="cover.jpg"]';

test.beforeEach(async ({ page, api, profile }) => {
  await api.createReadyStory(profile);
  await page.goto('/');
  await waitForOfflineData(page);
});

test('a ready story never opened shows six pages after a cold start a week later with the server stopped', async ({
  page,
}) => {
  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + WEEK_MS);

  await page.reload();
  await page.locator(COVER_SELECTOR).tap();

  for (const pageIndex of [1, 2, 3, 4, 5, 6]) {
    await expect(getPicture(page, pageIndex).locator('img')).toHaveJSProperty('naturalWidth', 1440);
    await swipeForward(page);
  }
});

test('thumbnails and pages still show when the signed URLs have expired', async ({ page }) => {
  await page.route(`${API_URL}/media/**`, (route) => route.fulfill({ status: 403 }));

  await page.reload();

  await expect(page.locator(COVER_SELECTOR)).toHaveJSProperty('naturalWidth', 600);
  await page.locator(COVER_SELECTOR).tap();
  await expect(getPicture(page, 1).locator('img')).toHaveJSProperty('naturalWidth', 1440);
});

test('after a 401 and a sign-in as another parent, nothing of the first family remains on the device', async ({
  page,
  api,
  profile,
}) => {
  await api.sendRequest('DELETE', '/auth/session');
  await page.reload();

  await signInByEmail(page, createEmail());

  await expect(page).toHaveURL(/profiles\/new/);
  await expect
    .poll(() => readDeviceData(page))
    .not.toMatch(new RegExp(`Meera|\\.jpg|${profile.id}|${api.account.email}`));
});
