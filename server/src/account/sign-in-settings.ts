import { accountSchema, field, passwordChangeSchema, signedInDeviceSchema } from '@bringsel/core';
import { desc, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { accountOf, describeAccount, updateAccount } from '../auth/accounts';
import { accountOpenedBy, hashPassword } from '../auth/passwords';
import { revokeTokens } from '../auth/tokens';
import type { App, Context } from '../context';
import type { Database } from '../db/connect';
import { tokens } from '../db/schema';

export function devicesOf(db: Database, userId: string) {
  const { id, deviceName, createdAt, lastUsedAt } = tokens;
  return db
    .select({ id, deviceName, createdAt, lastUsedAt })
    .from(tokens)
    .where(eq(tokens.userId, userId))
    .orderBy(desc(lastUsedAt));
}

export function signInSettingsRoutes(app: App, context: Context) {
  const { db } = context;

  app.post(
    '/api/account/password',
    {
      schema: {
        summary: 'Sets a password. Replacing one signs all other devices out.',
        body: passwordChangeSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ userId, tokenId, ip, body: { password = '', newPassword } }) => {
      const account = await accountOf(db, userId);
      if (account.passwordHash)
        await accountOpenedBy(context, [account], { email: account.email, password, ip });
      const passwordHash = await hashPassword(newPassword);
      await db.transaction(async (transaction) => {
        await updateAccount(transaction, userId, { passwordHash });
        if (account.passwordHash)
          await revokeTokens({ ...context, db: transaction }, userId, ne(tokens.id, tokenId));
      });
      return describeAccount(context, userId);
    },
  );

  app.get(
    '/api/account/devices',
    {
      schema: {
        summary: 'The devices that are signed in.',
        response: { 200: z.array(signedInDeviceSchema) },
      },
    },
    async ({ userId, tokenId }) =>
      (await devicesOf(db, userId)).map((device) => ({ ...device, current: device.id === tokenId })),
  );

  app.delete(
    '/api/account/devices/:id',
    { schema: { summary: 'Signs a device out.', params: z.object({ id: field.id() }) } },
    async ({ userId, params }) => {
      await revokeTokens(context, userId, eq(tokens.id, params.id));
      return {};
    },
  );
}
