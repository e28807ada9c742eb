import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toUser } from '../grants';

/**
 * A custom reminder, or the tick on a generated one. Generated reminders are worked out from their source
 * and never stored, so they cannot double across devices or outlive what they are about.
 */
export const reminderSchema = recordSchema({
  userId: field.id(),
  dueOn: field.day(),
  text: field.name(500),
  /** The vaccination or qualification whose reminder of `dueOn` was ticked. */
  sourceId: field.optional(field.id()),
  done: z.boolean().default(false),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminder: RecordDefinition<typeof reminderSchema> = {
  schema: reminderSchema,
  references: { userId: { to: 'user', onDelete: 'cascade' } },
  fixed: ['userId', 'sourceId'],
  readers: ({ userId }) => [toUser(userId)],
  writers: ({ userId }) => [toUser(userId)],
};
