import type { Story } from '@/core/api/generated';
import { downloadMedia } from '@/core/api/media';
import { StorageFullError } from '@/core/services/StorageFullError';

import { deleteStoryFiles, getCoverPath, getPagePath } from './storyFiles';
import type { StoryRecord } from './storyRecord';
import { getRecordsById, saveRecords, useStoryStore } from './storyStore';

const downloadByStoryId = new Map<string, Promise<void>>();

function needsDownload(record: StoryRecord): boolean {
  return record.story.status === 'ready' && !record.isDownloaded;
}

async function downloadImages({ id, coverUrl, pages = [] }: Story): Promise<void> {
  const downloads = pages.map((page) => downloadMedia(page.imageUrl, getPagePath(id, page.index)));
  if (coverUrl) downloads.push(downloadMedia(coverUrl, getCoverPath(id)));
  const failure = (await Promise.allSettled(downloads)).find(
    (result) => result.status === 'rejected',
  );

  const record = getRecordsById().get(id);
  // The story was deleted, or its account signed out, during the download.
  if (!record) return deleteStoryFiles(id);
  if (failure) throw failure.reason;
  await saveRecords([{ ...record, isDownloaded: true }]);
}

/** Downloads the missing images of a ready story. Concurrent calls share one download. */
export async function downloadStory(storyId: string): Promise<void> {
  const record = getRecordsById().get(storyId);
  if (record && needsDownload(record) && !downloadByStoryId.has(storyId)) {
    const download = downloadImages(record.story).finally(() => downloadByStoryId.delete(storyId));
    downloadByStoryId.set(storyId, download);
  }
  await downloadByStoryId.get(storyId);
}

/** Downloads every ready story, newest first. The next sync retries those that fail. */
export async function downloadMissingStories(): Promise<void> {
  useStoryStore.setState({ storageError: null });
  for (const { story } of useStoryStore.getState().records.filter(needsDownload)) {
    try {
      await downloadStory(story.id);
    } catch (error) {
      if (error instanceof StorageFullError) {
        useStoryStore.setState({ storageError: error });
        return;
      }
    }
  }
}
