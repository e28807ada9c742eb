import { randomInt } from 'node:crypto';
import {
  formatInvitationCode,
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_VALID_DAYS,
} from '@bringsel/core';
import type { Language } from '@bringsel/core';
import { holderOf } from '../auth/accounts';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { invitationCodes } from '../db/schema';
import { enqueueJob } from '../jobs';
import { digest } from '../secrets';

const MAIL_INVITATION = 'mail_invitation';

type Facts = { inviter: string; team: string; server: string; code: string };

const wording: Record<Language, (facts: Facts) => { subject: string; paragraphs: string[] }> = {
  en: ({ inviter, team, server, code }) => ({
    subject: `${inviter} invites you to ${team}`,
    paragraphs: [
      `${inviter} invites you to join ${team} on Bringsel, the app for search and rescue dog teams.`,
      `Open this link to join:\n${server}/invite/${code}`,
      `Or sign in to the phone app, choose "Join an organization" in Settings, and enter this code:\n${code}`,
      `If the app asks for a server, it is ${server}`,
      `The invitation works once, within ${INVITATION_VALID_DAYS} days. If you did not expect it, ignore this mail.`,
    ],
  }),
  de: ({ inviter, team, server, code }) => ({
    subject: `${inviter} lädt dich zu ${team} ein`,
    paragraphs: [
      `${inviter} lädt dich ein, „${team}“ beizutreten. Die Staffel nutzt Bringsel, die App für Rettungshundeteams.`,
      `Öffne diesen Link, um beizutreten:\n${server}/invite/${code}`,
      `Oder melde dich in der Handy-App an, wähle in den Einstellungen „Organisation beitreten“ und gib diesen Code ein:\n${code}`,
      `Falls die App nach einem Server fragt: ${server}`,
      `Die Einladung gilt einmal und ${INVITATION_VALID_DAYS} Tage lang. Falls du sie nicht erwartet hast, ignoriere diese E-Mail.`,
    ],
  }),
};

const randomCode = () =>
  Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_ALPHABET[randomInt(INVITATION_ALPHABET.length)],
  ).join('');

export const queueInvitationMail = (db: Database, invitationId: string) =>
  enqueueJob(db, MAIL_INVITATION, { invitationId });

/** The code is drawn when the mail goes out, so that it never lies readable in the queue. */
export function defineInvitationMail({ jobs, records, db, mailer, settings }: Context) {
  jobs.define<{ invitationId: string }>(MAIL_INVITATION, async ({ invitationId }) => {
    const reader = records.reader();
    const invitation = await reader.get('invitation', invitationId);
    if (!invitation) return;
    const inviter = (await reader.get('user', invitation.invitedById))!;
    const invitee = await reader.get('user', (await holderOf(db, invitation.email))?.userId ?? null);

    const code = randomCode();
    await db.insert(invitationCodes).values({ invitationId, codeHash: digest(code) });
    const { subject, paragraphs } = wording[(invitee ?? inviter).language]({
      inviter: inviter.displayName,
      team: (await reader.get('organization', invitation.orgId))!.name,
      server: settings.PUBLIC_URL,
      code: formatInvitationCode(code),
    });
    await mailer.send({ to: invitation.email, subject, text: paragraphs.join('\n\n') });
  });
}
