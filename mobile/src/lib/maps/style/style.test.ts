import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { pileSheets } from '../pile-sheets';
import { buildBaseStyle } from '.';

const resources = {
  glyphs: 'file:///fonts/{fontstack}/{range}.pbf',
  world: { url: 'pmtiles://file:///world.pmtiles' },
  storedMap: (fileName) => ({ url: `pmtiles://file:///${fileName}` }),
};
const tiles = (kind, maxZoom) => ({
  kind,
  bbox: [8, 49, 9, 50],
  minZoom: 0,
  maxZoom,
  tileSize: 256,
  attribution: '',
});
const stored = (id, kind, maxZoom, sourceId = undefined) => ({
  id,
  fileName: id,
  tiles: tiles(kind, maxZoom),
  area: sourceId && { sourceId },
});

const pile = (connected) =>
  pileSheets({
    ...resources,
    connected,
    serverUrl: 'https://k9.example.org',
    source: { id: 'region', ...tiles('protomaps', 15) },
    stored: [
      stored('import', 'openmaptiles', 14),
      stored('fine', 'protomaps', 15, 'region'),
      stored('coarse', 'protomaps', 12, 'region'),
      stored('aerial', 'raster', 18, 'aerial'),
    ],
  });

test('coarse tiles never cover fine ones, and the server covers nothing while it is away', () => {
  const idsOf = (sheets) => sheets.map(({ id }) => id.replace('stored:', ''));
  expect(idsOf(pile(true))).toEqual(['aerial', 'coarse', 'server', 'fine', 'import']);
  expect(idsOf(pile(false))).toEqual(['server', 'aerial', 'coarse', 'fine', 'import']);
});

test.each([false, true])("the style passes MapLibre's validator (night: %s)", (night) => {
  const style = buildBaseStyle(resources, pile(true), night);
  expect(validateStyleMin(style)).toEqual([]);
  // On phones, a label in a font that is not bundled blanks its whole tile.
  for (const { layout } of style.layers.filter(({ type }) => type === 'symbol')) {
    expect(layout['text-font']).toEqual([expect.stringMatching(/^noto-/)]);
  }
});
