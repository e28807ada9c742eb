import { randomInt } from 'node:crypto';
import { CODE_DIGITS, Refusal, type Language } from '@bringsel/core';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { signInCodes } from '../db/schema';
import { digest } from '../secrets';
import { countAttempt, LIMITS } from './limits';

const VALID_MINUTES = 10;
const MAX_TRIES = 5;

const codeMail: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your Bringsel code',
    text: `Your code is ${code}\n\nIt works once, within ${VALID_MINUTES} minutes. Tell it to no one. If you did not ask for it, ignore this mail.`,
  }),
  de: (code) => ({
    subject: 'Dein Bringsel-Code',
    text: `Dein Code lautet ${code}\n\nEr gilt einmal und ${VALID_MINUTES} Minuten lang. Gib ihn nicht weiter. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  }),
};

/** Mailed directly and not through the queue, where the code would lie readable. */
export async function mailCode(context: Context, email: string, language: Language) {
  await countAttempt(context, LIMITS.codesAtOnce, email);
  await countAttempt(context, LIMITS.codesPerDay, email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = { codeHash: await hash(code), tries: 0, expiresAt: context.now() + VALID_MINUTES * 60_000 };
  await context.db
    .insert(signInCodes)
    .values({ emailHash: digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
  try {
    await context.mailer.send({ to: email, ...codeMail[language](code) });
  } catch (error) {
    context.log.warn({ err: error }, 'could not mail a code');
    throw new Refusal('mail_unavailable', 'The mail could not be sent. Try again later.', { status: 503 });
  }
}

const wrongCode = () => new Refusal('wrong_code', 'The code is wrong or has expired.', { status: 401 });

/** Spends one try. Call `useUp` before acting on the code: of two requests at once, it lets one through. */
export async function checkCode({ db, now }: Context, email: string, code: string) {
  const forEmail = eq(signInCodes.emailHash, digest(email));
  const [issued] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forEmail, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, now())))
    .returning();
  if (!issued || !(await verify(issued.codeHash, code))) throw wrongCode();

  const thisCode = and(forEmail, eq(signInCodes.codeHash, issued.codeHash));
  await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} - 1` })
    .where(thisCode);
  return {
    async useUp() {
      const used = await db.delete(signInCodes).where(thisCode).returning();
      if (used.length === 0) throw wrongCode();
    },
  };
}
