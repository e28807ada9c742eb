import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { userReference } from './users';

export const organizationTable = pgTable('organizations', {
  ...recordColumns(),
  name: text().notNull(),
  timeZone: text().notNull(),
  modules: text().array().notNull(),
  createdAt: instant().notNull(),
});

export const organizationReference = () => uuid().references(() => organizationTable.id);

export const membershipTable = pgTable(
  'memberships',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    userId: userReference().notNull(),
    roles: text().array().notNull(),
    status: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.orgId, table.userId), index().on(table.userId)],
);
