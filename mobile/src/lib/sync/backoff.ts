const FIRST_DELAY_MS = 500;

/** Doubles up to `longestMs`. The jitter keeps a whole team from retrying in step. */
export const backoffMs = (failures: number, longestMs: number) =>
  Math.min(longestMs, FIRST_DELAY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
