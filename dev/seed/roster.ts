import { dayInZone, daysFromTo, periodOfClocks, shiftDay, wholeDayPeriod } from '@bringsel/core';
import type { AvailabilityState, DraftOf } from '@bringsel/core';
import { range } from 'es-toolkit';
import { seededRandom, type Sample } from './sample';

const FRIDAY = 5;

type Calendar = { today: string; friday: string; timeZone: string; orgId: string };

const weekdayOf = (day: string) => new Date(day).getUTCDay();

export async function seedRoster(sample: Sample) {
  const { id: orgId, timeZone } = sample.organization;
  const today = dayInZone(sample.records.now, timeZone);
  const calendar = { orgId, timeZone, today, friday: shiftDay(today, (FRIDAY + 7 - weekdayOf(today)) % 7) };
  for (const seed of [seedAvailability, seedDuties, seedHours, seedEquipment]) await seed(sample, calendar);
}

/** Each has a weekday when work gets in the way, and a few days away. Some plan further ahead than others. */
async function seedAvailability({ records, members }: Sample, { orgId, today }: Calendar) {
  for (const [index, { id: userId }] of members.slice(0, -1).entries()) {
    const awayFrom = shiftDay(today, ((index * 11 + 12) % 27) - 2);
    const away = daysFromTo(awayFrom, shiftDay(awayFrom, 2 + (index % 4)));
    for (const date of daysFromTo(shiftDay(today, -7), shiftDay(today, 16 + ((index * 5) % 14)))) {
      const usual: AvailabilityState = weekdayOf(date) === 1 + (index % 5) ? 'limited' : 'available';
      await records.save('availability', { orgId, userId, date, state: away.includes(date) ? 'off' : usual });
    }
  }
}

async function seedDuties({ records, members }: Sample, { orgId, timeZone, friday }: Calendar) {
  const crews = [[3, 6, 9], [0, 1, 4], [2, 5], [7, 8, 10], [6], []];
  for (const [week, crew] of crews.entries()) {
    const day = shiftDay(friday, 7 * (week - 1));
    const { from, to } = periodOfClocks(
      { start: `${day}T18:00`, end: `${shiftDay(day, 3)}T06:00`, wholeDays: false },
      timeZone,
    );
    const slot = await records.save('dutySlot', {
      orgId,
      title: 'Weekend on call',
      start: from,
      end: to,
      needed: 3,
    });
    for (const index of crew)
      await records.save('dutySignup', { slotId: slot.id, userId: members[index]!.id });
  }
}

async function seedHours({ records, members }: Sample, { orgId, today }: Calendar) {
  const random = seededRandom(5);
  const jobs = [
    ['training', 'Indication work at the clubhouse'],
    ['maintenance', 'Cleaned the dog boxes'],
    ['training', 'Laid trails for the young dogs'],
    ['office', 'Grant application'],
    ['duty', 'Stand-by at the town run'],
    ['training', 'First aid for dogs'],
  ] as const;
  for (const [index, { id: userId }] of members.entries()) {
    for (const round of range(index < 4 ? 10 : 3)) {
      const [category, notes] = jobs[(index + round) % jobs.length]!;
      const date = shiftDay(today, -(1 + (index % 3) + (round * (round + 3)) / 2));
      await records.save('timeEntry', {
        orgId,
        userId,
        date,
        category,
        notes,
        hours: 1 + Math.floor(random() * 6) / 2,
      });
    }
  }
}

async function seedEquipment(
  { records, members, handler, trainer, commander }: Sample,
  { orgId, timeZone, today, friday }: Calendar,
) {
  const add = (item: Omit<DraftOf<'equipment'>, 'orgId'>) => records.save('equipment', { orgId, ...item });
  const van = await add({
    name: 'Team van',
    kind: 'vehicle',
    notes: 'Six dog boxes and five seats. The key hangs in the clubhouse safe.',
  });
  const radios = await add({
    name: 'Radio case',
    kind: 'gear',
    notes: 'Eight handhelds with spare batteries.',
  });
  const drone = await add({ name: 'Thermal drone', kind: 'gear', notes: 'Licensed pilots only.' });
  await add({ name: 'Command trailer', kind: 'vehicle', notes: 'Generator, mast and map table.' });
  await add({ name: 'GPS collars', kind: 'gear', notes: 'Four collars and a charger.' });
  await add({ name: 'Abseiling harness', kind: 'gear', status: 'repair', notes: 'A buckle is cracked.' });

  const reservations = [
    [van, trainer, shiftDay(friday, 1), 1, 'Rubble weekend'],
    [van, handler, shiftDay(friday, 7), 2, 'Mantrailing seminar'],
    [radios, commander, today, 1, 'Radio course'],
    [drone, members.at(-2)!, shiftDay(today, 4), 0, 'Flight practice'],
  ] as const;
  for (const [item, holder, firstDay, nights, purpose] of reservations) {
    const period = wholeDayPeriod(firstDay, shiftDay(firstDay, nights), timeZone);
    await records.save('reservation', { ...period, equipmentId: item.id, userId: holder.id, purpose });
  }
}
