import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readGpx, writeGpx } from '..';

const steps = (limit, perUnit, min = -limit) =>
  fc.integer({ min: min * perUnit, max: limit * perUnit - 1 }).map((step) => step / perUnit);
const name = fc.option(fc.stringMatching(/^[a-zü<>&"'\]🐕][a-z <>&;#/]{0,20}[a-z>]$/u));
const position = { lat: steps(90, 1e7), lon: steps(180, 1e7) };
const point = fc.record({
  ...position,
  ele: fc.option(steps(9_000, 10)),
  t: fc.option(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) })),
  acc: fc.option(steps(500, 10, 0)),
});
const track = fc.record({
  name,
  type: fc.constantFrom('dog', 'runner'),
  segments: fc.array(fc.array(point, { minLength: 1 }), { minLength: 1 }),
});

test('what is written reads back the same: names, roles, pauses, accuracy and waypoints', async () => {
  const content = fc.record({
    tracks: fc.array(track, { minLength: 1, maxLength: 3 }),
    waypoints: fc.array(fc.record({ ...position, name })),
  });
  await fc.assert(
    fc.asyncProperty(content, async (gpx) => {
      expect(await readGpx(writeGpx(gpx))).toEqual({ ...gpx, unreadablePoints: 0 });
    }),
    { seed: 3 },
  );
});

test("keeps to GPX's numbers and XML's characters", () => {
  const xml = writeGpx({ tracks: [], waypoints: [{ lat: 1e-7, lon: 180, name: 'a\u0000<b>' }] });
  expect(xml).toContain('<wpt lat="0.0000001" lon="-180"><name>a&lt;b&gt;</name></wpt>');
});
