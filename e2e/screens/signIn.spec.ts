import { createEmail, readSignInCode } from '../support/api';
import { captureScreen } from '../support/capture';
import { disconnectApi, expect, test } from '../support/fixtures';
import { requestCode } from '../support/signIn';

test.beforeEach(({ page }) => page.goto('/'));

test('Sign-in', async ({ page }) => {
  await expect(page.getByRole('button', { name: /Continue with/ })).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('Sign-in with an invalid address', async ({ page }) => {
  await page.getByLabel('Your email').fill('parent@example');

  await page.getByRole('button', { name: 'Email me a code' }).tap();

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');
});

test('Sign-in with the server unreachable', async ({ page }) => {
  await disconnectApi(page);
  await page.getByLabel('Your email').fill('parent@example.com');

  await page.getByRole('button', { name: 'Email me a code' }).tap();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('code entry', async ({ page }) => {
  await requestCode(page, createEmail());

  await page.getByLabel('Six-digit code').fill('042');

  await captureScreen(page, 'code');
});

test('code entry with a wrong code', async ({ page }) => {
  const email = createEmail();
  await requestCode(page, email);
  const wrongCode = (await readSignInCode(email)) === '123456' ? '654321' : '123456';

  await page.getByLabel('Six-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');
});
