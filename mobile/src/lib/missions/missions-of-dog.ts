import type { Assignment, Mission, RecordReader } from '@bringsel/core';
import { orderBy, uniq } from 'es-toolkit';

/** The missions that a dog was assigned to or has a track in, newest first. Reads `mission`, `assignment` and `missionTrack`. */
export async function missionsOfDog(
  records: RecordReader,
  dogId: string,
): Promise<(Mission & { assignments: Assignment[] })[]> {
  const assignments = await records.find('assignment', { dogId });
  const tracks = await records.find('missionTrack', { dogId });
  const missionIds = uniq([...assignments, ...tracks].map(({ missionId }) => missionId));
  return orderBy(await records.find('mission', { id: { in: missionIds } }), ['createdAt'], ['desc']).map(
    (mission) => ({
      ...mission,
      assignments: assignments.filter(({ missionId }) => missionId === mission.id),
    }),
  );
}
