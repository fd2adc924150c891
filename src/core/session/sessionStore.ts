import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { getServices } from '@/core/services/registry';

interface SessionState {
  token: string | null;
  accountId: string | null;
  expiresAtMs: number;
}

const SIGNED_OUT: SessionState = { token: null, accountId: null, expiresAtMs: 0 };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

export function decodeSession(token: string): SessionState & { accountId: string } {
  const claims = jwtDecode<{ sub: string; exp: number }>(token);
  return { token, accountId: claims.sub, expiresAtMs: claims.exp * 1000 };
}

/** Restores the stored session even when it has expired: only the server's 401 ends a session. */
export async function restoreSession(): Promise<void> {
  const token = await getServices().tokenStore.readToken();
  useSessionStore.setState(token === null ? SIGNED_OUT : decodeSession(token));
}

export async function saveSession(token: string): Promise<void> {
  await getServices().tokenStore.writeToken(token);
  useSessionStore.setState(decodeSession(token));
}

export async function clearSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await getServices().tokenStore.deleteToken();
}
