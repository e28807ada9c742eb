import { sql } from 'drizzle-orm';
import { boolean, check, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { organizationReference } from './organizations';
import { dogTable, trainingRecordTable } from './personal';
import { mapPlanTable } from './plans';
import { userReference } from './users';

const belongsTo = (parentId: () => AnyPgColumn) => uuid().notNull().references(parentId);

export const sessionTable = pgTable(
  'sessions',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    meetingPoint: jsonb(),
    place: text().notNull(),
    participantIds: uuid().array().notNull(),
    planId: uuid().references((): AnyPgColumn => mapPlanTable.id),
    notes: text().notNull(),
    cancelled: boolean().notNull(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.planId),
    index().using('gin', table.participantIds),
    check('session_ends_after_start', sql`"end" > start`),
  ],
);

const personAtSession = () => ({
  ...recordColumns(),
  sessionId: belongsTo(() => sessionTable.id),
  userId: userReference().notNull(),
});

export const sessionAnswerTable = pgTable(
  'session_answers',
  { ...personAtSession(), attending: boolean().notNull(), dogIds: uuid().array().notNull() },
  (table) => [
    uniqueIndex().on(table.sessionId, table.userId),
    index().on(table.userId),
    index().using('gin', table.dogIds),
  ],
);

export const attendanceTable = pgTable(
  'attendances',
  { ...personAtSession(), present: boolean().notNull() },
  (table) => [uniqueIndex().on(table.sessionId, table.userId), index().on(table.userId)],
);

export const programTable = pgTable(
  'programs',
  {
    ...recordColumns(),
    ownerId: userReference(),
    orgId: organizationReference(),
    name: text().notNull(),
    notes: text().notNull(),
    milestones: jsonb().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.orgId),
    check('program_has_one_holder', sql`num_nonnulls(owner_id, org_id) = 1`),
  ],
);

export const enrollmentTable = pgTable(
  'enrollments',
  { ...recordColumns(), programId: belongsTo(() => programTable.id), dogId: belongsTo(() => dogTable.id) },
  (table) => [uniqueIndex().on(table.programId, table.dogId), index().on(table.dogId)],
);

export const reachedMilestoneTable = pgTable(
  'reached_milestones',
  {
    ...recordColumns(),
    enrollmentId: belongsTo(() => enrollmentTable.id),
    milestoneId: uuid().notNull(),
    date: date().notNull(),
    trainerId: userReference(),
  },
  (table) => [uniqueIndex().on(table.enrollmentId, table.milestoneId), index().on(table.trainerId)],
);

export const feedbackTable = pgTable(
  'feedback',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    trainingRecordId: belongsTo(() => trainingRecordTable.id),
    handlerId: userReference().notNull(),
    trainerId: userReference(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.trainingRecordId),
    index().on(table.handlerId),
    index().on(table.trainerId),
  ],
);

export const feedbackReceiptTable = pgTable(
  'feedback_receipts',
  { ...recordColumns(), feedbackId: uuid().notNull(), userId: userReference().notNull() },
  (table) => [uniqueIndex().on(table.userId, table.feedbackId)],
);
