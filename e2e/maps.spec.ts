import { fileURLToPath } from 'node:url';
import { haversineM, parseCoordinate } from '@bringsel/core';
import sharp from 'sharp';
import { fieldDataPath, hasFieldData } from '../core/test/field-data';
import { mbtilesFile, tilesWithin } from '../core/test/map-files';
import { writeSampleMap } from '../dev/sample-map';
import { GROUND_CENTER, onGround, SAMPLE_PLACES, SAMPLE_SECTORS } from '../dev/sample-map/ground';
import { button, DESKTOP, expect, field, readyOffline, test, text } from './support/fixtures';
import { drawnFeatures, expectDrawn, mapAtRest, mapCanvas, pagePointOf } from './support/map';
import { grantPremium } from './support/premium';

test.use({
  environment: { MAP_SOURCES: await writeSampleMap(fileURLToPath(new URL('../dev/.data', import.meta.url))) },
});

const row = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first();

/** Such as "roads line" and "roads Mühlweg". */
const drawnFrom = async (page, source) =>
  (await drawnFeatures(page))
    .filter((feature) => feature.source.startsWith(source))
    .map(
      ({ sourceLayer, layerType, properties }) =>
        `${sourceLayer} ${layerType === 'symbol' ? properties.name : layerType}`,
    );

const expectFrom = (page, source, things) =>
  expect.poll(() => drawnFrom(page, source)).toEqual(expect.arrayContaining(things));

const lookAt = async (page, { lat, lon }, zoom) =>
  (await mapAtRest(page)).evaluate(
    (map, view) => void map.jumpTo(view, { originalEvent: new Event('wheel') }),
    { center: [lon, lat], zoom },
  );

async function importFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await row(page, 'Import a map file').click();
  await (await chooser).setFiles(file);
}

async function middleOfMap(page) {
  const { x, y, width, height } = await mapCanvas(page).boundingBox();
  const clip = { x: x + width / 2 - 100, y: y + height / 2 - 100, width: 200, height: 200 };
  return sharp(await page.screenshot({ clip })).stats();
}

async function downloadAround(page, name, center) {
  await row(page, 'Download an area').click();
  await field(page, 'Name').fill(name);
  await lookAt(page, center, 14);
  await expect(page.getByRole('status').filter({ hasText: /^\d+\skB/ })).toBeVisible();
  await button(page, 'Download').click();
  await expect(row(page, name)).toContainText('Ready');
}

test('downloaded areas, their labels and the plan are drawn with the server gone @offline-map', async ({
  openApp,
  server,
}) => {
  const user = await server.addUser();
  await grantPremium(server.context, user.id);
  const plan = await user.put('mapPlan', {
    ownerId: user.id,
    name: 'Night search',
    view: { center: SAMPLE_PLACES.hut, zoom: 14 },
    areas: [{ name: 'West', polygon: SAMPLE_SECTORS.west }],
  });
  const page = await openApp(user, '/map');
  await expect(text(page, 'Night search')).toBeVisible();
  await button(page, 'Offline maps').click();
  await downloadAround(page, 'Forest', SAMPLE_PLACES.hut);
  await downloadAround(page, 'Village', SAMPLE_PLACES.villageSquare);

  await readyOffline(page);
  await server.stop();
  // Tiles that the browser happens to have cached must not stand in for the download.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`/plans/${plan.id}`);
  await expectFrom(page, 'stored', ['landuse fill', 'roads line', 'pois Jägerhütte']);
  await expectDrawn(page, 'plan-areas');
  expect(await drawnFrom(page, 'server')).toEqual([]);

  await lookAt(page, SAMPLE_PLACES.villageSquare, 17.5);
  await expectFrom(page, 'stored', ['buildings fill', 'places Lindach']);
  await expect(text(page, 'Offline, and not downloaded')).toBeHidden();
  await lookAt(page, onGround(-3_000, -3_000), 16);
  await expect(text(page, 'Offline, and not downloaded')).toBeVisible();
  await lookAt(page, { lat: 48, lon: 11 }, 14);
  await row(page, 'No detailed map here').click();
  await row(page, 'Go to the detailed map').click();
  await expectFrom(page, 'stored', ['pois Jägerhütte']);
  await lookAt(page, GROUND_CENTER, 3);
  await expectFrom(page, 'world', ['land fill', 'names Germany']);
});

test('the free area is shaped by its corners, reaches another device, and blocks a second until deleted', async ({
  openApp,
  server,
}) => {
  const user = await server.addUser();
  const laptop = await openApp(user, '/offline-maps', { viewport: DESKTOP });
  await row(laptop, 'Download an area').click();
  await lookAt(laptop, { lat: 40, lon: 0 }, 12);
  await expect(text(laptop, 'The map has nothing here')).toBeVisible();
  await expect(button(laptop, 'Download')).toBeDisabled();

  await lookAt(laptop, GROUND_CENTER, 13);
  const corner = onGround(-300, 200);
  const { x, y } = await pagePointOf(laptop, corner);
  await button(laptop, 'Corner 1').hover();
  await laptop.mouse.down();
  await laptop.mouse.move(x, y, { steps: 4 });
  await laptop.mouse.up();
  await button(laptop, 'To zoom: one less').click();
  await button(laptop, 'Download').click();
  await expect(row(laptop, 'Area 1')).toContainText('Ready');
  const [{ bbox, maxZoom }] = (await user.get('/api/maps/areas')).body.areas;
  expect(haversineM({ lat: bbox[3], lon: bbox[0] }, corner)).toBeLessThan(20);
  expect(maxZoom).toBe(14);
  await laptop.close();

  const phone = await openApp(user, '/offline-maps', { serviceWorkers: 'block' });
  await phone.route('**/parts/*', (route) => route.fulfill({ body: 'Sign in to this hotspot' }), {
    times: 1,
  });
  await button(phone, 'Download Area 1 to this device').click();
  await expect(text(phone, 'Ready')).toBeVisible();
  await row(phone, 'Download an area').click();
  await button(phone.getByRole('dialog', { name: 'Bringsel Premium' }), 'Close').click();
  await row(phone, 'Area 1').click();
  await button(phone, 'Delete map').click();
  await button(phone, 'Delete').click();
  await expect(text(phone, 'No maps on this device yet')).toBeVisible();
  await row(phone, 'Download an area').click();
  await expect(button(phone, 'Download')).toBeEnabled();
});

