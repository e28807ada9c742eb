import {
  decodeChunks,
  encodeChunks,
  FixFilter,
  FixGate,
  isAccurate,
  isInWindow,
  rewindChunk,
  segmentsOfFixes,
} from '@bringsel/core';
import type { Fix, KeptFix, Segments, Track } from '@bringsel/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import { differenceBy, sortBy, takeWhile, unionBy } from 'es-toolkit';
import type { Database } from '../db/connect';
import { trackerPositions } from '../db/schema';
import { appendChunks, arrivedOf, readChunks, readTrackSegments } from '../tracks/chunks';

/** Collars that save their battery report only every few minutes. */
const GAP_MS = 6 * 60_000;
/** A recording whose phone never comes back ends after this. */
export const LONGEST_RECORDING_MS = 48 * 3_600_000;

const timeOf = ({ t }: Fix) => t;

const fixesOf = (segments: Segments): KeptFix[] =>
  segments.flatMap((segment) =>
    segment.map((point, index) => ({ ...point, t: point.t ?? 0, speed: null, startsSegment: index === 0 })),
  );

function positionsAfter(db: Database, track: Track, last: Fix | undefined) {
  const end = Math.min(track.trackerWindows.at(-1)?.to ?? Infinity, track.date + LONGEST_RECORDING_MS);
  const { t, trackerId } = trackerPositions;
  return db
    .select()
    .from(trackerPositions)
    .where(and(eq(trackerId, track.trackerId!), gt(t, last?.t ?? track.date - 1), lte(t, end)))
    .orderBy(t);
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

/** Appends what the tracker sent since the track's last point. `stretch` joins that up with the track. */
export async function appendNewPoints(db: Database, track: Track, settledAt: number) {
  const { chunkCount } = await arrivedOf(db, track.id);
  const lastChunk = decodeChunks(await readChunks(db, track.id, { from: Math.max(0, chunkCount - 1) }));
  const known = fixesOf(lastChunk.length > 0 ? lastChunk : await readTrackSegments(db, track.id));
  const last = known.at(-1);
  const settled = takeWhile(
    await positionsAfter(db, track, last),
    ({ receivedAt }) => receivedAt <= settledAt,
  );
  const added = chooseFixes(track, settled, last);
  await appendChunks(db, track, chunkCount, encodeChunks(...segmentsOfFixes(added)));
  const [stretch] = segmentsOfFixes([...known.slice(known.findLastIndex(isAccurate)), ...added]);
  return { count: added.length, stretch };
}

/** Chooses the points from `since` on afresh, from all that is known by now. Returns whether that changed any. */
export async function rewritePoints(db: Database, track: Track, since: number): Promise<boolean> {
  const chunks = await readChunks(db, track.id);
  const stored = fixesOf(decodeChunks(chunks));
  const old = stored.filter(({ t }) => t >= since);
  if (old.length === 0) return false;

  const last = stored.at(-old.length - 1);
  const positions = await positionsAfter(db, track, last);
  // Positions are kept for a day. A point that has outlived its own stays as it is.
  const outliving = differenceBy(old, positions, timeOf)
    .filter(({ t }) => track.trackerWindows.some((window) => isInWindow(t, window)))
    .map((fix) => ({ ...fix, startsSegment: false }));
  const chosen = chooseFixes(track, sortBy<Fix>([...positions, ...outliving], ['t']), last);
  const fresh = sortBy(unionBy(chosen, outliving, timeOf), ['t']);

  let same = 0;
  while (
    old[same] &&
    old[same]!.t === fresh[same]?.t &&
    old[same]!.startsSegment === fresh[same]!.startsSegment
  )
    same++;
  if (same === old.length) return false;
  const rewritten = encodeChunks(...segmentsOfFixes(fresh.slice(same)));
  await appendChunks(db, track, chunks.length, [rewindChunk(old[same]!.t), ...rewritten]);
  return true;
}
