export const SAMPLE_RATE = 22_050;

const NOTE_SECONDS = 0.2;
const FADE_SECONDS = 0.01;
/** Two pitches that small speakers play loudly, then a rest. */
const NOTES_HZ = [988, 1319, 988, 1319, 988, 1319, 0, 0, 0];

/** One round of the alarm, from -1 to 1. */
export function alarmSamples(): Float32Array<ArrayBuffer> {
  const perNote = NOTE_SECONDS * SAMPLE_RATE;
  return Float32Array.from({ length: perNote * NOTES_HZ.length }, (_, index) => {
    const seconds = (index % perNote) / SAMPLE_RATE;
    // Without the fade, each note would start and end with a click.
    const loudness = Math.min(1, seconds / FADE_SECONDS, (NOTE_SECONDS - seconds) / FADE_SECONDS);
    return loudness * Math.sin(2 * Math.PI * NOTES_HZ[Math.floor(index / perNote)]! * seconds);
  });
}

/** A mono, 16-bit WAV file. */
export function asWaveFile(samples: Float32Array): Uint8Array {
  const HEADER_BYTES = 44;
  const dataBytes = samples.length * 2;
  const file = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(file.buffer);
  const tag = (at: number, name: string) => file.set(new TextEncoder().encode(name), at);

  tag(0, 'RIFF');
  view.setUint32(4, file.length - 8, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // length of this section
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true); // bytes a second
  view.setUint16(32, 2, true); // bytes a sample
  view.setUint16(34, 16, true); // bits a sample
  tag(36, 'data');
  view.setUint32(40, dataBytes, true);
  samples.forEach((sample, index) => view.setInt16(HEADER_BYTES + index * 2, sample * 0x7fff, true));
  return file;
}
