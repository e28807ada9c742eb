import { decodeChunks, encodeChunks, Refusal, wholeTrackFields } from '@bringsel/core';
import type { Segments, Track, TrackFields } from '@bringsel/core';
import { LocalTransaction } from '../db/transaction';
import type { AppSession } from '../session/app-session';
import { heldChunks, keepFetchedChunks, writeChunks } from './chunk-store';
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

export const arePointsPending = (error: unknown) =>
  error instanceof Refusal && error.code === 'points_pending';

/**
 * A track's points: from this device, or fetched once and kept.
 * A finished track comes whole or not at all. One that is being recorded comes as far as it has got.
 */
export async function loadSegments(
  { api, store }: Pick<AppSession, 'api' | 'store'>,
  track: Pick<Track, 'id' | 'ownerId' | 'chunkCount' | 'status'>,
): Promise<Segments> {
  const held = await heldChunks(store, track.id);
  if (held.length >= track.chunkCount) return decodeChunks(held);

  const fetched = await fetchChunks(api, chunksPath(track.id), { from: held.length });
  const segments = decodeChunks([...held, ...fetched]);
  await store.transact((transaction) => keepFetchedChunks(transaction, track, held.length, fetched));
  if (track.status === 'finished' && held.length + fetched.length < track.chunkCount) {
    throw new Refusal('points_pending', 'The points are still on the device that recorded them.');
  }
  return segments;
}
