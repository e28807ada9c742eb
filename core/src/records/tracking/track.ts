import { z } from 'zod';
import { forbidden } from '../../refusal';
import { keepReveal } from '../../trails/blind';
import type { RecordDefinition } from '../definition';
import { field, recordSchema } from '../fields';
import { toUser } from '../grants';
import { trainingRecord } from '../personal/training-record';

export const TRACK_ROLES = ['dog', 'runner', 'handler', 'drone'] as const;
export type TrackRole = (typeof TRACK_ROLES)[number];

export const MARK_KINDS = ['indication', 'article', 'scentLost', 'scentRegained', 'find'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export const MAX_TRACK_WAYPOINTS = 5_000;
const MAX_TRACKER_WINDOWS = 1_000;

const waypointSchema = field.latLon().extend({
  name: field.optional(field.text(200)),
  t: field.optional(field.instant()),
  /** Set on marks made while working a trail. */
  mark: field.optional(z.enum(MARK_KINDS)),
});
export type TrackWaypoint = z.infer<typeof waypointSchema>;

/** What the track's one writer derives from its points, which travel apart from the record, in chunks. */
const pointFiguresSchema = z.object({
  start: field.optional(field.latLon()),
  distanceM: z.number().min(0).default(0),
  pointCount: z.int32().min(0).default(0),
  chunkCount: z.int32().min(0).default(0),
  /** The thumbnail: an SVG path in a box of 100 by 100. Empty until the recording ends. */
  shape: z
    .string()
    .max(4_000)
    .regex(/^[ML\d. ]*$/)
    .default(''),
});
export type PointFigures = z.infer<typeof pointFiguresSchema>;

/** What the recording device says of how the recording went. */
const courseSchema = z.object({
  status: z.enum(['recording', 'finished']).default('finished'),
  startedAt: field.optional(field.instant()),
  endedAt: field.optional(field.instant()),
  /** When it last said so. Nobody else sets this, not even by finishing the track. */
  heardAt: field.optional(field.instant()),
  durationS: z.int32().min(0).default(0),
  waypoints: z.array(waypointSchema).max(MAX_TRACK_WAYPOINTS).default([]),
  /** When a network tracker's positions belong to the track: from each start to the next pause. */
  trackerWindows: z
    .array(z.object({ from: field.instant(), to: field.optional(field.instant()) }))
    .max(MAX_TRACKER_WINDOWS)
    .default([]),
});

export const trackSchema = recordSchema({
  ownerId: field.id(),
  dogId: field.optional(field.id()),
  name: field.name(200),
  role: z.enum(TRACK_ROLES),
  source: z.enum(['phone', 'tracker', 'gpx']),
  /** Where the track sorts: its start or, if it has no times, its import. */
  date: field.instant(),
  /** Points one way only: from a handler's track to the dog's, and from a dog's to the trail it worked. */
  partnerTrackId: field.optional(field.id()),
  /** Set where the server writes the points, from this network tracker's positions. */
  trackerId: field.optional(field.id()),
  /** Set on a trail that was handed over blind. */
  blind: field.optional(z.enum(['hidden', 'worked', 'revealedEarly'])),
  revealedAt: field.optional(field.instant()),
  /** The name of whoever handed this copy over. */
  receivedFrom: field.optional(field.text(120)),
  ...courseSchema.shape,
  ...pointFiguresSchema.shape,
});
export type Track = z.infer<typeof trackSchema>;

/** What it takes to save a track along with its points, which supply the rest. */
export type TrackFields = Pick<Track, 'name' | 'role' | 'source'> &
  Partial<Omit<z.input<typeof trackSchema>, 'updatedAt'>>;

export const track: RecordDefinition<typeof trackSchema> = {
  schema: trackSchema,
  references: {
    ownerId: { to: 'user', onDelete: 'cascade' },
    dogId: { to: 'dog', onDelete: 'unlink' },
    partnerTrackId: { to: 'track', onDelete: 'unlink' },
  },
  fixed: ['ownerId', 'source', 'trackerId'],
  indexes: [['ownerId', 'date'], ['dogId', 'date'], ['partnerTrackId']],
  // Whoever reads a training reads its tracks: the dog's trainers, and the team of its session.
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
  async check({ before, after }, records) {
    if (!after?.partnerTrackId || after.partnerTrackId === before?.partnerTrackId) return;
    const partner = await records.get('track', after.partnerTrackId);
    if (after.partnerTrackId === after.id || partner?.partnerTrackId === after.id) throw forbidden();
  },
  // An edit from a device that is behind must not cut the track short, reopen it or hide it again.
  // The recording device's last word also outweighs a Finish that was pressed elsewhere.
  reconcile(winner, loser) {
    const leadIn = (measure: (version: Track) => number) => measure(loser) - measure(winner);
    const news =
      leadIn(({ heardAt }) => heardAt ?? 0) || leadIn(({ status }) => Number(status === 'finished'));
    const chunks = leadIn(({ chunkCount }) => chunkCount);
    // A device can announce chunks that never arrive. Those that the server writes for a tracker are all there.
    const [missedNews, missedPoints] = [news > 0, (winner.trackerId ? chunks || news : news || chunks) > 0];
    if (!missedNews && !missedPoints) return keepReveal(winner, loser);
    const course = missedNews && courseSchema.parse(loser);
    return keepReveal({ ...winner, ...course, ...(missedPoints && pointFiguresSchema.parse(loser)) }, loser);
  },
};
