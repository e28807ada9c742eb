import { Vibration } from 'react-native';
import { vibrationOf, waveFileOf, type Signal } from './alarm-tone';

export function startVibration(signal: Signal): () => unknown {
  // Browsers let a page vibrate, and most let it sound, only once it has been touched.
  if (!navigator.userActivation?.hasBeenActive) return () => {};
  Vibration.vibrate(vibrationOf(signal));
  return () => Vibration.cancel();
}

export async function startSound(signal: Signal): Promise<() => unknown> {
  const audio = new Audio(URL.createObjectURL(new Blob([waveFileOf(signal)], { type: 'audio/wav' })));
  // It is refused in an untouched page, and cut short by a quick answer. The screen shows the news either way.
  audio.play().catch(() => {});
  return () => {
    audio.pause();
    URL.revokeObjectURL(audio.src);
  };
}
