import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNetworkReport } from './network-report';

const THEN = Date.parse('2026-05-16T08:00:00Z');
const NOW = THEN + 60_000;
const query = (text) => readNetworkReport(Object.fromEntries(new URLSearchParams(text)), NOW);

test('the OsmAnd query, with speed in knots', () => {
  expect(
    query('id=+abc+&lat=49.5&lon=8.25&timestamp=1778918400&speed=10&altitude=101.5&accuracy=6&batt=81.0'),
  ).toEqual({
    identifier: 'abc',
    forwardedFor: null,
    battery: 81,
    fix: { lat: 49.5, lon: 8.25, t: THEN, ele: 101.5, acc: 6, speed: expect.closeTo(5.144, 3) },
  });
  expect(query('deviceid=abc&location=-33.5,-70.25&hdop=4')).toMatchObject({
    identifier: 'abc',
    fix: { lat: -33.5, lon: -70.25, t: NOW, acc: 4 },
  });
});

test.for([
  '1778918400',
  '1778918400000',
  '2026-05-16T08:00:00.000Z',
  '2026-05-16T10:00:00+02:00',
  '2026-05-16 08:00:00',
])('the time %s', (time) => expect(query(`id=a&lat=1&lon=2&timestamp=${time}`).fix.t).toBe(THEN));

test("Traccar Client's JSON, where negative means unknown", () => {
  const coords = { latitude: 49.5, longitude: 8.25, accuracy: 5, speed: -1, heading: -1, altitude: 99 };
  const report = (level) => ({
    device_id: 'abc',
    location: { timestamp: '2026-05-16T08:00:00Z', coords, battery: { level } },
  });
  expect(readNetworkReport(report(0.57), NOW)).toMatchObject({
    identifier: 'abc',
    battery: 57,
    fix: { lat: 49.5, lon: 8.25, t: THEN, ele: 99, acc: 5, speed: null },
  });
  expect(readNetworkReport(report(-1), NOW).battery).toBeNull();
});

test("Traccar's forwarding, where an accuracy of 0 means unknown", () => {
  const position = {
    fixTime: '2026-05-16T08:00:00.000+00:00',
    valid: true,
    latitude: 49.5,
    longitude: 8.25,
    accuracy: 0,
    attributes: { batteryLevel: 40 },
  };
  const device = { uniqueId: '8645', attributes: { bringselSecret: 'abc' } };
  expect(readNetworkReport({ position, device }, NOW)).toMatchObject({
    identifier: 'abc',
    forwardedFor: '8645',
    battery: 40,
    fix: { lat: 49.5, t: THEN, acc: null },
  });
  expect(readNetworkReport({ position: { ...position, valid: false }, device }, NOW).fix).toBeNull();
});

test.for([
  '',
  'lat=0&lon=0',
  'lat=&lon=8',
  'lat=95&lon=8',
  'lat=north&lon=8',
  'lat=1&lon=2&valid=false',
  'lat=1&lon=2&timestamp=soon',
  'lat=1&lon=2&timestamp=2030-01-01T00:00:00Z',
])('no position in "%s"', (rest) =>
  expect(query(`id=abc&${rest}`)).toMatchObject({ identifier: 'abc', fix: null }),
);

test('any payload gives a possible fix or none', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double().map(String),
    fc.integer({ min: -90, max: 90 }),
  );
  const some = (...names) => fc.dictionary(fc.constantFrom(...names), value, { size: 'large' });
  const place = some('latitude', 'longitude', 'altitude', 'accuracy', 'speed', 'fixTime', 'attributes');
  const payload = fc.oneof(
    some('id', 'lat', 'lon', 'location', 'timestamp', 'speed', 'batt', 'altitude', 'hdop'),
    fc.record({ device_id: value, location: fc.record({ coords: place, battery: value }) }),
    fc.record({ device: some('uniqueId', 'attributes'), position: place }),
  );
  const property = fc.property(payload, (sent) => {
    const { fix, battery } = readNetworkReport(sent, NOW);
    for (const figure of [...Object.values(fix ?? {}), battery])
      expect(Number.isFinite(figure ?? 0)).toBe(true);
    expect(Math.abs(fix?.lat ?? 0)).toBeLessThanOrEqual(90);
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});
