import { useRef, useState } from 'react';
import { showError } from './toast';

export type Action = () => unknown;

/** Runs a press handler once at a time, and shows its failure. Controls use it, so their handlers need no `try`. */
export function useAction(action: Action | undefined) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const outcome = action?.();
      if (outcome instanceof Promise) {
        setBusy(true);
        await outcome;
      }
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
