import { localPlane, type LatLon, type TrackPoint } from '@bringsel/core';
import { seededRandom } from './sample';

export type WalkOptions = {
  /** Epoch milliseconds. */
  startAt: number;
  /** The same seed gives the same walk. */
  seed: number;
  /** Metres a second along the route. */
  speed?: number;
  /** How far the walker strays to either side: about 2 for a person, 8 for a trailing dog, 25 for an area dog. */
  wanderM?: number;
  intervalS?: number;
};

const GROUND_LEVEL_M = 110;

/** A smooth curve between -1 and 1 that turns about once in `wavelength`. */
function meander(random: () => number, wavelength: number) {
  const waves = [1.9, 1, 0.37].map((scale) => ({
    length: wavelength * scale * (0.8 + random() * 0.4),
    phase: random(),
    weight: scale < 1 ? 0.2 : 0.4,
  }));
  return (along: number) =>
    waves.reduce(
      (sum, { length, phase, weight }) => sum + weight * Math.sin(2 * Math.PI * (along / length + phase)),
      0,
    );
}

/** The fixes of someone who follows `route` from its first point to its last, as a GPS receiver would see them. */
export function walkAlong(
  route: readonly LatLon[],
  { startAt, seed, speed = 1.2, wanderM = 2, intervalS = 3 }: WalkOptions,
): TrackPoint[] {
  const random = seededRandom(seed);
  const plane = localPlane(route[0]!);
  const [east, north] = [meander(random, 40 + wanderM * 2), meander(random, 40 + wanderM * 2)];
  const [pace, hills, sky] = [meander(random, 150), meander(random, 900), meander(random, 200)];
  const points: TrackPoint[] = [];

  function addFix(x: number, y: number, walkedM: number, strayM: number) {
    const jitter = () => (random() - 0.5) * 0.8;
    points.push({
      ...plane.toLatLon(x + east(walkedM) * strayM + jitter(), y + north(walkedM) * strayM + jitter()),
      ele: Math.round(GROUND_LEVEL_M + hills(walkedM) * 9),
      t: Math.round(startAt + points.length * intervalS * 1000),
      acc: Math.round(6 + sky(walkedM) * 3),
    });
  }

  const legs = route.slice(1).map((to, index) => {
    const [x, y] = [plane.x(route[index]!), plane.y(route[index]!)];
    const [dx, dy] = [plane.x(to) - x, plane.y(to) - y];
    return { x, y, dx, dy, lengthM: Math.hypot(dx, dy) };
  });
  const totalM = legs.reduce((sum, { lengthM }) => sum + lengthM, 0);
  let [walkedM, legStartM] = [0, 0];
  for (const { x, y, dx, dy, lengthM } of legs) {
    while (walkedM < legStartM + lengthM) {
      const share = (walkedM - legStartM) / lengthM;
      // Everyone starts and ends on the route.
      const strayM = Math.min(wanderM, 1 + Math.min(walkedM, totalM - walkedM) / 2);
      addFix(x + dx * share, y + dy * share, walkedM, strayM);
      walkedM += speed * intervalS * (1 + pace(walkedM) * 0.35);
    }
    legStartM += lengthM;
  }
  addFix(plane.x(route.at(-1)!), plane.y(route.at(-1)!), totalM, 1);
  return points;
}

/** A route up and down a polygon in lanes `spacingM` apart. `share` below 1 stops part of the way. */
export function sweepRoute(area: readonly LatLon[], spacingM: number, share = 1): LatLon[] {
  const plane = localPlane(area[0]!);
  const corners = area.map((corner) => ({ x: plane.x(corner), y: plane.y(corner) }));
  const west = Math.min(...corners.map(({ x }) => x));
  const east = Math.max(...corners.map(({ x }) => x));
  const route: LatLon[] = [];
  for (
    let x = west + Math.min(spacingM, (east - west) * share) / 2;
    x < west + (east - west) * share;
    x += spacingM
  ) {
    const crossings = corners.flatMap((from, index) => {
      const to = corners[(index + 1) % corners.length]!;
      return from.x < x === to.x < x ? [] : [from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x)];
    });
    const [south, north] = [Math.min(...crossings), Math.max(...crossings)];
    const inset = Math.min(spacingM, north - south) / 4;
    const lane = [plane.toLatLon(x, south + inset), plane.toLatLon(x, north - inset)];
    route.push(...(route.length % 4 === 0 ? lane : lane.reverse()));
  }
  return route;
}

/** The fixes of someone who searches a polygon lane by lane. */
export const sweepArea = (
  area: readonly LatLon[],
  { spacingM = 50, share, ...walk }: WalkOptions & { spacingM?: number; share?: number },
) => walkAlong(sweepRoute(area, spacingM, share), walk);
