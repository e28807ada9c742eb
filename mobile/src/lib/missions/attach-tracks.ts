import type { Assignment, Track } from '@bringsel/core';
import type { LocalTransaction } from '../db/transaction';

/** Adds a finished track of the user's own to an assignment. */
export const attachTrack = (
  transaction: LocalTransaction,
  { id: assignmentId, missionId }: Assignment,
  track: Track,
) =>
  transaction.save('missionTrack', {
    missionId,
    assignmentId,
    trackId: track.id,
    ownerId: track.ownerId,
    dogId: track.dogId,
    role: track.role,
    origin: track.source === 'gpx' ? 'file' : 'recording',
    from: track.startedAt,
  });
