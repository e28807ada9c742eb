import { chunk, maxBy } from 'es-toolkit';
import { z } from 'zod';
import { bearingDeg, haversineM, type LatLon } from '../geo';
import { field } from '../records/fields';
import { crossingsOf, extentOf, flattenRing, type FlatPoint } from './flat-ring';

export const MAX_VERTICES = 500;
const MAX_AREA_WIDTH_M = 200_000;
const MIN_AREA_M2 = 1;

/** Positive if `point` lies to the left of the way from `from` to `to`. */
const sideOf = (from: FlatPoint, to: FlatPoint, point: FlatPoint) =>
  (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);

function ringAreaM2(ring: FlatPoint[]) {
  let doubled = 0;
  for (let index = 2; index < ring.length; index++)
    doubled += sideOf(ring[0]!, ring[index - 1]!, ring[index]!);
  return Math.abs(doubled) / 2;
}

export const polygonAreaM2 = (polygon: readonly LatLon[]) => ringAreaM2(flattenRing(polygon).ring);

/** A place for the name that lies inside the area, even where its middle does not. */
export function labelPointOf(polygon: readonly LatLon[]): LatLon {
  const { plane, ring } = flattenRing(polygon);
  const spans = chunk(crossingsOf(ring, 0, 1, 1)[0]!, 2);
  const [from = 0, to = 0] = maxBy(spans, ([left, right]) => right! - left!) ?? [];
  return plane.toLatLon((from + to) / 2, 0);
}

/** The direction of the longest side, from 0 to 179°. Lanes that follow it need few turns. */
export function directionAlong(polygon: readonly LatLon[]): number {
  const sides = polygon.map((from, index) => [from, polygon[(index + 1) % polygon.length]!] as const);
  return Math.round(bearingDeg(...maxBy(sides, (side) => haversineM(...side))!)) % 180;
}

/** Touching counts, because an outline can pass through itself at a corner. Repeated corners do not. */
function crossesItself(ring: FlatPoint[]): boolean {
  const edges = ring
    .map((from, index) => ({ from, to: ring[(index + 1) % ring.length]! }))
    .filter(({ from, to }) => from.x !== to.x || from.y !== to.y)
    .map(({ from, to }, place) => ({
      from,
      to,
      place,
      left: Math.min(from.x, to.x),
      right: Math.max(from.x, to.x),
      bottom: Math.min(from.y, to.y),
      top: Math.max(from.y, to.y),
    }))
    .sort((one, other) => one.left - other.left);

  return edges.some((one, index) => {
    for (let next = index + 1; next < edges.length && edges[next]!.left <= one.right; next++) {
      const other = edges[next]!;
      const apart = Math.abs(one.place - other.place);
      if (apart === 1 || apart === edges.length - 1 || other.bottom > one.top || other.top < one.bottom)
        continue;
      if (
        sideOf(one.from, one.to, other.from) * sideOf(one.from, one.to, other.to) <= 0 &&
        sideOf(other.from, other.to, one.from) * sideOf(other.from, other.to, one.to) <= 0
      ) {
        return true;
      }
    }
    return false;
  });
}

/** The refusal code for an outline that cannot be a search area, or null for one that can. */
export function polygonProblem(polygon: readonly LatLon[]) {
  if (polygon.length < 3) return 'area_too_few_corners';
  if (polygon.length > MAX_VERTICES) return 'too_many_corners';
  const { ring } = flattenRing(polygon);
  if (Math.max(extentOf(ring, 'x').length, extentOf(ring, 'y').length) > MAX_AREA_WIDTH_M)
    return 'area_too_wide';
  if (crossesItself(ring)) return 'area_crosses_itself';
  return ringAreaM2(ring) < MIN_AREA_M2 ? 'area_empty' : null;
}

/** The corners in order. The last one joins the first by itself. */
export const polygonSchema = z.array(field.latLon()).superRefine((polygon, context) => {
  const problem = polygonProblem(polygon);
  if (problem) context.addIssue({ code: 'custom', message: problem });
});
