import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { organizationReference } from './organizations';

export const sessionTable = pgTable(
  'sessions',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
  },
  (table) => [index().on(table.orgId)],
);
