import { expect, test } from '../support/fixtures';
import { buyPlan } from '../support/plans';
import { exhaustTalkStarts, startFreeActivity } from '../support/talk';

test('acceptance check 9: a fourth talk activity shows the upgrade prompt and keeps the story credits', async ({
  page,
  api,
  profile,
}) => {
  await exhaustTalkStarts(api, profile);
  await page.goto('/');
  await page.getByRole('button', { name: 'Talk Together' }).tap();

  await page.getByRole('button', { name: 'Who says that?' }).tap();

  await expect(page.getByRole('button', { name: /^Choose/ })).toBeVisible();
  expect(await api.sendRequest('GET', '/account')).toMatchObject({ freeStoriesRemaining: 3 });
});

test('buying a plan from the upgrade prompt continues to the activity', async ({
  page,
  api,
  profile,
}) => {
  await exhaustTalkStarts(api, profile);
  await page.goto('/talk');
  await page.getByRole('button', { name: 'Who says that?' }).tap();

  await buyPlan(page, 30);

  await expect(page.getByText('Who in this picture says that?')).toBeVisible();
});

test('a double tap on Start uses one free activity', async ({ page, api }) => {
  await api.createProfile();
  await page.goto('/talk');
  await page.getByRole('button', { name: 'Who says that?' }).tap();

  await page.getByRole('button', { name: 'Start', exact: true }).dblclick();

  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByText('2 free activities')).toBeVisible();
});

test('Change story shows a page of that story and uses no second start', async ({
  page,
  api,
  profile,
}) => {
  const olderStory = await api.createReadyStory(profile);
  await api.createReadyStory(profile, { theme: 'trains', moralId: 'kindness' });
  await page.goto('/talk');
  await page.getByRole('radio', { name: 'Little sentences' }).tap();
  await startFreeActivity(page, 'You tell it');

  await page.getByRole('button', { name: 'Change story' }).tap();
  await page.getByRole('radio', { name: olderStory.title }).tap();

  await expect(page.getByAltText(olderStory.pages![0]!.altText)).toBeVisible();
  expect(await api.sendRequest('GET', '/account')).toMatchObject({ talkStartsRemaining: 2 });
});
