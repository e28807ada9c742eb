import type { LatLon, Segments, TrackPoint } from './points';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const USABLE_ACCURACY_M = 50;

export const isAccurate = ({ acc }: Pick<TrackPoint, 'acc'>) => acc === null || acc <= USABLE_ACCURACY_M;

export function haversineM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north * north + shrink * east * east)));
}

/** Clockwise from true north, from 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const turn = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(Math.sin(turn) * Math.cos(toLat), north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Inaccurate points are stepped over, and the jump between segments adds nothing. */
export function trackDistanceM(segments: Segments): number {
  let total = 0;
  for (const segment of segments) {
    let previous: TrackPoint | undefined;
    for (const point of segment) {
      if (!isAccurate(point)) continue;
      if (previous) total += haversineM(previous, point);
      previous = point;
    }
  }
  return total;
}
