import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole, toUser } from '../grants';

export const dogSchema = recordSchema({
  ownerUserId: field.id(),
  /** The organization that the owner shares the dog with. */
  orgId: field.optional(field.id()),
  name: field.name(80),
  breed: field.text(120).default(''),
  birthDate: field.optional(field.day()),
  photoUrl: field.optional(field.photoUrl()),
  notes: field.notes(),
  retired: z.boolean().default(false),
});
export type Dog = z.infer<typeof dogSchema>;

export const dog: RecordDefinition<typeof dogSchema> = {
  schema: dogSchema,
  references: {
    ownerUserId: { to: 'user', onDelete: 'cascade' },
    orgId: { to: 'organization', onDelete: 'unlink' },
  },
  fixed: ['ownerUserId'],
  readers: ({ ownerUserId, orgId }) => [toUser(ownerUserId), ...(orgId ? [toRole(orgId, 'member')] : [])],
  writers: ({ ownerUserId }) => [toUser(ownerUserId)],
};
