import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole, toUser, type Grant, type Role } from '../grants';

export const MAX_MILESTONES = 100;

const milestoneSchema = z.object({ id: field.id(), title: field.name(200) });
export type Milestone = z.infer<typeof milestoneSchema>;

/** It belongs either to a person or to an organization. */
export const programSchema = recordSchema({
  ownerId: field.optional(field.id()),
  orgId: field.optional(field.id()),
  name: field.name(),
  notes: field.notes(),
  /** In the order in which they are trained. */
  milestones: z
    .array(milestoneSchema)
    .max(MAX_MILESTONES)
    .refine((milestones) => uniqBy(milestones, ({ id }) => id).length === milestones.length)
    .default([]),
});
export type Program = z.infer<typeof programSchema>;

const ownerOr =
  (role: Role) =>
  ({ ownerId, orgId }: Program) => {
    if (orgId) return [toRole(orgId, role, 'training')];
    return ownerId ? [toUser(ownerId)] : [];
  };

export const program: RecordDefinition<typeof programSchema> = {
  schema: programSchema,
  references: {
    ownerId: { to: 'user', onDelete: 'cascade' },
    orgId: { to: 'organization', onDelete: 'cascade' },
  },
  fixed: ['ownerId', 'orgId'],
  readers: ownerOr('member'),
  writers: ownerOr('trainer'),
  check({ after }) {
    if (after?.ownerId && after.orgId) throw forbidden();
  },
};

export const enrollmentSchema = recordSchema({ programId: field.id(), dogId: field.id() });
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** `handler` follows the dog's progress and `judges` mark it. In a personal program they are the same. */
async function partiesTo(
  enrolled: Enrollment | null,
  records: RecordReader,
): Promise<{ handler: Grant[]; judges: Grant[] }> {
  const course = enrolled && (await records.get('program', enrolled.programId));
  const dog = enrolled && (await records.get('dog', enrolled.dogId));
  if (!course || !dog) return { handler: [], judges: [] };
  if (!course.orgId) {
    const owner = course.ownerId === dog.ownerUserId ? [toUser(dog.ownerUserId)] : [];
    return { handler: owner, judges: owner };
  }
  return {
    handler: [toMember(course.orgId, dog.ownerUserId, 'training')],
    judges: dog.orgId === course.orgId ? [toRole(course.orgId, 'trainer', 'training')] : [],
  };
}

const handlerAndJudges = async (enrolled: Enrollment | null, records: RecordReader) =>
  Object.values(await partiesTo(enrolled, records)).flat();

export const enrollment: RecordDefinition<typeof enrollmentSchema> = {
  schema: enrollmentSchema,
  references: {
    programId: { to: 'program', onDelete: 'cascade' },
    dogId: { to: 'dog', onDelete: 'cascade' },
  },
  identity: ['programId', 'dogId'],
  readers: handlerAndJudges,
  writers: handlerAndJudges,
  async check({ before, after }, records) {
    if (!before && (await partiesTo(after, records)).judges.length === 0) {
      throw new Refusal('dog_not_shared', "Share the dog with the program's organization first.");
    }
  },
};

export const reachedMilestoneSchema = recordSchema({
  enrollmentId: field.id(),
  milestoneId: field.id(),
  date: field.day(),
  /** Who marked it. Null once their account is deleted. */
  trainerId: field.optional(field.id()),
});
export type ReachedMilestone = z.infer<typeof reachedMilestoneSchema>;

export const reachedMilestone: RecordDefinition<typeof reachedMilestoneSchema> = {
  schema: reachedMilestoneSchema,
  references: {
    enrollmentId: { to: 'enrollment', onDelete: 'cascade' },
    trainerId: { to: 'user', onDelete: 'unlink' },
  },
  identity: ['enrollmentId', 'milestoneId'],
  indexes: [['enrollmentId']],
  readers: async ({ enrollmentId }, records) =>
    handlerAndJudges(await records.get('enrollment', enrollmentId), records),
  writers: async ({ enrollmentId }, records) =>
    (await partiesTo(await records.get('enrollment', enrollmentId), records)).judges,
  check({ actor, after }) {
    if (after && after.trainerId !== actor.userId) throw forbidden();
  },
};

/** Marks of milestones that the program no longer has do not count. */
export function progressIn({ milestones }: Program, marks: readonly ReachedMilestone[]) {
  const steps = milestones.map((milestone) => ({
    ...milestone,
    reached: marks.find(({ milestoneId }) => milestoneId === milestone.id) ?? null,
  }));
  const open = steps.filter(({ reached }) => !reached);
  return { steps, reachedCount: steps.length - open.length, next: open[0] ?? null };
}
export type ProgramProgress = ReturnType<typeof progressIn>;
