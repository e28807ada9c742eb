import { participantIds, Refusal, type CheckIn, type Mission, type RecordReader } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';

export type Who = Pick<CheckIn, 'userId' | 'helperName'>;

/** Whether the user commands the mission, or takes part and has not left. */
export async function isInvolved(mission: Mission, userId: string, records: RecordReader) {
  if (mission.commanderId === userId) return true;
  const stays = await records.find('checkIn', { missionId: mission.id, userId });
  if (stays.length > 0) return stays.some(({ outAt }) => outAt === null);
  return (await participantIds(mission, records)).includes(userId);
}

/** A member who is checked in already stays so. */
export async function checkIn(records: LocalTransaction, missionId: string, { userId, helperName }: Who) {
  const stays = await records.find('checkIn', { missionId, userId, helperName });
  if (stays.some(({ outAt }) => outAt === null)) {
    if (userId) return;
    throw new Refusal('helper_already_in', 'A helper of this name is checked in.', {
      details: { field: 'helperName' },
    });
  }
  const shift = Math.max(0, ...stays.map((stay) => stay.shift)) + 1;
  await records.save('checkIn', { missionId, userId, helperName, shift, inAt: records.author.now() });
}

/** Resolves to the stays that it ended. */
export async function checkOut(records: LocalTransaction, missionId: string, { userId, helperName }: Who) {
  const open = await records.find('checkIn', { missionId, userId, helperName, outAt: null });
  for (const { id, inAt } of open)
    await records.update('checkIn', id, { outAt: Math.max(inAt, records.author.now()) });
  return open;
}
