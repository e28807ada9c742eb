import type { RecordType, Stamped } from '@bringsel/core';
import { bigint, boolean, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owningUser } from './users';

/** Writers hold this row's lock until they commit, so version order is commit order. */
export const scopes = pgTable('sync_scopes', {
  id: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
  epoch: text().notNull(),
});

/** Each commit gives its scopes a random epoch. A cursor with an epoch that is not here proves a restored backup. */
export const epochs = pgTable(
  'sync_epochs',
  {
    scope: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    epoch: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.epoch] })],
);

export const feed = pgTable(
  'sync_feed',
  {
    scope: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
    type: text().notNull(),
    id: uuid().notNull(),
    /** Whoever holds one of these keys in the scope reads the record. */
    keys: text().array().notNull(),
    /** Every key that ever did. Only their holders are told of a removal. */
    pastKeys: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.type, table.scope] }),
    uniqueIndex().on(table.scope, table.version),
  ],
);

export const tombstones = pgTable(
  'sync_tombstones',
  { type: text().notNull(), id: uuid().notNull(), deletedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.id, table.type] })],
);

export const sealKey = pgTable('sync_seal_key', {
  onlyRow: boolean().primaryKey().default(true),
  secret: text().notNull(),
});

/** What devices handed back after a restored backup, and cannot be stored in full yet. */
export const returnedVersions = pgTable('sync_returned_versions', {
  type: text().$type<RecordType>().notNull(),
  deleted: boolean().notNull(),
  record: jsonb().$type<Stamped>().notNull(),
  returnedAt: instant().notNull(),
});

export const appliedChanges = pgTable(
  'sync_applied_changes',
  { userId: owningUser(), changeId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);
