import { encodeChunks, trackDistanceM } from '@bringsel/core';
import { PLANE, receiverFixes, zigzag } from '../core/test/receiver';
import { appendChunks, readTrackSegments } from '../server/src/tracks/chunks';
import { button, expect, readyOffline, test, text } from './support/fixtures';
import { expectDrawn } from './support/map';
import { locatedAt, pressStart, pressStop, walk } from './support/walk';

const at = PLANE.toLatLon;
const figure = (page, label) => page.getByRole('group', { name: new RegExp(`^${label}:`) });
const shownMetres = async (page) => parseInt(await figure(page, 'Distance').innerText());

/** The user's one track and its points, once the server holds all of it. */
async function arrivedTrack(server, user) {
  let arrived;
  await expect(async () => {
    const tracks = await user.pull('track');
    expect(tracks).toMatchObject([{ status: 'finished' }]);
    arrived = { ...tracks[0], segments: await readTrackSegments(server.context.db, tracks[0].id) };
    expect(arrived.segments.flat()).toHaveLength(arrived.pointCount);
  }).toPass({ timeout: 60_000 });
  return arrived;
}

test('two minutes recorded in airplane mode stay on the device, then sync @check-2', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const kira = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  const page = await openApp(anna, 'about:blank', locatedAt(at(0, 0)));
  await page.clock.install();
  await page.goto('/record');
  await expect(page.getByRole('radio', { name: 'Kira' })).toBeChecked();
  await readyOffline(page);
  await page.context().setOffline(true);

  await pressStart(page);
  await walk(page, [at(0, 0), at(0, 100), at(60, 100)]);
  await expectDrawn(page, 'phone');
  server.clock.aheadMs = 120_000;
  await page.clock.fastForward(server.clock.aheadMs);
  await expect(figure(page, 'Time')).toHaveText(/^[2-4]:\d\d/);
  await button(page, 'Find').click();
  await pressStop(page);
  await expect(text(page.getByRole('dialog'), 'On this device')).toBeVisible();
  expect(await anna.pull('track')).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page.getByRole('dialog'), /^Synced$/)).toBeVisible();
  const track = await arrivedTrack(server, anna);
  expect(track).toMatchObject({ role: 'dog', dogId: kira.id, waypoints: [{ mark: 'find', ...at(60, 100) }] });
  expect(track.durationS).toBeGreaterThanOrEqual(120);
  expect(trackDistanceM(track.segments)).toBeCloseTo(160, -1);
});

test('without location permission, Record explains, links to the settings and makes no track @check-12', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/', { permissions: [] });
  await page.getByRole('link', { name: 'Record', exact: true }).click();
  await button(page, 'Start').click();
  const explanation = page.getByRole('dialog', { name: 'Recording needs your location' });
  await button(explanation, 'Open settings').click();
  await expect(text(page, 'Set Location to Allow')).toBeVisible();

  await page.goto('/tracks');
  await expect(text(page, 'No tracks yet')).toBeVisible();
  expect(await anna.pull('track')).toEqual([]);
});

test('before Start the screen shows the position and whether the GPS is ready, and stores neither', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/record', locatedAt({ ...at(500, 0), acc: 65 }));
  await expect(text(page, /^GPS weak, ±65\sm$/)).toBeVisible();
  await walk(page, [at(0, 0)]);
  await expect(text(page, /^GPS ready, ±5\sm$/)).toBeVisible();
  await expect(page.getByLabel('You', { exact: true })).toBeVisible();
  await pressStart(page);
  await pressStop(page);
  expect((await arrivedTrack(server, anna)).segments).toMatchObject([[{ acc: 5 }]]);
});

test("a mark's Undo keeps clear of the buttons that are pressed next", async ({ openApp, server }) => {
  const page = await openApp(await server.addUser(), '/record', locatedAt(at(0, 0)));
  await pressStart(page);
  await button(page, 'Find').click();
  await button(page, 'Undo').click({ trial: true });
  const undo = await button(page, 'Undo').boundingBox();
  expect(undo.y + undo.height).toBeLessThan((await figure(page, 'Time').boundingBox()).y);
});

