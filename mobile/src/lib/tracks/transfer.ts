import {
  chunkReceiptSchema,
  MAX_PACK_CHUNKS,
  PACK_CONTENT_TYPE,
  packChunks,
  Refusal,
  unpackChunks,
  type Chunk,
} from '@bringsel/core';
import type { Api } from '../api/client';
import type { LocalStore } from '../db/store';
import type { AppSession } from '../session/app-session';
import { countHeldChunks, countSentChunks, heldChunks, noteSentChunks } from './chunk-store';

/** Small enough to get through on one bar of reception. */
const PACK_BYTES = 64 * 1024;
const TIMEOUT_MS = 120_000;

export const chunksPath = (trackId: string) => `/api/tracks/${trackId}/chunks`;

async function nextPack(store: LocalStore, trackId: string, from: number) {
  const sizes = await store.sql.all<{ size: number }>(
    'select length(base64) * 3 / 4 as size from track_chunks where track_id = ? and seq >= ? order by seq limit ?',
    ...[trackId, from, MAX_PACK_CHUNKS],
  );
  let room = PACK_BYTES;
  const fitting = sizes.filter(({ size }, index) => (room -= size) >= 0 || index === 0);
  return packChunks(await heldChunks(store, trackId, from, fitting.length));
}

/** Sends until the server holds every chunk. Its answer says where to go on, also after it has lost some. */
export async function uploadPoints({ api, store }: AppSession, trackId: string, signal: AbortSignal) {
  const held = await countHeldChunks(store, trackId);
  if (held === 0) return;
  let from = Math.min(await countSentChunks(store, trackId), held - 1);
  do {
    const { data } = await api.post(chunksPath(trackId), await nextPack(store, trackId, from), {
      params: { from },
      headers: { 'content-type': PACK_CONTENT_TYPE },
      timeout: TIMEOUT_MS,
      signal,
    });
    from = chunkReceiptSchema.parse(data).chunkCount;
    await noteSentChunks(store, trackId, from);
  } while (from < held);
}

export async function fetchChunks(api: Api, path: string, params: object = {}): Promise<Chunk[]> {
  const { data, headers } = await api.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
  });
  // A hotspot's login page must not be kept as points.
  if (headers['content-type'] !== PACK_CONTENT_TYPE) {
    throw new Refusal('offline', 'Something else answered.', { status: 0 });
  }
  return unpackChunks(new Uint8Array(data));
}
