import { clocksOfDays, clocksOfPeriod, daysOfPeriod, holdsItem, wholeDayPeriod } from '@bringsel/core';
import type { ClockPeriod, Reservation } from '@bringsel/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { describePeriod } from '../roster/describe-period';
import { MonthCalendar, type DayLook } from '../roster/month-calendar';
import { monthOf } from '../roster/month-stepper';
import { useTeamToday } from '../roster/use-team-today';
import { Button, IconButton, Inline, List, Notice, Row, Screen, Tag, Text } from '../ui';
import { KIND_ICONS, STANDING_TONES } from './item-looks';
import { ItemSheet } from './item-sheet';
import { LostReservationNotices } from './lost-reservations';
import { ReservationSheet } from './reservation-sheet';
import { ReservationTag } from './reservation-tag';

export function ItemDetail({ item, timeZone }: { item: Stored<'equipment'>; timeZone: string }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { userId } = useSession();
  const isAdmin = useHasRole(item.orgId, 'admin');
  const today = useTeamToday({ timeZone });
  const [month, setMonth] = useState(monthOf(today));
  const [editingItem, setEditingItem] = useState(false);
  const [reserving, setReserving] = useState<{ period: ClockPeriod; reservation?: Reservation } | null>(null);

  // Everything ahead, and the past as far back as the calendar has been turned.
  const firstDay = `${[month, monthOf(today)].sort()[0]}-01`;
  const where = { equipmentId: item.id, to: { gt: wholeDayPeriod(firstDay, firstDay, timeZone).from } };
  const reservations = useLocalQuery({
    topics: ['reservation'],
    key: ['ofItem', where],
    read: (store) => store.list('reservation', { where, orderBy: 'from' }),
    keepPrevious: true,
  });
  const heldOn = useMemo(
    () =>
      new Map(
        reservations.data
          ?.filter(holdsItem)
          .flatMap((held) => daysOfPeriod(held, timeZone).map((day) => [day, held] as const)),
      ),
    [reservations.data, timeZone],
  );

  const mayChange = (reservation: Reservation) => isAdmin || reservation.userId === userId;
  const edit = (reservation: Reservation) =>
    setReserving({ reservation, period: clocksOfPeriod(reservation, timeZone) });

  function lookOf(day: string): DayLook {
    const held = heldOn.get(day);
    if (!held) return { words: t('equipment.standings.free') };
    return {
      words: nameOf(held.userId),
      tone: 'accent',
      icon: held.userId === userId ? UserRound : KIND_ICONS[item.kind],
    };
  }

  function pick([day]: string[]) {
    const held = heldOn.get(day!);
    if (held?.userId === userId) edit(held);
    else if (item.status === 'ok') setReserving({ period: clocksOfDays(day!) });
  }

  return (
    <Screen
      title={t(`equipment.kinds.${item.kind}`)}
      parent="/equipment"
      layout="list"
      actions={
        isAdmin && (
          <IconButton icon={Pencil} label={t('equipment.edit')} onPress={() => setEditingItem(true)} />
        )
      }
      footer={
        item.status === 'ok' && (
          <Button
            icon={CalendarPlus}
            label={t('equipment.reserve')}
            onPress={() => setReserving({ period: clocksOfDays([today, `${month}-01`].sort()[1]!) })}
          />
        )
      }
    >
      <List
        query={reservations}
        header={
          <>
            <Text variant="heading" role="heading" aria-level={2}>
              {item.name}
            </Text>
            <Inline>
              <Tag tone={STANDING_TONES[item.status]} label={t(`equipment.standings.${item.status}`)} />
            </Inline>
            {!!item.notes && <Text selectable>{item.notes}</Text>}
            {item.status !== 'ok' && (
              <Notice tone="caution" text={t(`errors.item_${item.status}`, { item: item.name })} />
            )}
            <LostReservationNotices equipmentId={item.id} />
            <MonthCalendar
              month={month}
              onMonthChange={setMonth}
              today={today}
              lookOf={lookOf}
              onPick={pick}
            />
          </>
        }
        headingOf={() => t('equipment.reservations')}
        renderRow={(reservation) => (
          <Row
            title={describePeriod(reservation, timeZone)}
            subtitle={joinParts(nameOf(reservation.userId), reservation.purpose)}
            tag={<ReservationTag reservation={reservation} />}
            onPress={mayChange(reservation) ? () => edit(reservation) : undefined}
          />
        )}
        empty={{ icon: CalendarPlus, title: t('equipment.noReservations') }}
      />
      {editingItem && <ItemSheet orgId={item.orgId} item={item} onClose={() => setEditingItem(false)} />}
      {reserving && (
        <ReservationSheet item={item} timeZone={timeZone} {...reserving} onClose={() => setReserving(null)} />
      )}
    </Screen>
  );
}
