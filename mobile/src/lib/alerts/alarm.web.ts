import { Vibration } from 'react-native';
import { SAMPLE_RATE, samplesOf, SIGNALS, vibrationOf, type Signal } from './alarm-tone';

export function startVibration(signal: Signal): () => unknown {
  // Browsers let a page vibrate, and most let it sound, only once it has been touched.
  if (!navigator.userActivation?.hasBeenActive) return () => {};
  Vibration.vibrate(vibrationOf(signal));
  return () => Vibration.cancel();
}

export async function startSound(signal: Signal): Promise<() => unknown> {
  const audio = new AudioContext();
  const samples = samplesOf(signal);
  const buffer = audio.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(audio, { buffer, loop: true });
  source.connect(audio.destination);
  source.start(0, 0, buffer.duration * SIGNALS[signal].rounds);
  return () => audio.close();
}
