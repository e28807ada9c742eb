import { randomBytes } from 'node:crypto';
import {
  field,
  notFound,
  TRACKER_INTAKE_PATH,
  trackerSecretSchema,
  trackerStatusSchema,
} from '@bringsel/core';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { requirePremium } from '../billing/entitlements';
import type { App, Context } from '../context';
import { trackerPositions, trackerSecrets } from '../db/schema';
import { digest } from '../secrets';

/** Short and in hex, since it may have to be typed into a device. */
const SECRET_BYTES = 12;
const SECRET_PATH = '/api/trackers/:id/secret';
const params = z.object({ id: field.id() });

export function manageSecrets(app: App, { db, records, settings, now }: Context) {
  async function ownTrackerId({ userId, params: { id } }: { userId: string; params: { id: string } }) {
    if ((await records.readAs(userId, 'tracker', id)).kind !== 'network') throw notFound();
    return id;
  }

  app.get(
    '/api/trackers/:id',
    {
      schema: {
        summary: 'Where your network tracker sends to, and the newest position that it sent.',
        params,
        response: { 200: trackerStatusSchema },
      },
    },
    async (request) => {
      const trackerId = await ownTrackerId(request);
      const [latest = null] = await db
        .select()
        .from(trackerPositions)
        .where(eq(trackerPositions.trackerId, trackerId))
        .orderBy(desc(trackerPositions.t))
        .limit(1);
      const secrets = await db.$count(trackerSecrets, eq(trackerSecrets.trackerId, trackerId));
      return {
        address: new URL(TRACKER_INTAKE_PATH, settings.PUBLIC_URL).href,
        hasSecret: secrets > 0,
        latest,
      };
    },
  );

  app.post(
    SECRET_PATH,
    {
      schema: {
        summary: 'Gives your network tracker a new secret, and revokes the earlier one. Needs Premium.',
        params,
        response: { 200: trackerSecretSchema },
      },
    },
    async (request) => {
      const trackerId = await ownTrackerId(request);
      await requirePremium(db, request.userId, now());
      const secret = randomBytes(SECRET_BYTES).toString('hex');
      const hashes = { secretHash: digest(secret), forwardedForHash: null };
      await db
        .insert(trackerSecrets)
        .values({ trackerId, ...hashes })
        .onConflictDoUpdate({ target: trackerSecrets.trackerId, set: hashes });
      return { secret };
    },
  );

  app.delete(
    SECRET_PATH,
    { schema: { summary: "Revokes your network tracker's secret.", params } },
    async (request, reply) => {
      await db.delete(trackerSecrets).where(eq(trackerSecrets.trackerId, await ownTrackerId(request)));
      return reply.status(204).send();
    },
  );
}
