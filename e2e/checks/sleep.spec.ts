import type { Page } from '@playwright/test';

import { waitForPersistedQuery } from '../support/device';
import { disconnectApi, expect, test } from '../support/fixtures';
import { buyPlan } from '../support/plans';

const TIMER_MS = 15 * 60_000;

declare global {
  var lastAudioElement: HTMLAudioElement | undefined;
}

function readAudioState(page: Page) {
  return page.evaluate(() => {
    const audio = globalThis.lastAudioElement;
    return audio && { isPlaying: !audio.paused && audio.currentTime > 0, volume: audio.volume };
  });
}

function expectAudioState(page: Page, expected: { isPlaying: boolean; volume: number }) {
  return expect.poll(() => readAudioState(page)).toEqual(expected);
}

async function playHeartbeat(page: Page) {
  await page.getByRole('radio', { name: 'Heartbeat' }).tap();
  await expectAudioState(page, { isPlaying: true, volume: 1 });
}

test.beforeEach(async ({ page, api }) => {
  await api.createProfile();
  // The player's audio element is not in the document.
  await page.addInitScript(() => {
    window.Audio = new Proxy(Audio, {
      construct: (NativeAudio, [source]) => (globalThis.lastAudioElement = new NativeAudio(source)),
    });
  });
});

test('a purchase from the locked screen unlocks the sounds', async ({ page }) => {
  await page.goto('/sleep');
  await page.getByRole('button', { name: 'See plans', exact: true }).tap();
  await buyPlan(page, 15);

  await page.getByRole('button', { name: 'Play', exact: true }).tap();

  await expectAudioState(page, { isPlaying: true, volume: 1 });
});

test.describe('on the 30-story tier', () => {
  test.beforeEach(async ({ page, api }) => {
    await api.purchaseTier('t30');
    await page.goto('/');
    await page.getByRole('button', { name: 'Sleep Sounds' }).tap();
    await page.getByRole('radio', { name: '15 min' }).tap();
  });

  test('acceptance check 10: with JavaScript timers suspended, audio continues, fades and stops at 15 minutes', async ({
    page,
  }) => {
    const startMs = Date.now();
    await page.clock.setFixedTime(startMs);
    await playHeartbeat(page);

    await page.clock.pauseAt(startMs + 60_000);

    await page.clock.setSystemTime(startMs + TIMER_MS - 10_000);
    await expectAudioState(page, { isPlaying: true, volume: 1 });
    await page.clock.setSystemTime(startMs + TIMER_MS - 5000);
    await expectAudioState(page, { isPlaying: true, volume: 0.25 });
    await page.clock.setSystemTime(startMs + TIMER_MS);
    await expectAudioState(page, { isPlaying: false, volume: 0 });
  });

  test('playback continues on Home, where the now-playing bar pauses it', async ({ page }) => {
    await playHeartbeat(page);
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('button', { name: /^Heartbeat. Fades out at/ })).toBeVisible();
    await expectAudioState(page, { isPlaying: true, volume: 1 });

    await page.getByRole('button', { name: 'Pause', exact: true }).tap();

    await expectAudioState(page, { isPlaying: false, volume: 1 });
  });

  test('after an offline restart, Play plays the last sound with the last timer', async ({
    page,
  }) => {
    await playHeartbeat(page);
    await waitForPersistedQuery(page, 'heartbeat-v');
    await disconnectApi(page);
    await page.goto('/');
    await page.getByRole('button', { name: 'Sleep Sounds' }).tap();

    await page.getByRole('button', { name: 'Play', exact: true }).tap();

    await expectAudioState(page, { isPlaying: true, volume: 1 });
    await expect(page.getByRole('radio', { name: 'Heartbeat' })).toBeChecked();
    await expect(page.getByRole('radio', { name: '15 min' })).toBeChecked();
  });
});
