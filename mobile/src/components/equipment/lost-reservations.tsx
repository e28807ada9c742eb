import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFault } from '../../lib/crash-reports';
import { describeError } from '../../lib/describe-error';
import { notifyNow } from '../../lib/notifications';
import { useSession } from '../../lib/session/hooks';
import { discardRefused } from '../../lib/sync/outbox';
import { confirm, Notice } from '../ui';
import { useLostReservations } from './equipment-data';
import { withHeldPeriod } from './overlap-refusal';

const TOLD = 'toldLostReservations';

/** Tells the user once, on any screen, that a reservation made without a connection has lost. */
export function LostReservationWatcher() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: lost } = useLostReservations();

  useEffect(() => {
    async function tell(losses: NonNullable<typeof lost>) {
      const attempts = losses.map(({ reservation }) => `${reservation.id} ${reservation.updatedAt}`);
      const told = (await store.kept<string[]>(TOLD)) ?? [];
      const untold = losses.filter((_, index) => !told.includes(attempts[index]!));
      if (!untold[0]) return;
      await store.keep(TOLD, attempts);

      const title = t('equipment.lost');
      const text = untold.map(({ refusal }) => describeError(withHeldPeriod(refusal))).join('\n');
      const href = `/equipment/${untold[0].reservation.equipmentId}`;
      await notifyNow({ id: untold[0].reservation.id, title, body: text, href });
      if (
        await confirm({
          title,
          text,
          confirmLabel: t('equipment.findOtherDays'),
          cancelLabel: t('common.close'),
        })
      )
        router.navigate(href);
    }
    if (lost?.length) tell(lost).catch(reportFault);
  }, [lost, store, t]);

  return null;
}

/** Stays until the reservation is moved or discarded. */
export function LostReservationNotices({ equipmentId }: { equipmentId?: string }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: lost = [] } = useLostReservations();
  return lost
    .filter(({ reservation }) => !equipmentId || reservation.equipmentId === equipmentId)
    .map(({ reservation: { id }, refusal }) => (
      <Notice
        key={id}
        tone="danger"
        title={t('equipment.lost')}
        text={describeError(withHeldPeriod(refusal))}
        action={{
          label: t('common.discard'),
          onPress: () => store.transact((records) => discardRefused(records, { type: 'reservation', id })),
        }}
      />
    ));
}
