import { z } from 'zod';

export const MAX_TILE_ZOOM = 24;

export const tileZoomSchema = z.number().int().min(0).max(MAX_TILE_ZOOM);

const longitude = z.number().min(-180).max(180);
const latitude = z.number().min(-90).max(90);

export const bboxSchema = z
  .tuple([longitude, latitude, longitude, latitude])
  .refine(([west, south, east, north]) => west < east && south < north, 'Give west, south, east and north.');

/** What the style must know to draw a set of tiles. */
export const tileSetSchema = z.object({
  kind: z.enum(['protomaps', 'openmaptiles', 'raster']),
  bbox: bboxSchema,
  minZoom: tileZoomSchema,
  maxZoom: tileZoomSchema,
  tileSize: z.number(),
  attribution: z.string(),
});
export type TileSet = z.infer<typeof tileSetSchema>;

/** A base map that the server offers. */
export const mapSourceSchema = tileSetSchema.extend({
  id: z.string(),
  name: z.string(),
  downloadable: z.boolean(),
});
export type MapSource = z.infer<typeof mapSourceSchema>;

export const MAP_SOURCES_PATH = '/api/maps/sources';
