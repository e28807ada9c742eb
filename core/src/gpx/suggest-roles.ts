import type { Track, TrackRole } from '../records';
import { startTogether } from '../trails';
import type { GpxTrack } from './gpx';

/** In this order, because "dog handler" and "Hundeführer" also hold the word for dog. */
const ROLE_WORDS: [TrackRole, RegExp][] = [
  ['handler', /handler|f(ü|ue)hrer|\bhf\b/i],
  ['drone', /\b(drone|drohne|uav|dji|mavic)/i],
  ['dog', /\b(dog|k-?9)|hund(\b|e(?!rt))/i],
  ['runner', /runner|(trail|track) ?layer|subject|victim|l(ä|ae)ufer|leger|versteck|figurant|\bvp\b/i],
];

type Described = Omit<GpxTrack, 'segments'> & Pick<Track, 'start' | 'startedAt'>;

const roleIn = (text?: string | null) =>
  ROLE_WORDS.find(([, words]) => words.test(text?.replaceAll('_', ' ') ?? ''))?.[0];

/** Goes by each track's type and name. Of two nameless tracks from one start, the earlier is the runner's. */
export function suggestRoles(tracks: readonly Described[]): TrackRole[] {
  const named = tracks.map(({ type, name }) => roleIn(type) ?? roleIn(name));
  return tracks.map((track, index) => {
    const other = tracks.length === 2 && named[1 - index] !== 'runner' ? tracks[1 - index] : undefined;
    return named[index] ?? (other && laysTrailFor(track, other) ? 'runner' : 'dog');
  });
}

/** Dog and handler set off together. A runner has a head start. */
const HEAD_START_MS = 120_000;

const laysTrailFor = (one: Described, other: Described) =>
  startTogether(one, other) && (one.startedAt ?? Infinity) + HEAD_START_MS <= (other.startedAt ?? 0);
