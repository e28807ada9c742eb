import { INVITATION_VALID_DAYS, inviteReplySchema, inviteRequestSchema } from '@bringsel/core';
import { and, eq, inArray } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { accountOf, addressUnconfirmed } from '../auth/accounts';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import type { Database } from '../db/connect';
import { accounts, membershipTable } from '../db/schema';
import { asAdmin, organizationParams } from './as-admin';
import { queueInvitationMail } from './invitation-mail';
import { revokeInvitations } from './revoke-invitations';

const DAY_MS = 86_400_000;
const INVITATIONS: Limit = { name: 'invitations', attempts: 500, minutes: 24 * 60 };

export function inviteRoute(app: App, context: Context) {
  app.post(
    '/api/organizations/:orgId/invitations',
    {
      schema: {
        summary: 'Mails each address an invitation, which replaces any earlier one.',
        params: organizationParams,
        body: inviteRequestSchema,
        response: { 200: inviteReplySchema },
      },
    },
    (request) =>
      asAdmin(context, request, async (records) => {
        const { userId, body } = request;
        const { orgId } = request.params;
        const { db } = records;
        if (!(await accountOf(db, userId)).emailConfirmed) throw addressUnconfirmed();

        const alreadyMembers = await membersAmong(db, orgId, body.emails);
        const invited = difference(uniq(body.emails), alreadyMembers);
        const expiresAt = records.now + INVITATION_VALID_DAYS * DAY_MS;
        for (const email of invited) {
          await countAttempt({ db, now: context.now }, INVITATIONS, userId);
          await revokeInvitations(records, { orgId, email });
          const { id } = await records.save('invitation', {
            orgId,
            email,
            roles: body.roles,
            invitedById: userId,
            expiresAt,
          });
          await queueInvitationMail(db, id);
        }
        return { invited, alreadyMembers };
      }),
  );
}

async function membersAmong(db: Database, orgId: string, emails: string[]) {
  const members = await db
    .select({ email: accounts.email })
    .from(accounts)
    .innerJoin(membershipTable, eq(membershipTable.userId, accounts.userId))
    .where(
      and(
        inArray(accounts.email, emails),
        eq(accounts.emailConfirmed, true),
        eq(membershipTable.orgId, orgId),
        eq(membershipTable.status, 'active'),
      ),
    );
  return members.map(({ email }) => email);
}
