import {
  countPoints,
  decodeChunks,
  encodeChunks,
  FixFilter,
  FixGate,
  isAccurate,
  isInWindow,
  segmentsOfFixes,
  trackFigures,
} from '@bringsel/core';
import type { Fix, KeptFix, Track } from '@bringsel/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import { isEqual, pick, takeWhile } from 'es-toolkit';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { trackerPositions } from '../db/schema';
import { enqueueJob } from '../jobs';
import type { RecordTransaction } from '../records/transaction';
import { appendChunks, arrivedOf, readChunks, readTrackSegments } from '../tracks/chunks';

const JOB = 'write_tracker_tracks';
const WRITE_EVERY_MS = 10_000;
/** Positions wait this long for earlier ones that they overtook, since a chunk never changes. */
const SETTLE_MS = 5_000;
/** Collars that save their battery report only every few minutes. */
const GAP_MS = 6 * 60_000;
/** A recording whose phone never comes back ends after this. */
export const LONGEST_RECORDING_MS = 48 * 3_600_000;

type TrackerKey = { id: string; ownerId: string };

/** One job serves all positions of the same few seconds. */
export function writeTracksSoon(db: Database, { id, ownerId }: TrackerKey, now: number) {
  const round = Math.floor(now / WRITE_EVERY_MS) + 1;
  const delayMs = round * WRITE_EVERY_MS + SETTLE_MS + 1_000 - now;
  return enqueueJob(db, JOB, { id, ownerId }, { delayMs, key: `${JOB}:${id}:${round}` });
}

function chooseFixes({ trackerWindows }: Track, positions: Fix[], last: Fix | undefined): KeptFix[] {
  const gate = new FixGate(Infinity, last);
  const admitted = positions.flatMap((position) => gate.admit(position));
  return trackerWindows.flatMap((window) => {
    const filter = new FixFilter(GAP_MS, last && isInWindow(last.t, window) ? last : undefined);
    const own = admitted.splice(0, takeWhile(admitted, ({ t }) => t <= (window.to ?? t)).length);
    const kept = own.filter(({ t }) => t >= window.from).flatMap((fix) => filter.add(fix));
    return window.to === null ? kept : [...kept, ...filter.flush()];
  });
}

/** Appends what the tracker sent since the track's last point. Returns the stretch that this adds. */
async function appendNewPoints({ db }: RecordTransaction, track: Track, settledAt: number) {
  const { chunkCount } = await arrivedOf(db, track.id);
  const lastChunk = await readChunks(db, track.id, { from: Math.max(0, chunkCount - 1) });
  const lastPoint = decodeChunks(lastChunk).at(-1)?.at(-1);
  const last = lastPoint && { ...lastPoint, t: lastPoint.t ?? 0, speed: null };
  const end = Math.min(track.trackerWindows.at(-1)?.to ?? Infinity, track.date + LONGEST_RECORDING_MS);
  const { t, trackerId } = trackerPositions;
  const positions = await db
    .select()
    .from(trackerPositions)
    .where(and(eq(trackerId, track.trackerId!), gt(t, last?.t ?? track.date - 1), lte(t, end)))
    .orderBy(t);

  const kept = chooseFixes(
    track,
    takeWhile(positions, ({ receivedAt }) => receivedAt <= settledAt),
    last,
  );
  await appendChunks(db, track, chunkCount, encodeChunks(...segmentsOfFixes(kept)));
  const joined =
    last && kept.length > 0 && isAccurate(last) ? [{ ...last, startsSegment: true }, ...kept] : kept;
  return segmentsOfFixes(joined)[0];
}

async function extendTrack(records: RecordTransaction, track: Track, settledAt: number) {
  if ((await records.get('tracker', track.trackerId))?.ownerId !== track.ownerId) return;
  const added = await appendNewPoints(records, track, settledAt);
  const isFinished = track.status === 'finished';
  if (countPoints(added) === 0 && (!isFinished || track.shape)) return;

  const { start, distanceM, shape } = trackFigures(
    isFinished ? await readTrackSegments(records.db, track.id) : added,
  );
  const figures = {
    ...(await arrivedOf(records.db, track.id)),
    ...(isFinished
      ? { start, distanceM, shape }
      : { start: track.start ?? start, distanceM: track.distanceM + distanceM }),
  };
  if (isEqual(pick(track, Object.keys(figures) as (keyof Track)[]), figures)) return;
  // The smallest step, so that what the phone has said meanwhile, such as Stop, still wins.
  await records.put('track', { ...track, ...figures, updatedAt: track.updatedAt + 1 }, null);
}

/** A finished track still takes the positions that a collar delivers late. */
export async function writeTracksOf({ records, now }: Context, { id, ownerId }: TrackerKey) {
  const recent = { trackerId: id, ownerId, date: { gt: now() - 2 * LONGEST_RECORDING_MS } };
  if ((await records.reader().find('track', recent)).length === 0) return;
  await records.transact(ownerId, async (transaction) => {
    for (const track of await transaction.find('track', recent)) {
      await extendTrack(transaction, track, transaction.now - SETTLE_MS);
    }
  });
}

export function writeTrackerTracks(context: Context) {
  context.jobs.define<TrackerKey>(JOB, (tracker) => writeTracksOf(context, tracker));
  // The phone can tell of a recording long after the positions came in.
  context.records.onWrite('track', async ({ actor, after }, records) => {
    if (!actor || !after?.trackerId) return;
    await extendTrack(records, after, records.now - (after.status === 'finished' ? 0 : SETTLE_MS));
  });
}
