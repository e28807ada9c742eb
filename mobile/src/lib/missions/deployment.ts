import { stillShares, type AlertResponse, type CheckIn, type SearchTeam } from '@bringsel/core';
import { compact, groupBy } from 'es-toolkit';
import type { LocalReader } from '../db/reader';

export type Team = SearchTeam & { dogName: string };

/** A member, a helper without the app or, with neither `userId` nor `helperName`, a former member. */
export type Person = Pick<CheckIn, 'userId' | 'helperName'> & {
  key: string;
  presence: 'expected' | 'present' | 'gone';
  /** The latest last. */
  stays: CheckIn[];
  response: AlertResponse | undefined;
  /** Null unless they share their position. */
  sharesSince: number | null;
};

export type Deployment = { teams: Team[]; people: Person[]; dogNames: Record<string, string> };

export const DEPLOYMENT_TOPICS = [
  'mission',
  'assignment',
  'assignmentStatus',
  'checkIn',
  'positionSharing',
  'alertResponse',
  'dog',
];

/** Who is on a mission, and in which teams. */
export async function readDeployment(records: LocalReader, missionId: string): Promise<Deployment> {
  // Asked at once, so that no sync comes between them.
  const [mission, assignments, statuses, checkIns, sharings, responses, dogs] = await Promise.all([
    records.get('mission', missionId),
    records.list('assignment', { where: { missionId }, orderBy: 'createdAt' }),
    records.find('assignmentStatus', { missionId }),
    records.list('checkIn', { where: { missionId }, orderBy: 'inAt' }),
    records.find('positionSharing', { missionId }),
    records.find('alertResponse', { alertId: missionId, answer: 'available' }),
    records.list('dog'),
  ]);
  const closedAt = mission?.closedAt ?? null;
  const dogNames = Object.fromEntries([
    ...responses.flatMap(({ dogId, dogName }) => (dogId ? [[dogId, dogName] as const] : [])),
    ...dogs.map(({ id, name }) => [id, name] as const),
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
    const sharing = sharings.find((one) => one.userId === userId);
    const sharesSince = stillShares({ closedAt, stays, sharing }) ? sharing!.since : null;
    return { key, userId, helperName, presence, stays, response: responseOf(userId), sharesSince };
  });

  const teams = assignments.map((assignment): Team => {
    const { id, dogId, memberIds, helperNames } = assignment;
    const reported = statuses.find(({ assignmentId }) => assignmentId === id);
    // A dog that its owner has not shared cannot be assigned, but their answer to the alert names it.
    const dogsBrought = compact(memberIds.map((userId) => responseOf(userId)?.dogName));
    const crew = people.filter(({ userId, helperName }) =>
      userId ? memberIds.includes(userId) : helperNames.includes(helperName ?? ''),
    );
    const checkedOut = crew.filter(({ presence }) => presence === 'gone').length;
    const isBack = checkedOut > 0 && checkedOut === memberIds.length + helperNames.length;
    const sharingTimes = compact(crew.map(({ sharesSince }) => sharesSince));
    const setOffTimes =
      reported?.status === 'searching' && !isBack ? [reported.updatedAt, ...sharingTimes] : sharingTimes;
    return {
      ...assignment,
      status: reported?.status ?? 'assigned',
      outSince: setOffTimes.length > 0 ? Math.max(...setOffTimes) : null,
      dogName: dogNames[dogId ?? ''] ?? dogsBrought.join(', '),
    };
  });
  return { teams, people, dogNames };
}
