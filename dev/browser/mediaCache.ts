import { StorageFullError } from '@/core/services/StorageFullError';
import type { MediaCache } from '@/core/services/types';

const CACHE_NAME = 'device-files';

function getFileUri(path: string): string {
  return `${location.origin}/${CACHE_NAME}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function openCache(): Promise<Cache> {
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) {
    const controlled = new Promise((resolve) =>
      serviceWorker.addEventListener('controllerchange', resolve),
    );
    await serviceWorker.register('/device-files-worker.js');
    (await serviceWorker.ready).active?.postMessage('claim');
    await controlled;
  }
  return caches.open(CACHE_NAME);
}

/** Keeps files in Cache Storage. public/device-files-worker.js serves them at their URIs. */
export function createBrowserMediaCache(): MediaCache {
  const cachePromise = openCache();

  async function readFile(path: string): Promise<Response | undefined> {
    return (await cachePromise).match(getFileUri(path));
  }

  async function writeFile(path: string, body: BodyInit): Promise<void> {
    await (await cachePromise).put(getFileUri(path), new Response(body)).catch((error: Error) => {
      throw error.name === 'QuotaExceededError' ? new StorageFullError() : error;
    });
  }

  return {
    getFileUri,
    readText: async (path) => (await readFile(path))?.text() ?? null,
    writeText: writeFile,
    hasFile: async (path) => (await readFile(path)) !== undefined,
    async downloadFile(url, path) {
      // A response that an <img> cached has no CORS headers.
      const response = await fetch(url, { cache: 'no-store' });
      if (!response.ok)
        throw new Error(`Download of ${path} failed with status ${response.status}`);
      await writeFile(path, await response.blob());
    },
    async deleteDirectory(path) {
      const cache = await cachePromise;
      const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getFileUri(path)));
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
  };
}
