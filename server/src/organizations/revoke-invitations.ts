import type { Invitation, Where } from '@bringsel/core';
import type { RecordTransaction } from '../records/transaction';

export async function revokeInvitations(records: RecordTransaction, where: Where<Invitation>) {
  for (const { id } of await records.find('invitation', where)) await records.remove('invitation', id);
}
