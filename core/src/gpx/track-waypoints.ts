import { clamp, minBy } from 'es-toolkit';
import { boundsOf, type Segments } from '../geo';
import { MARK_KINDS, type Track, type TrackWaypoint } from '../records';
import type { GpxWaypoint } from './gpx';

export const MAX_GPX_NAME_LENGTH = 200;

type Walked = Pick<Track, 'startedAt' | 'endedAt'> & { segments: Segments };

/** GPX ties no waypoint to a track. Each goes to one that was under way at its time, or else to the nearest. */
export function waypointsByTrack(
  waypoints: readonly GpxWaypoint[],
  tracks: readonly Walked[],
): TrackWaypoint[][] {
  const homes = tracks.map((track) => ({
    ...track,
    bounds: boundsOf(track.segments)!,
    waypoints: [] as TrackWaypoint[],
  }));
  for (const { lat, lon, name, t = null, type } of waypoints) {
    const underWay = homes.filter(
      ({ startedAt, endedAt }) => t && startedAt && startedAt <= t && t <= endedAt!,
    );
    const home = minBy(underWay.length > 0 ? underWay : homes, ({ bounds: [west, south, east, north] }) =>
      Math.hypot(lon - clamp(lon, west, east), lat - clamp(lat, south, north)),
    );
    const mark = MARK_KINDS.find((kind) => kind === type) ?? null;
    home?.waypoints.push({
      lat,
      lon,
      t,
      mark,
      name: mark ? null : (name?.slice(0, MAX_GPX_NAME_LENGTH) ?? null),
    });
  }
  return homes.map((home) => home.waypoints);
}