test('an imported file is drawn, also where it lacks its last zoom level, and bad files are named', async ({
  openApp,
  server,
}) => {
  const red = await sharp({ create: { width: 256, height: 256, channels: 3, background: '#f00' } })
    .png()
    .toBuffer();
  const positions = [
    ...tilesWithin([11, 47, 11.2, 47.2], 8, 12),
    ...tilesWithin([11, 47, 11.01, 47.01], 13, 14),
  ];
  const buffer = mbtilesFile(positions, { tileAt: () => red, metadata: { bounds: '11,47,11.2,47.2' } });
  const file = { name: 'Stubai.mbtiles', mimeType: 'application/octet-stream', buffer };
  const page = await openApp(await server.addUser(), '/offline-maps', { viewport: DESKTOP });
  await importFile(page, file);
  await expect(row(page, 'Stubai')).toContainText('Ready');
  await importFile(page, { ...file, buffer: buffer.subarray(0, 9_000) });
  await expect(text(page, 'This map file is damaged or incomplete')).toBeVisible();
  await importFile(page, { ...file, buffer: Buffer.from('Dear team') });
  await expect(text(page, 'This is not a map that Bringsel knows')).toBeVisible();

  await row(page, 'Stubai').click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Glacier');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Glacier' })).toBeVisible();
  await lookAt(page, { lat: 47.1, lon: 11.1 }, 16);
  await expect
    .poll(async () => (await middleOfMap(page)).channels.slice(0, 3).map(({ mean }) => mean))
    .toEqual([255, 0, 0]);
});

test('real PMTiles and MBTiles files import and draw', async ({ openApp, server }) => {
  test.skip(!hasFieldData);
  const page = await openApp(await server.addUser(), '/offline-maps', { viewport: DESKTOP });
  for (const name of [
    'protomaps-v4-perth-z15.pmtiles',
    'openmaptiles-liechtenstein-z14.mbtiles',
    'raster-webp-usgs-mt-whitney.pmtiles',
    'raster-webp-washington-dc.mbtiles',
  ]) {
    await importFile(page, fieldDataPath(`maps/${name}`));
    await row(page, name.split('.')[0]).click();
    await expect(text(page, 'Zoom levels')).toBeVisible();
    if (!name.startsWith('raster')) await expectFrom(page, 'stored', ['water fill']);
    await expect.poll(async () => (await middleOfMap(page)).entropy).toBeGreaterThan(2);
    await button(page, 'Back').click();
  }
});

test('the map shows my position, the grid, its centre and its makers', async ({ openApp, server }) => {
  const { pond } = SAMPLE_PLACES;
  const page = await openApp(await server.addUser(), '/map', {
    geolocation: { latitude: pond.lat, longitude: pond.lon, accuracy: 12 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  await expectFrom(page, 'server', ['landuse fill']);
  await expect(text(page, 'Sample map of an invented place')).toBeVisible();
  await button(page, 'My position').click();
  await expectDrawn(page, 'my-position');
  await expect(page.getByRole('img', { name: /Scale: 100\sm/ })).toBeVisible();
  const map = await mapAtRest(page);
  await row(page, 'Copy the centre').click();
  await expect(text(page, 'Copied')).toBeVisible();
  expect(
    haversineM(parseCoordinate(await page.evaluate(() => navigator.clipboard.readText())), pond),
  ).toBeLessThan(2);

  await mapCanvas(page).press('Shift+ArrowRight');
  await page.waitForFunction((map) => map.getBearing() !== 0 && !map.isMoving(), map);
  await button(page, 'Compass: turn north up').click();
  await page.waitForFunction((map) => map.getBearing() === 0, map);

  await button(page, 'Map layers').click();
  await page.getByRole('switch', { name: 'UTM grid' }).click();
  await expectDrawn(page, 'utm-grid');
});

test('a screen goes on working when its map cannot load', async ({ openApp, server }) => {
  const page = await openApp(await server.addUser(), '/dogs', { serviceWorkers: 'block' });
  await expect(button(page, 'Add dog')).toBeVisible();
  await page.route('**/canvas-*.js', (route) => route.abort(), { times: 1 });
  await page.getByRole('navigation').getByText('Map', { exact: true }).click();
  await expect(text(page, 'The map cannot be shown')).toBeVisible();
  await expect(field(page, 'Search a coordinate')).toBeVisible();
  await button(page, 'Retry').click();
  await expectFrom(page, 'server', ['landuse fill']);
});
