import { randomUUID } from 'node:crypto';
import { notFound, Refusal, type Account, type Language } from '@bringsel/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { accounts } from '../db/schema';
import { hashPassword } from './passwords';

export type AccountRow = typeof accounts.$inferSelect;

const MAX_ACCOUNTS_TRIED = 4;

export const emailTaken = () =>
  new Refusal('email_taken', 'This address has an account. Sign in with its password or a code.', {
    status: 409,
  });

export const addressUnconfirmed = () =>
  new Refusal('address_unconfirmed', 'Confirm your own address first.', { status: 403 });

/** The account that holds the address comes first, then those that it displaced. */
export const accountsWithEmail = (db: Database, email: string) =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.email, email))
    .orderBy(accounts.displaced)
    .limit(MAX_ACCOUNTS_TRIED);

export const holderOf = async (db: Database, email: string) =>
  (await accountsWithEmail(db, email)).find(({ displaced }) => !displaced);

export async function accountOf(db: Database, userId: string): Promise<AccountRow> {
  const [account] = await db.select().from(accounts).where(eq(accounts.userId, userId));
  if (!account) throw notFound();
  return account;
}

export const updateAccount = (db: Database, userId: string, patch: Partial<AccountRow>) =>
  db.update(accounts).set(patch).where(eq(accounts.userId, userId));

export async function describeAccount({ db, records }: Context, userId: string): Promise<Account> {
  const { email, emailConfirmed, passwordHash } = await accountOf(db, userId);
  const { displayName } = (await records.reader().get('user', userId))!;
  return { id: userId, email, emailConfirmed, hasPassword: passwordHash !== null, displayName };
}

/** Whoever proves an address takes it from an account that only claimed it. */
export const displaceClaims = (db: Database, email: string, provedBy: string) =>
  db
    .update(accounts)
    .set({ displaced: true })
    .where(and(eq(accounts.email, email), eq(accounts.emailConfirmed, false), ne(accounts.userId, provedBy)));

type NewAccount = {
  email: string;
  emailConfirmed: boolean;
  password?: string;
  displayName: string;
  language?: Language;
};

export async function createAccount(
  { records }: Context,
  { email, emailConfirmed, password, ...profile }: NewAccount,
) {
  const userId = randomUUID();
  const passwordHash = password === undefined ? null : await hashPassword(password);
  await records.transact(userId, async (transaction) => {
    await transaction.save('user', { id: userId, createdAt: transaction.now, ...profile });
    if (emailConfirmed) await displaceClaims(transaction.db, email, userId);
    const created = await transaction.db
      .insert(accounts)
      .values({ userId, email, emailConfirmed, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (created.length === 0) throw emailTaken();
  });
  return userId;
}
