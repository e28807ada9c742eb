import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toUtm, utmZoneOf } from '../coordinates';
import { haversineM } from '../geo';
import { utmGridLines } from './utm-grid';
import {
  cameraAround,
  cameraToFit,
  pixelOfPosition,
  positionAtPixel,
  visibleBounds,
  visibleCenter,
} from './viewport';

const FRAME = { width: 390, height: 700 };
const INSETS = { top: 60, right: 0, bottom: 300, left: 0 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  center: fc.record({ lat: between(-75, 75), lon: between(-180, 180) }),
  zoom: between(6, 20),
  bearing: between(-180, 180),
});

test('a pixel leads to a position and back, at any rotation', () => {
  const check = fc.property(cameras, between(0, 390), between(0, 700), (camera, x, y) => {
    const viewport = { ...camera, ...FRAME };
    const pixel = pixelOfPosition(viewport, positionAtPixel(viewport, { x, y }));
    expect(Math.hypot(pixel.x - x, pixel.y - y)).toBeLessThan(0.01);
  });
  fc.assert(check, { seed: 1 });
});

test('with east at the top, the top of the screen lies east', () => {
  const center = { lat: 49, lon: 8 };
  const top = positionAtPixel({ center, zoom: 14, bearing: 90, ...FRAME }, { x: 195, y: 0 });
  expect(top.lat).toBeCloseTo(49, 6);
  expect(top.lon).toBeGreaterThan(8.01);
});

test('the wanted centre ends up in the middle of what the panels leave free', () => {
  const check = fc.property(cameras, (wanted) => {
    const camera = cameraAround(wanted, INSETS);
    expect(haversineM(visibleCenter(camera, INSETS), wanted.center)).toBeLessThan(0.01);
    expect(pixelOfPosition({ ...camera, ...FRAME }, wanted.center).y).toBeCloseTo(230, 1);
  });
  fc.assert(check, { seed: 2 });
});

test('bounds across the date line are fitted the short way', () => {
  const camera = cameraToFit([179.8, -17, 180.1, -16.9], FRAME.width, FRAME.height);
  const [west, , east] = visibleBounds({ ...camera, ...FRAME }, INSETS);
  expect([west, east]).toEqual([expect.closeTo(179.8), expect.closeTo(180.1)]);
});

test.each([
  ['in Germany', [8.44, 49.47, 8.5, 49.5]],
  ['in Australia', [115.75, -31.95, 115.8, -31.9]],
  ['across a zone edge', [11.95, 48.1, 12.05, 48.15]],
])('grid lines %s lie on the metres that they name', (_, bounds) => {
  const lines = utmGridLines(bounds, 13);
  expect(lines.length).toBeGreaterThan(6);
  for (const { label, path } of lines) {
    expect(label).toMatch(/^\d+000 [EN]$/);
    expect(new Set(path.map((at) => utmZoneOf(at))).size).toBe(1);
    for (const at of path)
      expect(toUtm(at)[label.endsWith('E') ? 'easting' : 'northing']).toBeCloseTo(parseInt(label), 2);
  }
});

test('the grid grows finer with the zoom, and leaves a world view alone', () => {
  expect(utmGridLines([8.46, 49.485, 8.47, 49.49], 16).map(({ label }) => label)).toContain('461300 E');
  expect(utmGridLines([-180, -80, 180, 80], 1)).toEqual([]);
});
