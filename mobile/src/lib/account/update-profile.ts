import type { User } from '@bringsel/core';
import type { AppSession } from '../session/app-session';

export async function updateProfile({ store, sync, userId }: AppSession, patch: Partial<User>) {
  // Right after signing in, the record is still on its way.
  if (!(await store.get('user', userId))) await sync.syncNow();
  await store.update('user', userId, patch);
}
