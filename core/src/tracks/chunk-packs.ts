import { PbfReader, PbfWriter } from 'pbf';
import { z } from 'zod';
import { damagedPoints, type Chunk } from './chunk-codec';

// A pack is how chunks travel: each one after its length.

export const PACK_CONTENT_TYPE = 'application/vnd.bringsel.chunks';
export const MAX_PACK_BYTES = 256 * 1024;
export const MAX_PACK_CHUNKS = 1_000;
/** A month of recording without a break. */
export const MAX_TRACK_CHUNKS = 100_000;
export const MAX_TRACK_POINTS = 2_000_000;

export const chunkReceiptSchema = z.object({
  chunkCount: z.int().describe('How many chunks of the track the server now holds. Go on from there.'),
});

export function packChunks(chunks: readonly Chunk[]): Uint8Array {
  const writer = new PbfWriter();
  for (const chunk of chunks) writer.writeBytes(chunk);
  return writer.finish().slice();
}

export function unpackChunks(pack: Uint8Array): Chunk[] {
  const reader = new PbfReader(pack);
  const chunks: Chunk[] = [];
  try {
    while (reader.pos < pack.length) chunks.push(new Uint8Array(reader.readBytes()));
  } catch {
    throw damagedPoints();
  }
  if (reader.pos !== pack.length) throw damagedPoints();
  return chunks;
}