test('a pause leaves a gap, one press does not stop, and the track joins a training', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const { id: dogId } = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  await anna.put('trainingRecord', {
    dogId,
    handlerId: anna.id,
    date: Date.now(),
    type: 'area',
    difficulty: 2,
    result: 'success',
  });
  const page = await openApp(anna, '/record', locatedAt(at(0, 0)));
  await expect(page.getByRole('radio', { name: 'Kira' })).toBeChecked();
  await pressStart(page);
  await walk(page, [at(0, 0), at(0, 60)]);
  await button(page, 'Pause').click();
  await walk(page, [at(500, 0)]);
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Stop').click();
  await button(page, 'Keep recording').click();

  await page.getByRole('link', { name: 'Dogs' }).click();
  await walk(page, [at(500, 10), at(500, 70)]);
  await page.getByRole('link', { name: 'Back to the recording' }).click();
  await pressStop(page);
  await page.getByRole('button', { name: 'Area · Kira' }).click();

  const track = await arrivedTrack(server, anna);
  expect(track.segments).toHaveLength(2);
  expect(track.distanceM).toBeCloseTo(120, -1);
  await expect.poll(() => anna.pull('trainingRecord')).toMatchObject([{ trackIds: [track.id] }]);
});

test('a page that dies in mid-recording loses no stored fix @faults', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const dying = await openApp(anna, '/record', locatedAt(at(0, 0)));
  const context = dying.context();
  await readyOffline(dying);
  await context.setOffline(true);
  await pressStart(dying);
  await walk(dying, [at(0, 0), at(0, 200)], 40);
  await expect.poll(() => shownMetres(dying)).toBe(200);
  // The list is read from the database, behind every write so far.
  await dying.getByRole('link', { name: 'Training' }).click();
  await dying.getByRole('tab', { name: 'Tracks' }).click();
  await expect(dying.getByRole('button', { name: /^Dog, / })).toBeVisible();
  await dying.close();

  const page = await context.newPage();
  await context.setGeolocation(locatedAt(at(300, 0)).geolocation);
  await page.goto('/dogs');
  await button(page.getByRole('dialog', { name: 'The recording was interrupted' }), 'Close').click();
  await page.reload();
  await button(page, 'Resume recording').click();
  await expect(figure(page, 'Accuracy')).toContainText('±');
  expect(await shownMetres(page)).toBe(200);
  await walk(page, [at(300, 0), at(300, 80)], 40);
  await pressStop(page);

  await context.setOffline(false);
  const { segments } = await arrivedTrack(server, anna);
  expect(segments.map((segment) => Math.round(trackDistanceM([segment])))).toEqual([200, 80]);
});

test('the track of a lost phone is finished on another device @faults', async ({ openApp, server }) => {
  const anna = await server.addUser();
  const date = Date.now() - 3_600_000;
  const begun = { ownerId: anna.id, name: 'North', role: 'dog', source: 'phone', status: 'recording' };
  const track = await anna.put('track', { ...begun, date, startedAt: date, heardAt: date });
  const chunks = encodeChunks([receiverFixes(zigzag(300), { from: date, driftM: 0 })]);
  await appendChunks(server.context.db, track, 0, chunks);

  const page = await openApp(anna, '/tracks');
  await text(page, 'Not finished').click();
  await expect(text(page, /^No news since/)).toBeVisible();
  await expect.poll(() => shownMetres(page)).toBeCloseTo(300, -1);
  await button(page, 'Finish the track').click();
  expect((await arrivedTrack(server, anna)).distanceM).toBeCloseTo(300, -1);
});

test('when storage fills, the user is told and the recording recovers whole @faults', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const page = await openApp(anna, '/record', locatedAt(at(0, 0)));
  await readyOffline(page);
  await pressStart(page);
  await walk(page, [at(0, 0), at(0, 120)], 40);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  const warning = text(page, 'This device is out of storage');
  let northM = 120;
  // The browser grants space ahead of time, so it takes some writing to run out.
  while (!(await warning.isVisible())) await walk(page, [at(0, northM), at(0, (northM += 400))], 40);
  await walk(page, [at(0, northM), at(120, northM)], 40);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await expect(warning).toBeHidden();
  await pressStop(page);
  const { segments, distanceM } = await arrivedTrack(server, anna);
  expect(segments.map(({ length }) => length)).toEqual([(northM + 120) / 40 + 1]);
  expect(distanceM / (northM + 120)).toBeCloseTo(1, 2);
});
