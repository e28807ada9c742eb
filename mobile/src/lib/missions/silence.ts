import { contactWith, type Heard } from '@bringsel/core';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Deployment } from './deployment';

/** A team or, with no `name`, a member who is out without an assignment. */
type Silent = { id: string; name: string | null; heardAt: number };

export function whoIsSilent({ teams, people }: Deployment, heard: Heard): Silent[] {
  // People who have moved on to a second assignment are still one team.
  const current = uniqBy(
    sortBy(teams, [({ status }) => Number(status !== 'searching')]),
    ({ id, memberIds }) => [...memberIds].sort().join() || id,
  );
  const alone = people.flatMap(({ userId: id, sharesSince }) =>
    id && sharesSince !== null && !teams.some(({ memberIds }) => memberIds.includes(id))
      ? { id, name: null, callSign: '', memberIds: [id], outSince: sharesSince }
      : [],
  );
  return [...current, ...alone].flatMap((team) => {
    const { silent, heardAt } = contactWith(team, heard);
    return silent ? { id: team.id, name: team.callSign || team.name, heardAt } : [];
  });
}
