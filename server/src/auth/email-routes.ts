import { accountSchema, codeSchema, emailSchema, passwordSchema } from '@bringsel/core';
import { z } from 'zod';
import type { App, Context } from '../context';
import { accountOf, describeAccount, displaceClaims, emailTaken, holderOf, updateAccount } from './accounts';
import { checkCode, mailCode } from './codes';
import { languageOf } from './language';
import { countAttempt, LIMITS } from './limits';
import { accountOpenedBy } from './passwords';

const changeSchema = z.object({
  email: emailSchema,
  password: passwordSchema.optional().describe('Needed to move a confirmed account that has one.'),
});

/** Confirming the sign-up address and changing it later are the same two steps: ask for a code, then enter it. */
export function emailRoutes(app: App, context: Context) {
  const { db } = context;
  const response = { 200: accountSchema };

  async function checkMayUse(
    userId: string,
    { email, password = '' }: z.infer<typeof changeSchema>,
    ip: string,
  ) {
    const account = await accountOf(db, userId);
    if (account.emailConfirmed && account.passwordHash && email !== account.email) {
      await accountOpenedBy(context, [account], { email: account.email, password, ip });
    }
    const holder = await holderOf(db, email);
    const heldByOther = holder !== undefined && holder.userId !== userId;
    if (heldByOther && holder.emailConfirmed) throw emailTaken();
    return { account, heldByOther };
  }

  app.get('/api/account', { schema: { summary: 'The signed-in account.', response } }, ({ userId }) =>
    describeAccount(context, userId),
  );

  app.post(
    '/api/account/email',
    {
      schema: {
        summary: 'Mails a code to the address that the account should have.',
        body: changeSchema,
        response,
      },
    },
    async (request) => {
      const { userId, body, ip } = request;
      await countAttempt(context, LIMITS.codesPerDay, userId);
      const { account, heldByOther } = await checkMayUse(userId, body, ip);
      await mailCode(context, body.email, languageOf(request));
      if (!account.emailConfirmed)
        await updateAccount(db, userId, { email: body.email, displaced: heldByOther });
      return describeAccount(context, userId);
    },
  );

  app.post(
    '/api/account/email/confirm',
    {
      schema: {
        summary: "Proves an address with its code and makes it the account's.",
        body: changeSchema.extend({ code: codeSchema }),
        response,
      },
    },
    async ({ userId, body, ip }) => {
      await checkMayUse(userId, body, ip);
      await (await checkCode(context, body.email, body.code)).useUp();
      await db.transaction(async (transaction) => {
        await displaceClaims(transaction, body.email, userId);
        await updateAccount(transaction, userId, {
          email: body.email,
          emailConfirmed: true,
          displaced: false,
        });
      });
      return describeAccount(context, userId);
    },
  );
}
