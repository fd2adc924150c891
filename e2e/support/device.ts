import { expect, type Page } from '@playwright/test';

/** Returns every stored value and file name, and the content of every JSON file, as one text. */
export function readDeviceData(page: Page) {
  return page.evaluate(async () => {
    const cache = await caches.open('device-files');
    const files = (await cache.keys()).map(async ({ url }) =>
      url.endsWith('.json') ? (await cache.match(url))?.text() : url,
    );
    return [...Object.values(localStorage), ...(await Promise.all(files))].join('\n');
  });
}

/** Waits until the persisted query cache, which is written with a delay, contains `text`. */
export async function waitForPersistedQuery(page: Page, text: string) {
  await page.waitForFunction(
    (expected) => localStorage.getItem('queryCache')?.includes(expected),
    text,
  );
}

/** Waits until the device holds all that it needs to open its one story offline. */
export async function waitForOfflineData(page: Page) {
  await expect.poll(() => readDeviceData(page)).toContain('"isDownloaded":true');
  for (const queryName of ['profiles', 'catalog', 'account']) {
    await expect.poll(() => readDeviceData(page)).toContain(`"queryKey":["${queryName}"]`);
  }
}

/** Leaves the app for a static file of the same origin, where its storage is still readable. */
export function closeApp(page: Page) {
  return page.goto('/metadata.json');
}
