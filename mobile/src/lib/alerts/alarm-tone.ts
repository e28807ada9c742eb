export const SAMPLE_RATE = 22_050;

const NOTE_SECONDS = 0.2;
const FADE_SECONDS = 0.01;

/** Pitches that small speakers play loudly, with 0 for a rest. The alarm lasts a minute. */
export const SIGNALS = {
  alarm: { notesHz: [988, 1319, 988, 1319, 988, 1319, 0, 0, 0], rounds: 33 },
  chime: { notesHz: [1319, 988, 0], rounds: 2 },
};
export type Signal = keyof typeof SIGNALS;

/** Milliseconds of buzzing and of rest, in turn and in step with the sound. */
export function vibrationOf(signal: Signal): number[] {
  const { notesHz, rounds } = SIGNALS[signal];
  const sounding = notesHz.indexOf(0);
  const round = [sounding, notesHz.length - sounding].map((notes) => notes * (NOTE_SECONDS * 1000));
  return Array.from({ length: rounds }, () => round).flat();
}

/** One round, from -1 to 1. */
function samplesOf(signal: Signal) {
  const { notesHz } = SIGNALS[signal];
  const perNote = NOTE_SECONDS * SAMPLE_RATE;
  return Float32Array.from({ length: perNote * notesHz.length }, (_, index) => {
    const seconds = (index % perNote) / SAMPLE_RATE;
    // Without the fade, each note would start and end with a click.
    const loudness = Math.min(1, seconds / FADE_SECONDS, (NOTE_SECONDS - seconds) / FADE_SECONDS);
    return loudness * Math.sin(2 * Math.PI * notesHz[Math.floor(index / perNote)]! * seconds);
  });
}

/** All rounds, as a mono, 16-bit WAV file. */
export function waveFileOf(signal: Signal) {
  const HEADER_BYTES = 44;
  const round = new Uint8Array(Int16Array.from(samplesOf(signal), (sample) => sample * 0x7fff).buffer);
  const dataBytes = round.length * SIGNALS[signal].rounds;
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
  for (let at = HEADER_BYTES; at < file.length; at += round.length) file.set(round, at);
  return file;
}
