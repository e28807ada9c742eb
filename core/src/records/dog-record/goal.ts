import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole } from '../grants';
import { dogOwner } from './dog-access';

export const GOAL_STATUSES = ['open', 'met', 'dropped'] as const;

export const goalSchema = recordSchema({
  dogId: field.id(),
  text: field.name(500),
  targetDate: field.optional(field.day()),
  status: z.enum(GOAL_STATUSES).default('open'),
});
export type Goal = z.infer<typeof goalSchema>;

export const goal: RecordDefinition<typeof goalSchema> = {
  schema: goalSchema,
  references: { dogId: { to: 'dog', onDelete: 'cascade' } },
  fixed: ['dogId'],
  async readers(aim, records) {
    const orgId = (await records.get('dog', aim.dogId))?.orgId;
    return [...(await dogOwner(aim, records)), ...(orgId ? [toRole(orgId, 'trainer', 'training')] : [])];
  },
  writers: dogOwner,
};
