const HOURS = String.raw`(?:h|hrs?|hours?|std\.?|stunden?)`;
const MINUTES = String.raw`(?:m|mins?\.?|minute[sn]?)`;

const DECIMAL = new RegExp(String.raw`^(\d{1,4}(?:[.,]\d*)?|[.,]\d+) ?${HOURS}?$`);
const CLOCK = new RegExp(String.raw`^(\d{0,4}):([0-5]\d) ?${HOURS}?$`);
const SPELLED = new RegExp(String.raw`^(\d{1,4}) ?${HOURS} ?([0-5]?\d) ?${MINUTES}?$`);
const ONLY_MINUTES = new RegExp(String.raw`^()(\d{1,4}) ?${MINUTES}$`);

/** Reads "1.5", "1,5", "1:30", "1 h 30" or "90 min". Null for anything else. */
export function parseHours(typed: string): number | null {
  const text = typed.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const decimal = DECIMAL.exec(text)?.[1];
  if (decimal) return Number(decimal.replace(',', '.'));
  const parts = CLOCK.exec(text) ?? SPELLED.exec(text) ?? ONLY_MINUTES.exec(text);
  return parts && (Number(parts[1]) * 60 + Number(parts[2])) / 60;
}

/** Text that `parseHours` reads as the same hours. */
export function hoursAsTyped(hours: number): string {
  const minutes = Math.round(hours * 60);
  if (minutes / 60 !== hours) return String(hours);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
