import type { Organization } from '@bringsel/core';
import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCount, useLocalQuery } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { matchesSearch } from '../../lib/matches-search';
import { useHasRole } from '../../lib/session/hooks';
import { listMembers, type Member } from '../../lib/team/use-people';
import { Avatar, IconButton, List, Row, RowGroup, Screen, TextBox } from '../ui';
import { callNumber } from './call-number';
import { describeRoles } from './roles';

const SEARCH_FROM = 10;

type ListedMember = Member & { dogNames: string };

const useListedMembers = (orgId: string) =>
  useLocalQuery({
    topics: ['membership', 'user', 'dog'],
    key: ['withDogNames', orgId],
    async read(store): Promise<ListedMember[]> {
      const dogs = await store.list('dog', { where: { orgId, retired: false }, orderBy: 'name' });
      const dogsOf = groupBy(dogs, ({ ownerUserId }) => ownerUserId);
      return (await listMembers(store, orgId)).map((member) => ({
        ...member,
        dogNames: (dogsOf[member.id] ?? []).map(({ name }) => name).join(', '),
      }));
    },
  });

const summaryOf = ({ membership, dogNames }: ListedMember) =>
  joinParts(describeRoles(membership.roles), dogNames);

export function MemberList({ organization: { id: orgId } }: { organization: Organization }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole(orgId, 'admin');
  const { data: members, error, refetch } = useListedMembers(orgId);
  const { data: invitedCount } = useCount('invitation', { orgId });
  const [typed, setTyped] = useState('');
  const found = members?.filter((member) =>
    matchesSearch(`${member.displayName} ${summaryOf(member)}`, typed),
  );
  const offersSearch = !!typed || (members?.length ?? 0) >= SEARCH_FROM;

  return (
    <Screen
      title={t('nav.members')}
      parent="/team"
      layout="list"
      actions={
        isAdmin && (
          <IconButton
            kind="main"
            icon={UserPlus}
            label={t('members.invite')}
            onPress={() => router.push('/members/invite')}
          />
        )
      }
      toolbar={
        offersSearch && (
          <TextBox
            hideLabel
            label={t('members.search')}
            placeholder={t('members.search')}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
          />
        )
      }
    >
      <List
        query={{ data: found, error, refetch }}
        header={
          !!invitedCount && (
            <RowGroup>
              <Row
                icon={Mail}
                title={t('invitations.title')}
                subtitle={t('invitations.count', { count: invitedCount })}
                onPress={() => router.push('/members/invitations')}
              />
            </RowGroup>
          )
        }
        renderRow={(member) => <MemberRow member={member} />}
        empty={{ icon: SearchX, title: t('members.noMatch') }}
      />
    </Screen>
  );
}

function MemberRow({ member }: { member: ListedMember }) {
  const { t } = useTranslation();
  const { id, displayName: name, phone } = member;
  return (
    <Row
      title={name}
      subtitle={summaryOf(member)}
      leading={<Avatar name={name} />}
      action={
        !!phone && (
          <IconButton
            icon={Phone}
            tone="accent"
            label={t('members.call', { name })}
            onPress={() => callNumber(phone)}
          />
        )
      }
      onPress={() => router.push(`/members/${id}`)}
    />
  );
}
