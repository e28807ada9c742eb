import { clockPeriodSchema, periodOfClocks, reservationSchema } from '@bringsel/core';
import type { ClockPeriod, Equipment, Reservation } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { FormSheet, TextField, ToggleField, useSchemaForm } from '../forms';
import { describePeriod } from '../roster/describe-period';
import { PeriodField } from '../roster/period-field';
import { RemoveButton } from '../sync/remove-button';
import { showToast } from '../ui';
import { withHeldPeriod } from './overlap-refusal';

const formSchema = reservationSchema.pick({ purpose: true }).extend({ period: clockPeriodSchema });

type Props = {
  item: Equipment;
  timeZone: string;
  period: ClockPeriod;
  reservation?: Reservation;
  onClose(): void;
};

export function ReservationSheet({ item, timeZone, period: proposed, reservation, onClose }: Props) {
  const { t } = useTranslation();
  const { store, realtime, userId } = useSession();
  const form = useSchemaForm(formSchema, { period: proposed, purpose: reservation?.purpose ?? '' });

  return (
    <FormSheet
      title={t(reservation ? 'equipment.editReservation' : 'equipment.reserveItem', { name: item.name })}
      submitLabel={reservation ? undefined : t('equipment.confirmReservation')}
      form={form}
      onSubmit={async ({ period, purpose }) => {
        const held = periodOfClocks(period, timeZone);
        await store
          .save('reservation', {
            ...held,
            id: reservation?.id,
            equipmentId: item.id,
            userId: reservation?.userId ?? userId,
            purpose,
          })
          .catch((error: unknown) => Promise.reject(withHeldPeriod(error)));
        showToast(
          realtime.status.getState().connected
            ? t('equipment.reservedFor', { when: describePeriod(held, timeZone) })
            : t('equipment.pendingHint'),
        );
      }}
      onClose={onClose}
      extra={
        reservation && (
          <RemoveButton
            type="reservation"
            id={reservation.id}
            label={t('equipment.cancel')}
            message={t('equipment.cancelled')}
            onRemoved={onClose}
          />
        )
      }
    >
      <PeriodField form={form} timeZone={timeZone} />
      <ToggleField
        form={form}
        name="period.wholeDays"
        label={t('equipment.wholeDays')}
        hint={t('equipment.wholeDaysHint')}
      />
      <TextField form={form} name="purpose" label={t('equipment.purpose')} />
    </FormSheet>
  );
}
