import type { Page } from '@playwright/test';

import type { Profile } from '@/core/api/generated';

import type { AccountApi } from './api';

type StoreOutcome = 'Succeed' | 'Fail' | 'Cancel' | 'Find nothing';

/** Answers the dialog of the fake billing service. */
export async function chooseStoreOutcome(page: Page, outcome: StoreOutcome) {
  const dialog = page.getByRole('dialog', { name: 'Fake store' });
  await dialog.getByRole('button', { name: outcome }).tap();
}

export async function startPurchase(page: Page, storyCount: 15 | 30 | 60, outcome: StoreOutcome) {
  await page.getByRole('radio', { name: `${storyCount} stories a month` }).tap();
  await page.getByRole('button', { name: `Choose ${storyCount} stories` }).tap();
  await chooseStoreOutcome(page, outcome);
}

export async function startRestore(page: Page, outcome: StoreOutcome) {
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await chooseStoreOutcome(page, outcome);
}

/** Buys a plan in the open Plans sheet, and leaves the sheet. */
export async function buyPlan(page: Page, storyCount: 15 | 30 | 60) {
  await startPurchase(page, storyCount, 'Succeed');
  await page.getByRole('button', { name: 'Continue', exact: true }).tap();
}

export async function spendFreeStories(api: AccountApi, profile: Profile) {
  const storyCount = api.account.freeStoriesRemaining;
  await Promise.all(Array.from({ length: storyCount }, () => api.createReadyStory(profile)));
}
