import { notFound, Refusal } from '@bringsel/core';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import { addressFor } from './mail-jobs';
import { WORDS } from './words';

const PAGER_TESTS: Limit = { name: 'pager tests', attempts: 5, minutes: 60 };

export function pagerRoutes(app: App, context: Context) {
  app.post(
    '/api/pager/test',
    {
      schema: {
        summary: "Send a test message to the user's pager address",
        response: { 200: z.object({ to: z.string() }) },
      },
    },
    async ({ userId }) => {
      const to = await addressFor(context, { userId, via: 'pager' });
      if (!to) throw notFound();
      await countAttempt(context, PAGER_TESTS, userId);
      const words = WORDS[(await context.records.readAs(userId, 'user', userId)).language];
      await context.mailer
        .send({ to, subject: words.testSubject, text: words.testText })
        .catch((error: unknown) => {
          context.log.warn({ err: error }, 'could not mail a pager test');
          throw new Refusal('mail_unavailable', 'The test could not be sent.', { status: 503 });
        });
      return { to };
    },
  );
}
