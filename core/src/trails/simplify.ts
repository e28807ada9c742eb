import { localPlane, type LatLon } from '../geo';

/** Longer stretches are halved first, which keeps a zigzag from taking quadratic time. */
const LONGEST_STRETCH = 1_024;

/**
 * Douglas-Peucker: keeps enough of the points that none of the others lies more than `toleranceM` off the line.
 * `thirdAxisM` makes something besides the position count too, such as time.
 */
export function simplifyLine<Point extends LatLon>(
  line: readonly Point[],
  toleranceM: number,
  thirdAxisM: (point: Point) => number = () => 0,
): Point[] {
  if (line.length < 3) return [...line];
  const plane = localPlane(line[0]!);
  const [xs, ys, zs] = [line.map(plane.x), line.map(plane.y), line.map(thirdAxisM)];

  function farthestBetween(from: number, to: number): number | null {
    const [dx, dy, dz] = [xs[to]! - xs[from]!, ys[to]! - ys[from]!, zs[to]! - zs[from]!];
    const lengthSquared = dx * dx + dy * dy + dz * dz || 1;
    let farthest = null;
    let worstSquared = toleranceM ** 2;
    for (let index = from + 1; index < to; index++) {
      const x = xs[index]! - xs[from]!;
      const y = ys[index]! - ys[from]!;
      const z = zs[index]! - zs[from]!;
      const share = Math.max(0, Math.min(1, (x * dx + y * dy + z * dz) / lengthSquared));
      const offSquared = (x - share * dx) ** 2 + (y - share * dy) ** 2 + (z - share * dz) ** 2;
      if (offSquared <= worstSquared) continue;
      farthest = index;
      worstSquared = offSquared;
    }
    return farthest;
  }

  const kept = [0];
  const ahead = [line.length - 1];
  while (ahead.length > 0) {
    const [from, to] = [kept.at(-1)!, ahead.at(-1)!];
    const farthest = farthestBetween(from, to);
    if (farthest === null) kept.push(ahead.pop()!);
    else ahead.push(to - from > LONGEST_STRETCH ? (from + to) >> 1 : farthest);
  }
  return kept.map((index) => line[index]!);
}
