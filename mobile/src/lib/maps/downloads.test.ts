import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openArchive } from '@bringsel/core/map-archives';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { namedTile, pmtilesFile, sourceOf, tilesWithin } from '../../../../core/test/map-files';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openDevice } from '../../../../test/support/device';
import { mapFolderIn } from '../../../../test/support/map-folder';
import { createDownloads } from './downloads';
import { importMap } from './import-map';
import { addStoredMap, listStoredMaps, storedMapTables } from './stored-maps';

const EXTENT = { bbox: [8.2, 49.3, 8.7, 49.7], minZoom: 12, maxZoom: 13 };
const tileAt = (position) => namedTile(position, 30_000);
const regionFile = pmtilesFile(EXTENT, tileAt);

const root = await mkdtemp(join(tmpdir(), 'bringsel-maps-'));
const regionPath = join(root, 'region.pmtiles');
await writeFile(regionPath, regionFile);
const server = await serverForTests({ environment: { MAP_SOURCES: regionPath } });
afterAll(() => rm(root, { recursive: true }));

/** `afterPart(index)` runs whenever a part has been stored. */
async function openPhone(afterPart = (_index) => {}) {
  const user = await server.addUser();
  const device = await openDevice(server, user, { features: [storedMapTables] });
  const folder = await mapFolderIn(join(root, user.id));
  const written = [];
  const { writePart } = folder;
  folder.writePart = async (fileName, index, bytes) => {
    await writePart(fileName, index, bytes);
    written.push(index);
    await afterPart(index);
  };
  const phone = {
    ...{ user, device, folder, written },
    downloads: createDownloads(device, folder),
    maps: () => listStoredMaps(device.store),
    async queue() {
      const id = randomUUID();
      await addStoredMap(device.store, {
        id,
        name: 'Forest',
        status: 'queued',
        fileName: id,
        area: { ...EXTENT, sourceId: 'region' },
      });
      return id;
    },
    async restart() {
      await phone.downloads.stop();
      device.link.loses = null;
      phone.downloads = createDownloads(device, folder);
      await phone.downloads.run();
    },
    import: (bytes, signal = new AbortController().signal) =>
      importMap(device.store, folder, {
        id: randomUUID(),
        name: 'File',
        source: sourceOf(bytes),
        signal,
      }),
  };
  onTestFinished(() => phone.downloads.stop());
  return phone;
}

async function expectOneWholeMap({ maps, folder }) {
  const [map, ...others] = (await maps()).filter(({ status }) => status !== 'failed');
  expect([map, others]).toMatchObject([{ status: 'ready', tiles: { ...EXTENT, kind: 'raster' } }, []]);
  expect(await folder.list()).toEqual([map.fileName]);
  const file = await folder.open(map.fileName);
  expect(file.size).toBe(map.sizeBytes);
  const archive = await openArchive(file.read);
  for (const position of tilesWithin(EXTENT.bbox, 12, 13)) {
    expect(Buffer.compare(await archive.readTile(...position), tileAt(position))).toBe(0);
  }
}

async function phoneCutOffAfterTwoParts() {
  const phone = await openPhone(() => phone.written.length === 2 && (phone.device.link.loses = 'replies'));
  await phone.queue();
  await phone.downloads.run();
  expect(await phone.maps()).toMatchObject([{ status: 'queued' }]);
  return phone;
}

test('a download goes on by itself where the connection dropped', async () => {
  const phone = await phoneCutOffAfterTwoParts();
  phone.device.link.loses = null;
  await expect.poll(phone.maps, { timeout: 30_000 }).toMatchObject([{ status: 'ready' }]);
  expect(phone.written).toEqual([0, 1, 2, 3]);
  await expectOneWholeMap(phone);
});

test('after a restart, a half-written part is fetched again', async () => {
  const phone = await phoneCutOffAfterTwoParts();
  await phone.folder.writePart((await phone.maps())[0].fileName, 2, Buffer.alloc(1_000));
  await phone.restart();
  expect(phone.written).toEqual([0, 1, 2, 2, 3]);
  await expectOneWholeMap(phone);
});

test("it starts over if the server's map was replaced meanwhile", async () => {
  const phone = await phoneCutOffAfterTwoParts();
  await utimes(regionPath, 1, 1);
  await phone.restart();
  expect(phone.written).toEqual([0, 1, 0, 1, 2, 3]);
  await expectOneWholeMap(phone);
});

test('cancelling leaves nothing on the device or the account', async () => {
  const phone = await openPhone((index) => index === 1 && phone.downloads.remove(id));
  const id = await phone.queue();
  await phone.downloads.run();
  expect([phone.written, await phone.maps(), await phone.folder.list()]).toEqual([[0, 1], [], []]);
  expect((await phone.user.get('/api/maps/areas')).body.areas).toEqual([]);
});

test('a map deleted without reception frees its space at once, and the free area later', async () => {
  const phone = await openPhone();
  const id = await phone.queue();
  await phone.downloads.run();
  phone.device.link.loses = 'requests';
  await phone.downloads.remove(id);
  await phone.downloads.run();
  expect(await phone.folder.list()).toEqual([]);
  await phone.queue();
  await phone.restart();
  await expectOneWholeMap(phone);
});

test('a second area without Premium fails with that reason, and the first stays whole', async () => {
  const phone = await openPhone();
  await phone.queue();
  await phone.queue();
  await phone.downloads.run();
  expect((await phone.maps())[1]).toMatchObject({ status: 'failed', refusal: { code: 'premium_required' } });
  await expectOneWholeMap(phone);
});

test('what does not fit the free space is refused before a byte is written', async () => {
  const phone = await openPhone();
  phone.folder.free = 103e6;
  await phone.queue();
  await phone.downloads.run();
  const refusal = {
    code: 'no_room_for_map',
    details: { needed: Math.ceil(regionFile.length / 1e6), free: 3 },
  };
  expect(await phone.maps()).toMatchObject([{ status: 'failed', refusal }]);
  await expect(phone.import(regionFile)).rejects.toMatchObject(refusal);
  expect(phone.written).toEqual([]);
});

test('a disk that fills up on the way gets its space back', async () => {
  const phone = await openPhone((index) => index === 2 && Promise.reject(new Error('ENOSPC')));
  await phone.queue();
  await phone.downloads.run();
  expect(await phone.maps()).toMatchObject([{ status: 'failed', refusal: { code: 'storage_full' } }]);
  expect(await phone.folder.list()).toEqual([]);
});

test('a damaged or cancelled import leaves the other maps as they were', async () => {
  const cancelling = new AbortController();
  const phone = await openPhone(() => cancelling.abort());
  await phone.import(regionFile);
  const damaged = Buffer.from(regionFile).fill(0, 20_000, 5_000_000);
  await expect(phone.import(damaged)).rejects.toMatchObject({ code: 'map_damaged' });
  await expect(phone.import(regionFile, cancelling.signal)).rejects.toThrow(/abort/);
  await expectOneWholeMap(phone);
});
