import { create } from 'zustand';

import { createTaskQueue } from '@/core/createTaskQueue';
import { registerAccountReset } from '@/core/session/accountData';

import {
  deleteStoryFiles,
  readRecordFile,
  readStoryIds,
  writeRecordFile,
  writeStoryIds,
} from './storyFiles';
import type { StoryRecord } from './storyRecord';

/** Enough stories to fill Home and the first screens of the Library. */
const FIRST_BATCH_SIZE = 24;
const BATCH_SIZE = 250;
/** Starting a read is synchronous work, so many at once would delay Home's first frame. */
const CONCURRENT_READ_COUNT = 24;

export type RecordsById = ReadonlyMap<string, StoryRecord>;

interface StoryState {
  recordsById: RecordsById;
  /** The values of `recordsById`, newest first. */
  records: StoryRecord[];
  /** True once every stored record has been read from the device. */
  isRestored: boolean;
  /** Why the device could not store a story, or null. */
  storageError: unknown;
}

export const useStoryStore = create<StoryState>(() => ({
  recordsById: new Map(),
  records: [],
  isRestored: false,
  storageError: null,
}));

// Restoration is the queue's first task, so no write sees a partly restored id list.
const enqueueFileTask = createTaskQueue();
let restoration: Promise<void> | undefined;

registerAccountReset(() =>
  enqueueFileTask(async () => {
    restoration = undefined;
    useStoryStore.setState(useStoryStore.getInitialState());
  }),
);

export function getRecordsById(): RecordsById {
  return useStoryStore.getState().recordsById;
}

export function useStoryRecord(storyId: string | undefined): StoryRecord | undefined {
  return useStoryStore((state) =>
    storyId === undefined ? undefined : state.recordsById.get(storyId),
  );
}

function changeRecords(savedRecords: StoryRecord[], removedIds: string[]): void {
  const recordsById = new Map(getRecordsById());
  savedRecords.forEach((record) => recordsById.set(record.story.id, record));
  removedIds.forEach((storyId) => recordsById.delete(storyId));
  const records = [...recordsById.values()].sort(
    (first, second) => Date.parse(second.story.createdAt) - Date.parse(first.story.createdAt),
  );
  useStoryStore.setState({ recordsById, records });
}

async function readRecords(storyIds: string[]): Promise<StoryRecord[]> {
  const records: (StoryRecord | null)[] = [];
  for (let startIndex = 0; startIndex < storyIds.length; startIndex += CONCURRENT_READ_COUNT) {
    const concurrentIds = storyIds.slice(startIndex, startIndex + CONCURRENT_READ_COUNT);
    records.push(...(await Promise.all(concurrentIds.map(readRecordFile))));
  }
  return records.filter((record) => record !== null);
}

async function readAllRecords(): Promise<void> {
  const remainingIds = await readStoryIds();
  for (let batchSize = FIRST_BATCH_SIZE; remainingIds.length > 0; batchSize = BATCH_SIZE) {
    changeRecords(await readRecords(remainingIds.splice(0, batchSize)), []);
  }
  useStoryStore.setState({ isRestored: true });
}

/** Reads the stored records into the store, newest first. Later calls share the first one. */
export function restoreRecords(): Promise<void> {
  restoration ??= enqueueFileTask(readAllRecords);
  return restoration;
}

/** Makes the files of `storyIds` match the store. A failure is reported as `storageError`. */
function persistRecords(storyIds: string[]): Promise<void> {
  return enqueueFileTask(async () => {
    for (const storyId of storyIds) {
      const record = getRecordsById().get(storyId);
      await (record ? writeRecordFile(record) : deleteStoryFiles(storyId));
    }
    await writeStoryIds(useStoryStore.getState().records.map(({ story }) => story.id));
  }).catch((storageError: unknown) => useStoryStore.setState({ storageError }));
}

/** Updates the store at once, and resolves when the device has been updated too. */
export async function saveRecords(records: StoryRecord[]): Promise<void> {
  if (records.length === 0) return;
  changeRecords(records, []);
  await persistRecords(records.map(({ story }) => story.id));
}

export async function removeRecords(storyIds: string[]): Promise<void> {
  if (storyIds.length === 0) return;
  changeRecords([], storyIds);
  await persistRecords(storyIds);
}
