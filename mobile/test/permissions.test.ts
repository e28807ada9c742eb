import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const config = JSON.parse(
  execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
);
const { ios, android } = config._internal.modResults;

it('Android gets no permission from a plugin that the app does not use', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // The image picker needs it for the camera before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('iOS explains each permission in our own words, in both languages', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(Object.keys(config.locales.de.ios).sort()).toEqual(reasons.sort());
  expect(reasons.filter((key) => !ios.infoPlist[key].startsWith('Bringsel'))).toEqual([]);
});

it('iOS keeps location and Bluetooth running in the background', () => {
  // expo-task-manager adds `fetch` by itself.
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['bluetooth-central', 'fetch', 'location']);
});
