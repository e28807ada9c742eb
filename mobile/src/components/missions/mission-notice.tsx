import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useRecall } from '../../lib/missions/use-log';
import { useFormat } from '../../lib/use-format';
import { Notice } from '../ui';
import { useCommands } from './use-commands';

/** Says that the mission is closed, or that everyone is recalled. */
export function MissionNotice({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recall = useRecall(mission.id);
  const commands = useCommands(mission);
  if (mission.closedAt !== null) {
    return (
      <Notice
        icon={Lock}
        title={t('missions.closedAt', { when: format.dayAndTime(mission.closedAt) })}
        text={t('missions.closedHint')}
        action={{
          kind: 'main',
          label: t('missions.review'),
          onPress: () => router.push(`/missions/${mission.id}/review`),
        }}
      />
    );
  }
  if (!recall) return null;
  return (
    <Notice
      icon={Megaphone}
      tone={recall.reason === 'personFound' ? 'good' : 'signal'}
      title={joinParts(t(`missionOrders.${recall.reason}.title`), format.time(recall.t))}
      text={t(commands ? 'missionOrders.told' : `missionOrders.${recall.reason}.text`)}
    />
  );
}
