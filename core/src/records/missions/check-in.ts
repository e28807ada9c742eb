import { z } from 'zod';
import { forbidden, invalidInput, Refusal } from '../../refusal';
import type { RecordDefinition, Write } from '../definition';
import { field, recordSchema } from '../fields';
import { holdsAny } from '../grants';
import {
  commandersAnd,
  everyoneOnMission,
  missionCommanders,
  refuseOnceClosed,
  TO_MISSION,
} from './mission-access';

/** One stay on the mission, of a member or of a helper without the app. Neither is set for a former member. */
export const checkInSchema = recordSchema({
  missionId: field.id(),
  userId: field.optional(field.id()),
  helperName: field.optional(field.name()),
  /** Counts a person's stays, so that checking in on two devices at once makes one record. */
  shift: z.int().min(1).max(999).default(1),
  inAt: field.instant(),
  outAt: field.optional(field.instant()),
  /** Set by the server on what arrived after the mission closed. */
  late: z.boolean().default(false),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** When someone checked themselves in or out. Undefined for any other change. */
function capturedAt({ actor, before, after }: Write<CheckIn>) {
  if (after?.userId !== actor.userId) return undefined;
  if (!before) return after.inAt;
  return before.outAt === null && before.inAt === after.inAt ? (after.outAt ?? after.updatedAt) : undefined;
}

export const checkIn: RecordDefinition<typeof checkInSchema> = {
  schema: checkInSchema,
  references: { missionId: TO_MISSION, userId: { to: 'user', onDelete: 'unlink' } },
  identity: ['missionId', 'userId', 'helperName', 'shift'],
  indexes: [['missionId'], ['userId']],
  readers: everyoneOnMission,
  writers: (stay, records) => commandersAnd([stay.userId], stay, records),
  async check(write, records) {
    const { actor, before, after } = write;
    const stay = (after ?? before)!;
    await refuseOnceClosed(stay, records, capturedAt(write));
    if (!after && !holdsAny(actor, await missionCommanders(stay, records))) throw forbidden();
    if (!before && (stay.userId === null) === (stay.helperName === null))
      throw invalidInput([{ path: ['userId'], message: 'Name either a member or a helper' }]);
    if (stay.outAt !== null && stay.outAt < stay.inAt) {
      throw new Refusal('out_before_in', 'The check-out lies before the check-in.', {
        details: { field: 'outAt' },
      });
    }
  },
};

/** Whether a member shares their position. The server needs it to pass on that of their dog's collar. */
export const positionSharingSchema = recordSchema({
  missionId: field.id(),
  userId: field.id(),
  /** Null once they have stopped. */
  since: field.optional(field.instant()),
});

export const positionSharing: RecordDefinition<typeof positionSharingSchema> = {
  schema: positionSharingSchema,
  references: { missionId: TO_MISSION, userId: { to: 'user', onDelete: 'cascade' } },
  identity: ['missionId', 'userId'],
  indexes: [['missionId']],
  readers: everyoneOnMission,
  writers: (sharing, records) => commandersAnd([sharing.userId], sharing, records),
  async check({ actor, after }, records) {
    if (after?.userId !== actor.userId) throw forbidden();
    if (after.since !== null) await refuseOnceClosed(after, records, after.since);
  },
};
