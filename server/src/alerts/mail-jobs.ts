import { derivedId, isCalling, type Alert, type AlertChannel } from '@bringsel/core';
import { and, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Context } from '../context';
import { accounts } from '../db/schema';
import { enqueueJob } from '../jobs';
import type { RecordTransaction } from '../records/transaction';
import { issueAnswerLink } from './answer-links';
import { loadCallout, type CalloutKey } from './callout';
import { callMail, standDownMail } from './mails';

const MAIL_AFTER_MS = 20_000;

const CALL_SILENT_MEMBERS = 'call_silent_members';
const MAIL_CALL = 'mail_alert';
const MAIL_STAND_DOWN = 'mail_stand_down';

type Delivery = CalloutKey & { via: Exclude<AlertChannel, 'app'> };

/** Each mail is a job that looks at the alert afresh, so a mail server that was down calls nobody out too late. */
export function mailAlerts(context: Context) {
  const { records: service, jobs } = context;

  service.onWrite('alert', async ({ actor, before, after }, records) => {
    if (!after) return;
    if (!before && isCalling(after, records.now))
      await enqueueJob(records.db, CALL_SILENT_MEMBERS, { alertId: after.id }, { delayMs: MAIL_AFTER_MS });
    if (before?.stoodDownAt === null && after.stoodDownAt !== null) {
      const told = await whoHeardOf(after, records);
      await queueMails(
        records,
        MAIL_STAND_DOWN,
        after.id,
        told.filter((userId) => userId !== actor?.userId),
      );
    }
  });

  jobs.define<{ alertId: string }>(CALL_SILENT_MEMBERS, async ({ alertId }) => {
    const records = service.reader();
    const alert = await records.get('alert', alertId);
    const members = alert ? await records.find('membership', { orgId: alert.orgId, status: 'active' }) : [];
    const called = members.map(({ userId }) => userId).filter((userId) => userId !== alert?.raisedById);
    await queueMails(records, MAIL_CALL, alertId, called);
  });
  jobs.define<Delivery>(MAIL_CALL, (delivery) => mailCall(context, delivery));
  jobs.define<Delivery>(MAIL_STAND_DOWN, (delivery) => mailStandDown(context, delivery));
}

async function whoHeardOf({ id: alertId }: Alert, records: RecordTransaction) {
  const reached = await records.find('alertReceipt', { alertId });
  const answered = await records.find('alertResponse', { alertId });
  return uniq([...reached, ...answered].map(({ userId }) => userId));
}

type Queue = Pick<RecordTransaction, 'db' | 'find'>;

const queueDelivery = ({ db }: Queue, job: string, { alertId, userId, via }: Delivery) =>
  enqueueJob(db, job, { alertId, userId, via }, { key: [job, alertId, userId, via].join() });

/** Pagers first, since they wake people. */
async function queueMails(records: Queue, job: string, alertId: string, userIds: string[]) {
  for (const { userId } of await records.find('pager', { userId: { in: userIds } }))
    await queueDelivery(records, job, { alertId, userId, via: 'pager' });
  for (const userId of userIds) await queueDelivery(records, job, { alertId, userId, via: 'mail' });
}

/** Only an address that its user has proved, since a mistyped one is a stranger's. */
export async function addressFor({ db, records }: Context, { userId, via }: Omit<Delivery, 'alertId'>) {
  if (via === 'pager') return (await records.reader().get('pager', derivedId('pager', { userId })))?.address;
  const [account] = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.userId, userId), eq(accounts.emailConfirmed, true)));
  return account?.email;
}

async function mailCall(context: Context, delivery: Delivery) {
  const callout = await loadCallout(delivery, context.records.reader());
  const to = await addressFor(context, delivery);
  if (!to || !callout || callout.response || !isCalling(callout.alert, context.now())) return;

  const link = await issueAnswerLink(context, delivery);
  await context.mailer.send({ to, ...callMail(callout, link, { brief: delivery.via === 'pager' }) });
  await context.records.transact(delivery.userId, async (records) => {
    const alert = await records.get('alert', delivery.alertId);
    if (!alert) return;
    await records.save('alertReceipt', delivery);
    // A stand-down that came while the mail was leaving did not know of this recipient.
    if (alert.stoodDownAt !== null) await queueDelivery(records, MAIL_STAND_DOWN, delivery);
  });
}

async function mailStandDown(context: Context, delivery: Delivery) {
  const callout = await loadCallout(delivery, context.records.reader());
  if (!callout || callout.response?.answer === 'unavailable') return;
  const to = await addressFor(context, delivery);
  if (to) await context.mailer.send({ to, ...standDownMail(callout) });
}
