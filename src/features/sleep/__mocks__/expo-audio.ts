// Jest substitutes this file for the expo-audio package in every test.
import type { AudioStatus } from 'expo-audio';

type StatusListener = (status: Partial<AudioStatus>) => void;

/** Like the native player, it reports a change only through a later status event. */
export class FakeAudioPlayer {
  isLoaded = true;
  paused = true;
  loop = false;
  volume = 1;
  play = jest.fn(() => void (this.paused = false));
  pause = jest.fn(() => void (this.paused = true));
  replace = jest.fn((source: { uri: string }) => void (this.source = source));
  setActiveForLockScreen = jest.fn();
  remove = jest.fn();
  release = jest.fn();
  private listeners: StatusListener[] = [];

  constructor(public source: { uri: string }) {}

  addListener(_eventName: string, listener: StatusListener): void {
    this.listeners.push(listener);
  }

  removeAllListeners(): void {
    this.listeners = [];
  }

  emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const status = { playing: !this.paused, isLoaded: this.isLoaded, error: null, ...overrides };
    this.listeners.forEach((listener) => listener(status));
  }
}

export const createAudioPlayer = jest.fn((source: { uri: string }) => new FakeAudioPlayer(source));
export const setAudioModeAsync = jest.fn(async () => undefined);
