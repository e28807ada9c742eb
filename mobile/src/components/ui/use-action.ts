import { useRef, useState } from 'react';
import { motionMs } from '../../theme';
import { showError } from './toast';

export type Action = () => unknown;

/** Runs a press handler once at a time, and shows its failure. Controls use it, so their handlers need no `try`. */
export function useAction(action: Action | undefined) {
  // Only a slow action shows as busy: a spinner would flicker on a quick one, and hold it up.
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    let slow: ReturnType<typeof setTimeout> | undefined;
    try {
      const outcome = action?.();
      if (outcome instanceof Promise) {
        slow = setTimeout(() => setBusy(true), motionMs.slow);
        await outcome;
      }
    } catch (error) {
      showError(error);
    } finally {
      clearTimeout(slow);
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
