import { chunk, sumBy } from 'es-toolkit';
import { gzipSync, strToU8 } from 'fflate';
import { PbfWriter } from 'pbf';
import { Compression, type Entry } from 'pmtiles';
import { PMTILES_MARK } from './archive';
import { viewOf } from './bytes';
import type { ArchiveFacts } from './facts';

/** PMTiles wants its header and root directory within this many bytes. Our tile data begins right after. */
export const HEAD_BYTES = 16_384;
const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 4_096;

// Without a time stamp, every server writes the same bytes for the same area.
const pack = (bytes: Uint8Array) => gzipSync(bytes, { mtime: 0, level: 3 });

function packDirectory(entries: Entry[]) {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) writer.writeVarint(runLength);
  for (const { length } of entries) writer.writeVarint(length);
  entries.forEach(({ offset }, index) => {
    const previous = entries[index - 1];
    writer.writeVarint(previous && offset === previous.offset + previous.length ? 0 : offset + 1);
  });
  return pack(writer.finish());
}

function packDirectories(entries: Entry[]) {
  const groups = chunk(entries, ENTRIES_PER_LEAF);
  const leaves = groups.map(packDirectory);
  if (leaves.length === 1 && leaves[0]!.length <= HEAD_BYTES - HEADER_BYTES)
    return { root: leaves[0]!, leaves: [] };
  let end = 0;
  const pointers = leaves.map(({ length }, index) => {
    end += length;
    return { tileId: groups[index]![0]!.tileId, offset: end - length, length, runLength: 0 };
  });
  return { root: packDirectory(pointers), leaves };
}

/**
 * The two ends of a PMTiles file: `head`, then `dataLength` bytes of tiles, then `tail`. With the
 * directories at the end, tiles can be written as they come. Entries must be sorted by id.
 */
export function writeArchiveIndex(entries: Entry[], dataLength: number, facts: ArchiveFacts) {
  const { attribution, tileSize, layers, bbox, minZoom, maxZoom } = facts;
  const { root, leaves } = packDirectories(entries);
  // MapLibre on phones prefers bounds, zooms and addresses in the metadata to the header's, so it holds none.
  const vector_layers = layers.map((id) => ({ id, fields: {} }));
  const metadata = pack(strToU8(JSON.stringify({ attribution, tileSize, vector_layers })));

  const tail = new Uint8Array(metadata.length + sumBy(leaves, ({ length }) => length));
  let filled = 0;
  for (const section of [metadata, ...leaves]) {
    tail.set(section, filled);
    filled += section.length;
  }

  const head = new Uint8Array(HEAD_BYTES);
  const view = viewOf(head);
  const tailAt = HEAD_BYTES + dataLength;
  const counts = [
    [HEADER_BYTES, root.length],
    [tailAt, metadata.length],
    [tailAt + metadata.length, tail.length - metadata.length],
    [HEAD_BYTES, dataLength],
    [sumBy(entries, ({ runLength }) => runLength), entries.length],
  ];
  counts.flat().forEach((value, index) => view.setBigUint64(8 + 8 * index, BigInt(value), true));
  head.set(strToU8(PMTILES_MARK));
  head.set([Compression.Gzip, facts.tileCompression, facts.tileType, minZoom, maxZoom], 97);
  const setDegrees = (at: number, degrees: number) => view.setInt32(at, Math.round(degrees * 1e7), true);
  bbox.forEach((degrees, index) => setDegrees(102 + 4 * index, degrees));
  head[118] = minZoom;
  setDegrees(119, (bbox[0] + bbox[2]) / 2);
  setDegrees(123, (bbox[1] + bbox[3]) / 2);
  head.set(root, HEADER_BYTES);
  return { head, tail };
}
