import fc from 'fast-check';
import { PMTiles, zxyToTileId } from 'pmtiles';
import { expect, test } from 'vitest';
import { namedTile, pmtilesFile, rasterIndex, sourceOf, tilesWithin } from '../../../test/map-files';
import { cutArea, idRangesOf, openArchive } from '.';

const REGION = { bbox: [7, 48, 10, 51], minZoom: 0, maxZoom: 14 };
const tileAt = (position) => namedTile(position, 30 + ((position[1] * 7 + position[2] * 13) % 500));
const archive = await openArchive(sourceOf(pmtilesFile(REGION, tileAt)).read);

async function wholeFile(cut) {
  const parts = [];
  for (let part; (part = await cut.readPart(parts.length));) parts.push(part);
  return new Uint8Array(Buffer.concat(parts));
}

const referenceReader = ({ buffer }) =>
  new PMTiles({
    getKey: () => 'cut',
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });

test.each([
  ['a few tiles', [8.4, 49.4, 8.5, 49.5]],
  ['several parts and leaf directories', [7.3, 48.4, 9.6, 50.5]],
])('a cut of %s has the announced size, and the PMTiles library finds exactly its tiles', async (_, bbox) => {
  const cut = await cutArea(archive, { bbox, minZoom: 3, maxZoom: 20 });
  const bytes = await wholeFile(cut);
  expect(bytes.length).toBe(cut.sizeBytes);

  const reader = referenceReader(bytes);
  const wanted = tilesWithin(bbox, 3, 14);
  expect(await reader.getHeader()).toMatchObject({
    minZoom: 3,
    maxZoom: 14,
    minLon: bbox[0],
    numAddressedTiles: wanted.length,
  });
  expect(await reader.getMetadata()).toEqual({ attribution: 'Test map', tileSize: 256, vector_layers: [] });
  for (const position of wanted) {
    expect(Buffer.from((await reader.getZxy(...position)).data).equals(tileAt(position))).toBe(true);
  }
  expect(await reader.getZxy(...tilesWithin([7.1, 48.1, 7.11, 48.11], 14, 14)[0])).toBeUndefined();
});

test('two cuts of one area are the same bytes, so any server can send any part', async () => {
  const choice = { bbox: [8, 49, 8.5, 49.5], minZoom: 0, maxZoom: 14 };
  const [one, other] = [await cutArea(archive, choice), await cutArea(archive, choice)];
  expect(Buffer.compare(await wholeFile(one), await wholeFile(other))).toBe(0);
});

test('an area beside the map or its zoom levels is refused', async () => {
  const outside = { code: 'area_outside_map' };
  await expect(cutArea(archive, { ...REGION, bbox: [20, 20, 21, 21] })).rejects.toMatchObject(outside);
  await expect(cutArea(archive, { ...REGION, minZoom: 15, maxZoom: 16 })).rejects.toMatchObject(outside);
});

test('an area over 1 GB is refused without reading a tile', async () => {
  const { head, tail, dataLength } = rasterIndex(REGION, () => 40_000);
  const tailAt = head.length + dataLength;
  const huge = await openArchive(async (offset, length) => {
    const isGzipMark = offset === head.length && length === 2;
    if (offset >= head.length && offset < tailAt && !isGzipMark) throw new Error('A tile was read.');
    return offset < tailAt
      ? head.subarray(offset, offset + length)
      : tail.subarray(offset - tailAt, offset - tailAt + length);
  });
  await expect(cutArea(huge, REGION)).rejects.toMatchObject({ code: 'area_too_large_to_download' });
  expect((await cutArea(huge, { ...REGION, maxZoom: 13 })).sizeBytes).toBeGreaterThan(3e8);
});

test('id ranges hold exactly the tiles of their box', () => {
  const span = fc.tuple(fc.nat(31), fc.nat(31)).map((ends) => ends.sort((one, other) => one - other));
  const check = fc.property(span, span, ([left, right], [top, bottom]) => {
    const expected = [];
    for (let x = left; x <= right; x++)
      for (let y = top; y <= bottom; y++) expected.push(zxyToTileId(5, x, y));
    const ids = idRangesOf({ zoom: 5, left, top, right, bottom }).flatMap(([start, end]) =>
      Array.from({ length: end - start }, (_, index) => start + index),
    );
    expect(ids).toEqual(expected.sort((one, other) => one - other));
  });
  fc.assert(check, { seed: 3 });
});
