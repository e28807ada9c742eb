// What the build puts into the app, so that a map is never blank.
import type { TileSet } from '@bringsel/core';

export const MAP_FONTS = { regular: 'noto-regular', bold: 'noto-semibold' } as const;

export const GLYPH_FILES = 'fonts/{fontstack}/{range}.pbf';

export const WORLD_FILE = 'world.pmtiles';

export const WORLD_TILES: Omit<TileSet, 'kind'> = {
  bbox: [-180, -85, 180, 85],
  minZoom: 0,
  maxZoom: 3,
  tileSize: 512,
  attribution: 'Natural Earth',
};
