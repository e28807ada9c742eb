import dayjs from 'dayjs';
import { dayOf } from '../format';
import { dayAfter, type CalendarEvent } from './calendar-event';

const MAX_LINE_BYTES = 75;

const utcStamp = (when: number | string) =>
  dayjs(when)
    .toISOString()
    .replace(/[-:]|\.\d+/g, '');
const dateValue = (day: string) => `VALUE=DATE:${day.replaceAll('-', '')}`;

const escaped = (text: string) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

/** A long line goes on in the next after a space, and never breaks inside a character. */
function folded(line: string) {
  const encoder = new TextEncoder();
  let text = '';
  let bytesInLine = 0;
  for (const character of line) {
    const bytes = encoder.encode(character).length;
    if (bytesInLine + bytes > MAX_LINE_BYTES) {
      text += '\r\n ';
      bytesInLine = 1;
    }
    text += character;
    bytesInLine += bytes;
  }
  return `${text}\r\n`;
}

/** One event as an iCalendar file (RFC 5545). */
export function writeIcs(
  { id, title, start, end, allDay, notes, location }: CalendarEvent & { id: string },
  now: number,
) {
  const span = allDay
    ? [`DTSTART;${dateValue(dayOf(start))}`, `DTEND;${dateValue(dayAfter(end))}`]
    : [`DTSTART:${utcStamp(start)}`, `DTEND:${utcStamp(end)}`];
  const texts = Object.entries({
    UID: `${id}@bringsel`,
    SUMMARY: title,
    LOCATION: location,
    DESCRIPTION: notes,
  });
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Bringsel//EN',
    'BEGIN:VEVENT',
    `DTSTAMP:${utcStamp(now)}`,
    ...span,
    ...texts.flatMap(([name, text]) => (text ? `${name}:${escaped(text)}` : [])),
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map(folded)
    .join('');
}
