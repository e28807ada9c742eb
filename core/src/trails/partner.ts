import { sortBy } from 'es-toolkit';
import { haversineM } from '../geo';
import type { Track } from '../records';

/** A dog is set on a trail within about this of where the runner began. */
const SAME_START_M = 250;
/** Two devices' clocks may differ by this. */
const CLOCK_SLACK_MS = 60_000;

type Start = Pick<Track, 'start' | 'startedAt'>;

/** From the runner's start to the dog's. Null without times, or if the dog went first. */
export function trailAgeS(runner: Start, dog: Start): number | null {
  if (runner.startedAt === null || dog.startedAt === null) return null;
  const ageMs = dog.startedAt - runner.startedAt;
  return ageMs < -CLOCK_SLACK_MS ? null : Math.max(0, ageMs) / 1000;
}

export const startTogether = (one: Start, other: Start) =>
  !!one.start && !!other.start && haversineM(one.start, other.start) <= SAME_START_M;

/** The candidates that may be the other half of `track`'s trail, likeliest first. */
export function likelyPartners<Candidate extends Track>(
  track: Track,
  candidates: readonly Candidate[],
  idsInSameTraining: readonly string[] = [],
): Candidate[] {
  const pairs = candidates.map((other) => ({
    other,
    linked:
      other.partnerTrackId === track.id ||
      track.partnerTrackId === other.id ||
      idsInSameTraining.includes(other.id),
    ageS: track.role === 'runner' ? trailAgeS(track, other) : trailAgeS(other, track),
    untimed: track.startedAt === null || other.startedAt === null,
  }));
  const possible = pairs.filter(
    ({ other, linked, ageS, untimed }) =>
      linked || (startTogether(track, other) && (untimed || ageS !== null)),
  );
  return sortBy(possible, [
    ({ linked }) => Number(!linked),
    ({ other }) => Number(other.role === 'handler'),
    ({ ageS }) => ageS ?? Infinity,
  ]).map(({ other }) => other);
}
