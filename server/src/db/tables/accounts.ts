import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owningUser } from './users';

export const accounts = pgTable(
  'accounts',
  {
    userId: owningUser().primaryKey(),
    email: text().notNull(),
    emailConfirmed: boolean().notNull(),
    /** The address belongs to another account. This one still opens by password, so that a typo can be mended. */
    displaced: boolean().notNull().default(false),
    passwordHash: text(),
  },
  (table) => [
    index().on(table.email),
    uniqueIndex('accounts_one_holder_per_email')
      .on(table.email)
      .where(sql`not displaced`),
  ],
);

export const tokens = pgTable(
  'tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owningUser(),
    hash: text().notNull().unique(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const attemptCounts = pgTable('attempt_counts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
