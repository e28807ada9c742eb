import type { Track } from '@bringsel/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { isOffline } from '../api/client';
import { queryKeys } from '../query-client';
import { useSession } from '../session/hooks';
import { arePointsPending, fetchNewChunks, loadSegments } from './points';

const RETRY_MS = 5_000;
const FORGET_MS = 30_000;
/** A recording device does not announce each chunk in the track's record. */
const LOOK_FOR_MORE_MS = 30_000;

/** A track's points, as a query. It follows a growing track, and keeps trying while the points are out of reach. */
export function useTrackSegments(track: Track | null | undefined) {
  const session = useSession();
  const { data: heldCount } = useQuery({
    queryKey: queryKeys.server('newChunks', track?.id),
    queryFn:
      track?.status === 'recording' && !track.trackerId ? () => fetchNewChunks(session, track) : skipToken,
    refetchInterval: LOOK_FOR_MORE_MS,
  });
  return useQuery({
    queryKey: queryKeys.device('trackPoints', track?.id, track?.chunkCount, track?.status, heldCount),
    queryFn: track ? () => loadSegments(session, track) : skipToken,
    staleTime: Infinity,
    gcTime: FORGET_MS,
    structuralSharing: false,
    placeholderData: (shown, query) => (track && query?.queryKey.includes(track.id) ? shown : undefined),
    refetchInterval: ({ state: { error } }) => (arePointsPending(error) || isOffline(error)) && RETRY_MS,
  });
}
