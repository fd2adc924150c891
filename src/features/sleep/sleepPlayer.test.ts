import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { HttpResponse } from 'msw';

import { getErrorMessage } from '@/core/api/errors';
import { getServices } from '@/core/services/registry';
import { StorageFullError } from '@/core/services/StorageFullError';
import { signOut } from '@/features/auth/sessionActions';
import { disconnectApi, mockEndpoint } from '@/testing/mockApi';

import type { FakeAudioPlayer } from './__mocks__/expo-audio';
import { subscribeToHeadphonesDisconnect } from './modules/audio-output';
import { pauseSound, playSound, setTimer, stopSound } from './sleepPlayer';
import { usePlaybackStore } from './sleepStore';
import type { TimerMinutes } from './sleepTimer';

jest.mock('./modules/audio-output');

const [disconnectHeadphones] = jest.mocked(subscribeToHeadphonesDisconnect).mock.calls[0]!;

const MINUTE_SEC = 60;
const RAIN = { id: 'rain', title: 'Rain', durationSec: 45, audioUrl: '/media/rain-v1.wav?s=1' };
const WAVES = { id: 'waves', title: 'Waves', durationSec: 60, audioUrl: '/media/waves-v1.wav?s=1' };

beforeEach(() => {
  mockEndpoint('get', '/sleep-sounds', () => HttpResponse.json([RAIN, WAVES]));
});

function getPlayer(): FakeAudioPlayer {
  return jest.mocked(createAudioPlayer).mock.results.at(-1)!.value;
}

async function playRain(timerMinutes: TimerMinutes) {
  await playSound(RAIN);
  setTimer(timerMinutes);
  return getPlayer();
}

/** Plays on fake timers that never run, as on a locked Android phone. Both sounds are cached. */
async function playRainWithTimersSuspended(timerMinutes: TimerMinutes) {
  await playSound(WAVES);
  await playSound(RAIN);
  stopSound();
  jest.useFakeTimers();
  return playRain(timerMinutes);
}

/** Moves the wall clock without running a timer. A playing player reports once a second. */
function advanceClock(durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    jest.setSystemTime(Date.now() + 1000);
    if (!getPlayer().paused) getPlayer().emitStatus();
  }
}

function setPausedBySystem(isPaused: boolean) {
  getPlayer().paused = isPaused;
  getPlayer().emitStatus();
}

/** Runs `action` while the next download is in flight. */
function runDuringNextDownload(action: () => unknown) {
  jest
    .spyOn(getServices().mediaCache, 'downloadFile')
    .mockImplementationOnce(async () => void (await action()));
}

describe('with JavaScript timers suspended', () => {
  test('acceptance check 10: a 15-minute timer plays on, fades for 10 seconds and is silent at 15:00', async () => {
    const player = await playRainWithTimersSuspended(15);

    const actual = [14 * MINUTE_SEC + 50, 1, 4, 4, 1].map((durationSec) => {
      advanceClock(durationSec);
      return { volume: Number(player.volume.toFixed(2)), paused: player.paused };
    });

    expect(actual).toEqual([
      { volume: 1, paused: false },
      { volume: 0.81, paused: false },
      { volume: 0.25, paused: false },
      { volume: 0.01, paused: false },
      { volume: 0, paused: true },
    ]);
  });

  test('play again after the timer ended is at full volume, and keeps playing', async () => {
    const player = await playRainWithTimersSuspended(15);
    advanceClock(20 * MINUTE_SEC);

    await playSound(RAIN);
    advanceClock(14 * MINUTE_SEC);

    expect(player).toMatchObject({ volume: 1, paused: false });
  });

  test('play from the lock screen after the timer ended starts a full timer', async () => {
    const player = await playRainWithTimersSuspended(15);
    advanceClock(20 * MINUTE_SEC);

    setPausedBySystem(false);

    expect(player.volume).toBe(1);
    expect(usePlaybackStore.getState().deadlineMs).toBe(Date.now() + 15 * MINUTE_SEC * 1000);
  });

  test('a late status event does not restart a timer that has ended', async () => {
    const player = await playRainWithTimersSuspended(15);
    advanceClock(15 * MINUTE_SEC);

    player.emitStatus({ playing: true });

    expect(usePlaybackStore.getState()).toMatchObject({ status: 'stopped', deadlineMs: null });
  });

  test('plays on while the timer is off', async () => {
    const player = await playRainWithTimersSuspended(null);

    advanceClock(90 * MINUTE_SEC);

    expect(player).toMatchObject({ volume: 1, paused: false });
  });

  test('a timer chosen during the fade restores the volume', async () => {
    const player = await playRainWithTimersSuspended(15);
    advanceClock(14 * MINUTE_SEC + 55);

    setTimer(30);
    advanceClock(29 * MINUTE_SEC);

    expect(player).toMatchObject({ volume: 1, paused: false });
  });

  test('changing the sound keeps the deadline', async () => {
    const player = await playRainWithTimersSuspended(15);
    advanceClock(10 * MINUTE_SEC);

    await playSound(WAVES);
    advanceClock(5 * MINUTE_SEC);

    expect(player).toMatchObject({ source: { uri: expect.stringMatching(/waves/) }, paused: true });
  });

  test('resuming after a call keeps the deadline', async () => {
    const player = await playRainWithTimersSuspended(15);
    setPausedBySystem(true);
    advanceClock(10 * MINUTE_SEC);

    setPausedBySystem(false);
    advanceClock(5 * MINUTE_SEC);

    expect(player.paused).toBe(true);
  });

  test('three loops are left to the native player, with no restart that could leave a gap', async () => {
    const player = await playRainWithTimersSuspended(null);

    advanceClock(3 * RAIN.durationSec);

    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalledTimes(1);
    expect(player.pause).not.toHaveBeenCalled();
    expect(player.replace).not.toHaveBeenCalled();
  });
});

