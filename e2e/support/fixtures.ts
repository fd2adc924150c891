import { test as baseTest, type Page } from '@playwright/test';

import type { Profile } from '@/core/api/generated';

import { AccountApi } from './api';
import { API_URL } from './environment';

const MIN_NOTCHED_PHONE_HEIGHT = 800;

export interface Fixtures {
  /** The system text size. */
  fontScale: number;
  /** A new account, which the page is signed in to. */
  api: AccountApi;
  /** That account's child, Meera. */
  profile: Profile;
}

async function emulateSafeArea(page: Page) {
  const hasNotch = page.viewportSize()!.height >= MIN_NOTCHED_PHONE_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

/** A browser has no system text size, so this replaces the constant that the build reports. */
async function emulateFontScale(page: Page, fontScale: number) {
  await page.context().route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

export const test = baseTest.extend<Fixtures>({
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page
      .context()
      .addInitScript((url) => Object.assign(window, { lullaleafApiUrl: url }), API_URL);
    await emulateSafeArea(page);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await provideFixture(page);
    baseTest.expect(uncaughtErrors).toEqual([]);
  },

  api: async ({ page }, provideFixture) => {
    const api = await AccountApi.createAccount();
    // Any static file gives access to the origin's storage without starting the app.
    await page.goto('/metadata.json');
    await page.evaluate((token) => localStorage.setItem('sessionToken', token), api.token);
    await provideFixture(api);
  },

  profile: async ({ api }, provideFixture) => provideFixture(await api.createProfile()),
});

export { expect } from '@playwright/test';

/** Makes the API unreachable from `page`, until `page.unrouteAll()`. */
export async function disconnectApi(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
}

/** Leaves requests to the API's `pathname` unanswered, which holds a loading state. */
export async function stallRequests(page: Page, pathname: RegExp) {
  await page.route(
    (url) => url.origin === API_URL && pathname.test(url.pathname),
    () => undefined,
  );
}

export async function failRequests(page: Page, pathname: RegExp) {
  await page.route(
    (url) => url.origin === API_URL && pathname.test(url.pathname),
    (route) => route.fulfill({ status: 500 }),
  );
}
