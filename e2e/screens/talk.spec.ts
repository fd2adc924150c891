import type { ProfileInput } from '@/core/api/generated';

import { captureScreen } from '../support/capture';
import { waitForPersistedQuery } from '../support/device';
import { disconnectApi, expect, failRequests, stallRequests, test } from '../support/fixtures';
import { LONGEST_MALAYALAM_NAME } from '../support/samples';
import { exhaustTalkStarts, startFreeActivity } from '../support/talk';

test('Talk Together with a family and stories', async ({ page, api, profile }) => {
  await api.createItem(profile, { kind: 'person', label: 'Ammamma', relation: 'Grandmother' });
  await api.createReadyStory(profile, { theme: 'animals', moralId: 'sharing', language: 'hi' });
  const story = await api.createReadyStory(profile);

  await page.goto('/talk');
  await expect(page.getByText('Hello, Ammamma!')).toBeVisible();
  await captureScreen(page, 'talk-list');

  await page.getByRole('button', { name: 'Who says that?' }).tap();
  await expect(page.getByRole('radio', { name: story.title })).toBeChecked();
  await captureScreen(page, 'talk-start');

  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await expect(page.getByLabel('Step 1 of 5')).toBeVisible();
  await captureScreen(page, 'talk-activity');

  await page.getByRole('button', { name: 'Change story' }).tap();
  await captureScreen(page, 'talk-change-story');

  await disconnectApi(page);
  await page.getByRole('radio', { name: 'No story' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'talk-change-story-offline');
});

test('Talk Together on an unlimited plan, with the longest name', async ({ page, api }) => {
  await api.createProfile({ displayName: LONGEST_MALAYALAM_NAME });
  await api.purchaseTier('t30');
  await page.goto('/talk');

  for (const skill of ['Little sentences', 'Turn-taking', 'Understanding']) {
    await page.getByRole('radio', { name: skill }).tap();
    await expect(page.getByText('Unlimited')).toBeVisible();
    await captureScreen(page, `talk-list-${skill.toLowerCase().replace(' ', '-')}`);
  }
});

const STEP_CASES: { activityId: string; stepNumber: number; child: Partial<ProfileInput> }[] = [
  { activityId: 'knock-knock', stepNumber: 1, child: { language: 'en' } },
  { activityId: 'hello', stepNumber: 2, child: { language: 'hi', ageBand: '2-3' } },
  { activityId: 'what-comes-next', stepNumber: 5, child: { language: 'fr', ageBand: '6-8' } },
  {
    activityId: 'more-please',
    stepNumber: 4,
    child: { language: 'ml', ageBand: '6-8', displayName: LONGEST_MALAYALAM_NAME },
  },
];

for (const { activityId, stepNumber, child } of STEP_CASES) {
  test(`a talk step in ${child.language} with no story`, async ({ page, api }) => {
    await api.createProfile(child);
    await page.goto(`/talk/${activityId}`);

    for (let index = 1; index < stepNumber; index++) {
      await page.getByRole('button', { name: 'Next' }).tap();
    }

    await expect(page.getByLabel(`Step ${stepNumber} of 5`)).toBeVisible();
    await captureScreen(page, `talk-activity-${child.language}`);
  });
}

test('Talk Together with no free activities left', async ({ page, api, profile }) => {
  await exhaustTalkStarts(api, profile);

  await page.goto('/talk');
  await expect(page.getByRole('button', { name: 'Needs a plan' })).toHaveCount(4);
  await captureScreen(page, 'talk-list-locked');

  await page.goto('/talk/hello');
  await expect(page.getByRole('button', { name: /^Choose/ })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).last().tap();
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'talk-activity-locked');
});

test.describe('with a slow or failing server', () => {
  test.beforeEach(({ api }) => api.createProfile());

  test('Talk Together offline', async ({ page }) => {
    await page.goto('/talk');
    await waitForPersistedQuery(page, 'knock-knock');
    await disconnectApi(page);
    // A phone has the icons in its image cache.
    await page.route('**/media/**', (route) => route.continue());

    await page.reload();

    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen(page, 'talk-list-offline');
  });

  for (const [name, path, pathname] of [
    ['list', '/talk', /talk\/activities/],
    ['activity', '/talk/hello', /talk\/start/],
  ] as const) {
    test(`the talk ${name} loading`, async ({ page }) => {
      await stallRequests(page, pathname);

      await page.goto(path);

      await expect(page.getByRole('button', { name: /Back|Close/ })).toBeVisible();
      await captureScreen(page, `talk-${name}-loading`);
    });

    test(`the talk ${name} when it cannot be loaded`, async ({ page }) => {
      await failRequests(page, pathname);

      await page.goto(path);

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await captureScreen(page, `talk-${name}-error`);
    });
  }

  test('a talk step whose picture cannot be loaded', async ({ page }) => {
    await failRequests(page, /talk-pictures/);
    await page.goto('/talk');

    await startFreeActivity(page, 'Who says that?');

    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, 'talk-activity-picture-error');
  });
});
