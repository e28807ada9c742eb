import { wallClockAt, type Organization } from '@bringsel/core';
import { groupBy, keyBy } from 'es-toolkit';
import { useLocalQuery } from '../../lib/db/hooks';
import type { LocalStore } from '../../lib/db/store';
import { listMembers } from '../../lib/team/use-people';
import { useNow } from '../../lib/use-now';

async function listDogTeams(store: LocalStore, orgId: string, today: string) {
  const members = keyBy(await listMembers(store, orgId), ({ id }) => id);
  const availability = keyBy(
    await store.find('availability', { orgId, date: today }),
    ({ userId }) => userId,
  );
  const held = groupBy(await store.list('qualification'), ({ dogId, ownerId }) => dogId ?? ownerId);
  const given = groupBy(await store.list('vaccination'), ({ dogId }) => dogId);
  const dogs = await store.find('dog', { orgId, retired: false });
  return dogs
    .filter(({ ownerUserId }) => members[ownerUserId])
    .sort((one, other) => one.name.localeCompare(other.name))
    .map((dog) => ({
      id: dog.id,
      dog,
      handlerName: members[dog.ownerUserId]!.displayName,
      availability: availability[dog.ownerUserId]?.state,
      away: availability[dog.ownerUserId]?.state === 'off',
      qualifications: [...(held[dog.id] ?? []), ...(held[dog.ownerUserId] ?? [])],
      vaccinations: given[dog.id] ?? [],
    }));
}

/** Each shared working dog with its handler, and the day in the organization's time zone. */
export function useDogTeams({ id, timeZone }: Organization) {
  const today = wallClockAt(useNow(), timeZone).slice(0, 10);
  const query = useLocalQuery({
    topics: ['dog', 'membership', 'user', 'availability', 'qualification', 'vaccination'],
    key: ['dogTeams', id, today],
    read: (store) => listDogTeams(store, id, today),
  });
  return { query, today };
}
