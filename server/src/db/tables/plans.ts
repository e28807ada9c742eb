import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns';
import { organizationTable } from './organizations';
import { userReference } from './users';

export const mapPlanTable = pgTable(
  'map_plans',
  {
    ...recordColumns(),
    ownerId: userReference().notNull(),
    orgId: uuid().references(() => organizationTable.id),
    name: text().notNull(),
    searchType: text().notNull(),
    mapId: text().notNull(),
    view: jsonb(),
    areas: jsonb().notNull(),
    circles: jsonb().notNull(),
    points: jsonb().notNull(),
    lines: jsonb().notNull(),
    patterns: jsonb().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.orgId)],
);
