import { Refusal } from '@bringsel/core';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import type { AccountRow } from './accounts';
import { countAttempt, forgetAttempts, LIMITS } from './limits';

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

/** Finds which of the accounts the password opens, within the limits on guessing. */
export async function accountOpenedBy(
  context: Context,
  candidates: AccountRow[],
  { email, password, ip }: { email: string; password: string; ip: string },
): Promise<AccountRow> {
  await countAttempt(context, LIMITS.passwordsFromNetwork, `${email} ${ip}`);
  await countAttempt(context, LIMITS.passwordsFromAnywhere, email);

  const withPassword = candidates.filter(({ passwordHash }) => passwordHash !== null);
  // An unknown address takes as long as a wrong password.
  if (withPassword.length === 0) await hashPassword(password);
  for (const account of withPassword) {
    if (!(await verify(account.passwordHash!, password.normalize('NFKC')))) continue;
    // Opening a displaced account must not buy more guesses at the one that holds the address.
    if (!account.displaced) {
      await forgetAttempts(context, LIMITS.passwordsFromNetwork, `${email} ${ip}`);
      await forgetAttempts(context, LIMITS.passwordsFromAnywhere, email);
    }
    return account;
  }
  throw new Refusal('wrong_password', 'The address or password is wrong.', { status: 401 });
}
