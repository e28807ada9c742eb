import type { LatLon, Segments, TrackPoint } from '../geo';
import { pointBetween } from './point-between';

/** How many points lie at or before `t`. One without a time goes with the point before it. */
function countUntil(segment: readonly TrackPoint[], t: number): number {
  let low = 0;
  let high = segment.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    let timed = middle;
    while (timed > low && segment[timed]!.t === null) timed--;
    if ((segment[timed]!.t ?? t) <= t) low = middle + 1;
    else high = timed;
  }
  return low;
}

/** Where the track was at `t`: null before its first time, and its last position in a pause and after its end. */
export function positionAt(segments: Segments, t: number): LatLon | null {
  for (let index = segments.length - 1; index >= 0; index--) {
    const segment = segments[index]!;
    const count = countUntil(segment, t);
    const [last, next] = [segment[count - 1], segment[count]];
    if (!last || last.t === null) continue;
    if (!next?.t) return { lat: last.lat, lon: last.lon };
    return pointBetween(last, next, (t - last.t) / (next.t - last.t));
  }
  return null;
}

/** The part of the track that had been walked by `t`. A track without times is there all along. */
export function segmentsUntil(segments: Segments, t: number): Segments {
  return segments.flatMap((segment) => {
    const count = countUntil(segment, t);
    if (count === 0) return [];
    return [count === segment.length ? segment : segment.slice(0, count)];
  });
}
