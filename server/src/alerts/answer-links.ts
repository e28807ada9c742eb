import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { answerLinks } from '../db/schema';
import { digest, randomSecret } from '../secrets';
import { loadCallout, type CalloutKey } from './callout';

export const ANSWER_PATH = '/api/answer';

const VALID_MS = 3 * 24 * 3_600_000;
/** Short enough to leave room in a text message. */
const KEY_BYTES = 16;

export async function issueAnswerLink({ db, now, settings }: Context, { alertId, userId }: CalloutKey) {
  const key = randomSecret(KEY_BYTES);
  await db.insert(answerLinks).values({ keyHash: digest(key), alertId, userId, expiresAt: now() + VALID_MS });
  return `${settings.PUBLIC_URL}${ANSWER_PATH}/${key}`;
}

export async function calloutBehindLink({ db, now, records }: Context, key: string) {
  const [link] = await db
    .select()
    .from(answerLinks)
    .where(and(eq(answerLinks.keyHash, digest(key)), gt(answerLinks.expiresAt, now())));
  return link ? loadCallout(link, records.reader()) : null;
}

export const forgetExpiredLinks = ({ db, now }: Context) =>
  db.delete(answerLinks).where(lte(answerLinks.expiresAt, now()));
