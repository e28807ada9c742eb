export { addToCalendar } from './add-to-calendar';
export type { CalendarEvent } from './calendar-event';
