import dayjs from 'dayjs';
import { dayOf } from '../../lib/format';

/** The end of a term that starts today and runs as many months as the last one did. */
export const nextTermEnd = (lastStart: string, lastEnd: string, today: string) =>
  dayOf(dayjs(today).add(Math.max(1, Math.round(dayjs(lastEnd).diff(lastStart, 'month', true))), 'month'));
