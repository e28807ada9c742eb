import type { RecordType } from '@bringsel/core';
import { feelWarning } from '../../lib/haptics';
import { useSession } from '../../lib/session/hooks';
import { showToast } from '../ui';

/** Deletes a record at once, and offers Undo in a toast that says `message`. */
export function useRemove() {
  const { store } = useSession();
  return async (type: RecordType, id: string, message: string) => {
    const removal = await store.remove(type, id);
    feelWarning();
    showToast(message, () => store.restore(removal));
  };
}
