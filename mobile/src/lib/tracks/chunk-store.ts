import type { Chunk, Track } from '@bringsel/core';
import { fromByteArray, toByteArray } from 'base64-js';
import type { LocalReader } from '../db/reader';
import type { LocalTransaction } from '../db/transaction';

export const POINTS_UPLOAD = 'trackPoints';

/** Long enough for Undo, or for a later edit on another device, to bring a deleted track back. */
const KEEP_DELETED_MS = 30 * 86_400_000;

export const chunkTables = `
  create table track_copies (
    track_id text primary key,
    own integer not null,
    -- How many chunks the server is known to hold.
    sent integer not null default 0,
    unlisted_since integer);
  -- Not blobs: in a browser, expo-sqlite reads those from memory that SQLite has already reused.
  create table track_chunks (
    track_id text not null, seq integer not null, base64 text not null, primary key (track_id, seq));
  create trigger drop_track_chunks after delete on track_copies
    begin delete from track_chunks where track_id = old.track_id; end`;

export async function countHeldChunks({ sql }: LocalReader, trackId: string): Promise<number> {
  const query = 'select coalesce(max(seq) + 1, 0) as count from track_chunks where track_id = ?';
  return (await sql.all<{ count: number }>(query, trackId))[0]!.count;
}

export async function heldChunks(
  { sql }: LocalReader,
  trackId: string,
  from = 0,
  limit = -1,
): Promise<Chunk[]> {
  const query = 'select base64 from track_chunks where track_id = ? and seq >= ? order by seq limit ?';
  return (await sql.all<{ base64: string }>(query, trackId, from, limit)).map(({ base64 }) =>
    toByteArray(base64),
  );
}

async function holdChunks(
  { sql }: LocalTransaction,
  trackId: string,
  own: boolean,
  from: number,
  chunks: Chunk[],
) {
  await sql.run('insert or ignore into track_copies (track_id, own) values (?, ?)', trackId, Number(own));
  for (const [index, bytes] of chunks.entries()) {
    await sql.run(
      'insert or ignore into track_chunks values (?, ?, ?)',
      trackId,
      from + index,
      fromByteArray(bytes),
    );
  }
}

/** For the track's one writer. The track counts as unsent until the server has them all. */
export async function writeChunks(
  transaction: LocalTransaction,
  trackId: string,
  from: number,
  chunks: Chunk[],
) {
  if (chunks.length === 0) return;
  await holdChunks(transaction, trackId, true, from, chunks);
  await transaction.queueUpload({ kind: POINTS_UPLOAD, key: trackId, type: 'track', id: trackId });
}

export async function keepFetchedChunks(
  transaction: LocalTransaction,
  { id, ownerId }: Pick<Track, 'id' | 'ownerId'>,
  from: number,
  chunks: Chunk[],
) {
  const own = ownerId === transaction.author.userId;
  await holdChunks(transaction, id, own, from, chunks);
  if (!own) return;
  await noteSentChunks(transaction, id, from + chunks.length);
  // Listed as uploaded, so that this device offers the points too if the server is restored from a backup.
  await transaction.sql.run(
    `insert or ignore into uploads (kind, key, type, id, done) values (?, ?, 'track', ?, 1)`,
    ...[POINTS_UPLOAD, id, id],
  );
}

export async function countSentChunks({ sql }: LocalReader, trackId: string): Promise<number> {
  const [copy] = await sql.all<{ sent: number }>('select sent from track_copies where track_id = ?', trackId);
  return copy?.sent ?? 0;
}

export const noteSentChunks = ({ sql }: LocalReader, trackId: string, sent: number) =>
  sql.run('update track_copies set sent = ? where track_id = ?', sent, trackId);

const LISTED = `exists (select 1 from records where type = 'track' and id = track_id)`;

/** Points of other people's tracks leave with the track. The user's own wait for it to come back. */
export async function dropUnlistedPoints({ sql, author }: LocalTransaction) {
  await sql.run(
    `update track_copies set unlisted_since = iif(unlisted_since is null, ?, null)
     where (unlisted_since is null) != ${LISTED}`,
    author.now(),
  );
  await sql.run(
    'delete from track_copies where unlisted_since is not null and (not own or unlisted_since < ?)',
    author.now() - KEEP_DELETED_MS,
  );
}
