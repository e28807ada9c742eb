import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { dogTable } from './personal';
import { userReference } from './users';

export const trackTable = pgTable(
  'tracks',
  {
    ...recordColumns(),
    ownerId: userReference().notNull(),
    dogId: uuid().references(() => dogTable.id),
    name: text().notNull(),
    role: text().notNull(),
    source: text().notNull(),
    date: instant().notNull(),
    partnerTrackId: uuid().references((): AnyPgColumn => trackTable.id),
    blind: text(),
    revealedAt: instant(),
    receivedFrom: text(),
    status: text().notNull(),
    startedAt: instant(),
    endedAt: instant(),
    start: jsonb(),
    distanceM: doublePrecision().notNull(),
    durationS: integer().notNull(),
    pointCount: integer().notNull(),
    chunkCount: integer().notNull(),
    shape: text().notNull(),
    waypoints: jsonb().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.dogId), index().on(table.partnerTrackId)],
);
