import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../lib/session/hooks';
import { useMembers, useNameOf } from '../../../lib/team/use-people';
import { Avatar, Button, confirm, goBack, Row, RowGroup, Sheet, showToast, Text } from '../../ui';
import { MapSettings } from './map-settings';

export function CommandSettings({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { store } = useSession();
  const commanders = useMembers(mission.orgId).data?.filter(({ membership }) =>
    membership.roles.includes('commander'),
  );
  const [handingOver, setHandingOver] = useState(false);
  const { id, alertId, commanderId } = mission;

  async function handOver(toId: string) {
    await store.update('mission', id, { commanderId: toId });
    setHandingOver(false);
    showToast(t('missions.handedOver', { name: nameOf(toId) }));
  }

  async function remove() {
    const question = {
      title: `${t('missions.delete')}?`,
      text: t('missions.deleteText'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await store.remove('mission', id);
    goBack('/missions');
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={UserCog}
          title={t('missions.handOver')}
          subtitle={t('missions.commandedBy', { name: nameOf(commanderId) })}
          onPress={() => setHandingOver(true)}
        />
        {alertId && (
          <Row icon={Siren} title={t('missions.toAlert')} onPress={() => router.push(`/alerts/${alertId}`)} />
        )}
      </RowGroup>
      <MapSettings mission={mission} />
      {mission.status === 'planning' && !alertId && (
        <Button kind="danger" icon={Trash} label={t('missions.delete')} onPress={remove} />
      )}
      {handingOver && (
        <Sheet title={t('missions.handOver')} onClose={() => setHandingOver(false)}>
          <RowGroup>
            {commanders?.map((commander) => (
              <Row
                key={commander.id}
                role="radio"
                checked={commander.id === commanderId}
                leading={<Avatar name={commander.displayName} />}
                title={commander.displayName}
                onPress={() => handOver(commander.id)}
              />
            ))}
          </RowGroup>
          <Text variant="note" tone="muted">
            {t('missions.handOverHint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
