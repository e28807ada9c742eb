import { chunk, range, sumBy } from 'es-toolkit';
import type { Entry } from 'pmtiles';
import { Refusal } from '../../refusal';
import { MAP_PART_BYTES, MAX_AREA_BYTES, MAX_MAP_TILES, type AreaChoice } from '../offline-area';
import type { Archive } from './archive';
import { HEAD_BYTES, writeArchiveIndex } from './archive-index';
import { tileSetOf } from './facts';
import { countTiles, idRangesOf, overlapOf, tilesCovering } from './tile-grid';

const READS_AT_ONCE = 8;

/** `length` bytes from `from` in the source's tile data lie at `at` in the cut file. */
type Span = { from: number; at: number; length: number };

const tooLarge = () =>
  new Refusal('area_too_large_to_download', 'A download may hold at most 1 GB and a million tiles.');
const nothingThere = () =>
  new Refusal('area_outside_map', 'The map has nothing in this area at these zoom levels.');

export type Cut = Awaited<ReturnType<typeof cutArea>>;

/** An area as a PMTiles file that is never written out: its size comes from the index alone, its parts on demand. */
export async function cutArea(archive: Archive, choice: Omit<AreaChoice, 'sourceId'>) {
  const bbox = overlapOf(choice.bbox, archive.facts.bbox);
  const minZoom = Math.max(choice.minZoom, archive.facts.minZoom);
  const maxZoom = Math.min(choice.maxZoom, archive.facts.maxZoom);
  if (!bbox || minZoom > maxZoom) throw nothingThere();
  const boxes = range(minZoom, maxZoom + 1).map((zoom) => tilesCovering(bbox, zoom));
  if (sumBy(boxes, countTiles) > MAX_MAP_TILES) throw tooLarge();

  const { entries, spans, dataLength } = await layOutTiles(archive, boxes.flatMap(idRangesOf));
  if (entries.length === 0) throw nothingThere();
  const facts = { ...archive.facts, bbox, minZoom, maxZoom };
  const { head, tail } = writeArchiveIndex(entries, dataLength, facts);
  const sizeBytes = head.length + dataLength + tail.length;
  if (sizeBytes > MAX_AREA_BYTES) throw tooLarge();

  /** Null beyond the end. */
  async function readPart(index: number) {
    const start = index * MAP_PART_BYTES;
    const end = Math.min(start + MAP_PART_BYTES, sizeBytes);
    if (start >= end) return null;
    const part = new Uint8Array(end - start);
    const tailAt = sizeBytes - tail.length;
    if (index === 0) part.set(head);
    if (end > tailAt)
      part.set(tail.subarray(Math.max(0, start - tailAt), end - tailAt), Math.max(0, tailAt - start));

    const copy = async ({ from, at, length }: Span) => {
      const [first, last] = [Math.max(at, start), Math.min(at + length, end)];
      part.set(await archive.readTileData(from + first - at, last - first), first - start);
    };
    const within = spans.filter(({ at, length }) => at < end && at + length > start);
    for (const group of chunk(within, READS_AT_ONCE)) await Promise.all(group.map(copy));
    return part;
  }

  return { sizeBytes, tiles: tileSetOf(facts), readPart };
}

async function layOutTiles(archive: Archive, ranges: Parameters<Archive['eachEntry']>[0]) {
  const entries: Entry[] = [];
  const spans: Span[] = [];
  // Tiles that share their bytes in the source, like open sea, share them in the cut too.
  const moved = new Map<number, number>();
  let dataLength = 0;
  await archive.eachEntry(ranges, (entry) => {
    const { offset, length } = entry;
    if (!moved.has(offset)) {
      const last = spans.at(-1);
      if (last && last.from + last.length === offset) last.length += length;
      else spans.push({ from: offset, at: HEAD_BYTES + dataLength, length });
      moved.set(offset, dataLength);
      dataLength += length;
      if (dataLength > MAX_AREA_BYTES) throw tooLarge();
    }
    entry.offset = moved.get(offset)!;
    entries.push(entry);
  });
  return { entries: entries.sort((one, other) => one.tileId - other.tileId), spans, dataLength };
}
