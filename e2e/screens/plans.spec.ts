import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import { spendFreeStories, startPurchase, startRestore } from '../support/plans';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

const RECEIPTS_PATH = /^\/billing\/receipts/;

async function openPlans(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'See plans' }).tap();
}

test('Plans with no stories left, through to a purchase', async ({ page, api, profile }) => {
  await spendFreeStories(api, profile);
  await page.goto('/');
  await expect(page.getByText('No stories left')).toBeVisible();

  await page.getByRole('button', { name: 'New story' }).tap();
  await captureScreen(page, 'plans-no-stories');
  await startPurchase(page, 30, 'Succeed');

  await expect(page.getByText('You’re all set')).toBeVisible();
  await captureScreen(page, 'plans-purchased');
});

test('Plans of a subscriber, online and offline', async ({ page, api }) => {
  await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME });
  await api.purchaseTier('t30');
  await openPlans(page);
  await captureScreen(page, 'plans-subscriber');
  await page.getByRole('button', { name: 'Close' }).tap();
  await disconnectApi(page);

  await page.getByRole('button', { name: 'See plans' }).tap();
  await page.getByRole('radio', { name: '60 stories' }).tap();

  await expect(page.getByRole('button', { name: 'Choose 60 stories' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  await captureScreen(page, 'plans-offline');
});

test.describe('Plans without a plan', () => {
  test.beforeEach(async ({ page, api }) => {
    await api.createProfile();
    await openPlans(page);
  });

  test('a purchase that is cancelled, fails and is pending', async ({ page }) => {
    await startPurchase(page, 15, 'Cancel');
    await expect(page.getByText('Purchase cancelled')).toBeVisible();
    await captureScreen(page, 'plans-cancelled');

    await startPurchase(page, 60, 'Fail');
    await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
    await captureScreen(page, 'plans-failed');

    await stallRequests(page, RECEIPTS_PATH);
    await startPurchase(page, 30, 'Succeed');
    await captureScreen(page, 'plans-purchasing');
  });

  test('a receipt that does not reach the server', async ({ page }) => {
    await failRequests(page, RECEIPTS_PATH);

    await startPurchase(page, 30, 'Succeed');

    await expect(page.getByRole('button', { name: 'Restore 30 stories' })).toBeEnabled();
    await captureScreen(page, 'plans-receipt-failed');
  });

  test('a restore that finds nothing, then a plan', async ({ page }) => {
    await startRestore(page, 'Find nothing');
    await expect(page.getByText('We found no plan to restore')).toBeVisible();
    await captureScreen(page, 'plans-nothing-to-restore');

    await startRestore(page, 'Succeed');
    await expect(page.getByText('Your plan is restored')).toBeVisible();
    await captureScreen(page, 'plans-restored');
  });
});

test('Plans when purchases are unavailable', async ({ page, api }) => {
  await api.createProfile();
  await page.addInitScript(() => Object.assign(window, { lullaleafIsStoreUnavailable: true }));

  await openPlans(page);

  await expect(page.getByText('Plans can’t be bought in this version yet')).toBeVisible();
  await captureScreen(page, 'plans-unavailable');
});