test('requests background playback with lock-screen controls', async () => {
  const player = await playRain(15);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Rain', artist: 'Lullaleaf' },
    { isLiveStream: true },
  );
});

test('a pause by the system, as for a call, is reported as paused', async () => {
  await playRain(15);

  setPausedBySystem(true);

  expect(usePlaybackStore.getState().status).toBe('paused');
});

test('unplugged headphones pause playback', async () => {
  const player = await playRain(15);

  disconnectHeadphones();

  expect(player.paused).toBe(true);
});

test('a player that is still loading is not reported as paused', async () => {
  const player = await playRain(15);
  player.isLoaded = false;

  setPausedBySystem(true);

  expect(usePlaybackStore.getState().status).toBe('playing');
});

test('airplane mode with a cached sound plays its local WAV file', async () => {
  await playSound(RAIN);
  stopSound();
  disconnectApi();
  jest.spyOn(getServices().mediaCache, 'downloadFile').mockRejectedValue(new Error('offline'));

  await playSound(RAIN);

  expect(getPlayer().source.uri).toMatch(/^file:.*\/sounds\/rain-v1\.wav$/);
  expect(getPlayer().paused).toBe(false);
});

test('plays a sound that was listed before the plan was bought', async () => {
  await playSound({ ...RAIN, audioUrl: undefined });

  expect(getPlayer().paused).toBe(false);
});

test('the current sound plays on when another fails to download', async () => {
  const player = await playRain(15);
  jest.spyOn(getServices().mediaCache, 'downloadFile').mockRejectedValue(new StorageFullError());

  await playSound(WAVES);

  expect(player).toMatchObject({ source: { uri: expect.stringMatching(/rain/) }, paused: false });
  expect(getErrorMessage(usePlaybackStore.getState().failure?.error)).toMatch(/out of space/);
});

test('a slow download does not replace a sound that was chosen later', async () => {
  runDuringNextDownload(() => playSound(WAVES));

  await playSound(RAIN);

  expect(getPlayer().source.uri).toMatch(/waves/);
});

test.each([
  ['a pause', pauseSound],
  ['sign-out', signOut],
])('a download that finishes after %s plays nothing', async (_name, action) => {
  runDuringNextDownload(action);

  await playSound(RAIN);

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a player error stops playback and is reported', async () => {
  const player = await playRain(15);

  player.emitStatus({ error: 'Decoder failed' });

  expect(usePlaybackStore.getState()).toMatchObject({
    status: 'stopped',
    failure: { soundId: RAIN.id },
  });
});

test('sign-out stops playback and removes the lock-screen controls', async () => {
  const player = await playRain(15);

  await signOut();

  expect(player.paused).toBe(true);
  expect(player.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
});
