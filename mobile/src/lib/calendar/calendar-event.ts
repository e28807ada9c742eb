import dayjs from 'dayjs';
import { dayOf } from '../format';

export type CalendarEvent = {
  title: string;
  /** Epoch milliseconds, or a calendar day as `YYYY-MM-DD`. */
  start: number | string;
  /** With `allDay`, the last day that belongs to the event. */
  end: number | string;
  allDay?: boolean;
  notes?: string;
  location?: string;
  /** Lets a calendar that imports the event twice replace the first. */
  id?: string;
};

export const dayAfter = (when: CalendarEvent['end']) => dayOf(dayjs(when).add(1, 'day'));
