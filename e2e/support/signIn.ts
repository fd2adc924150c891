import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './api';

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function signInByEmail(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
}
