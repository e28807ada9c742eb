import { field, sendTrackSchema, trackSentSchema } from '@bringsel/core';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { Feature } from '../context';
import { forgetSender, sendTrack } from './send-track';

const SEND_LIMIT: Limit = { name: 'tracks sent', attempts: 200, minutes: 60 };

export const trails: Feature = (app, context) => {
  const { records } = context;
  records.onWrite(
    'user',
    ({ before, after }, transaction) => before && !after && forgetSender(transaction, before),
  );

  app.post(
    '/api/tracks/:id/send',
    {
      schema: {
        summary: 'Gives a teammate a copy of your own finished track. Sending it again is harmless.',
        params: z.object({ id: field.id() }),
        body: sendTrackSchema,
        response: { 200: trackSentSchema },
      },
    },
    async ({ userId, params, body }) => {
      await countAttempt(context, SEND_LIMIT, userId);
      return records.transact(userId, (transaction) => sendTrack(transaction, userId, params.id, body));
    },
  );
};
