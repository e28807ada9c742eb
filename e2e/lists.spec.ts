import { range } from 'es-toolkit';
import { button, expect, test, text } from './support/fixtures';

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
