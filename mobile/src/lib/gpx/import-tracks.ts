import {
  MAX_GPX_NAME_LENGTH,
  MAX_TRACK_WAYPOINTS,
  Refusal,
  suggestRoles,
  trackFigures,
  waypointsByTrack,
} from '@bringsel/core';
import type { Dog, GpxWaypoint, Segments, Track } from '@bringsel/core';
import { delay, pick, sumBy, words } from 'es-toolkit';
import type { AppSession } from '../session/app-session';
import { saveTrack } from '../tracks/points';
import type { PickedGpx } from './pick-gpx';

const MAX_TRACKS = 1_000;

/** One of a file's tracks, with what the preview shows and what the user has chosen for it. */
export type TrackToImport = ReturnType<typeof trackFigures> &
  Pick<Track, 'id' | 'name' | 'role' | 'dogId'> & {
    segments: Segments;
    alreadyHere: boolean;
    wanted: boolean;
  };

export async function planImport({ store, userId }: AppSession, gpx: PickedGpx): Promise<TrackToImport[]> {
  if (gpx.tracks.length === 0) throw new Refusal('gpx_no_track', 'The file holds waypoints but no track.');
  if (gpx.tracks.length > MAX_TRACKS) {
    throw new Refusal('gpx_too_many_tracks', 'The file holds too many tracks.', {
      details: { limit: MAX_TRACKS },
    });
  }

  const tracks = [];
  for (const track of gpx.tracks) {
    await delay(0);
    const fallback = gpx.tracks.length > 1 ? `${gpx.name} ${tracks.length + 1}` : gpx.name.trim() || 'GPX';
    const name: string = (track.name ?? fallback).slice(0, MAX_GPX_NAME_LENGTH);
    tracks.push({ ...track, ...trackFigures(track.segments), name });
  }

  const roles = suggestRoles(tracks);
  const dogs = await store.find('dog', { ownerUserId: userId, retired: false });
  const alike = await store.find('track', {
    ownerId: userId,
    pointCount: { in: tracks.map(({ pointCount }) => pointCount) },
  });
  return tracks.map((track, index) => {
    const role = roles[index]!;
    const alreadyHere = alike.some(
      ({ pointCount, startedAt, distanceM }) =>
        pointCount === track.pointCount &&
        startedAt === track.startedAt &&
        Math.abs(distanceM - track.distanceM) < 1,
    );
    const dogId = role === 'drone' ? null : likelyDogId(track.name, dogs);
    return { ...track, id: String(index), role, dogId, alreadyHere, wanted: !alreadyHere };
  });
}

/** Collars name their tracks after the dog. */
function likelyDogId(trackName: string, dogs: Dog[]) {
  const spaced = (text: string) => ` ${words(text.toLowerCase()).join(' ')} `;
  const dog = dogs.length === 1 ? dogs[0] : dogs.find(({ name }) => spaced(trackName).includes(spaced(name)));
  return dog?.id ?? null;
}

/** Saves all of the tracks or none. */
export async function importTracks(
  { store }: AppSession,
  tracks: readonly TrackToImport[],
  fileWaypoints: readonly GpxWaypoint[],
  onProgress: (share: number) => void,
): Promise<Track[]> {
  if (fileWaypoints.length > MAX_TRACK_WAYPOINTS) {
    throw new Refusal('gpx_too_many_waypoints', 'The file holds too many waypoints.', {
      details: { limit: MAX_TRACK_WAYPOINTS },
    });
  }
  const waypoints = waypointsByTrack(fileWaypoints, tracks);
  const total = sumBy(tracks, ({ pointCount }) => pointCount);
  return store.transact(async (transaction) => {
    const saved: Track[] = [];
    let done = 0;
    for (const [index, track] of tracks.entries()) {
      const fields = {
        ...pick(track, ['name', 'role', 'dogId']),
        source: 'gpx' as const,
        waypoints: waypoints[index],
      };
      const report = (share: number) => onProgress((done + share * track.pointCount) / total);
      saved.push(await saveTrack(transaction, fields, track.segments, report));
      done += track.pointCount;
    }
    return saved;
  });
}
