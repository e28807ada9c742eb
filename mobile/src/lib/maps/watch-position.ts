import type { LatLon } from '@bringsel/core';
import * as Location from 'expo-location';

export type MyPosition = LatLon & { accuracyM: number };

/** Reports positions, or null if the user does not allow it, until `signal` aborts. */
export async function watchPosition(report: (position: MyPosition | null) => void, signal: AbortSignal) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted || !(await Location.hasServicesEnabledAsync())) return report(null);
  const watch = await Location.watchPositionAsync({ accuracy: Location.Accuracy.Highest }, ({ coords }) =>
    report({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0 }),
  );
  if (signal.aborted) watch.remove();
  else signal.addEventListener('abort', () => watch.remove());
}
