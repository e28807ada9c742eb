import { readFile } from 'node:fs/promises';
import { bearingDeg, haversineM, parseCoordinate, readGpx } from '@bringsel/core';
import { GROUND_CENTER, onGround } from '../dev/sample-map/ground';
import { button, DESKTOP, expect, field, PHONE, readyOffline, test, text } from './support/fixtures';
import {
  dragOnMap,
  expectDrawn,
  mapAtRest,
  mapCanvas,
  overlayData,
  pagePointOf,
  pressMapAt,
} from './support/map';
import { grantPremium } from './support/premium';

const CORNERS = [onGround(-150, 60), onGround(100, 60), onGround(100, 260), onGround(-150, 260)];
const NORTH = { name: 'North', polygon: CORNERS };
const PATTERN = { areaName: 'North', kind: 'parallel', directionDeg: 45, spacingM: 25 };
const LANES = 'plan-areas-patterns';

const row = (page, name) => page.getByRole('region').getByRole('button', { name }).filter({ visible: true });
const storedPlan = async (user) => (await user.pull('mapPlan'))[0];

async function userWithPlan(server, fields = {}, { premium = false } = {}) {
  const user = await server.addUser();
  if (premium) await grantPremium(server.context, user.id);
  const plan = await user.put('mapPlan', {
    ownerId: user.id,
    name: 'Forest',
    view: { center: GROUND_CENTER, zoom: 15 },
    ...fields,
  });
  return { user, plan, path: `/plans/${plan.id}` };
}

async function search(page, words) {
  await field(page, 'Search a coordinate').fill(words);
  await page.keyboard.press('Enter');
}

async function lanesOn(page) {
  const lanes = (await overlayData(page, LANES))?.features[0]?.geometry.coordinates ?? [];
  return lanes.map((lane) => lane.map(([lon, lat]) => ({ lat, lon })));
}

async function pixelsBetween(page, one, other) {
  const [from, to] = [await pagePointOf(page, one), 'x' in other ? other : await pagePointOf(page, other)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

test('the map centres on a typed coordinate, and refuses one that is none @check-3', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.addUser(), '/map', { viewport: DESKTOP });
  await mapAtRest(page);
  await search(page, '32U 461344 5481745');
  await expect(text(page, 'Read as UTM: 32U 461344 5481745')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Searched coordinate' })).toBeVisible();
  const { x, y, width, height } = await mapCanvas(page).boundingBox();
  const middle = { x: x + width / 2, y: y + height / 2 };
  // The middle of what the search bar leaves uncovered lies a little lower.
  await expect
    .poll(() => pixelsBetween(page, parseCoordinate('49.48711, 8.46627'), middle))
    .toBeLessThan(100);
  await expect.poll(async () => (await mapAtRest(page)).evaluate((map) => map.getZoom())).toBeCloseTo(15);

  await search(page, '95, 10');
  await expect(text(page, 'Coordinate not recognized')).toBeVisible();
});

test('a pattern stays when its editor closes and when the app restarts offline @check-4', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  await grantPremium(server.context, anna.id);
  const page = await openApp(anna, '/map', { viewport: PHONE });
  await search(page, '49.487, 8.466');
  await button(page, 'Start a plan here').click();
  await field(page, 'Plan name').fill('Forest');
  await button(page, 'Start drawing').click();

  await button(page, 'New area').click();
  for (const corner of CORNERS) await pressMapAt(page, corner);
  await button(page, 'Finish').click();
  await field(page, 'Name').fill('North');
  await row(page, 'Add search pattern').click();
  await field(page, 'Direction').fill('45');
  await field(page, 'Spacing').fill('25');
  await expect(text(page, '13 lines')).toBeVisible();
  await button(page, 'Close the pattern editor').click();

  await expect(row(page, 'North')).toContainText('Parallel, 45°, 25 m apart');
  await expectDrawn(page, LANES);
  const lanes = await lanesOn(page);
  expect(lanes).toHaveLength(13);
  expect(bearingDeg(lanes[6][0], lanes[6][1])).toBeCloseTo(45, 0);

  await expect(text(page, /^Synced$/)).toBeVisible();
  await readyOffline(page);
  await server.stop();
  await page.goto('/map');
  await row(page, 'Forest').click();
  await expect(row(page, 'North')).toBeAttached();
  await expectDrawn(page, LANES);
  expect(await lanesOn(page)).toEqual(lanes);
  expect(await (await mapAtRest(page)).evaluate((map) => map.getZoom())).toBeCloseTo(15);
});

