import { expect, test } from 'vitest';
import { MORNING, pointAt } from '../../test/ground';
import { likelyPartners, trailAgeS } from '..';

const track = (id, hours, east = 0, role = 'runner') => ({
  id,
  role,
  partnerTrackId: null,
  start: pointAt(east, 0),
  startedAt: hours === null ? null : MORNING + hours * 3_600_000,
});

const dog = track('dog', 3, 0, 'dog');
const runners = [
  track('untimed', null),
  track('last week', -168),
  track('today', 1),
  track('later', 5),
  track('elsewhere', 2, 3_000),
];
const idsOf = (tracks) => tracks.map(({ id }) => id);

test('suggests the freshest trail that was laid from the same start', () => {
  expect(idsOf(likelyPartners(dog, runners))).toEqual(['today', 'last week', 'untimed']);
});

test('a trail that was worked or shares a training comes first', () => {
  expect(likelyPartners({ ...dog, partnerTrackId: 'last week' }, runners)[0].id).toBe('last week');
  expect(likelyPartners(dog, runners, ['elsewhere'])[0].id).toBe('elsewhere');
});

test('a trail has no age without times, or if the dog went first', () => {
  expect(runners.map((runner) => trailAgeS(runner, dog))).toEqual([null, 171 * 3_600, 7_200, null, 3_600]);
});
