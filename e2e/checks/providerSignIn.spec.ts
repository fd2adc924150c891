import { expect, test } from '../support/fixtures';

test('a parent signs in through the local OIDC provider', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /Continue with/ }).tap();

  await expect.poll(() => page.evaluate(() => localStorage.getItem('sessionToken'))).not.toBeNull();
  await expect(page.getByLabel('Your email')).toBeHidden();
});
