import type { RecordType, RefusalBody, Stamped } from '@bringsel/core';
import type { LocalReader } from '../db/reader';

export type UnsentItem = {
  id: string;
  type: RecordType;
  record: Stamped;
  deleted: boolean;
  refusal: RefusalBody | null;
};

export async function countUnsent({ sql }: LocalReader) {
  const [counts] = await sql.all<{ total: number; refused: number }>(
    'select count(*) as total, count(refusal) as refused from (select max(refusal) as refusal from unsent group by type, id)',
  );
  return counts!;
}

/** One item per record with a change or a file that has not reached the server, refused ones first. */
export async function listUnsent({ sql }: LocalReader): Promise<UnsentItem[]> {
  const rows = await sql.all<{
    id: string;
    type: RecordType;
    body: string;
    op: string | null;
    refusal: string | null;
  }>(
    `select item.id, item.type, item.refusal, outbox.op, coalesce(records.body, outbox.body) as body
     from (select type, id, max(refusal) as refusal from unsent group by type, id) item
     left join records using (type, id)
     left join outbox on seq = (select max(seq) from outbox where type = item.type and id = item.id and op != 'refresh')
     order by item.refusal is null, seq`,
  );
  return rows.map(({ id, type, body, op, refusal }) => ({
    id,
    type,
    record: JSON.parse(body),
    deleted: op === 'delete',
    refusal: refusal === null ? null : JSON.parse(refusal),
  }));
}
