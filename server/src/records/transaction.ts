import { randomUUID } from 'node:crypto';
import { deletionEffects, dependantsOf, idForDraft, notFound, parseRecord } from '@bringsel/core';
import type { Actor, DraftOf, RecordOf, RecordType, Stamped } from '@bringsel/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { tombstones } from '../db/schema';
import { askingTogether } from './ask-together';
import { DatabaseReader, tableOf } from './reader';

/** `actor` is null when the server itself writes, as it does for the effects of a deletion. */
export type StoredWrite<Body = Stamped> = { actor: Actor | null; before: Body | null; after: Body | null };
export type WriteHook<Body = Stamped> = (write: StoredWrite<Body>, records: RecordTransaction) => unknown;

/** Writes records inside one database transaction. It checks no permission: that is the caller's job. */
export class RecordTransaction extends DatabaseReader {
  readonly writes: (StoredWrite & { type: RecordType; id: string })[] = [];
  /** Set while versions are put back that a restored backup lost. They have had their effects already. */
  restoring = false;

  constructor(
    db: Database,
    readonly now: number,
    private readonly hooks: ReadonlyMap<RecordType, WriteHook[]>,
  ) {
    super(db);
  }

  /** Makes the record, or replaces the one with the same id or identity. */
  async save<Type extends RecordType>(type: Type, draft: DraftOf<Type>): Promise<RecordOf<Type>> {
    const id = idForDraft(type, draft, randomUUID);
    const record = parseRecord(type, { ...draft, id, updatedAt: this.stampAfter(await this.get(type, id)) });
    await this.put(type, record, null);
    return record as RecordOf<Type>;
  }

  async update<Type extends RecordType>(type: Type, id: string, patch: Partial<RecordOf<Type>>) {
    const stored = await this.get(type, id);
    if (!stored) throw notFound();
    return this.save(type, { ...stored, ...patch } as unknown as DraftOf<Type>);
  }

  async remove(type: RecordType, id: string) {
    await this.erase(type, id, this.stampAfter(await this.get(type, id)), null);
  }

  /** Like `remove` for each, but all that nothing links to go in one step. */
  async removeAll(type: RecordType, ids: string[]) {
    const together = askingTogether(this);
    const dependants = await Promise.all(ids.map((id) => dependantsOf({ type, id }, together)));
    for (const [index, id] of ids.entries()) if (dependants[index]!.length > 0) await this.remove(type, id);
    const rest = await this.find(type, { id: { in: ids } });
    const graves = rest.map((record) => ({ id: record.id, deletedAt: this.stampAfter(record) }));
    if (graves.length > 0) await this.bury(type, graves, null);
  }

  /** Empties a link. The stamp takes the smallest step, so that an edit made meanwhile still wins. */
  async unlinkAll(type: RecordType, field: string, linked: Stamped[]) {
    const table = tableOf(type);
    await this.db
      .update(table)
      .set({ [field]: null, updatedAt: sql`updated_at + interval '1 millisecond'` })
      .where(sql`${table.id} = any(${sql.param(linked.map(({ id }) => id))})`);
    for (const before of linked) {
      const after = { ...before, [field]: null, updatedAt: before.updatedAt + 1 };
      await this.noteWrite(type, before.id, { actor: null, before, after });
    }
  }

  /** Stores a valid record with the stamp that it carries. */
  async put(type: RecordType, after: Stamped, actor: Actor | null) {
    const before = await this.get(type, after.id);
    const table = tableOf(type);
    if (before) await this.db.update(table).set(after).where(eq(table.id, after.id));
    else await this.db.insert(table).values(after);
    await this.noteWrite(type, after.id, { actor, before, after });
  }

  /** Deletes a record and what depends on it, as of `deletedAt`. */
  async erase(type: RecordType, id: string, deletedAt: number, actor: Actor | null) {
    for (const { type: affected, before, after } of await deletionEffects({ type, id }, this)) {
      // The smallest step, so that an edit made meanwhile on another device still wins.
      if (after) await this.put(affected, { ...after, updatedAt: before.updatedAt + 1 }, null);
      else
        await this.bury(
          affected,
          [{ id: before.id, deletedAt: Math.max(deletedAt, before.updatedAt) }],
          null,
        );
    }
    await this.bury(type, [{ id, deletedAt }], actor);
  }

  /** Runs `work` in a savepoint: if it throws, only its own writes are undone. */
  async attempt<Result>(work: () => Promise<Result>): Promise<Result> {
    const writeCount = this.writes.length;
    try {
      return await this.db.transaction(work);
    } catch (error) {
      this.writes.length = writeCount;
      this.remembered.clear();
      throw error;
    }
  }

  private stampAfter(stored: Stamped | null) {
    return Math.max(this.now, (stored?.updatedAt ?? 0) + 1);
  }

  private async bury(type: RecordType, graves: { id: string; deletedAt: number }[], actor: Actor | null) {
    const stored: Stamped[] = [];
    for (const { id } of graves) {
      const record = await this.get(type, id);
      if (record) stored.push(record);
    }
    await this.db
      .insert(tombstones)
      .values(graves.map((grave) => ({ type, ...grave })))
      .onConflictDoUpdate({
        target: [tombstones.id, tombstones.type],
        set: { deletedAt: sql`excluded.deleted_at` },
      });
    if (stored.length === 0) return;
    const table = tableOf(type);
    const ids = stored.map(({ id }) => id);
    await this.db.delete(table).where(inArray(table.id, ids));
    for (const before of stored) await this.noteWrite(type, before.id, { actor, before, after: null });
  }

  private async noteWrite(type: RecordType, id: string, write: StoredWrite) {
    this.remembered.set(type + id, write.after);
    this.writes.push({ type, id, ...write });
    for (const hook of this.hooks.get(type) ?? []) await hook(write, this);
  }
}
