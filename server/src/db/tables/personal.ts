import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { organizationTable } from './organizations';
import { sessionTable } from './team';
import { userReference } from './users';

export const dogTable = pgTable(
  'dogs',
  {
    ...recordColumns(),
    ownerUserId: userReference().notNull(),
    orgId: uuid().references(() => organizationTable.id),
    name: text().notNull(),
    breed: text().notNull(),
    birthDate: date(),
    photoUrl: text(),
    notes: text().notNull(),
    retired: boolean().notNull(),
  },
  (table) => [index().on(table.ownerUserId), index().on(table.orgId)],
);

export const trainingRecordTable = pgTable(
  'training_records',
  {
    ...recordColumns(),
    dogId: uuid()
      .notNull()
      .references(() => dogTable.id),
    handlerId: userReference().notNull(),
    sessionId: uuid().references((): AnyPgColumn => sessionTable.id),
    date: instant().notNull(),
    type: text().notNull(),
    difficulty: integer().notNull(),
    result: text().notNull(),
    score: integer(),
    assessorId: userReference(),
    notes: text().notNull(),
    trackIds: uuid().array().notNull(),
    durationMin: integer(),
    trailAgeMin: integer(),
    place: text().notNull(),
    terrain: text(),
    temperatureC: doublePrecision(),
    wind: text(),
    precipitation: text(),
    blinding: text(),
    scentArticle: text().notNull(),
    hidesPlaced: integer(),
    hidesFound: integer(),
    falseAlerts: integer(),
    nextFocus: text().notNull(),
  },
  (table) => [
    index().on(table.dogId),
    index().on(table.handlerId),
    index().on(table.sessionId),
    index().on(table.assessorId),
    index().using('gin', table.trackIds),
    check('training_difficulty_range', sql`difficulty between 1 and 5`),
    check('training_score_range', sql`score between 0 and 100`),
  ],
);
