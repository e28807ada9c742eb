import { readNetworkReport, Refusal, TRACKER_INTAKE_PATH, TRACKER_POSITION } from '@bringsel/core';
import type { NetworkReport, TrackerPosition, TrackRole } from '@bringsel/core';
import formBody from '@fastify/formbody';
import { and, desc, eq, gt } from 'drizzle-orm';
import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { bearerToken } from '../auth/guard';
import { countAttempt, type Limit } from '../auth/limits';
import { requirePremium } from '../billing/entitlements';
import type { App, Context } from '../context';
import { trackerPositions, trackerSecrets, trackerTable, trackTable } from '../db/schema';
import { digest } from '../secrets';
import { announceFix } from './fix-listeners';
import { LONGEST_RECORDING_MS } from './track-points';
import { writeTracksSoon } from './track-writer';

const MAX_REPORT_BYTES = 32 * 1024;
/** One a second, with room for a collar that catches up on hours without reception. */
const POSITIONS: Limit = { name: 'tracker positions', attempts: 20_000, minutes: 60 };

type Sender = NonNullable<Awaited<ReturnType<typeof senderWith>>>;

async function senderWith({ db, now }: Context, secret: string) {
  const [sender] = await db
    .select({
      tracker: trackerTable,
      forwardedForHash: trackerSecrets.forwardedForHash,
      track: { id: trackTable.id, role: trackTable.role, dogId: trackTable.dogId, date: trackTable.date },
    })
    .from(trackerSecrets)
    .innerJoin(trackerTable, eq(trackerTable.id, trackerSecrets.trackerId))
    .leftJoin(
      trackTable,
      and(
        eq(trackTable.trackerId, trackerTable.id),
        eq(trackTable.ownerId, trackerTable.ownerId),
        eq(trackTable.status, 'recording'),
        gt(trackTable.date, now() - LONGEST_RECORDING_MS),
      ),
    )
    .where(eq(trackerSecrets.secretHash, digest(secret)))
    .orderBy(desc(trackTable.date))
    .limit(1);
  return sender;
}

/** A Traccar server forwards all its devices to one address. They must not end up on one dog's track. */
async function isFromAnotherDevice(
  { db }: Context,
  { tracker, forwardedForHash }: Sender,
  device: string | null,
) {
  if (device === null) return false;
  if (forwardedForHash) return forwardedForHash !== digest(device);
  await db
    .update(trackerSecrets)
    .set({ forwardedForHash: digest(device) })
    .where(eq(trackerSecrets.trackerId, tracker.id));
  return false;
}

async function take(context: Context, sender: Sender, { fix, battery, forwardedFor }: NetworkReport) {
  const { db, sockets, now } = context;
  const { track, tracker } = sender;
  const { id: trackerId, ownerId } = tracker;
  await countAttempt(context, POSITIONS, trackerId);
  // Premium that runs out stops no running recording.
  await requirePremium(db, ownerId, track?.date ?? now());
  if (!fix || (await isFromAnotherDevice(context, sender, forwardedFor))) return;

  const position: TrackerPosition = { trackerId, ...fix, battery };
  const isNew = await db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(trackerPositions)
      .values({ ...position, receivedAt: now() })
      .onConflictDoNothing();
    if (!rowCount) return false;
    await writeTracksSoon(transaction, tracker, fix, now());
    await sockets.send(transaction, [ownerId], TRACKER_POSITION, position);
    return true;
  });
  if (!isNew) return;
  const recorded = track && { id: track.id, role: track.role as TrackRole };
  announceFix(context, { ownerId, dogId: (track ?? tracker).dogId, track: recorded, fix, battery });
}

export async function takePositions(app: App, context: Context) {
  await app.register(formBody);
  app.route({
    method: ['GET', 'POST'],
    url: TRACKER_INTAKE_PATH,
    config: { public: true },
    bodyLimit: MAX_REPORT_BYTES,
    schema: {
      summary:
        "Takes one position from a network tracker: the OsmAnd protocol, or Traccar's JSON forwarding.",
      description:
        "The tracker's secret is the device identifier or a bearer token. " +
        'A repeat, or a report without a usable position, also gets 200, so that the sender goes on.',
      querystring: z.looseObject({}),
      response: { 200: z.object({}) },
    },
    async handler({ query, body, headers }) {
      const report = readNetworkReport({ ...(isPlainObject(body) && body), ...query }, context.now());
      const sender = await senderWith(context, bearerToken(headers.authorization) ?? report.identifier ?? '');
      if (!sender) throw new Refusal('unknown_tracker', 'No tracker has this secret.', { status: 401 });
      await take(context, sender, report);
      return {};
    },
  });
}
