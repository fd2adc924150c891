import { isNotFoundError } from '@/core/api/errors';
import { getStory, listStories, type Story } from '@/core/api/generated';
import { invalidateAccount } from '@/features/account/accountQueries';

import { sendPendingFavourites } from './favourites';
import { downloadMissingStories } from './storyDownloads';
import type { StoryRecord } from './storyRecord';
import {
  getRecordsById,
  type RecordsById,
  removeRecords,
  restoreRecords,
  saveRecords,
} from './storyStore';

const LISTING_PAGE_SIZE = 200;

/** A downloaded or failed story can change only in `favourite`. Others need their fresh URLs. */
function isRecordCurrent(record: StoryRecord, story: Story): boolean {
  const isFinal = record.isDownloaded || record.story.status === 'failed';
  return isFinal && (record.isFavouritePending || record.story.favourite === story.favourite);
}

function mergeRecord(record: StoryRecord | undefined, story: Story): StoryRecord {
  if (!record) return { story, isDownloaded: false, isFavouritePending: false };
  const { favourite } = record.isFavouritePending ? record.story : story;
  return { ...record, story: { ...story, favourite } };
}

/**
 * Stores `stories` from a response. `recordsAtRequest` is the store's content when the request was
 * sent: a story that has changed or been removed since then is newer than the response, and stays.
 */
export async function receiveStories(
  stories: Story[],
  recordsAtRequest: RecordsById,
): Promise<void> {
  const changedRecords = stories.flatMap((story) => {
    const record = getRecordsById().get(story.id);
    const isResponseStale = record?.story !== recordsAtRequest.get(story.id)?.story;
    return isResponseStale || (record && isRecordCurrent(record, story))
      ? []
      : [mergeRecord(record, story)];
  });
  const hasRefund = changedRecords.some(({ story }) => story.status === 'failed');
  if (hasRefund) void invalidateAccount();
  await saveRecords(changedRecords);
}

/** Fetches one story into the store, or removes it when the server no longer has it. */
export async function refreshStory(storyId: string): Promise<void> {
  await restoreRecords();
  const recordsAtRequest = getRecordsById();
  try {
    await receiveStories([await getStory(storyId)], recordsAtRequest);
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    await removeRecords([storyId]);
  }
}

/** Makes the device's stories match the server's. Only a complete listing removes a story. */
export async function syncStories(): Promise<void> {
  await restoreRecords();
  await sendPendingFavourites();

  const unlistedIds = new Set(getRecordsById().keys());
  let cursor: string | undefined;
  do {
    const recordsAtRequest = getRecordsById();
    const listing = await listStories({ cursor, limit: LISTING_PAGE_SIZE });
    await receiveStories(listing.stories, recordsAtRequest);
    listing.stories.forEach(({ id }) => unlistedIds.delete(id));
    cursor = listing.nextCursor;
  } while (cursor !== undefined);
  await removeRecords([...unlistedIds]);

  void downloadMissingStories();
}
