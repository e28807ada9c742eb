import type { Track } from '@bringsel/core';
import { uniqBy } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../lib/db/hooks';
import { useOrganizations, useSession } from '../../../lib/session/hooks';
import { listMembers, type Member } from '../../../lib/team/use-people';
import { sendTrack } from '../../../lib/trails/hand-over';
import { Avatar, confirm, EmptyView, Loaded, Row, RowGroup, showToast } from '../../ui';

export function TeammateChoice({ track, name, blind }: { track: Track; name: string; blind: boolean }) {
  const { t } = useTranslation();
  const session = useSession();
  const orgIds = useOrganizations().map(({ id }) => id);
  const teammates = useLocalQuery({
    topics: ['membership', 'user'],
    key: ['teammates', orgIds],
    async read(store) {
      const members = await Promise.all(orgIds.map((orgId) => listMembers(store, orgId)));
      return uniqBy(members.flat(), ({ id }) => id).filter(({ id }) => id !== session.userId);
    },
  });

  async function sendTo({ id, displayName }: Member) {
    const sure = await confirm({
      title: t('handOver.sendTo', { name: displayName }),
      text: t(blind ? 'handOver.sendBlindText' : 'handOver.sendText'),
      confirmLabel: t('handOver.send'),
    });
    if (!sure) return;
    const { alreadySent } = await sendTrack(session, track.id, { recipientId: id, name, blind });
    showToast(t(alreadySent ? 'handOver.alreadySent' : 'handOver.sent', { name: displayName }));
  }

  return (
    <Loaded query={teammates}>
      {(members) =>
        members.length === 0 ? (
          <EmptyView icon={Users} title={t('handOver.noTeammates')} text={t('handOver.noTeammatesHint')} />
        ) : (
          <RowGroup>
            {members.map((member) => (
              <Row
                key={member.id}
                title={member.displayName}
                leading={<Avatar name={member.displayName} />}
                onPress={() => sendTo(member)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
