import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember, toRole } from '../grants';

export const AVAILABILITY_STATES = ['available', 'limited', 'off'] as const;
export type AvailabilityState = (typeof AVAILABILITY_STATES)[number];

export const availabilitySchema = recordSchema({
  orgId: field.id(),
  userId: field.id(),
  date: field.day(),
  state: z.enum(AVAILABILITY_STATES),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const availability: RecordDefinition<typeof availabilitySchema> = {
  schema: availabilitySchema,
  references: {
    orgId: { to: 'organization', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  identity: ['orgId', 'userId', 'date'],
  indexes: [['orgId', 'date', 'userId', 'state']],
  readers: ({ orgId }) => [toRole(orgId, 'member', 'roster')],
  writers: ({ orgId, userId }) => [toMember(orgId, userId, 'roster')],
};
