import { expect, test } from 'vitest';
import { contactWith, readLog } from './team-contact';

const minutes = (count) => count * 60_000;
const NORTH = { id: 'north', memberIds: ['anna'], outSince: 0 };
const radio = (id, minute, fields = {}) => ({
  id,
  t: minutes(minute),
  kind: 'radio',
  assignmentId: 'north',
  lat: 49,
  lon: 8,
  ...fields,
});

const contactAt = (minute, { team = NORTH, entries = [] } = {}) =>
  contactWith(team, {
    log: readLog(entries),
    latestFixes: new Map([['anna', { lat: 50, lon: 9, t: minutes(10) }]]),
    silenceMin: 30,
    now: minutes(minute),
  });

test('a team is flagged thirty minutes after it was last heard, until it is back', () => {
  expect([contactAt(39).silent, contactAt(40).silent]).toEqual([false, true]);
  expect(contactAt(40, { team: { ...NORTH, outSince: minutes(20) } }).silent).toBe(false);
  expect(contactAt(40, { team: { ...NORTH, outSince: null } }).silent).toBe(false);
});

test("its radio report counts as contact, and a commander's note about it does not", () => {
  expect(contactAt(45, { entries: [radio('a', 20)] })).toMatchObject({
    silent: false,
    radioPosition: { lat: 49 },
  });
  expect(contactAt(45, { entries: [radio('a', 20, { kind: 'note', authorId: 'mira' })] }).silent).toBe(true);
  expect(contactAt(15, { entries: [radio('a', 5)] }).radioPosition).toBeUndefined();
});

test('a correction moves a radio position without making it newer', () => {
  const entries = [radio('a', 20), radio('b', 49, { correctsId: 'a', lat: 48 })];
  expect(contactAt(50, { entries })).toMatchObject({
    silent: true,
    radioPosition: { lat: 48, t: minutes(20) },
  });
});
