import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { field, forbidden, invalidInput, loadActor, mayWrite, notFound, Refusal } from '@bringsel/core';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { Feature } from '../context';
import { photos } from '../db/schema';
import type { DatabaseReader } from '../records/reader';
import { noteUpload } from '../sync/feed';
import { cleanPhoto, photoPath, writePhoto } from './photo-files';
import { linkPhotosToRecords, sweepUnusedPhotos } from './photo-links';

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
const UPLOAD_LIMIT: Limit = { name: 'photos', attempts: 600, minutes: 60 };

async function readUpload(request: Pick<FastifyRequest, 'file'>): Promise<Buffer> {
  const noFile = invalidInput([{ path: ['file'], message: 'Send one whole file as multipart form data' }]);
  try {
    const part = await request.file();
    const content = await part?.toBuffer();
    // The parser stays silent when the limit falls exactly between two of the stream's pieces.
    if (part?.file.truncated) throw new Refusal('too_large', 'The file is too large.', { status: 413 });
    if (content) return content;
  } catch (error) {
    // The parser reports a broken form without a status.
    if (error instanceof Refusal || (error as FastifyError).statusCode) throw error;
  }
  throw noFile;
}

/** A record that came back after a restored backup does not say who took its photo, so its writers may supply it. */
async function mayUpload(records: DatabaseReader, userId: string, photo: typeof photos.$inferSelect) {
  const { uploaderId, recordType, recordId } = photo;
  if (uploaderId || !recordType) return uploaderId === userId;
  const record = await records.get(recordType, recordId);
  return !!record && mayWrite(await loadActor(userId, records), recordType, record, records);
}

export const media: Feature = async (app, context) => {
  const { db, settings, records, jobs, now } = context;
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 8 } });
  linkPhotosToRecords(context);
  jobs.every('43 3 * * *', 'sweep_unused_photos', () => sweepUnusedPhotos(context));

  app.post(
    '/media',
    {
      schema: {
        summary: 'Stores a photo sent as multipart form data. With `id`, sending it again is harmless.',
        querystring: z.object({ id: field.id().optional() }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      const { userId } = request;
      const id = request.query.id ?? randomUUID();
      await countAttempt(context, UPLOAD_LIMIT, userId);
      const jpeg = await cleanPhoto(await readUpload(request));

      await db
        .insert(photos)
        .values({ id, uploaderId: userId, stored: false, unusedSince: now() })
        .onConflictDoNothing();
      const [photo] = await db.select().from(photos).where(eq(photos.id, id));
      if (!photo || !(await mayUpload(records.reader(), userId, photo))) throw forbidden();
      if (!photo.stored) {
        await writePhoto(settings, id, jpeg);
        await db.update(photos).set({ stored: true, uploaderId: userId }).where(eq(photos.id, id));
      }
      await noteUpload(db, userId);
      return { url: `/media/${id}` };
    },
  );

  app.get(
    '/media/:id',
    {
      schema: {
        summary: 'A photo, for those who may read its record.',
        params: z.object({ id: field.id() }),
      },
    },
    async ({ userId, params }, reply) => {
      const [photo] = await db.select().from(photos).where(eq(photos.id, params.id));
      if (!photo?.stored) throw notFound();
      if (photo.uploaderId !== userId) {
        if (!photo.recordType || !photo.recordId || photo.unusedSince !== null) throw notFound();
        await records.readAs(userId, photo.recordType, photo.recordId);
      }
      return reply.type('image/jpeg').send(await readFile(photoPath(settings, photo.id)));
    },
  );
};
