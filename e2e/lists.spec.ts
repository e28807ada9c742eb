import { range } from 'es-toolkit';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

test('a long list keeps its place under another screen, and follows what changes meanwhile', async ({
  openApp,
  server,
}) => {
  const anna = await server.addUser();
  const write = (work) => server.context.records.transact(anna.id, work);
  const dogs = [];
  await write(async (records) => {
    for (const number of range(100, 200))
      dogs.push(await records.save('dog', { ownerUserId: anna.id, name: `Dog ${number}` }));
  });
  const page = await openApp(anna, '/dogs');
  const mountedRows = page.getByRole('button', { name: /Dog 1\d\d/, includeHidden: true });

  await text(page, 'Dog 103').hover();
  await page.mouse.wheel(0, 1_200);
  await text(page, 'Dog 120').click();
  await expect(button(page, 'Log training')).toBeVisible();
  expect(await mountedRows.count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(text(page, 'Dog 121')).toBeInViewport();

  await text(page, 'Dog 120').click();
  await write(async (records) => {
    for (const { id, name } of dogs) if (name !== 'Dog 120') await records.remove('dog', id);
  });
  await expect(mountedRows).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Dog 120/ })).toBeInViewport();
});

test("a large team's training is narrowed by search, and is up to date on the way back from the sidebar", async ({
  openApp,
  server,
}) => {
  const jonas = await server.addUser('Jonas Keller');
  const { id: orgId } = await server.addOrganization([[jonas, 'admin', 'trainer']]);
  const addDog = (name) => jonas.put('dog', { ownerUserId: jonas.id, orgId, name });
  const train = (dog, type) =>
    jonas.put('trainingRecord', {
      dogId: dog.id,
      handlerId: jonas.id,
      date: Date.now(),
      type,
      difficulty: 2,
      result: 'success',
    });
  for (const number of range(11)) await train(await addDog(`Dog ${number}`), 'area');
  const zoe = await addDog('Zoë');
  await train(zoe, 'rubble');
  const page = await openApp(jonas, '/team/training', { viewport: DESKTOP });
  const trainings = page.getByRole('button', { name: /Success/, includeHidden: true });

  await button(page, 'Choose a dog').click();
  await field(page, 'Search by dog or handler').fill('zoe ');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Jonas Keller/ })
    .click();
  await expect(trainings).toHaveText([/Rubble/]);

  await page.getByRole('link', { name: 'Members' }).click();
  await expect(trainings).toHaveCount(0);
  await train(zoe, 'avalanche');
  await addDog('Aska');
  await expect(text(page, 'Aska')).toBeVisible();
  await page.goBack();
  // Recycled rows lie in the page in any order, so only their places tell.
  const topOf = async (hasText) => (await trainings.filter({ hasText }).boundingBox()).y;
  expect(await topOf('Avalanche')).toBeLessThan(await topOf('Rubble'));
});
