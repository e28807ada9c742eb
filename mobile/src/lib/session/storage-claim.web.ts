import { Refusal } from '@bringsel/core';
import { delay } from 'es-toolkit';
import type { Claim } from './storage-claim';

const NAME = 'bringsel.storage';
/** Covers a reload, where the old page lets go a moment after the new one asks. */
const RELOAD_GRACE_MS = 500;

let claimed = false;

const holdLock = (options: LockOptions) =>
  new Promise<boolean>((resolve) => {
    void navigator.locks.request(NAME, options, (lock) =>
      lock ? new Promise(() => resolve(true)) : resolve(false),
    );
  });

const holdLockIfFree = async () =>
  (await holdLock({ ifAvailable: true })) ||
  delay(RELOAD_GRACE_MS).then(() => holdLock({ ifAvailable: true }));

/** Only one tab can open SQLite. It holds a lock for as long as its page lives, and hands over by reloading. */
export async function claimStorage({ takeOver, beforeHandingOver }: Claim): Promise<boolean> {
  if (claimed) return true;
  if (!isSecureContext) throw new Refusal('needs_https', 'Browsers offer storage only over HTTPS.');

  const tabs = new BroadcastChannel(NAME);
  const granted = takeOver ? holdLock({}) : holdLockIfFree();
  if (takeOver) tabs.postMessage('hand over');

  claimed = await granted;
  if (claimed) tabs.onmessage = () => beforeHandingOver().finally(() => location.reload());
  else tabs.close();
  return claimed;
}
