import { isRecordType, mayWrite, type Change } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';
import { enqueueChange } from './outbox';

// After the server was restored from a backup, each device offers what the server lost and its user may write.

type Lost = { type: string; op: Change['op']; body: string; serverBody: string | null };

/** Edits and deletions that are newer here than in the `pulled` table. */
export async function offerLostEdits(transaction: LocalTransaction) {
  const lost = await transaction.sql.all<Lost>(
    `select * from (
       select type, id, 'put' as op, records.body, pulled.body as serverBody
       from pulled join records using (type, id)
       where records.body ->> 'updatedAt' > pulled.body ->> 'updatedAt'
       union all
       select type, id, 'delete', json_set(body, '$.updatedAt', deleted_at), body
       from pulled join deletions using (type, id)
       where deleted_at > body ->> 'updatedAt' and (type, id) not in (select type, id from records))
     where (type, id) not in (select type, id from server_versions)`,
  );
  await offer(transaction, lost);
}

/** Records that the server no longer lists anywhere, and every file that this device once uploaded. */
export async function offerLostRecords(transaction: LocalTransaction, unlisted: string) {
  const { sql } = transaction;
  await offer(
    transaction,
    await sql.all(`select type, 'put' as op, body, null as serverBody from records where ${unlisted}`),
  );
  await sql.run('update uploads set done = 0');
  transaction.touch('unsent', 'queued');
}

async function offer(transaction: LocalTransaction, lost: Lost[]) {
  const actor = await transaction.currentActor();
  for (const { type, op, body, serverBody } of lost) {
    const record = JSON.parse(body);
    if (!isRecordType(type) || !(await mayWrite(actor, type, record, transaction))) continue;
    await transaction.sql.run('insert into server_versions values (?, ?, ?)', type, record.id, serverBody);
    await enqueueChange(transaction, { type, op, record }, { replacesRefused: false });
  }
}
