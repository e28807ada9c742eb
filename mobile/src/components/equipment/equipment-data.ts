import { EQUIPMENT_KINDS, holdsItem, type Period, type Reservation } from '@bringsel/core';
import { groupBy, sortBy } from 'es-toolkit';
import { useLocalQuery } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { listUnsent } from '../../lib/sync/unsent';

const STANDINGS = ['free', 'reserved', 'repair', 'retired'] as const;

/** An item, and whether it can be had in some period. */
export type ItemInPeriod = Stored<'equipment'> & {
  standing: (typeof STANDINGS)[number];
  during: Reservation[];
  next?: Reservation;
  pending?: Stored<'reservation'>;
};

/** Free ones first. */
export const useItemsIn = (orgId: string, { from, to }: Period) =>
  useLocalQuery({
    topics: ['equipment', 'reservation'],
    key: ['inPeriod', orgId, from, to],
    keepPrevious: true,
    async read(store): Promise<ItemInPeriod[]> {
      const items = await store.find('equipment', { orgId });
      items.sort((one, other) => one.name.localeCompare(other.name, undefined, { numeric: true }));
      const where = { equipmentId: { in: items.map(({ id }) => id) }, to: { gt: from } };
      const ahead = await store.list('reservation', { where, orderBy: 'from' });
      const byItem = groupBy(ahead.filter(holdsItem), ({ equipmentId }) => equipmentId);

      const standings = items.map((item): ItemInPeriod => {
        const reservations = byItem[item.id] ?? [];
        const during = reservations.filter((reservation) => reservation.from < to);
        const use = during.length > 0 ? 'reserved' : 'free';
        return {
          ...item,
          standing: item.status === 'ok' ? use : item.status,
          during,
          next: reservations[during.length],
          pending: reservations.find(({ syncState }) => syncState === 'local'),
        };
      });
      return sortBy(standings, [
        ({ standing }) => STANDINGS.indexOf(standing),
        ({ kind }) => EQUIPMENT_KINDS.indexOf(kind),
      ]);
    },
  });

/** Reservations made on this device that the server has refused. */
export const useLostReservations = () =>
  useLocalQuery({
    topics: ['reservation'],
    key: ['lost'],
    read: async (store) =>
      (await listUnsent(store)).flatMap(({ type, record, refusal, deleted }) =>
        type === 'reservation' && refusal && !deleted ? { reservation: record as Reservation, refusal } : [],
      ),
  });
