import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldDataPath, fieldDataRows } from '../../test/field-data';
import { MORNING, receiverFixes, zigzag } from '../../test/receiver';
import { isAccurate, trackDistanceM } from '../geo';
import { readGpx, writeGpx } from '../gpx';
import { trackSchema } from '../records';
import { decodeChunks, encodeChunks, MAX_CHUNK_POINTS, rewindChunk } from './chunk-codec';
import { packChunks, unpackChunks } from './chunk-packs';
import { countPoints, segmentsInWindow, trackFigures } from './figures';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  ele: fc.option(between(-500, 9_000)),
  t: fc.option(fc.integer({ min: 0, max: Date.UTC(2199, 0, 1) })),
  acc: fc.option(between(0, 5_000)),
});
const anySegments = fc.array(fc.array(anyPoint, { minLength: 1 }));
const stored = (segments) => decodeChunks(unpackChunks(packChunks(encodeChunks(segments))));
const point = (lat, fields = {}) => ({ lat, lon: 8, ele: null, t: null, acc: null, ...fields });

test('any track comes back to the centimetre, with its breaks and what it does not know', () => {
  const near = (value, digits) => (value === null ? null : expect.closeTo(value, digits));
  const property = fc.property(anySegments, (segments) => {
    const once = stored(segments);
    expect(once).toEqual(
      segments.map((segment) =>
        segment.map(({ lat, lon, ele, t, acc }) => ({
          lat: near(lat, 6),
          lon: near(lon, 6),
          ele: near(ele, 0),
          t,
          acc: near(acc, 0),
        })),
      ),
    );
    expect(stored(once)).toEqual(once);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("any track's figures fit its record", () => {
  const figuresSchema = trackSchema.partial();
  const crumbs = Array.from({ length: 5_000 }, (_, index) => [
    point(Math.sin(index)),
    point(Math.cos(index), { lon: index % 7 }),
  ]);
  const property = fc.property(anySegments, (segments) => {
    expect(figuresSchema.safeParse(trackFigures(stored(segments))).error).toBeUndefined();
  });
  fc.assert(property, { seed: 2, numRuns: 300, examples: [[crumbs]] });
});

test('random bytes give points on Earth or a refusal', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 60 }), fc.boolean(), (bytes, packed) => {
    let points = [];
    try {
      points = decodeChunks(packed ? unpackChunks(bytes) : [bytes]).flat();
    } catch (error) {
      expect(error.code).toBe('damaged_points');
    }
    expect(points.filter(({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 5_000 });
});

test('a pack that was cut off is refused', () => {
  const pack = packChunks(encodeChunks([receiverFixes(zigzag(20))]));
  for (let length = 1; length < pack.length; length++)
    expect(() => unpackChunks(pack.slice(0, length))).toThrow();
});

test('a long segment spans chunks unbroken, in under 9 bytes a point', () => {
  const fixes = receiverFixes(zigzag(12_000));
  const chunks = encodeChunks([fixes]);
  expect(chunks).toHaveLength(Math.ceil(fixes.length / MAX_CHUNK_POINTS));
  expect(decodeChunks(chunks).map(({ length }) => length)).toEqual([fixes.length]);
  expect(packChunks(chunks).length / fixes.length).toBeLessThan(9);
});

test('a later chunk carries a segment on or starts a new one', () => {
  const chunks = [
    ...encodeChunks([[point(1)]]),
    ...encodeChunks([[point(2)], [point(3)]], { continues: true }),
    ...encodeChunks([[point(4)]]),
  ];
  expect(decodeChunks(chunks)).toEqual([[point(1), point(2)], [point(3)], [point(4)]]);
});

test('a rewind takes back the points from its time on, and the next chunk carries on from there', () => {
  const at = (t) => point(t, { t });
  const written = encodeChunks([[at(1), at(3)], [at(8)]]);
  const rewritten = encodeChunks([[at(2), at(3), at(5), at(8)]], { continues: true });
  expect(decodeChunks([...written, rewindChunk(3), ...rewritten])).toEqual([[1, 2, 3, 5, 8].map(at)]);
  expect(decodeChunks([...written, rewindChunk(0)])).toEqual([]);
});

test('rounding moves no point across the 50 m rule, and impossible values become unknown', () => {
  const [points] = stored([[49.99, 50, 50.01].map((acc) => point(1, { acc }))]);
  expect(points.map(isAccurate)).toEqual([true, true, false]);
  expect(stored([[point(1, { ele: NaN, t: -5, acc: -1 })]])).toEqual([[point(1)]]);
});

test('a pause adds neither time nor distance, and a window cuts by time', () => {
  const at = (lat, minute) => point(lat, { t: MORNING + minute * 60_000 });
  const segments = [
    [at(49, 0), at(49.001, 2)],
    [at(50, 60), at(50.001, 63)],
  ];
  expect(trackFigures(segments)).toMatchObject({
    durationS: 300,
    distanceM: expect.closeTo(222.4, 1),
    pointCount: 4,
  });
  expect(segmentsInWindow(segments, { from: MORNING + 1, to: at(0, 60).t })).toEqual([
    [at(49.001, 2)],
    [at(50, 60)],
  ]);
});

test.for(fieldDataRows('gpx/expected.json'))(
  '$file keeps count and distance through storing and export',
  async (row) => {
    const store = ({ tracks }) => tracks.map(({ name, segments }) => ({ name, segments: stored(segments) }));
    const imported = store(await readGpx(readFileSync(fieldDataPath(`gpx/${row.file}`), 'utf8')));
    const segments = imported.flatMap((track) => track.segments);
    expect(countPoints(segments)).toBe(row.points);
    expect(Math.abs(trackDistanceM(segments) - row.distanceM)).toBeLessThan(1);
    if (row.points === 0) return;
    const again = store(await readGpx(writeGpx({ tracks: imported, waypoints: [] }))).flatMap(
      (track) => track.segments,
    );
    expect([countPoints(again), trackDistanceM(again)]).toEqual([row.points, trackDistanceM(segments)]);
  },
);
