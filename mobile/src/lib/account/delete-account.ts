import type { AppSession } from '../session/app-session';
import { signOut } from '../session/lifecycle';

const DELETION_TIMEOUT_MS = 5 * 60_000;

const erasures = new WeakMap<AppSession, Promise<void>>();

/** The device that asked hears of the deletion twice: in the reply and on the socket. */
export function eraseFromDevice(session: AppSession) {
  if (!erasures.has(session)) erasures.set(session, signOut({ evenUnsent: true }));
  return erasures.get(session);
}

export async function deleteAccount(session: AppSession) {
  await session.api.delete('/account', { timeout: DELETION_TIMEOUT_MS });
  await eraseFromDevice(session);
}
