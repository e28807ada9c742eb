import type { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole, toUser, type Grant } from '../grants';

export const feedbackSchema = recordSchema({
  orgId: field.id(),
  trainingRecordId: field.id(),
  handlerId: field.id(),
  /** Null once their account is deleted. */
  trainerId: field.optional(field.id()),
  text: field.name(10_000),
  createdAt: field.instant(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

async function trainersOfTheDog(
  { orgId, trainingRecordId, handlerId }: Feedback,
  records: RecordReader,
): Promise<Grant[]> {
  const training = await records.get('trainingRecord', trainingRecordId);
  const dog = training?.handlerId === handlerId ? await records.get('dog', training.dogId) : null;
  return dog?.orgId === orgId ? [toRole(orgId, 'trainer', 'training')] : [];
}

export const feedback: RecordDefinition<typeof feedbackSchema> = {
  schema: feedbackSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    trainingRecordId: { to: 'trainingRecord', onDelete: 'cascade' },
    handlerId: { to: 'user', onDelete: 'cascade' },
    trainerId: { to: 'user', onDelete: 'unlink' },
  },
  fixed: ['orgId', 'trainingRecordId', 'handlerId', 'trainerId', 'createdAt'],
  indexes: [['trainingRecordId'], ['handlerId', 'createdAt']],
  readers: async (given, records) => [
    toMember(given.orgId, given.handlerId, 'training'),
    ...(await trainersOfTheDog(given, records)),
  ],
  writers: trainersOfTheDog,
  check({ actor, before, after }) {
    if ((before ?? after)?.trainerId !== actor.userId) throw forbidden();
  },
};

/** The handler has read the feedback, so it is no longer new on any of their devices. */
export const feedbackReceiptSchema = recordSchema({ feedbackId: field.id(), userId: field.id() });

export const feedbackReceipt: RecordDefinition<typeof feedbackReceiptSchema> = {
  schema: feedbackReceiptSchema,
  // No link to the feedback: reading one offline that was withdrawn meanwhile must not end as a refused change.
  references: { userId: { to: 'user', onDelete: 'cascade' } },
  identity: ['feedbackId', 'userId'],
  indexes: [['feedbackId']],
  readers: ({ userId }) => [toUser(userId)],
  writers: ({ userId }) => [toUser(userId)],
};
