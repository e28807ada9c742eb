import type { Feature } from '../context';
import { connectDatabase } from '../db/connect';
import { followAlerts } from './alert-link';
import { MissionAudiences } from './audiences';
import { markLateArrivals } from './late-arrivals';
import { announceOrders } from './orders';
import { PositionIntake } from './position-intake';
import { servePositions } from './position-routes';
import { serveSharedTracks } from './shared-tracks';
import { logStatusChanges } from './status-log';
import { passOnTrackerFixes } from './tracker-fixes';
import { disownTrails } from './trail-pages';
import { serveWatchers } from './watchers';

export const missions: Feature = async (app, context) => {
  followAlerts(context);
  logStatusChanges(context);
  announceOrders(context);
  markLateArrivals(context);
  serveSharedTracks(app, context);
  context.records.onWrite(
    'user',
    ({ before, after }, { db }) => before && !after && disownTrails(db, before.id),
  );

  // Connections of their own, so that positions never queue behind a rush of answers or syncs.
  const { db, pool } = await connectDatabase(context.settings.DATABASE_URL);
  const audiences = new MissionAudiences({ ...context, db });
  const intake = new PositionIntake({ ...context, db });
  servePositions(app, context, audiences, intake);
  passOnTrackerFixes(context, audiences, intake);
  serveWatchers(context, audiences);
  app.addHook('onClose', () => intake.drained().then(() => pool.end()));
};
