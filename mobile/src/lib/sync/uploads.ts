import { isFinalRefusal } from '../api/client';
import type { LocalStore } from '../db/store';
import type { Upload } from '../db/transaction';

export type SendUpload = (upload: Upload, signal: AbortSignal) => Promise<unknown>;

/** An upload waits until the server has its record. One that keeps failing lets the others go first. */
const NEXT_UPLOAD = `
  select seq, kind, key, type, id, body ->> 'status' is not 'recording' as isLast
  from uploads cross join records using (type, id)
  where done = 0 and refusal is null and kind = ?
    and (type, id) not in (select type, id from server_versions where body is null)
    and (type, id) not in (select type, id from seals where lost)
  order by attempts, seq limit 1`;

/** Returns whether any record got its last file. A running recording has more to come. */
export async function sendUploads(store: LocalStore, kind: string, send: SendUpload, signal: AbortSignal) {
  let completedAny = false;
  while (!signal.aborted) {
    const [next] = await store.sql.all<Upload & { seq: number; isLast: number }>(NEXT_UPLOAD, kind);
    if (!next) break;
    const { seq, isLast, ...upload } = next;
    completedAny ||= !!isLast;
    let refusal: string | null = null;
    try {
      await send(upload, signal);
    } catch (error) {
      if (!isFinalRefusal(error)) {
        await store.sql.run('update uploads set attempts = attempts + 1 where seq = ?', seq);
        throw error;
      }
      refusal = JSON.stringify(error);
    }
    await store.transact(async (transaction) => {
      await transaction.sql.run(
        'update uploads set done = ?, refusal = ? where seq = ?',
        Number(!refusal),
        refusal,
        seq,
      );
      transaction.touch(upload.type, 'unsent');
    });
  }
  return completedAny;
}
