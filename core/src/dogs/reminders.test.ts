import { expect, test } from 'vitest';
import { reminderItems } from './reminders';

const kira = { id: 'kira', name: 'Kira', retired: false };
const rabies = { id: 'rabies', dogId: 'kira', vaccine: 'Rabies', givenOn: '2026-04-10', dueOn: '2027-04-10' };
const tick = (dueOn) => ({ id: dueOn, sourceId: 'rabies', dueOn, done: true });

const dueOn = (today, sources = {}) =>
  reminderItems(
    { dogs: [kira], vaccinations: [rabies], qualifications: [], reminders: [], ...sources },
    today,
  )
    .filter(({ state }) => state === 'due')
    .map(({ id, cameUpOn }) => `${id} ${cameUpOn}`);

test('comes up 30 and 7 days before, once at a time, and stays when overdue', () => {
  expect(dueOn('2027-03-10')).toEqual([]);
  expect(dueOn('2027-03-11')).toEqual(['rabies 2027-03-11']);
  expect(dueOn('2027-04-03')).toEqual(['rabies 2027-04-03']);
  expect(dueOn('2029-01-01')).toEqual(['rabies 2027-04-11']);
});

test('ticking the 30-day reminder, even on two devices, leaves the 7-day one to come', () => {
  const reminders = [tick('2027-03-11'), tick('2027-03-11')];
  expect(dueOn('2027-04-02', { reminders })).toEqual([]);
  expect(dueOn('2027-04-03', { reminders })).toEqual(['rabies 2027-04-03']);
});

test('a booster, a changed date, and a deleted or retired dog clear it', () => {
  const booster = {
    ...rabies,
    id: 'booster',
    vaccine: 'rabies ',
    givenOn: '2027-04-01',
    dueOn: '2030-04-01',
  };
  expect(dueOn('2027-04-05', { vaccinations: [rabies, booster] })).toEqual([]);
  expect(dueOn('2027-04-05', { vaccinations: [{ ...rabies, dueOn: '2027-09-01' }] })).toEqual([]);
  expect(dueOn('2027-04-05', { dogs: [] })).toEqual([]);
  expect(dueOn('2027-04-05', { dogs: [{ ...kira, retired: true }] })).toEqual([]);
});

test("a handler's qualification reminds until it is renewed", () => {
  const firstAid = {
    id: 'aid',
    ownerId: 'anna',
    dogId: null,
    type: 'First aid',
    issuedOn: '2025-01-05',
    expiresOn: '2027-01-05',
  };
  const renewed = { ...firstAid, id: 'new', type: 'First-Aid', issuedOn: '2026-12-30', expiresOn: null };
  expect(dueOn('2027-01-01', { qualifications: [firstAid] })).toEqual(['aid 2026-12-29']);
  expect(dueOn('2027-01-01', { qualifications: [firstAid, renewed] })).toEqual([]);
});

test('a custom reminder is due from its day until it is ticked', () => {
  const worming = { id: 'worming', text: 'Worming', dueOn: '2027-01-02', sourceId: null, done: false };
  expect(dueOn('2027-01-01', { reminders: [worming] })).toEqual([]);
  expect(dueOn('2027-02-01', { reminders: [worming] })).toEqual(['worming 2027-01-02']);
  expect(dueOn('2027-02-01', { reminders: [{ ...worming, done: true }] })).toEqual([]);
});
