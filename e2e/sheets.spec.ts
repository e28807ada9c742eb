import AxeBuilder from '@axe-core/playwright';
import { button, DESKTOP, expect, field, test } from './support/fixtures';

const SMALL_PHONE = { width: 360, height: 600 };
const ABOVE_KEYBOARD = { width: 360, height: 320 };

async function openQualification({ openApp, server }, viewport) {
  const anna = await server.addUser();
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira' });
  await anna.put('qualification', { ownerId: anna.id, dogId: dog.id, type: 'Exam', issuedOn: '2025-05-01' });
  const page = await openApp(anna, `/dogs/${dog.id}/qualifications`, { viewport });
  const row = page.getByRole('button', { name: /Exam/ });
  await row.press('Enter');
  return { anna, page, row, sheet: page.getByRole('dialog', { name: 'Qualification' }) };
}

test('a long sheet keeps Save and Close in view, also above a keyboard', async ({ openApp, server }) => {
  const { page, sheet } = await openQualification({ openApp, server }, SMALL_PHONE);
  await expect(button(sheet, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(button(sheet, 'Delete')).not.toBeInViewport();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(button(sheet, 'Save')).toBeInViewport({ ratio: 1 });
  await button(sheet, 'Delete').scrollIntoViewIfNeeded();
  await expect(button(sheet, 'Close')).toBeInViewport({ ratio: 1 });
});

test('Enter in a field saves a sheet', async ({ openApp, server }) => {
  const { anna, sheet } = await openQualification({ openApp, server }, DESKTOP);
  await field(sheet, 'Name').fill('Rubble exam');
  await field(sheet, 'Name').press('Enter');
  await expect(sheet).toBeHidden();
  await expect.poll(() => anna.pull('qualification')).toMatchObject([{ type: 'Rubble exam' }]);
});

for (const [name, viewport] of Object.entries({ sheet: SMALL_PHONE, dialog: DESKTOP })) {
  test(`a ${name} holds the focus, and its Undo outlives it`, async ({ openApp, server }) => {
    const { page, row, sheet } = await openQualification({ openApp, server }, viewport);
    await button(sheet, 'Save').focus();
    await page.keyboard.press('Tab');
    await expect(button(sheet, 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(row).toBeFocused();

    await row.click();
    await button(sheet, 'Delete').click();
    await expect(sheet).toBeHidden();
    await button(page, 'Undo').click();
    await expect(row).toBeVisible();
  });
}
