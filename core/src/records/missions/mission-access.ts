import { uniq } from 'es-toolkit';
import { Refusal } from '../../refusal';
import type { RecordReader, Reference } from '../definition';
import { toMember, toRole, type Grant } from '../grants';
import type { Mission } from './mission';

type MissionPart = { missionId: string };

export const TO_MISSION: Reference = { to: 'mission', onDelete: 'cascade' };

export const toCommanders = (orgId: string) => toRole(orgId, 'commander', 'operations');

export const missionClosed = () =>
  new Refusal('mission_closed', 'The mission is closed, so nothing in it can be changed.', { status: 409 });

/** Those who accepted the alert or were checked in. */
export async function participantIds({ id, alertId }: Mission, records: RecordReader): Promise<string[]> {
  const accepted = alertId ? await records.find('alertResponse', { alertId, answer: 'available' }) : [];
  const checkedIn = await records.find('checkIn', { missionId: id });
  return uniq([...accepted, ...checkedIn].map(({ userId }) => userId).filter((userId) => userId !== null));
}

export async function missionAudience(mission: Mission, records: RecordReader): Promise<Grant[]> {
  const participants = await participantIds(mission, records);
  return [
    toCommanders(mission.orgId),
    ...participants.map((userId) => toMember(mission.orgId, userId, 'operations')),
  ];
}

export async function everyoneOnMission({ missionId }: MissionPart, records: RecordReader): Promise<Grant[]> {
  const mission = await records.get('mission', missionId);
  return mission ? missionAudience(mission, records) : [];
}

/** The organization's commanders, and those of `userIds` who take part. */
export async function commandersAnd(
  userIds: (string | null)[],
  { missionId }: MissionPart,
  records: RecordReader,
): Promise<Grant[]> {
  const mission = await records.get('mission', missionId);
  if (!mission) return [];
  const participants = userIds.length > 0 ? await participantIds(mission, records) : [];
  const named = participants.filter((userId) => userIds.includes(userId));
  return [
    toCommanders(mission.orgId),
    ...named.map((userId) => toMember(mission.orgId, userId, 'operations')),
  ];
}

export const missionCommanders = (part: MissionPart, records: RecordReader): Promise<Grant[]> =>
  commandersAnd([], part, records);

/** A closed mission takes only what was captured before it closed. */
export async function refuseOnceClosed(
  { missionId }: MissionPart,
  records: RecordReader,
  capturedAt = Infinity,
) {
  const closedAt = (await records.get('mission', missionId))?.closedAt ?? null;
  if (closedAt !== null && capturedAt > closedAt) throw missionClosed();
}
