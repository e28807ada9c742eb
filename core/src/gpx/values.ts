import { decode } from 'saxen';

const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ANY_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Receivers without a fix write dates from before GPS existed. */
const FIRST_TIME = Date.UTC(1980, 0, 7);
const LAST_TIME = Date.UTC(2200, 0, 1);
const LAST_CODE_POINT = 0x10ffff;

/** Epoch milliseconds, or null. A time without a zone is UTC, as GPX prescribes. */
export function readTime(text: string): number | null {
  const time = Date.parse(UTC_TIME.test(text) ? text : standardTime(text));
  return time >= FIRST_TIME && time < LAST_TIME ? time : null;
}

/** Engines agree on one spelling only. */
function standardTime(text: string): string {
  const [, day, minute, second = '00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
    ANY_TIME.exec(text.trim()) ?? [];
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  return day ? `${day}T${minute}:${second}.${milliseconds}${zoneHours}:${zoneMinutes}` : '';
}

/** A number within the limits, or null. Some programs write the decimal comma of their locale. */
export function readNumber(text: string | undefined, min: number, max: number): number | null {
  if (text === undefined) return null;
  const value = Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
  return value >= min && value <= max ? value : null;
}

export function readText(markup: string): string | null {
  const text = markup.replace(/&(?:#(x?[\da-f]+)|\w+);/gi, (reference, digits?: string) => {
    // saxen's decoder cuts characters beyond 16 bits, such as emoji, in half.
    const codePoint = Number(`0${digits}`);
    return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : decode(reference);
  });
  const oneLine = text.replace(/[\t\r\n\u00a0]\s*/g, ' ');
  return oneLine.trim().normalize() || null;
}
