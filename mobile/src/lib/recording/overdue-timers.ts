const PROBE_MS = 3_000;
const REST_MS = 60_000;

type Probe = { dueAt: number; stopWaiting?: () => void };

/**
 * In Android's background, timers fire only on a frame during a task, and most tasks end before the next frame.
 * A tracker would then not reconnect, nor an upload be retried. A task that awaits the returned function stays for
 * that frame whenever timers are overdue.
 */
export function overdueTimersWaiter() {
  let probe: Probe | null = null;

  return async () => {
    if (!probe) {
      probe = { dueAt: Date.now() + PROBE_MS };
      setTimeout(() => {
        probe?.stopWaiting?.();
        probe = null;
      }, PROBE_MS);
    } else if (probe.stopWaiting) {
      // The last task is still waiting, so timers are not firing even in a task.
      probe.stopWaiting();
      probe = { dueAt: Date.now() + REST_MS };
    } else if (Date.now() > probe.dueAt) {
      await new Promise<void>((resolve) => (probe!.stopWaiting = resolve));
    }
  };
}
