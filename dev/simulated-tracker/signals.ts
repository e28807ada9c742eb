import { METRES_PER_SECOND_PER_KNOT, nmeaChecksum, type Fix } from '@bringsel/core';

// What a tracker would send for a fix.

function degreesAndMinutes(value: number, digits: number, sides: string) {
  const minutes = Math.round(Math.abs(value) * 60e5) / 1e5;
  const whole = String(Math.floor(minutes / 60)).padStart(digits, '0');
  return `${whole}${(minutes % 60).toFixed(5).padStart(8, '0')},${sides[value < 0 ? 1 : 0]}`;
}

export const nmeaSentence = (content: string) => `$${content}*${nmeaChecksum(content)}\r\n`;

export function nmeaFor({ lat, lon, t, ele, speed }: Fix): string {
  const [year, month, day, ...clock] = new Date(t).toISOString().slice(2, -1).split(/[-T:]/);
  const position = `${degreesAndMinutes(lat, 2, 'NS')},${degreesAndMinutes(lon, 3, 'EW')}`;
  const knots = ((speed ?? 0) / METRES_PER_SECOND_PER_KNOT).toFixed(2);
  return (
    nmeaSentence(`GNRMC,${clock.join('')},A,${position},${knots},,${day}${month}${year},,,A`) +
    nmeaSentence(`GNGGA,${clock.join('')},${position},1,11,0.9,${ele?.toFixed(1) ?? ''},M,47.9,M,,`)
  );
}

export const bytesOf = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

/** A Location and Speed record with speed, position, a good status and the time. */
export function locationAndSpeedFor({ lat, lon, t, speed }: Fix): Uint8Array {
  const bytes = new Uint8Array(19);
  const view = new DataView(bytes.buffer);
  const [year, ...monthToSecond] = new Date(t).toISOString().slice(0, 19).split(/[-T:]/).map(Number);
  view.setUint16(0, 0b1100_0101, true);
  view.setUint16(2, Math.round((speed ?? 0) * 100), true);
  view.setInt32(4, Math.round(lat * 1e7), true);
  view.setInt32(8, Math.round(lon * 1e7), true);
  view.setUint16(12, year!, true);
  bytes.set(monthToSecond, 14);
  return bytes;
}
