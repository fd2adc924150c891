import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '../StorageFullError';
import { phoneMediaCache } from './mediaCache';

const PAGE_URL = 'http://localhost/media/page-1.jpg';
const PAGE_PATH = 'stories/1/page-1.jpg';

function failDownloadHalfway() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, destination) => {
    (destination as File).write('partial');
    throw new Error('Download failed');
  });
}

test('keeps files under the document directory, which the system never evicts', () => {
  expect(phoneMediaCache.getFileUri(PAGE_PATH)).toContain(Paths.document.uri);
});

test('replaces the content of an existing file', async () => {
  await phoneMediaCache.writeText('stories/1/story.json', 'first');

  await phoneMediaCache.writeText('stories/1/story.json', 'മീര');

  expect(await phoneMediaCache.readText('stories/1/story.json')).toBe('മീര');
});

test('reads a missing file as null', async () => {
  expect(await phoneMediaCache.readText('stories/2/story.json')).toBeNull();
});

test('leaves no partial file after a failed download', async () => {
  failDownloadHalfway();

  await expect(phoneMediaCache.downloadFile(PAGE_URL, PAGE_PATH)).rejects.toThrow(
    'Download failed',
  );

  expect(await phoneMediaCache.hasFile(PAGE_PATH)).toBe(false);
  expect(Paths.cache.list()).toEqual([]);
});

test('reports a failed download on a full disk as StorageFullError', async () => {
  failDownloadHalfway();
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);

  await expect(phoneMediaCache.downloadFile(PAGE_URL, PAGE_PATH)).rejects.toThrow(StorageFullError);
});

test('deletes one directory and keeps the others', async () => {
  await phoneMediaCache.downloadFile(PAGE_URL, PAGE_PATH);
  await phoneMediaCache.downloadFile(PAGE_URL, 'stories/10/page-1.jpg');

  await phoneMediaCache.deleteDirectory('stories/1');

  expect(await phoneMediaCache.hasFile(PAGE_PATH)).toBe(false);
  expect(await phoneMediaCache.hasFile('stories/10/page-1.jpg')).toBe(true);
});
