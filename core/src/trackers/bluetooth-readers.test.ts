import { readFileSync } from 'node:fs';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bytesOf, locationAndSpeedFor, nmeaFor, nmeaSentence } from '../../../dev/simulated-tracker/signals';
import { fieldDataPath, hasFieldData } from '../../test/field-data';
import { MORNING, receiverFixes, zigzag } from '../../test/receiver';
import { haversineM } from '../geo';
import { isRealPosition } from '../tracks';
import { FixGate } from './fix-gate';
import { readLocationAndSpeed } from './location-and-speed';
import { NmeaReader } from './nmea-reader';

const WALK = receiverFixes(zigzag(25));
const STREAM = bytesOf(WALK.map(nmeaFor).join(''));

function readPieces(pieces, now = MORNING) {
  const reader = new NmeaReader();
  return pieces.flatMap((piece) => reader.read(Uint8Array.from(piece), now));
}
const readSentences = (contents, now = MORNING) =>
  readPieces(
    contents.map((content) => bytesOf(nmeaSentence(content))),
    now,
  );
const gga = (time, position = '4807.038,N,01131.000,E', quality = 1) =>
  `GPGGA,${time},${position},${quality},08,0.9,545.4,M,46.9,M,,`;

describe('NMEA', () => {
  test.skipIf(!hasFieldData)("a real receiver's log, in 20-byte pieces, gives its position and time", () => {
    const fixes = readPieces(chunk([...readFileSync(fieldDataPath('nmea/gn-multi-constellation.nmea'))], 20));
    expect(fixes).toHaveLength(36);
    for (const fix of fixes) {
      expect(haversineM(fix, { lat: 42.17454, lon: 24.75605 })).toBeLessThan(10);
      expect(Math.abs(fix.t - Date.parse('2022-04-13T05:24:00Z'))).toBeLessThan(30_000);
    }
  });

  test('sentences of one moment make one fix, south and west included', () => {
    const moment = (time) => [
      `GNRMC,${time},A,3356.010,S,07030.600,W,010.0,084.4,230326,003.1,W`,
      gga(time, '3356.010,S,07030.600,W'),
      `GLGST,${time},1.0,2.0,1.0,0.0,3.0,4.0,6.0`,
    ];
    expect(readSentences([...moment('123518'), ...moment('123519')])[1]).toEqual({
      lat: expect.closeTo(-33.9335, 7),
      lon: expect.closeTo(-70.51, 7),
      t: Date.parse('2026-03-23T12:35:19Z'),
      ele: 545.4,
      acc: 5,
      speed: expect.closeTo(5.144, 3),
    });
  });

  test('a receiver without dates crosses midnight', () => {
    const fixes = readSentences(
      ['235958', '235959', '000000', '000001'].map((time) => gga(time)),
      Date.parse('2027-01-01T00:00:05Z'),
    );
    expect(fixes.map(({ t }) => t - Date.parse('2027-01-01T00:00:00Z'))).toEqual([-2_000, -1_000, 0, 1_000]);
  });

  test('no fix, a guess, 0,0 and an impossible position give nothing', () => {
    const fixes = readSentences([
      gga('100000', undefined, 0),
      gga('100001', undefined, 6),
      gga('100002', '0000.000,N,00000.000,E'),
      gga('100003', '9507.038,N,01131.000,E'),
      gga('100004', '4867.038,N,01131.000,E'),
      'GPRMC,100005,V,4807.038,N,01131.000,E,0,0,230326,,',
      gga('100005'),
      gga('250006'),
    ]);
    expect(fixes).toEqual([]);
  });

  test('splitting the stream anywhere changes nothing', () => {
    const whole = readPieces([STREAM]);
    expect(whole).toHaveLength(WALK.length);
    const property = fc.property(fc.array(fc.nat(STREAM.length), { size: 'large' }), (cuts) => {
      const ends = [...cuts.sort((one, other) => one - other), STREAM.length];
      expect(readPieces(ends.map((end, index) => STREAM.slice(ends[index - 1] ?? 0, end)))).toEqual(whole);
    });
    fc.assert(property, { seed: 5 });
  });

  test('random bytes in place of a stretch give no false point, and reading goes on', () => {
    const property = fc.property(
      fc.nat(STREAM.length - 600),
      fc.nat(200),
      fc.uint8Array({ maxLength: 400, size: 'max' }),
      (at, lost, noise) => {
        const fixes = readPieces([STREAM.slice(0, at), noise, STREAM.slice(at + lost)]);
        for (const fix of fixes)
          expect(
            haversineM(
              fix,
              WALK.find(({ t }) => t === fix.t),
            ),
          ).toBeLessThan(0.05);
        expect(fixes.at(-1).t).toBe(WALK.at(-1).t);
      },
    );
    fc.assert(property, { seed: 6, numRuns: 1_000, examples: [[22, 1, bytesOf('7')]] });
  });
});

describe('Location and Speed', () => {
  test('every field lies where its flag puts it', () => {
    const record = [
      'ff00',
      '9600',
      '102700',
      '6827c6eb',
      '00088245',
      '0cfeff',
      '2823',
      '07',
      'ea07051008001e',
    ];
    expect(readLocationAndSpeed(Buffer.from(record.join(''), 'hex'), 0)).toEqual({
      lat: -33.933532,
      lon: 116.6149632,
      ele: -5,
      speed: 1.5,
      acc: null,
      t: Date.parse('2026-05-16T08:00:30Z'),
    });
  });

  test('a record that is cut off, estimated or only last known gives nothing', () => {
    const record = locationAndSpeedFor(WALK[3]);
    expect(haversineM(readLocationAndSpeed(record, 0), WALK[3])).toBeLessThan(0.02);
    for (let length = 0; length < record.length; length++)
      expect(readLocationAndSpeed(record.slice(0, length), 0)).toBeNull();
    for (const status of [
      [0x45, 0],
      [0x45, 1],
      [0xc5, 1],
    ]) {
      expect(readLocationAndSpeed(Uint8Array.of(...status, ...record.slice(2)), 0)).toBeNull();
    }
  });

  test('random records between true ones never pass the gate', () => {
    const property = fc.property(
      fc.array(fc.uint8Array({ maxLength: 30, size: 'max' }), { minLength: 7, maxLength: 7 }),
      (noise) => {
        const gate = new FixGate(120_000);
        const passed = WALK.flatMap((fix, index) =>
          [...(index % 3 ? [] : [noise[index / 3]]), locationAndSpeedFor(fix)].map((bytes) =>
            readLocationAndSpeed(bytes, fix.t),
          ),
        )
          .filter(Boolean)
          .flatMap((fix) => (expect(isRealPosition(fix)).toBe(true), gate.admit(fix)));
        expect(passed.map((fix, index) => haversineM(fix, WALK[index]) < 0.02)).toEqual(WALK.map(() => true));
      },
    );
    fc.assert(property, { seed: 7, numRuns: 1_000 });
  });
});

test('the gate drops repeats, late fixes, a jump and a wrong date, and believes a second witness', () => {
  const [first, second, third, fourth, fifth, sixth] = WALK;
  const far = (fix) => ({ ...fix, lat: fix.lat + 1 });
  const gate = new FixGate(120_000);
  const arriving = [
    first,
    second,
    second,
    first,
    far(third),
    { ...third, t: third.t + 86_400_000 },
    fourth,
    far(fifth),
    far(sixth),
  ];
  expect(arriving.flatMap((fix) => gate.admit(fix))).toEqual([first, second, fourth, far(fifth), far(sixth)]);
});
