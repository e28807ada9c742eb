import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { bytesToHeader, Compression, TileType } from 'pmtiles';
import { describe, expect, test } from 'vitest';
import { fieldDataPath, hasFieldData } from '../../../test/field-data';
import { MBTILES_LAYOUTS, mbtilesFile, namedTile, packedVectorTile } from '../../../test/map-files';
import { pmtilesFile, sourceOf, tilesWithin, vectorTile } from '../../../test/map-files';
import { Refusal } from '../../refusal';
import { checkStoredMap, convertMapFile, openArchive } from '.';

const EXTENT = { bbox: [8.2, 49.3, 8.7, 49.7], minZoom: 9, maxZoom: 14 };
const POSITIONS = tilesWithin(EXTENT.bbox, 9, 14);
const FEW = POSITIONS.slice(0, 12);
/** From a few bytes to several pages, so that rows overflow in every way. */
const tileAt = (position) => namedTile(position, 25 + ((position[1] * 977 + position[2] * 131) % 9_000));

async function importFile(bytes) {
  const parts = [];
  await convertMapFile(sourceOf(bytes), async (index, part) => void (parts[index] = Buffer.from(part)));
  const stored = sourceOf(Buffer.concat(parts));
  return { tiles: await checkStoredMap(stored), archive: await openArchive(stored.read) };
}

async function expectTiles(archive, positions, expectedAt) {
  for (const position of positions) {
    expect(Buffer.compare(await archive.readTile(...position), expectedAt(position))).toBe(0);
  }
}

test('a PMTiles file keeps every tile', async () => {
  const { tiles, archive } = await importFile(pmtilesFile(EXTENT, tileAt));
  expect(tiles).toEqual({ ...EXTENT, kind: 'raster', tileSize: 256, attribution: 'Test map' });
  await expectTiles(archive, POSITIONS, tileAt);
});

describe.each(Object.keys(MBTILES_LAYOUTS))('an MBTiles file in the %s layout', (layout) => {
  test.each([512, 4096, 65_536])('keeps every tile with pages of %i bytes', async (pageSize) => {
    const metadata = {
      bounds: EXTENT.bbox.join(', '),
      attribution: '<a href="x">&copy; Survey &amp; Co</a>',
    };
    const { tiles, archive } = await importFile(
      mbtilesFile(POSITIONS, { layout, pageSize, tileAt, metadata }),
    );
    expect(tiles).toEqual({ ...EXTENT, kind: 'raster', tileSize: 256, attribution: '© Survey & Co' });
    await expectTiles(archive, POSITIONS, tileAt);
  });
});

test.each([
  ['PMTiles', (tileAt) => pmtilesFile(EXTENT, tileAt)],
  ['MBTiles', (tileAt) => mbtilesFile(POSITIONS, { tileAt })],
])('a large %s file passes through a few buffers, and keeps every tile', async (_, write) => {
  const largeTile = (position) => namedTile(position, 25_000 + tileAt(position).length);
  const { size, read } = sourceOf(write(largeTile));
  const parts = [];
  let allocated = 0;
  const counting = (offset, length, spare) => (
    (allocated += spare ? 0 : length),
    read(offset, length, spare)
  );
  await convertMapFile(
    { size, read: counting },
    async (index, part) => void (parts[index] = Buffer.from(part)),
  );
  expect([size > 25e6, allocated < 5e6]).toEqual([true, true]);
  await expectTiles(await openArchive(sourceOf(Buffer.concat(parts)).read), POSITIONS, largeTile);
});

test('tiles tell their schema and extent where the metadata does not', async () => {
  const tile = vectorTile('water', 'transportation');
  const { tiles, archive } = await importFile(
    mbtilesFile(POSITIONS, { tileAt: () => tile, metadata: { bounds: '-180,-85,180,85' } }),
  );
  expect(tiles.kind).toBe('openmaptiles');
  tiles.bbox.forEach((degrees, index) => expect(degrees).toBeCloseTo(EXTENT.bbox[index], 1));
  expect(gunzipSync(await archive.readTile(...POSITIONS[0]))).toEqual(tile);
});

const VECTOR = {
  ...EXTENT,
  maxZoom: 11,
  tileType: TileType.Mvt,
  tileCompression: Compression.Gzip,
  layers: ['earth', 'roads'],
};
const vectorFile = pmtilesFile(VECTOR, () => packedVectorTile('earth', 'roads'));

