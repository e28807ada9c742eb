import type { Track } from '@bringsel/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { isOffline } from '../api/client';
import { queryKeys } from '../query-client';
import { useSession } from '../session/hooks';
import { arePointsPending, loadSegments } from './points';

const RETRY_MS = 5_000;
const FORGET_MS = 30_000;

/** A track's points, as a query. It follows a growing track, and keeps trying while the points are out of reach. */
export function useTrackSegments(track: Track | null | undefined) {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.device('trackPoints', track?.id, track?.chunkCount, track?.status),
    queryFn: track ? () => loadSegments(session, track) : skipToken,
    staleTime: Infinity,
    gcTime: FORGET_MS,
    structuralSharing: false,
    placeholderData: (shown, query) => (track && query?.queryKey.includes(track.id) ? shown : undefined),
    refetchInterval: ({ state: { error } }) => (arePointsPending(error) || isOffline(error)) && RETRY_MS,
  });
}
