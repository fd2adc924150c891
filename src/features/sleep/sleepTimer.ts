const MINUTE_MS = 60_000;
const FADE_DURATION_MS = 10_000;

/** Null turns the timer off. */
export const TIMER_CHOICES = [null, 15, 30, 45, 60] as const;

export type TimerMinutes = (typeof TIMER_CHOICES)[number];

/** Returns the wall-clock time at which a timer that starts now ends. */
export function createDeadline(timerMinutes: TimerMinutes): number | null {
  return timerMinutes === null ? null : Date.now() + timerMinutes * MINUTE_MS;
}

/** Returns 1 until the fade starts, and 0 from `deadlineMs` on. */
export function computeVolume(deadlineMs: number | null): number {
  if (deadlineMs === null) return 1;
  const remainingRatio = Math.min(Math.max((deadlineMs - Date.now()) / FADE_DURATION_MS, 0), 1);
  // Hearing is logarithmic, so a linear fade would seem to end abruptly.
  return remainingRatio ** 2;
}
