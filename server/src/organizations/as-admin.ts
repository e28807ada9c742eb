import { field, forbidden, holdsAny, loadActor, toRole } from '@bringsel/core';
import { z } from 'zod';
import type { Context } from '../context';
import type { RecordTransaction } from '../records/transaction';

export const organizationParams = z.object({ orgId: field.id() });

/** Checks the role inside the transaction, so that it cannot be taken away in between. */
export const asAdmin = <Result>(
  { records }: Context,
  { userId, params }: { userId: string; params: z.infer<typeof organizationParams> },
  work: (records: RecordTransaction) => Promise<Result>,
) =>
  records.transact(userId, async (transaction) => {
    if (!holdsAny(await loadActor(userId, transaction), [toRole(params.orgId, 'admin')])) throw forbidden();
    return work(transaction);
  });
