import type { Alert } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeComing, describeKind } from '../../lib/alerts/describe-alert';
import { useMyResponse, useRollCall } from '../../lib/alerts/hooks';
import { useLocalQuery } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { HeroCard } from '../home/hero-card';
import { Button } from '../ui';

/** The newest open alert, an unanswered one first. One whose mission runs with the user gives way to that mission. */
export function useHomeAlert(): Alert | null {
  const { userId } = useSession();
  const { data } = useLocalQuery({
    topics: ['alert', 'alertResponse', 'mission'],
    key: ['home'],
    async read(store) {
      const open = await store.list('alert', {
        where: { status: 'open' },
        orderBy: 'createdAt',
        descending: true,
      });
      if (open.length === 0) return null;
      const among = { in: open.map(({ id }) => id) };
      const answered = (await store.find('alertResponse', { alertId: among, userId })).map(
        ({ alertId }) => alertId,
      );
      const running = (await store.find('mission', { id: among, status: 'active' })).map(({ id }) => id);
      const waiting = open.filter(({ id }) => !running.includes(id));
      return waiting.find(({ id }) => !answered.includes(id)) ?? waiting[0] ?? null;
    },
  });
  return data ?? null;
}

export function AlertHero({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMine = alert.raisedById === useSession().userId;
  const { data: response } = useMyResponse(alert.id);
  const { data: roll } = useRollCall(alert);

  function summary() {
    if (response)
      return response.answer === 'available' ? describeComing(response, format) : t('alerts.youDeclined');
    if (!isMine || !roll) return format.dayAndTime(alert.createdAt);
    return joinParts(
      t('alerts.comingCount', { count: roll.coming.length }),
      t('alerts.silentCount', { count: roll.silent.length }),
    );
  }

  return (
    <HeroCard tone="signal" eyebrow={describeKind(alert)} title={alert.title} text={summary()}>
      <Button
        kind="signal"
        label={t(response || isMine ? 'alerts.show' : 'alerts.answer')}
        onPress={() => router.push(`/alerts/${alert.id}`)}
      />
    </HeroCard>
  );
}
