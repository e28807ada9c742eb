import { Refusal, type CodeVerifyRequest } from '@bringsel/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { createAccount, holderOf, updateAccount, type AccountRow } from './accounts';
import { checkCode } from './codes';
import { bearerToken } from './guard';
import { languageOf } from './language';
import { accountOpenedBy, hashPassword } from './passwords';
import { findToken, revokeTokens } from './tokens';

type Request = Pick<FastifyRequest, 'headers' | 'ip'> & { body: CodeVerifyRequest };

/** Returns the id of the account that the code's owner may open, making one if need be. */
export async function signInByCode(context: Context, request: Request): Promise<string> {
  const { email, code, newPassword } = request.body;
  const proof = await checkCode(context, email, code);
  const holder = await holderOf(context.db, email);
  const isTheirs = holder && (holder.emailConfirmed || (await madeTheAccount(context, holder, request)));
  await proof.useUp();

  if (!isTheirs) {
    const displayName = email.split('@')[0]!.slice(0, 60);
    const language = languageOf(request);
    return createAccount(context, {
      email,
      emailConfirmed: true,
      password: newPassword,
      displayName,
      language,
    });
  }
  const passwordHash = newPassword ? await hashPassword(newPassword) : holder.passwordHash;
  await updateAccount(context.db, holder.userId, { emailConfirmed: true, passwordHash });
  if (newPassword) await revokeTokens(context, holder.userId);
  return holder.userId;
}

/** Owning the address is not enough for an account that never confirmed it: a stranger may have typed it. */
async function madeTheAccount(context: Context, holder: AccountRow, { body, headers, ip }: Request) {
  const signedIn = await findToken(context, bearerToken(headers.authorization));
  if (signedIn?.userId === holder.userId) return true;
  if (body.password !== undefined) {
    await accountOpenedBy(context, [holder], { email: body.email, password: body.password, ip });
    return true;
  }
  if (body.ifUnconfirmed === 'ask') {
    throw new Refusal('password_needed', 'Give the password to keep this account, or start fresh.', {
      status: 409,
    });
  }
  return false;
}
