import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient, queryKeys } from '../../lib/query-client';
import type { AppSession } from '../../lib/session/app-session';
import { useSession } from '../../lib/session/hooks';
import { fetchTrackerStatus, issueTrackerSecret, revokeTrackerSecret } from '../../lib/trackers/tracker-api';

const statusKey = (trackerId: string) => queryKeys.server('trackerStatus', trackerId);
const secretKey = (trackerId: string) => queryKeys.server('trackerSecret', trackerId);

/** The server keeps only a hash, and the app keeps the secret only in memory. */
async function showSecret(trackerId: string, secret: string | null) {
  queryClient.setQueryData(secretKey(trackerId), secret);
  await queryClient.invalidateQueries({ queryKey: statusKey(trackerId) });
}

export async function renewSecret({ api, sync }: AppSession, trackerId: string) {
  // A new tracker must reach the server first.
  await sync.syncNow();
  await showSecret(trackerId, await issueTrackerSecret(api, trackerId));
}

export async function revokeSecret({ api }: AppSession, trackerId: string) {
  await revokeTrackerSecret(api, trackerId);
  await showSecret(trackerId, null);
}

export function useNetworkTracker(trackerId: string) {
  const { api } = useSession();
  return {
    status: useQuery({ queryKey: statusKey(trackerId), queryFn: () => fetchTrackerStatus(api, trackerId) }),
    secret: useQuery<string | null>({ queryKey: secretKey(trackerId), queryFn: skipToken }).data,
  };
}
