import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Compression, TileType } from 'pmtiles';
import { afterAll, describe, expect, test } from 'vitest';
import {
  namedTile,
  packedVectorTile,
  pmtilesFile,
  tilesWithin,
  vectorTile,
} from '../../../core/test/map-files';
import { serverForTests } from '../../test/server-for-tests';
import { grantPremium, revokePremium } from '../billing/entitlements';
import { mapSettings } from './settings';
import { openSources } from './sources';

const EXTENT = { bbox: [8.2, 49.3, 8.7, 49.7], minZoom: 5, maxZoom: 13 };
const VECTOR = {
  ...EXTENT,
  tileType: TileType.Mvt,
  tileCompression: Compression.Gzip,
  layers: ['earth', 'roads'],
};
const AREA = { name: 'Forest', sourceId: 'region', bbox: [8.4, 49.4, 8.5, 49.5], minZoom: 0, maxZoom: 15 };
const [TILE] = tilesWithin(AREA.bbox, 13, 13);

const folder = await mkdtemp(join(tmpdir(), 'bringsel-maps-'));
const regionPath = join(folder, 'region.pmtiles');
await writeFile(
  regionPath,
  pmtilesFile(VECTOR, () => packedVectorTile('earth')),
);

/** Stands in for a file host and a tile service. */
const aerial = pmtilesFile(EXTENT);
let hostIsDown = false;
const host = createServer(({ url, headers }, response) => {
  if (hostIsDown) return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Maintenance</h1>');
  if (url.startsWith('/xyz/')) return response.writeHead(200, { 'content-type': 'image/png' }).end(url);
  const [from, to] = headers.range.match(/\d+/g).map(Number);
  response
    .writeHead(206, { 'content-range': `bytes ${from}-${to}/${aerial.length}` })
    .end(aerial.subarray(from, to + 1));
}).listen(0, '127.0.0.1');
await once(host, 'listening');
const hostUrl = `http://127.0.0.1:${host.address().port}`;

const server = await serverForTests({
  environment: {
    MAP_SOURCES: `${regionPath}; ${hostUrl}/aerial.pmtiles | Luftbild Süd ;${hostUrl}/xyz/{z}/{x}/{y}.png?key=secret|Topo|© Survey|17;`,
  },
});
afterAll(async () => {
  host.close();
  await rm(folder, { recursive: true });
});

const putArea = (user, id, fields = {}) =>
  user.request('PUT', `/api/maps/areas/${id}`, { ...AREA, ...fields });
const getPart = (user, id, version, index = 0) =>
  user.get(`/api/maps/areas/${id}/parts/${index}?version=${version}`);
const getTile = (user, source, position = TILE) =>
  user.get(`/api/maps/sources/${source}/${position.join('/')}`);

describe('base maps', () => {
  test('are listed without their addresses', async () => {
    const { body, bytes } = await (await server.addUser()).get('/api/maps/sources');
    expect(body.sources).toMatchObject([
      { id: 'region', kind: 'protomaps', downloadable: true, attribution: 'Test map', ...EXTENT },
      { name: 'Luftbild Süd', kind: 'raster', downloadable: true },
      { id: 'topo', attribution: '© Survey', maxZoom: 17, downloadable: false },
    ]);
    expect(bytes.toString()).not.toMatch(/secret|127\.0|pmtiles/);
  });

  test('give their tiles to signed-in users only', async () => {
    const user = await server.addUser();
    expect((await getTile(user, 'region')).bytes).toEqual(vectorTile('earth'));
    expect((await getTile(user, 'luftbild-süd')).bytes).toEqual(namedTile(TILE));
    expect((await getTile(user, 'topo', [3, 4, 5])).bytes.toString()).toBe('/xyz/3/4/5.png?key=secret');
    expect((await getTile(user, 'region', [13, 0, 0])).status).toBe(204);
    expect((await getTile(user, 'region', [2, 4, 0])).status).toBe(400);
    expect((await getTile(user, 'moon')).status).toBe(404);
    expect((await getTile(server.anonymous, 'region')).status).toBe(401);
  });

  test("say so while their host is down, and pass on no page of the host's", async () => {
    const user = await server.addUser();
    hostIsDown = true;
    const replies = [await getTile(user, 'topo'), await getTile(user, 'luftbild-süd')];
    hostIsDown = false;
    expect(replies.map(({ body }) => body.code)).toEqual(['map_unavailable', 'map_unavailable']);
    expect((await getTile(user, 'luftbild-süd')).status).toBe(200);
  });

  test.each([
    ['https://tiles.example.org/{z}/{x}/{y}.png', /attribution/],
    ['https://tiles.example.org/{z}.png|Topo|Survey', /\{x\}/],
    ['a/map.pmtiles;b/map.pmtiles', /name of its own/],
    ['map.pmtiles|Map|Survey|deep', /zoom/],
  ])('the setting %s is refused', (value, reason) => {
    expect(mapSettings.MAP_SOURCES.safeParse(value).error.issues[0].message).toMatch(reason);
  });

  test.each([join(folder, 'missing.pmtiles'), import.meta.filename])(
    'an unusable file stops the start',
    async (path) => {
      const settings = { MAP_SOURCES: mapSettings.MAP_SOURCES.parse(path) };
      await expect(openSources({ settings })).rejects.toThrow(
        `MAP_SOURCES: ${path} is not a PMTiles archive`,
      );
    },
  );
});

