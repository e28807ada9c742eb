import { changedFields, type MissionTrack, type RecordOf } from '@bringsel/core';
import type { Context } from '../context';
import type { RecordTransaction } from '../records/transaction';
import { arrivedOf } from '../tracks/chunks';

type Arrival = 'checkIn' | 'missionEvent' | 'missionTrack';

/** Points travel in chunks, so even with good reception the last ones follow the closing. */
const USUAL_UPLOAD_LAG_MS = 120_000;

/** The smallest step in time, so that an edit made meanwhile on a phone still wins. */
async function amend<Type extends Arrival>(
  records: RecordTransaction,
  type: Type,
  id: string,
  patch: Partial<RecordOf<Type>>,
) {
  const stored = (await records.get(type, id))!;
  const amended = { ...stored, ...patch, updatedAt: stored.updatedAt + 1 };
  if (changedFields(stored, amended).length > 0) await records.put(type, amended, null);
}

/** A track's shared part ends at its owner's next check-out or at the closing, whether or not their phone knows. */
async function endSharedPart(
  records: RecordTransaction,
  { id, missionId, ownerId, origin, from, until }: MissionTrack,
) {
  if (origin === 'file') return;
  const mission = await records.get('mission', missionId);
  const stays = ownerId
    ? await records.find('checkIn', { missionId, userId: ownerId, outAt: { gte: from ?? 0 } })
    : [];
  const ends = [until, mission?.closedAt ?? null, ...stays.map(({ outAt }) => outAt)].filter(
    (end) => end !== null,
  );
  if (ends.length > 0) await amend(records, 'missionTrack', id, { until: Math.min(...ends) });
}

export function markLateArrivals({ records: service }: Context) {
  const isClosed = async (missionId: string, records: RecordTransaction) =>
    (await records.get('mission', missionId))?.status === 'closed';

  for (const type of ['checkIn', 'missionEvent', 'missionTrack'] as const) {
    service.onWrite(type, async ({ actor, before, after }, records) => {
      if (!actor || !after) return;
      const bringsNews = !before || changedFields(before, after).some((name) => name !== 'late');
      const late = !!before?.late || (bringsNews && (await isClosed(after.missionId, records)));
      await amend(records, type, after.id, { late });
    });
  }

  service.onWrite('track', async ({ before, after }, records) => {
    if (!before || !after || after.pointCount <= before.pointCount) return;
    for (const { id, missionId, until } of await records.find('missionTrack', {
      trackId: after.id,
      late: false,
    })) {
      if (!(await isClosed(missionId, records))) continue;
      const { lastAt } = await arrivedOf(records.db, after.id);
      const missingMs = (until ?? 0) - Math.max(lastAt ?? 0, before.heardAt ?? before.date);
      if (missingMs > USUAL_UPLOAD_LAG_MS) await amend(records, 'missionTrack', id, { late: true });
    }
  });

  service.onWrite('missionTrack', ({ after }, records) => after && endSharedPart(records, after));

  service.onWrite('checkIn', async ({ after }, records) => {
    if (!after?.userId || after.outAt === null) return;
    for (const shared of await records.find('missionTrack', {
      missionId: after.missionId,
      ownerId: after.userId,
    }))
      await endSharedPart(records, shared);
  });

  service.onWrite('mission', async ({ after }, records) => {
    if (after?.status !== 'closed') return;
    for (const shared of await records.find('missionTrack', { missionId: after.id }))
      await endSharedPart(records, shared);
  });
}
