import type { Page } from '@playwright/test';

import type { Profile } from '@/core/api/generated';

import type { AccountApi } from './api';

const FREE_START_COUNT = 3;

export async function exhaustTalkStarts(api: AccountApi, profile: Profile) {
  for (let index = 0; index < FREE_START_COUNT; index++) {
    await api.sendRequest('POST', '/talk/start', { activityId: 'hello', profileId: profile.id });
  }
}

/** Starts an activity from the list, with one of the account's free starts. */
export async function startFreeActivity(page: Page, title: string) {
  await page.getByRole('button', { name: title }).tap();
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
}
