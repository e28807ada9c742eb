import { useEffect } from 'react';
import { reportFault } from '../crash-reports';
import { startSound, startVibration } from './alarm';
import type { Signal } from './alarm-tone';

/** Sounds and vibrates while `ringing`, until the signal ends. */
export function useAlarm(ringing: boolean, signal: Signal = 'alarm') {
  useEffect(() => {
    if (!ringing) return;
    const stopVibration = startVibration(signal);
    const sound = startSound(signal).catch(reportFault);
    return () => {
      stopVibration();
      sound.then((stopSound) => stopSound?.()).catch(reportFault);
    };
  }, [ringing, signal]);
}
