import { useCallback } from 'react';
import { useLocalQuery, useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';

/** The user's own dogs by name, retired ones last. */
export function useMyDogs() {
  const { userId } = useSession();
  return useLocalQuery({
    topics: ['dog'],
    key: ['mine'],
    read: async (store) =>
      (await store.find('dog', { ownerUserId: userId })).sort(
        (one, other) => Number(one.retired) - Number(other.retired) || one.name.localeCompare(other.name),
      ),
  });
}

/** Turns the id of an own or shared dog into its name. */
export function useDogNameOf() {
  const { data: dogs } = useRecords('dog');
  return useCallback((dogId: string | null) => dogs?.find(({ id }) => id === dogId)?.name ?? null, [dogs]);
}
