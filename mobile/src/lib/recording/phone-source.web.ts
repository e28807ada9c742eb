import type { AppSession } from '../session/app-session';
import type { FixSink } from './position-source';

/** A browser reports only changes, and can go silent for good. A new watch reports at once. */
const REWATCH_MS = 10_000;

export const phoneSource =
  ({ store }: AppSession) =>
  async (sink: FixSink, signal: AbortSignal) => {
    let watchId = 0;
    let silence: ReturnType<typeof setTimeout>;

    function unwatch() {
      clearTimeout(silence);
      navigator.geolocation.clearWatch(watchId);
    }

    function expectFix() {
      clearTimeout(silence);
      silence = setTimeout(watch, REWATCH_MS);
    }

    function watch() {
      unwatch();
      expectFix();
      watchId = navigator.geolocation.watchPosition(
        ({ coords: { latitude, longitude, altitude, accuracy, speed } }) => {
          expectFix();
          sink.warning('pageMustStayOpen');
          void sink.fixes([
            { lat: latitude, lon: longitude, ele: altitude, acc: accuracy, speed, t: store.now() },
          ]);
        },
        // The other errors mean "no position just now".
        (error) => error.code === error.PERMISSION_DENIED && sink.warning('locationDenied'),
        { enableHighAccuracy: true, maximumAge: 0 },
      );
    }

    sink.warning('pageMustStayOpen');
    signal.addEventListener('abort', unwatch);
    watch();
  };

/** For the time before Start. Without the permission, watching would make the browser ask for it. */
export const phonePreview = (session: AppSession) => async (sink: FixSink, signal: AbortSignal) => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'granted' && !signal.aborted) await phoneSource(session)(sink, signal);
};
