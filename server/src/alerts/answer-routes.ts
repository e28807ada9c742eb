import { alertAnswerSchema, dogsForAlert, field, MAX_ETA_MIN, Refusal } from '@bringsel/core';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { languageOf } from '../auth/language';
import type { App, Context } from '../context';
import { ANSWER_PATH, calloutBehindLink } from './answer-links';
import { answerPage, deadLinkPage } from './answer-page';
import { recordAnswer } from './record-answer';

const params = z.object({ key: z.string() });

/** A button sends one value, so those with a time mean "available". */
const formSchema = z.union([
  z.object({
    etaMin: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(MAX_ETA_MIN)),
    dogId: field.id().or(z.literal('')).optional(),
  }),
  z.object({ answer: z.literal('unavailable') }),
]);

export async function answerRoutes(app: App, context: Context) {
  await app.register(formBody);

  // Mail scanners open links, so opening one changes nothing.
  app.get(
    `${ANSWER_PATH}/:key`,
    { config: { public: true }, schema: { summary: 'Show the page that an alert mail links to', params } },
    async (request, reply) => {
      const callout = await calloutBehindLink(context, request.params.key);
      reply.type('text/html; charset=utf-8');
      if (!callout) return reply.status(404).send(deadLinkPage(languageOf(request)));
      const records = context.records.reader();
      const mission = await records.get('mission', callout.alert.id);
      const dogs = await dogsForAlert(callout.user.id, callout.alert, records);
      return answerPage(callout, { ...dogs, missionIsOver: !mission || mission.status === 'closed' });
    },
  );

  app.post(
    `${ANSWER_PATH}/:key`,
    {
      config: { public: true },
      schema: { summary: "Answer an alert from its mail's page", params, body: formSchema },
    },
    async ({ params: { key }, body }, reply) => {
      const callout = await calloutBehindLink(context, key);
      const given =
        'etaMin' in body ? { answer: 'available', etaMin: body.etaMin, dogId: body.dogId || null } : body;
      try {
        if (callout)
          await recordAnswer(
            context,
            callout.user.id,
            alertAnswerSchema.parse({ ...given, alertId: callout.alert.id }),
          );
      } catch (error) {
        // The page says so itself.
        if (!(error instanceof Refusal && error.code === 'alert_closed')) throw error;
      }
      return reply.redirect(`${ANSWER_PATH}/${encodeURIComponent(key)}`, 303);
    },
  );
}
