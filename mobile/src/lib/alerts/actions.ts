import { missionForAlert, responseDraft } from '@bringsel/core';
import type { Alert, AlertAnswer, AlertResponse, DraftOf } from '@bringsel/core';
import type { AppSession } from '../session/app-session';
import { dismissNews, newsOf } from './news';

type Details = Pick<DraftOf<'alert'>, 'title' | 'searchType' | 'briefing' | 'meetingPoint' | 'exercise'>;

/** The mission is made here too, so that planning can start before the server has answered. */
export const raiseAlert = ({ store, userId }: AppSession, orgId: string, details: Details) =>
  store.transact(async (records) => {
    const alert = await records.save('alert', {
      ...details,
      orgId,
      raisedById: userId,
      createdAt: store.now(),
    });
    await records.save('mission', missionForAlert(alert));
    return alert;
  });

export const correctAlert = ({ store }: AppSession, id: string, corrections: Partial<Details>) =>
  store.transact(async (records) => {
    await records.update('alert', id, corrections);
    const mission = await records.get('mission', id);
    if (!mission || mission.status === 'closed') return;
    // The mission's briefing may have grown since, so it stays.
    const { briefing, ...shared } = corrections;
    await records.update('mission', id, shared);
  });

export const standEveryoneDown = ({ store }: AppSession, alert: Alert) =>
  store.transact(async (records) => {
    await records.update('alert', alert.id, { status: 'closed', stoodDownAt: store.now() });
    await dismissNews(records, newsOf('standDown', alert));
  });

export type Reply = Pick<AlertResponse, 'answer' | 'etaMin' | 'dogId'>;

/** The outbox makes the answer safe. The socket makes it fast, since it waits behind no other change. */
export async function answerAlert(session: AppSession, alertId: string, userId: string, reply: Reply) {
  const { store, realtime } = session;
  const isOwn = userId === session.userId;
  const answer = { ...reply, alertId, answeredAt: store.now() } satisfies AlertAnswer;
  if (isOwn) realtime.send('alert.respond', answer);
  await store.transact(async (records) => {
    const response = responseDraft({ ...answer, userId }, await records.get('dog', reply.dogId));
    await records.save('alertResponse', { ...response, enteredById: isOwn ? null : session.userId });
  });
}
