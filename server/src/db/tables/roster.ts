import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { organizationReference } from './organizations';
import { userReference } from './users';

const memberDayColumns = () => ({
  ...recordColumns(),
  orgId: organizationReference().notNull(),
  userId: userReference().notNull(),
  date: date().notNull(),
});

export const availabilityTable = pgTable(
  'availabilities',
  { ...memberDayColumns(), state: text().notNull() },
  (table) => [uniqueIndex().on(table.orgId, table.date, table.userId), index().on(table.userId)],
);

export const dutySlotTable = pgTable(
  'duty_slots',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    title: text().notNull(),
    needed: integer().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
  },
  (table) => [index().on(table.orgId, table.end), check('duty_ends_after_start', sql`"end" > start`)],
);

export const dutySignupTable = pgTable(
  'duty_signups',
  {
    ...recordColumns(),
    slotId: uuid()
      .notNull()
      .references(() => dutySlotTable.id),
    userId: userReference().notNull(),
  },
  (table) => [uniqueIndex().on(table.slotId, table.userId), index().on(table.userId)],
);

export const timeEntryTable = pgTable(
  'time_entries',
  {
    ...memberDayColumns(),
    hours: doublePrecision().notNull(),
    category: text().notNull(),
    notes: text().notNull(),
    sourceId: uuid(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.userId, table.date),
    check('hours_fit_a_day', sql`hours > 0 and hours <= 24`),
  ],
);

export const equipmentTable = pgTable(
  'equipment',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    name: text().notNull(),
    kind: text().notNull(),
    status: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

/** Drizzle cannot declare the constraint against overlaps, so that has a migration of its own. */
export const reservationTable = pgTable(
  'reservations',
  {
    ...recordColumns(),
    equipmentId: uuid()
      .notNull()
      .references(() => equipmentTable.id),
    userId: userReference().notNull(),
    from: instant().notNull(),
    to: instant().notNull(),
    firstDay: date(),
    lastDay: date(),
    purpose: text().notNull(),
  },
  (table) => [
    index().on(table.equipmentId, table.to),
    index().on(table.userId),
    check('reservation_ends_after_start', sql`"to" > "from"`),
  ],
);
