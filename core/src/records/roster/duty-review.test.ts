import { expect, test } from 'vitest';
import { reviewDuties } from './duty-review';

const slot = (id, start, end, needed = 1) => ({
  id,
  needed,
  start: Date.parse(`2027-06-${start}+02:00`),
  end: Date.parse(`2027-06-${end}+02:00`),
});
const night = slot('night', '04T18:00', '05T06:00', 3);

const review = (slots, availability = {}) =>
  reviewDuties({
    slots,
    signups: slots.map(({ id }) => ({ slotId: id, userId: 'anna' })),
    availability,
    timeZone: 'Europe/Berlin',
  });

test('a slot with too few people has a gap', () => {
  expect(review([night])).toMatchObject([{ userIds: ['anna'], missing: 2, clashes: [] }]);
});

test('an overnight slot clashes with a day off on its second day, but not with a limited one', () => {
  expect(review([night], { anna: { '2027-06-05': 'off' } })[0].clashes).toEqual([
    { userId: 'anna', offOn: '2027-06-05' },
  ]);
  expect(review([night], { anna: { '2027-06-05': 'limited', '2027-06-06': 'off' } })[0].clashes).toEqual([]);
});

test("the team's clock decides which day a slot is on", () => {
  const afterMidnight = slot('early', '05T00:30', '05T01:30');
  expect(review([afterMidnight], { anna: { '2027-06-04': 'off' } })[0].clashes).toEqual([]);
});

test('two slots at once clash, and two in a row do not', () => {
  const [late, morning] = [slot('late', '04T22:00', '04T23:00'), slot('morning', '05T06:00', '05T12:00')];
  expect(review([night, late, morning]).map(({ clashes }) => clashes)).toEqual([
    [{ userId: 'anna', alsoOn: late }],
    [{ userId: 'anna', alsoOn: night }],
    [],
  ]);
});
