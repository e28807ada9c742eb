import { maxBy } from 'es-toolkit';
import type { RecordReader } from '../definition';
import type { RecordOf } from '../registry';
import type { CheckIn } from './check-in';
import type { MissionState } from './live-position';
import type { Mission } from './mission';
import { latestOrder } from './mission-event';

/** What decides whether one member's position belongs to a mission. */
export type SharingTerms = {
  closedAt: number | null;
  stays: readonly CheckIn[];
  sharing: RecordOf<'positionSharing'> | undefined;
};

/** Sharing ends when the member stops it, when they are checked out, and when the mission closes. */
export function sharesAt(t: number, { closedAt, stays, sharing }: SharingTerms): boolean {
  const stay = maxBy(
    stays.filter(({ inAt }) => inAt <= t),
    ({ inAt }) => inAt,
  );
  const stoppedAt = sharing?.since === null ? sharing.updatedAt : null;
  return [closedAt, stay?.outAt, stoppedAt].every((end) => t <= (end ?? Infinity));
}

/** Checking in again does not bring back the sharing that a check-out has ended. */
export function stillShares({ closedAt, stays, sharing }: SharingTerms): boolean {
  const since = sharing?.since ?? null;
  return since !== null && closedAt === null && stays.every(({ outAt }) => outAt === null || outAt < since);
}

export const missionStateOf = async (
  { id, status, closedAt }: Mission,
  records: RecordReader,
): Promise<MissionState> => ({
  missionId: id,
  status,
  order:
    closedAt === null ? await latestOrder(id, records) : { t: closedAt, authorId: null, reason: 'closed' },
});
