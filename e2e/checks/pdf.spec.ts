import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { buyPlan } from '../support/plans';
import { openBook } from '../support/reader';

// In a browser, a download stands in for the share sheet.

test('acceptance check 11: PDF shares six A4 pages and leaves the credit count unchanged', async ({
  page,
  api,
  profile,
}) => {
  const story = await api.createReadyStory(profile);
  const expectedAccount = await api.purchaseTier('t60');
  await openBook(page, story.id);
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'PDF', exact: true }).tap();

  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename().normalize('NFKC')).toBe(`${story.title}.pdf`);
  expect(content.match(/\/Type\s*\/Page\b/g)).toHaveLength(6);
  expect(content).toMatch(/\/MediaBox\s*\[\s*0 0 595(\.\d+)? (841\.\d+|842)/);
  expect(await api.sendRequest('GET', '/account')).toEqual(expectedAccount);
});

test('acceptance check 12: on the 30-story tier PDF is locked, with an upgrade prompt', async ({
  page,
  api,
  profile,
}) => {
  await api.purchaseTier('t30');
  await openBook(page, (await api.createReadyStory(profile)).id);

  await page.getByRole('button', { name: 'PDF, locked' }).tap();

  await expect(page.getByText('PDFs come with the 60-story plan.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose 60 stories' })).toBeEnabled();
});

test('an upgrade from the locked PDF action continues to the share sheet', async ({
  page,
  api,
}) => {
  const profile = await api.createProfile({ displayName: '<b>Al</b> 100%s' });
  await openBook(page, (await api.createReadyStory(profile)).id);
  await page.getByRole('button', { name: 'PDF, locked' }).tap();
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });

  await buyPlan(page, 60);

  expect((await downloadEvent).suggestedFilename()).toContain('＜b＞Al＜／b＞ 100%s');
});
