import { expect, test } from '../support/fixtures';
import {
  createFailedStory,
  createPausedStory,
  getTileCenter,
  getTiles,
  markFavourite,
  setCreationTimes,
} from '../support/library';
import { dragFinger } from '../support/touch';

test('acceptance check 3: a story at page 4 of 6 opens the progress screen, not the Reader', async ({
  page,
  api,
  profile,
}) => {
  const story = await createPausedStory(api, profile);
  await page.goto('/library');

  await getTiles(page).filter({ hasText: 'Illustrating page 4 of 6' }).tap();

  await expect(page.getByRole('heading', { name: 'Making Meera’s story' })).toBeVisible();
  await expect(page).toHaveURL(`/stories/${story.id}/progress`);
});

test('acceptance check 8: favourites and the earlier month show only the matching story', async ({
  page,
  api,
  profile,
}) => {
  await api.purchaseTier('t15');
  const [earlierFavourite, earlierOther, laterFavourite] = await Promise.all([
    api.createReadyStory(profile, { moralId: 'kindness' }),
    api.createReadyStory(profile, { moralId: 'sharing' }),
    api.createReadyStory(profile, { moralId: 'honesty' }),
    api.createReadyStory(profile, { moralId: 'courage' }),
    api.createReadyStory(profile, { moralId: 'patience' }),
  ]);
  await markFavourite(api, earlierFavourite);
  await markFavourite(api, laterFavourite);
  await setCreationTimes(page, {
    [earlierFavourite.id]: '2024-11-10T12:00:00Z',
    [earlierOther.id]: '2024-11-12T12:00:00Z',
  });
  await page.goto('/library');
  await expect(getTiles(page)).toHaveCount(5);

  await page.getByRole('checkbox', { name: 'Favourites' }).tap();
  await page.getByRole('button', { name: 'Filter by month' }).tap();
  await page.getByRole('radio', { name: 'November 2024' }).tap();

  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toContainText(earlierFavourite.title);
});

test.describe('on a device in India', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('a story created on 31 January at 20:00 UTC is listed under February', async ({
    page,
    api,
    profile,
  }) => {
    const story = await api.createReadyStory(profile);
    await setCreationTimes(page, { [story.id]: '2024-01-31T20:00:00Z' });

    await page.goto('/library');

    await expect(page.getByRole('heading', { name: 'February 2024' })).toBeVisible();
    await expect(getTiles(page)).toContainText('1 Feb');
  });
});

test('a swipe and a confirmation delete the story from the server', async ({
  page,
  api,
  profile,
}) => {
  const story = await api.createReadyStory(profile);
  await page.goto('/library');
  const center = await getTileCenter(page);

  await dragFinger(page, center, { ...center, x: center.x - 90 });
  await page.getByRole('button', { name: 'Delete story' }).tap();

  await expect(page.getByRole('heading', { name: 'No stories yet' })).toBeVisible();
  await expect(api.getStory(story.id)).rejects.toThrow('returned 404');
});

test('a vertical drag on a cover scrolls the grid and deletes nothing', async ({
  page,
  api,
  profile,
}) => {
  await api.createReadyStory(profile);
  await page.setViewportSize({ width: 390, height: 440 });
  await page.goto('/library');
  const center = await getTileCenter(page);

  await dragFinger(page, center, { x: center.x - 60, y: center.y - 200 });

  expect((await getTileCenter(page)).y).toBeLessThan(center.y);
  await expect(page.getByRole('button', { name: 'Delete story' })).toBeHidden();
});

test('Try again on a failed story opens New Story with its choices', async ({
  page,
  api,
  profile,
}) => {
  await createFailedStory(api, profile);
  await page.goto('/library');

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByRole('radio', { name: 'Trains' })).toBeChecked();
});

test('opening the Library shows what another device made and deleted', async ({
  page,
  api,
  profile,
}) => {
  const deleted = await api.createReadyStory(profile);
  await page.goto('/');
  await expect(page.getByText(deleted.title)).toBeVisible();
  await api.sendRequest('DELETE', `/stories/${deleted.id}`);
  const created = await api.createReadyStory(profile, { moralId: 'sharing' });

  await page.getByRole('button', { name: 'Library' }).tap();

  await expect(getTiles(page)).toContainText([created.title]);
  await expect(getTiles(page)).toHaveCount(1);
});
