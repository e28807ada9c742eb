import { dayInZone } from '@bringsel/core';
import { startServerProcess } from '../test/support/server-process';
import { dutyTeam, startingWith } from './support/duty-team';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

async function raise(page, title) {
  await button(page, 'Raise alert').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Alert the team').click();
}

async function end(page, how) {
  await button(page, 'End alert').or(button(page, how)).click();
  await button(page.getByRole('dialog'), how).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const servers of ['one server', 'two server processes']) {
  test(`a member answers with ETA 15 and the commander sees it, on ${servers} @check-9`, async ({
    openApp,
    server,
  }) => {
    const { mira, anna, orgId } = await dutyTeam(server);
    await anna.put('dog', { ownerUserId: anna.id, orgId, name: 'Kira' });
    const other = servers === 'one server' ? null : await startServerProcess(server);
    try {
      const member = await openApp(anna, '/dogs', { server: other ?? server });
      const commander = await openApp(mira, '/alerts', { viewport: DESKTOP });
      await expect(text(member, 'Kira')).toBeVisible();

      await raise(commander, 'Missing walker');
      await expect(member.getByRole('dialog')).toContainText('Missing walker');
      await expect(startingWith(commander, 'Anna Weber')).toContainText('Reached in the app');
      await button(member, 'Available').click();
      await button(member, '15 min').click();

      // The product promises five seconds.
      await expect(startingWith(commander, 'Anna Weber')).toContainText(/15\smin\) · With Kira/, {
        timeout: 5_000,
      });
      await expect(member).toHaveURL(/\/missions\/[\da-f-]+$/);
    } finally {
      await other?.stop();
    }
  });
}

test('an alert from another team sounds over a form, which keeps its text, and a stand-down follows', async ({
  openApp,
  server,
}) => {
  const { anna } = await dutyTeam(server);
  const uwe = await server.addUser('Uwe Lang');
  await server.addOrganization([[uwe, 'commander'], [anna]], { name: 'Zugspitze Dogs' });
  const member = await openApp(anna, '/dogs/new');
  await field(member, 'Name').click();
  await field(member, 'Name').fill('Bodo');
  await member.evaluate(`
    window.signals = new Set();
    navigator.vibrate = () => signals.add('vibration');
    window.Audio = class extends Audio { constructor(url) { super(url); this.onplaying = () => signals.add('sound'); } };
    window.Notification = class { static permission = 'granted'; constructor(title) { signals.add(title); } };
    undefined`);

  const commander = await openApp(uwe, '/alerts');
  await raise(commander, 'Avalanche on the north face');
  await expect(member.getByRole('dialog')).toContainText('Zugspitze Dogs');
  await expect
    .poll(() => member.evaluate('[...signals].sort()'))
    .toEqual(['Alert · Area', 'sound', 'vibration']);
  await button(member, 'Answer later').click();

  await end(commander, 'Stand everyone down');
  await expect(text(member, 'You are no longer needed')).toBeVisible();
  await button(member, 'Understood').click();
  await expect(member.getByRole('dialog')).toBeHidden();
  await expect(field(member, 'Name')).toHaveValue('Bodo');
});

test('the silent are reached by mail or phone, and an answer without reception follows later', async ({
  openApp,
  server,
}) => {
  const { mira, anna, paul, orgId } = await dutyTeam(server);
  await paul.put('user', {
    ...(await paul.pull('user')).find(({ id }) => id === paul.id),
    phone: '0171 3920012',
  });
  await paul.put('availability', {
    orgId,
    userId: paul.id,
    date: dayInZone(Date.now(), 'Europe/Berlin'),
    state: 'limited',
  });
  const member = await openApp(anna, '/alerts');
  await startingWith(member, 'Pager address').click();
  await field(member, 'E-mail address of the pager').fill(' anna@pager.example.org ');
  await button(member, 'Send code').click();
  await expect(button(member, 'Confirm')).toBeVisible();
  await member.getByRole('dialog').getByRole('textbox').fill(server.lastCodeFor('anna@pager.example.org'));
  await button(member, 'Confirm').click();
  await expect(startingWith(member, 'Pager address')).toContainText('anna@pager.example.org');

  const commander = await openApp(mira, '/alerts', { viewport: DESKTOP });
  await raise(commander, 'Missing walker');
  const [annasRow, paulsRow] = [startingWith(commander, 'Anna Weber'), startingWith(commander, 'Paul')];
  await expect(paulsRow).toContainText(/0171 3920012.*Limited today/);

  await button(member, 'Available').click();
  await member.context().setOffline(true);
  await expect(
    text(member.getByRole('dialog', { name: 'Alert · Area' }), 'Live features need a connection'),
  ).toBeVisible();
  await button(member, 'Another time').click();
  await field(member, 'At the meeting point in').fill('25');
  await button(member, 'Send answer').click();
  await expect(text(member, 'has not reached the commander yet')).toBeVisible();
  await expect(member.getByRole('dialog')).toBeHidden();
  await member.context().setOffline(false);
  await expect(annasRow).toContainText('25 min');

  await expect(paulsRow).toContainText('E-mail sent', { timeout: 60_000 });
  const mailPage = await openApp(null, server.lastMailTo(paul.email).text.match(/http\S+/)[0]);
  await button(mailPage, '30 min').click();
  await expect(text(mailPage, 'knows that you are coming')).toBeVisible();
  await expect(paulsRow).toContainText('30 min');

  await paulsRow.click();
  await button(commander, 'Unavailable').click();
  await expect(paulsRow).toContainText('Entered by a commander');
  await end(commander, 'Close alert');
  await expect.poll(() => anna.pull('alert')).toMatchObject([{ status: 'closed', stoodDownAt: null }]);

  await end(commander, 'Stand everyone down');
  await button(member, 'Understood').click();
  await expect(member.getByRole('dialog')).toBeHidden();
});
