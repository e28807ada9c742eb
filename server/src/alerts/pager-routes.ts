import { codeSchema, pagerSchema } from '@bringsel/core';
import { checkCode, mailCode } from '../auth/codes';
import { languageOf } from '../auth/language';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';

const PAGER_CODES: Limit = { name: 'pager codes', attempts: 5, minutes: 60 };

const wanted = pagerSchema.pick({ address: true });

/** An alert mail's link answers in the member's name and shows the meeting point, so a mistyped address must get none. */
export function pagerRoutes(app: App, context: Context) {
  app.post(
    '/api/pager/code',
    { schema: { summary: 'Mails a code to a pager address.', body: wanted, response: { 200: wanted } } },
    async (request) => {
      await countAttempt(context, PAGER_CODES, request.userId);
      await mailCode(context, request.body.address, languageOf(request));
      return request.body;
    },
  );

  app.post(
    '/api/pager/confirm',
    {
      schema: {
        summary: "Proves a pager address with its code and makes it the user's.",
        body: wanted.extend({ code: codeSchema }),
        response: { 200: pagerSchema },
      },
    },
    async ({ userId, body: { address, code } }) => {
      await (await checkCode(context, address, code)).useUp();
      return context.records.transact(userId, (records) => records.save('pager', { userId, address }));
    },
  );
}
