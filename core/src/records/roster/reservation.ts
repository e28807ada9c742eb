import { minBy, pick } from 'es-toolkit';
import type { z } from 'zod';
import { invalidInput, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader } from '../definition';
import { field, recordSchema } from '../fields';
import { toMember } from '../grants';
import { requireActiveMember } from './active-member';
import { equipment, type Equipment } from './equipment';
import { checkPeriod, daysMatchInstants } from './period';

export const MAX_RESERVATION_DAYS = 731;

/** It holds the item up to, but not including, `to`, so the next one can start at that moment. */
export const reservationSchema = recordSchema({
  equipmentId: field.id(),
  userId: field.id(),
  from: field.instant(),
  to: field.instant(),
  /** Set for whole days, which must read the same in every time zone. The last day is included. */
  firstDay: field.optional(field.day()),
  lastDay: field.optional(field.day()),
  purpose: field.text(300).default(''),
});
export type Reservation = z.infer<typeof reservationSchema>;

/** A device keeps showing a reservation that the server refused, but it holds nothing. */
export const holdsItem = (reservation: Reservation & { syncState?: string }) =>
  reservation.syncState !== 'failed';

async function refuseOverlap({ id, from, to }: Reservation, item: Equipment, records: RecordReader) {
  const overlapping = await records.find('reservation', {
    equipmentId: item.id,
    to: { gt: from },
    from: { lt: to },
  });
  const held = minBy(
    overlapping.filter((other) => other.id !== id && holdsItem(other)),
    (other) => other.from,
  );
  if (!held) return;
  const holder = (await records.get('user', held.userId))?.displayName ?? null;
  const { timeZone } = (await records.get('organization', item.orgId))!;
  throw new Refusal('reservation_overlap', 'The item is already reserved at that time.', {
    status: 409,
    details: { item: item.name, holder, timeZone, ...pick(held, ['from', 'to', 'firstDay', 'lastDay']) },
  });
}

export const reservation: RecordDefinition<typeof reservationSchema> = {
  schema: reservationSchema,
  references: {
    equipmentId: { to: 'equipment', onDelete: 'cascade' },
    userId: { to: 'user', onDelete: 'cascade' },
  },
  fixed: ['equipmentId', 'userId'],
  indexes: [['equipmentId', 'to']],
  async readers({ equipmentId }, records) {
    const item = await records.get('equipment', equipmentId);
    return item ? equipment.readers(item, records) : [];
  },
  async writers({ equipmentId, userId }, records) {
    const item = await records.get('equipment', equipmentId);
    return item
      ? [toMember(item.orgId, userId, 'equipment'), ...(await equipment.writers(item, records))]
      : [];
  },
  async check({ before, after }, records) {
    if (!after) return;
    checkPeriod(after, MAX_RESERVATION_DAYS);
    if (!daysMatchInstants(after))
      throw invalidInput([{ path: ['firstDay'], message: 'The days must match from and to' }]);
    const item = (await records.get('equipment', after.equipmentId))!;
    if (!before) await requireActiveMember(item.orgId, after.userId, records);
    const claimsMore = !before || after.from < before.from || after.to > before.to;
    if (claimsMore && item.status !== 'ok') {
      throw new Refusal(`item_${item.status}`, 'An item in repair or retired cannot be reserved.', {
        status: 409,
        details: { item: item.name },
      });
    }
    await refuseOverlap(after, item, records);
  },
};
