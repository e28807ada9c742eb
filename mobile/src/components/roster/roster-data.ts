import {
  daysOfMonth,
  daysOfPeriod,
  derivedId,
  periodOfClocks,
  reviewDuties,
  shiftDay,
  dayOnClock,
  timeOnClock,
} from '@bringsel/core';
import type {
  AvailabilityState,
  ClockPeriod,
  DutySlot,
  Organization,
  Period,
  TeamAvailability,
} from '@bringsel/core';
import { difference, range } from 'es-toolkit';
import { fieldSql, fromSql } from '../../lib/db/query-sql';
import type { LocalReader } from '../../lib/db/reader';
import type { LocalStore } from '../../lib/db/store';

type Days = { first: string; last: string; userIds?: string[] };

export const spanOfMonth = (month: string) => ({ first: `${month}-01`, last: daysOfMonth(month).at(-1)! });

/** SQLite folds thousands of records into one row a member, which is much faster than reading each. */
export async function readAvailability(
  { sql }: LocalReader,
  orgId: string,
  { first, last, userIds }: Days,
): Promise<TeamAvailability> {
  const { text, values } = fromSql('availability', {
    where: { orgId, date: { gte: first, lte: last }, userId: { in: userIds } },
  });
  const rows = await sql.all<{ userId: string; states: string }>(
    `select userId, json_group_object(date, state) as states
     from (select ${['userId', 'date', 'state'].map((name) => `${fieldSql(name)} as ${name}`)} ${text})
     group by userId`,
    ...values,
  );
  return Object.fromEntries(rows.map(({ userId, states }) => [userId, JSON.parse(states)]));
}

/** By day. Null takes the day's entry away. */
export type DayStates = Record<string, AvailabilityState | null>;

export const setAvailability = (store: LocalStore, orgId: string, states: DayStates) =>
  store.transact(async (records) => {
    for (const [date, state] of Object.entries(states)) {
      const day = { orgId, userId: records.author.userId, date };
      if (state) await records.save('availability', { ...day, state });
      else await records.remove('availability', derivedId('availability', day));
    }
  });

/** The slots that touch the period, in order, with their gaps and clashes. */
export async function readDuties(
  records: LocalReader,
  { id: orgId, timeZone }: Organization,
  period: Period,
) {
  const touching = ({ from, to }: Period) =>
    records.list('dutySlot', { where: { orgId, end: { gt: from }, start: { lt: to } }, orderBy: 'start' });
  const shown = await touching(period);
  if (!shown[0]) return [];

  // A slot that reaches beyond the period can clash out there.
  const reach = { from: shown[0].start, to: Math.max(...shown.map(({ end }) => end)) };
  const slots = await touching(reach);
  const signups = await records.find('dutySignup', { slotId: { in: slots.map(({ id }) => id) } });
  const days = daysOfPeriod(reach, timeZone);
  const userIds = signups.map(({ userId }) => userId);
  const availability = await readAvailability(records, orgId, {
    first: days[0]!,
    last: days.at(-1)!,
    userIds,
  });
  return reviewDuties({ slots, signups, availability, timeZone }).filter(
    ({ start, end }) => end > period.from && start < period.to,
  );
}

type DutyPlan = Pick<DutySlot, 'title' | 'needed'> & {
  period: ClockPeriod;
  userIds: string[];
  everyDays: number;
  times: number;
};

/** Repeats keep their time on the clock across a clock change. Sign-ups made since `edited` was read stay. */
export const saveDuty = (
  store: LocalStore,
  { id: orgId, timeZone }: Organization,
  plan: DutyPlan,
  edited?: { id: string; userIds: string[] },
) =>
  store.transact(async (records) => {
    const { title, needed, period, userIds, everyDays, times } = plan;
    const known = edited?.userIds ?? [];
    for (const round of range(everyDays > 0 ? times : 1)) {
      const later = (clock: string) =>
        `${shiftDay(dayOnClock(clock), round * everyDays)}T${timeOnClock(clock)}`;
      const { from, to } = periodOfClocks(
        { ...period, start: later(period.start), end: later(period.end) },
        timeZone,
      );
      const { id: slotId } = await records.save('dutySlot', {
        id: edited?.id,
        orgId,
        title,
        needed,
        start: from,
        end: to,
      });
      for (const userId of difference(userIds, known)) await records.save('dutySignup', { slotId, userId });
      for (const userId of difference(known, userIds))
        await records.remove('dutySignup', derivedId('dutySignup', { slotId, userId }));
    }
  });
