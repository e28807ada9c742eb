import type { Track, Where } from '@bringsel/core';
import { useRecordList } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';

/** The user's own tracks, latest first. */
export function useMyTracks(where: Where<Track> = {}) {
  const { userId } = useSession();
  return useRecordList('track', { where: { ...where, ownerId: userId }, orderBy: 'date', descending: true });
}
