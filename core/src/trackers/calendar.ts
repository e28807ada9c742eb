/** Midnight UTC of that day, or null if there is no such day. January is 1. */
export function utcDay(year: number, month: number, day: number): number | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.getTime() : null;
}

/** Milliseconds since midnight, or null if no clock shows that time. */
export const timeOfDay = (hours: number, minutes: number, seconds: number): number | null =>
  hours < 24 && minutes < 60 && seconds < 61
    ? Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000)
    : null;
