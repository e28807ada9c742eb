import type { Alert, Mission } from '@bringsel/core';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { standEveryoneDown } from '../../lib/alerts/actions';
import type { AppSession } from '../../lib/session/app-session';
import { useSession } from '../../lib/session/hooks';
import { Button, Column, goBack, Inline, Sheet, Text } from '../ui';

const ENDINGS = {
  close: {
    kind: 'main',
    icon: BellOff,
    act: ({ store }: AppSession, { id }: Alert) => store.update('alert', id, { status: 'closed' }),
  },
  standDown: { kind: 'destroy', icon: Undo2, act: standEveryoneDown },
  delete: {
    kind: 'danger',
    icon: Trash,
    act: ({ store }: AppSession, { id }: Alert) => store.remove('alert', id).then(() => goBack('/alerts')),
  },
} as const;

function endingsFor({ status, stoodDownAt }: Alert, mission: Mission | null) {
  const possible = {
    close: status === 'open',
    standDown: stoodDownAt === null && mission?.status !== 'closed',
    delete: status === 'closed' && !mission,
  };
  return (['close', 'standDown', 'delete'] as const).filter((ending) => possible[ending]);
}

type Props = { alert: Alert; mission: Mission | null; commands: boolean };

/** No ending can be undone, so a sheet first says what each does. */
export function AlertActions({ alert, mission, commands }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const [ending, setEnding] = useState(false);
  const endings = commands ? endingsFor(alert, mission) : [];
  const close = () => setEnding(false);

  return (
    <Inline wrap>
      {endings[0] && (
        <Button
          large
          kind="plain"
          style={styles.button}
          label={t(endings.length > 1 ? 'alerts.end' : `alerts.endings.${endings[0]}`)}
          onPress={() => setEnding(true)}
        />
      )}
      {mission && (
        <Button
          large
          style={styles.button}
          label={t('alerts.openMission')}
          onPress={() => router.push(`/missions/${mission.id}`)}
        />
      )}
      {ending && endings[0] && (
        <Sheet title={t('alerts.end')} onClose={close}>
          {endings.map((name) => {
            const { act, ...look } = ENDINGS[name];
            return (
              <Column key={name} gap="sm">
                <Button
                  large
                  {...look}
                  label={t(`alerts.endings.${name}`)}
                  onPress={() => act(session, alert).then(close)}
                />
                <Text variant="compact" tone="muted">
                  {t(`alerts.effects.${name}`)}
                </Text>
              </Column>
            );
          })}
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
