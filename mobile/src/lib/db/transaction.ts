import {
  checkWrite,
  deletionEffects,
  idForDraft,
  linksOf,
  loadActor,
  MAX_SYNC_BYTES,
  notFound,
  parseRecord,
  Refusal,
  withoutLink,
} from '@bringsel/core';
import type { Actor, Change, DraftOf, RecordKey, RecordOf, RecordType, Stamped } from '@bringsel/core';
import { photoIdOf } from '../photos/photo-url';
import { enqueueChange } from '../sync/outbox';
import type { Sql } from './driver';
import { LocalReader } from './reader';

/** A character takes at most three bytes, so such a record always fits into one sync request. */
const MAX_RECORD_LENGTH = MAX_SYNC_BYTES / 4;

export type Author = { userId: string; now(): number; randomId(): string };

/** What a deletion took away or unlinked, parents first. `restore` brings it back. */
export type Removal = { type: RecordType; record: Stamped }[];

/** A file that travels after its record. `kind` names its uploader, which finds the file by `key`. */
export type Upload = RecordKey & { kind: string; key: string };

export class LocalTransaction extends LocalReader {
  /** Record types and other topics whose queries are read again after the commit. */
  readonly topics = new Set<string>();
  private actor?: Promise<Actor>;

  constructor(
    sql: Sql,
    readonly author: Author,
  ) {
    super(sql);
  }

  touch(...topics: string[]) {
    for (const topic of topics) this.topics.add(topic);
  }

  /** Makes the record, or updates the one with the same id or identity. Fields that this version does not know stay. */
  async save<Type extends RecordType>(type: Type, draft: DraftOf<Type>): Promise<RecordOf<Type>> {
    const id = idForDraft(type, draft, this.author.randomId);
    const before = await this.body(type, id);
    const updatedAt = await this.stamp(type, id, before);
    const after = { ...before, ...parseRecord(type, { ...before, ...draft, id, updatedAt }) };
    if (JSON.stringify(after).length > MAX_RECORD_LENGTH)
      throw new Refusal('too_large', 'The record is too large.');
    await checkWrite(type, { actor: await this.currentActor(), before, after }, this);
    await this.change(type, 'put', after, after);
    if (typeof after.photoUrl === 'string' && after.photoUrl !== before?.photoUrl) {
      await this.queueUpload({ kind: 'photo', key: photoIdOf(after.photoUrl), type, id });
    }
    return after as RecordOf<Type>;
  }

  async update<Type extends RecordType>(type: Type, id: string, patch: Partial<RecordOf<Type>>) {
    if (!(await this.body(type, id))) throw notFound();
    return this.save(type, { ...patch, id } as unknown as DraftOf<Type>);
  }

  async remove(type: RecordType, id: string): Promise<Removal> {
    const before = await this.body(type, id);
    if (!before) return [];
    await checkWrite(type, { actor: await this.currentActor(), before, after: null }, this);
    const effects = await deletionEffects({ type, id }, this);
    const updatedAt = await this.stamp(type, id, before);
    await this.change(type, 'delete', { ...before, updatedAt }, null);
    await this.noteDeletion(type, id, updatedAt);

    // The server works out the same effects, also on other people's records, so we only ask for the outcome.
    for (const effect of effects) {
      await this.change(effect.type, 'refresh', { id: effect.before.id, updatedAt }, effect.after);
      if (!effect.after) await this.noteDeletion(effect.type, effect.before.id, updatedAt);
    }
    const affected = effects.map((effect) => ({ type: effect.type, record: effect.before })).reverse();
    return [{ type, record: before }, ...affected];
  }

  /** Undoes a removal, as far as the user may write what it took. */
  async restore(removal: Removal) {
    for (const [index, { type, record }] of removal.entries()) {
      const save = (version: Stamped) => this.save(type, version as RecordOf<RecordType>);
      // Nobody writes in another's name, so a trainer's score comes back without theirs.
      const others = linksOf(type, record).filter(
        (link) => link.type === 'user' && link.id !== this.author.userId,
      );
      try {
        await save(record).catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.code !== 'forbidden') throw error;
          return save(others.reduce(withoutLink, record));
        });
      } catch (error) {
        if (index === 0 || !(error instanceof Refusal)) throw error;
      }
    }
  }

  /** Queuing the same upload again sends it again. */
  async queueUpload({ kind, key, type, id }: Upload) {
    await this.sql.run(
      'insert or replace into uploads (kind, key, type, id) values (?, ?, ?, ?)',
      kind,
      key,
      type,
      id,
    );
    this.touch(type, 'unsent', 'queuedFile');
  }

  async keep(key: string, value: unknown) {
    await this.sql.run('insert or replace into kept_values values (?, ?)', key, JSON.stringify(value));
    this.touch(key);
  }

  currentActor() {
    return (this.actor ??= loadActor(this.author.userId, this));
  }

  /** Sets what the device shows, without telling the server. */
  async show(type: string, id: string, body: string | null) {
    if (body === null) await this.sql.run('delete from records where type = ? and id = ?', type, id);
    else await this.sql.run('insert or replace into records values (?, ?, ?)', type, id, body);
    this.touch(type);
  }

  private async change(type: RecordType, op: Change['op'], record: Stamped, shown: Stamped | null) {
    await enqueueChange(this, { type, op, record }, { replacesRefused: op !== 'refresh' || !shown });
    await this.show(type, record.id, shown && JSON.stringify({ ...shown, syncState: undefined }));
  }

  private async body(type: RecordType, id: string): Promise<Stamped | null> {
    const [row] = await this.sql.all<{ body: string }>(
      'select body from records where type = ? and id = ?',
      type,
      id,
    );
    return row ? JSON.parse(row.body) : null;
  }

  private noteDeletion(type: RecordType, id: string, deletedAt: number) {
    return this.sql.run('insert or replace into deletions values (?, ?, ?)', type, id, deletedAt);
  }

  /** Later than anything this device knows of the record, even if its clock is behind. */
  private async stamp(type: RecordType, id: string, before: Stamped | null) {
    if (before) return Math.max(this.author.now(), before.updatedAt + 1);
    const query = 'select deleted_at as at from deletions where type = ? and id = ?';
    const [deletion] = await this.sql.all<{ at: number }>(query, type, id);
    return Math.max(this.author.now(), (deletion?.at ?? 0) + 1);
  }
}
