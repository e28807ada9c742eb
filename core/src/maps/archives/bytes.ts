import { gunzipSync } from 'fflate';
import { Refusal } from '../../refusal';
import { MAX_MAP_TILES } from '../offline-area';

const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;

/** Gives fewer bytes than asked for at the end of the file. `spare` is an earlier result, whose memory it may take over. */
export type ReadBytes = (offset: number, length: number, spare?: Uint8Array) => Promise<Uint8Array>;
export type ByteSource = { size: number; read: ReadBytes };

export const damagedMap = () => new Refusal('map_damaged', 'The map file is damaged or incomplete.');
export const unknownMap = () => new Refusal('map_unknown', 'The file is neither PMTiles 3 nor MBTiles.');
export const emptyMap = () => new Refusal('map_empty', 'The map file holds no tiles.');
export const unsupportedTiles = () =>
  new Refusal('map_tiles_unsupported', 'Tiles must be MVT, PNG, JPEG or WebP, plain or packed with gzip.');
export const tooManyTiles = () =>
  new Refusal('map_too_many_tiles', 'The map has too many tiles.', { details: { limit: MAX_MAP_TILES } });

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const startsWith = (bytes: Uint8Array, mark: string) =>
  [...mark].every((character, index) => bytes[index] === character.charCodeAt(0));

export const isGzip = (bytes: Uint8Array) => startsWith(bytes, '\x1f\x8b');

export function gunzip(packed: Uint8Array): Uint8Array {
  // The last four bytes give the unpacked size, and fflate sets aside that much unseen.
  const size = packed.length >= 18 ? viewOf(packed).getUint32(packed.length - 4, true) : Infinity;
  if (size > MAX_UNPACKED_BYTES) throw damagedMap();
  const bytes = gunzipSync(packed);
  if (bytes.length !== size) throw damagedMap();
  return bytes;
}

/** Whatever a parser trips over is the file's fault. Failures to read or write pass as they are. */
export async function blamingTheFile<Result>(
  parse: (outside: <Value>(work: Promise<Value>) => Promise<Value>) => Promise<Result>,
): Promise<Result> {
  const passing = new Set<unknown>();
  try {
    return await parse((work) =>
      work.catch((error: unknown) => {
        passing.add(error);
        throw error;
      }),
    );
  } catch (error) {
    throw error instanceof Refusal || passing.has(error) ? error : damagedMap();
  }
}
