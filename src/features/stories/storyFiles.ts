import AsyncStorage from '@react-native-async-storage/async-storage';
import Joi from 'joi';

import { resolveMediaUrl } from '@/core/api/media';
import { getServices } from '@/core/services/registry';

import type { StoryRecord } from './storyRecord';

const STORY_IDS_STORAGE_KEY = 'storyIds';

const recordSchema = Joi.object<StoryRecord>({
  story: Joi.object({ id: Joi.string(), status: Joi.string(), createdAt: Joi.string() }),
  isDownloaded: Joi.boolean(),
  isFavouritePending: Joi.boolean(),
}).prefs({ presence: 'required', allowUnknown: true });

export function getStoryDirectory(storyId: string): string {
  return `stories/${storyId}`;
}

export function getCoverPath(storyId: string): string {
  return `${getStoryDirectory(storyId)}/cover.jpg`;
}

export function getPagePath(storyId: string, pageIndex: number): string {
  return `${getStoryDirectory(storyId)}/page-${pageIndex}.jpg`;
}

/** Returns the device's file at `path` once its story is downloaded, and the server's `url` before. */
export function getImageSource(isDownloaded: boolean, path: string, url: string): { uri: string } {
  return { uri: isDownloaded ? getServices().mediaCache.getFileUri(path) : resolveMediaUrl(url) };
}

function getRecordPath(storyId: string): string {
  return `${getStoryDirectory(storyId)}/story.json`;
}

/** Resolves to null for a missing or invalid file. The next sync writes it again. */
export async function readRecordFile(storyId: string): Promise<StoryRecord | null> {
  try {
    const text = await getServices().mediaCache.readText(getRecordPath(storyId));
    return text === null ? null : Joi.attempt(JSON.parse(text), recordSchema);
  } catch {
    return null;
  }
}

export function writeRecordFile(record: StoryRecord): Promise<void> {
  return getServices().mediaCache.writeText(getRecordPath(record.story.id), JSON.stringify(record));
}

export function deleteStoryFiles(storyId: string): Promise<void> {
  return getServices().mediaCache.deleteDirectory(getStoryDirectory(storyId));
}

/** Resolves to the ids of the stored stories, newest first. */
export async function readStoryIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(STORY_IDS_STORAGE_KEY)) ?? '[]');
}

export function writeStoryIds(storyIds: string[]): Promise<void> {
  return AsyncStorage.setItem(STORY_IDS_STORAGE_KEY, JSON.stringify(storyIds));
}
