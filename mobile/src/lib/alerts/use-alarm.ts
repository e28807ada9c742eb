import { once } from 'es-toolkit';
import { useEffect } from 'react';
import { reportFault } from '../crash-reports';
import { startSound, startVibration } from './alarm';

const RINGS_FOR_MS = 60_000;

/** Sounds and vibrates while `ringing`, for a minute at most. */
export function useAlarm(ringing: boolean) {
  useEffect(() => {
    if (!ringing) return;
    const stopVibration = startVibration();
    const sound = startSound().catch(reportFault);
    const stop = once(() => {
      stopVibration();
      sound.then((stopSound) => stopSound?.()).catch(reportFault);
    });
    const timer = setTimeout(stop, RINGS_FOR_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [ringing]);
}
