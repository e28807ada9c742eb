import { boundsOf, isAccurate, localPlane, type Segments } from '../geo';

const BOX = 100;
/** Keeps the path within what a track's record takes, however many segments there are. */
const MAX_VERTICES = 300;
const MIN_STEP = 1.5;

const tenths = (value: number) => Math.round(Math.min(BOX, Math.max(0, value)) * 10) / 10;

/** Evenly spread points of each segment, with its last one where the segment is long enough to show. */
function sampled(segments: Segments): Segments {
  const stride = Math.ceil((2 * segments.reduce((sum, { length }) => sum + length, 0)) / MAX_VERTICES);
  let next = 0;
  return segments.map((segment) => {
    const picked = [];
    for (; next < segment.length; next += stride) picked.push(segment[next]!);
    next -= segment.length;
    return picked.length > 0 ? [...picked, segment.at(-1)!].filter(isAccurate) : [];
  });
}

/** The thumbnail: an SVG path, north up, centred in a box of 100 by 100. */
export function trackShape(segments: Segments): string {
  const lines = sampled(segments);
  const bounds = boundsOf(lines);
  if (!bounds) return '';
  const [west, south, east, north] = bounds;
  const plane = localPlane({ lat: (south + north) / 2, lon: (west + east) / 2 });
  const corner = { lat: north, lon: east };
  const scale = BOX / 2 / Math.max(Math.abs(plane.x(corner)), plane.y(corner), 1);

  let path = '';
  for (const line of lines) {
    let [lastX, lastY] = [Infinity, Infinity];
    line.forEach((point, index) => {
      const [x, y] = [tenths(BOX / 2 + plane.x(point) * scale), tenths(BOX / 2 - plane.y(point) * scale)];
      if (index < line.length - 1 && Math.hypot(x - lastX, y - lastY) < MIN_STEP) return;
      path += `${index === 0 ? 'M' : 'L'}${x} ${y}`;
      [lastX, lastY] = [x, y];
    });
  }
  return path;
}
