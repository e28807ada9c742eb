import { hoursByDay, type Organization, type Period, type TimeEntry, type Where } from '@bringsel/core';
import { fieldSql, fromSql } from '../../lib/db/query-sql';
import type { LocalReader } from '../../lib/db/reader';
import type { LocalStore } from '../../lib/db/store';

const DECLINED = 'declinedHourOffers';
const OFFERED_FOR_MS = 400 * 24 * 3_600_000;

export type Total = { key: string; hours: number };

/** Summed by SQLite, since the list reads only its first rows. Largest first. */
export async function readTotals({ sql }: LocalReader, where: Where<TimeEntry>) {
  const groupings = ['date', 'category', 'userId'] as const;
  const { text, values } = fromSql('timeEntry', { where });
  const [row] = await sql.all<Record<(typeof groupings)[number], string>>(
    `with entries as materialized (select ${[...groupings, 'hours'].map((name) => `${fieldSql(name)} as ${name}`)} ${text})
     select ${groupings.map(
       (name) => `(select json_group_array(json_object('key', key, 'hours', total))
         from (select ${name} as key, sum(hours) as total from entries group by key order by total desc)) as ${name}`,
     )}`,
    ...values,
  );
  const totalsBy = (name: (typeof groupings)[number]): Total[] => JSON.parse(row![name]);
  return { byDay: totalsBy('date'), byCategory: totalsBy('category'), byMember: totalsBy('userId') };
}
export type Totals = Awaited<ReturnType<typeof readTotals>>;

export type Offer = Pick<TimeEntry, 'date' | 'hours' | 'category' | 'notes'> & { sourceId: string };

export const OFFER_TOPICS = ['attendance', 'session', 'checkIn', 'mission', 'timeEntry', DECLINED];

export const offerKey = ({ sourceId, date }: Pick<TimeEntry, 'sourceId' | 'date'>) => `${sourceId} ${date}`;

/** Attended sessions and finished mission stays that are not on the timesheet yet, split at midnight. */
export async function readOffers(
  store: LocalStore,
  { id: orgId, timeZone }: Organization,
  userId: string,
): Promise<Offer[]> {
  const recently = { gt: store.now() - OFFERED_FOR_MS, lte: store.now() };
  const offersFor = (period: Period, source: Omit<Offer, 'date' | 'hours'>) =>
    period.to > period.from ? hoursByDay(period, timeZone).map((day) => ({ ...day, ...source })) : [];

  const attended = await store.find('attendance', { userId, present: true });
  const sessions = await store.find('session', {
    orgId,
    start: recently,
    cancelled: false,
    id: { in: attended.map(({ sessionId }) => sessionId) },
  });
  const stays = await store.find('checkIn', { userId, inAt: recently });
  const missions = await store.find('mission', {
    orgId,
    id: { in: stays.map(({ missionId }) => missionId) },
  });

  const offers = [
    ...sessions.flatMap(({ id, title, start, end }) =>
      offersFor({ from: start, to: end }, { sourceId: id, category: 'training', notes: title }),
    ),
    ...stays.flatMap(({ id, missionId, inAt, outAt }) => {
      const mission = missions.find((candidate) => candidate.id === missionId);
      const to = outAt ?? mission?.closedAt;
      if (!mission || !to) return [];
      return offersFor(
        { from: inAt, to },
        { sourceId: id, category: mission.exercise ? 'training' : 'mission', notes: mission.title },
      );
    }),
  ];
  const logged = await store.find('timeEntry', {
    sourceId: { in: offers.map(({ sourceId }) => sourceId) },
    userId,
  });
  const settled = new Set([...logged.map(offerKey), ...((await store.kept<string[]>(DECLINED)) ?? [])]);
  return offers
    .filter((offer) => !settled.has(offerKey(offer)))
    .sort((one, other) => other.date.localeCompare(one.date));
}

export const setOfferDeclined = (store: LocalStore, offer: Offer, declined: boolean) =>
  store.transact(async (records) => {
    const others = ((await records.kept<string[]>(DECLINED)) ?? []).filter((key) => key !== offerKey(offer));
    await records.keep(DECLINED, declined ? [...others, offerKey(offer)] : others);
  });
