import type { Track } from '../records';
import { Refusal } from '../refusal';

type Blinded = Pick<Track, 'blind' | 'revealedAt'>;

/** A trail that was handed over blind and is still to be worked. Only its start and age may show. */
export const isHiddenTrail = (track: Pick<Track, 'blind'>) => track.blind === 'hidden';

export function assertNotHidden(track: Pick<Track, 'blind'>) {
  if (isHiddenTrail(track)) throw new Refusal('trail_hidden', 'The trail is blind and still to be worked.');
}

/** The record as it may be shown or exported: a hidden trail loses all that tells where it leads. */
export const concealIfHidden = <Body extends Track>(track: Body): Body =>
  isHiddenTrail(track)
    ? {
        ...track,
        endedAt: null,
        distanceM: 0,
        durationS: 0,
        pointCount: 0,
        chunkCount: 0,
        shape: '',
        waypoints: [],
      }
    : track;

const stageOf = ({ blind }: Blinded) => [null, 'hidden', 'worked', 'revealedEarly'].indexOf(blind);

/** What was seen stays seen, even if an edit from a device that did not know of it wins. */
export const keepReveal = <Body extends Blinded>(winner: Body, loser: Blinded): Body =>
  stageOf(loser) > stageOf(winner) ? { ...winner, blind: loser.blind, revealedAt: loser.revealedAt } : winner;
