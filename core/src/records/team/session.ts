import type { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole } from '../grants';

export const sessionSchema = recordSchema({
  orgId: field.id(),
  title: field.name(),
  start: field.instant(),
  end: field.instant(),
});
export type Session = z.infer<typeof sessionSchema>;

export const session: RecordDefinition<typeof sessionSchema> = {
  schema: sessionSchema,
  references: { orgId: { to: 'organization', onDelete: 'cascade' } },
  fixed: ['orgId'],
  indexes: [['orgId', 'start']],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'training')],
  writers: ({ orgId }) => [toRole(orgId, 'trainer', 'training')],
};
