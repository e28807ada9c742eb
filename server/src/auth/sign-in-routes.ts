import {
  codeRequestSchema,
  codeVerifySchema,
  Refusal,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from '@bringsel/core';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { App, Context } from '../context';
import { tokens } from '../db/schema';
import { accountsWithEmail, createAccount, describeAccount } from './accounts';
import { mailCode } from './codes';
import { languageOf } from './language';
import { countAttempt, LIMITS } from './limits';
import { accountOpenedBy } from './passwords';
import { signInByCode } from './sign-in-by-code';
import { issueToken, revokeTokens } from './tokens';

export function signInRoutes(app: App, context: Context) {
  const open = {
    config: { public: true },
    onRequest: ({ ip }: Pick<FastifyRequest, 'ip'>) => countAttempt(context, LIMITS.requestsFromNetwork, ip),
  };
  const response = { 200: signedInSchema };
  const signedIn = async (userId: string, deviceName?: string) => ({
    token: await issueToken(context, userId, deviceName),
    user: await describeAccount(context, userId),
  });

  app.post(
    '/auth/sign-up',
    {
      ...open,
      schema: { summary: 'Makes an account and mails a code to confirm it.', body: signUpSchema, response },
    },
    async (request) => {
      const { deviceName, ...details } = request.body;
      const language = languageOf(request);
      const userId = await createAccount(context, { ...details, emailConfirmed: false, language });
      // The account works without the mail, and Home offers to send it again.
      await mailCode(context, details.email, language).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      return signedIn(userId, deviceName);
    },
  );

  app.post(
    '/auth/sign-in',
    { ...open, schema: { summary: 'Signs in with a password.', body: signInSchema, response } },
    async ({ body, ip }) => {
      const candidates = await accountsWithEmail(context.db, body.email);
      const { userId } = await accountOpenedBy(context, candidates, { ...body, ip });
      return signedIn(userId, body.deviceName);
    },
  );

  app.post(
    '/auth/code/request',
    { ...open, schema: { summary: 'Mails a one-time code.', body: codeRequestSchema } },
    async (request) => {
      await mailCode(context, request.body.email, languageOf(request));
      return {};
    },
  );

  app.post(
    '/auth/code/verify',
    {
      ...open,
      schema: { summary: 'Signs in or up with a one-time code.', body: codeVerifySchema, response },
    },
    async (request) => signedIn(await signInByCode(context, request), request.body.deviceName),
  );

  app.post('/auth/sign-out', { schema: { summary: 'Ends this token.' } }, async ({ userId, tokenId }) => {
    await revokeTokens(context, userId, eq(tokens.id, tokenId));
    return {};
  });
}
