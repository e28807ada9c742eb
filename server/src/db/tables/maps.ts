import type { Bounds } from '@bringsel/core';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userTable } from './users';

export const offlineAreas = pgTable(
  'offline_areas',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => userTable.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    sourceId: text().notNull(),
    bbox: jsonb().$type<Bounds>().notNull(),
    minZoom: integer().notNull(),
    maxZoom: integer().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [index().on(table.userId)],
);
