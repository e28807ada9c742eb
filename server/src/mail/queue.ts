import type { Feature } from '../context';
import type { Database } from '../db/connect';
import { enqueueJob } from '../jobs';
import type { Mail } from './smtp';

const SEND_MAIL = 'send_mail';

/** The mail outlasts a restart or a mail server that is down. */
export const queueMail = (db: Database, mail: Mail) => enqueueJob(db, SEND_MAIL, mail);

export const mailQueue: Feature = (_app, { jobs, mailer }) => {
  jobs.define<Mail>(SEND_MAIL, (mail) => mailer.send(mail));
};
