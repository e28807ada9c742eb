import fc from 'fast-check';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { haversineM, localPlane } from '../geo';
import { readGpx, writeGpx } from '../gpx';
import { mapPlanSchema, type Drawing } from '../records';
import * as planning from '.';

const { addGpxToDrawing, EMPTY_DRAWING, gripsOf, putPattern, putShape } = planning;

const plane = localPlane({ lat: 49.487, lon: 8.466 });
const path = (...corners: [number, number][]) => corners.map(([x, y]) => plane.toLatLon(x, y));
const square = path([0, 0], [400, 0], [400, 400], [0, 400]);
const refusal = (code: string) => expect.objectContaining({ code });
const pattern = { kind: 'parallel', directionDeg: 45, spacingM: 25 } as const;

const drawing: Drawing = {
  areas: [
    { name: 'North', polygon: square },
    { name: 'South', polygon: path([0, 0], [400, 0], [200, -300]) },
  ],
  circles: [{ name: 'Ring', center: square[0]!, radiusM: 300 }],
  points: [{ ...square[1]!, label: 'Hut <1> & shed', icon: 'meeting' }],
  lines: [{ name: 'Trail', path: square.slice(0, 3) }],
  patterns: [{ ...pattern, areaName: 'North' }],
};
const north = (changes = {}) =>
  ({ kind: 'areas', index: 0, shape: { ...drawing.areas[0]!, ...changes } }) as const;

describe('editing a drawing', () => {
  it('takes a pattern along when its area is renamed or removed', () => {
    expect(putShape(drawing, north({ name: ' Ridge ' })).patterns).toEqual([
      { ...pattern, areaName: 'Ridge' },
    ]);
    expect(planning.removeShape(drawing, north())).toMatchObject({
      areas: [{ name: 'South' }],
      patterns: [],
    });
  });

  it.each([
    ['area_unnamed', { name: '  ' }],
    ['area_name_taken', { name: 'South' }],
    ['area_crosses_itself', { polygon: path([0, 0], [400, 400], [400, 0], [0, 400]) }],
    ['too_many_lines', { polygon: path([0, 0], [90_000, 0], [0, 400]) }],
  ])('refuses %s', (code, changes) => expect(() => putShape(drawing, north(changes))).toThrow(refusal(code)));

  it.each([
    ['spacing_out_of_range', { spacingM: 2 }],
    ['spacing_out_of_range', { spacingM: NaN }],
    ['spacing_not_whole', { spacingM: 12.5 }],
    ['direction_out_of_range', { directionDeg: 360 }],
  ])('refuses a pattern with %s', (code, changes) => {
    expect(() => putPattern(drawing, 'South', { ...pattern, ...changes })).toThrow(refusal(code));
  });

  it('moves a corner by its grip, and inserts one by the grip on a side', () => {
    const to = plane.toLatLon(-50, 200);
    const grips = gripsOf(north(), 40);
    expect(grips.map(({ role }) => role)).toEqual(range(4).flatMap(() => ['corner', 'edge']));
    expect(planning.outlineOf(grips[0]!.movedTo(to))).toEqual([to, ...square.slice(1)]);
    expect(planning.outlineOf(grips.at(-1)!.movedTo(to))).toEqual([...square, to]);
  });

  it('leaves out grips that would lie on each other, but never the chosen corner', () => {
    const round = north({ polygon: planning.circleOutline(square[0]!, 100) });
    const corners = gripsOf(round, 100, 1).map(({ corner }) => corner);
    expect(corners.length).toBeLessThan(16);
    expect(corners).toContain(1);
  });

  it("snaps to a neighbour's corner, and lets go of it again", () => {
    const near = plane.toLatLon(8, 0);
    expect(planning.snapToDrawing(near, drawing, 10)).toEqual(square[0]);
    expect(planning.snapToDrawing(near, drawing, 5)).toEqual(near);
    expect(planning.snapToDrawing(near, drawing, 10, { ...north(), from: square[0]! })).toEqual(near);
  });

  it('names a U-shaped area on one of its arms, and runs lanes along its longest side', () => {
    const u = path([0, 0], [500, 0], [500, 400], [300, 400], [300, 50], [100, 50], [100, 400], [0, 400]);
    expect(plane.x(planning.labelPointOf(u))).toBeCloseTo(400, 0);
    expect(planning.directionAlong(u)).toBe(90);
  });
});

