import { decodeChunks, trackFigures, type Segments, type Track } from '@bringsel/core';
import type { AppSession } from '../session/app-session';
import { heldChunks } from './chunk-store';
import { fetchNewChunks } from './points';

/** A running recording renews its record this often. Its points travel sooner, on their own. */
export const SIGN_OF_LIFE_MS = 15 * 60_000;

export const lastHeardOf = ({ heardAt, updatedAt }: Track) => heardAt ?? updatedAt;

/** The device may be out of reception, paused, flat or lost. Nobody else can tell which. */
export const hasFallenSilent = (track: Track, now: number) =>
  track.status === 'recording' && now - lastHeardOf(track) > 2 * SIGN_OF_LIFE_MS;

/** The figures of a track whose record is behind its points. */
export function figuresSoFar(track: Track, segments: Segments) {
  const { start, distanceM, pointCount, shape, ...timed } = trackFigures(segments);
  return {
    ...{ start, distanceM, pointCount, shape },
    durationS: Math.max(track.durationS, timed.durationS),
    endedAt: Math.max(lastHeardOf(track), timed.endedAt ?? 0),
  };
}

/** Ends the track with what has reached the server. If its device returns, what that recorded counts instead. */
export async function finishFromAfar(session: Pick<AppSession, 'api' | 'store'>, track: Track) {
  const { store } = session;
  await fetchNewChunks(session, track);
  const chunks = await heldChunks(store, track.id);
  const figures = figuresSoFar(track, decodeChunks(chunks));
  await store.update('track', track.id, {
    ...figures,
    chunkCount: chunks.length,
    status: 'finished',
    trackerWindows: track.trackerWindows.map(({ from, to }) => ({ from, to: to ?? figures.endedAt })),
  });
}
