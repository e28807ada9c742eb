/** Metres east and north of the ground's centre. */
export type Spot = [east: number, north: number];

/** Reads "0,0 10,20", as in SVG. */
export const spots = (text: string) => text.split(' ').map((pair) => pair.split(',').map(Number) as Spot);

/** A Catmull-Rom spline through the spots. */
export function curve(through: Spot[], { closed = false, stepM = 15 } = {}): Spot[] {
  const count = through.length;
  const at = (index: number) =>
    through[closed ? (index + count) % count : Math.max(0, Math.min(count - 1, index))]!;
  const line: Spot[] = [];
  for (let index = 0; index < (closed ? count : count - 1); index++) {
    const [a, b, c, d] = [at(index - 1), at(index), at(index + 1), at(index + 2)];
    const steps = Math.ceil(Math.hypot(c[0] - b[0], c[1] - b[1]) / stepM);
    for (let step = 0; step < steps; step++) {
      const t = step / steps;
      const along = (axis: 0 | 1) =>
        b[axis] +
        0.5 * t * (c[axis] - a[axis]) +
        0.5 * t ** 2 * (2 * a[axis] - 5 * b[axis] + 4 * c[axis] - d[axis]) +
        0.5 * t ** 3 * (3 * b[axis] - a[axis] - 3 * c[axis] + d[axis]);
      line.push([along(0), along(1)]);
    }
  }
  return [...line, at(closed ? 0 : count - 1)];
}

/** Looks random, from 0 to 1, and is always the same for the same arguments. */
export const chance = (one: number, other: number) =>
  Math.abs(Math.sin(one * 12.9898 + other * 78.233) * 43_758.5453) % 1;

/** To the nearest of the spots. */
export function distanceTo(others: Spot[], [east, north]: Spot) {
  let least = Infinity;
  for (const other of others) least = Math.min(least, (other[0] - east) ** 2 + (other[1] - north) ** 2);
  return Math.sqrt(least);
}

/** Adds small bends, as nature does. Lines that meet still meet. */
export const meander = (line: Spot[], byM: number) =>
  line.map(([east, north]): Spot => [
    east + byM * Math.sin(north / 37 + 2 * Math.sin(east / 113)),
    north + byM * Math.sin(east / 43 + 2 * Math.sin(north / 97)),
  ]);

/** An uneven oval. */
export function blob([east, north]: Spot, widthM: number, heightM: number, unevenness = 0.22): Spot[] {
  const outline = Array.from({ length: 13 }, (_, index): Spot => {
    const angle = (2 * Math.PI * index) / 13;
    const stretch = 1 + unevenness * (2 * chance(east + index, north) - 1);
    return [east + stretch * widthM * Math.cos(angle), north + stretch * heightM * Math.sin(angle)];
  });
  return curve(outline, { closed: true });
}
