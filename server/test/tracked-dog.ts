import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { PLANE } from '../../core/test/receiver';
import { pairTracker } from './network-tracker';
import { writeTracksOf } from '../src/trackers/track-writer';

export const START = Date.now() - 3_600_000;
/** A dog that runs 40 m between two reports. */
export const RUN = range(12).map((step) => ({ ...PLANE.toLatLon(step * 40, 0), t: START + step * 10_000 }));

export async function setUpTracker(server) {
  const user = await server.addUser();
  const paired = await pairTracker(server, user);
  const fields = {
    ownerId: user.id,
    name: 'Kira',
    role: 'dog',
    source: 'tracker',
    date: START,
    trackerId: paired.tracker.id,
  };
  return {
    ...paired,
    user,
    record: (more = {}, by = user) =>
      by.put('track', {
        ...fields,
        ownerId: by.id,
        status: 'recording',
        trackerWindows: [{ from: START }],
        ...more,
      }),
    /** Runs the tracker's waiting jobs now. */
    async settle() {
      server.clock.aheadMs += 66_000;
      const { rows } = await server.context.db.execute(sql`
        select (graphile_worker.remove_job(key)).payload from graphile_worker.jobs
        where key like ${`%${paired.tracker.id}%`} order by run_at`);
      for (const round of [paired.tracker, ...rows.map(({ payload }) => payload).filter(Boolean)])
        await writeTracksOf(server.context, round);
    },
  };
}
