import { create } from 'zustand';

import { createPersistedStore } from '@/core/session/createPersistedStore';

import type { TimerMinutes } from './sleepTimer';

interface SleepPreferences {
  /** The sound that played last. */
  soundId: string | null;
  timerMinutes: TimerMinutes;
}

interface PlaybackState {
  status: 'stopped' | 'playing' | 'paused';
  deadlineMs: number | null;
  /** The current sound plays on while another one downloads, and after that download fails. */
  downloadingSoundId: string | null;
  failure: { soundId: string; error: unknown } | null;
}

export const useSleepPreferences = createPersistedStore<SleepPreferences>('sleepPreferences', {
  soundId: null,
  timerMinutes: 30,
});

export const usePlaybackStore = create<PlaybackState>(() => ({
  status: 'stopped',
  deadlineMs: null,
  downloadingSoundId: null,
  failure: null,
}));

/** Returns the line below the sound's title, such as "Fades out at 8:12 pm". */
export function usePlaybackCaption(): string {
  const { status, deadlineMs, downloadingSoundId } = usePlaybackStore();
  const timerMinutes = useSleepPreferences((state) => state.timerMinutes);
  if (downloadingSoundId !== null) return 'Downloading, just this once';
  if (status === 'paused') return 'Paused';
  if (timerMinutes === null) return 'Plays until you pause it';
  if (deadlineMs === null) return `Plays for ${timerMinutes} minutes`;
  const time = new Date(deadlineMs).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  return `Fades out at ${time}`;
}
