import { readFileSync } from 'node:fs';
import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { fieldDataPath, fieldDataRows, hasFieldData } from '../../test/field-data';
import { localPlane, type LatLon } from '../geo';
import { readGpx } from '../gpx';
import { polygonAreaM2 } from '../planning';
import { measureCoverage, SearchedGround } from '.';

const plane = localPlane({ lat: 49.487, lon: 8.466 });
const walk = (...places: [x: number, y: number, acc?: number][]) =>
  places.map(([x, y, acc]) => ({ ...plane.toLatLon(x, y), ele: null, t: null, acc: acc ?? null }));
const square = walk([0, 0], [400, 0], [400, 400], [0, 400]);
const percentFor = (...segments: ReturnType<typeof walk>[]) =>
  measureCoverage(square, [segments], 50).coveredPercent;
const sizeOf = (polygons: LatLon[][][]) =>
  sumBy(polygons, ([outer, ...holes]) => polygonAreaM2(outer!) - sumBy(holes, (hole) => polygonAreaM2(hole)));

describe('coverage', () => {
  const crossing = walk([-100, 200], [500, 200]);

  it('is the strip along a track, counted once however often it was walked', () => {
    expect(percentFor()).toBe(0);
    expect(percentFor(crossing)).toBeCloseTo(12.5, 0);
    expect(percentFor(crossing, crossing)).toBe(percentFor(crossing));
  });

  it('counts a track outside the area as far as it reaches in', () => {
    expect(percentFor(walk([-5, -100], [-5, 500]))).toBeCloseTo(5, 0);
    expect(percentFor(walk([-30, -100], [-30, 500]))).toBe(0);
  });

  it('leaves out the jump between segments, and inaccurate points', () => {
    const twoDiscs = (2 * Math.PI * 25 ** 2 * 100) / 400 ** 2;
    expect(percentFor(walk([100, 200]), walk([300, 200]))).toBeCloseTo(twoDiscs, 1);
    expect(percentFor(walk([-100, 200], [200, 390, 80], [500, 200]))).toBe(percentFor(crossing));
  });

  it('follows a line to a stray fix far away', () => {
    expect(percentFor(walk([-5e6, 200], [5e6, 200]))).toBeCloseTo(12.5, 0);
  });

  it('refuses a sweep width that covers nothing', () => {
    expect(() => measureCoverage(square, [], 0)).toThrow(
      expect.objectContaining({ code: 'sweep_width_out_of_range' }),
    );
  });

  it('draws a loop as a ring, with one gap inside and one around it', () => {
    const ground = new SearchedGround(square, 50);
    ground.update([[walk([100, 100], [300, 100], [300, 300], [100, 300], [100, 100])]]);
    expect(ground.coveredShapes().map((rings) => rings.length)).toEqual([2]);
    expect(ground.gapShapes().map((rings) => rings.length)).toEqual([2, 1]);
    expect((100 * sizeOf(ground.coveredShapes())) / 400 ** 2).toBeCloseTo(ground.coveredPercent(), 0);
    expect((100 * sizeOf(ground.gapShapes())) / 400 ** 2).toBeCloseTo(100 - ground.coveredPercent(), 0);
  });

  it('grows with its tracks, and starts over when one is cut or filled in', () => {
    const wave = walk(
      ...range(200).map((step): [number, number] => [step * 2, 200 + 120 * Math.sin(step / 15)]),
    );
    const ground = new SearchedGround(square, 50);
    for (const points of [
      wave.slice(0, 1),
      wave.slice(0, 90),
      wave,
      wave.slice(150),
      wave.slice(0, 60),
      wave,
    ]) {
      expect(ground.update([[points]])).toBe(true);
      expect(ground.coveredPercent()).toBeCloseTo(percentFor(points), 0);
    }
    expect(ground.update([[[...wave]]])).toBe(false);
    expect(ground.update([])).toBe(true);
    expect(ground.coveredPercent()).toBe(0);
  });
});

describe.skipIf(!hasFieldData)('coverage of real dog tracks', () => {
  it('is within one percentage point of GEOS', async () => {
    for (const { dogTrackOf, polygon, sweepWidthM, coveredPercent } of fieldDataRows('coverage.json')) {
      const { tracks } = await readGpx(readFileSync(fieldDataPath(dogTrackOf), 'utf8'));
      const area = polygon.map(([lat, lon]) => ({ lat, lon }));
      const measured = measureCoverage(area, [tracks[1].segments], sweepWidthM).coveredPercent;
      expect(Math.abs(measured - coveredPercent), dogTrackOf).toBeLessThan(1);
    }
  });
});
