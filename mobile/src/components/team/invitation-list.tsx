import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { space } from '../../theme';
import { Button, confirm, Inline, List, Row, Screen, Tag } from '../ui';
import { describeRoles } from './roles';
import { sendInvitations } from './send-invitations';

export function InvitationList({ orgId }: { orgId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen title={t('invitations.title')} parent="/members" layout="list">
      <List
        query={useRecords('invitation', { where: { orgId }, orderBy: 'email' })}
        renderRow={(invitation) => (
          <InvitationRow invitation={invitation} expired={invitation.expiresAt <= now} />
        )}
        empty={{
          icon: Mail,
          title: t('invitations.empty'),
          action: { label: t('members.invite'), onPress: () => router.push('/members/invite') },
        }}
      />
    </Screen>
  );
}

function InvitationRow({ invitation, expired }: { invitation: Stored<'invitation'>; expired: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const session = useSession();
  const { id, orgId, email, roles } = invitation;
  const date = format.date(invitation.expiresAt);

  async function askAndRevoke() {
    const question = {
      title: t('invitations.revokeTitle'),
      text: t('invitations.revokeText', { email }),
      confirmLabel: t('invitations.revoke'),
    };
    if (await confirm({ ...question, destructive: true })) await session.store.remove('invitation', id);
  }

  return (
    <Row
      title={email}
      tag={expired && <Tag tone="caution" label={t('invitations.expired', { date })} />}
      subtitle={joinParts(
        !expired && t('invitations.validUntil', { date }),
        describeRoles(roles),
        t('invitations.from', { name: nameOf(invitation.invitedById) }),
      )}
    >
      <Inline wrap gap="none" style={{ marginLeft: -space.md }}>
        <Button
          kind="quiet"
          label={t('invitations.sendAgain')}
          onPress={() => sendInvitations(session, orgId, { emails: [email], roles })}
        />
        <Button kind="quiet" label={t('invitations.revoke')} onPress={askAndRevoke} />
      </Inline>
    </Row>
  );
}
