import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole } from '../grants';
import { requireActiveMember } from './active-member';
import { checkPeriod, type Period } from './period';

export const MAX_DUTY_DAYS = 31;

export const dutySlotSchema = recordSchema({
  orgId: field.id(),
  title: field.name(),
  start: field.instant(),
  end: field.instant(),
  /** With fewer people signed up, the slot shows a gap. */
  needed: z.int().min(1).max(99).default(1),
});
export type DutySlot = z.infer<typeof dutySlotSchema>;

export const periodOfDuty = ({ start, end }: DutySlot): Period => ({ from: start, to: end });

export const dutyPlanners = (orgId: string) => [
  toRole(orgId, 'admin', 'roster'),
  toRole(orgId, 'commander', 'roster'),
];

export const dutySlot: RecordDefinition<typeof dutySlotSchema> = {
  schema: dutySlotSchema,
  references: { orgId: { to: 'organization', onDelete: 'cascade' } },
  fixed: ['orgId'],
  indexes: [['orgId', 'end']],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'roster')],
  writers: ({ orgId }) => dutyPlanners(orgId),
  check({ after }) {
    if (after) checkPeriod(periodOfDuty(after), MAX_DUTY_DAYS);
  },
};

export const dutySignupSchema = recordSchema({ slotId: field.id(), userId: field.id() });
export type DutySignup = z.infer<typeof dutySignupSchema>;

export const dutySignup: RecordDefinition<typeof dutySignupSchema> = {
  schema: dutySignupSchema,
  references: {
    slotId: { to: 'dutySlot', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  identity: ['slotId', 'userId'],
  indexes: [['slotId']],
  async readers({ slotId }, records) {
    const slot = await records.get('dutySlot', slotId);
    return slot ? dutySlot.readers(slot, records) : [];
  },
  async writers({ slotId, userId }, records) {
    const slot = await records.get('dutySlot', slotId);
    return slot ? [toMember(slot.orgId, userId, 'roster'), ...dutyPlanners(slot.orgId)] : [];
  },
  async check({ after }, records) {
    if (!after) return;
    const slot = await records.get('dutySlot', after.slotId);
    await requireActiveMember(slot!.orgId, after.userId, records);
  },
};
