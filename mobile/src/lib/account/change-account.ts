import { accountSchema, Refusal } from '@bringsel/core';
import type { AppSession } from '../session/app-session';
import { rememberAccount } from '../session/lifecycle';

/** The server's codes are worded for the sign-in form. In Settings they mean one field. */
const FIELD_ERRORS: Record<string, { code: string; field: string }> = {
  wrong_password: { code: 'not_your_password', field: 'password' },
  email_taken: { code: 'email_of_other_account', field: 'email' },
};

export async function changeAccount(
  { api }: AppSession,
  step: 'email' | 'email/confirm' | 'password',
  body: object,
) {
  try {
    await rememberAccount(accountSchema.parse((await api.post(`/api/account/${step}`, body)).data));
  } catch (error) {
    const known = error instanceof Refusal && FIELD_ERRORS[error.code];
    throw known ? new Refusal(known.code, error.message, { details: { field: known.field } }) : error;
  }
}
