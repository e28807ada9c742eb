import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { locationAccess } from './location-access';
import { useLocationPrompt } from './location-prompts';
import { fixesOf, phonePreview, phoneSource } from './phone-source';

// These stand in for the system, so the tests show our side of it and not that a phone answers this way.
vi.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: vi.fn(() => ({ remove() {} })) },
  Linking: { sendIntent: vi.fn() },
  Platform: { OS: 'android' },
}));
vi.mock('expo-battery', () => ({
  isBatteryOptimizationEnabledAsync: vi.fn(),
  isLowPowerModeEnabledAsync: vi.fn(),
}));
vi.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: vi.fn(async () => ({ granted: false, canAskAgain: true })),
  requestBackgroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: vi.fn(),
  stopLocationUpdatesAsync: vi.fn(),
  watchPositionAsync: vi.fn(async () => ({ remove: vi.fn() })),
}));
beforeEach(() => void vi.resetAllMocks());

const NOW = Date.UTC(2026, 4, 16, 8);
const sessionWith = (deviceNow = NOW) => ({ store: { now: () => NOW }, services: { now: () => deviceNow } });
const locationAt = (timestamp) => ({
  timestamp,
  coords: { latitude: 49, longitude: 8, altitude: 0, accuracy: 5, speed: -1 },
});

async function listen(source = phoneSource) {
  const sink = { fixes: vi.fn(), warning: vi.fn() };
  const listening = new AbortController();
  await source(sessionWith())(sink, listening.signal);
  return { sink, listening };
}

test('without background permission it records on screen and warns, until the settings grant it', async () => {
  const { sink, listening } = await listen();
  expect(sink.warning).toHaveBeenLastCalledWith('foregroundOnly');
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  Location.watchPositionAsync.mock.lastCall[1](locationAt(NOW));
  expect(sink.fixes).toHaveBeenCalledWith([{ lat: 49, lon: 8, ele: null, acc: 5, speed: null, t: NOW }]);

  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  AppState.addEventListener.mock.lastCall[1]('active');
  await vi.waitFor(() => expect(sink.warning).toHaveBeenLastCalledWith(null));
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledOnce();
  expect(Location.watchPositionAsync.mock.settledResults[0].value.remove).toHaveBeenCalled();

  listening.abort();
  await vi.waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledOnce());
});

test('before Start it watches only with permission, and leaves the task to the recording', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await listen(phonePreview);
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();

  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  (await listen(phonePreview)).listening.abort();
  await listen();
  expect(Location.watchPositionAsync.mock.settledResults[0].value.remove).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledOnce();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("Android's ways of saving power get a warning, before Start too", async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  Battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(true);
  expect((await listen(phonePreview)).sink.warning).toHaveBeenLastCalledWith('batteryOptimised');
  Location.getBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await locationAccess.requestBackground(async () => true);
  expect(useLocationPrompt.getState().prompt.topic).toBe('batteryOptimised');
  Battery.isLowPowerModeEnabledAsync.mockResolvedValue(true);
  expect((await listen()).sink.warning).toHaveBeenLastCalledWith('batterySaver');
  await locationAccess.openSettings('batterySaver');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BATTERY_SAVER_SETTINGS');
});

test('an approximate location gets a warning', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ios: { accuracy: 'reduced' } });
  expect((await listen()).sink.warning).toHaveBeenLastCalledWith('approximate');
});

test('the system asks for background permission only after our explanation was accepted', async () => {
  await locationAccess.requestBackground(async () => false);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  await locationAccess.requestBackground(async () => true);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledOnce();
});

test("fixes go by the server's clock, whether a wrong clock or the satellites stamped them", () => {
  const wrong = NOW + 3_600_000;
  expect([wrong, NOW].map((stamp) => fixesOf(sessionWith(wrong), [locationAt(stamp)])[0].t)).toEqual([
    NOW,
    NOW,
  ]);
});
