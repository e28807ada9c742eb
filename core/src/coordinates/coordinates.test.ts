import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fieldDataRows, hasFieldData } from '../../test/field-data';
import { haversineM } from '../geo';
import { COORDINATE_FORMATS } from '../records';
import { formatCoordinate, fromUtm, parseCoordinate, readCoordinate, toUtm, utmZoneOf } from '.';

const MANNHEIM = { lat: 49.487113, lon: 8.4662722 };
const SEEDED = { seed: 20_270_107, numRuns: 2_000 };

function expectNear(text: string, at: { lat: number; lon: number }, toleranceM: number) {
  const read = parseCoordinate(text);
  expect(read, text).not.toBeNull();
  expect(haversineM(read!, at), text).toBeLessThanOrEqual(toleranceM);
}

describe('reading a coordinate', () => {
  it.each([
    ['32U 461344 5481745', 'UTM'],
    ['UTM: 32U 461344,0 / 5481745,0', 'UTM'],
    ['32U 461344,5481745', 'UTM'],
    ['Zone 32N E 461344 N 5481745', 'UTM'],
    ['UTMREF 32U MV 61344 81745', 'MGRS'],
    ['49,48711,8,46627', 'DD'],
    ['49,48711 8.46627', 'DD'],
    ['49,48711° N, 8,46627° O', 'DD'],
    ['\u202a49.48711,\u00a08.46627\u202c.', 'DD'],
    ['49.48711\n8.46627', 'DD'],
    ['Lat: 49.48711 Long: 8.46627', 'DD'],
    ['Länge 8,46627, Breite 49,48711', 'DD'],
    ['geo:49.48711,8.46627,96;u=12', 'DD'],
    ['geo:0,0?q=49.48711,8.46627(Hut)', 'DD'],
    ['https://maps.example/?q=49.48711%2C8.46627', 'DD'],
    ['https://maps.example/place/@49.5,8.5,15z/data=!3d49.48711!4d8.46627', 'DD'],
    ['https://maps.example/?mlat=49.48711&mlon=8.46627#map=12/49.5/8.5', 'DD'],
    ['Meeting point: 32U 461344 5481745', 'UTM'],
    ['I am at https://maps.example/?q=49.48711,8.46627. Come at 5', 'DD'],
    ['49.48711N 8.46627E ±5 m', 'DD'],
    ['49 29.227 8 27.976', 'DDM'],
    ["49º 29´ 13,6'' N 8º 27´ 58,6'' O", 'DMS'],
    ['49-29-13.6N 008-27-58.6E', 'DMS'],
    ['49:29:13.6N 8:27:58.6E', 'DMS'],
  ])('reads %j as %s', (text, format) => {
    expectNear(text, MANNHEIM, 1.5);
    expect(readCoordinate(text)?.format).toBe(format);
  });

  it('takes a short MGRS reference for the centre of its square', () => {
    const reading = readCoordinate('32U MV 613 817')!;
    expect(reading.squareM).toBe(100);
    expect(formatCoordinate(reading.at, 'UTM')).toBe('32U 461350 5481750');
  });

  it.each([
    ['95, 10', 'a latitude beyond the pole'],
    ['10, -180.1', 'a longitude beyond the date line'],
    ['N 49 29.227', 'half a position'],
    ['49° 29.227', 'half a position'],
    ['49 8 100', 'three bare numbers'],
    ['49.5 30 8.5 30', 'minutes after a fraction'],
    ['N -49.5 E 8.4', 'a sign that contradicts the letter'],
    ["49°60'N 8°0'E", 'sixty minutes'],
    ['32S 461344 5481745', 'a northing outside the band'],
    ['32U 5481745 461344', 'easting and northing swapped'],
    ['0U 461344 5481745', 'zone zero'],
    ['32U AV 61344 81745', 'a column from another zone'],
    ['32U MK 61344 81745', 'a row outside the band'],
    ['U MV 61344 81745', 'no zone'],
    ['Lon/Lat: 8.46627, 49.48711', 'a caption that swaps the axes'],
    ['X, Y: 8.46627, 49.48711', 'a caption that swaps the axes'],
    ['South: 33.85, 151.21', 'a caption that names a hemisphere'],
    ['https://maps.example/?q=49.4,8.4 or https://maps.example/?q=49.5,8.5', 'two places'],
    ['Ban', 'a word that is also a polar square'],
    ['geo:0,0?q=Mannheim', 'a link without a position'],
    [`49.5,${' '.repeat(2_000)}8.4`, 'more text than any coordinate has'],
  ])('refuses case %#: %j', (text) => expect(parseCoordinate(text)).toBeNull());

  it('answers junk with null or a position on Earth', () => {
    const pieces = [
      ...'0123456789 .,;-+°\'"NSEWOUMVZ:/()',
      '49',
      '32U',
      '461344',
      '5481745',
      'geo:',
      'lat',
      'lon',
    ];
    const nearMisses = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 14 });
    fc.assert(
      fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), (text) => {
        const at = parseCoordinate(text);
        return at === null || (Math.abs(at.lat) <= 90 && Math.abs(at.lon) <= 180);
      }),
      { ...SEEDED, numRuns: 30_000 },
    );
  });

  it('accepts only grid references that lie where they say', () => {
    const letter = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZ');
    fc.assert(
      fc.property(fc.nat(70), letter, fc.nat(999_999), fc.nat(11e6), (zone, band, easting, northing) => {
        const at = parseCoordinate(`${zone}${band} ${String(easting).padStart(6, '0')} ${northing}`);
        if (at) expect(toUtm(at, zone).easting).toBeCloseTo(easting, 1);
      }),
      SEEDED,
    );
  });
});

