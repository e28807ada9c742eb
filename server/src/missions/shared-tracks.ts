import {
  encodeChunks,
  field,
  PACK_CONTENT_TYPE,
  packChunks,
  sharedPartOf,
  type MissionTrack,
} from '@bringsel/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { App, Context } from '../context';
import type { Database } from '../db/connect';
import { keptTrackParts } from '../db/schema';
import { arrivedOf, readTrackSegments } from '../tracks/chunks';
import { logChange } from './status-log';

const params = z.object({ id: field.id() });

/** A deletion can be undone, so there may be both a track and a kept part. The longer one counts. */
async function packSharedPart(db: Database, shared: MissionTrack): Promise<Uint8Array> {
  const segments = shared.trackId ? await readTrackSegments(db, shared.trackId) : [];
  const pack = packChunks(encodeChunks(sharedPartOf(segments, shared)));
  const [kept] = await db.select().from(keptTrackParts).where(eq(keptTrackParts.missionTrackId, shared.id));
  return kept && kept.points.length > pack.length ? kept.points : pack;
}

export function serveSharedTracks(app: App, { records: service, db }: Context) {
  service.onStore('missionTrack', async ({ actor, before, after }, records) => {
    if (actor && before && !after) {
      const { missionId, assignmentId, ownerId: subjectId } = before;
      await logChange(records, actor, {
        missionId,
        assignmentId,
        subjectId,
        change: 'trackRemoved',
        t: records.now,
      });
    }
    // Links are cut before the track or its owner's account is deleted, so the points are still there.
    if (!before?.trackId || !after || after.trackId) return;
    const points = await packSharedPart(records.db, { ...after, trackId: before.trackId });
    await records.db
      .insert(keptTrackParts)
      .values({ missionTrackId: after.id, points })
      .onConflictDoUpdate({ target: keptTrackParts.missionTrackId, set: { points } });
  });

  app.get(
    '/api/missions/:id/tracks',
    {
      schema: {
        summary: "Lists a mission's tracks, each with a version that changes when its points may have.",
        params,
        response: { 200: z.array(z.object({ id: z.string(), version: z.string() })) },
      },
    },
    async ({ userId, params: { id: missionId } }) => {
      await service.readAs(userId, 'mission', missionId);
      const listed = [];
      for (const { id, trackId, until } of await service.reader().find('missionTrack', { missionId })) {
        const arrived = trackId ? (await arrivedOf(db, trackId)).chunkCount : 'kept';
        listed.push({ id, version: `${arrived} ${until}` });
      }
      return listed;
    },
  );

  app.get(
    '/api/mission-tracks/:id/chunks',
    {
      schema: {
        summary: 'Gives the part of a track that belongs to a mission, as a pack of chunks.',
        params,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      const pack = await packSharedPart(db, await service.readAs(userId, 'missionTrack', id));
      return reply.type(PACK_CONTENT_TYPE).send(Buffer.from(pack));
    },
  );
}
