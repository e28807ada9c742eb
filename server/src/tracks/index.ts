import {
  damagedPoints,
  field,
  MAX_PACK_BYTES,
  MAX_PACK_CHUNKS,
  MAX_TRACK_CHUNKS,
  chunkReceiptSchema,
  notFound,
  PACK_CONTENT_TYPE,
  packChunks,
  unpackChunks,
  type Track,
} from '@bringsel/core';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../context';
import { trackTable } from '../db/schema';
import { noteUpload } from '../sync/feed';
import { appendChunks, otherWriter, readChunks } from './chunks';
import { keepPointsOfDeletedTracks, purgeDeletedTracks } from './retention';

const CHUNKS_PATH = '/api/tracks/:id/chunks';
const params = z.object({ id: field.id() });
const querystring = z.object({
  from: z.coerce.number().int().min(0).max(MAX_TRACK_CHUNKS).default(0).describe("The first chunk's number."),
});

export const tracks: Feature = (app, context) => {
  const { db, records, jobs } = context;
  keepPointsOfDeletedTracks(context);
  jobs.every('53 3 * * *', 'purge_deleted_tracks', () => purgeDeletedTracks(context));
  app.addContentTypeParser(PACK_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    CHUNKS_PATH,
    {
      bodyLimit: MAX_PACK_BYTES,
      schema: {
        summary: `Adds points to your own track, as ${PACK_CONTENT_TYPE}. Sending them again is harmless.`,
        params,
        querystring,
        response: { 200: chunkReceiptSchema },
      },
    },
    async ({ userId, params: { id }, query: { from }, body }) => {
      if (!(body instanceof Uint8Array)) throw damagedPoints();
      const chunks = unpackChunks(body);
      if (chunks.length > MAX_PACK_CHUNKS) throw damagedPoints();

      const receipt = await db.transaction(async (transaction) => {
        const [track] = (await transaction
          .select()
          .from(trackTable)
          .where(and(eq(trackTable.id, id), eq(trackTable.ownerId, userId)))
          .for('no key update')) as Track[];
        if (!track) throw notFound();
        // A device may only give back what the server once wrote for a tracker and lost with a restored backup.
        if (track.trackerId && from + chunks.length > track.chunkCount) throw otherWriter();
        return { chunkCount: await appendChunks(transaction, track, from, chunks) };
      });
      await noteUpload(db, userId);
      return receipt;
    },
  );

  app.get(
    CHUNKS_PATH,
    { schema: { summary: "A track's points, for those who may read the track.", params, querystring } },
    async ({ userId, params: { id }, query: { from } }, reply) => {
      await records.readAs(userId, 'track', id);
      return reply.type(PACK_CONTENT_TYPE).send(Buffer.from(packChunks(await readChunks(db, id, { from }))));
    },
  );
};
