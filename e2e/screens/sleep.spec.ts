import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';

const LIST_PATH = /^\/sleep-sounds/;
const AUDIO_PATH = /^\/media\/sleep-sounds/;
const TITLES = [
  'Soft rain',
  'Slow waves',
  'Night garden',
  'Sleepy train',
  'Heartbeat',
  'Music box',
];

async function playSound(page: Page, title: string) {
  await page.getByRole('radio', { name: title }).tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('Fades out at').last()).toBeVisible();
}

test('Sleep Sounds locked', async ({ page, api }) => {
  await api.createProfile();

  await page.goto('/sleep');

  await expect(page.getByRole('button', { name: 'Soft rain, locked' })).toBeVisible();
  await captureScreen(page, 'sleep-locked');
});

test.describe('Sleep Sounds with a plan', () => {
  test.beforeEach(async ({ api }) => {
    await api.createProfile();
    await api.purchaseTier('t15');
  });

  test('each sound, and the now-playing bar', async ({ page }) => {
    test.slow();
    await page.goto('/sleep');
    await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
    await captureScreen(page, 'sleep-stopped');

    for (const title of TITLES) {
      await playSound(page, title);
      await captureScreen(page, `sleep-playing-${title.toLowerCase().replace(' ', '-')}`);
    }
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
    await captureScreen(page, 'sleep-now-playing-bar');
  });

  test('a download that fails, then is pending', async ({ page }) => {
    await failRequests(page, AUDIO_PATH);
    await page.goto('/sleep');
    await page.getByRole('radio', { name: 'Slow waves' }).tap();
    await expect(page.getByText('didn’t download')).toBeVisible();
    await captureScreen(page, 'sleep-download-failed');
    await stallRequests(page, AUDIO_PATH);

    await page.getByRole('button', { name: 'Try again' }).tap();

    await expect(page.getByText('Downloading')).toBeVisible();
    await captureScreen(page, 'sleep-downloading');
  });

  test('offline, with one sound saved', async ({ page }) => {
    await page.goto('/sleep');
    await playSound(page, 'Soft rain');
    await page.getByRole('button', { name: 'Back' }).tap();
    await disconnectApi(page);

    await page.getByRole('button', { name: 'Open Sleep Sounds' }).tap();

    await expect(page.getByRole('radio', { name: 'Music box, not downloaded' })).toBeDisabled();
    await captureScreen(page, 'sleep-offline');
  });

  test('a list that fails, then is loading', async ({ page }) => {
    await failRequests(page, LIST_PATH);
    await page.goto('/sleep');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'sleep-list-failed');
    await stallRequests(page, LIST_PATH);

    await page.getByRole('button', { name: 'Try again' }).tap();

    await expect(page.getByRole('progressbar', { name: 'Loading sounds' })).toBeVisible();
    await captureScreen(page, 'sleep-loading');
  });
});
