import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldDataPath, fieldDataRows, hasFieldData } from '../../test/field-data';
import { hasGarbledNames, readGpx, Refusal, trackDistanceM } from '..';

const file = (body) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const point = (inside = '', at = 'lat="49.5" lon="8.5"') => `<trkpt ${at}>${inside}</trkpt>`;
const trackOf = (...points) => file(`<trk><trkseg>${points.join('')}</trkseg></trk>`);
const firstPoint = async (xml) => (await readGpx(xml)).tracks[0].segments[0][0];

const MIXED = file(`
  <metadata><name>Not a track</name><time>2020-01-01T00:00:00Z</time></metadata>
  <wpt lon="8.4" lat="49.4"><name>Hütte &amp; See</name><sym>Flag</sym></wpt>
  <rte><name>Way in</name><rtept lat="1" lon="2"><name>Turn</name></rtept><rtept lat="1.1" lon="2"/></rte>
  <trk><name>Empty</name><trkseg/></trk>
  <trk>
    <name><![CDATA[Kira & <Bo>]]></name><link href="x"><type>text/html</type></link>
    <trkseg>${point('<ele>101.5</ele><time>2026-05-09T08:00:00Z</time>')}${point()}</trkseg>
    <!-- a pause --><trkseg></trkseg>
    <trkseg>${point('<extensions><x:time>no</x:time><hAcc>7</hAcc></extensions>')}</trkseg>
  </trk>`);

test('reads tracks, routes, segments and waypoints, and drops what is empty', async () => {
  const at = { lat: 49.5, lon: 8.5, ele: null, t: null, acc: null };
  expect(await readGpx(MIXED)).toEqual({
    waypoints: [{ lat: 49.4, lon: 8.4, name: 'Hütte & See', symbol: 'Flag' }],
    tracks: [
      {
        name: 'Way in',
        segments: [
          [
            { ...at, lat: 1, lon: 2 },
            { ...at, lat: 1.1, lon: 2 },
          ],
        ],
      },
      {
        name: 'Kira & <Bo>',
        segments: [[{ ...at, ele: 101.5, t: Date.UTC(2026, 4, 9, 8) }, at], [{ ...at, acc: 7 }]],
      },
    ],
    unreadablePoints: 0,
  });
});

test.each([
  ['as bytes', Buffer.from(MIXED)],
  ['with a byte-order mark', Buffer.from(`\ufeff${MIXED}`)],
  ['with Windows line ends', MIXED.replaceAll('\n', '\r\n')],
  ['with single quotes', MIXED.replaceAll('"', "'")],
  ['with spaces around equals signs', MIXED.replaceAll('="', ' = "')],
  ['with a namespace prefix', MIXED.replace(/<(\/?)(?=[a-z]+[ />])/g, '<$1g:').replace('xmlns', 'xmlns:g')],
  ['with no-break spaces and split accents', MIXED.replace('Way in', 'Way\u00a0in').normalize('NFD')],
  ['with decimal commas', MIXED.replaceAll('.5', ',5')],
  ['with character references', MIXED.replace('ü', '&#xFC;').replace('&amp;', '&#38;')],
])('reads the same file %s', async (_, variant) => {
  expect(await readGpx(variant)).toEqual(await readGpx(MIXED));
});

test.each([
  ['2026-05-09T10:00:00.25+02:00', Date.UTC(2026, 4, 9, 8, 0, 0, 250)],
  ['2026-05-09T03:00:00-0500', Date.UTC(2026, 4, 9, 8)],
  ['\n 2026-05-09 08:00:00 ', Date.UTC(2026, 4, 9, 8)],
  ['09/05/2026 08:00', null],
  ['2026-13-45T08:00:00Z', null],
  ['1970-01-01T00:00:00Z', null],
  ['', null],
])('the time %j is %s, and the point stays', async (time, t) => {
  expect(await firstPoint(trackOf(point(`<time>${time}</time>`)))).toMatchObject({ lat: 49.5, t });
});

test('a file in Latin-1 keeps its tracks, and its lost letters are noticed', async () => {
  const [clean, latin] = [await readGpx(MIXED), await readGpx(Buffer.from(MIXED, 'latin1'))];
  expect(latin.tracks).toEqual(clean.tracks);
  expect([clean, latin].map(hasGarbledNames)).toEqual([false, true]);
});

test('counts the points whose position is unreadable', async () => {
  const bad = ['lat="95" lon="8"', 'lat="" lon="8"', 'lon="8"', 'lat="north" lon="8"'];
  const gpx = await readGpx(trackOf(point(), ...bad.map((at) => point('<name>Bad</name>', at))));
  expect(gpx).toMatchObject({ unreadablePoints: 4, tracks: [{ name: null, segments: [[{ lat: 49.5 }]] }] });
});

test.each(
  [
    ['gpx_too_large', trackOf(point()) + ' '.repeat(20 * 1024 * 1024)],
    ['gpx_no_points', file('<trk><trkseg/></trk>')],
    ['gpx_no_positions', trackOf(point('', 'lat="x" lon="y"'))],
    ['gpx_empty', ''],
    ['gpx_not_gpx', 'lat,lon\n49.5,8.5'],
    ['gpx_not_gpx', '<kml><gpx/></kml>'],
    ['gpx_damaged', file('<trk><trkseg></trk>')],
    ['gpx_damaged', file('<a>'.repeat(100_000))],
  ].map(([code, xml]) => ({ code, xml })),
)('refuses with $code', async ({ code, xml }) => {
  await expect(readGpx(xml)).rejects.toMatchObject({ code });
});

test('a file that is cut off anywhere is refused as such', async () => {
  for (let length = MIXED.indexOf('<metadata'); length < MIXED.length; length++) {
    await expect(readGpx(MIXED.slice(0, length))).rejects.toMatchObject({ code: 'gpx_cut_off' });
  }
});

test('reads the same wherever a slice of a large file ends', async () => {
  const expected = await readGpx(MIXED);
  for (let shift = 0; shift < MIXED.length; shift++) {
    const padded = MIXED.replace('<metadata', `${' '.repeat(128 * 1024 - shift)}<metadata`);
    expect(await readGpx(Buffer.from(padded))).toEqual(expected);
  }
});

test('a damaged file gives valid points or a refusal', async () => {
  const damage = fc.array(fc.tuple(fc.nat(MIXED.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(damage, async (changes) => {
      const bytes = Buffer.from(MIXED);
      for (const [offset, byte] of changes) bytes[offset] = byte;
      const outcome = await readGpx(bytes).catch((error) => error);
      if (outcome instanceof Refusal) return;
      for (const { segments } of outcome.tracks) expect(trackDistanceM(segments)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 7, numRuns: 2_000 },
  );
});

describe.skipIf(!hasFieldData)('files from real devices and apps', () => {
  test.each(fieldDataRows('gpx/expected.json'))('$file', async (expected) => {
    const { tracks, waypoints } = await readGpx(readFileSync(fieldDataPath(`gpx/${expected.file}`)));
    const segments = tracks.flatMap((track) => track.segments);
    expect(expected).toMatchObject({
      tracks: tracks.length,
      points: segments.flat().length,
      waypoints: waypoints.length,
    });
    const errorM = Math.abs(trackDistanceM(segments) - expected.distanceM);
    expect(errorM).toBeLessThanOrEqual(Math.max(0.1, expected.distanceM / 1000));
  });
});
