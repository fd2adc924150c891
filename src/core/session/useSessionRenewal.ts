import { useQuery } from '@tanstack/react-query';

import { refreshSession } from '@/core/api/generated';

import { saveSession, useSessionStore } from './sessionStore';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A session lasts 90 days, so this renews it at most once a day. */
const RENEWAL_THRESHOLD_MS = 89 * DAY_MS;

async function renewSessionIfDue(): Promise<null> {
  if (useSessionStore.getState().expiresAtMs - Date.now() < RENEWAL_THRESHOLD_MS) {
    const { token } = await refreshSession();
    await saveSession(token);
  }
  return null;
}

/** Renews the session on start, on return to the foreground and on reconnection. */
export function useSessionRenewal(): void {
  useQuery({ queryKey: ['sessionRenewal'], queryFn: renewSessionIfDue });
}
