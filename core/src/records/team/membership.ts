import { difference } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import { holdsAny, ROLES, toMember, toRole } from '../grants';

export const membershipSchema = recordSchema({
  orgId: field.id(),
  userId: field.id(),
  roles: z.array(z.enum(ROLES)).max(ROLES.length),
  status: z.enum(['invited', 'active', 'removed']),
});
export type Membership = z.infer<typeof membershipSchema>;

export const isActiveAdmin = (seat: Membership | null) =>
  seat?.status === 'active' && seat.roles.includes('admin');

const teammatesOf = async ({ id, orgId }: Membership, records: RecordReader) =>
  (await records.find('membership', { orgId, status: 'active' })).filter((other) => other.id !== id);

export const membership: RecordDefinition<typeof membershipSchema> = {
  schema: membershipSchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  identity: ['orgId', 'userId'],
  readers: ({ orgId }) => [toRole(orgId, 'member')],
  writers: ({ orgId, userId }) => [toRole(orgId, 'admin'), toMember(orgId, userId)],
  async check({ actor, before, after }, records) {
    // Only an accepted invitation makes a member.
    if (before?.status !== 'active' || !after || after.status === 'invited') throw forbidden();
    const stays = after.status === 'active';
    if (stays && !holdsAny(actor, [toRole(after.orgId, 'admin')])) throw forbidden();

    const teammates = await teammatesOf(before, records);
    if (teammates.some(isActiveAdmin)) {
      const gained = difference(after.roles, [...before.roles, 'member']);
      if (stays && after.userId === actor.userId && gained.length > 0) throw forbidden();
    } else if (isActiveAdmin(before) && !isActiveAdmin(after) && (stays || teammates.length > 0)) {
      throw new Refusal('admin_needed', 'Make someone else an admin first.');
    }
  },
  // A change of roles made meanwhile must not undo a removal.
  reconcile: (winner, loser) =>
    loser.status === 'removed' && winner.status !== 'removed' ? { ...winner, status: 'removed' } : winner,
};
