import { haversineM, trackDistanceM, type LatLon, type Segments } from '../geo';
import { timeRangeOf } from '../tracks';
import { positionAt } from './replay';

export type JointReplay = {
  /** That of the slowest. Null if a track has no times, and then each moves by the share of its length. */
  durationMs: number | null;
  /** `share` runs from 0 to 1. */
  positionsAt(share: number): LatLon[];
};

function timedByLength(segments: Segments): Segments {
  const lengthM = trackDistanceM(segments) || 1;
  let goneM = 0;
  return segments.map((segment) =>
    segment.map((point, index) => ({
      ...point,
      t: (goneM += haversineM(segment[index - 1] ?? point, point)) / lengthM,
    })),
  );
}

/** Lets tracks that were walked hours apart set off at the same moment. */
export function replayTogether(tracks: readonly Segments[]): JointReplay {
  const spans = tracks.map(timeRangeOf);
  const durations = spans.map((span) => (span ? span.to - span.from : 0));
  const durationMs = Math.min(...durations) > 0 ? Math.max(...durations) : null;
  const walks = durationMs ? tracks : tracks.map(timedByLength);
  return {
    durationMs,
    positionsAt: (share) =>
      walks.map(
        (walk, index) =>
          positionAt(walk, durationMs ? spans[index]!.from + share * durationMs : share) ?? walk[0]![0]!,
      ),
  };
}
