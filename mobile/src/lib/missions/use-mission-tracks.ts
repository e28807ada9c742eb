import { decodeChunks, sharedPartOf, type MissionTrack, type Segments } from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { useRecords } from '../db/hooks';
import type { LocalStore } from '../db/store';
import { queryKeys } from '../query-client';
import { useSession } from '../session/hooks';
import { heldChunks } from '../tracks/chunk-store';
import {
  DOWNLOADS,
  downloadTrackPoints,
  fetchTrails,
  heldTrackPoints,
  heldTrails,
  keepTrails,
} from './track-downloads';
import { fixesOf, withFixes } from './trail';

/** Points travel apart from records, and nothing announces them. */
const LOOK_AGAIN_MS = 10_000;

export type SharedTrack = Pick<
  MissionTrack,
  'id' | 'assignmentId' | 'ownerId' | 'dogId' | 'role' | 'late'
> & {
  /** Empty while the points are still on the device that recorded them. */
  segments: Segments;
  /** Made from live positions, for a track that has not arrived. */
  standsIn?: true;
};

type Choice = { missionId: string; origin?: { in: MissionTrack['origin'][] } };

async function readTracks(store: LocalStore, choice: Choice): Promise<SharedTrack[]> {
  const downloaded = await heldTrackPoints(store, choice.missionId);
  const tracks: SharedTrack[] = [];
  for (const shared of await store.list('missionTrack', { where: choice, orderBy: 'from' })) {
    const recordedHere = async () =>
      sharedPartOf(decodeChunks(await heldChunks(store, shared.trackId ?? '')), shared);
    tracks.push({ ...shared, segments: downloaded.get(shared.id)?.() ?? (await recordedHere()) });
  }
  return tracks;
}

/** Live positions stand in for a track that never arrived. */
async function trailsWithoutTrack(
  store: LocalStore,
  missionId: string,
  tracks: SharedTrack[],
): Promise<SharedTrack[]> {
  const assignments = await store.list('assignment', { where: { missionId }, orderBy: 'createdAt' });
  const removals = await store.find('missionEvent', { missionId, change: 'trackRemoved' });
  return (await heldTrails(store, missionId))
    .filter(({ userId }) => !removals.some(({ subjectId }) => subjectId === userId))
    .filter(
      ({ userId, role }) =>
        !tracks.some((track) => track.ownerId === userId && track.role === role && track.segments.length > 0),
    )
    .map(({ fixes, ...carrier }) => ({
      id: carrier.key,
      assignmentId: assignments.find(({ memberIds }) => memberIds.includes(carrier.userId ?? ''))?.id ?? null,
      ownerId: carrier.userId,
      dogId: carrier.dogId,
      role: carrier.role,
      late: false,
      standsIn: true,
      segments: withFixes(undefined, carrier, fixesOf(fixes)).segments,
    }));
}

/**
 * A mission's tracks with their points: as last downloaded, and kept up to date while there is a connection.
 * `attachedOnly` leaves out what was shared live, which the command map has as trails.
 */
export function useMissionTracks(missionId: string, { attachedOnly = false } = {}) {
  const session = useSession();
  const { store } = session;
  const choice: Choice = { missionId, origin: attachedOnly ? { in: ['recording', 'file'] } : undefined };
  const wantedIds = useRecords('missionTrack', { where: choice }).data?.map(({ id }) => id);

  const points = useQuery({
    queryKey: queryKeys.server('missionTrackPoints', missionId, wantedIds),
    queryFn: () => downloadTrackPoints(session, missionId, wantedIds!).then(() => true),
    enabled: !!wantedIds,
    refetchInterval: LOOK_AGAIN_MS,
  });
  useQuery({
    queryKey: queryKeys.server('missionTrails', missionId),
    queryFn: async () =>
      keepTrails(store, missionId, (await fetchTrails(session, missionId)).trails).then(() => true),
    enabled: !attachedOnly,
  });
  const held = useQuery({
    queryKey: queryKeys.local(['missionTrack', DOWNLOADS], [choice]),
    async queryFn() {
      const tracks = await readTracks(store, choice);
      return attachedOnly ? tracks : [...tracks, ...(await trailsWithoutTrack(store, missionId, tracks))];
    },
    staleTime: Infinity,
    structuralSharing: false,
  });

  // Tracks that were never downloaded must not pass for ground that nobody searched.
  const nothingHeld = !!held.data?.length && held.data.every(({ segments }) => segments.length === 0);
  return {
    data: nothingHeld && (!points.isSuccess || held.isFetching) ? undefined : held.data,
    error: held.error ?? points.error,
    refetch: () => Promise.all([points.refetch(), held.refetch()]),
  };
}
