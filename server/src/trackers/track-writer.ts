import { trackFigures, type Fix, type PointFigures, type Track } from '@bringsel/core';
import { and, eq, gt, gte, min } from 'drizzle-orm';
import { isEqual, pick, xor } from 'es-toolkit';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { trackerPositions } from '../db/schema';
import { enqueueJob } from '../jobs';
import type { RecordTransaction } from '../records/transaction';
import { arrivedOf, readTrackSegments } from '../tracks/chunks';
import { appendNewPoints, LONGEST_RECORDING_MS, rewritePoints } from './track-points';

const JOB = 'write_tracker_tracks';
const APPEND_EVERY_MS = 10_000;
/** Rarer, since a rewrite stores all points after the late one again. */
const REWRITE_EVERY_MS = 60_000;
/** Positions wait this long for earlier ones that they overtook, which spares most rewrites. */
const SETTLE_MS = 5_000;

/** With `lateSince`, some of the positions received from then on came after later ones. */
type Round = { id: string; ownerId: string; lateSince?: number };

const { t, trackerId, receivedAt } = trackerPositions;

/** One job serves all positions of the same few seconds. */
export async function writeTracksSoon(db: Database, { id, ownerId }: Round, fix: Fix, now: number) {
  const [later] = await db
    .select({ t })
    .from(trackerPositions)
    .where(and(eq(trackerId, id), gt(t, fix.t)))
    .limit(1);
  const everyMs = later ? REWRITE_EVERY_MS : APPEND_EVERY_MS;
  const beganAt = now - (now % everyMs);
  const round: Round = { id, ownerId, lateSince: later && beganAt };
  const delayMs = beganAt + everyMs + SETTLE_MS + 1_000 - now;
  await enqueueJob(db, JOB, round, { delayMs, key: [JOB, id, everyMs, beganAt].join(':') });
}

/** `changedSince` is the time from which the stored points may be outdated. */
async function writePoints(db: Database, track: Track, settledAt: number, changedSince: number | null) {
  const isRewritten = changedSince !== null && (await rewritePoints(db, track, changedSince));
  const { count, stretch } = await appendNewPoints(db, track, settledAt);
  if (isRewritten || (track.status === 'finished' && (count > 0 || !track.shape))) {
    return pick(trackFigures(await readTrackSegments(db, track.id)), [
      'start',
      'distanceM',
      'pointCount',
      'shape',
    ]);
  }
  if (count === 0) return null;
  const { start, distanceM } = trackFigures(stretch);
  return {
    start: track.start ?? start,
    distanceM: track.distanceM + distanceM,
    pointCount: track.pointCount + count,
    shape: '',
  };
}

async function updateTrack(records: RecordTransaction, track: Track, changedSince: number | null) {
  if ((await records.get('tracker', track.trackerId))?.ownerId !== track.ownerId) return;
  const settledAt = records.now - (track.status === 'finished' ? 0 : SETTLE_MS);
  const written = await writePoints(records.db, track, settledAt, changedSince);
  if (!written) return;
  const figures: PointFigures = {
    ...written,
    chunkCount: (await arrivedOf(records.db, track.id)).chunkCount,
  };
  if (isEqual({ ...track, ...figures }, track)) return;
  // The smallest step, so that what the phone has said meanwhile, such as Stop, still wins.
  await records.put('track', { ...track, ...figures, updatedAt: track.updatedAt + 1 }, null);
}

async function earliestReceivedSince(db: Database, track: Track, since: number) {
  const [earliest] = await db
    .select({ t: min(t) })
    .from(trackerPositions)
    .where(and(eq(trackerId, track.trackerId!), gte(t, track.date), gte(receivedAt, since)));
  return earliest!.t;
}

/** A finished track still takes the positions that a collar delivers late. */
export async function writeTracksOf({ records, now }: Context, { id, ownerId, lateSince }: Round) {
  const recent = { trackerId: id, ownerId, date: { gt: now() - 2 * LONGEST_RECORDING_MS } };
  if ((await records.reader().find('track', recent)).length === 0) return;
  await records.transact(ownerId, async (transaction) => {
    for (const track of await transaction.find('track', recent)) {
      const changedSince = lateSince ? await earliestReceivedSince(transaction.db, track, lateSince) : null;
      await updateTrack(transaction, track, changedSince);
    }
  });
}

const startsAndStopsOf = (track: Track | null) =>
  track?.trackerWindows.flatMap(({ from, to }) => (to === null ? [from] : [from, to])) ?? [];

export function writeTrackerTracks(context: Context) {
  context.jobs.define<Round>(JOB, (round) => writeTracksOf(context, round));
  // The phone can tell of a start, a pause or the end long after the positions came in.
  context.records.onWrite('track', async ({ actor, before, after }, records) => {
    if (!actor || !after?.trackerId) return;
    const news = xor(startsAndStopsOf(before), startsAndStopsOf(after));
    await updateTrack(records, after, news.length > 0 ? Math.min(...news) : null);
  });
}
