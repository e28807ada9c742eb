import { Compression, TileType, type Entry } from 'pmtiles';
import { MAP_PART_BYTES, MAX_MAP_TILES } from '../offline-area';
import { openArchive, type Archive } from './archive';
import { HEAD_BYTES, writeArchiveIndex } from './archive-index';
import {
  blamingTheFile,
  damagedMap,
  emptyMap,
  isGzip,
  startsWith,
  tooManyTiles,
  type ByteSource,
} from './bytes';
import { tileSetOf } from './facts';
import { copyMbtiles, inspectTile } from './mbtiles';
import { SQLITE_MARK } from './sqlite-file';

const TILES_TO_INSPECT = 32;

/** Parts come in order, and the first once more at the end. The bytes are reused after it resolves. */
export type WritePart = (index: number, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

function partWriter(writePart: WritePart) {
  const first = new Uint8Array(MAP_PART_BYTES);
  const later = new Uint8Array(MAP_PART_BYTES);
  let size = HEAD_BYTES;

  async function append(bytes: Uint8Array) {
    for (let taken = 0; taken < bytes.length;) {
      const [index, filled] = [Math.floor(size / MAP_PART_BYTES), size % MAP_PART_BYTES];
      const part = index === 0 ? first : later;
      const piece = bytes.subarray(taken, taken + MAP_PART_BYTES - filled);
      part.set(piece, filled);
      taken += piece.length;
      size += piece.length;
      if (size % MAP_PART_BYTES === 0) await writePart(index, part);
    }
  }

  return {
    append,
    dataLength: () => size - HEAD_BYTES,
    async finish({ head, tail }: { head: Uint8Array; tail: Uint8Array }) {
      await append(tail);
      const [last, rest] = [Math.floor(size / MAP_PART_BYTES), size % MAP_PART_BYTES];
      if (last > 0 && rest > 0) await writePart(last, later.subarray(0, rest));
      first.set(head);
      await writePart(0, first.subarray(0, size));
    },
  };
}

async function listEntries(archive: Archive, fileSize: number) {
  if (archive.tileDataEnd > fileSize) throw damagedMap();
  const entries: Entry[] = [];
  await archive.eachEntry([[0, Infinity]], (entry) => {
    if (archive.tileDataStart + entry.offset + entry.length > archive.tileDataEnd) throw damagedMap();
    if (entries.push(entry) > MAX_MAP_TILES) throw tooManyTiles();
  });
  if (entries.length === 0) throw emptyMap();
  return entries;
}

async function copyPmtiles({ read, size }: ByteSource, append: (bytes: Uint8Array) => Promise<void>) {
  const archive = await openArchive(read);
  tileSetOf(archive.facts);
  const entries = await listEntries(archive, size);
  const length = archive.tileDataEnd - archive.tileDataStart;
  let piece: Uint8Array | undefined;
  for (let offset = 0; offset < length; offset += MAP_PART_BYTES) {
    piece = await archive.readTileData(offset, Math.min(MAP_PART_BYTES, length - offset), piece);
    await append(piece);
  }
  return { entries, facts: archive.facts };
}

/** Rewrites a PMTiles or MBTiles file as the PMTiles that the app stores. A `Refusal` names what is wrong with it. */
export const convertMapFile = ({ read, size }: ByteSource, writePart: WritePart) =>
  blamingTheFile(async (outside) => {
    const source: ByteSource = { size, read: (...range) => outside(read(...range)) };
    const writer = partWriter((index, bytes) => outside(writePart(index, bytes)));
    const copy = startsWith(await source.read(0, SQLITE_MARK.length), SQLITE_MARK)
      ? copyMbtiles
      : copyPmtiles;
    const { entries, facts } = await copy(source, writer.append);
    entries.sort((one, other) => one.tileId - other.tileId);
    await writer.finish(writeArchiveIndex(entries, writer.dataLength(), facts));
  });

/** Reads a stored map's whole index and a spread of its tiles before MapLibre, which a broken file can crash, gets it. */
export const checkStoredMap = ({ read, size }: ByteSource) =>
  blamingTheFile(async (outside) => {
    const archive = await openArchive((offset, length) => outside(read(offset, length)));
    const tiles = tileSetOf(archive.facts);
    const entries = await listEntries(archive, size);
    const step = Math.ceil(entries.length / TILES_TO_INSPECT);
    for (let index = entries.length - 1; index >= 0; index -= step) {
      const tile = await archive.readTileData(entries[index]!.offset, entries[index]!.length);
      const isPackedAsSaid = isGzip(tile) === (archive.facts.tileCompression === Compression.Gzip);
      if (!isPackedAsSaid || inspectTile(tile).tileType === TileType.Unknown) throw damagedMap();
    }
    return tiles;
  });
