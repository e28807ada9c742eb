import { stillShares, type Track } from '@bringsel/core';
import type { LocalReader } from '../db/reader';
import type { LocalTransaction } from '../db/transaction';
import { checkIn } from './personnel';

export const SHARING = 'missionSharing';

/** Kept on the one device whose recording feeds the mission. */
export type Sharing = { missionId: string; assignmentId: string | null; since: number };

type Target = Pick<Sharing, 'missionId' | 'assignmentId'>;

export const currentSharing = (records: LocalReader) => records.kept<Sharing>(SHARING);

async function endSharedParts(records: LocalTransaction, missionId: string) {
  const { userId: ownerId, now } = records.author;
  const mission = await records.get('mission', missionId);
  // The server ends them at the closing.
  if (!mission || mission.status === 'closed') return;
  for (const { id } of await records.find('missionTrack', {
    missionId,
    ownerId,
    origin: 'live',
    until: null,
  }))
    await records.update('missionTrack', id, { until: now() });
}

/** Checks the user in, shares their position, and gives the mission what the tracks record from `from` on. */
export async function beginSharing(
  records: LocalTransaction,
  target: Target,
  tracks: readonly Pick<Track, 'id' | 'role' | 'dogId'>[],
  from = records.author.now(),
) {
  const { missionId } = target;
  const { userId, now } = records.author;
  if ((await currentSharing(records))?.missionId !== missionId) await endSharing(records);
  await checkIn(records, missionId, { userId, helperName: null });
  await endSharedParts(records, missionId);
  for (const { id: trackId, role, dogId } of tracks)
    await records.save('missionTrack', {
      ...target,
      trackId,
      role,
      dogId,
      ownerId: userId,
      origin: 'live',
      from,
    });
  const { since } = await records.save('positionSharing', { missionId, userId, since: now() });
  await records.keep(SHARING, { ...target, since });
}

/** The recording goes on, and stays the user's own from here. */
export async function endSharing(records: LocalTransaction) {
  const sharing = await currentSharing(records);
  if (!sharing) return;
  await records.keep(SHARING, null);
  const { missionId } = sharing;
  if (!(await records.get('mission', missionId))) return;
  await endSharedParts(records, missionId);
  await records.save('positionSharing', { missionId, userId: records.author.userId, since: null });
}

/** Follows a check-out, a closing, or a stop on another device. */
export async function endSharingIfOver(records: LocalTransaction) {
  const missionId = (await currentSharing(records))?.missionId;
  if (!missionId) return;
  const own = { missionId, userId: records.author.userId };
  const mission = await records.get('mission', missionId);
  const stays = await records.find('checkIn', own);
  const [sharing] = await records.find('positionSharing', own);
  if (!mission || !stillShares({ closedAt: mission.closedAt, stays, sharing })) await endSharing(records);
}
