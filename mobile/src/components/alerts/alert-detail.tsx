import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { useHasRole } from '../../lib/session/hooks';
import { useSyncStatus } from '../../lib/sync/hooks';
import { PlaceCard } from '../places/place-card';
import { LiveNotice } from '../shell/live-notice';
import { Column, IconButton, Notice, Screen, Text } from '../ui';
import { AlertActions } from './alert-actions';
import { AlertTags } from './alert-tags';
import { MyAnswer } from './my-answer';
import { RollCall } from './roll-call';
import { useAlertOrigin } from './use-alert-origin';

export function AlertDetail({ alert }: { alert: Stored<'alert'> }) {
  const { t } = useTranslation();
  const { then } = useLocalSearchParams<{ then?: 'mission' }>();
  const commands = useHasRole(alert.orgId, 'commander', 'operations');
  const origin = useAlertOrigin(alert);
  const { data: mission } = useRecord('mission', alert.id);
  const isStuck = useSyncStatus(
    ({ problem }) => alert.syncState === 'failed' || (alert.syncState === 'local' && !!problem),
  );

  // Whoever accepts receives the mission a moment later. Without reception, this screen still has the meeting point.
  if (then === 'mission' && mission) return <Redirect href={`/missions/${mission.id}`} />;
  return (
    <Screen
      title={t('recordTypes.alert')}
      parent="/alerts"
      toolbar={<LiveNotice />}
      actions={
        commands &&
        alert.status === 'open' && (
          <IconButton
            icon={Pencil}
            label={t('alerts.edit')}
            onPress={() => router.push(`/alerts/${alert.id}/edit`)}
          />
        )
      }
      footer={
        mission !== undefined &&
        (commands || !!mission) && <AlertActions alert={alert} mission={mission} commands={commands} />
      }
    >
      {isStuck && <Notice tone="danger" title={t('alerts.notSent')} text={t('alerts.notSentHint')} />}
      <Column gap="sm">
        <AlertTags alert={alert} all />
        <Text variant="title" role="heading" aria-level={2} selectable>
          {alert.title}
        </Text>
        {!!alert.briefing && <Text selectable>{alert.briefing}</Text>}
        <Text variant="note" tone="muted">
          {origin}
        </Text>
      </Column>
      <MyAnswer
        alert={alert}
        missionIsOver={mission?.status === 'closed'}
        onAccepted={() => router.setParams({ then: 'mission' })}
      />
      {commands && <RollCall alert={alert} commands />}
      {alert.meetingPoint && <PlaceCard at={alert.meetingPoint} title={t('alerts.meetingPoint')} />}
      {!commands && <RollCall alert={alert} />}
    </Screen>
  );
}
