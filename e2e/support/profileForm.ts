import { expect, type Page } from '@playwright/test';

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function openLookStep(page: Page, childName: string) {
  await page.getByLabel('Child’s name').fill(childName);
  await tapButton(page, 'Next');
  await expect(page.getByLabel('Step 2 of 3')).toBeVisible();
}

export async function finishProfile(page: Page) {
  await tapButton(page, 'Next');
  await tapButton(page, 'Save and start');
  await expect(page.getByRole('button', { name: /Switch child/ })).toBeVisible();
}
