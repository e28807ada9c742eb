import { dutyTeam, startingWith } from './support/duty-team';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

// Berlin's clocks go forward on 28 March 2060, and those of Los Angeles on the 14th.
const MARCH = '/roster?month=2060-03';

test('one drag marks many days, and they stay put for a teammate across the date line @team', async ({
  openApp,
  server,
}) => {
  const { mira, anna } = await dutyTeam(server);
  const member = await openApp(anna, MARCH, { timezoneId: 'America/Los_Angeles' });
  await startingWith(member, 'Sat 13 Mar').dragTo(startingWith(member, 'Tue 16 Mar'), { steps: 5 });
  await expect(text(member, '4 days marked as available')).toBeVisible();
  await member.getByRole('radio', { name: 'Off' }).click();
  await button(member, 'Every Sunday').click();

  const admin = await openApp(mira, MARCH, { timezoneId: 'Pacific/Auckland', viewport: DESKTOP });
  await expect(admin.getByRole('img', { name: 'Anna Weber' })).toHaveAccessibleName(
    'Anna Weber: Available 13, 15, 16; Off 7, 14, 21, 28',
  );

  await startingWith(member, 'Sun 7 Mar').click();
  await button(member, 'Every Monday').click();
  await expect(startingWith(member, 'Mon 15 Mar')).toHaveAccessibleName(/Off/);
  await button(member, 'Undo').click();
  await expect(startingWith(member, 'Mon 15 Mar')).toHaveAccessibleName(/Available/);
  await expect(admin.getByRole('img', { name: 'Anna Weber' })).toHaveAccessibleName(
    'Anna Weber: Available 13, 15, 16; Off 14, 21, 28',
  );
});

test('weekly night duties keep their hours across a clock change, and show gaps and clashes @team', async ({
  openApp,
  server,
}) => {
  const { mira, anna, orgId } = await dutyTeam(server);
  await anna.put('availability', { orgId, userId: anna.id, date: '2060-03-28', state: 'off' });
  const admin = await openApp(mira, `${MARCH}&view=duty`, {
    timezoneId: 'America/Los_Angeles',
    viewport: DESKTOP,
  });
  await button(admin, 'Add duty').click();
  await field(admin, 'Start, date').fill('2060-03-20');
  await admin.getByRole('radio', { name: 'Weekly' }).click();
  await field(admin, 'Number of duties').fill('2');
  await button(admin, 'Save').click();
  await expect
    .poll(async () => (await anna.pull('dutySlot')).flatMap(({ start, end }) => [start, end]).sort())
    .toEqual(
      ['03-20T18:00+01:00', '03-21T06:00+01:00', '03-27T18:00+01:00', '03-28T06:00+02:00'].map((time) =>
        Date.parse(`2060-${time}`),
      ),
    );

  const shortNight = (page) =>
    page.getByRole('group', { name: 'Sat 27 Mar 2060, 18:00 – Sun 28 Mar 2060, 06:00' });
  const member = await openApp(anna, `${MARCH}&view=duty`);
  await expect(shortNight(member)).toContainText('2 more needed');
  await button(shortNight(member), 'Sign up').click();
  await expect(shortNight(admin)).toContainText('1 more needed');
  await expect(shortNight(admin)).toContainText('Anna Weber is off on Sun 28 Mar');

  await button(shortNight(admin), 'Edit duty').click();
  await startingWith(admin, 'People on duty').click();
  for (const name of ['Anna', 'Mira', 'Paul']) await admin.getByRole('checkbox', { name }).click();
  await button(admin, 'Save').click();
  await expect(shortNight(member)).toContainText(/Mira Novak, Paul Şahin.*Covered/);
});
