import { expect, test } from 'vitest';
import { writeIcs } from './write-ics';

const event = {
  id: 'one',
  title: 'Night search',
  start: Date.parse('2027-03-27T22:00+01:00'),
  end: Date.parse('2027-03-28T04:00+02:00'),
};
const linesOf = (fields) =>
  writeIcs({ ...event, ...fields }, 0)
    .replaceAll('\r\n ', '')
    .split('\r\n');

test('times are written in UTC, so that a clock change moves nothing', () => {
  expect(linesOf({})).toEqual(expect.arrayContaining(['DTSTART:20270327T210000Z', 'DTEND:20270328T020000Z']));
});

test('a whole day ends where the next begins', () => {
  expect(linesOf({ allDay: true, start: '2027-12-31', end: '2027-12-31' })).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20271231', 'DTEND;VALUE=DATE:20280101']),
  );
});

test("users' text stays text", () => {
  const lines = linesOf({ notes: 'Lamp, vest; C:\\maps\r\nEND:VEVENT' });
  expect(lines).toContain(String.raw`DESCRIPTION:Lamp\, vest\; C:\\maps\nEND:VEVENT`);
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
});

test('long lines fold at 75 bytes, between characters', () => {
  const title = 'Flächensuche 🐕 '.repeat(20);
  for (const line of writeIcs({ ...event, title }, 0).split('\r\n')) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    expect(Buffer.from(line).toString()).toBe(line);
  }
  expect(linesOf({ title })).toContain(`SUMMARY:${title}`);
});
