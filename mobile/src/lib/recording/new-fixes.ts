import { isRealPosition, type Fix } from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import type { FeedState } from './recording';

const CLOCK_SLACK_MS = 5_000;

/** What is new in a delivery, in order. The system can deliver in any order, and again after a restart. */
export function newFixes(delivered: Fix[], { fix, segments }: FeedState, now: number): Fix[] {
  const fixes = sortBy(delivered.filter(isRealPosition), ['t']);
  const reached = Math.max(fix?.t ?? 0, segments.at(-1)?.at(-1)?.t ?? 0);
  const isCurrent = Math.abs((fixes.at(-1)?.t ?? 0) - now) < CLOCK_SLACK_MS;
  // The clock was set back. Until it catches up, the track's time stands almost still and its way goes on.
  if (isCurrent && reached > now + CLOCK_SLACK_MS) {
    return fixes.map((current, index) => ({ ...current, t: reached + 1 + index }));
  }
  return fixes.filter(({ t }) => t > reached);
}
