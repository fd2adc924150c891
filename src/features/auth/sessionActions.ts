import { deleteSession, type Session } from '@/core/api/generated';
import { claimDeviceData, eraseAccountData } from '@/core/session/accountData';
import { clearSession, decodeSession, saveSession } from '@/core/session/sessionStore';

export async function startSession({ token }: Session): Promise<void> {
  await claimDeviceData(decodeSession(token).accountId);
  await saveSession(token);
}

/** Removes the session and the family's data from this device. */
export async function endLocalSession(): Promise<void> {
  await clearSession();
  await eraseAccountData();
}

/** Signs out on this device even when the server cannot be reached to revoke the session. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([deleteSession()]);
  await endLocalSession();
}
