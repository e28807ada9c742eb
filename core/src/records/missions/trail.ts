import { isAccurate, localPlane, type LocalPlane } from '../../geo';
import type { LiveFix } from './live-position';

/** A trail breaks where nothing was heard for this long, since nobody knows the way between. */
export const TRAIL_GAP_MS = 180_000;

const STRETCH_MS = TRAIL_GAP_MS / 3;
const TOLERANCE_M = 2;

export const PACKED_FIX_BYTES = 16;
const DEGREE_STEPS = 1e7;
const UNKNOWN = 255;
const LOW_TIME = 2 ** 32;

/** Every fix takes the same room, so that the database can append to a trail without reading it. */
export function packFixes(fixes: readonly LiveFix[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(fixes.length * PACKED_FIX_BYTES));
  fixes.forEach(({ t, lat, lon, acc, battery }, index) => {
    const start = index * PACKED_FIX_BYTES;
    view.setUint16(start, Math.floor(t / LOW_TIME));
    view.setUint32(start + 2, t % LOW_TIME);
    view.setInt32(start + 6, Math.round(lat * DEGREE_STEPS));
    view.setInt32(start + 10, Math.round(lon * DEGREE_STEPS));
    view.setUint8(start + 14, acc === null ? UNKNOWN : Math.min(Math.ceil(acc), UNKNOWN - 1));
    view.setUint8(start + 15, battery ?? UNKNOWN);
  });
  return new Uint8Array(view.buffer);
}

export function unpackFixes(bytes: Uint8Array): LiveFix[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const known = (value: number) => (value === UNKNOWN ? null : value);
  const fixes: LiveFix[] = [];
  for (let start = 0; start + PACKED_FIX_BYTES <= bytes.length; start += PACKED_FIX_BYTES) {
    fixes.push({
      t: view.getUint16(start) * LOW_TIME + view.getUint32(start + 2),
      lat: view.getInt32(start + 6) / DEGREE_STEPS,
      lon: view.getInt32(start + 10) / DEGREE_STEPS,
      acc: known(view.getUint8(start + 14)),
      battery: known(view.getUint8(start + 15)),
    });
  }
  return fixes;
}

/**
 * The fixes that a map needs, in order of time: the line to within two metres, its gaps, and the newest
 * fix however inaccurate it is.
 */
export function thinTrail(fixes: readonly LiveFix[]): LiveFix[] {
  const inOrder = [...fixes].sort((one, other) => one.t - other.t);
  const line = inOrder.filter((fix, index) => isAccurate(fix) && fix.t !== inOrder[index + 1]?.t);
  const kept = line.slice(0, 1);
  for (let from = 0, to = 1; to < line.length; to++) {
    if ((line[to + 1]?.t ?? Infinity) - line[from]!.t <= STRETCH_MS) continue;
    keepCorners(line, from, to, localPlane(line[from]!), kept);
    from = to;
  }
  const newest = inOrder.at(-1);
  return newest === kept.at(-1) ? kept : [...kept, newest!];
}

/** Douglas-Peucker. Adds what is needed after `from`, up to and including `to`. */
function keepCorners(line: LiveFix[], from: number, to: number, plane: LocalPlane, kept: LiveFix[]) {
  const startX = plane.x(line[from]!);
  const startY = plane.y(line[from]!);
  const chordX = plane.x(line[to]!) - startX;
  const chordY = plane.y(line[to]!) - startY;
  const chordSquared = chordX ** 2 + chordY ** 2 || 1;
  let corner = 0;
  let widestSquared = TOLERANCE_M ** 2;
  for (let index = from + 1; index < to; index++) {
    const x = plane.x(line[index]!) - startX;
    const y = plane.y(line[index]!) - startY;
    const along = Math.min(1, Math.max(0, (x * chordX + y * chordY) / chordSquared));
    const offSquared = (x - along * chordX) ** 2 + (y - along * chordY) ** 2;
    if (offSquared <= widestSquared) continue;
    corner = index;
    widestSquared = offSquared;
  }
  if (corner === 0) return void kept.push(line[to]!);
  keepCorners(line, from, corner, plane, kept);
  keepCorners(line, corner, to, plane, kept);
}
