import { isRealPosition, type Fix } from '../tracks/fix';
import { timeOfDay, utcDay } from './calendar';

/** Each field's size, in the order of the flag bits that announce them. */
const FIELD_BYTES = { speed: 2, distance: 3, position: 8, elevation: 3, heading: 2, rollingTime: 1, utc: 7 };
const STATUS_SHIFT = 7;
const POSITION_OK = 1;

function readUtc(view: DataView, at: number): number | null {
  const byte = (index: number) => view.getUint8(at + index);
  const day = utcDay(view.getUint16(at, true), byte(2), byte(3));
  const time = timeOfDay(byte(4), byte(5), byte(6));
  return day === null || time === null ? null : day + time;
}

/** Reads one notification of Bluetooth's Location and Speed characteristic. Null unless it holds a measured position. */
export function readLocationAndSpeed(bytes: Uint8Array, now: number): Fix | null {
  if (bytes.length < 2) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const flags = view.getUint16(0, true);
  const offsets: Record<string, number | undefined> = {};
  let length = 2;
  Object.entries(FIELD_BYTES).forEach(([name, size], bit) => {
    if (!(flags & (1 << bit))) return;
    offsets[name] = length;
    length += size;
  });

  const { speed, position, elevation, utc } = offsets;
  if (!position || bytes.length < length || ((flags >> STATUS_SHIFT) & 3) !== POSITION_OK) return null;
  const fix = {
    lat: view.getInt32(position, true) / 1e7,
    lon: view.getInt32(position + 4, true) / 1e7,
    ele: elevation ? (view.getUint16(elevation, true) + view.getInt8(elevation + 2) * 2 ** 16) / 100 : null,
    speed: speed ? view.getUint16(speed, true) / 100 : null,
    t: (utc ? readUtc(view, utc) : null) ?? now,
    acc: null,
  };
  return isRealPosition(fix) ? fix : null;
}
