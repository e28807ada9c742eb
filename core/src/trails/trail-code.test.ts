import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { NIL, v5 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { fieldDataPath, fieldDataRows, hasFieldData } from '../../test/field-data';
import { bruteForceDistanceM, lineThrough, MORNING, pointAt } from '../../test/ground';
import { haversineM, positionAt, readGpx, trackDistanceM, TrailCodeReader, writeTrailCodes } from '..';
import { fromBase45, toBase45 } from './base45';

const trailOf = (segments, fields = {}) => ({
  name: 'Zur Hütte 🐕',
  from: 'Elif Şahin',
  blind: true,
  waypoints: [],
  segments,
  ...fields,
});
const zigzag = (corners) => [
  lineThrough(
    range(corners).map((corner) => [(corner % 2) * 20, corner * 10]),
    MORNING,
  ),
];
const refusal = (code) => expect.objectContaining({ code });

function scan(codes) {
  const reader = new TrailCodeReader();
  return codes.map((code) => reader.add(code)).at(-1);
}

const handOver = (segments) => scan(writeTrailCodes(trailOf(segments))).trail.segments;

function expectFaithful(copy, original) {
  expect(copy).toHaveLength(original.length);
  for (const point of original.flat()) expect(bruteForceDistanceM(point, copy)).toBeLessThan(2);
  for (const end of [0, -1])
    expect(Math.abs(copy.at(end).at(end).t - original.at(end).at(end).t)).toBeLessThanOrEqual(500);
}

test('carries the name, the sender, the blind flag and the articles', () => {
  const article = { lat: 49.4871, lon: 8.466, t: MORNING + 11_000, mark: 'article', name: null };
  const { segments, ...rest } = trailOf(zigzag(5), {
    waypoints: [article, { ...article, t: null, mark: null, name: 'Gate' }],
  });
  const codes = writeTrailCodes({ segments, ...rest });
  expect(codes).toEqual([expect.stringMatching(/^[\dA-Z $%*+./:-]+$/)]);
  expect(scan(codes).trail).toMatchObject(rest);
});

test('any walk arrives true to 2 m, with its pauses and times', () => {
  const stride = fc.integer({ min: -20, max: 50 }).map((tenths) => tenths / 10);
  const walk = fc
    .array(fc.tuple(stride, stride), { minLength: 1, maxLength: 400, size: 'max' })
    .map((strides) => {
      let [east, north] = [0, 0];
      return lineThrough(
        strides.map((step) => [(east += step[0]), (north += step[1])]),
        MORNING + 400,
      );
    });
  fc.assert(
    fc.property(fc.array(walk, { minLength: 1, maxLength: 3 }), (segments) =>
      expectFaithful(handOver(segments), segments),
    ),
    { seed: 5, numRuns: 30 },
  );
});

test('a wait on a straight path survives', () => {
  const walk = range(200).map((metre) =>
    pointAt(0, metre, { t: MORNING + (metre + (metre > 100 ? 600 : 0)) * 1000 }),
  );
  const copy = handOver([walk]);
  expect(copy[0]).toHaveLength(4);
  for (const point of walk) expect(haversineM(positionAt(copy, point.t), point)).toBeLessThan(2);
});

test('a trail without times gains none, and a bad fix adds no distance', () => {
  const copy = handOver([[pointAt(0, 0), pointAt(400, 50, { acc: 300 }), pointAt(0, 100)]]);
  expect(copy[0].map(({ t }) => t)).toEqual([null, null]);
  expect(trackDistanceM(copy)).toBeCloseTo(100, 0);
});

test("a long trail takes several codes, read in any order and after another trail's", () => {
  const codes = writeTrailCodes(trailOf(zigzag(400)));
  const [stray] = writeTrailCodes(trailOf(zigzag(401)));
  expect(scan([stray, codes[2], codes[1], codes[2]])).toEqual({ read: 2, total: 3, trail: null });
  expectFaithful(scan([stray, codes[2], codes[1], codes[0]]).trail.segments, zigzag(400));
});

test('refuses what no phone would scan in a minute', () => {
  expect(() => writeTrailCodes(trailOf(zigzag(11_000)))).toThrow(refusal('trail_too_long'));
});

test('says what is wrong with a code', () => {
  const [code] = writeTrailCodes(trailOf(zigzag(5)));
  expect(() => scan(['https://example.org/menu'])).toThrow(refusal('not_a_trail_code'));
  expect(() => scan([code.replace(':1:', ':2:')])).toThrow(refusal('trail_code_newer'));
  expect(() => scan([code.slice(0, -3)])).toThrow(refusal('trail_code_damaged'));
});

test('wrong bytes under a right checksum give a valid trail or a refusal', () => {
  const whole = fromBase45(writeTrailCodes(trailOf(zigzag(9)))[0].split('1/1:')[1]);
  fc.assert(
    fc.property(
      fc.nat(whole.length),
      fc.uint8Array({ maxLength: 12 }),
      fc.nat(20),
      (offset, inserted, dropped) => {
        const bytes = Uint8Array.from([...whole].toSpliced(offset, dropped, ...inserted));
        const code = `BRINGSEL:1:${v5(bytes, NIL).slice(0, 8).toUpperCase()}:1/1:${toBase45(bytes)}`;
        try {
          expect(trackDistanceM(scan([code]).trail.segments)).toBeGreaterThanOrEqual(0);
        } catch (error) {
          expect(error).toEqual(refusal('trail_code_damaged'));
        }
      },
    ),
    { seed: 9, numRuns: 1_000 },
  );
});

test.each([
  ['AB', 'BB8'],
  ['Hello!!', '%69 VD92EX0'],
  ['base-45', 'UJCLQE7W581'],
])('%s is %s, as in RFC 9285', (plain, coded) => {
  expect(toBase45(Buffer.from(plain))).toBe(coded);
  expect(Buffer.from(fromBase45(coded)).toString()).toBe(plain);
});

describe.skipIf(!hasFieldData)('real trails', () => {
  test.each(fieldDataRows('trails/expected.json'))('$file arrives true to 2 m', async ({ file }) => {
    const [{ segments }] = (await readGpx(readFileSync(fieldDataPath(`trails/${file}`)))).tracks;
    expectFaithful(handOver(segments), segments);
  });
});