describe('offline areas', () => {
  test('have the size that was told before, and belong to their owner', async () => {
    const [user, other, id] = [await server.addUser(), await server.addUser(), randomUUID()];
    const told = (await user.post('/api/maps/size', AREA)).body;
    const { version, tiles } = (await putArea(user, id)).body;
    expect(tiles).toMatchObject({ bbox: AREA.bbox, minZoom: 5, maxZoom: 13 });
    expect((await getPart(user, id, version)).bytes.length).toBe(told.sizeBytes);
    expect((await getPart(user, id, version, 1)).status).toBe(404);

    expect((await getPart(other, id, version)).status).toBe(404);
    expect((await putArea(other, id)).status).toBe(404);
    await other.request('DELETE', `/api/maps/areas/${id}`);
    expect((await other.get('/api/maps/areas')).body.areas).toEqual([]);
    expect((await user.get('/api/maps/areas')).body.areas).toEqual([
      { ...AREA, id, sizeBytes: told.sizeBytes },
    ]);
  });

  test.each([
    [{ sourceId: 'topo' }, 'map_view_only'],
    [{ bbox: [1, 1, 2, 2] }, 'area_outside_map'],
    [{ bbox: [8.5, 49.4, 8.4, 49.5] }, 'invalid_input'],
    [{ minZoom: 14, maxZoom: 3 }, 'invalid_input'],
    [{ name: ' ' }, 'invalid_input'],
  ])('%o is refused as %s', async (fields, code) => {
    expect((await putArea(await server.addUser(), randomUUID(), fields)).body.code).toBe(code);
  });

  test('a second one needs Premium, and outlasts it', async () => {
    const user = await server.addUser();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    const together = await Promise.all(ids.map((id) => putArea(user, id)));
    expect(together.map(({ status }) => status).sort()).toEqual([200, 402, 402]);

    await grantPremium(server.context, user.id);
    for (const id of ids) expect((await putArea(user, id)).status).toBe(200);
    await revokePremium(server.context, user.id);
    for (const id of ids)
      expect((await getPart(user, id, (await putArea(user, id)).body.version)).status).toBe(200);
  });

  test('the free one can be exchanged, but not moved under its id', async () => {
    const [user, id] = [await server.addUser(), randomUUID()];
    await putArea(user, id);
    expect((await putArea(user, id, { bbox: EXTENT.bbox })).body.tiles.bbox).toEqual(AREA.bbox);
    await user.request('DELETE', `/api/maps/areas/${id}`);
    expect((await putArea(user, randomUUID())).status).toBe(200);
  });

  test('parts of a replaced archive are not mixed with the old ones', async () => {
    const [user, id] = [await server.addUser(), randomUUID()];
    const { version } = (await putArea(user, id)).body;
    await writeFile(
      regionPath,
      pmtilesFile(VECTOR, () => packedVectorTile('earth', 'roads')),
    );
    expect((await getPart(user, id, version)).body.code).toBe('map_changed');
    expect((await getTile(user, 'region')).bytes).toEqual(vectorTile('earth', 'roads'));
  });
});