describe('a drawing as GPX', () => {
  const track = (name: string | null, ...segments: { lat: number; lon: number }[][]) => ({
    name,
    segments: segments.map((points) => points.map((at) => ({ ...at, ele: null, t: null, acc: null }))),
  });
  const importTracks = (...tracks: ReturnType<typeof track>[]) =>
    addGpxToDrawing(drawing, { tracks, waypoints: [] }, 'Area');
  const closedSquare = [...square, square[0]!];

  it('carries the lanes to a handheld, and comes back without them', async () => {
    const gpx = await readGpx(writeGpx(planning.drawingToGpx(drawing)));
    expect(gpx.tracks[1]!.segments).toHaveLength(planning.buildPattern(square, pattern).lines.length);
    const rounded = (value: unknown) =>
      JSON.parse(JSON.stringify(value), (_, part) => (typeof part === 'number' ? part.toFixed(6) : part));
    expect(rounded(addGpxToDrawing(EMPTY_DRAWING, gpx, 'Area').drawing)).toEqual(
      rounded({ ...drawing, patterns: [] }),
    );
  });

  it('gives every imported area a name of its own', () => {
    const { added } = importTracks(
      track('North', closedSquare),
      track(null, closedSquare),
      track('x'.repeat(200), closedSquare),
    );
    expect(added.map(({ shape }) => shape)).toMatchObject([
      { name: 'North 2' },
      { name: 'Area 1' },
      { name: 'x'.repeat(80) },
    ]);
  });

  it('joins a boundary that comes in pieces, and thins one that was walked', () => {
    const walked = range(7_180).map((step) => planning.pointToward(square[0]!, step / 20, 500));
    const { areas } = importTracks(
      track('Pieces', square.slice(0, 3), closedSquare.slice(2)),
      track('Walked', walked),
    ).drawing;
    expect(areas[2]!.polygon).toEqual(square);
    expect(planning.polygonAreaM2(areas[3]!.polygon) / (Math.PI * 500 ** 2)).toBeCloseTo(1, 1);
  });

  it('keeps apart closed segments that start at the same corner', () => {
    const neighbour = path([0, 0], [-400, 0], [0, -400], [0, 0]);
    expect(importTracks(track('Sector', closedSquare, neighbour)).added).toMatchObject([
      { kind: 'areas' },
      { kind: 'areas' },
    ]);
  });

  it('keeps a closed track that crosses itself as a line, and says so', () => {
    const eight = path([0, 0], [400, 400], [400, 0], [0, 400], [0, 0]);
    expect(importTracks(track('Eight', eight))).toMatchObject({ tangled: 1, added: [{ kind: 'lines' }] });
  });

  it('refuses more than a plan holds, and leaves the plan whole', () => {
    const before = structuredClone(drawing);
    expect(() => importTracks(...range(300).map(() => track(null, closedSquare)))).toThrow(
      refusal('plan_full'),
    );
    expect(drawing).toEqual(before);
  });

  it('makes a plan that can be saved out of any tracks', () => {
    const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => plane.toLatLon(x * 100, y * 100));
    const segments = fc.array(fc.array(corner, { minLength: 1 }), { minLength: 1, maxLength: 3 });
    const tracks = fc.array(
      fc.tuple(fc.option(fc.string({ unit: 'binary', maxLength: 90, size: 'max' })), segments),
      { minLength: 1 },
    );
    const drawingSchema = mapPlanSchema.pick({
      areas: true,
      circles: true,
      points: true,
      lines: true,
      patterns: true,
    });
    fc.assert(
      fc.property(tracks, (drawn) => {
        const imported = importTracks(...drawn.map(([name, parts]) => track(name, ...parts))).drawing;
        expect(drawingSchema.parse(imported)).toEqual(imported);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('keeps the last corner of a boundary that stops short of its start', () => {
    const { areas } = importTracks(track('Short', [...square, plane.toLatLon(-15, 15)])).drawing;
    expect(haversineM(areas[2]!.polygon.at(-1)!, square[0]!)).toBeCloseTo(21, 0);
  });
});
