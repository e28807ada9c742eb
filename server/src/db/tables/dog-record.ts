import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../columns';
import { dogTable } from './personal';
import { userReference } from './users';

const dogReference = () => uuid().references(() => dogTable.id);

export const qualificationTable = pgTable(
  'qualifications',
  {
    ...recordColumns(),
    ownerId: userReference().notNull(),
    dogId: dogReference(),
    type: text().notNull(),
    searchType: text(),
    issuedOn: date().notNull(),
    expiresOn: date(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.dogId),
    check('expires_after_issue', sql`expires_on >= issued_on`),
  ],
);

export const vaccinationTable = pgTable(
  'vaccinations',
  {
    ...recordColumns(),
    dogId: dogReference().notNull(),
    vaccine: text().notNull(),
    givenOn: date().notNull(),
    dueOn: date().notNull(),
  },
  (table) => [index().on(table.dogId), check('due_after_given', sql`due_on >= given_on`)],
);

export const goalTable = pgTable(
  'goals',
  {
    ...recordColumns(),
    dogId: dogReference().notNull(),
    text: text().notNull(),
    targetDate: date(),
    status: text().notNull(),
  },
  (table) => [index().on(table.dogId)],
);

export const reminderTable = pgTable(
  'reminders',
  {
    ...recordColumns(),
    userId: userReference().notNull(),
    dueOn: date().notNull(),
    text: text().notNull(),
    sourceId: uuid(),
    done: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);
