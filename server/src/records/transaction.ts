import { randomUUID } from 'node:crypto';
import { deletionEffects, idForDraft, notFound, parseRecord } from '@bringsel/core';
import type { Actor, DraftOf, RecordOf, RecordType, Stamped } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { tombstones } from '../db/schema';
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
      else await this.bury(affected, before.id, Math.max(deletedAt, before.updatedAt), null);
    }
    await this.bury(type, id, deletedAt, actor);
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

  private async bury(type: RecordType, id: string, deletedAt: number, actor: Actor | null) {
    const before = await this.get(type, id);
    await this.db
      .insert(tombstones)
      .values({ type, id, deletedAt })
      .onConflictDoUpdate({ target: [tombstones.id, tombstones.type], set: { deletedAt } });
    if (!before) return;
    const table = tableOf(type);
    await this.db.delete(table).where(eq(table.id, id));
    await this.noteWrite(type, id, { actor, before, after: null });
  }

  private async noteWrite(type: RecordType, id: string, write: StoredWrite) {
    this.remembered.set(type + id, write.after);
    this.writes.push({ type, id, ...write });
    for (const hook of this.hooks.get(type) ?? []) await hook(write, this);
  }
}
