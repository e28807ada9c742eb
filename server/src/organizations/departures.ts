import { isActiveAdmin, type Membership } from '@bringsel/core';
import { accountOf } from '../auth/accounts';
import type { Context } from '../context';
import { enqueueJob } from '../jobs';
import type { RecordTransaction } from '../records/transaction';
import { revokeInvitations } from './revoke-invitations';

const ERASE_ORGANIZATION = 'erase_organization';

export function followDepartures({ records, jobs }: Context) {
  records.onWrite('membership', async ({ before, after }, transaction) => {
    if (before?.status !== 'active' || !after) return;
    const { orgId, userId } = after;
    // Neither an invitation that they sent nor one that they were sent may be a way back in.
    if (isActiveAdmin(before) && !isActiveAdmin(after))
      await revokeInvitations(transaction, { orgId, invitedById: userId });
    if (after.status === 'active') return;
    await revokeInvitations(transaction, { orgId, email: (await accountOf(transaction.db, userId)).email });

    await stopSharing(transaction, after);
    const remaining = await transaction.find('membership', { orgId, status: 'active' });
    if (remaining.length === 0) await enqueueJob(transaction.db, ERASE_ORGANIZATION, { orgId });
  });

  jobs.define<{ orgId: string }>(ERASE_ORGANIZATION, ({ orgId }) =>
    records.transact(orgId, (transaction) => transaction.remove('organization', orgId)),
  );
}

async function stopSharing(records: RecordTransaction, { orgId, userId }: Membership) {
  const sessionIds = (await records.find('session', { orgId })).map(({ id }) => id);
  await records.unlinkAll('dog', 'orgId', await records.find('dog', { ownerUserId: userId, orgId }));
  await records.unlinkAll('mapPlan', 'orgId', await records.find('mapPlan', { ownerId: userId, orgId }));
  await records.unlinkAll(
    'trainingRecord',
    'sessionId',
    await records.find('trainingRecord', { handlerId: userId, sessionId: { in: sessionIds } }),
  );
}
