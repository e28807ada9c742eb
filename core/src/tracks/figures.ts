import { sumBy } from 'es-toolkit';
import { isAccurate, trackDistanceM, type Segments } from '../geo';
import { trackShape } from './shape';

const MAX_DURATION_S = 2 ** 31 - 1;

/** Both ends count. An open one is null. */
export type TimeWindow = { from: number | null; to: number | null };

export const countPoints = (segments: Segments) => sumBy(segments, (segment) => segment.length);

/** The earliest and latest time, which in an imported file need not be the first and last. */
export function timeRangeOf(segments: Segments): { from: number; to: number } | null {
  let [from, to] = [Infinity, -Infinity];
  for (const segment of segments) {
    for (const { t } of segment) {
      if (t === null) continue;
      if (t < from) from = t;
      if (t > to) to = t;
    }
  }
  return from <= to ? { from, to } : null;
}

export const isInWindow = (t: number | null, { from, to }: TimeWindow) =>
  t !== null && t >= (from ?? t) && t <= (to ?? t);

/** The points that were taken in the window. One without a time is in no window. */
export const segmentsInWindow = (segments: Segments, window: TimeWindow): Segments =>
  segments
    .map((segment) => segment.filter(({ t }) => isInWindow(t, window)))
    .filter((segment) => segment.length > 0);

function startOf(segments: Segments) {
  const first = segments.find((segment) => segment.some(isAccurate))?.find(isAccurate) ?? segments[0]?.[0];
  return first ? { lat: first.lat, lon: first.lon } : null;
}

/** What a track's record says of its points. The time between two segments is a pause. */
export function trackFigures(segments: Segments) {
  const whole = timeRangeOf(segments);
  const movingMs = sumBy(segments, (segment) => {
    const range = timeRangeOf([segment]);
    return range ? range.to - range.from : 0;
  });
  return {
    startedAt: whole?.from ?? null,
    endedAt: whole?.to ?? null,
    durationS: Math.min(Math.round(movingMs / 1000), MAX_DURATION_S),
    start: startOf(segments),
    distanceM: trackDistanceM(segments),
    pointCount: countPoints(segments),
    shape: trackShape(segments),
  };
}

/** For a track that is saved whole. Pass its points as they read back from the chunks, so that a copy's figures match. */
export const wholeTrackFields = (stored: Segments, chunkCount: number) => ({
  ...trackFigures(stored),
  chunkCount,
  status: 'finished' as const,
  trackerId: null,
  trackerWindows: [],
});
