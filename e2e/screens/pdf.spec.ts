import type { Page } from '@playwright/test';

import type { ProfileInput } from '@/core/api/generated';

import type { AccountApi } from '../support/api';
import { captureScreen } from '../support/capture';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import { openBook } from '../support/reader';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

const EXPORT_PATH = /\/pdf$/;

async function openSubscriberBook(page: Page, api: AccountApi, child: Partial<ProfileInput> = {}) {
  await api.purchaseTier('t60');
  await openBook(page, (await api.createReadyStory(await api.createProfile(child))).id);
}

function tapPdf(page: Page) {
  return page.getByRole('button', { name: 'PDF', exact: true }).tap();
}

test('PDF locked', async ({ page, api, profile }) => {
  await api.purchaseTier('t30');
  await openBook(page, (await api.createReadyStory(profile)).id);

  await page.getByRole('button', { name: 'PDF, locked' }).tap();

  await captureScreen(page, 'pdf-locked');
});

test('PDF failed, then preparing', async ({ page, api }) => {
  await failRequests(page, EXPORT_PATH);
  await openSubscriberBook(page, api);
  await tapPdf(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'pdf-failed');
  await stallRequests(page, EXPORT_PATH);

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByText('Preparing your book')).toBeVisible();
  await captureScreen(page, 'pdf-preparing');
});

test('PDF offline, then ready on reconnection', async ({ page, api }) => {
  await openSubscriberBook(page, api);
  await expect(page.getByRole('button', { name: 'PDF', exact: true })).toBeVisible();
  await disconnectApi(page);
  await tapPdf(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeDisabled();
  await captureScreen(page, 'pdf-offline');

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: 'Share or save' })).toBeEnabled();
  await captureScreen(page, 'pdf-ready');
});

test('PDF in bedtime light, with the longest Malayalam name', async ({ page, api }) => {
  await openSubscriberBook(page, api, { displayName: LONGEST_MALAYALAM_NAME, language: 'ml' });
  await page.getByRole('switch', { name: 'Bedtime light' }).tap();

  await tapPdf(page);

  await expect(page.getByRole('button', { name: 'Share or save' })).toBeEnabled();
  await captureScreen(page, 'pdf-bedtime');
});

test('PDF names a character that no embedded font has', async ({ page, api }) => {
  await openSubscriberBook(page, api, { displayName: '美' });

  await tapPdf(page);

  await expect(page.getByRole('alert')).toContainText('“美”');
  await captureScreen(page, 'pdf-unsupported-character');
});
