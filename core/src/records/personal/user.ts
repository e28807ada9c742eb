import { z } from 'zod';
import { forbidden } from '../../refusal';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toRole, toUser } from '../grants';

export const COORDINATE_FORMATS = ['DD', 'DMS', 'DDM', 'UTM', 'MGRS'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

/** The profile that teammates see. The address and password stay in the server's accounts table. */
export const userSchema = recordSchema({
  displayName: field.name(),
  phone: field
    .text(40)
    .regex(/^[\d\s+()/.-]*$/, 'phone_invalid')
    .default(''),
  coordFormat: z.enum(COORDINATE_FORMATS).default('UTM'),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  language: z.enum(LANGUAGES).default('en'),
  createdAt: field.instant(),
});
export type User = z.infer<typeof userSchema>;

export const user: RecordDefinition<typeof userSchema> = {
  schema: userSchema,
  fixed: ['createdAt'],
  async readers({ id }, records) {
    const memberships = await records.find('membership', { userId: id, status: 'active' });
    return [toUser(id), ...memberships.map(({ orgId }) => toRole(orgId, 'member'))];
  },
  writers: ({ id }) => [toUser(id)],
  check({ before, after }) {
    // Signing up and deleting an account have endpoints of their own.
    if (!before || !after) throw forbidden();
  },
};
