import type { LatLon } from '../geo';
import { timeOfDay, utcDay } from './calendar';

export const METRES_PER_SECOND_PER_KNOT = 1852 / 3600;
/** A common receiver's error at a dilution of precision of 1. */
const METRES_PER_HDOP = 5;

/** What one sentence says of the fix at `time`. `at` is null where it says that there is no fix. */
export type NmeaSentence = {
  kind: string;
  time: number;
  at?: LatLon | null;
  day?: number | null;
  speed?: number | null;
  ele?: number | null;
  estimatedAcc?: number | null;
  measuredAcc?: number | null;
};

export const nmeaChecksum = (content: string) =>
  [...content]
    .reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0)
    .toString(16)
    .toUpperCase()
    .padStart(2, '0');

const amount = (text = '', unit = 1) => (/^\d{1,6}(\.\d*)?$/.test(text) ? Number(text) * unit : null);

const signedAmount = (text = '') => (text.startsWith('-') ? amount(text.slice(1), -1) : amount(text));

function degrees(text = '', side = '', [positive, negative]: string) {
  const [, whole, minutes] = /^(\d{1,3})([0-5]\d\.\d+)$/.exec(text) ?? [];
  if (!whole || (side !== positive && side !== negative)) return null;
  return (Number(whole) + Number(minutes) / 60) * (side === positive ? 1 : -1);
}

function position([lat, northSouth, lon, eastWest]: string[]): LatLon | null {
  const [north, east] = [degrees(lat, northSouth, 'NS'), degrees(lon, eastWest, 'EW')];
  return north === null || east === null ? null : { lat: north, lon: east };
}

const pairs = (text = '') => /^(\d\d)(\d\d)(\d\d(?:\.\d+)?)$/.exec(text)?.slice(1).map(Number);

const READERS: Record<string, (fields: string[]) => Partial<NmeaSentence>> = {
  RMC(fields) {
    const [day = 0, month = 0, year = 0] = pairs(fields[9]) ?? [];
    // The modes that are left out: estimated, manual, none and simulated.
    const isMeasured = fields[2] === 'A' && !/[EMNS]/.test(fields[12] ?? '');
    return {
      at: isMeasured ? position(fields.slice(3)) : null,
      speed: amount(fields[7], METRES_PER_SECOND_PER_KNOT),
      day: utcDay(2000 + year, month, day),
    };
  },
  GGA: (fields) => ({
    at: /^[1-59]$/.test(fields[6] ?? '') ? position(fields.slice(2)) : null,
    estimatedAcc: amount(fields[8], METRES_PER_HDOP),
    ele: signedAmount(fields[9]),
  }),
  GST(fields) {
    const [north, east] = [amount(fields[6]), amount(fields[7])];
    return { measuredAcc: north === null || east === null ? null : Math.hypot(north, east) };
  },
};

/** Reads what stands between `$` and the end of the checksum. Null if it is damaged or of no use. */
export function readNmeaSentence(text: string): NmeaSentence | null {
  const [content = '', checksum = ''] = text.split('*');
  const kind = /^[A-OQ-Z][A-Z](RMC|GGA|GST),/.exec(content)?.[1];
  if (!kind || checksum.toUpperCase() !== nmeaChecksum(content)) return null;
  const fields = content.split(',');
  const [hours = NaN, minutes = NaN, seconds = NaN] = pairs(fields[1]) ?? [];
  const time = timeOfDay(hours, minutes, seconds);
  return time === null ? null : { ...READERS[kind]!(fields), kind, time };
}
