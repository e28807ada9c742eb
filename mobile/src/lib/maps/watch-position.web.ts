import type * as Native from './watch-position';

export const watchPosition: typeof Native.watchPosition = async (report, signal) => {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => report({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    (error) => error.code === error.PERMISSION_DENIED && report(null),
    { enableHighAccuracy: true },
  );
  signal.addEventListener('abort', () => navigator.geolocation.clearWatch(watchId));
};
