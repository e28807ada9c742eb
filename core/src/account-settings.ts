import { z } from 'zod';
import { newPasswordSchema, passwordSchema } from './accounts';
import { field, isActiveAdmin, type Organization, type RecordReader } from './records';

/** The socket's last word, on which a device erases the account's data. */
export const ACCOUNT_DELETED = 'account.deleted';

export const passwordChangeSchema = z.object({
  password: passwordSchema.optional().describe('The current one. Needed if the account has one.'),
  newPassword: newPasswordSchema,
});

export const signedInDeviceSchema = z.object({
  id: field.id(),
  deviceName: z.string(),
  createdAt: z.number(),
  lastUsedAt: z.number().describe('Accurate to an hour.'),
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

/** The organizations that the user's going would leave without any member, or with members and no admin. */
export async function organizationsLeftBehind(userId: string, records: RecordReader) {
  const left = { empty: [] as Organization[], withoutAdmin: [] as Organization[] };
  for (const seat of await records.find('membership', { userId, status: 'active' })) {
    const organization = await records.get('organization', seat.orgId);
    if (!organization) continue;
    const seats = await records.find('membership', { orgId: seat.orgId, status: 'active' });
    const others = seats.filter(({ id }) => id !== seat.id);
    if (others.length === 0) left.empty.push(organization);
    else if (isActiveAdmin(seat) && !others.some(isActiveAdmin)) left.withoutAdmin.push(organization);
  }
  return left;
}
