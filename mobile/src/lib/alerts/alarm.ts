// Android stops the app's timers in the background, so nothing here loops: it could ring until the battery is flat.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform, Vibration } from 'react-native';
import { vibrationOf, waveFileOf, type Signal } from './alarm-tone';

export function startVibration(signal: Signal): () => unknown {
  Vibration.vibrate([0, ...vibrationOf(signal)]);
  return () => Vibration.cancel();
}

/** Resolves to how to stop it. */
export async function startSound(signal: Signal): Promise<() => unknown> {
  // iOS gives no audio session to an app in the background. The notification sounds there.
  if (Platform.OS === 'ios' && AppState.currentState === 'background') return () => {};
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const wave = waveFileOf(signal);
  const file = new File(Paths.cache, `${signal}.wav`);
  if (!file.exists || file.size !== wave.length) {
    file.create({ overwrite: true });
    file.write(wave);
  }
  const player = createAudioPlayer({ uri: file.uri });
  player.play();
  return () => {
    player.pause();
    // `remove` keeps it from resuming with the app, and only `release` frees the native player.
    player.remove();
    player.release();
  };
}
