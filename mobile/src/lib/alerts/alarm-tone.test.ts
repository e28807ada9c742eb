import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SAMPLE_RATE, vibrationOf, waveFileOf } from './alarm-tone';

test.each([
  ['alarm', 59.4],
  ['chime', 1.2],
])('the %s is a loud, complete WAV file, and ends with its vibration after %d s', (signal, seconds) => {
  const file = Buffer.from(waveFileOf(signal));
  const samples = new Int16Array(file.buffer, file.byteOffset + 44);

  expect([
    file.toString('ascii', 0, 4),
    file.toString('ascii', 8, 16),
    file.toString('ascii', 36, 40),
  ]).toEqual(['RIFF', 'WAVEfmt ', 'data']);
  expect([file.readUInt32LE(4), file.readUInt32LE(40)]).toEqual([file.length - 8, samples.byteLength]);
  expect(Math.max(...samples.slice(-SAMPLE_RATE))).toBeGreaterThan(32_000);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  expect([samples.length / SAMPLE_RATE, sum(vibrationOf(signal)) / 1000]).toEqual([seconds, seconds]);
});
