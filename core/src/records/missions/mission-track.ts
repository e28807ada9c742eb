import { z } from 'zod';
import type { Segments } from '../../geo';
import { forbidden } from '../../refusal';
import { segmentsInWindow } from '../../tracks/figures';
import type { RecordDefinition, RecordReader, Write } from '../definition';
import { field, recordSchema } from '../fields';
import { holdsAny } from '../grants';
import { TRACK_ROLES } from '../tracking/track';
import {
  commandersAnd,
  everyoneOnMission,
  missionCommanders,
  refuseOnceClosed,
  TO_MISSION,
} from './mission-access';

/**
 * The part of a track that belongs to a mission. The track itself stays its owner's: the server hands out only
 * the points from `from` to `until`, and keeps a copy of those when the track is deleted.
 */
export const missionTrackSchema = recordSchema({
  missionId: field.id(),
  assignmentId: field.optional(field.id()),
  trackId: field.optional(field.id()),
  ownerId: field.optional(field.id()),
  dogId: field.optional(field.id()),
  role: z.enum(TRACK_ROLES),
  /** `live`: shared while it was walked. `recording` and `file`: attached afterwards. */
  origin: z.enum(['live', 'recording', 'file']),
  /** Null for a file without times. */
  from: field.optional(field.instant()),
  /** Null while sharing goes on. It only ever moves earlier. */
  until: field.optional(field.instant()),
  /** Set by the server on what arrived after the mission closed. */
  late: z.boolean().default(false),
});
export type MissionTrack = z.infer<typeof missionTrackSchema>;

export const sharedPartOf = (segments: Segments, { origin, from, until }: MissionTrack): Segments =>
  origin === 'file' ? segments : segmentsInWindow(segments, { from, to: until });

function capturedAt({ before, after }: Write<MissionTrack>) {
  if (!after || (before && before.assignmentId !== after.assignmentId)) return undefined;
  if (before) return before.until === after.until ? 0 : after.updatedAt;
  return after.origin === 'file' ? after.updatedAt : (after.from ?? after.updatedAt);
}

async function mayChange({ actor, before, after }: Write<MissionTrack>, records: RecordReader) {
  if (!after) return before!.origin !== 'live' || holdsAny(actor, await missionCommanders(before!, records));
  const linked = await records.get('assignment', after.assignmentId);
  if (linked && linked.missionId !== after.missionId) return false;
  if (before && (after.until ?? Infinity) > (before.until ?? Infinity)) return false;
  if (before && before.trackId === after.trackId)
    return after.ownerId === actor.userId || after.until === before.until;
  const track = await records.get('track', after.trackId);
  return !before?.trackId && after.ownerId === actor.userId && track?.ownerId === actor.userId;
}

export const missionTrack: RecordDefinition<typeof missionTrackSchema> = {
  schema: missionTrackSchema,
  references: {
    missionId: TO_MISSION,
    assignmentId: { to: 'assignment', onDelete: 'unlink' },
    trackId: { to: 'track', onDelete: 'unlink' },
    ownerId: { to: 'user', onDelete: 'unlink' },
    dogId: { to: 'dog', onDelete: 'unlink' },
  },
  fixed: ['missionId', 'ownerId', 'role', 'origin', 'from'],
  indexes: [['missionId'], ['trackId']],
  readers: everyoneOnMission,
  writers: (shared, records) => commandersAnd([shared.ownerId], shared, records),
  async check(write, records) {
    await refuseOnceClosed((write.after ?? write.before)!, records, capturedAt(write));
    if (!(await mayChange(write, records))) throw forbidden();
  },
  // Whichever device learns of it last, the earliest end of sharing holds.
  reconcile: (winner, loser) =>
    (loser.until ?? Infinity) < (winner.until ?? Infinity) ? { ...winner, until: loser.until } : winner,
};
