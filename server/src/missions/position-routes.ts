import {
  field,
  MAX_POSITIONS_PER_UPLOAD,
  notFound,
  positionReplySchema,
  sentPositionSchema,
  sharesAt,
  trailsReplySchema,
} from '@bringsel/core';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import { sendText } from '../realtime/sockets';
import type { Audience, MissionAudiences } from './audiences';
import type { PositionIntake } from './position-intake';
import { readTrails } from './trail-pages';

const UPLOADS: Limit = { name: 'position uploads', attempts: 300, minutes: 1 };

const params = z.object({ id: field.id() });

function mayGoOn(audience: Audience | null, userId: string) {
  const terms = audience?.members.get(userId);
  return !!terms && sharesAt(Number.MAX_SAFE_INTEGER, terms);
}

export function servePositions(
  app: App,
  context: Context,
  audiences: MissionAudiences,
  intake: PositionIntake,
) {
  const { sockets, records, db, log } = context;

  sockets.on(
    'position',
    sentPositionSchema.extend({ missionId: field.id() }),
    async ({ missionId, ...position }, { userId, socket }) => {
      const audience = await audiences.of(missionId);
      if (!audience?.members.has(userId)) throw notFound();
      const receipt = {
        event: 'position.stored',
        data: { missionId, ...pick(position, ['role', 'dogId', 't']) },
      };
      // The socket's next message need not wait. Without a receipt, the phone uploads the position again.
      intake.take(audience, userId, [position]).then(
        () => mayGoOn(audience, userId) && sendText(socket, JSON.stringify(receipt)),
        (error: unknown) => log.warn({ err: error }, 'a position was not stored'),
      );
    },
  );

  app.post(
    '/api/missions/:id/positions',
    {
      schema: {
        summary:
          'Takes positions from a phone in the background or after a gap, and answers with any recall or closing.',
        params,
        body: z.object({ positions: z.array(sentPositionSchema).max(MAX_POSITIONS_PER_UPLOAD) }),
        response: { 200: positionReplySchema },
      },
    },
    async ({ userId, params: { id }, body }) => {
      await countAttempt(context, UPLOADS, userId);
      const known = await audiences.of(id);
      const audience = mayGoOn(known, userId) ? known : await audiences.fresh(id);
      if (!audience?.members.has(userId)) throw notFound();
      await intake.take(audience, userId, body.positions);
      return { ...audience.state, sharing: mayGoOn(audience, userId) };
    },
  );

  app.get(
    '/api/missions/:id/trails',
    {
      schema: {
        summary: "Gives every team's trail of live positions, thinned for a map.",
        params,
        querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
        response: { 200: trailsReplySchema },
      },
    },
    async ({ userId, params: { id }, query }) => {
      await records.readAs(userId, 'mission', id);
      return readTrails(db, id, query.since);
    },
  );
}
