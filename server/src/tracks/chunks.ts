import {
  countPoints,
  decodeChunks,
  encodeChunks,
  MAX_TRACK_CHUNKS,
  MAX_TRACK_POINTS,
  Refusal,
  timeRangeOf,
  wholeTrackFields,
} from '@bringsel/core';
import type { Chunk, Segments, Track, TrackFields } from '@bringsel/core';
import { and, desc, eq, gte } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { trackChunks } from '../db/schema';
import type { RecordTransaction } from '../records/transaction';

export async function readChunks(
  db: Database,
  trackId: string,
  { from = 0, limit = MAX_TRACK_CHUNKS } = {},
): Promise<Chunk[]> {
  const rows = await db
    .select({ bytes: trackChunks.bytes })
    .from(trackChunks)
    .where(and(eq(trackChunks.trackId, trackId), gte(trackChunks.seq, from)))
    .orderBy(trackChunks.seq)
    .limit(limit);
  return rows.map(({ bytes }) => bytes);
}

/** The points that have arrived. It checks no permission. */
export const readTrackSegments = async (db: Database, trackId: string) =>
  decodeChunks(await readChunks(db, trackId));

/** How much of the track has arrived. Its record can announce more. */
export async function arrivedOf(db: Database, trackId: string) {
  const [last] = await db
    .select({ seq: trackChunks.seq, pointsSoFar: trackChunks.pointsSoFar, lastAt: trackChunks.lastAt })
    .from(trackChunks)
    .where(eq(trackChunks.trackId, trackId))
    .orderBy(desc(trackChunks.seq))
    .limit(1);
  const { seq = -1, pointsSoFar = 0, lastAt = null } = last ?? {};
  return { chunkCount: seq + 1, pointsSoFar, lastAt };
}

/**
 * Stores chunks numbered from `from`, and returns how many the track has afterwards.
 * It leaves no hole and changes no stored chunk. The caller holds the track's row, so writers take turns.
 */
export async function appendChunks(
  db: Database,
  track: Track,
  from: number,
  chunks: Chunk[],
): Promise<number> {
  const arrived = await arrivedOf(db, track.id);
  if (from > arrived.chunkCount) return arrived.chunkCount;

  const repeated =
    from < arrived.chunkCount ? await readChunks(db, track.id, { from, limit: chunks.length }) : [];
  if (repeated.some((stored, index) => Buffer.compare(stored, chunks[index]!) !== 0)) throw otherWriter();

  let { pointsSoFar } = arrived;
  const rows = chunks.slice(repeated.length).map((bytes, index) => {
    const segments = decodeChunks([bytes]);
    pointsSoFar += countPoints(segments);
    const place = { trackId: track.id, ownerId: track.ownerId, seq: arrived.chunkCount + index };
    return { ...place, bytes, pointsSoFar, lastAt: timeRangeOf(segments)?.to };
  });
  const chunkCount = arrived.chunkCount + rows.length;
  if (pointsSoFar > MAX_TRACK_POINTS || chunkCount > MAX_TRACK_CHUNKS) {
    throw new Refusal('too_large', 'The track has too many points.', { status: 413 });
  }
  if (rows.length > 0) await db.insert(trackChunks).values(rows);
  return chunkCount;
}

export const otherWriter = () =>
  new Refusal('other_writer', 'Another device writes the points of this track.', { status: 409 });

/** Makes a finished track. Its figures come from the points, whatever `fields` says. */
export async function saveTrackWithPoints(
  records: RecordTransaction,
  fields: TrackFields & { ownerId: string },
  segments: Segments,
): Promise<Track> {
  const chunks = encodeChunks(segments);
  const figures = wholeTrackFields(decodeChunks(chunks), chunks.length);
  const date = fields.date ?? figures.startedAt ?? records.now;
  const track = await records.save('track', { ...fields, ...figures, date });
  await appendChunks(records.db, track, 0, chunks);
  return track;
}
