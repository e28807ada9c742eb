import { expect, test } from 'vitest';
import { scrubReport } from './crash-reports';

test('a report keeps its stack and holds no position, address or token', () => {
  const value =
    'Tile https://k9.example.org/tiles/15/17154/11186 at 49.48711,8.46627 (32U 461344 5481745) for Zm9vYmFy_Zm9vYmFy-Zm9vYmFyZm9vYmFyZm9vYmFyZ';
  const stacktrace = { frames: [{ function: 'drawTile' }] };
  const report = scrubReport({
    request: { url: '/invite/ABCD' },
    extra: { lat: 49 },
    exception: { values: [{ value, stacktrace }] },
  });
  expect(report).toEqual({ exception: { values: [{ value: 'Tile … at … (32U … …) for …', stacktrace }] } });
});
