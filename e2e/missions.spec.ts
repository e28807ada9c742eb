import { formatCoordinate, writeGpx } from '@bringsel/core';
import sharp from 'sharp';
import { GROUND_CENTER, onGround } from '../dev/sample-map/ground';
import { walkAlong } from '../dev/seed/walks';
import { addMission } from '../server/test/missions';
import { readTrackSegments } from '../server/src/tracks/chunks';
import { seriousViolations } from './support/axe';
import { button, expect, field, test, text } from './support/fixtures';
import { expectDrawn, overlayData, pressMapAt } from './support/map';
import { locatedAt, walk } from './support/walk';

const LAPTOP = { width: 1200, height: 720 };
const NORTH = [onGround(-150, 20), onGround(150, 20), onGround(150, 200), onGround(-150, 200)];
const SOUTH = [onGround(-150, -20), onGround(150, -20), onGround(150, -200), onGround(-150, -200)];

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const rowOf = (page, name) =>
  page.getByRole('region', { name: 'Command', exact: true }).getByRole('button', { name });

async function assign(commander, name, member, drawArea) {
  await button(commander, 'New assignment').click();
  await field(commander, 'Name').fill(name);
  await drawArea();
  await commander.getByRole('checkbox', { name: member.displayName }).click();
  await field(commander, 'Radio call sign').fill(`Rhine ${name[0]}`);
  expect(await seriousViolations(commander)).toEqual([]);
  await button(commander, 'Save').click();
}

