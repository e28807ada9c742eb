import type { Mission } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useDeployment } from '../../lib/missions/use-deployment';
import { isInvolved } from '../../lib/missions/personnel';
import { useSharing } from '../../lib/missions/use-sharing';
import { useRecall } from '../../lib/missions/use-log';
import { useSession } from '../../lib/session/hooks';
import { HeroCard } from '../home/hero-card';
import { Button, Tag } from '../ui';

/** The newest open mission that the user commands, or takes part in and has not left. Undefined while it loads. */
export function useHomeMission(): Mission | null | undefined {
  const { userId } = useSession();
  return useLocalQuery({
    topics: ['mission', 'checkIn', 'alertResponse'],
    key: ['homeMission'],
    async read(store) {
      const where = { status: { in: ['planning', 'active'] } } as const;
      for (const mission of await store.list('mission', { where, orderBy: 'createdAt', descending: true })) {
        if (await isInvolved(mission, userId, store)) return mission;
      }
      return null;
    },
  }).data;
}

export function MissionHero({ mission }: { mission: Mission }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const sharing = useSharing();
  const recall = useRecall(mission.id);
  const teams = useDeployment(mission.id).data?.teams ?? [];
  const mine = teams.find(({ memberIds, status }) => memberIds.includes(userId) && status !== 'done');
  const searching = teams.filter(({ status }) => status === 'searching').length;
  const state = mine
    ? t('assignments.yoursIs', { name: mine.name })
    : t('missions.teamsSearching', { count: searching });
  return (
    <HeroCard
      tone="signal"
      eyebrow={joinParts(
        t(mission.exercise ? 'missions.exercise' : 'recordTypes.mission'),
        t(`missions.statuses.${mission.status}`),
      )}
      title={mission.title}
      text={
        recall
          ? `${t(`missionOrders.${recall.reason}.title`)}. ${t(`missionOrders.${recall.reason}.text`)}`
          : state
      }
    >
      <Button
        kind="signal"
        label={t('missions.open')}
        onPress={() => router.push(`/missions/${mission.id}`)}
      />
      {sharing?.missionId === mission.id && <Tag tone="good" label={t('searching.sharing')} />}
    </HeroCard>
  );
}
