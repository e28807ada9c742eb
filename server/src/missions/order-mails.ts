import type { Language, MissionOrder } from '@bringsel/core';
import { compact } from 'es-toolkit';
import { addressFor } from '../alerts/mail-jobs';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { enqueueJob } from '../jobs';

export type MailedOrder = MissionOrder | 'closed' | 'help';

type Wording = Record<MailedOrder, [headline: string, whatToDo: string]> & { exercise: string };

const WORDING: Record<Language, Wording> = {
  en: {
    exercise: 'Exercise',
    personFound: ['Person found', 'Stop searching, come back to the meeting point and check out.'],
    recalled: ['Recall', 'Stop searching and come back to the meeting point.'],
    stoodDown: ['Stand down', 'You are no longer needed. Check out before you leave.'],
    resumed: ['Search resumed', 'The recall is lifted. Go on with your assignment.'],
    closed: ['Mission closed', 'If you are still out, come back and report to the commander.'],
    help: ['CALL FOR HELP', 'Someone on your mission needs help. Bringsel shows who and where.'],
  },
  de: {
    exercise: 'Übung',
    personFound: ['Person gefunden', 'Beende die Suche, komm zum Treffpunkt zurück und melde dich ab.'],
    recalled: ['Alle zurück', 'Beende die Suche und komm zum Treffpunkt zurück.'],
    stoodDown: ['Einsatzabbruch', 'Du wirst nicht mehr gebraucht. Melde dich ab, bevor du gehst.'],
    resumed: ['Suche geht weiter', 'Die Suche läuft wieder. Setze deinen Suchauftrag fort.'],
    closed: [
      'Einsatz beendet',
      'Wenn du noch draußen bist, komm zurück und melde dich bei der Einsatzleitung.',
    ],
    help: ['HILFERUF', 'Jemand in deinem Einsatz braucht Hilfe. Bringsel zeigt, wer und wo.'],
  },
};

const MAIL_ORDER = 'mail_mission_order';

type Delivery = { missionId: string; order: MailedOrder; userId: string; via: 'mail' | 'pager' };

/** A newer order replaces one that still waits, so a mail server that was down delivers no outdated one. */
export async function mailOrder(db: Database, missionId: string, order: MailedOrder, userIds: string[]) {
  for (const userId of userIds) {
    for (const via of ['mail', 'pager'] as const) {
      const key = [order === 'help' ? order : MAIL_ORDER, missionId, userId, via].join(' ');
      await enqueueJob(db, MAIL_ORDER, { missionId, order, userId, via } satisfies Delivery, { key });
    }
  }
}

/** Mail is not private, so it leaves out even the mission's title, which can name the missing person. */
export function defineOrderMails(context: Context) {
  const { jobs, records, mailer, settings } = context;
  jobs.define<Delivery>(MAIL_ORDER, async (delivery) => {
    const mission = await records.reader().get('mission', delivery.missionId);
    const user = await records.reader().get('user', delivery.userId);
    const to = await addressFor(context, delivery);
    if (!mission || !user || !to) return;
    const organization = await records.reader().get('organization', mission.orgId);
    const wording = WORDING[user.language];
    const [headline, whatToDo] = wording[delivery.order];
    const subject = compact([
      mission.exercise && `[${wording.exercise}]`,
      `${headline}:`,
      organization?.name,
    ]).join(' ');
    const link = new URL(`/missions/${mission.id}`, settings.PUBLIC_URL);
    await mailer.send({ to, subject, text: `${subject}\n${whatToDo}\n\n${link}\n` });
  });
}
