import type { AppSession, DeviceFeature } from '../session/app-session';
import { RetryingJob } from '../sync/retrying-job';
import { countHeldChunks } from '../tracks/chunk-store';
import { loadSegments } from '../tracks/points';

const LATEST_TRAILS = 30;

/**
 * Other tracks' points are fetched on first view, but a trail is first seen where there may be no reception,
 * and a network tracker's points would have no copy outside the server.
 */
async function fetchLatestTrails(session: AppSession) {
  const trails = await session.store.list('track', {
    where: { ownerId: session.userId, status: 'finished' },
    orderBy: 'date',
    descending: true,
    limit: LATEST_TRAILS,
  });
  const writtenByServer = trails.filter(({ receivedFrom, trackerId }) => receivedFrom || trackerId);
  await Promise.all(
    writtenByServer.map(async (trail) => {
      if ((await countHeldChunks(session.store, trail.id)) < trail.chunkCount)
        await loadSegments(session, trail);
    }),
  );
}

export const trailsFeature: DeviceFeature = {
  name: 'trails',
  start(session) {
    const fetching = new RetryingJob(() => fetchLatestTrails(session));
    const stopListening = session.store.onChange((topics) => topics.has('track') && fetching.runNow());
    fetching.request();
    return () => {
      stopListening();
      return fetching.stop();
    };
  },
};
