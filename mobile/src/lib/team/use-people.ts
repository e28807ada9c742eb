import type { Membership, User } from '@bringsel/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../db/hooks';
import type { LocalReader } from '../db/reader';

export type Member = User & { membership: Membership };

/** An organization's active members, by name. */
export async function listMembers(records: LocalReader, orgId: string): Promise<Member[]> {
  const memberships = await records.find('membership', { orgId, status: 'active' });
  const byUser = new Map(memberships.map((membership) => [membership.userId, membership]));
  const users = await records.find('user', { id: { in: [...byUser.keys()] } });
  // Hermes's `localeCompare` sets up a collator for each comparison, which is slow for a large team.
  const alphabet = new Intl.Collator();
  return users
    .map((user) => ({ ...user, membership: byUser.get(user.id)! }))
    .sort((one, other) => alphabet.compare(one.displayName, other.displayName));
}

export const useMembers = (orgId: string) =>
  useLocalQuery({
    topics: ['membership', 'user'],
    key: ['members', orgId],
    read: (store) => listMembers(store, orgId),
  });

/** Turns a user's id into their name. Whoever has left or deleted their account reads "Former member". */
export function useNameOf() {
  const { t } = useTranslation();
  const { data: names } = useLocalQuery({
    topics: ['user'],
    key: ['names'],
    read: async (store) =>
      Object.fromEntries((await store.list('user')).map(({ id, displayName }) => [id, displayName])),
  });
  return useCallback(
    (userId: string | null) => (names ? (names[userId ?? ''] ?? t('common.formerMember')) : ''),
    [names, t],
  );
}
