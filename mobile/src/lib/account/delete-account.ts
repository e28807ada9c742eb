import type { AppSession } from '../session/app-session';
import { eraseDeletedAccount } from '../session/lifecycle';

const DELETION_TIMEOUT_MS = 5 * 60_000;

export async function deleteAccount(session: AppSession) {
  await session.api.delete('/account', { timeout: DELETION_TIMEOUT_MS });
  await eraseDeletedAccount(session);
}
