import { expect, test } from 'vitest';
import { alarmSamples, asWaveFile } from './alarm-tone';

test('the alarm is a loud, complete WAV file that ends in silence, so it loops without a click', () => {
  const file = Buffer.from(asWaveFile(alarmSamples()));
  const samples = new Int16Array(file.buffer, file.byteOffset + 44);

  expect([
    file.toString('ascii', 0, 4),
    file.toString('ascii', 8, 16),
    file.toString('ascii', 36, 40),
  ]).toEqual(['RIFF', 'WAVEfmt ', 'data']);
  expect([file.readUInt32LE(4), file.readUInt32LE(40)]).toEqual([file.length - 8, samples.byteLength]);
  expect(Math.max(...samples)).toBeGreaterThan(32_000);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});
