import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';

export const userTable = pgTable('users', {
  ...recordColumns(),
  displayName: text().notNull(),
  phone: text().notNull(),
  coordFormat: text().notNull(),
  units: text().notNull(),
  language: text().notNull(),
  createdAt: instant().notNull(),
});

/** For synced records. They have no SQL cascade, because a deletion must also reach the feed. */
export const userReference = () => uuid().references(() => userTable.id);

/** For rows that only the server holds, and that go with the account. */
export const owningUser = () =>
  uuid()
    .notNull()
    .references(() => userTable.id, { onDelete: 'cascade' });
