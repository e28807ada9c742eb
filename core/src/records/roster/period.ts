import { Refusal } from '../../refusal';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function checkPeriod(start: number, end: number, maxDays: number) {
  if (end <= start) throw new Refusal('period_backwards', 'The end must lie after the start.');
  // A change of the clocks can make the longest period an hour longer.
  if (end - start > maxDays * DAY_MS + HOUR_MS)
    throw new Refusal('period_too_long', `It may last ${maxDays} days at most.`, { details: { maxDays } });
}
