import { TRACKER_POSITION, type TrackerPosition } from '@bringsel/core';
import type { PositionSource } from '../recording/position-source';
import type { AppSession } from '../session/app-session';
import { whenAborted } from './bluetooth';
import { fetchTrackerStatus } from './tracker-api';

/** Shows where the tracker is. Its track needs no connection from this device, since the server writes it. */
export const networkSource =
  ({ api, realtime }: AppSession, trackerId: string): PositionSource =>
  async (sink, signal) => {
    let newestAt = 0;

    /** A backlog must not put the dog back where it was. */
    function show(position: TrackerPosition | null) {
      if (position?.trackerId !== trackerId || position.t <= newestAt) return;
      newestAt = position.t;
      sink.battery(position.battery);
      void sink.fixes([position]);
    }

    function follow({ connected }: { connected: boolean }) {
      sink.warning(connected ? null : 'offline');
      // If this fails, the tracker's next position makes up for it.
      if (connected)
        fetchTrackerStatus(api, trackerId).then(
          ({ latest }) => show(latest),
          () => {},
        );
    }

    const stops = [realtime.on(TRACKER_POSITION, show), realtime.status.subscribe(follow)];
    follow(realtime.status.getState());
    await whenAborted(signal);
    stops.forEach((stop) => stop());
  };
