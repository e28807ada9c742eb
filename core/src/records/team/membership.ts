import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { ROLES, toRole } from '../grants';

export const membershipSchema = recordSchema({
  orgId: field.id(),
  userId: field.id(),
  roles: z.array(z.enum(ROLES)).max(ROLES.length),
  status: z.enum(['invited', 'active', 'removed']),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membership: RecordDefinition<typeof membershipSchema> = {
  schema: membershipSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  identity: ['orgId', 'userId'],
  readers: ({ orgId }) => [toRole(orgId, 'member')],
  writers: ({ orgId }) => [toRole(orgId, 'admin')],
  check({ before }) {
    // Only an accepted invitation makes a member.
    if (before?.status !== 'active') throw forbidden();
  },
};
