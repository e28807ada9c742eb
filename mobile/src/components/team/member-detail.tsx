import type { Organization } from '@bringsel/core';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useMembers, type Member } from '../../lib/team/use-people';
import { QualificationRows } from '../dog-record/qualification-rows';
import { DogRow } from '../dogs/dog-row';
import { Button, confirm, goBack, Loaded, Row, RowGroup, Screen, Section, showToast, Text } from '../ui';
import { callNumber } from './call-number';
import { PortraitHeader } from './portrait-header';
import { RoleToggles } from './role-toggles';
import { describeRoles } from './roles';

export function MemberDetail({ organization, userId }: { organization: Organization; userId: string }) {
  const { t } = useTranslation();
  const isMe = useSession().userId === userId;
  const isAdmin = useHasRole(organization.id, 'admin');
  const { data: members, error, refetch } = useMembers(organization.id);
  const data = members && (members.find(({ id }) => id === userId) ?? null);

  return (
    <Screen title={t('roles.member')} parent="/members">
      <Loaded query={{ data, error, refetch }}>
        {(member) => (
          <>
            <PortraitHeader name={member.displayName} subtitle={describeRoles(member.membership.roles)} />
            <RowGroup>
              <PhoneRow member={member} isMe={isMe} />
            </RowGroup>
            <SharedDogs member={member} />
            <Section title={t('members.qualifications')}>
              <QualificationRows userId={userId} />
            </Section>
            {isAdmin && <RoleToggles member={member} team={members!} />}
            {isAdmin && !isMe && <RemoveButton member={member} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function PhoneRow({ member: { phone, displayName: name }, isMe }: { member: Member; isMe: boolean }) {
  const { t } = useTranslation();
  const title = phone || t('members.noPhone');
  if (isMe)
    return (
      <Row
        icon={Phone}
        title={title}
        subtitle={t('members.phoneInSettings')}
        onPress={() => router.push('/settings')}
      />
    );
  if (!phone) return <Row icon={Phone} tone="muted" title={title} />;
  return (
    <Row
      icon={Phone}
      title={title}
      subtitle={t('members.call', { name })}
      onPress={() => callNumber(phone)}
    />
  );
}

function SharedDogs({ member: { id, membership } }: { member: Member }) {
  const { t } = useTranslation();
  const dogs = useRecords('dog', { where: { ownerUserId: id, orgId: membership.orgId }, orderBy: 'name' });
  return (
    <Section title={t('nav.dogs')}>
      <Loaded query={dogs}>
        {(shared) =>
          shared.length === 0 ? (
            <Text tone="muted">{t('members.noDogs')}</Text>
          ) : (
            <RowGroup>
              {shared.map((dog) => (
                <DogRow key={dog.id} dog={dog} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

function RemoveButton({ member: { displayName: name, membership } }: { member: Member }) {
  const { t } = useTranslation();
  const { store, sync } = useSession();

  async function askAndRemove() {
    const question = {
      title: t('members.removeTitle', { name }),
      text: t('members.removeText'),
      confirmLabel: t('common.remove'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.update('membership', membership.id, { status: 'removed' });
    goBack('/members');
    await sync.syncNow();
    const pending = (await store.get('membership', membership.id))?.syncState !== 'synced';
    showToast(t(pending ? 'members.removalWaits' : 'members.removed', { name }));
  }

  return <Button kind="danger" icon={UserMinus} label={t('members.remove')} onPress={askAndRemove} />;
}
