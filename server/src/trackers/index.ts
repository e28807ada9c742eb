import { lt } from 'drizzle-orm';
import { requirePremium } from '../billing/entitlements';
import type { Context, Feature } from '../context';
import { trackerPositions } from '../db/schema';
import { takePositions } from './intake';
import { manageSecrets } from './secret-routes';
import { writeTrackerTracks } from './track-writer';

/** With the sweep's ten minutes, a day. */
const KEEP_POSITIONS_MS = (24 * 60 - 10) * 60_000;

export const forgetOldPositions = async ({ db, now }: Context) =>
  db.delete(trackerPositions).where(lt(trackerPositions.receivedAt, now() - KEEP_POSITIONS_MS));

export const trackers: Feature = async (app, context) => {
  context.records.onWrite('tracker', async ({ actor, before, after }, { db, now }) => {
    if (actor && after && !before) await requirePremium(db, after.ownerId, now);
  });
  context.jobs.every('*/10 * * * *', 'forget_tracker_positions', () => forgetOldPositions(context));
  writeTrackerTracks(context);
  manageSecrets(app, context);
  await takePositions(app, context);
};
