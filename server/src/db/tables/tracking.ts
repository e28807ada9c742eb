import {
  customType,
  doublePrecision,
  primaryKey,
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
import { owningUser, userReference } from './users';

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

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
    trackerId: uuid(),
    trackerWindows: jsonb().notNull(),
    blind: text(),
    revealedAt: instant(),
    receivedFrom: text(),
    status: text().notNull(),
    startedAt: instant(),
    endedAt: instant(),
    heardAt: instant(),
    start: jsonb(),
    distanceM: doublePrecision().notNull(),
    durationS: integer().notNull(),
    pointCount: integer().notNull(),
    chunkCount: integer().notNull(),
    shape: text().notNull(),
    waypoints: jsonb().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.dogId),
    index().on(table.partnerTrackId),
    index().on(table.trackerId),
  ],
);

/** Chunks outlive a deleted track for a while, so they refer to its owner and not to its row. */
export const trackChunks = pgTable(
  'track_chunks',
  {
    trackId: uuid().notNull(),
    seq: integer().notNull(),
    ownerId: owningUser(),
    bytes: bytes().notNull(),
    /** The points in this chunk and all before it, including those that a rewind took back. */
    pointsSoFar: integer().notNull(),
    lastAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.trackId, table.seq] }), index().on(table.ownerId)],
);

export const trackerTable = pgTable(
  'trackers',
  {
    ...recordColumns(),
    ownerId: userReference().notNull(),
    name: text().notNull(),
    kind: text().notNull(),
    dogId: uuid().references(() => dogTable.id),
    deviceId: text(),
  },
  (table) => [index().on(table.ownerId), index().on(table.dogId)],
);

const owningTracker = () =>
  uuid()
    .notNull()
    .references(() => trackerTable.id, { onDelete: 'cascade' });

export const trackerSecrets = pgTable('tracker_secrets', {
  trackerId: owningTracker().primaryKey(),
  secretHash: text().notNull().unique(),
  /** The one device that a Traccar server may forward with this secret: the first that it did. */
  forwardedForHash: text(),
});

/** What network trackers sent in the last day. Tracks copy from here what falls into their recording. */
export const trackerPositions = pgTable(
  'tracker_positions',
  {
    trackerId: owningTracker(),
    t: instant().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    ele: doublePrecision(),
    acc: doublePrecision(),
    speed: doublePrecision(),
    battery: integer(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.t] }), index().on(table.receivedAt)],
);

export const deletedTracks = pgTable(
  'deleted_tracks',
  { id: uuid().primaryKey(), ownerId: owningUser(), deletedAt: instant().notNull() },
  (table) => [index().on(table.ownerId)],
);
