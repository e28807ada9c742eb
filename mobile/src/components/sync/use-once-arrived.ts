import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFirstSyncPending, useSyncStatus } from '../../lib/sync/hooks';

/** On a new device, an empty list may only mean that it has not arrived. It then counts as still loading. */
export function useOnceArrived<Query extends { data: readonly unknown[] | null | undefined }>(query: Query) {
  const neverPulled = !useRecord('user', useSession().userId).data;
  const pulling = useSyncStatus(({ progress }) => progress !== null);
  const filling = useFirstSyncPending() && (neverPulled || pulling);
  return filling && query.data?.length === 0 ? { ...query, data: undefined } : query;
}
