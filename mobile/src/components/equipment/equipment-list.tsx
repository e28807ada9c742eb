import {
  clocksOfDays,
  EQUIPMENT_KINDS,
  periodOfClocks,
  type Equipment,
  type Organization,
  type Reservation,
} from '@bringsel/core';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useHasRole } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { describePeriod } from '../roster/describe-period';
import { PeriodPicker } from '../roster/period-field';
import { useTeamToday } from '../roster/use-team-today';
import { Choices, IconButton, List, Row, Screen } from '../ui';
import { SyncTag } from '../sync/sync-tag';
import { useItemsIn, type ItemInPeriod } from './equipment-data';
import { KIND_ICONS, STANDING_TONES } from './item-looks';
import { ItemSheet } from './item-sheet';
import { LostReservationNotices } from './lost-reservations';
import { ReservationSheet } from './reservation-sheet';
import { ReservationTag } from './reservation-tag';

/** Answers "what is free on these days?" */
export function EquipmentList({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { id: orgId, timeZone } = organization;
  const isAdmin = useHasRole(orgId, 'admin');
  const [days, setDays] = useState(clocksOfDays(useTeamToday(organization)));
  const [kind, setKind] = useState<Equipment['kind'] | null>(null);
  const [adding, setAdding] = useState(false);
  const [reserving, setReserving] = useState<Equipment | null>(null);
  const period = periodOfClocks(days, timeZone);
  const { data: items, error, refetch } = useItemsIn(orgId, period);

  const describeHold = (held: Reservation) => joinParts(nameOf(held.userId), describePeriod(held, timeZone));

  function describeUse({ standing, during, next, notes }: ItemInPeriod) {
    if (standing === 'reserved') return during.map(describeHold).join('\n');
    return standing === 'free' && next
      ? t('equipment.next', { when: describePeriod(next, timeZone) })
      : notes;
  }

  return (
    <Screen
      title={t('nav.equipment')}
      parent="/team"
      layout="list"
      actions={
        isAdmin && (
          <IconButton kind="main" icon={Plus} label={t('equipment.add')} onPress={() => setAdding(true)} />
        )
      }
    >
      <List
        query={{ data: items?.filter((item) => !kind || item.kind === kind), error, refetch }}
        header={
          !!items?.length && (
            <>
              <LostReservationNotices />
              <PeriodPicker
                value={days}
                onChange={setDays}
                labels={[t('equipment.freeFrom'), t('equipment.freeUntil')]}
                error={period.to > period.from ? undefined : t('errors.period_backwards')}
              />
              <Choices
                filter
                label={t('equipment.kind')}
                options={[
                  { value: null, label: t('common.all') },
                  ...EQUIPMENT_KINDS.map((value) => ({
                    value,
                    label: t(`equipment.kindFilters.${value}`),
                    icon: KIND_ICONS[value],
                  })),
                ]}
                value={kind}
                onChange={setKind}
              />
            </>
          )
        }
        headingOf={({ standing }) => t(`equipment.standings.${standing}`)}
        renderRow={(item) => (
          <Row
            icon={KIND_ICONS[item.kind]}
            tone={STANDING_TONES[item.standing]}
            title={item.name}
            subtitle={describeUse(item)}
            tag={
              item.pending ? (
                <ReservationTag reservation={item.pending} />
              ) : (
                <SyncTag state={item.syncState} quiet />
              )
            }
            onPress={() => router.push(`/equipment/${item.id}`)}
            action={
              item.standing === 'free' && (
                <IconButton
                  icon={CalendarPlus}
                  tone="accent"
                  label={t('equipment.reserveItem', { name: item.name })}
                  onPress={() => setReserving(item)}
                />
              )
            }
          />
        )}
        empty={{
          icon: Truck,
          title: t('equipment.empty'),
          text: t(isAdmin ? 'equipment.emptyForAdmins' : 'equipment.emptyHint'),
          action: isAdmin && { label: t('equipment.addFirst'), onPress: () => setAdding(true) },
        }}
      />
      {adding && <ItemSheet orgId={orgId} onSaved={() => setKind(null)} onClose={() => setAdding(false)} />}
      {reserving && (
        <ReservationSheet
          item={reserving}
          timeZone={timeZone}
          period={days}
          onClose={() => setReserving(null)}
        />
      )}
    </Screen>
  );
}
