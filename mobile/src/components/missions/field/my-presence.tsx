import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { checkIn, checkOut } from '../../../lib/missions/personnel';
import type { Person } from '../../../lib/missions/deployment';
import { startSearching } from '../../../lib/missions/searching';
import { useSharing } from '../../../lib/missions/use-sharing';
import { stopRecording, useRecording } from '../../../lib/recording';
import { useHasRole, useSession } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { Button, Card, Column, confirm, Notice, Text } from '../../ui';
import { describeStays } from '../personnel/describe-person';

const TITLES = { expected: 'notCheckedIn', present: 'youAreIn', gone: 'youAreOut' } as const;

export function MyPresence({ mission, me }: { mission: Mission; me: Person | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const isSharing = useSharing()?.missionId === mission.id;
  const recording = useRecording();
  const hasTimesheet = useHasRole(mission.orgId, 'member', 'roster');
  const { presence = 'expected', stays = [] } = me ?? {};
  const isOpen = mission.status !== 'closed';
  const who = { userId: session.userId, helperName: null };

  async function leave() {
    const text = t(isSharing ? 'personnel.checkOutSharingText' : 'personnel.checkOutText');
    if (
      !(await confirm({ title: t('personnel.checkOutTitle'), text, confirmLabel: t('personnel.backSafe') }))
    )
      return;
    // Otherwise it would record the drive home.
    if (isSharing) await stopRecording();
    await session.store.transact((records) => checkOut(records, mission.id, who));
  }

  return (
    <Card>
      <Column gap="hair">
        <Text variant="strong">{t(`personnel.${isOpen ? TITLES[presence] : 'yourTime'}`)}</Text>
        <Text variant="compact" tone="muted">
          {describeStays(stays, format) || t('personnel.notCheckedInHint')}
        </Text>
      </Column>
      {isOpen && presence === 'present' && (
        <Button large kind="plain" icon={LogOut} label={t('personnel.checkOut')} onPress={leave} />
      )}
      {isOpen && presence !== 'present' && (
        <Button
          large
          kind={presence === 'gone' ? 'plain' : 'main'}
          icon={LogIn}
          label={t('personnel.checkIn')}
          onPress={() => session.store.transact((records) => checkIn(records, mission.id, who))}
        />
      )}
      {isOpen && presence === 'expected' && me?.response && (
        <Button
          kind="quiet"
          label={t('alerts.changeAnswer')}
          onPress={() => router.push(`/alerts/${mission.alertId}`)}
        />
      )}
      {isOpen && presence === 'present' && !isSharing && (
        <Button
          kind="quiet"
          label={t('searching.share')}
          onPress={() =>
            startSearching(session, mission.id, null, { role: 'handler', dogId: null, name: mission.title })
          }
        />
      )}
      {!isOpen && presence === 'present' && recording && recording.startedAt < mission.closedAt! && (
        <Notice
          tone="signal"
          text={t('searching.recordingGoesOn')}
          action={{ label: t('searching.toRecording'), onPress: () => router.navigate('/record') }}
        />
      )}
      {hasTimesheet && (!isOpen || presence === 'gone') && (
        <Button kind="quiet" label={t('personnel.toTimesheet')} onPress={() => router.push('/timesheet')} />
      )}
    </Card>
  );
}
