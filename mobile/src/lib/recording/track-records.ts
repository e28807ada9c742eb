import { isHiddenTrail, type Track } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';
import { lastHeardOf, SIGN_OF_LIFE_MS } from '../tracks/unfinished';
import { elapsedMsOf, isServerWritten, type RecordedTrack, type Recording } from './recording';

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
  const stored = await transaction.get('track', track.id);
  const course = {
    status: 'recording' as const,
    startedAt,
    endedAt: null,
    heardAt: Math.max(now(), (stored?.heardAt ?? 0) + 1),
    durationS: Math.round(elapsedMsOf(recording, now()) / 1000),
    waypoints: track.id === tracks[0].id ? marks : [],
    trackerWindows: byServer ? windows : [],
    ...news,
  };
  if (stored) return transaction.update('track', track.id, course);
  const origin = {
    ownerId: userId,
    source: track.feed,
    date: startedAt,
    trackerId: byServer ? tracker!.id : null,
  };
  return transaction.save('track', { ...track, ...origin, ...course });
}

/** A sign of life is due, or the track was deleted or finished elsewhere. */
export async function isRecordBehind(transaction: LocalTransaction, id: string) {
  const stored = await transaction.get('track', id);
  return stored?.status !== 'recording' || transaction.author.now() - lastHeardOf(stored) >= SIGN_OF_LIFE_MS;
}

export async function revealWorkedTrail(transaction: LocalTransaction, { trailId }: Recording) {
  const trail = await transaction.get('track', trailId);
  if (!trail || !isHiddenTrail(trail) || trail.ownerId !== transaction.author.userId) return;
  await transaction.update('track', trail.id, { blind: 'worked', revealedAt: transaction.author.now() });
}
