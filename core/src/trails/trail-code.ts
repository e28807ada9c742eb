import { chunk, range } from 'es-toolkit';
import { NIL, v5 } from 'uuid';
import type { TrackPoint } from '../geo';
import { Refusal } from '../refusal';
import { fromBase45, toBase45 } from './base45';
import type { HandedTrail } from './hand-over';
import { simplifyLine } from './simplify';
import { trailFromBytes, trailToBytes } from './trail-bytes';
import { filledSegments, usableSegments } from './usable-segments';

const CODE = /^BRINGSEL:1:([\dA-F]{8}):([1-9]\d?)\/([1-9]\d?):(.{1,780})$/;
const LATER_VERSION = /^BRINGSEL:(?!1:)\d+:/;

/** Makes a code of 89 modules a side, which a phone reads off another's screen. */
const PART_LENGTH = 780;
const MAX_PARTS = 60;

/** With the rounding of positions, this stays under 2 m. */
const TOLERANCE_M = 1.5;
const TOLERANCE_MS = 3_000;

const digestOf = (bytes: Uint8Array) => v5(bytes, NIL);
const checksumOf = (bytes: Uint8Array) => digestOf(bytes).slice(0, 8).toUpperCase();
const damaged = () => new Refusal('trail_code_damaged', 'The trail code is damaged.');

/** Time counts as a third direction, so that a wait on a straight path survives. */
function thinOut(segment: readonly TrackPoint[]) {
  let lastTime = segment.find(({ t }) => t !== null)?.t ?? 0;
  return simplifyLine(
    segment,
    TOLERANCE_M,
    ({ t }) => ((lastTime = t ?? lastTime) * TOLERANCE_M) / TOLERANCE_MS,
  );
}

/** The text of each QR code that it takes to carry the trail. */
export function writeTrailCodes(trail: HandedTrail): string[] {
  const bytes = trailToBytes({
    ...trail,
    segments: filledSegments(usableSegments(trail.segments)).map(thinOut),
  });
  if (bytes.length * 1.5 > MAX_PARTS * PART_LENGTH) {
    throw new Refusal('trail_too_long', 'The trail is too long for QR codes.');
  }
  const parts = chunk([...toBase45(bytes)], PART_LENGTH);
  const checksum = checksumOf(bytes);
  return parts.map((part, index) => `BRINGSEL:1:${checksum}:${index + 1}/${parts.length}:${part.join('')}`);
}

/** `digest` is a UUID, the same each time that the same codes are read. */
export type ScannedTrail = HandedTrail & { digest: string };
export type ScanProgress = { read: number; total: number; trail: ScannedTrail | null };

/** Gathers a trail's codes in any order. A code of another trail starts afresh. */
export class TrailCodeReader {
  private checksum = '';
  private readonly parts = new Map<number, string>();

  add(code: string): ScanProgress {
    const [, checksum, number, count, part] = CODE.exec(code) ?? [];
    if (!checksum || !part) {
      throw LATER_VERSION.test(code)
        ? new Refusal('trail_code_newer', 'The code comes from a newer version of Bringsel.')
        : new Refusal('not_a_trail_code', 'This QR code holds no Bringsel trail.');
    }
    if (checksum !== this.checksum) this.parts.clear();
    this.checksum = checksum;
    this.parts.set(Number(number), part);

    const total = Number(count);
    const inOrder = range(total).flatMap((index) => this.parts.get(index + 1) ?? []);
    const trail = inOrder.length === total ? this.unpack(inOrder.join('')) : null;
    return { read: inOrder.length, total, trail };
  }

  private unpack(text: string): ScannedTrail {
    this.parts.clear();
    const bytes = fromBase45(text);
    if (checksumOf(bytes) !== this.checksum) throw damaged();
    try {
      return { ...trailFromBytes(bytes), digest: digestOf(bytes) };
    } catch {
      throw damaged();
    }
  }
}
