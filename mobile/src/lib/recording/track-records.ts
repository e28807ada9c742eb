import { isHiddenTrail, type PointFigures, type Track } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';
import { elapsedMsOf, isServerWritten, type RecordedTrack, type Recording } from './recording';

/** With no reception, each update would wait in the outbox, so they become rare. */
const OFFLINE_UPDATE_MS = 10 * 60_000;

/** Edits made meanwhile stay. A track that was deleted elsewhere comes back, since its points go on. */
export async function saveTrackRecord(
  transaction: LocalTransaction,
  recording: Recording,
  track: RecordedTrack,
  news: Partial<Track> = {},
): Promise<Track> {
  const { userId, now } = transaction.author;
  const { startedAt, tracker, windows, marks, tracks } = recording;
  const byServer = isServerWritten(recording, track);
  const course = {
    status: 'recording' as const,
    startedAt,
    durationS: Math.round(elapsedMsOf(recording, now()) / 1000),
    waypoints: track.id === tracks[0].id ? marks : [],
    trackerWindows: byServer ? windows : [],
    ...news,
  };
  if (await transaction.count('track', { id: track.id }))
    return transaction.update('track', track.id, course);
  const origin = {
    ownerId: userId,
    source: track.feed,
    date: startedAt,
    trackerId: byServer ? tracker!.id : null,
  };
  return transaction.save('track', { ...track, ...origin, ...course });
}

export async function isRecordBehind(transaction: LocalTransaction, id: string, figures: PointFigures) {
  const stored = await transaction.get('track', id);
  if (!stored) return true;
  if (stored.chunkCount === figures.chunkCount) return false;
  const waiting = await transaction.sql.all(
    `select 1 from outbox where type = 'track' and id = ? limit 1`,
    id,
  );
  return waiting.length === 0 || transaction.author.now() - stored.updatedAt > OFFLINE_UPDATE_MS;
}

export async function revealWorkedTrail(transaction: LocalTransaction, { trailId }: Recording) {
  const trail = await transaction.get('track', trailId);
  if (!trail || !isHiddenTrail(trail) || trail.ownerId !== transaction.author.userId) return;
  await transaction.update('track', trail.id, { blind: 'worked', revealedAt: transaction.author.now() });
}
