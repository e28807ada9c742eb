import { assignment, assignmentStatus } from './assignment';
import { checkIn, positionSharing } from './check-in';
import { mission } from './mission';
import { missionEvent } from './mission-event';
import { missionTrack } from './mission-track';
import { missionSweep, reviewNote } from './review';

export * from './assignment';
export * from './check-in';
export * from './live-position';
export * from './mission';
export * from './mission-access';
export * from './mission-event';
export * from './mission-track';
export * from './review';
export * from './sharing';
export * from './team-contact';
export * from './trail';

export const missionRecords = {
  mission,
  assignment,
  assignmentStatus,
  checkIn,
  positionSharing,
  missionEvent,
  missionTrack,
  missionSweep,
  reviewNote,
};
