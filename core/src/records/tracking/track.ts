import { z } from 'zod';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toUser } from '../grants';
import { trainingRecord } from '../personal/training-record';

export const TRACK_ROLES = ['dog', 'runner', 'handler', 'drone'] as const;
export type TrackRole = (typeof TRACK_ROLES)[number];

export const MARK_KINDS = ['indication', 'article', 'scentLost', 'scentRegained', 'find'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export const MAX_TRACK_WAYPOINTS = 5_000;

const waypointSchema = field.latLon().extend({
  name: field.optional(field.text(200)),
  t: field.optional(field.instant()),
  /** Set on marks made while working a trail. */
  mark: field.optional(z.enum(MARK_KINDS)),
});
export type TrackWaypoint = z.infer<typeof waypointSchema>;

/** What the track's one writer derives from its points, which travel apart from the record, in chunks. */
const trackFiguresSchema = z.object({
  status: z.enum(['recording', 'finished']).default('finished'),
  startedAt: field.optional(field.instant()),
  endedAt: field.optional(field.instant()),
  start: field.optional(field.latLon()),
  distanceM: z.number().min(0).default(0),
  durationS: z.int32().min(0).default(0),
  pointCount: z.int32().min(0).default(0),
  chunkCount: z.int32().min(0).default(0),
  /** The thumbnail: an SVG path in a box of 100 by 100. */
  shape: z
    .string()
    .max(4_000)
    .regex(/^[ML\d. ]*$/)
    .default(''),
  waypoints: z.array(waypointSchema).max(MAX_TRACK_WAYPOINTS).default([]),
});
export type TrackFigures = z.infer<typeof trackFiguresSchema>;

export const trackSchema = recordSchema({
  ownerId: field.id(),
  dogId: field.optional(field.id()),
  name: field.name(200),
  role: z.enum(TRACK_ROLES),
  source: z.enum(['phone', 'tracker', 'gpx']),
  /** Where the track sorts: its start or, if it has no times, its import. */
  date: field.instant(),
  /** The track that was recorded alongside this one. */
  partnerTrackId: field.optional(field.id()),
  /** Set on a trail that was handed over blind. */
  blind: field.optional(z.enum(['hidden', 'worked', 'revealedEarly'])),
  revealedAt: field.optional(field.instant()),
  /** The name of whoever handed this copy over. */
  receivedFrom: field.optional(field.text(120)),
  ...trackFiguresSchema.shape,
});
export type Track = z.infer<typeof trackSchema>;

const isFurtherAlong = (one: Track, other: Track) =>
  one.pointCount === other.pointCount
    ? one.status === 'finished' && other.status === 'recording'
    : one.pointCount > other.pointCount;

export const track: RecordDefinition<typeof trackSchema> = {
  schema: trackSchema,
  references: {
    ownerId: { to: 'user', onDelete: 'cascade' },
    dogId: { to: 'dog', onDelete: 'unlink' },
    partnerTrackId: { to: 'track', onDelete: 'unlink' },
  },
  fixed: ['ownerId', 'source'],
  indexes: [
    ['ownerId', 'date'],
    ['dogId', 'date'],
  ],
  async readers({ id, ownerId }, records) {
    const grants = [toUser(ownerId)];
    for (const training of await records.find('trainingRecord', {
      handlerId: ownerId,
      trackIds: { has: id },
    })) {
      grants.push(...(await trainingRecord.readers(training, records)));
    }
    return grants;
  },
  writers: ({ ownerId }) => [toUser(ownerId)],
  // A rename from a device that saw only the start of the recording must not cut the track short.
  reconcile: (winner, loser) =>
    isFurtherAlong(loser, winner) ? { ...winner, ...trackFiguresSchema.parse(loser) } : winner,
};
