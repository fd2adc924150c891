import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { DisplayableError } from '@/core/api/errors';
import { listSleepSounds, type SleepSound } from '@/core/api/generated';
import { downloadMedia, getMediaKey } from '@/core/api/media';
import { useIsOffline } from '@/core/network/connectivityStore';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/core/query/queryClient';
import { getServices } from '@/core/services/registry';
import { invalidateAccount, useAccountQuery } from '@/features/account/accountQueries';

import { usePlaybackStore, useSleepPreferences } from './sleepStore';

const SOUND_FILE_QUERY_KEY = ['sleepSoundFile'];

const soundListOptions = queryOptions({
  queryKey: ['sleepSounds'],
  queryFn: listSleepSounds,
  ...PERSISTED_QUERY_OPTIONS,
});

function getSoundPath(audioUrl: string): string {
  return `sounds/${getMediaKey(audioUrl).split('/').pop()}`;
}

/** Resolves to the URI of the sound's file, or to null when it is not on the device. */
export async function findSoundFile({ audioUrl }: SleepSound): Promise<string | null> {
  if (audioUrl === undefined) return null;
  const { mediaCache } = getServices();
  const path = getSoundPath(audioUrl);
  return (await mediaCache.hasFile(path)) ? mediaCache.getFileUri(path) : null;
}

/** Resolves to the URI of the downloaded file. */
export async function downloadSound(sound: SleepSound): Promise<string> {
  // The cached list may hold an expired URL, or none when it predates the plan.
  const sounds = await queryClient.fetchQuery(soundListOptions);
  const audioUrl = sounds.find(({ id }) => id === sound.id)?.audioUrl;
  if (audioUrl === undefined) {
    await invalidateAccount();
    throw new DisplayableError('Sleep sounds come with every plan.');
  }
  const path = getSoundPath(audioUrl);
  await downloadMedia(audioUrl, path).catch((cause: unknown) => {
    if (cause instanceof DisplayableError) throw cause;
    throw new DisplayableError(`“${sound.title}” didn’t download.`, { cause });
  });
  void queryClient.invalidateQueries({ queryKey: SOUND_FILE_QUERY_KEY });
  return getServices().mediaCache.getFileUri(path);
}

export function useSoundsQuery(): UseQueryResult<SleepSound[]> {
  return useQuery(soundListOptions);
}

/** Returns true while offline, unless the sound is on the device. */
export function useIsSoundUnavailable(sound: SleepSound): boolean {
  const { data: fileUri } = useQuery({
    queryKey: [...SOUND_FILE_QUERY_KEY, sound],
    queryFn: () => findSoundFile(sound),
  });
  return useIsOffline() && fileUri === null;
}

/** Returns the sound that is downloading, else the one that played last, else the first. */
export function useSelectedSound(sounds: SleepSound[] = []): SleepSound | undefined {
  const downloadingSoundId = usePlaybackStore((state) => state.downloadingSoundId);
  const lastSoundId = useSleepPreferences((state) => state.soundId);
  return sounds.find(({ id }) => id === (downloadingSoundId ?? lastSoundId)) ?? sounds[0];
}

/** A sound that is playing when the plan lapses keeps its controls until it pauses. */
export function useAreSoundsLocked(): boolean {
  const isPlaying = usePlaybackStore((state) => state.status === 'playing');
  return useAccountQuery().data?.tier === 'none' && !isPlaying;
}
