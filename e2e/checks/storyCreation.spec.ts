import { expect, test } from '../support/fixtures';
import { getPicture, swipeForward } from '../support/reader';

test('acceptance check 2: a Hindi dragon story about patience is made, read and counted', async ({
  page,
  api,
}) => {
  await api.createProfile({ displayName: 'मीरा', language: 'hi' });
  await api.setGenerationFaults({ pageDelayMs: 300 });
  await page.goto('/');
  await page.getByRole('button', { name: 'New story' }).tap();
  await page.getByRole('radio', { name: 'Dragons' }).tap();
  await page.getByRole('radio', { name: 'Patience' }).tap();

  await page.getByRole('button', { name: 'Create story' }).tap();

  await expect(page.getByText(/Illustrating page \d of 6/).filter({ visible: true })).toBeVisible();
  for (const pageIndex of [1, 2, 3, 4, 5, 6]) {
    await expect(getPicture(page, pageIndex)).toBeVisible();
    await expect(page.getByTestId(`narration-band-${pageIndex}`)).toHaveText(
      /^[^a-z]*\p{Script=Devanagari}[^a-z]*$/u,
    );
    await swipeForward(page);
  }
  await page.getByRole('button', { name: 'Goodnight' }).tap();
  await expect(page.getByText('2 free stories')).toBeVisible();
});

test('acceptance check 5: three unsafe pages fail the story and return the credit', async ({
  page,
  api,
}) => {
  await api.createProfile();
  await api.setGenerationFaults({ unsafePageCount: 3 });
  await page.goto('/');
  await page.getByRole('button', { name: 'New story' }).tap();

  await page.getByRole('button', { name: 'Create story' }).tap();

  await expect(
    page
      .getByText(/We couldn.t finish this story; your credit was returned\./)
      .filter({ visible: true }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back to Home' }).tap();
  await expect(page.getByText('3 free stories')).toBeVisible();
});

test('Create retried after a lost response makes one story for one credit', async ({
  page,
  api,
}) => {
  await api.createProfile();
  await page.goto('/stories/new');
  await expect(page.getByText('Uses 1 of your 3 free stories')).toBeVisible();
  await page.route('**/stories', (route) => route.fetch().then(() => route.abort('timedout')), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Create story' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('button', { name: 'Create story' }).tap();

  await expect(getPicture(page, 1)).toBeVisible();
  expect(await api.sendRequest('GET', '/account')).toMatchObject({ freeStoriesRemaining: 2 });
});
