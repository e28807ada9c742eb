import type { Language, Mission, MissionOrder } from '@bringsel/core';
import { and, eq, inArray } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { accounts } from '../db/schema';
import { queueMail } from '../mail/queue';
import type { RecordTransaction } from '../records/transaction';

export type MailedOrder = MissionOrder | 'closed';

type Wording = Record<MailedOrder, [headline: string, whatToDo: string]> & { exercise: string };

const WORDING: Record<Language, Wording> = {
  en: {
    exercise: 'Exercise',
    personFound: ['Person found', 'Stop searching, come back to the meeting point and check out.'],
    recalled: ['Recall', 'Stop searching and come back to the meeting point.'],
    stoodDown: ['Stand down', 'You are no longer needed. Check out before you leave.'],
    resumed: ['Search resumed', 'The recall is lifted. Go on with your assignment.'],
    closed: ['Mission closed', 'If you are still out, come back and report to the commander.'],
  },
  de: {
    exercise: 'Übung',
    personFound: ['Person gefunden', 'Beende die Suche, komm zum Treffpunkt zurück und melde dich ab.'],
    recalled: ['Rückruf', 'Beende die Suche und komm zum Treffpunkt zurück.'],
    stoodDown: ['Einsatzabbruch', 'Du wirst nicht mehr gebraucht. Melde dich ab, bevor du gehst.'],
    resumed: ['Suche geht weiter', 'Der Rückruf ist aufgehoben. Setze deinen Suchauftrag fort.'],
    closed: [
      'Einsatz beendet',
      'Wenn du noch draußen bist, komm zurück und melde dich bei der Einsatzleitung.',
    ],
  },
};

/** Mail is not private, so it carries the title and nothing about the missing person. */
export async function mailOrder(
  records: RecordTransaction,
  userIds: string[],
  order: MailedOrder,
  { id, title, exercise }: Mission,
  publicUrl: string,
) {
  const pagers = await records.find('pager', { userId: { in: userIds } });
  const confirmed = await records.db
    .select({ userId: accounts.userId, address: accounts.email })
    .from(accounts)
    .where(and(inArray(accounts.userId, userIds), eq(accounts.emailConfirmed, true)));

  for (const user of await records.find('user', { id: { in: userIds } })) {
    const wording = WORDING[user.language];
    const [headline, whatToDo] = wording[order];
    const subject = compact([exercise && `[${wording.exercise}]`, `${headline}:`, title]).join(' ');
    const text = `${subject}\n${whatToDo}\n\n${new URL(`/missions/${id}`, publicUrl)}\n`;
    const addresses = [...confirmed, ...pagers].filter(({ userId }) => userId === user.id);
    for (const to of uniq(addresses.map(({ address }) => address)))
      await queueMail(records.db, { to, subject, text });
  }
}
