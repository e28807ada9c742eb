import { z } from 'zod';
import { field } from '../records/fields';
import { Refusal } from '../refusal';
import { bboxSchema, tileSetSchema, tileZoomSchema } from './tile-set';

export const MAX_AREA_BYTES = 1e9;
/** The index of a map is held in memory while it is cut or imported. */
export const MAX_MAP_TILES = 1_000_000;
/** Map files travel and are stored in parts of this size, so memory stays flat. */
export const MAP_PART_BYTES = 2 * 1024 * 1024;
export const MAX_OFFLINE_MAPS = 50;
export const MAX_MAP_NAME_LENGTH = 80;

export const OFFLINE_AREAS_PATH = '/api/maps/areas';

export const tooManyMaps = () =>
  new Refusal('too_many_maps', 'There are too many offline maps.', { details: { limit: MAX_OFFLINE_MAPS } });

export const areaChoiceSchema = z
  .object({ sourceId: field.text(200), bbox: bboxSchema, minZoom: tileZoomSchema, maxZoom: tileZoomSchema })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'minZoom must not exceed maxZoom.');
export type AreaChoice = z.infer<typeof areaChoiceSchema>;

export const mapNameSchema = z.object({ name: field.name(MAX_MAP_NAME_LENGTH) });

export const namedAreaSchema = areaChoiceSchema.safeExtend(mapNameSchema.shape);

/** An area of the account. Any of its devices may download it. */
export const offlineAreaSchema = namedAreaSchema.safeExtend({ id: field.id(), sizeBytes: z.number() });
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

/** An area's file as the server would cut it now. `version` changes with the source's data. */
export const areaFileSchema = z.object({ sizeBytes: z.number(), version: z.string(), tiles: tileSetSchema });
export type AreaFile = z.infer<typeof areaFileSchema>;
