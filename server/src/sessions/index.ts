import { isAskedTo, loadActor, mayRead, type Session, type SessionAnswer } from '@bringsel/core';
import { keyBy } from 'es-toolkit';
import { addressFor } from '../alerts/mail-jobs';
import type { Feature } from '../context';
import { enqueueJob } from '../jobs';
import type { RecordTransaction } from '../records/transaction';
import { newsBetween, type News } from './news';
import { newsMail } from './news-mail';

const MAIL_SESSION_NEWS = 'mail_session_news';

/** Time for Undo, or for a second correction, to end in no mail or in one. */
const SETTLE_MS = 60_000;

type Unaware = { userId: string; known: Session };

/** Mails those whom a session concerns when it is called off or moved, so that nobody drives there in vain. */
export const sessions: Feature = (_app, context) => {
  const { records: service, jobs, mailer, settings } = context;

  service.onWrite('session', async ({ actor, before, after }, records) => {
    const news = actor && before && newsBetween(before, after, records.now);
    if (!news) return;
    const known = { ...before, participantIds: [], notes: '' };
    for (const userId of await whomItConcerns(after ?? before, news, records)) {
      if (userId === actor.userId) continue;
      const key = [MAIL_SESSION_NEWS, before.id, userId].join(' ');
      await enqueueJob(records.db, MAIL_SESSION_NEWS, [{ userId, known }], { key, delayMs: SETTLE_MS });
    }
  });

  // Of all changes that piled up, the first holds what the user last knew.
  jobs.define<[Unaware]>(MAIL_SESSION_NEWS, async ([{ userId, known }]) => {
    const records = service.reader();
    const current = await records.get('session', known.id);
    const news = newsBetween(known, current, context.now());
    const to = await addressFor(context, { userId, via: 'mail' });
    if (!news || !to || !(await mayRead(await loadActor(userId, records), 'session', known, records))) return;
    const { language } = (await records.get('user', userId))!;
    const team = (await records.get('organization', known.orgId))!;
    const link = `${settings.PUBLIC_URL}/sessions${current ? `/${current.id}` : ''}`;
    await mailer.send({ to, ...newsMail({ news, known, current: current ?? known, team, language, link }) });
  });
};

/** Whoever is coming or has yet to answer. A new time or place may also suit those who declined. */
async function whomItConcerns(session: Session, news: News, records: RecordTransaction) {
  const deletedWithIt = records.writes
    .filter(({ type, before }) => type === 'sessionAnswer' && before?.sessionId === session.id)
    .map(({ before }) => before as SessionAnswer);
  const answers = [...deletedWithIt, ...(await records.find('sessionAnswer', { sessionId: session.id }))];
  const answerOf = keyBy(answers, ({ userId }) => userId);
  const members = await records.find('membership', { orgId: session.orgId, status: 'active' });
  return members
    .map(({ userId }) => userId)
    .filter((userId) => {
      const answer = answerOf[userId];
      return answer ? answer.attending || news === 'moved' : isAskedTo(session, userId);
    });
}
