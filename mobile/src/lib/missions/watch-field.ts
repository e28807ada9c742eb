import { readLog, type LiveFix, type Mission } from '@bringsel/core';
import { differenceWith } from 'es-toolkit';
import type { AppSession } from '../session/app-session';
import { RetryingJob } from '../sync/retrying-job';
import { DEPLOYMENT_TOPICS, readDeployment } from './deployment';
import { FIELD_NEWS, isSameNews, nameOfUser, raisedNews, reportsFor, type FieldNews } from './field-news';
import { recentMissions } from './orders';
import { whoIsSilent } from './silence';
import { fetchTrails } from './track-downloads';
import { fixesOf } from './trail';

const WATCHED_SINCE = 'fieldWatchedSince';
/** Whoever takes command, or opens another device, hears of this much of what came before. */
const LOOK_BACK_MS = 15 * 60_000;
const SILENCE_CHECK_MS = 20_000;

/** The missions that the user is in command of, or helps to direct: a commander who is checked in and in no team. */
async function directedMissions({ store, userId }: AppSession) {
  const seats = await store.find('membership', { userId, status: 'active', roles: { has: 'commander' } });
  const directed: Mission[] = [];
  for (const mission of seats.length > 0 ? await recentMissions(store) : []) {
    const missionId = mission.id;
    if (!seats.some(({ orgId }) => orgId === mission.orgId)) continue;
    const isPresent = (await store.count('checkIn', { missionId, userId, outAt: null })) > 0;
    const isInTeam = (await store.count('assignment', { missionId, memberIds: { has: userId } })) > 0;
    if (mission.commanderId === userId || (isPresent && !isInTeam)) directed.push(mission);
  }
  return directed;
}

/** Raises each report and each spell of silence once, whichever screen is open. Returns how to stop. */
export function watchField(session: AppSession, onNews: (news: FieldNews) => unknown) {
  const { store, sync, userId } = session;
  const heardIn = new Map<string, { cursor: number; latestFixes: Map<string | null, LiveFix> }>();
  let directsOpenMission = false;

  const raise = async (current: FieldNews[], replaces: (news: FieldNews) => boolean) => {
    const earlier = (await raisedNews(store)).filter(replaces);
    const fresh = differenceWith(current, earlier, isSameNews);
    const over = differenceWith(earlier, current, isSameNews);
    if (fresh.length + over.length === 0) return;
    await store.transact(async (records) =>
      records.keep(FIELD_NEWS, [
        ...differenceWith(await raisedNews(records), over, isSameNews),
        ...fresh.map((news) => ({ ...news, raisedAt: store.now(), read: false })),
      ]),
    );
    fresh.forEach(onNews);
  };

  async function silencesIn({ id: missionId, silenceMin }: Mission): Promise<FieldNews[]> {
    const heard = heardIn.get(missionId) ?? { cursor: 0, latestFixes: new Map() };
    heardIn.set(missionId, heard);
    async function judge() {
      const log = readLog(await store.find('missionEvent', { missionId }));
      return whoIsSilent(await readDeployment(store, missionId), {
        ...heard,
        log,
        silenceMin,
        now: store.now(),
      });
    }
    if ((await judge()).length === 0) return [];

    // Positions reach only an open map. Asking first also keeps the commander's own lost reception from raising anything.
    const { cursor, trails } = await fetchTrails(session, missionId, heard.cursor);
    await sync.syncNow();
    heard.cursor = cursor;
    for (const trail of trails.filter(({ role }) => role === 'handler')) {
      const fix = fixesOf(trail.fixes).at(-1)!;
      if (fix.t > (heard.latestFixes.get(trail.userId)?.t ?? 0)) heard.latestFixes.set(trail.userId, fix);
    }
    return Promise.all(
      (await judge()).map(async ({ id, name, heardAt: t }) => {
        return { kind: 'silent', missionId, id, t, who: name ?? (await nameOfUser(store, id)) };
      }),
    );
  }

  const silences = new RetryingJob(async () => {
    const open = (await directedMissions(session)).filter(({ status }) => status !== 'closed');
    directsOpenMission = open.length > 0;
    await raise((await Promise.all(open.map(silencesIn))).flat(), ({ kind }) => kind === 'silent');
  });

  // A job of its own, so that a call for help never waits behind a request.
  const reports = new RetryingJob(async () => {
    const known = (await store.kept<Record<string, number>>(WATCHED_SINCE)) ?? {};
    const missions = await directedMissions(session);
    const since = Object.fromEntries(missions.map(({ id }) => [id, known[id] ?? store.now() - LOOK_BACK_MS]));
    if (missions.some(({ id }) => !known[id]))
      await store.transact((records) => records.keep(WATCHED_SINCE, since));
    const current: FieldNews[] = [];
    for (const mission of missions) {
      const reported = await reportsFor(userId, mission, since[mission.id]!, store);
      current.push(...reported.filter(({ kind }) => kind === 'help' || mission.status !== 'closed'));
    }
    await raise(current, ({ kind }) => kind !== 'silent');
  });

  const look = () => [reports, silences].forEach((job) => job.request());
  const stopListening = store.onChange(
    (topics) => ['missionEvent', ...DEPLOYMENT_TOPICS].some((topic) => topics.has(topic)) && look(),
  );
  const timer = setInterval(() => directsOpenMission && silences.request(), SILENCE_CHECK_MS);
  look();
  return () => {
    stopListening();
    clearInterval(timer);
    return Promise.all([reports.stop(), silences.stop()]);
  };
}
