import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { DisplayableError } from '@/core/api/errors';
import type { SleepSound } from '@/core/api/generated';
import { registerAccountReset } from '@/core/session/accountData';
import { useSessionStore } from '@/core/session/sessionStore';

import { subscribeToHeadphonesDisconnect } from './modules/audio-output';
import { usePlaybackStore, useSleepPreferences } from './sleepStore';
import { computeVolume, createDeadline, type TimerMinutes } from './sleepTimer';
import { downloadSound, findSoundFile } from './soundQueries';

/** Also the length of one volume step of the fade. */
const STATUS_INTERVAL_MS = 250;

// The player belongs to the module, so that playback outlives every screen.
let player: AudioPlayer | undefined;
/** Incremented by each play, pause and stop, so that a slow download cannot undo a later one. */
let latestRequestId = 0;

registerAccountReset(stopSound);
// A 401 ends the session without erasing the account's data.
useSessionStore.subscribe(({ token }) => {
  if (token === null) stopSound();
});
subscribeToHeadphonesDisconnect(pauseSound);

/** Keeps a running timer, and restarts one that is fading or has ended. */
function markPlaying(): void {
  const { deadlineMs } = usePlaybackStore.getState();
  const isTimerRunning = deadlineMs !== null && computeVolume(deadlineMs) === 1;
  const { timerMinutes } = useSleepPreferences.getState();
  usePlaybackStore.setState({
    status: 'playing',
    deadlineMs: isTimerRunning ? deadlineMs : createDeadline(timerMinutes),
  });
}

function applyTimer(activePlayer: AudioPlayer): void {
  const volume = computeVolume(usePlaybackStore.getState().deadlineMs);
  activePlayer.volume = volume;
  if (volume === 0) {
    // The lock-screen controls stay, so that a parent can play again without unlocking.
    activePlayer.pause();
    usePlaybackStore.setState({ status: 'stopped', deadlineMs: null });
  }
}

function reportPlayerError(cause: string): void {
  const { soundId } = useSleepPreferences.getState();
  const error = new DisplayableError('This phone couldn’t play the sound.', { cause });
  stopSound();
  if (soundId !== null) usePlaybackStore.setState({ failure: { soundId, error } });
}

/**
 * Runs the sleep timer, because status events continue while a locked phone suspends JavaScript
 * timers. It also follows what the system does: lock-screen controls, calls and headphones.
 */
function handleStatusUpdate({ error }: AudioStatus): void {
  if (error) return reportPlayerError(error);
  // An event can predate the last command, so the state is read from the player.
  if (!player?.isLoaded) return;
  const wasPlaying = usePlaybackStore.getState().status === 'playing';
  if (player.paused) {
    if (wasPlaying) usePlaybackStore.setState({ status: 'paused' });
    return;
  }
  if (!wasPlaying) markPlaying();
  applyTimer(player);
}

function startPlayback(sound: SleepSound, uri: string): void {
  if (!player) {
    player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', handleStatusUpdate);
  } else if (sound.id !== useSleepPreferences.getState().soundId) {
    player.replace({ uri });
  }
  useSleepPreferences.setState({ soundId: sound.id });
  markPlaying();
  player.loop = true;
  player.volume = 1;
  player.play();
  // Android stops background playback without this. `isLiveStream` hides the seek bar.
  player.setActiveForLockScreen(
    true,
    { title: sound.title, artist: 'Lullaleaf' },
    { isLiveStream: true },
  );
}

/** Plays `sound`, downloading it first if necessary. The store reports a failure. */
export async function playSound(sound: SleepSound): Promise<void> {
  const requestId = ++latestRequestId;
  const isLatestRequest = (): boolean => requestId === latestRequestId;
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const cachedUri = await findSoundFile(sound);
    if (!isLatestRequest()) return;
    usePlaybackStore.setState({ downloadingSoundId: cachedUri ? null : sound.id, failure: null });
    const uri = cachedUri ?? (await downloadSound(sound));
    if (isLatestRequest()) startPlayback(sound, uri);
  } catch (error) {
    if (isLatestRequest()) usePlaybackStore.setState({ failure: { soundId: sound.id, error } });
  }
  if (isLatestRequest()) usePlaybackStore.setState({ downloadingSoundId: null });
}

/** Pauses playback and discards a pending play. The next play starts a full timer. */
export function pauseSound(): void {
  latestRequestId += 1;
  player?.pause();
  usePlaybackStore.setState(({ status }) => ({
    status: status === 'stopped' ? 'stopped' : 'paused',
    deadlineMs: null,
    downloadingSoundId: null,
  }));
}

/** Stops playback and removes the lock-screen controls. */
export function stopSound(): void {
  latestRequestId += 1;
  if (player) {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.setActiveForLockScreen(false);
    player.remove();
    player.release();
    player = undefined;
  }
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
}

/** While a sound is playing, the new timer starts now. */
export function setTimer(timerMinutes: TimerMinutes): void {
  useSleepPreferences.setState({ timerMinutes });
  usePlaybackStore.setState(({ status }) => ({
    deadlineMs: status === 'playing' ? createDeadline(timerMinutes) : null,
  }));
}
