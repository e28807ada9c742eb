import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from '../columns';
import { alertTable } from './alerts';
import { organizationReference } from './organizations';
import { dogTable } from './personal';
import { bytes, trackTable } from './tracking';
import { userReference, userTable } from './users';

export const missionTable = pgTable(
  'missions',
  {
    ...recordColumns(),
    orgId: organizationReference().notNull(),
    alertId: uuid().references(() => alertTable.id),
    title: text().notNull(),
    searchType: text().notNull(),
    exercise: boolean().notNull(),
    status: text().notNull(),
    commanderId: userReference(),
    briefing: text().notNull(),
    missingPerson: text().notNull(),
    photoUrl: text(),
    lastKnownPoint: jsonb(),
    meetingPoint: jsonb(),
    hazards: jsonb().notNull(),
    silenceMin: integer().notNull(),
    createdAt: instant().notNull(),
    startedAt: instant(),
    closedAt: instant(),
  },
  (table) => [index().on(table.orgId), index().on(table.alertId), index().on(table.commanderId)],
);

const missionPartColumns = () => ({
  ...recordColumns(),
  missionId: uuid()
    .notNull()
    .references(() => missionTable.id),
});

export const assignmentTable = pgTable(
  'assignments',
  {
    ...missionPartColumns(),
    name: text().notNull(),
    searchType: text().notNull(),
    areaPolygon: jsonb(),
    pattern: jsonb(),
    memberIds: uuid().array().notNull(),
    helperNames: text().array().notNull(),
    dogId: uuid().references(() => dogTable.id),
    callSign: text().notNull(),
    notes: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.missionId), index().on(table.dogId), index().using('gin', table.memberIds)],
);

export const assignmentStatusTable = pgTable(
  'assignment_statuses',
  {
    ...missionPartColumns(),
    assignmentId: uuid()
      .notNull()
      .unique()
      .references(() => assignmentTable.id),
    status: text().notNull(),
  },
  (table) => [index().on(table.missionId)],
);

export const checkInTable = pgTable(
  'check_ins',
  {
    ...missionPartColumns(),
    userId: userReference(),
    helperName: text(),
    shift: integer().notNull(),
    inAt: instant().notNull(),
    outAt: instant(),
    late: boolean().notNull(),
  },
  (table) => [index().on(table.missionId), index().on(table.userId)],
);

export const positionSharingTable = pgTable(
  'position_sharings',
  { ...missionPartColumns(), userId: userReference().notNull(), since: instant() },
  (table) => [index().on(table.missionId), index().on(table.userId)],
);

export const missionEventTable = pgTable(
  'mission_events',
  {
    ...missionPartColumns(),
    authorId: userReference(),
    t: instant().notNull(),
    kind: text().notNull(),
    change: text(),
    text: text().notNull(),
    subjectId: userReference(),
    subjectName: text(),
    assignmentId: uuid(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    windFromDeg: integer(),
    photoUrl: text(),
    correctsId: uuid(),
    late: boolean().notNull(),
  },
  (table) => [index().on(table.missionId), index().on(table.authorId), index().on(table.subjectId)],
);

export const missionTrackTable = pgTable(
  'mission_tracks',
  {
    ...missionPartColumns(),
    assignmentId: uuid().references(() => assignmentTable.id),
    trackId: uuid().references(() => trackTable.id),
    ownerId: userReference(),
    dogId: uuid().references(() => dogTable.id),
    role: text().notNull(),
    origin: text().notNull(),
    from: instant(),
    until: instant(),
    late: boolean().notNull(),
  },
  (table) => [
    index().on(table.missionId),
    index().on(table.assignmentId),
    index().on(table.trackId),
    index().on(table.ownerId),
    index().on(table.dogId),
  ],
);

export const missionSweepTable = pgTable(
  'mission_sweeps',
  { ...missionPartColumns(), sweepWidthM: doublePrecision().notNull() },
  (table) => [index().on(table.missionId)],
);

export const reviewNoteTable = pgTable(
  'review_notes',
  {
    ...missionPartColumns(),
    authorId: userReference(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.missionId), index().on(table.authorId)],
);

/** The shared part of a track that its owner has deleted. */
export const keptTrackParts = pgTable('kept_track_parts', {
  missionTrackId: uuid()
    .primaryKey()
    .references(() => missionTrackTable.id, { onDelete: 'cascade' }),
  points: bytes().notNull(),
});

/** Live positions, packed by carrier and 100 seconds at a time, so that a long night is read in few rows. */
export const trailPages = pgTable(
  'trail_pages',
  {
    missionId: uuid()
      .notNull()
      .references(() => missionTable.id, { onDelete: 'cascade' }),
    carrier: text().notNull(),
    page: integer().notNull(),
    userId: uuid().references(() => userTable.id, { onDelete: 'set null' }),
    role: text().$type<'handler' | 'dog'>().notNull(),
    dogId: uuid(),
    fixes: bytes().notNull(),
    /** The transaction that last added to the page. */
    writtenBy: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.missionId, table.carrier, table.page] }),
    index().on(table.userId),
  ],
);
