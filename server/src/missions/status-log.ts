import type { Actor, CheckIn, DraftOf, MissionChange } from '@bringsel/core';
import { xor } from 'es-toolkit';
import type { Context } from '../context';
import type { RecordTransaction } from '../records/transaction';

type StatusEntry = Omit<DraftOf<'missionEvent'>, 'kind' | 'authorId'> & { change: MissionChange };

export async function logChange(
  records: RecordTransaction,
  by: Pick<Actor, 'userId'> | null,
  entry: StatusEntry,
) {
  const mission = await records.get('mission', entry.missionId);
  const late = mission?.status === 'closed' && entry.change !== 'closed';
  await records.save('missionEvent', { ...entry, kind: 'status', authorId: by?.userId, late });
}

function changesOfStay(before: CheckIn | null, after: CheckIn | null, now: number) {
  const changes: Pick<StatusEntry, 'change' | 't'>[] = [];
  if (!after) return [{ change: 'checkInRemoved' as const, t: now }];
  const wasOut = (before?.outAt ?? null) !== null;
  if (!before) changes.push({ change: 'checkedIn', t: after.inAt });
  else if (before.inAt !== after.inAt || (wasOut && before.outAt !== after.outAt))
    changes.push({ change: 'checkInCorrected', t: after.updatedAt });
  if (!wasOut && after.outAt !== null) changes.push({ change: 'checkedOut', t: after.outAt });
  return changes;
}

/**
 * Each entry bears the time at which the change was made, which for a phone without reception is long
 * before it arrives. What the server changes by itself, such as unlinking a deleted account, is not logged.
 */
export function logStatusChanges({ records: service }: Context) {
  service.onWrite('mission', async ({ actor, before, after }, records) => {
    if (!after) return;
    const { id: missionId, commanderId, updatedAt } = after;
    if (!before) {
      const opener = actor ?? (commanderId ? { userId: commanderId } : null);
      await logChange(records, opener, { missionId, change: 'opened', t: after.createdAt });
    }
    if (!actor) return;
    if (before && before.commanderId !== commanderId)
      await logChange(records, actor, {
        missionId,
        change: 'handedOver',
        subjectId: commanderId,
        t: updatedAt,
      });
    if (after.status === before?.status) return;
    if (after.status === 'active')
      await logChange(records, actor, { missionId, change: 'started', t: after.startedAt ?? updatedAt });
    if (after.closedAt !== null)
      await logChange(records, actor, { missionId, change: 'closed', t: after.closedAt });
  });

  service.onWrite('checkIn', async ({ actor, before, after }, records) => {
    if (!actor) return;
    const { missionId, userId, helperName } = (after ?? before)!;
    for (const change of changesOfStay(before, after, records.now))
      await logChange(records, actor, { ...change, missionId, subjectId: userId, subjectName: helperName });
  });

  service.onWrite('assignment', async ({ actor, before, after }, records) => {
    if (!actor) return;
    const { id: assignmentId, missionId, name: subjectName } = (after ?? before)!;
    const entry = { missionId, assignmentId, subjectName, t: after?.updatedAt ?? records.now };
    if (!after) return logChange(records, actor, { ...entry, change: 'assignmentRemoved' });
    const [was, is] = [before, after].map((version) =>
      version ? [...version.memberIds, ...version.helperNames] : [],
    );
    if (is!.length > 0 && xor(was!, is!).length > 0)
      await logChange(records, actor, { ...entry, change: 'assigned' });
  });

  service.onWrite('assignmentStatus', async ({ actor, before, after }, records) => {
    if (!actor || !after || after.status === (before?.status ?? 'assigned')) return;
    const { missionId, assignmentId, status: change, updatedAt: t } = after;
    const mission = await records.get('mission', missionId);
    // No team waits for a commander who forgot to press Start.
    if (change === 'searching' && mission?.status === 'planning') {
      const started = { ...mission, status: 'active', startedAt: t, updatedAt: mission.updatedAt + 1 };
      await records.put('mission', started, actor);
    }
    const subjectName = (await records.get('assignment', assignmentId))?.name;
    await logChange(records, actor, { missionId, assignmentId, subjectName, change, t });
  });
}