test.each([
  [Compression.Unknown, packedVectorTile, Compression.Gzip],
  [Compression.None, packedVectorTile, Compression.Gzip],
  [Compression.Gzip, vectorTile, Compression.None],
])(
  'a file that claims packing %i is stored with the one that its tiles have',
  async (claimed, tile, real) => {
    let stated;
    const file = pmtilesFile({ ...VECTOR, tileCompression: claimed }, () => tile('earth', 'roads'));
    await convertMapFile(sourceOf(file), async (_, part) => void (stated = bytesToHeader(part.buffer)));
    expect(stated.tileCompression).toBe(real);
  },
);

test.each([
  [
    'mixed packing',
    'map_damaged',
    pmtilesFile(VECTOR, ([zoom]) => (zoom < 11 ? packedVectorTile : vectorTile)('earth')),
  ],
  ['an empty file', 'map_unknown', Buffer.alloc(0)],
  ['a GPX file', 'map_unknown', Buffer.from('<?xml version="1.0"?><gpx/>')],
  ['another database', 'map_unknown', new Database().exec('create table dogs (name)').serialize()],
  ['half a PMTiles file', 'map_damaged', pmtilesFile(EXTENT).subarray(0, 20_000)],
  ['half an MBTiles file', 'map_damaged', mbtilesFile(POSITIONS).subarray(0, 4 * 4096)],
  ['broken gzip', 'map_damaged', pmtilesFile(VECTOR, () => packedVectorTile('earth').fill(7, 10, 20))],
  ['no tiles', 'map_empty', mbtilesFile([])],
  ['TIFF tiles', 'map_tiles_unsupported', mbtilesFile(FEW, { tileAt: () => Buffer.from('II*\0') })],
  ['Zstandard', 'map_tiles_unsupported', pmtilesFile({ ...VECTOR, tileCompression: Compression.Zstd })],
  ['another schema', 'map_schema_unknown', mbtilesFile(FEW, { tileAt: () => packedVectorTile('streets') })],
])('%s is refused as %s', async (_, code, bytes) => {
  await expect(importFile(bytes)).rejects.toMatchObject({ code });
});

test('a full disk is not blamed on the file', async () => {
  const full = new Error('ENOSPC');
  await expect(convertMapFile(sourceOf(vectorFile), () => Promise.reject(full))).rejects.toBe(full);
});

test.each([
  ['PMTiles', vectorFile],
  ...Object.keys(MBTILES_LAYOUTS).map((layout) => [
    layout,
    mbtilesFile(POSITIONS.slice(0, 60), {
      layout,
      pageSize: 512,
      tileAt: (at) => namedTile(at, at[1] % 7 ? 30 : 900),
    }),
  ]),
])('changed bytes in a %s file give a map or a refusal', async (_, file) => {
  const inUse = [...file.keys()].filter((at) => at < 128 || file[at] || file[at + 1]);
  const changes = fc.array(fc.tuple(fc.nat(inUse.length - 1), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const check = fc.asyncProperty(changes, async (list) => {
    const bytes = Buffer.from(file);
    for (const [index, value] of list) bytes[inUse[index]] = value;
    await importFile(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
  });
  await fc.assert(check, { seed: 11, numRuns: 250 });
});

describe.skipIf(!hasFieldData)('real map files', () => {
  test.each([
    ['protomaps-v4-perth-z15.pmtiles', { kind: 'protomaps', maxZoom: 15, attribution: '© OpenStreetMap' }],
    ['raster-webp-usgs-mt-whitney.pmtiles', { kind: 'raster', minZoom: 8, tileSize: 512 }],
    ['openmaptiles-liechtenstein-z14.mbtiles', { kind: 'openmaptiles', minZoom: 0, maxZoom: 14 }],
    ['raster-webp-washington-dc.mbtiles', { kind: 'raster', bbox: [-77.1408, 38.779, -76.893, 39.0088] }],
  ])('%s', async (name, expected) => {
    const bytes = readFileSync(fieldDataPath(`maps/${name}`));
    const { tiles, archive } = await importFile(bytes);
    expect(tiles).toMatchObject(expected);
    if (name.endsWith('.pmtiles')) return;
    for (const [zoom, x, row, data] of new Database(bytes).prepare('select * from tiles').raw().all()) {
      await expectTiles(archive, [[zoom, x, 2 ** zoom - 1 - row]], () => data);
    }
  });
});
