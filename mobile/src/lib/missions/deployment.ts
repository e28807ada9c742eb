import { stillShares, type AlertResponse, type CheckIn, type SearchTeam } from '@bringsel/core';
import { compact, groupBy, sortBy } from 'es-toolkit';
import { useLocalQuery } from '../db/hooks';
import type { LocalReader } from '../db/reader';

export type Team = SearchTeam & { dogName: string };

/** A member, a helper without the app or, with neither `userId` nor `helperName`, a former member. */
export type Person = Pick<CheckIn, 'userId' | 'helperName'> & {
  key: string;
  presence: 'expected' | 'present' | 'gone';
  /** The latest last. */
  stays: CheckIn[];
  response: AlertResponse | undefined;
  sharing: boolean;
};

export type Deployment = { teams: Team[]; people: Person[]; dogNames: Record<string, string> };

async function readDeployment(records: LocalReader, missionId: string): Promise<Deployment> {
  const closedAt = (await records.get('mission', missionId))?.closedAt ?? null;
  const assignments = await records.list('assignment', { where: { missionId }, orderBy: 'createdAt' });
  const statuses = await records.find('assignmentStatus', { missionId });
  const checkIns = sortBy(await records.find('checkIn', { missionId }), ['inAt']);
  const sharings = await records.find('positionSharing', { missionId });
  const responses = await records.find('alertResponse', { alertId: missionId, answer: 'available' });
  const dogNames = Object.fromEntries([
    ...responses.flatMap(({ dogId, dogName }) => (dogId ? [[dogId, dogName] as const] : [])),
    ...(await records.list('dog')).map(({ id, name }) => [id, name] as const),
  ]);
  const responseOf = (userId: string | null) => responses.find((response) => response.userId === userId);

  const staysByPerson = groupBy(
    checkIns,
    ({ id, userId, helperName }) => userId ?? `helper ${helperName ?? id}`,
  );
  for (const { userId } of responses) staysByPerson[userId] ??= [];
  const people = Object.entries(staysByPerson).map(([key, stays]): Person => {
    const { userId, helperName } = stays[0] ?? { userId: key, helperName: null };
    const presence =
      stays.length === 0 ? 'expected' : stays.some(({ outAt }) => outAt === null) ? 'present' : 'gone';
    const sharing = stillShares({ closedAt, stays, sharing: sharings.find((one) => one.userId === userId) });
    return { key, userId, helperName, presence, stays, response: responseOf(userId), sharing };
  });

  const teams = assignments.map((assignment): Team => {
    const { id, dogId, memberIds, createdAt } = assignment;
    const reported = statuses.find(({ assignmentId }) => assignmentId === id);
    // A dog that its owner has not shared cannot be assigned, but their answer to the alert names it.
    const dogsBrought = compact(memberIds.map((userId) => responseOf(userId)?.dogName));
    return {
      ...assignment,
      status: reported?.status ?? 'assigned',
      statusAt: reported?.updatedAt ?? createdAt,
      sharingIds: memberIds.filter((userId) =>
        people.some((person) => person.sharing && person.userId === userId),
      ),
      dogName: dogNames[dogId ?? ''] ?? dogsBrought.join(', '),
    };
  });
  return { teams, people, dogNames };
}

/** Who is on a mission, and in which teams. */
export const useDeployment = (missionId: string) =>
  useLocalQuery({
    topics: [
      'mission',
      'assignment',
      'assignmentStatus',
      'checkIn',
      'positionSharing',
      'alertResponse',
      'dog',
    ],
    key: ['deployment', missionId],
    read: (store) => readDeployment(store, missionId),
  });
