import { boundsOf, localPlane, type LatLon } from '../geo';

export type FlatPoint = { x: number; y: number };

/** An outline in metres east and north of its middle. */
export function flattenRing(outline: readonly LatLon[]) {
  const [west, south, east, north] = boundsOf([outline]) ?? [0, 0, 0, 0];
  const plane = localPlane({ lat: (south + north) / 2, lon: (west + east) / 2 });
  return { plane, ring: outline.map((at): FlatPoint => ({ x: plane.x(at), y: plane.y(at) })) };
}

export function extentOf(ring: readonly FlatPoint[], axis: keyof FlatPoint) {
  let min = ring[0]?.[axis] ?? 0;
  let max = min;
  for (const point of ring) {
    min = Math.min(min, point[axis]);
    max = Math.max(max, point[axis]);
  }
  return { min, length: max - min };
}

/**
 * Where each of `count` evenly spaced horizontal lines meets the ring, from left to right.
 * A line is inside from the first crossing to the second, from the third to the fourth, and so on.
 */
export function crossingsOf(ring: readonly FlatPoint[], firstY: number, step: number, count: number) {
  const lines = Array.from({ length: count }, (): number[] => []);
  // Taking edges from left to right leaves each line almost sorted, so that inserting is cheap.
  const edges = ring
    .map((from, index) => ({ from, to: ring[(index + 1) % ring.length]! }))
    .sort((one, other) => one.from.x + one.to.x - other.from.x - other.to.x);

  for (const { from, to } of edges) {
    const start = Math.max(0, Math.ceil((Math.min(from.y, to.y) - firstY) / step));
    const end = Math.min(count, Math.ceil((Math.max(from.y, to.y) - firstY) / step));
    const slope = (to.x - from.x) / (to.y - from.y);
    for (let line = start; line < end; line++) {
      const crossings = lines[line]!;
      const x = from.x + (firstY + line * step - from.y) * slope;
      let place = crossings.length;
      for (; place > 0 && crossings[place - 1]! > x; place--) crossings[place] = crossings[place - 1]!;
      crossings[place] = x;
    }
  }
  return lines;
}
