import { readFile } from 'node:fs/promises';
import { countPoints, readGpx, writeGpx } from '@bringsel/core';
import { lineThrough, MORNING, pointAt } from '../core/test/ground';
import { button, expect, field, test, text } from './support/fixtures';
import { expectDrawn } from './support/map';
import { grantPremium } from './support/premium';
import { addTrack, chooseGpx, expectFigure } from './support/tracks';

const fileOf = (content) => ({
  name: 'sunday.gpx',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const walk = (east, startAt) => [
  lineThrough(
    [
      [east, 0],
      [east, 300],
      [200, 300],
    ],
    startAt,
  ),
];
const PAIR = writeGpx({
  tracks: [
    { name: 'First', segments: walk(0, MORNING) },
    { name: 'Second', segments: walk(5, MORNING + 3_600_000) },
  ],
  waypoints: [],
});

test('a track that is exported, deleted and imported has the same points and distance @check-7', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  await grantPremium(server.context, anna.id);
  const name = 'Kira & <Bo> / 1';
  const segments = [
    [pointAt(0, 0, { acc: 4 }), pointAt(900, 50, { acc: 120 }), pointAt(0, 300, { acc: 50 })],
    lineThrough(
      [
        [500, 0],
        [500, 120],
      ],
      MORNING,
    ),
  ];
  const { id } = await addTrack(
    server,
    anna,
    { name, role: 'handler', waypoints: [{ lat: 49.489698, lon: 8.466, mark: 'find' }] },
    segments,
  );
  const [original] = await anna.pull('track');
  const page = await openApp(anna, `/tracks/${id}`);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export GPX').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Kira-Bo-1.gpx');
  await button(page, 'Delete track').click();
  await expect(text(page, 'No tracks yet')).toBeVisible();

  await chooseGpx(page, await download.path());
  await button(page, 'Import 1 track').click();
  await button(page, 'Done').click();
  await page.getByRole('button', { name }).click();
  await expectFigure(page, 'Points: 5');
  await expectFigure(page, 'Distance: 420 m');
  await expect
    .poll(() => anna.pull('track'))
    .toEqual([
      { ...original, id: expect.not.stringMatching(id), updatedAt: expect.any(Number), source: 'gpx' },
    ]);
});

test('imported tracks join a training, and are edited, unlinked and restored on another device', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const kira = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  await anna.put('trainingRecord', {
    dogId: kira.id,
    handlerId: anna.id,
    date: MORNING,
    type: 'mantrailing',
    difficulty: 2,
    result: 'success',
  });
  const linkedIds = async () => (await anna.pull('trainingRecord'))[0].trackIds;
  const page = await openApp(anna, '/training');
  await expect(text(page, 'Mantrailing')).toBeVisible();
  await page.getByRole('tab', { name: 'Tracks' }).click();

  await chooseGpx(page, fileOf(PAIR));
  await expect(
    page.getByRole('group', { name: 'First' }).getByRole('radio', { name: 'Runner' }),
  ).toBeChecked();
  await button(page, 'Import 2 tracks').click();
  await page.getByRole('button', { name: /Mantrailing/ }).click();
  await expect.poll(linkedIds).toHaveLength(2);

  const laptop = await openApp(anna, '/tracks');
  await laptop.getByRole('radio', { name: 'Runner' }).click();
  await expect(text(laptop, 'Second')).toBeHidden();
  await laptop.getByRole('button', { name: /First/ }).click();
  await expectDrawn(laptop, (await linkedIds())[0]);
  await button(laptop, 'Unlink').click();
  await expect.poll(linkedIds).toHaveLength(1);

  await button(laptop, 'Edit track').click();
  await field(laptop, 'Name').fill('Pond trail');
  await laptop.getByRole('radio', { name: 'No dog' }).click();
  await button(laptop, 'Save').click();
  await button(laptop, 'Delete track').click();
  await expect(text(laptop, 'No tracks match this filter')).toBeVisible();
  await button(laptop, 'Undo').click();
  await expect(laptop.getByRole('button', { name: /Pond trail/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Pond trail/ })).not.toContainText('Kira');
});

test('a file that cannot be imported says why', async ({ openApp, server }) => {
  const page = await openApp(await server.addUser(), '/tracks/import');
  for (const [content, cause] of [
    [PAIR.slice(0, -40), 'cut off before its end'],
    ['<kml></kml>', 'not a GPX file'],
    ['<gpx><trk/></gpx>', 'holds no points'],
    ['<gpx><wpt lat="1" lon="2"/></gpx>', 'holds no track'],
    [PAIR.padEnd(21 * 1024 * 1024), 'over 20 MB'],
  ]) {
    await chooseGpx(page, fileOf(content), 'Choose file');
    await expect(text(page, cause)).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(text(page, 'No tracks yet')).toBeVisible();
});

test('a track whose phone is lost before its last points are sent still shows and exports the rest @faults', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  await grantPremium(server.context, anna.id);
  const sent = await addTrack(server, anna, { name: 'Quarry', role: 'dog' }, walk(0, MORNING));
  await anna.put('track', { ...sent, chunkCount: sent.chunkCount + 1, pointCount: sent.pointCount + 5 });
  const page = await openApp(anna, `/tracks/${sent.id}`);

  await expect(text(page, 'The end of the line is missing')).toBeVisible();
  await expectDrawn(page, sent.id);
  const downloading = page.waitForEvent('download');
  await button(page, 'Export what has arrived').click();
  const { tracks } = await readGpx(await readFile(await (await downloading).path()));
  expect(countPoints(tracks[0].segments)).toBe(sent.pointCount);
});
