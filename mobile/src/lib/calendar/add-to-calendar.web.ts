import { shareFile } from '../files/share-file';
import { randomId } from '../ids';
import type { CalendarEvent } from './calendar-event';
import { writeIcs } from './write-ics';

export const addToCalendar = (event: CalendarEvent) =>
  shareFile({
    title: event.title,
    extension: 'ics',
    mimeType: 'text/calendar',
    content: writeIcs({ ...event, id: event.id ?? randomId() }, Date.now()),
  });
