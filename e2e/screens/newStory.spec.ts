import { captureScreen } from '../support/capture';
import { disconnectApi, expect, test } from '../support/fixtures';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';

test('New Story', async ({ page, api, profile }) => {
  await api.createItem(profile, { kind: 'person', label: 'Ammamma', relation: 'grandmother' });
  await api.createItem(profile, { kind: 'person', label: 'Leo', relation: 'big brother' });
  await api.createItem(profile, { kind: 'word', label: 'kite' });
  await page.goto('/stories/new');

  await page.getByRole('radio', { name: 'Dragons' }).tap();

  await captureScreen(page, 'new-story');
});

test('New Story with an idea that can be drawn in part', async ({ page, api }) => {
  await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME });
  await page.goto('/stories/new');

  await page.getByRole('radio', { name: 'My idea' }).tap();
  await page.getByLabel('Your idea').fill('A unicorn in the rain');

  await page.getByText('We can’t draw').scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-story-idea');
});

test('New Story with every lesson and a note that is too long', async ({ page, api }) => {
  await api.createProfile();
  await page.goto('/stories/new');
  await page.getByRole('button', { name: 'All 12' }).tap();
  await page.getByRole('button', { name: 'Add a note' }).tap();
  await page.getByLabel('A note about the setting').fill('By the pond in the rain. '.repeat(9));

  await page.getByRole('button', { name: 'Create story' }).tap();

  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-story-invalid');
});

test('New Story when the choices retell a story', async ({ page, api, profile }) => {
  await api.createReadyStory(profile);
  await api.createReadyStory(profile);
  await page.goto('/stories/new');

  await page.getByRole('radio', { name: 'Dragons' }).tap();
  await page.getByRole('radio', { name: 'Patience' }).tap();

  await expect(page.getByText('This would retell')).toBeVisible();
  await page.getByRole('button', { name: 'Create story' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-story-repeat');
});

test('New Story offline', async ({ page, api }) => {
  await api.createProfile();
  await page.goto('/stories/new');
  await expect(page.getByText('Uses 1 of your 3 free stories')).toBeVisible();
  await disconnectApi(page);

  await page.getByRole('radio', { name: 'Trains' }).tap();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await page.getByRole('button', { name: 'Create story' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-story-offline');
});

test('progress', async ({ page, api, profile }) => {
  await api.setGenerationFaults({ pageDelayMs: 2500 });
  const story = await api.queueStory(profile);

  await page.goto(`/stories/${story.id}`);

  await expect(page.getByText(/Illustrating page [3-6] of 6/)).toBeVisible();
  await captureScreen(page, 'progress');
});

test('progress after a failure', async ({ page, api, profile }) => {
  await api.setGenerationFaults({ unsafePageCount: 3 });
  const story = await api.queueStory(profile);

  await page.goto(`/stories/${story.id}`);

  await expect(page.getByText('your credit was returned')).toBeVisible();
  await captureScreen(page, 'progress-failed');
});
