import { pointOfEvent, readLog, type LatLon, type Mission } from '@bringsel/core';
import i18next from 'i18next';
import type { LocalReader } from '../db/reader';
import type { LocalStore } from '../db/store';
import { joinParts } from '../format';

export const FIELD_NEWS = 'fieldNews';

/** The most urgent first. Notes and radio traffic interrupt nobody. */
export const NEWS_KINDS = ['help', 'find', 'silent', 'indication', 'clue'] as const;

/** What a commander must hear of on any screen. */
export type FieldNews = {
  kind: (typeof NEWS_KINDS)[number];
  missionId: string;
  /** The log entry, or the silent team or member. */
  id: string;
  /** When it happened, or when they were last heard. */
  t: number;
  who: string;
  text?: string;
  at?: LatLon | null;
  authorId?: string | null;
};
export type RaisedNews = FieldNews & { raisedAt: number; read: boolean };

export const isSameNews = (one: FieldNews, other: FieldNews) => one.id === other.id && one.t === other.t;

export const raisedNews = async (records: LocalReader) =>
  (await records.kept<RaisedNews[]>(FIELD_NEWS)) ?? [];

export const markRead = (store: LocalStore, seen: FieldNews[]) =>
  store.transact(async (records) => {
    const marked = (await raisedNews(records)).map((news) => ({
      ...news,
      read: news.read || seen.some((one) => isSameNews(one, news)),
    }));
    await records.keep(FIELD_NEWS, marked);
  });

export const headlineOf = ({ kind, who }: FieldNews) => i18next.t(`fieldNews.${kind}`, { who });

export const nameOfUser = async (records: LocalReader, userId: string | null) =>
  (await records.get('user', userId))?.displayName ?? i18next.t('common.formerMember');

/** What others have reported since then. "Person found" is left out, because it reaches everyone as an order. */
export async function reportsFor(
  userId: string,
  { id: missionId }: Mission,
  since: number,
  records: LocalReader,
) {
  const log = readLog(await records.find('missionEvent', { missionId, change: null }));
  const reports: FieldNews[] = [];
  for (const entry of log) {
    const { id, authorId, text, happenedAt: t } = entry;
    const kind = NEWS_KINDS.find((one) => one === entry.kind);
    if (!kind || authorId === userId || entry.updatedAt < since) continue;
    if (log.some((earlier) => earlier.id === entry.correctsId && earlier.kind === kind)) continue;
    const team = await records.get('assignment', entry.assignmentId);
    const who = joinParts(team && (team.callSign || team.name), await nameOfUser(records, authorId));
    reports.push({ kind, missionId, id, t, who, text, authorId, at: pointOfEvent(entry) });
  }
  return reports;
}
