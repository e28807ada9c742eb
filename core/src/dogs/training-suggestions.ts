import type { Track, TrainingRecord } from '../records';

const MINUTE_MS = 60_000;
const LONGEST_TRAIL_AGE_MIN = 60 * 24 * 60;

type FromTracks = Partial<Pick<TrainingRecord, 'date' | 'dogId' | 'durationMin' | 'trailAgeMin' | 'type'>>;

/** What a training's tracks tell of it. Whatever they do not tell is left out. */
export function factsFromTracks(tracks: readonly Track[]): FromTracks {
  const laid = tracks.find(({ role }) => role === 'runner');
  const worked = tracks.find(({ role }) => role === 'dog') ?? tracks.find(({ role }) => role !== 'runner');
  const startedAt = worked?.startedAt ?? laid?.startedAt;
  const dogId = worked?.dogId ?? tracks.find((track) => track.dogId)?.dogId;

  const facts: FromTracks = {};
  if (startedAt) facts.date = startedAt;
  if (dogId) facts.dogId = dogId;
  if (worked?.durationS) facts.durationMin = Math.max(1, Math.round(worked.durationS / 60));
  if (worked?.role === 'drone') facts.type = 'drone';
  if (laid) facts.type = 'mantrailing';
  if (laid?.startedAt && worked?.startedAt) {
    const age = Math.round((worked.startedAt - laid.startedAt) / MINUTE_MS);
    if (age >= 0 && age <= LONGEST_TRAIL_AGE_MIN) facts.trailAgeMin = age;
  }
  return facts;
}

type Tally = Partial<Pick<TrainingRecord, 'hidesPlaced' | 'hidesFound' | 'falseAlerts'>>;

/** A blank area that the dog clears without an alert is a success. Null while the tally says too little. */
export function resultFromTally({
  hidesPlaced,
  hidesFound,
  falseAlerts,
}: Tally): TrainingRecord['result'] | null {
  if (hidesPlaced === 0) return falseAlerts ? 'fail' : 'success';
  if (!hidesPlaced || typeof hidesFound !== 'number') return null;
  if (hidesFound === 0) return 'fail';
  return hidesFound >= hidesPlaced && !falseAlerts ? 'success' : 'partial';
}
