import type { Page } from '@playwright/test';

import type { PostedNotification } from '../../dev/browser/notifier';
import { closeApp } from '../support/device';
import { test as baseTest, expect } from '../support/fixtures';
import { getPicture } from '../support/reader';

const ABSENCE_MS = 3 * 60 * 1000;

const test = baseTest.extend<{ storyId: string }>({
  /** A paused story, whose progress screen the parent has left for Home. */
  storyId: async ({ page, api }, provideFixture) => {
    await api.createProfile();
    await api.setGenerationFaults({ pauseAtStatus: 'checking' });
    await page.goto('/');
    await page.getByRole('button', { name: 'New story' }).tap();
    await page.getByRole('button', { name: 'Create story' }).tap();
    await page.waitForURL('**/progress');
    const storyId = page.url().split('/').at(-2)!;
    await page.getByRole('button', { name: 'Back to Home' }).tap();
    await page.waitForFunction(() => localStorage.getItem('notificationPermission'));
    await provideFixture(storyId);
  },
});

/** Returns the titles of the notifications that have been delivered by `timeMs`. */
async function readDeliveredTitles(page: Page, timeMs = Date.now()) {
  const json = await page.evaluate(() => localStorage.getItem('postedNotifications'));
  const notifications: PostedNotification[] = JSON.parse(json ?? '[]');
  return notifications
    .filter(({ deliveryTimeMs }) => deliveryTimeMs <= timeMs)
    .map(({ title }) => title);
}

test('acceptance check 4: three minutes after closing the app, a notification has arrived and the story is ready', async ({
  page,
  api,
  storyId,
}) => {
  await closeApp(page);
  await api.setGenerationFaults({});
  const story = await api.waitForStory(storyId, { status: 'ready' });

  const deliveredTitles = await readDeliveredTitles(page, Date.now() + ABSENCE_MS);
  await page.goto('/');

  expect(deliveredTitles).toEqual(['Check on your story']);
  await expect(page.getByRole('button', { name: story.title, exact: true })).toBeVisible();
});

test('a running app posts that the story is ready', async ({ page, api, storyId }) => {
  await api.setGenerationFaults({});

  await api.waitForStory(storyId, { status: 'ready' });

  await expect.poll(() => readDeliveredTitles(page)).toEqual(['Your story is ready']);
});

test('with permission denied, Home still shows the status', async ({ page, api, storyId }) => {
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await expect(page.getByRole('button', { name: 'Checking every page' })).toBeVisible();

  await api.setGenerationFaults({});
  const story = await api.waitForStory(storyId, { status: 'ready' });

  await expect(page.getByRole('button', { name: story.title, exact: true })).toBeVisible();
  expect(await readDeliveredTitles(page)).toEqual([]);
});

test('a tap on the reminder starts the app in the finished book, with no further notification', async ({
  page,
  api,
  storyId,
}) => {
  await closeApp(page);
  await api.setGenerationFaults({});
  await api.waitForStory(storyId, { status: 'ready' });

  await page.goto(`/?tappedStoryId=${storyId}`);

  await expect(getPicture(page, 1)).toBeVisible();
  expect(await readDeliveredTitles(page, Date.now() + ABSENCE_MS)).toEqual([]);
});
