import { File } from 'expo-file-system';
import { HttpResponse } from 'msw';

import { getServices } from '@/core/services/registry';
import { buildStory } from '@/testing/builders';
import { apiState, disconnectApi, mockApi, mockEndpoint } from '@/testing/mockApi';

import { toggleFavourite } from './favourites';
import { downloadMissingStories } from './storyDownloads';
import { getPagePath, readRecordFile } from './storyFiles';
import { getRecordsById, removeRecords } from './storyStore';
import { refreshStory, syncStories } from './storySync';

async function syncAndDownload() {
  await syncStories();
  await downloadMissingStories();
}

async function storeStory() {
  const story = buildStory();
  apiState.stories = [story];
  await syncAndDownload();
  return story;
}

function hasPageFile(storyId: string, pageIndex: number) {
  return getServices().mediaCache.hasFile(getPagePath(storyId, pageIndex));
}

describe('downloads', () => {
  test('a ready story downloads without being opened', async () => {
    const story = await storeStory();

    expect(await hasPageFile(story.id, 6)).toBe(true);
  });

  test('the newest story downloads first', async () => {
    const download = jest.spyOn(getServices().mediaCache, 'downloadFile');
    apiState.stories = [
      buildStory({ id: 'older', createdAt: '2027-01-01T10:00:00Z' }),
      buildStory({ id: 'newer', createdAt: '2027-01-02T10:00:00Z' }),
    ];

    await syncAndDownload();

    expect(download.mock.calls[0]?.[1]).toBe(getPagePath('newer', 1));
  });

  test('an interrupted download resumes with only the missing image', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValueOnce(new Error('Connection reset'));
    const story = await storeStory();
    download.mockClear();

    await syncAndDownload();

    expect(download).toHaveBeenCalledTimes(1);
    expect(getRecordsById().get(story.id)?.isDownloaded).toBe(true);
  });

  test('new signatures cause no new download', async () => {
    const story = await storeStory();
    apiState.stories = [JSON.parse(JSON.stringify(story).replaceAll('signature=1', 'signature=2'))];
    const download = jest.spyOn(getServices().mediaCache, 'downloadFile');

    await syncAndDownload();

    expect(download).not.toHaveBeenCalled();
  });

  test('a story deleted during its download leaves no file', async () => {
    const { mediaCache } = getServices();
    const { downloadFile } = mediaCache;
    mediaCache.downloadFile = async (url, path) => {
      await removeRecords([...getRecordsById().keys()]);
      await downloadFile(url, path);
    };

    const story = await storeStory();

    expect(await hasPageFile(story.id, 1)).toBe(false);
  });
});

describe('removal', () => {
  test('a story deleted on another device is removed with its files', async () => {
    const story = await storeStory();
    apiState.stories = [];

    await syncStories();

    expect(getRecordsById().size).toBe(0);
    expect(await hasPageFile(story.id, 1)).toBe(false);
  });

  test('an incomplete listing removes nothing', async () => {
    const story = await storeStory();
    mockEndpoint('get', '/stories', ({ url }) =>
      url.searchParams.has('cursor')
        ? HttpResponse.error()
        : HttpResponse.json({ stories: [], nextCursor: 'next' }),
    );

    await expect(syncStories()).rejects.toThrow();

    expect(getRecordsById().has(story.id)).toBe(true);
  });

  test('a 404 that is not from the API removes nothing', async () => {
    const story = await storeStory();
    mockEndpoint('get', '/stories/:storyId', () =>
      HttpResponse.html('<h1>Not found</h1>', { status: 404 }),
    );

    await expect(refreshStory(story.id)).rejects.toThrow();

    expect(getRecordsById().has(story.id)).toBe(true);
  });

  test('a listing in flight does not bring back a story deleted meanwhile', async () => {
    const story = await storeStory();
    mockEndpoint('get', '/stories', async () => {
      await removeRecords([story.id]);
      return HttpResponse.json({ stories: [story] });
    });

    await syncStories();

    expect(getRecordsById().size).toBe(0);
  });
});

describe('favourites', () => {
  test('one set offline is stored on the device', async () => {
    const story = await storeStory();
    disconnectApi();

    await toggleFavourite(story.id);

    expect(await readRecordFile(story.id)).toMatchObject({
      story: { favourite: true },
      isFavouritePending: true,
    });
  });

  test('one set offline reaches the server with the next sync', async () => {
    const story = await storeStory();
    disconnectApi();
    await toggleFavourite(story.id);
    mockApi.resetHandlers();

    await syncStories();

    expect(apiState.stories[0]?.favourite).toBe(true);
  });

  test('one that the server has not accepted survives a listing', async () => {
    const story = await storeStory();
    mockEndpoint('patch', '/stories/:storyId', () => HttpResponse.error());
    await toggleFavourite(story.id);

    await syncStories();

    expect(getRecordsById().get(story.id)?.story.favourite).toBe(true);
  });

  test('one set on another device appears', async () => {
    const story = await storeStory();
    apiState.stories = [{ ...story, favourite: true }];

    await syncStories();

    expect(getRecordsById().get(story.id)?.story.favourite).toBe(true);
  });
});
