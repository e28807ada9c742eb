import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { organizationReference } from './organizations';
import { dogTable } from './personal';
import { owningUser, userReference } from './users';

export const alertTable = pgTable(
  'alerts',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    raisedById: userReference(),
    title: text().notNull(),
    searchType: text().notNull(),
    briefing: text().notNull(),
    meetingPoint: jsonb(),
    exercise: boolean().notNull(),
    createdAt: instant().notNull(),
    status: text().notNull(),
    stoodDownAt: instant(),
  },
  (table) => [index().on(table.orgId), index().on(table.raisedById)],
);

const alertedMemberColumns = () => ({
  ...recordColumns(),
  alertId: uuid()
    .notNull()
    .references(() => alertTable.id),
  userId: userReference().notNull(),
});

export const alertResponseTable = pgTable(
  'alert_responses',
  {
    ...alertedMemberColumns(),
    answer: text().notNull(),
    etaMin: integer(),
    answeredAt: instant().notNull(),
    dogId: uuid().references(() => dogTable.id),
    dogName: text().notNull(),
    enteredById: userReference(),
  },
  (table) => [
    uniqueIndex().on(table.alertId, table.userId),
    index().on(table.userId),
    index().on(table.dogId),
  ],
);

export const alertReceiptTable = pgTable(
  'alert_receipts',
  { ...alertedMemberColumns(), via: text().notNull() },
  (table) => [uniqueIndex().on(table.alertId, table.userId, table.via), index().on(table.userId)],
);

export const pagerTable = pgTable('pagers', {
  ...recordColumns(),
  userId: userReference().notNull().unique(),
  address: text().notNull(),
});

/** The link in an alert mail. It lets one member answer one alert, and nothing else. */
export const answerLinks = pgTable(
  'answer_links',
  {
    keyHash: text().primaryKey(),
    alertId: uuid()
      .notNull()
      .references(() => alertTable.id, { onDelete: 'cascade' }),
    userId: owningUser(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.alertId)],
);
