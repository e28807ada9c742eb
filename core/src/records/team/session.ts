import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole, type Grant } from '../grants';
import { requireActiveMember } from '../roster/active-member';

export const sessionSchema = recordSchema({
  orgId: field.id(),
  title: field.name(),
  start: field.instant(),
  end: field.instant(),
  meetingPoint: field.optional(field.latLon()),
  /** The meeting point in words. */
  place: field.text(200).default(''),
  /** Empty for the whole team, including whoever joins later. */
  participantIds: z.array(field.id()).max(1_000).default([]),
  planId: field.optional(field.id()),
  notes: field.notes(),
  cancelled: z.boolean().default(false),
});
export type Session = z.infer<typeof sessionSchema>;

export const isAskedTo = ({ participantIds }: Session, userId: string) =>
  participantIds.length === 0 || participantIds.includes(userId);

export const session: RecordDefinition<typeof sessionSchema> = {
  schema: sessionSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    participantIds: { to: 'user', onDelete: 'unlink' },
    planId: { to: 'mapPlan', onDelete: 'unlink' },
  },
  fixed: ['orgId'],
  indexes: [['orgId', 'start'], ['end']],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'training')],
  writers: ({ orgId }) => [toRole(orgId, 'trainer', 'training')],
  check({ after }) {
    if (after && after.end <= after.start) {
      throw new Refusal('session_ends_early', 'The end must lie after the start.', {
        details: { field: 'end' },
      });
    }
  },
};

const personAtSession = { sessionId: field.id(), userId: field.id() };
type PersonAtSession = { sessionId: string; userId: string };

const inSessionsTeam =
  (grantFor: (orgId: string, userId: string) => Grant) =>
  async ({ sessionId, userId }: PersonAtSession, records: RecordReader): Promise<Grant[]> => {
    const held = await records.get('session', sessionId);
    return held ? [grantFor(held.orgId, userId)] : [];
  };

const onePerPersonAndSession: Omit<
  RecordDefinition<z.ZodType<PersonAtSession>>,
  'schema' | 'writers' | 'reconcile'
> = {
  references: {
    sessionId: { to: 'session', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  identity: ['sessionId', 'userId'],
  indexes: [['sessionId'], ['userId']],
  readers: inSessionsTeam((orgId) => toRole(orgId, 'member', 'training')),
};

export const sessionAnswerSchema = recordSchema({
  ...personAtSession,
  attending: z.boolean(),
  dogIds: z.array(field.id()).max(20).default([]),
});
export type SessionAnswer = z.infer<typeof sessionAnswerSchema>;

export const sessionAnswer: RecordDefinition<typeof sessionAnswerSchema> = {
  ...onePerPersonAndSession,
  schema: sessionAnswerSchema,
  references: { ...onePerPersonAndSession.references, dogIds: { to: 'dog', onDelete: 'unlink' } },
  writers: inSessionsTeam((orgId, userId) => toMember(orgId, userId, 'training')),
  async check({ after }, records) {
    const dogs = await records.find('dog', { id: { in: after?.dogIds ?? [] } });
    if (dogs.some(({ ownerUserId }) => ownerUserId !== after?.userId)) throw forbidden();
  },
};

export const attendanceSchema = recordSchema({ ...personAtSession, present: z.boolean() });
export type Attendance = z.infer<typeof attendanceSchema>;

export const attendance: RecordDefinition<typeof attendanceSchema> = {
  ...onePerPersonAndSession,
  schema: attendanceSchema,
  writers: inSessionsTeam((orgId) => toRole(orgId, 'trainer', 'training')),
  async check({ before, after }, records) {
    if (before || !after) return;
    const { orgId } = (await records.get('session', after.sessionId))!;
    await requireActiveMember(orgId, after.userId, records);
  },
};
