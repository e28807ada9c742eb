import type { FlatPoint } from '../planning/flat-ring';

// Headings, clockwise from north.
const STEP_X = [0, 1, 0, -1];
const STEP_Y = [1, 0, -1, 0];
const NORTH = 0;
const SOUTH = 2;

/**
 * The outlines of the filled cells, as polygons: an outer ring, then its holes.
 * `cells` holds rows of `width`, and its outermost cells must be empty.
 */
export function traceOutlines(cells: Uint8Array, width: number): FlatPoint[][][] {
  const offsets = [width, 1, -width, -1];
  const polygons: FlatPoint[][][] = [];
  /** For each traced edge between two cells of a row, by the eastern cell: the polygon that it bounds. */
  const owners = new Map<number, FlatPoint[][]>();

  /** Walks from filled cell to filled cell with empty ground on the left hand. */
  function trace(startCell: number, startHeading: number, polygon: FlatPoint[][]) {
    const ring: FlatPoint[] = [];
    let cell = startCell;
    let heading = startHeading;
    do {
      const leftward = (heading + 3) % 4;
      ring.push({
        x: (cell % width) + STEP_X[leftward]! / 2,
        y: Math.floor(cell / width) + STEP_Y[leftward]! / 2,
      });
      if (heading === NORTH) owners.set(cell, polygon);
      if (heading === SOUTH) owners.set(cell + 1, polygon);

      const ahead = cell + offsets[heading]!;
      const aheadLeft = ahead + offsets[leftward]!;
      if (!cells[ahead]) heading = (heading + 1) % 4;
      else if (!cells[aheadLeft]) cell = ahead;
      else [cell, heading] = [aheadLeft, leftward];
    } while (cell !== startCell || heading !== startHeading);
    polygon.push(ring);
    return polygon;
  }

  // An untraced edge where a run begins belongs to a new polygon, and one where it ends to a hole in the run's polygon.
  for (let begin = cells.indexOf(1); begin >= 0;) {
    const end = cells.indexOf(0, begin);
    if (!owners.has(begin)) polygons.push(trace(begin, NORTH, []));
    if (!owners.has(end)) trace(end - 1, SOUTH, owners.get(begin)!);
    begin = cells.indexOf(1, end);
  }
  return polygons;
}

/** Evens out the stair steps of a traced ring. */
export const smoothRing = (ring: FlatPoint[]): FlatPoint[] =>
  ring.map((point, index) => {
    const before = ring[(index + ring.length - 1) % ring.length]!;
    const after = ring[(index + 1) % ring.length]!;
    return { x: (before.x + 2 * point.x + after.x) / 4, y: (before.y + 2 * point.y + after.y) / 4 };
  });
