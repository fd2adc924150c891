import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openBook } from '../support/reader';

const SCREEN = { width: 320, height: 568 };
const LONGEST_TEXT = [...'മീരയ്ക്ക് എന്റെ പുള്ളിമുട്ട ഒരുപാട് ഇഷ്ടമായി. '.repeat(4)].slice(0, 160).join('');

test.use({ viewport: SCREEN });

function isBandScrollable(page: Page) {
  return page
    .getByTestId('narration-band-1')
    .locator('> div')
    .first()
    .evaluate((scroller) => scroller.scrollHeight > scroller.clientHeight + 1);
}

const longStoryTest = test.extend<{ storyId: string }>({
  storyId: async ({ page, api, profile }, provideFixture) => {
    const story = await api.createReadyStory(profile, { language: 'ml' });
    await page.route(new RegExp(`^${API_URL}/stories`), async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replace(story.pages![0]!.text, LONGEST_TEXT),
      });
    });
    await provideFixture(story.id);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

longStoryTest(
  '160 Malayalam characters at 320×568 fit the band at the default size',
  async ({ page, storyId }) => {
    await openBook(page, storyId);

    expect(await isBandScrollable(page)).toBe(false);
  },
);

longStoryTest.describe('160 Malayalam characters at 320×568 with 200% text', () => {
  longStoryTest.use({ fontScale: 2 });

  longStoryTest.beforeEach(async ({ page, storyId }) => {
    await openBook(page, storyId);
  });

  longStoryTest('the band stops at 40% of the height and scrolls', async ({ page }) => {
    const band = (await page.getByTestId('narration-band-1').boundingBox())!;

    expect(band.height).toBeCloseTo(SCREEN.height * 0.4, 0);
    expect(await isBandScrollable(page)).toBe(true);
  });

  longStoryTest('the band can be hidden', async ({ page }) => {
    await page.getByRole('button', { name: 'Text size' }).tap();

    await page.getByRole('button', { name: 'Hide the words' }).tap();

    await expect(page.getByTestId('narration-band-1').locator('..')).toHaveCSS('opacity', '0');
  });
});