test('a spacing of 2 m cannot be saved @check-5', async ({ openApp, server }) => {
  const { user, path } = await userWithPlan(
    server,
    { areas: [NORTH], patterns: [PATTERN] },
    { premium: true },
  );
  const page = await openApp(user, path, { viewport: DESKTOP });
  await row(page, 'North').click();
  await row(page, 'Search pattern').click();
  await field(page, 'Spacing').fill('2');
  await expect(text(page, 'Spacing must be between 5 and 500 m.')).toBeVisible();
  await expect(button(page, 'Save pattern')).toBeDisabled();

  await field(page, 'Spacing').clear();
  await field(page, 'Spacing').pressSequentially('600');
  await button(page, 'Close the pattern editor').click();
  await expect(text(page, /^Synced$/)).toBeVisible();
  expect((await storedPlan(user)).patterns).toMatchObject([PATTERN]);
});

test('corners move, come and go by mouse and keyboard, with undo', async ({ openApp, server }) => {
  const { user, path } = await userWithPlan(server, { areas: [NORTH] });
  const page = await openApp(user, path, { viewport: DESKTOP });
  const corners = async () => (await storedPlan(user)).areas[0].polygon;
  const offM = (index, at) => expect.poll(async () => haversineM((await corners())[index], at));
  await pressMapAt(page, onGround(0, 100));
  await expect(button(page, 'Corner 3')).toBeVisible();

  await dragOnMap(page, CORNERS[2], onGround(200, 300));
  await offM(2, onGround(200, 300)).toBeLessThan(5);
  await dragOnMap(page, CORNERS[0], onGround(300, 150));
  await expect(text(page, 'The outline crosses itself.')).toBeVisible();

  await button(page, 'Add a corner after corner 1').click();
  await expect.poll(corners).toHaveLength(5);
  await button(page, 'Corner 2').press('ArrowDown');
  await offM(1, onGround(-25, 48)).toBeLessThan(3);
  await page.keyboard.press('Delete');
  await expect.poll(corners).toHaveLength(4);

  for (let step = 0; step < 4; step++) await page.keyboard.press('Control+z');
  await expect.poll(corners).toEqual(CORNERS);
  await button(page, 'Redo').click();
  await offM(2, onGround(200, 300)).toBeLessThan(5);

  await field(page, 'Name').clear();
  await expect(text(page, 'Give the area a name.')).toBeVisible();
});

test('a finished area moves clear of its panel', async ({ openApp, server }) => {
  const { user, path } = await userWithPlan(server);
  const page = await openApp(user, path, { viewport: PHONE });
  const lowest = onGround(0, -200);
  await button(page, 'New area').click();
  for (const corner of [onGround(-100, 0), onGround(100, 0), lowest]) await pressMapAt(page, corner);
  await button(page, 'Finish').click();
  await expect(button(page, 'Done')).toBeInViewport();
  const panelTop = async () => (await button(page, 'Lower or lift the panel').boundingBox()).y;
  await expect.poll(async () => (await panelTop()) - (await pagePointOf(page, lowest)).y).toBeGreaterThan(40);
  expect(await (await mapAtRest(page)).evaluate((map) => map.getZoom())).toBeCloseTo(15);
});

