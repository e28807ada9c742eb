import { isAccurate, type Segments } from '../geo';
import { Refusal } from '../refusal';

const dropEmpty = (segments: Segments) => segments.filter((segment) => segment.length > 0);

/** Drops empty segments, and refuses a track that has no others. */
export function filledSegments(segments: Segments): Segments {
  const filled = dropEmpty(segments);
  if (filled.length === 0) throw new Refusal('track_without_points', 'The track has no points.');
  return filled;
}

/** Leaves out the fixes that do not count toward distance, unless there are no better ones. */
export function usableSegments(segments: Segments): Segments {
  const accurate = dropEmpty(segments.map((segment) => segment.filter(isAccurate)));
  return accurate.length > 0 ? accurate : dropEmpty(segments);
}
