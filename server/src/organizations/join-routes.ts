import { invitationPreviewSchema, readInvitationCode, Refusal } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accountOf, addressUnconfirmed, updateAccount } from '../auth/accounts';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import { invitationCodes, invitationTable } from '../db/schema';
import type { DatabaseReader } from '../records/reader';
import { digest } from '../secrets';
import { revokeInvitations } from './revoke-invitations';

const CODES_TRIED: Limit = { name: 'invitation codes', attempts: 500, minutes: 10 };

const body = z.object({ code: z.string().max(500).describe('The mailed code or link.') });

export function joinRoutes(app: App, context: Context) {
  const onRequest = ({ ip }: Pick<FastifyRequest, 'ip'>) => countAttempt(context, CODES_TRIED, ip);

  /** In a transaction, the lock lets only one of two people with the same code through. */
  async function invitationFor(records: DatabaseReader, typed: string) {
    const [found] = await records.db
      .select({ id: invitationTable.id })
      .from(invitationTable)
      .innerJoin(invitationCodes, eq(invitationCodes.invitationId, invitationTable.id))
      .where(eq(invitationCodes.codeHash, digest(readInvitationCode(typed) ?? '')))
      .for('update');
    const invitation = await records.get('invitation', found?.id ?? null);
    if (!invitation) {
      throw new Refusal('invitation_unknown', 'The code is wrong, used or revoked.', { status: 404 });
    }
    if (invitation.expiresAt <= context.now()) {
      throw new Refusal('invitation_expired', 'The invitation has expired.', { status: 410 });
    }
    return invitation;
  }

  app.post(
    '/api/invitations/preview',
    {
      config: { public: true },
      onRequest,
      schema: { summary: 'Who invites to what.', body, response: { 200: invitationPreviewSchema } },
    },
    async (request) => {
      const records = context.records.reader();
      const { orgId, invitedById, email, roles } = await invitationFor(records, request.body.code);
      const organizationName = (await records.get('organization', orgId))!.name;
      const inviterName = (await records.get('user', invitedById))!.displayName;
      return { orgId, organizationName, inviterName, email, roles };
    },
  );

  app.post(
    '/api/invitations/accept',
    {
      onRequest,
      schema: {
        summary: 'Joins the organization and uses the invitation up. For a member, it changes nothing.',
        body,
        response: { 200: invitationPreviewSchema.pick({ orgId: true }) },
      },
    },
    ({ userId, body: { code } }) =>
      context.records.transact(userId, async (records) => {
        const { orgId, roles, email } = await invitationFor(records, code);
        const seats = await records.find('membership', { orgId, userId, status: 'active' });
        if (seats.length > 0) return { orgId };
        const account = await accountOf(records.db, userId);
        // Alerts go only to confirmed addresses. A code that was mailed to the account's own proves it.
        if (!account.emailConfirmed) {
          if (account.email !== email || account.displaced) throw addressUnconfirmed();
          await updateAccount(records.db, userId, { emailConfirmed: true });
        }
        await records.save('membership', { orgId, userId, roles, status: 'active' });
        await revokeInvitations(records, { orgId, email: { in: [email, account.email] } });
        return { orgId };
      }),
  );
}
