import { useEffect, useReducer } from 'react';
import { useSession } from '../session/hooks';
import { useRecording } from './hooks';
import { elapsedMsOf } from './recording';

/** The elapsed time of the recording that is running or paused, or null without one. */
export function useRecordingSeconds(): number | null {
  const { store } = useSession();
  const recording = useRecording();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const elapsedMs = recording && elapsedMsOf(recording, store.now());
  useEffect(() => {
    if (recording?.state !== 'running') return;
    const timer = setTimeout(tick, 1_000 - (elapsedMs! % 1_000));
    return () => clearTimeout(timer);
  });
  return elapsedMs === null ? null : Math.floor(elapsedMs / 1_000);
}
