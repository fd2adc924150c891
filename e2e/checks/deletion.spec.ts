import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/profileForm';

/** The record, the cover and six pages. */
const FILES_PER_STORY = 8;

function countStoryFiles(page: Page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('device-files')).keys();
    return requests.filter(({ url }) => url.includes('/stories/')).length;
  });
}

test.beforeEach(async ({ page, api, profile }) => {
  await api.createReadyStory(profile);
  await page.goto('/settings');
  await expect.poll(() => countStoryFiles(page)).toBe(FILES_PER_STORY);
});

test('deleting the last profile removes its story everywhere and opens Onboarding', async ({
  page,
  api,
}) => {
  await tapButton(page, /^Meera,/);
  await tapButton(page, 'Delete this profile');
  await expect(page.getByText('Meera’s profile and 1 story')).toBeVisible();

  await tapButton(page, 'Delete profile');

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
  expect(await countStoryFiles(page)).toBe(0);
  expect(await api.sendRequest('GET', '/stories')).toEqual({ stories: [] });
});

test('deleting the account clears the device and ends the session', async ({ page, api }) => {
  await tapButton(page, 'Delete account and data');

  await tapButton(page, 'Delete everything');

  await expect(page.getByLabel('Your email')).toBeVisible();
  await expect.poll(() => countStoryFiles(page)).toBe(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Meera');
  await expect(api.sendRequest('GET', '/account')).rejects.toThrow('401');
});
