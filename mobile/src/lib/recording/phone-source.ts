import type { Fix } from '@bringsel/core';
import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import * as Location from 'expo-location';
import i18next from 'i18next';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import { BRAND } from '../../brand';
import { reportFault } from '../crash-reports';
import type { AppSession } from '../session/app-session';
import type { FixSink, SourceWarning } from './position-source';

export const LOCATION_TASK = 'bringsel-recording';

const RECEIVER = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1_000, distanceInterval: 0 };

/** In the background, fixes are handed over a few at a time, which spares Android's quota of jobs. */
const BATCH_MS = 3_000;

/** Starting and stopping take a while, and must reach the system in the order that they were asked for. */
const inTurn = pLimit(1);

/** iOS reports what it does not know as negative. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export function fixesOf({ store, services }: AppSession, locations: Location.LocationObject[]): Fix[] {
  // Tracks go by the server's clock. A phone stamps fixes by the satellites or by its own clock, which can be wrong.
  const clockErrorMs = store.now() - services.now();
  const ageMs = store.now() - (locations.at(-1)?.timestamp ?? 0);
  const correctionMs = Math.abs(ageMs - clockErrorMs) < Math.abs(ageMs) ? clockErrorMs : 0;
  return locations.map(({ timestamp, coords }) => ({
    lat: coords.latitude,
    lon: coords.longitude,
    ele: coords.altitude || null,
    acc: coords.accuracy !== null && coords.accuracy < 0 ? Number.MAX_SAFE_INTEGER : coords.accuracy,
    speed: known(coords.speed),
    t: Math.round(timestamp + correctionMs),
  }));
}

async function startTask() {
  // Android starts the service only while the app shows. In the background, it is the task that has woken us.
  if (AppState.currentState === 'background') return;
  await Location.startLocationUpdatesAsync(LOCATION_TASK, {
    ...RECEIVER,
    deferredUpdatesInterval: BATCH_MS,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18next.t('recording.serviceTitle'),
      notificationBody: i18next.t('recording.serviceText'),
      notificationColor: BRAND.ground,
      killServiceOnDestroy: false,
    },
  });
}

async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  }
}

export const stopLocationTask = () => inTurn(stopTask);

/** Android hands each delivery to a job, drops jobs beyond an optimised app's quota, and may save power on the GPS. */
async function powerWarning(): Promise<SourceWarning | null> {
  if (Platform.OS !== 'android') return null;
  if (await isLowPowerModeEnabledAsync()) return 'batterySaver';
  return (await isBatteryOptimizationEnabledAsync()) ? 'batteryOptimised' : null;
}

/** It asks for no permission. Without the task, fixes come only while the app shows. */
async function receive(session: AppSession, sink: FixSink, signal: AbortSignal, wantsTask: boolean) {
  let watch: Location.LocationSubscription | undefined;

  async function connect(): Promise<SourceWarning | null> {
    watch?.remove();
    watch = undefined;
    if (signal.aborted) return null;
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'locationDenied';
    if (!(await Location.hasServicesEnabledAsync())) return 'locationOff';

    const inBackground = (await Location.getBackgroundPermissionsAsync()).granted;
    if (wantsTask && inBackground) await startTask();
    else
      watch = await Location.watchPositionAsync(
        { ...RECEIVER, mayShowUserSettingsDialog: false },
        (location) => sink.fixes(fixesOf(session, [location])),
      );
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    if (inBackground) return powerWarning();
    return wantsTask ? 'foregroundOnly' : null;
  }

  const reconnect = () =>
    inTurn(connect).then(sink.warning, (error: unknown) => {
      reportFault(error);
      sink.warning('locationOff');
    });

  // The user may come back from the system's settings with other permissions.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && void reconnect());
  signal.addEventListener('abort', () => {
    returns.remove();
    inTurn(connect).catch(reportFault);
    if (wantsTask) stopLocationTask().catch(reportFault);
  });
  await reconnect();
}

/** With background permission, fixes arrive through the location task. */
export const phoneSource = (session: AppSession) => (sink: FixSink, signal: AbortSignal) =>
  receive(session, sink, signal, true);

/** For the time before Start. */
export const phonePreview = (session: AppSession) => (sink: FixSink, signal: AbortSignal) =>
  receive(session, sink, signal, false);
