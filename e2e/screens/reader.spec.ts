import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture';
import { expect, failRequests, stallRequests, test } from '../support/fixtures';
import { finishBook, openBook, readZoomScale, selectTextSize, turnToPage } from '../support/reader';
import { pinchFingers } from '../support/touch';

const NAMES = { en: 'Meera', hi: 'मीरा', ml: 'മീര', fr: 'Inès' } as const;

for (const language of ['en', 'hi', 'ml', 'fr'] as const) {
  test(`Reader in ${language}`, async ({ page, api }) => {
    const profile = await api.createProfile({
      displayName: NAMES[language],
      language,
      ageBand: '6-8',
    });
    const person = await api.createItem(profile, {
      kind: 'person',
      label: 'Ammamma',
      relation: 'grandmother',
      labelByLanguage: { hi: 'नानी', ml: 'അമ്മമ്മ' },
    });
    await openBook(page, (await api.createReadyStory(profile, { itemIds: [person.id] })).id);
    await captureScreen(page, `reader-${language}-controls`);

    await turnToPage(page, 3);

    await captureScreen(page, `reader-${language}`);
  });
}

test('Reader zoomed', async ({ page, api, profile }) => {
  await openBook(page, (await api.createReadyStory(profile)).id);

  await pinchFingers(page, { x: 150, y: page.viewportSize()!.height / 2 }, 60, 220);

  await expect.poll(() => readZoomScale(page, 1)).toBeGreaterThan(2);
  await captureScreen(page, 'reader-zoomed');
});

test('Reader at the largest text', async ({ page, api }) => {
  const profile = await api.createProfile({
    displayName: NAMES.ml,
    language: 'ml',
    ageBand: '6-8',
  });
  await openBook(page, (await api.createReadyStory(profile)).id);

  await selectTextSize(page, 'Largest');

  await captureScreen(page, 'reader-largest-text');
});

test('Reader locked', async ({ page, api, profile }) => {
  await openBook(page, (await api.createReadyStory(profile)).id);

  await page.getByRole('button', { name: 'Touch lock' }).tap();

  await captureScreen(page, 'reader-locked');
});

test('Reader at the end', async ({ page, api, profile }) => {
  await openBook(page, (await api.createReadyStory(profile)).id);

  await finishBook(page);

  await captureScreen(page, 'reader-end');
});

test('Reader in bedtime light, through to Goodnight', async ({ page, api, profile }) => {
  await openBook(page, (await api.createReadyStory(profile)).id);

  await page.getByRole('switch', { name: 'Bedtime light' }).tap();
  await captureScreen(page, 'reader-bedtime');
  await finishBook(page);
  await captureScreen(page, 'reader-bedtime-end');
  await page.getByRole('button', { name: 'Goodnight' }).tap();

  await expect(page.getByText('Goodnight, Meera')).toBeVisible();
  await captureScreen(page, 'reader-goodnight');
});

test('Reader on a tablet', async ({ page, api, profile }) => {
  await page.setViewportSize({ width: 820, height: 1180 });

  await openBook(page, (await api.createReadyStory(profile)).id);

  await captureScreen(page, 'reader-tablet');
});

test('Reader while downloading', async ({ page, api, profile }) => {
  const story = await api.createReadyStory(profile);
  await stallRequests(page, /^\/media\/stories/);

  await page.goto(`/stories/${story.id}`);

  await expect(page.getByText('Bringing your book')).toBeVisible();
  await captureScreen(page, 'reader-downloading');
});

test('Reader when the download fails', async ({ page, api, profile }) => {
  const story = await api.createReadyStory(profile);
  await failRequests(page, /^\/media\/stories/);

  await page.goto(`/stories/${story.id}`);

  await expect(page.getByText('This book isn’t here yet')).toBeVisible();
  await captureScreen(page, 'reader-not-downloaded');
});

test('Reader for a deleted story', async ({ page, api }) => {
  await api.createProfile();

  await page.goto(`/stories/${randomUUID()}`);

  await expect(page.getByText('This story is gone')).toBeVisible();
  await captureScreen(page, 'reader-deleted');
});
