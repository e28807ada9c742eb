import { MAP_SOURCES_PATH, mapSourceSchema, MAX_TILE_ZOOM } from '@bringsel/core';
import { isGzip } from '@bringsel/core/map-archives';
import { z } from 'zod';
import type { Feature } from '../context';
import { areaRoutes } from './area-routes';
import { openSources } from './sources';

const whole = z.coerce.number().int().min(0);

const tileSchema = z
  .object({ id: z.string(), zoom: whole.max(MAX_TILE_ZOOM), x: whole, y: whole })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'There is no such tile at this zoom level.');

export const maps: Feature = async (app, context) => {
  const sources = await openSources(context);
  areaRoutes(app, context, sources);

  app.get(
    MAP_SOURCES_PATH,
    {
      schema: {
        summary: 'The base maps that this server offers.',
        response: { 200: z.object({ sources: z.array(mapSourceSchema) }) },
      },
    },
    async () => ({ sources: await sources.list() }),
  );

  app.get(
    `${MAP_SOURCES_PATH}/:id/:zoom/:x/:y`,
    {
      logLevel: 'warn',
      compress: false,
      schema: { summary: 'One tile of a base map, or 204 where it has none.', params: tileSchema },
    },
    async ({ params: { id, zoom, x, y } }, reply) => {
      const tile = await sources.use(id, (source) => source.readTile(zoom, x, y));
      reply.header('cache-control', 'private, max-age=86400');
      if (!tile) return reply.status(204).send();
      if (isGzip(tile.bytes)) reply.header('content-encoding', 'gzip');
      return reply.type(tile.type).send(tile.bytes);
    },
  );
};
