import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fieldDataRows, hasFieldData } from '../../test/field-data';
import { bearingDeg, haversineM, localPlane } from '../geo';
import { buildPattern, circleOutline, polygonAreaM2, polygonProblem, type Pattern } from '.';

const plane = localPlane({ lat: 49.487, lon: 8.466 });
const outline = (...corners: [number, number][]) => corners.map(([x, y]) => plane.toLatLon(x, y));
const rectangle = (width: number, height: number) =>
  outline([0, 0], [width, 0], [width, height], [0, height]);
const parallel = (directionDeg: number, spacingM: number): Pattern => ({
  kind: 'parallel',
  directionDeg,
  spacingM,
});
const refusal = (code: string) => expect.objectContaining({ code });

describe('a search pattern', () => {
  it('centres its lanes and walks them up and down', () => {
    const { lineCount, lines, lengthM } = buildPattern(rectangle(110, 200), parallel(0, 50));
    expect(lineCount).toBe(3);
    expect(lines.map(([from]) => Math.round(plane.x(from)))).toEqual([5, 55, 105]);
    expect(lines.map(([from, to]) => to.lat > from.lat)).toEqual([true, false, true]);
    expect(lengthM).toBeCloseTo(600, 0);
  });

  it('runs clockwise from true north', () => {
    const [from, to] = buildPattern(rectangle(400, 400), parallel(30, 25)).lines[10]!;
    expect(bearingDeg(from, to)).toBeCloseTo(30, 0);
  });

  it('breaks a lane at a bay and counts it once', () => {
    const u = outline([0, 0], [300, 0], [300, 190], [200, 190], [200, 90], [100, 90], [100, 190], [0, 190]);
    const { lineCount, lines } = buildPattern(u, parallel(90, 100));
    expect(lineCount).toBe(2);
    expect(lines.map(([from, to]) => Math.round(Math.abs(plane.x(to) - plane.x(from))))).toEqual([
      100, 100, 300,
    ]);
  });

  it('works across the date line', () => {
    const { lineCount, lines } = buildPattern(circleOutline({ lat: -16.8, lon: 180 }, 240), parallel(90, 50));
    expect(lineCount).toBe(10);
    expect(Math.max(...lines.map(([from, to]) => haversineM(from, to)))).toBeLessThan(480);
  });

  it('covers any area with as much line as its size asks for', () => {
    const radii = fc.array(fc.integer({ min: 300, max: 900 }), { minLength: 5, maxLength: 40 });
    fc.assert(
      fc.property(radii, fc.nat(359), (lengths, directionDeg) => {
        const star = lengths.map((length, index) => {
          const angle = (2 * Math.PI * index) / lengths.length;
          return plane.toLatLon(length * Math.cos(angle), length * Math.sin(angle));
        });
        const { lengthM } = buildPattern(star, parallel(directionDeg, 5));
        expect(Math.abs((lengthM * 5) / polygonAreaM2(star) - 1)).toBeLessThan(0.01);
      }),
      { seed: 3 },
    );
  });

  it.each([2, 4.9, 501, NaN])('refuses a spacing of %d m', (spacingM) => {
    expect(() => buildPattern(rectangle(100, 100), parallel(0, spacingM))).toThrow(
      refusal('spacing_out_of_range'),
    );
  });

  it('allows 2,000 lines, and counts both directions of a grid', () => {
    const area = rectangle(9_998, 100);
    expect(buildPattern(area, parallel(0, 5)).lineCount).toBe(2_000);
    expect(() => buildPattern(area, { ...parallel(0, 5), kind: 'grid' })).toThrow(refusal('too_many_lines'));
  });
});

describe('an area', () => {
  it('has the same size in either winding', () => {
    expect(polygonAreaM2(rectangle(200, 50))).toBeCloseTo(10_000, 0);
    expect(polygonAreaM2(rectangle(200, 50).reverse())).toBeCloseTo(10_000, 0);
  });

  it.each([
    [null, outline([0, 0], [50, 0], [100, 0], [100, 0], [100, 100], [0, 0])],
    ['area_too_few_corners', outline([0, 0], [100, 0])],
    ['area_crosses_itself', outline([0, 0], [100, 100], [100, 0], [0, 100])],
    ['area_crosses_itself', outline([0, 0], [50, 50], [100, 100], [100, 0], [50, 50], [0, 100])],
    ['area_empty', outline([0, 0], [50, 0], [100, 0])],
    ['area_too_wide', rectangle(250_000, 100)],
    ['too_many_corners', Array(501).fill({ lat: 0, lon: 0 })],
  ])('is judged %s', (problem, polygon) => expect(polygonProblem(polygon)).toBe(problem));
});

describe.skipIf(!hasFieldData)('patterns computed with PROJ', () => {
  it('have the same line counts', () => {
    for (const { name, polygon, lineCount, ...pattern } of fieldDataRows('patterns.json')) {
      const build = () =>
        buildPattern(
          polygon.map(([lat, lon]) => ({ lat, lon })),
          pattern,
        );
      if (lineCount === null) expect(build, name).toThrow(refusal(expect.any(String)));
      else expect(build().lineCount, name).toBe(lineCount);
    }
  });
});
