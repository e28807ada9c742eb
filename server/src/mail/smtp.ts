import { escapeRegExp } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Plain text only, so that what users wrote stays text. */
export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 8_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text })
        .catch(({ message }: Error) => {
          // A refusal quotes the address, and errors end up in the log and the job table.
          throw new Error(message.replace(new RegExp(escapeRegExp(to), 'gi'), 'recipient'));
        });
    },
  };
}
