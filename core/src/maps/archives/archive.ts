import { chunk } from 'es-toolkit';
import { Compression, PMTiles, ResolvedValueCache, zxyToTileId, type Entry } from 'pmtiles';
import {
  damagedMap,
  gunzip,
  isGzip,
  startsWith,
  unknownMap,
  unsupportedTiles,
  type ReadBytes,
} from './bytes';
import { readMetadata, type ArchiveFacts } from './facts';
import type { IdRange } from './tile-grid';

export { tileSetOf, type ArchiveFacts } from './facts';

export const PMTILES_MARK = 'PMTiles\x03';
const MAX_DIRECTORY_DEPTH = 3;
const CACHED_DIRECTORIES = 64;
const LEAVES_AT_ONCE = 8;

const toArrayBuffer = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;

async function unpack(packed: ArrayBuffer, compression: Compression) {
  if (compression > Compression.Gzip) throw unsupportedTiles();
  return compression === Compression.Gzip ? toArrayBuffer(gunzip(new Uint8Array(packed))) : packed;
}

/** The index of the first range that ends after the id. */
function rangeAfter(ranges: IdRange[], id: number) {
  let [low, high] = [0, ranges.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranges[middle]![1] > id) high = middle;
    else low = middle + 1;
  }
  return low;
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;

/** A PMTiles file, of which only the parts in use are read. */
export async function openArchive(read: ReadBytes) {
  if (!startsWith(await read(0, PMTILES_MARK.length), PMTILES_MARK)) throw unknownMap();
  const source = {
    getKey: () => 'archive',
    getBytes: async (offset: number, length: number) => ({ data: toArrayBuffer(await read(offset, length)) }),
  };
  const cache = new ResolvedValueCache(CACHED_DIRECTORIES, true, unpack);
  const header = await cache.getHeader(source);
  const metadata =
    header.jsonMetadataLength > 0 ? await new PMTiles(source, cache, unpack).getMetadata() : {};
  const { tileType, minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = header;
  // Some tools leave the packing unstated or state it wrongly, and MapLibre on phones believes the header.
  const packing = isGzip(await read(header.tileDataOffset, 2)) ? Compression.Gzip : Compression.None;
  const tileCompression = header.tileCompression > Compression.Gzip ? header.tileCompression : packing;
  const facts: ArchiveFacts = {
    ...readMetadata(metadata),
    ...{ tileType, tileCompression, minZoom, maxZoom },
    bbox: [Math.max(minLon, -180), minLat, Math.min(maxLon, 180), maxLat],
  };
  const directoryAt = (offset: number, length: number) => cache.getDirectory(source, offset, length, header);

  /** Visits the runs of tiles within the sorted ranges, in order, without reading a tile. */
  async function eachEntry(ranges: IdRange[], visit: (entry: Entry) => void) {
    async function walk(directory: Entry[], end: number, depth: number) {
      if (depth > MAX_DIRECTORY_DEPTH) throw damagedMap();
      const leaves: (Entry & { end: number })[] = [];
      directory.forEach((entry, index) => {
        const until =
          entry.runLength > 0 ? entry.tileId + entry.runLength : (directory[index + 1]?.tileId ?? end);
        for (let at = rangeAfter(ranges, entry.tileId); at < ranges.length && ranges[at]![0] < until; at++) {
          if (entry.runLength === 0) return void leaves.push({ ...entry, end: until });
          const tileId = Math.max(entry.tileId, ranges[at]![0]);
          const runLength = Math.min(until, ranges[at]![1]) - tileId;
          visit({ tileId, offset: entry.offset, length: entry.length, runLength });
        }
      });
      for (const group of chunk(leaves, LEAVES_AT_ONCE)) {
        const loaded = await Promise.all(
          group.map(({ offset, length }) => directoryAt(header.leafDirectoryOffset + offset, length)),
        );
        for (const [index, leaf] of loaded.entries()) await walk(leaf, group[index]!.end, depth + 1);
      }
    }
    await walk(await directoryAt(header.rootDirectoryOffset, header.rootDirectoryLength), Infinity, 0);
  }

  async function readTileData(offset: number, length: number, spare?: Uint8Array) {
    const bytes = await read(header.tileDataOffset + offset, length, spare);
    if (bytes.length !== length) throw damagedMap();
    return bytes;
  }

  /** The tile as it is stored, which may be gzipped. */
  async function readTile(zoom: number, x: number, y: number) {
    const id = zxyToTileId(zoom, x, y);
    const found: Entry[] = [];
    await eachEntry([[id, id + 1]], (entry) => found.push(entry));
    return found[0] ? readTileData(found[0].offset, found[0].length) : null;
  }

  const tileDataEnd = header.tileDataOffset + (header.tileDataLength ?? 0);
  return { facts, tileDataStart: header.tileDataOffset, tileDataEnd, eachEntry, readTileData, readTile };
}
