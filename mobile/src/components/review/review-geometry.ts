import { boundsOf, haversineM, pointOfEvent, type LatLon } from '@bringsel/core';
import { groupBy } from 'es-toolkit';
import { missionPoints } from '../missions/mission-ground';
import type { DrawnArea } from '../planner/area-overlays';
import type { Review } from './use-review';

/** The entries that have a position and still stand, numbered in the order of the log. */
export const placedEntries = (entries: Review['entries']) =>
  entries
    .filter((entry) => !entry.corrected && pointOfEvent(entry))
    .map((entry, index) => ({ entry, at: pointOfEvent(entry)!, number: index + 1 }));

/** An indication and its find lie at the same spot, where one number would hide the other. */
export function bySpot(placed: ReturnType<typeof placedEntries>, withinM: number) {
  const firstNear = (at: LatLon) => placed.findIndex((other) => haversineM(other.at, at) <= withinM);
  return Object.values(groupBy(placed, ({ at }) => firstNear(at)));
}

export const assignedAreas = (assignments: Review['assignments'], selectedId?: string | null): DrawnArea[] =>
  assignments.flatMap(({ id, name, areaPolygon: polygon }) =>
    polygon ? { id, name, polygon, selected: id === selectedId } : [],
  );

export const groundOf = (assignments: Review['assignments'], tracks: Review['tracks']) => [
  ...assignments.map(({ areaPolygon }) => areaPolygon ?? []),
  ...tracks.flatMap(({ drawn }) => drawn),
];

export const missionBounds = ({
  mission,
  assignments,
  tracks,
  entries,
}: Pick<Review, 'mission' | 'assignments' | 'tracks' | 'entries'>) =>
  boundsOf([
    ...groundOf(assignments, tracks),
    missionPoints(mission),
    placedEntries(entries).map(({ at }) => at),
  ]);
