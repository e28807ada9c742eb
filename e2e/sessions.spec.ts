import { readFile } from 'node:fs/promises';
import { button, expect, field, test, text } from './support/fixtures';
import { choice, draftProgram, row } from './support/team-steps';

async function trainerAndMember(server) {
  const [jonas, anna] = [await server.addUser('Jonas Keller'), await server.addUser()];
  const { id: orgId } = await server.addOrganization([[jonas, 'admin', 'trainer'], [anna]]);
  return { jonas, anna, orgId };
}

// Berlin's clocks go forward on 28 March 2060, and those of Los Angeles on the 14th.
test('weekly sessions keep their hour across time zones and a clock change @team', async ({
  openApp,
  server,
}) => {
  const { jonas, anna } = await trainerAndMember(server);
  const trainer = await openApp(jonas, '/sessions/new', { timezoneId: 'America/Los_Angeles' });
  await field(trainer, 'Title').fill('Evening trail');
  await field(trainer, 'Start, date').fill('2060-03-07');
  await field(trainer, 'Start, time').fill('19:30');
  await field(trainer, 'End, time').fill('19:00');
  await choice(trainer, '4 weeks').click();
  await button(trainer, 'Save').click();
  await expect(text(trainer, 'The end must lie after the start')).toBeVisible();
  await field(trainer, 'End, time').fill('22:00');
  await button(trainer, 'Save').click();
  await expect
    .poll(async () => (await anna.pull('session')).map(({ start }) => start).sort())
    .toEqual(
      ['07T19:30+01:00', '14T19:30+01:00', '21T19:30+01:00', '28T19:30+02:00'].map((time) =>
        Date.parse(`2060-03-${time}`),
      ),
    );

  const member = await openApp(anna, '/sessions', { timezoneId: 'Pacific/Auckland' });
  await expect(row(member, 'Sun \\d+ Evening trail 19:30 – 22:00 \\(Berlin time\\)')).toHaveCount(4);
  await row(member, 'Sun 28').click();
  const download = member.waitForEvent('download');
  await button(member, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20600328T173000Z');
});

test('an answer and attendance given without reception both arrive', async ({ openApp, server }) => {
  const { jonas, anna, orgId } = await trainerAndMember(server);
  const { id: sessionId } = await jonas.put('session', {
    orgId,
    title: 'Rubble',
    start: Date.now(),
    end: Date.now() + 3_600_000,
  });
  const aska = await jonas.put('dog', { ownerUserId: jonas.id, name: 'Aska' });
  await anna.put('sessionAnswer', { sessionId, userId: anna.id, attending: true });
  const page = await openApp(jonas, `/sessions/${sessionId}`);
  await expect(text(page, 'Anna Weber')).toBeVisible();
  await page.context().setOffline(true);

  await choice(page, 'Attending').click();
  await page.getByRole('checkbox', { name: 'Aska' }).click();
  await button(page, 'Share').click();
  await expect(text(page, 'On this device')).toBeVisible();
  await button(page, 'Record attendance').click();
  await button(page, 'Tick everyone who said yes').click();
  await expect(text(page, '2 present')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => anna.pull('attendance')).toMatchObject([{ present: true }, { present: true }]);
  expect(await anna.pull('sessionAnswer')).toContainEqual(expect.objectContaining({ dogIds: [aska.id] }));
});

test('a solo handler keeps a program, and rearranging it keeps what was reached', async ({
  openApp,
  server,
}) => {
  const sam = await server.addUser('Sam Fischer');
  await sam.put('dog', { ownerUserId: sam.id, name: 'Kira' });
  const page = await openApp(sam, '/programs');
  await draftProgram(page, 'Basics', []);
  await button(page, 'Save').click();
  await expect(text(page, 'Name at least one milestone')).toBeVisible();
  await field(page, 'Milestone 1').fill('Ladder');
  await button(page, 'Add milestone').click();
  await field(page, 'Milestone 2').fill('Tunnel');
  await button(page, 'Save').click();

  await button(page, 'Enrol a dog').click();
  await row(page, 'Kira').click();
  await row(page, 'Kira 0 of 2').click();
  await page.getByRole('checkbox', { name: 'Tunnel' }).click();
  await row(page, 'Tunnel Reached').click();
  await field(page, 'Reached on').fill('2025-03-30');
  await button(page, 'Save').click();
  await expect(text(page, 'Reached on 30 Mar 2025')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Edit program').click();
  await button(page, 'Milestone 2: move up').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => sam.pull('program'))
    .toMatchObject([{ milestones: [{ title: 'Tunnel' }, { title: 'Ladder' }] }]);
  await expect(row(page, 'Kira 1 of 2 · Next: Ladder')).toBeVisible();

  await button(page, 'Edit program').click();
  await button(page, 'Milestone 1: remove').click();
  await expect(text(page, 'One dog has reached this milestone')).toBeVisible();
  await button(page, 'Cancel').click();
  await field(page, 'Milestone 1').clear();
  await button(page, 'Save').click();
  await expect(text(page, 'Name this milestone, or remove it')).toBeVisible();
});
