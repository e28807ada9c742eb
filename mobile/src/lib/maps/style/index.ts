import type { TileSet } from '@bringsel/core';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { WORLD_TILES } from '../bundled';
import { lettering, outdoorLayers } from './outdoor-layers';
import { MAP_PALETTES, type MapPalette } from './palette';

/** Closer in, the overview's coast is kilometres off, so all ground shows as land. */
export const LAST_OVERVIEW_ZOOM = 9;

/** An unseen layer on which overlays are stacked. */
export const TOP_OF_BASE_MAP = 'base:top';

export type TileAddress = { url: string } | { tiles: string[] };

/** One set of tiles in the pile that makes up the base map. */
export type MapSheet = { id: string; address: TileAddress; tiles: TileSet; shownFromZoom?: number };

export type MapResources = { glyphs: string; world: TileAddress; storedMap(fileName: string): TileAddress };

const extentOf = ({ bbox, minZoom, maxZoom }: Omit<TileSet, 'kind'>) => ({
  bounds: bbox,
  minzoom: minZoom,
  maxzoom: maxZoom,
});

function overviewLayers(color: MapPalette): LayerSpecification[] {
  const from = (layer: string) => ({
    id: `world:${layer}`,
    source: 'world',
    'source-layer': layer,
    maxzoom: LAST_OVERVIEW_ZOOM,
  });
  return [
    {
      id: 'world:sea',
      type: 'background',
      paint: {
        'background-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          LAST_OVERVIEW_ZOOM - 1,
          color.water,
          LAST_OVERVIEW_ZOOM,
          color.land,
        ],
      },
    },
    { ...from('land'), type: 'fill', paint: { 'fill-color': color.land } },
    { ...from('borders'), type: 'line', paint: { 'line-color': color.border, 'line-width': 0.8 } },
    {
      ...from('names'),
      filter: ['>', ['get', 'area'], ['step', ['zoom'], 30, 2, 4, 4, 0]],
      ...lettering(color.text, color.halo, {
        'symbol-sort-key': ['-', 0, ['get', 'area']],
        'text-padding': 10,
      }),
    },
  ];
}

function addSheet(
  style: StyleSpecification,
  { id, address, tiles, shownFromZoom = 0 }: MapSheet,
  night: boolean,
) {
  const color = MAP_PALETTES[night ? 'night' : 'day'];
  const layers: LayerSpecification[] = [];
  if (tiles.kind === 'raster') {
    style.sources[id] = { type: 'raster', ...address, ...extentOf(tiles), tileSize: tiles.tileSize };
    layers.push({ id, source: id, type: 'raster', paint: { 'raster-brightness-max': night ? 0.55 : 1 } });
  } else {
    style.sources[id] = { type: 'vector', ...address, ...extentOf(tiles) };
    layers.push(...outdoorLayers(id, tiles.kind, color));
  }
  for (const layer of layers) {
    const minzoom = Math.max(layer.minzoom ?? 0, shownFromZoom);
    if (minzoom < (layer.maxzoom ?? Infinity)) style.layers.push({ ...layer, minzoom });
  }
}

/** Piles the sheets on the world overview. Wherever one has no tile, the one beneath shows. */
export function buildBaseStyle(
  resources: MapResources,
  sheets: MapSheet[],
  night: boolean,
): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    glyphs: resources.glyphs,
    sources: { world: { type: 'vector', ...resources.world, ...extentOf(WORLD_TILES) } },
    layers: overviewLayers(MAP_PALETTES[night ? 'night' : 'day']),
  };
  for (const sheet of sheets) addSheet(style, sheet, night);
  style.layers.push({ id: TOP_OF_BASE_MAP, type: 'background', layout: { visibility: 'none' } });
  return style;
}
