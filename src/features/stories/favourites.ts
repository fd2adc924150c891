import { isNotFoundError } from '@/core/api/errors';
import { updateStory } from '@/core/api/generated';
import { createTaskQueue } from '@/core/createTaskQueue';

import { getRecordsById, removeRecords, saveRecords, useStoryStore } from './storyStore';

// Requests are serialised so that the server receives quick successive changes in order.
const enqueueRequest = createTaskQueue();

async function sendFavourite(storyId: string, favourite: boolean): Promise<void> {
  try {
    const story = await updateStory(storyId, { favourite });
    const record = getRecordsById().get(storyId);
    if (record?.story.favourite === favourite) {
      await saveRecords([{ ...record, story, isFavouritePending: false }]);
    }
  } catch (error) {
    // After any other error the change stays pending, and the next sync sends it again.
    if (isNotFoundError(error)) await removeRecords([storyId]);
  }
}

export function sendPendingFavourites(): Promise<void> {
  return enqueueRequest(async () => {
    for (const { story, isFavouritePending } of useStoryStore.getState().records) {
      if (isFavouritePending) await sendFavourite(story.id, story.favourite);
    }
  });
}

export async function toggleFavourite(storyId: string): Promise<void> {
  const record = getRecordsById().get(storyId);
  if (!record) return;
  const story = { ...record.story, favourite: !record.story.favourite };
  await saveRecords([{ ...record, story, isFavouritePending: true }]);
  await sendPendingFavourites();
}
