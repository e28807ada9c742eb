import { expect, test } from 'vitest';
import { gapIn } from './coverage';

const sheets = [
  { id: 'server', tiles: { kind: 'protomaps', bbox: [8, 49, 9, 50], minZoom: 0 } },
  { id: 'stored:forest', tiles: { kind: 'protomaps', bbox: [8.4, 49.4, 8.6, 49.6], minZoom: 12 } },
  { id: 'stored:scan', tiles: { kind: 'raster', tileSize: 256, bbox: [11, 49, 12, 50], minZoom: 14 } },
];

test.each([
  [8.2, 14, true, null],
  [8.2, 14, false, 'notDownloaded'],
  [8.5, 14, false, null],
  [8.5, 11.9, false, 'tooFarOut'],
  [11.5, 12.6, false, null],
  [11.5, 12.4, false, 'tooFarOut'],
  [10, 14, true, 'outside'],
  [10, 5, false, null],
])('at %f° east and zoom %f, connected %s, the gap is %s', (lon, zoom, connected, gap) => {
  expect(gapIn(sheets, [lon, 49.5, lon + 0.01, 49.51], zoom, connected)).toBe(gap);
});