describe('writing a coordinate', () => {
  it('writes the five formats', () => {
    const at = parseCoordinate('32U 461344 5481745')!;
    expect(COORDINATE_FORMATS.map((format) => formatCoordinate(at, format))).toEqual([
      '49.48711, 8.46627',
      '49°29\'13.6"N 8°27\'58.6"E',
      "49°29.227'N 8°27.976'E",
      '32U 461344 5481745',
      '32U MV 61344 81745',
    ]);
  });

  it('carries rounding upward and writes no negative zero', () => {
    const at = { lat: 49.9999999, lon: -0.0000001 };
    expect(formatCoordinate(at, 'DMS')).toBe('50°00\'00.0"N 0°00\'00.0"E');
    expect(formatCoordinate(at, 'DD')).toBe('50.00000, 0.00000');
  });

  it('uses the polar grids at the poles', () => {
    expect(formatCoordinate({ lat: 90, lon: 0 }, 'MGRS')).toBe('Z AH 00000 00000');
    expect(formatCoordinate({ lat: -90, lon: 0 }, 'MGRS')).toBe('B AN 00000 00000');
    expect(formatCoordinate({ lat: 84, lon: 0 }, 'UTM')).toBe('Z 2000000 1333272');
  });

  it('knows the wide zones of Norway and Svalbard', () => {
    expect(utmZoneOf({ lat: 60, lon: 4 })).toBe(32);
    expect([8, 10, 22, 34].map((lon) => utmZoneOf({ lat: 78, lon }))).toEqual([31, 33, 35, 37]);
  });

  it("continues a zone's grid into its neighbour", () => {
    const utm = toUtm(MANNHEIM, 31);
    expect(utm.easting).toBeGreaterThan(850_000);
    expect(haversineM(fromUtm(utm), MANNHEIM)).toBeLessThan(0.001);
  });

  const degrees = (limit: number, edges: number[]) =>
    fc.oneof(
      {
        weight: 3,
        arbitrary: fc.noBias(fc.integer({ min: -limit * 1e7, max: limit * 1e7 })).map((n) => n / 1e7),
      },
      fc
        .tuple(fc.constantFrom(...edges), fc.constantFrom(0, 1e-13, -1e-13, 1e-6, -1e-6))
        .map(([edge, nudge]) => Math.max(-limit, Math.min(limit, edge + nudge))),
    );
  const anywhere = fc.record({
    lat: degrees(90, [-90, -80, 0, 48, 56, 64, 72, 84, 90]),
    lon: degrees(180, [-180, -90, 0, 3, 6, 9, 12, 21, 33, 42, 180]),
  });

  it.each(COORDINATE_FORMATS)('reads back what it wrote in %s, anywhere on Earth', (format) => {
    fc.assert(
      fc.property(anywhere, (at) => {
        const text = formatCoordinate(at, format);
        // A tenth of a second of arc is 3 m.
        expectNear(text, at, format === 'DMS' ? 2.2 : 1.4);
        expect(readCoordinate(text)?.format).toBe(format);
      }),
      SEEDED,
    );
  });
});

describe.skipIf(!hasFieldData)('coordinates as people type them', () => {
  it('agrees with GeographicLib on every row', () => {
    for (const { text, lat, lon, toleranceM } of fieldDataRows('coordinates.json')) {
      if (lat === null) expect(parseCoordinate(text), text).toBeNull();
      else expectNear(text, { lat, lon }, toleranceM);
    }
  });
});
