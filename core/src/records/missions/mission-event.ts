import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, invalidInput, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import {
  commandersAnd,
  everyoneOnMission,
  missionCommanders,
  refuseOnceClosed,
  TO_MISSION,
} from './mission-access';

/** What people log. Entries of the further kind `status` are worded from their `change`. */
export const EVENT_KINDS = ['note', 'clue', 'indication', 'find', 'radio', 'help'] as const;

/** The changes that tell every team whether to go on. */
export const MISSION_ORDERS = ['personFound', 'recalled', 'stoodDown', 'resumed'] as const;
export type MissionOrder = (typeof MISSION_ORDERS)[number];

const MISSION_CHANGES = [
  ...MISSION_ORDERS,
  'opened',
  'started',
  'closed',
  'handedOver',
  'checkedIn',
  'checkedOut',
  'checkInCorrected',
  'checkInRemoved',
  'assigned',
  'searching',
  'done',
  'assignmentRemoved',
  'trackRemoved',
] as const;
export type MissionChange = (typeof MISSION_CHANGES)[number];

export const missionEventSchema = recordSchema({
  missionId: field.id(),
  authorId: field.optional(field.id()),
  t: field.instant(),
  kind: z.enum([...EVENT_KINDS, 'status']),
  change: field.optional(z.enum(MISSION_CHANGES)),
  text: field.text(4_000).default(''),
  /** The member that a status entry is about. */
  subjectId: field.optional(field.id()),
  /** The helper or assignment that the entry is about, as it was called at the time. */
  subjectName: field.optional(field.name()),
  /** Not a reference, because an entry stays as it is when its assignment is deleted. */
  assignmentId: field.optional(field.id()),
  lat: field.optional(field.lat()),
  lon: field.optional(field.lon()),
  /** Where the wind came from when the dog indicated, clockwise from north. */
  windFromDeg: field.optional(z.int().min(0).max(359)),
  photoUrl: field.optional(field.photoUrl()),
  /** The earlier entry that this one replaces. Not a reference either, because no entry is deleted by itself. */
  correctsId: field.optional(field.id()),
  /** Set by the server on what arrived after the mission closed. */
  late: z.boolean().default(false),
});
export type MissionEvent = z.infer<typeof missionEventSchema>;

/** The entry that last told everyone to come back, or to go on. */
export async function latestOrder(missionId: string, records: RecordReader) {
  const orders = await records.find('missionEvent', { missionId, change: { in: MISSION_ORDERS } });
  const last = maxBy(orders, ({ t }) => t);
  return last ? { t: last.t, authorId: last.authorId, reason: last.change as MissionOrder } : null;
}

const kindFitsChange = ({ kind, change }: MissionEvent) =>
  change === null ? kind !== 'status' : kind === (change === 'personFound' ? 'find' : 'status');

export const missionEvent: RecordDefinition<typeof missionEventSchema> = {
  schema: missionEventSchema,
  references: {
    missionId: TO_MISSION,
    authorId: { to: 'user', onDelete: 'unlink' },
    subjectId: { to: 'user', onDelete: 'unlink' },
  },
  indexes: [['missionId', 't']],
  readers: everyoneOnMission,
  writers(event, records) {
    const { change, authorId } = event;
    if (change === null || change === 'personFound') return commandersAnd([authorId], event, records);
    // The server alone logs all other changes.
    return change === 'recalled' || change === 'resumed' ? missionCommanders(event, records) : [];
  },
  async check({ actor, before, after }, records) {
    if (before || !after) {
      await refuseOnceClosed(before!, records);
      throw new Refusal('log_is_final', 'An entry is corrected by a later one, and never rewritten.');
    }
    if (after.authorId !== actor.userId || after.subjectId !== null) throw forbidden();
    await refuseOnceClosed(after, records, Math.max(after.t, after.updatedAt));
    if (!kindFitsChange(after))
      throw invalidInput([{ path: ['kind'], message: 'It does not fit the change' }]);
    if ((after.lat === null) !== (after.lon === null))
      throw invalidInput([{ path: ['lon'], message: 'A point needs both latitude and longitude' }]);
    const corrected = await records.get('missionEvent', after.correctsId);
    if (corrected && (corrected.missionId !== after.missionId || corrected.kind === 'status'))
      throw forbidden();
  },
};
