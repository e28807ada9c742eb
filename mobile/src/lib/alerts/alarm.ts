import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Vibration } from 'react-native';
import { alarmSamples, asWaveFile } from './alarm-tone';

export function startVibration(): () => unknown {
  Vibration.vibrate([0, 1200, 600], true);
  return () => Vibration.cancel();
}

/** Resolves to how to stop it. */
export async function startSound(): Promise<() => unknown> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const file = new File(Paths.cache, 'alarm.wav');
  file.create({ overwrite: true });
  file.write(asWaveFile(alarmSamples()));
  const player = createAudioPlayer({ uri: file.uri });
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
  };
}
