import { expect, test } from '../support/fixtures';
import { buyPlan, spendFreeStories, startRestore } from '../support/plans';

test('acceptance check 6: New story with no free stories left opens the Plans sheet', async ({
  page,
  api,
  profile,
}) => {
  await spendFreeStories(api, profile);
  await page.goto('/');
  await expect(page.getByText('No stories left')).toBeVisible();

  await page.getByRole('button', { name: 'New story' }).tap();

  await expect(page.getByRole('heading', { name: 'More stories for Meera' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'stories a month' })).toHaveCount(3);
});

test('a purchase continues to the screen that the parent asked for', async ({ page, api }) => {
  await api.createProfile();
  await page.goto('/plans?reason=stories&nextPath=/stories/new');

  await buyPlan(page, 30);

  await expect(page.getByRole('button', { name: 'Create story' })).toBeVisible();
  expect(await api.sendRequest('GET', '/account')).toMatchObject({ tier: 't30' });
});

test('a purchase after a 402 returns to New Story with its choices kept', async ({
  page,
  api,
  profile,
}) => {
  await page.goto('/stories/new');
  await page.getByRole('radio', { name: 'Trains' }).tap();
  await spendFreeStories(api, profile);
  await page.getByRole('button', { name: 'Create story' }).tap();

  await buyPlan(page, 15);

  await expect(page.getByRole('radio', { name: 'Trains' })).toBeChecked();
  await expect(page.getByText('Uses 1 of the 15 stories left this month')).toBeVisible();
});

test('a restore does not reset the count', async ({ page, api, profile }) => {
  await spendFreeStories(api, profile);
  await page.goto('/plans');
  await buyPlan(page, 15);
  await api.createReadyStory(profile);
  await page.getByRole('button', { name: 'See plans' }).tap();

  await startRestore(page, 'Succeed');

  await expect(page.getByText('Your plan is restored.')).toBeVisible();
  await expect(page.getByText('14 stories left').last()).toBeVisible();
});