test('a whole mission, with a team that returns only after the closing @mission', async ({
  openApp,
  server,
}) => {
  test.slow();
  const [mira, anna, tobias] = await Promise.all(
    ['Mira Novak', 'Anna Weber', 'Tobias Müller'].map((name) => server.addUser(name)),
  );
  const { id: orgId } = await server.addOrganization([[mira, 'commander'], [anna], [tobias]]);
  await anna.put('dog', { ownerUserId: anna.id, orgId, name: 'Kira' });
  await mira.put('mapPlan', {
    ownerId: mira.id,
    name: 'Forest',
    view: { center: GROUND_CENTER, zoom: 15 },
    areas: [{ name: 'Valley', polygon: SOUTH }],
  });
  const commander = await openApp(mira, '/alerts', { viewport: LAPTOP });
  const inTouch = await openApp(anna, '/', locatedAt(onGround(-100, 50)));
  const cutOff = await openApp(tobias, '/', locatedAt(onGround(-100, -50)));

  await test.step('both members accept the alert and get an assignment', async () => {
    await button(commander, 'Raise alert').click();
    await field(commander, 'Title').fill('Missing walker');
    await field(commander, 'Meeting point').fill(formatCoordinate(GROUND_CENTER, 'MGRS'));
    await button(commander, 'Alert the team').click();
    for (const member of [inTouch, cutOff]) {
      await button(member, 'Available').click();
      await button(member, '15 min').click();
      await button(member, 'Check in').click();
    }
    await commander.goto('/missions');
    await commander.getByRole('button', { name: 'Missing walker' }).click();
    await assign(commander, 'North', anna, async () => {
      await button(commander, 'Draw area').click();
      for (const corner of NORTH) await pressMapAt(commander, corner);
      await button(commander, 'Finish').click();
      await button(commander, 'Done').click();
    });
    await assign(commander, 'South', tobias, async () => {
      await button(commander, 'Take from a plan').click();
      await commander.getByRole('button', { name: /^Valley/ }).click();
    });
    await button(commander, 'Start mission').click();
    await expect(text(cutOff, 'Call sign: Rhine S')).toBeVisible();
  });

  await test.step('one team searches and logs a clue without reception', async () => {
    await cutOff.context().setOffline(true);
    await server.stop();
    await expect(text(cutOff, 'Live features need a connection')).toBeVisible();
    await server.start();
    await button(cutOff, 'Start searching').click();
    await expect(text(cutOff, 'You are sharing your position')).toBeVisible();
    await walk(cutOff, [onGround(-100, -50), onGround(-100, -170), onGround(-50, -170), onGround(-50, -50)]);
    await button(cutOff, 'Clue').click();
    await field(cutOff, 'What happened').fill('Red glove');
    const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    cutOff.once('filechooser', (chooser) =>
      chooser.setFiles({ name: 'glove.jpg', mimeType: 'image/jpeg', buffer }),
    );
    await button(cutOff, 'Choose photo').click();
    await expect(cutOff.getByRole('img', { name: 'Photo' })).toBeVisible();
    await button(cutOff, 'Add to log').click();
    await button(cutOff, 'Check out').click();
    await button(cutOff, 'I am back safe').click();
    await expect(text(cutOff, 'You are checked out')).toBeVisible();
  });

  await test.step('the other is followed live, and a restart of the server leaves no hole in its trail', async () => {
    await button(inTouch, 'Start searching').click();
    await expect(text(inTouch, 'You are sharing your position')).toBeVisible();
    await walk(inTouch, [onGround(-100, 50), onGround(-100, 170)]);
    await expect(rowOf(commander, 'Rhine N')).toContainText(
      /Anna Weber with Kira.*Last fix.*Searching.*% covered/,
    );
    await expectDrawn(commander, 'covered');

    const turn = onGround(120, 170);
    await server.stop();
    await walk(inTouch, [onGround(-100, 170), turn, onGround(0, 50)]);
    await server.start();
    const drawn = async () =>
      JSON.stringify([
        await overlayData(commander, 'handler-trails-0'),
        await overlayData(commander, 'handler-tails'),
      ]);
    await expect
      .poll(drawn, { timeout: 40_000 })
      .toContain(`[${Number(turn.lon.toFixed(7))},${Number(turn.lat.toFixed(7))}]`);
  });

  await test.step('a find recalls everyone, and closing first lists who is not back', async () => {
    await button(inTouch, 'Person found').click();
    await button(inTouch, 'Recall everyone').click();
    await button(commander.getByRole('dialog', { name: 'Person found' }), 'Understood').click();
    await button(inTouch, 'Check out').click();
    await button(inTouch, 'I am back safe').click();
    await button(commander, 'Close mission').click();
    await expect(commander.getByRole('dialog')).toContainText(/1 person is not checked out.*Tobias Müller/);
    await button(commander, 'Close anyway').click();
    await expect.poll(() => server.lastMailTo(tobias.email)?.subject).toBe('Mission closed: Rhine Valley K9');
  });

  await test.step('the review holds every point and the late clue', async () => {
    await cutOff.context().setOffline(false);
    await expect(button(cutOff, 'Open the review')).toBeVisible();
    await expect(commander.getByRole('group', { name: 'South' })).toContainText('Arrived late');
    for (const member of [anna, tobias]) {
      const [track] = await member.pull('track');
      const { id } = (await mira.pull('missionTrack')).find(({ trackId }) => trackId === track.id);
      const recorded = async () => (await readTrackSegments(server.context.db, track.id)).flat();
      expect(track.distanceM).toBeGreaterThan(280);
      await expect.poll(recorded).toHaveLength(track.pointCount);
      await expect
        .poll(async () => (await overlayData(commander, id))?.features[0].geometry.coordinates.flat(), {
          timeout: 40_000,
        })
        .toEqual((await recorded()).map(({ lat, lon }) => [lon, lat]));
    }
    await tab(commander, 'Timeline').click();
    await expect(text(commander, 'Red glove')).toBeVisible();
    await expect(commander.getByRole('img', { name: 'Photo: Clue · South' })).toBeVisible();
  });

  await test.step('the closed mission offers no edit, and the server refuses one', async () => {
    await inTouch.getByRole('button', { name: 'Event log' }).click();
    await expect(text(inTouch, 'Mission closed')).toBeVisible();
    await expect(inTouch.getByRole('button', { name: /New log entry|Correct this entry/ })).toHaveCount(0);
    await commander.goto(commander.url().replace('review', 'edit'));
    await expect(text(commander, 'The mission is closed, so nothing in it can be changed.')).toBeVisible();
    for (const [type, change] of [
      ['mission', { title: 'Other' }],
      ['assignment', { name: 'Other' }],
      ['missionEvent', { text: 'Other' }],
    ]) {
      const stored = (await mira.pull(type)).find(({ kind = 'clue' }) => kind === 'clue');
      expect((await mira.tryPut(type, { ...stored, ...change })).refusal?.code).toBe('mission_closed');
    }
  });
});

