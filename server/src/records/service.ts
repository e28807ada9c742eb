import { loadActor, mayRead, notFound, type RecordOf, type RecordType } from '@bringsel/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { isDeadlock } from '../db/errors';
import { SYNC_HINT, type Sockets } from '../realtime/sockets';
import { publishToFeed } from '../sync/feed';
import { DatabaseReader } from './reader';
import { RecordTransaction, type WriteHook } from './transaction';

const DEADLOCK_RETRIES = 3;

/** The one way to read and write synced records, so that the feed misses nothing. */
export class RecordService {
  private readonly hooks = new Map<RecordType, WriteHook[]>();

  constructor(
    private readonly db: Database,
    private readonly sockets: Sockets,
    private readonly now: () => number,
  ) {}

  reader() {
    return new DatabaseReader(this.db);
  }

  /** The record, or a 404 that does not tell "missing" from "not yours". */
  async readAs<Type extends RecordType>(userId: string, type: Type, id: string): Promise<RecordOf<Type>> {
    const reader = this.reader();
    const record = await reader.get(type, id);
    if (!record || !(await mayRead(await loadActor(userId, reader), type, record, reader))) throw notFound();
    return record;
  }

  /** Runs after each write of the type, in its transaction. A `Refusal` undoes the write. */
  onWrite<Type extends RecordType>(type: Type, hook: WriteHook<RecordOf<Type>>) {
    this.onStore(type, (write, records) => records.restoring || hook(write, records));
  }

  /** Also runs for what devices hand back after a restored backup, so it must log, announce and mail nothing. */
  onStore<Type extends RecordType>(type: Type, hook: WriteHook<RecordOf<Type>>) {
    this.hooks.set(type, [...(this.hooks.get(type) ?? []), hook as WriteHook]);
  }

  /**
   * Writers in the same organization take turns, so a rule such as "no overlap" sees every earlier write.
   * `work` runs again after a deadlock, so it must touch nothing but `records.db`.
   */
  async transact<Result>(
    userId: string,
    work: (records: RecordTransaction) => Promise<Result>,
  ): Promise<Result> {
    for (let retries = 0; ; retries++) {
      try {
        return await this.db.transaction(async (db) => {
          await lockScopesOf(db, userId);
          const records = new RecordTransaction(db, this.now(), this.hooks);
          const result = await work(records);
          await this.announce(records, await publishToFeed(records));
          return result;
        });
      } catch (error) {
        if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  private async announce(records: RecordTransaction, scopes: string[]) {
    if (scopes.length === 0) return;
    const members = await records.find('membership', { orgId: { in: scopes }, status: 'active' });
    // Someone who was just removed must hear of it too.
    const moved = records.writes
      .filter(({ type }) => type === 'membership')
      .map(({ before }) => before?.userId);
    const listeners = [...scopes, ...members.map(({ userId }) => userId), ...moved];
    await this.sockets.send(
      records.db,
      listeners.filter((id) => typeof id === 'string'),
      SYNC_HINT,
    );
  }
}

/** Organizations first and in id order, so that writers queue up instead of deadlocking. */
const lockScopesOf = (db: Database, userId: string) =>
  db.execute(sql`
    select id from sync_scopes
    where id = any(array(select org_id from memberships where user_id = ${userId} and status = 'active') || ${userId}::uuid)
    order by id = ${userId}, id
    for no key update`);
