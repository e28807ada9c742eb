import { Vibration } from 'react-native';
import { alarmSamples, SAMPLE_RATE } from './alarm-tone';

export function startVibration(): () => unknown {
  // Browsers let a page vibrate, and most let it sound, only once it has been touched.
  const buzz = () => navigator.userActivation?.hasBeenActive && Vibration.vibrate(1200);
  buzz();
  const timer = setInterval(buzz, 1800);
  return () => clearInterval(timer);
}

export async function startSound(): Promise<() => unknown> {
  const audio = new AudioContext();
  const samples = alarmSamples();
  const buffer = audio.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(audio, { buffer, loop: true });
  source.connect(audio.destination);
  source.start();
  return () => audio.close();
}
