import { parseArgs } from 'node:util';
import { and, eq, inArray } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';
import { accounts, subscriptions } from '../db/schema';
import { StartupProblem } from '../startup';
import { grantPremium, hasPremium, isRunning, revokePremium } from './entitlements';

type Tools = Pick<Context, 'db' | 'sockets' | 'now'>;
type Command = ReturnType<typeof parseCommand>;

const USAGE = `Usage: npm run operator -- <command>

  grant-premium <address>... [--until YYYY-MM-DD]   Without --until, the grant has no end.
  revoke-premium <address>...                       What was bought in a store stays.
  list-premium`;

const describeEnd = (at: number | null) =>
  at === null ? 'with no end' : `until ${new Date(at).toISOString().slice(0, 10)}`;

function readArguments(args: string[]) {
  try {
    return parseArgs({ args, allowPositionals: true, options: { until: { type: 'string' } } });
  } catch {
    throw new StartupProblem(USAGE);
  }
}

export function parseCommand(args: string[]) {
  const { positionals, values } = readArguments(args);
  const [name, ...given] = positionals;
  const emails = uniq(
    given
      .join(' ')
      .toLowerCase()
      .match(/[^\s,;]+/g) ?? [],
  );
  const complete =
    name === 'grant-premium'
      ? emails.length > 0
      : values.until === undefined && name === (emails.length > 0 ? 'revoke-premium' : 'list-premium');
  if (!complete) throw new StartupProblem(USAGE);
  if (!z.iso.date().optional().safeParse(values.until).success) {
    throw new StartupProblem('Give --until a day such as 2030-12-31.');
  }
  return { name, emails, until: values.until ? Date.parse(`${values.until}T23:59:59Z`) : null };
}

/** Returns what to print. */
export async function runCommand(tools: Tools, { name, emails, until }: Command): Promise<string> {
  if (name === 'list-premium') return listPremium(tools);
  if (until !== null && until < tools.now()) throw new StartupProblem('The day given to --until has passed.');

  const lines = [];
  for (const { userId, email } of await confirmedAccounts(tools, emails)) {
    if (name === 'grant-premium') {
      await grantPremium(tools, userId, until);
      lines.push(`${email} has Premium ${describeEnd(until)}.`);
    } else {
      const outcome = (await revokePremium(tools, userId)) ? 'no longer has a grant' : 'had no grant';
      const pays = await hasPremium(tools.db, userId, tools.now());
      lines.push(`${email} ${outcome}${pays ? ', and keeps Premium through a store' : ''}.`);
    }
  }
  return lines.join('\n');
}

/** Anyone can sign up with an address, so only a confirmed one says whose account it is. */
async function confirmedAccounts({ db }: Tools, emails: string[]) {
  const found = await db
    .select()
    .from(accounts)
    .where(and(inArray(accounts.email, emails), eq(accounts.emailConfirmed, true)))
    .orderBy(accounts.email);
  const unknown = difference(
    emails,
    found.map(({ email }) => email),
  );
  if (unknown.length > 0) {
    throw new StartupProblem(`No account has confirmed ${unknown.join(', ')}. Nothing was changed.`);
  }
  return found;
}

async function listPremium({ db, now }: Tools) {
  const rows = await db
    .select({ email: accounts.email, held: subscriptions })
    .from(subscriptions)
    .innerJoin(accounts, eq(accounts.userId, subscriptions.userId))
    .orderBy(accounts.email);
  const lines = rows
    .filter(({ held }) => isRunning(held, now()))
    .map(({ email, held }) => [email, held.source, describeEnd(held.expiresAt)].join('\t'));
  return lines.join('\n') || 'Nobody has Premium.';
}
