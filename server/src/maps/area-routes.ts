import { areaChoiceSchema, areaFileSchema, field, MAX_OFFLINE_MAPS, namedAreaSchema } from '@bringsel/core';
import { notFound, OFFLINE_AREAS_PATH, offlineAreaSchema, tooManyMaps } from '@bringsel/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import { requirePremium } from '../billing/entitlements';
import type { App, Context } from '../context';
import { offlineAreas } from '../db/schema';
import { mapChanged } from './archive-files';
import type { Sources } from './sources';

const CUT_LIMIT: Limit = { name: 'map areas', attempts: 600, minutes: 10 };

const areaParams = z.object({ id: field.id() });
const ownArea = (userId: string, id: string) => and(eq(offlineAreas.id, id), eq(offlineAreas.userId, userId));

export function areaRoutes(app: App, context: Context, sources: Sources) {
  const { db, now } = context;

  app.post(
    '/api/maps/size',
    {
      schema: {
        summary: 'The exact size of an area before it is downloaded.',
        body: areaChoiceSchema,
        response: { 200: areaFileSchema },
      },
    },
    async ({ userId, body }) => {
      await countAttempt(context, CUT_LIMIT, userId);
      return sources.use(body.sourceId, (source) => source.cut(body));
    },
  );

  app.get(
    OFFLINE_AREAS_PATH,
    {
      schema: {
        summary: "The account's offline areas.",
        response: { 200: z.object({ areas: z.array(offlineAreaSchema) }) },
      },
    },
    async ({ userId }) => ({
      areas: await db
        .select()
        .from(offlineAreas)
        .where(eq(offlineAreas.userId, userId))
        .orderBy(offlineAreas.name),
    }),
  );

  app.put(
    `${OFFLINE_AREAS_PATH}/:id`,
    {
      schema: {
        summary: 'Adds an offline area, or renames it, and describes its file. A second area needs Premium.',
        params: areaParams,
        body: namedAreaSchema,
        response: { 200: areaFileSchema },
      },
    },
    async ({ userId, params: { id }, body }) => {
      await countAttempt(context, CUT_LIMIT, userId);
      const [known] = await db.select().from(offlineAreas).where(eq(offlineAreas.id, id));
      if (known && known.userId !== userId) throw notFound();
      const area = known ?? body;
      const file = await sources.use(area.sourceId, (source) => source.cut(area));

      await db.transaction(async (transaction) => {
        // Two first areas that arrive together must see each other.
        await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`offline areas ${userId}`}))`);
        const others = await transaction.$count(
          offlineAreas,
          and(eq(offlineAreas.userId, userId), ne(offlineAreas.id, id)),
        );
        if (!known && others >= MAX_OFFLINE_MAPS) throw tooManyMaps();
        if (!known && others > 0) await requirePremium(transaction, userId, now());
        const changes = { name: body.name, sizeBytes: file.sizeBytes };
        await transaction
          .insert(offlineAreas)
          .values({ ...area, ...changes, id, userId })
          .onConflictDoUpdate({ target: offlineAreas.id, set: changes, setWhere: ownArea(userId, id) });
      });
      return file;
    },
  );

  app.get(
    `${OFFLINE_AREAS_PATH}/:id/parts/:index`,
    {
      compress: false,
      schema: {
        summary: "2 MiB of an area's PMTiles file. 409 if `version` is no longer the current one.",
        params: areaParams.extend({ index: z.coerce.number().int().min(0) }),
        querystring: z.object({ version: z.string() }),
      },
    },
    async ({ userId, params, query }, reply) => {
      const [area] = await db.select().from(offlineAreas).where(ownArea(userId, params.id));
      if (!area) throw notFound();
      const part = await sources.use(area.sourceId, async (source) => {
        const file = await source.cut(area);
        if (file.version !== query.version) throw mapChanged();
        return file.readPart(params.index);
      });
      if (!part) throw notFound();
      return reply.type('application/octet-stream').send(part);
    },
  );

  app.delete(
    `${OFFLINE_AREAS_PATH}/:id`,
    { schema: { summary: 'Takes an offline area off the account.', params: areaParams } },
    async ({ userId, params }, reply) => {
      await db.delete(offlineAreas).where(ownArea(userId, params.id));
      return reply.status(204).send();
    },
  );
}
