import type { z } from 'zod';
import { sweepWidthSchema } from '../../coverage';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { holdsAny, toMember } from '../grants';
import { everyoneOnMission, missionCommanders, TO_MISSION } from './mission-access';

export const reviewNoteSchema = recordSchema({
  missionId: field.id(),
  authorId: field.optional(field.id()),
  text: field.name(10_000),
  createdAt: field.instant(),
});
export type ReviewNote = z.infer<typeof reviewNoteSchema>;

export const reviewNote: RecordDefinition<typeof reviewNoteSchema> = {
  schema: reviewNoteSchema,
  references: { missionId: TO_MISSION, authorId: { to: 'user', onDelete: 'unlink' } },
  fixed: ['missionId', 'authorId', 'createdAt'],
  indexes: [['missionId', 'createdAt']],
  readers: everyoneOnMission,
  async writers({ missionId, authorId }, records) {
    const mission = await records.get('mission', missionId);
    return mission && authorId ? [toMember(mission.orgId, authorId, 'operations')] : [];
  },
  async check({ actor, after }, records) {
    if (after && !holdsAny(actor, await everyoneOnMission(after, records))) throw forbidden();
  },
};

/** How the tracks are read rather than what happened, so it can still be set after closing. */
export const missionSweepSchema = recordSchema({ missionId: field.id(), sweepWidthM: sweepWidthSchema });

export const missionSweep: RecordDefinition<typeof missionSweepSchema> = {
  schema: missionSweepSchema,
  references: { missionId: TO_MISSION },
  identity: ['missionId'],
  readers: everyoneOnMission,
  writers: missionCommanders,
};