test('a call for help says that it waits for reception, and then rings at the commander on any screen', async ({
  openApp,
  server,
}) => {
  const [mira, anna] = [await server.addUser('Mira Novak'), await server.addUser('Anna Weber')];
  const { mission } = await addMission(server, { commander: mira, team: [anna] });
  const commander = await openApp(mira, '/settings', { viewport: LAPTOP });
  const member = await openApp(anna, `/missions/${mission.id}`);

  await button(member, 'Call for help').click();
  await member.context().setOffline(true);
  await button(member.getByRole('dialog'), 'Call for help').click();
  await expect(text(member, 'Your call for help has not been sent yet')).toBeVisible();
  await member.context().setOffline(false);
  await expect(text(member, /Your call for help of .* was sent/)).toBeVisible();

  await expect(commander.getByRole('dialog', { name: 'Call for help' })).toContainText('Anna Weber');
  expect(await seriousViolations(commander)).toEqual([]);
  await button(commander, 'Show on the map').click();
  await expect(commander.getByRole('region', { name: 'Command', exact: true })).toContainText(
    'Call for help',
  );
});

test('a commander deals with a silent team, a helper, a drone file and the handover', async ({
  openApp,
  server,
}) => {
  const [mira, anna, jonas] = await Promise.all(
    ['Mira Novak', 'Anna Weber', 'Jonas Keller'].map((name) => server.addUser(name)),
  );
  const { mission, assign: addAssignment } = await addMission(server, {
    commander: mira,
    team: [anna],
    bystanders: [jonas],
  });
  const north = await addAssignment('North', [anna], {
    areaPolygon: NORTH,
    callSign: 'Rhine 1',
    createdAt: mission.createdAt,
  });
  await mira.put('membership', {
    ...(await mira.pull('membership')).find(({ userId }) => userId === jonas.id),
    roles: ['commander'],
  });
  await anna.put('positionSharing', { missionId: mission.id, userId: anna.id, since: mission.createdAt });
  const walked = walkAlong([onGround(-100, 50), onGround(100, 150)], {
    startAt: mission.createdAt + 600_000,
    seed: 1,
  });
  await anna.post(`/api/missions/${mission.id}/positions`, {
    positions: walked.map((point) => ({ ...point, battery: 12 })),
  });
  const page = await openApp(mira, '/dogs', { viewport: LAPTOP });

  await page.getByRole('button', { name: 'Rhine 1 is silent' }).click();
  await button(page, 'All teams').click();
  await expectDrawn(page, 'handler-trails-0');
  await expect(text(page, '1 team is silent')).toBeVisible();
  await expect(rowOf(page, 'Rhine 1')).toContainText(/Last fix \d\d\smin ago · Battery 12%.*Silent for/);
  expect(await seriousViolations(page)).toEqual([]);
  await rowOf(page, 'Rhine 1').click();
  await button(page, 'Radio report').click();
  await field(page, 'Position').fill(formatCoordinate(onGround(0, 180), 'DDM'));
  await button(page, 'Add to log').click();
  await expect(text(page, 'By radio just now')).toBeVisible();
  await expect(text(page, '1 team is silent')).toBeHidden();

  await button(page, 'Details').click();
  const buffer = Buffer.from(writeGpx({ tracks: [{ name: 'Flight', segments: [walked] }], waypoints: [] }));
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'flight.gpx', mimeType: 'application/gpx+xml', buffer }),
  );
  await button(page, 'Attach GPX file').click();
  await button(page, 'Drone').click();
  await expect(text(page, 'Drone · Mira Novak')).toBeVisible();
  await button(page, 'Back').click();
  await expect
    .poll(() => anna.pull('missionTrack'))
    .toMatchObject([{ assignmentId: north.id, role: 'drone' }]);
  await expectDrawn(page, (await anna.pull('missionTrack'))[0].id);

  await tab(page, 'People').click();
  await button(page, 'Check someone in').click();
  await field(page, 'Helper without the app').fill('Uwe Lang');
  await button(page, 'Check in helper').click();
  await button(page, 'Close').click();
  await button(page, 'Check out Uwe Lang').click();
  await tab(page, 'Briefing').click();
  await rowOf(page, 'Hand over command').click();
  await page.getByRole('radio', { name: 'Jonas Keller' }).click();

  await tab(page, 'Log').click();
  await field(page, 'Write a note').fill('Police arive');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Correct this entry')).toHaveCount(2);
  await button(page, 'Correct this entry').first().click();
  await field(page, 'What happened').fill('Police arrive');
  await button(page, 'Add to log').click();
  for (const words of [
    'Police arive',
    'Corrected later',
    'Police arrive',
    'Jonas Keller took command',
    'Uwe Lang checked out',
  ])
    await expect(text(page, words)).toBeVisible();
});