test('a circle, a point and a trail are drawn by touch', async ({ openApp, server }) => {
  const { user, path } = await userWithPlan(server);
  const page = await openApp(user, path, { viewport: PHONE, hasTouch: true });
  const fingers = await page.context().newCDPSession(page);
  async function touch(...places) {
    for (const [index, at] of places.entries()) {
      const touchPoints = [await pagePointOf(page, at)];
      await fingers.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await fingers.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const tap = async (at) => pagePointOf(page, at).then(({ x, y }) => page.touchscreen.tap(x, y));

  await button(page, 'New circle').tap();
  await touch(onGround(0, 100), onGround(-60, 100), onGround(-120, 100));
  await expect(field(page, 'Radius')).toHaveValue(/^1(1[89]|2[012])$/);
  await field(page, 'Radius').fill('80,5');
  await button(page, 'Done').tap();

  await button(page, 'New point').tap();
  await tap(CORNERS[0]);
  await page.getByRole('radio', { name: 'Last known point' }).tap();
  await touch(CORNERS[0], onGround(-150, 160), CORNERS[3]);
  await button(page, 'Done').tap();

  await button(page, 'New trail').tap();
  await tap(CORNERS[0]);
  await expect(button(page, 'Corner 1')).toBeVisible();
  await tap(CORNERS[1]);
  await expect(text(page, /2 corners · 2[45]\d.m/)).toBeVisible();
  await button(page, 'Add at crosshair').tap();
  await button(page, 'Finish').tap();

  await expect
    .poll(() => storedPlan(user))
    .toMatchObject({
      circles: [{ radiusM: 80.5 }],
      points: [{ icon: 'lastKnown', lat: expect.closeTo(CORNERS[3].lat, 4) }],
      lines: [{ path: [{}, {}, { lon: expect.closeTo(GROUND_CENTER.lon, 4) }] }],
    });
});

test("a free member sees and copies a teammate's pattern, and meets the paywall at its editor", async ({
  openApp,
  server,
}) => {
  const { user, plan, path } = await userWithPlan(
    server,
    { areas: [NORTH], patterns: [PATTERN] },
    { premium: true },
  );
  const ben = await server.addUser('Ben');
  const organization = await server.addOrganization([[user, 'admin'], [ben]]);
  await user.put('mapPlan', { ...plan, orgId: organization.id });

  const page = await openApp(ben, path, { viewport: DESKTOP });
  await expect(text(page, 'Shared by Anna Weber')).toBeVisible();
  await expectDrawn(page, LANES);
  await row(page, 'Make a copy').click();
  await expect(button(page, 'New area')).toBeVisible();
  await row(page, 'North').click();
  await row(page, /^Search pattern/).click();
  await expect(page.getByRole('heading', { name: 'Bringsel Premium' })).toBeVisible();
  await expect(field(page, 'Spacing')).toBeHidden();
});

test('a plan goes out as GPX and comes back as a new one', async ({ openApp, server }) => {
  const points = [{ ...CORNERS[0], label: 'Hut', icon: 'hide' }];
  const { user, path } = await userWithPlan(
    server,
    { areas: [NORTH], patterns: [PATTERN], points },
    { premium: true },
  );
  const page = await openApp(user, path, { viewport: DESKTOP });
  const download = page.waitForEvent('download');
  await row(page, 'Export GPX').click();
  const buffer = await readFile(await (await download).path());
  expect((await readGpx(buffer.toString())).tracks.map(({ segments }) => segments.length)).toEqual([1, 13]);

  await button(page, 'Back').click();
  await expect(button(page, 'Draw a plan')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await row(page, 'Import GPX').click();
  await (await chooser).setFiles({ name: 'Sectors.gpx', mimeType: 'application/gpx+xml', buffer });
  await expect(text(page, 'Imported: 1 area, 1 point.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sectors' })).toBeVisible();
  await expect(row(page, 'North')).toContainText('5 ha');
});
