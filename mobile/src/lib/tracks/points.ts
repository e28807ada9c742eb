import { decodeChunks, encodeChunks, Refusal, wholeTrackFields } from '@bringsel/core';
import type { Segments, Track, TrackFields } from '@bringsel/core';
import { LocalTransaction } from '../db/transaction';
import type { AppSession } from '../session/app-session';
import { countHeldChunks, heldChunks, keepFetchedChunks, writeChunks } from './chunk-store';
import { chunksPath, fetchChunks } from './transfer';

/**
 * Makes a finished track of the user's own. Its figures come from the points, whatever `fields` says.
 * Pass a transaction to save several tracks, or none, at once.
 */
export async function saveTrack(
  into: LocalTransaction | Pick<AppSession, 'store'>,
  fields: TrackFields,
  segments: Segments,
  onProgress?: (share: number) => void,
): Promise<Track> {
  if (!(into instanceof LocalTransaction)) {
    return into.store.transact((transaction) => saveTrack(transaction, fields, segments, onProgress));
  }
  const id = fields.id ?? into.author.randomId();
  const chunks = encodeChunks(segments);
  const stored: Segments = [];
  // Chunk by chunk, which lets the screen draw during a large import.
  for (const [seq, chunk] of chunks.entries()) {
    await writeChunks(into, id, seq, [chunk]);
    decodeChunks([chunk], stored);
    onProgress?.((seq + 1) / chunks.length);
  }
  const figures = wholeTrackFields(stored, chunks.length);
  const date = fields.date ?? figures.startedAt ?? into.author.now();
  return into.save('track', { ...fields, ...figures, id, date, ownerId: into.author.userId });
}

class PointsPending extends Refusal {
  constructor(readonly arrived: Segments) {
    super('points_pending', 'The points are still on the device that recorded them.');
  }
}

export const arePointsPending = (error: unknown) => error instanceof PointsPending;

type Link = Pick<AppSession, 'api' | 'store'>;

/** Keeps the chunks that the server has beyond this device's. Returns how many the device then holds. */
export async function fetchNewChunks({ api, store }: Link, track: Pick<Track, 'id' | 'ownerId'>) {
  const from = await countHeldChunks(store, track.id);
  const fetched = await fetchChunks(api, chunksPath(track.id), { from });
  if (fetched.length > 0)
    await store.transact((transaction) => keepFetchedChunks(transaction, track, from, fetched));
  return from + fetched.length;
}

/**
 * A track's points: from this device, or fetched once and kept.
 * A finished track comes whole or not at all. One that is being recorded comes as far as it has got.
 */
export async function loadSegments(
  link: Link,
  track: Pick<Track, 'id' | 'ownerId' | 'chunkCount' | 'status'>,
): Promise<Segments> {
  let held = await countHeldChunks(link.store, track.id);
  if (held < track.chunkCount) held = await fetchNewChunks(link, track);
  const segments = decodeChunks(await heldChunks(link.store, track.id));
  if (held < track.chunkCount && track.status === 'finished') throw new PointsPending(segments);
  return segments;
}
