// Unlike its successor, this call opens the system's own form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Refusal } from '@bringsel/core';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { dayOf } from '../format';
import { dayAfter, type CalendarEvent } from './calendar-event';

const FIRST_IOS_WITHOUT_PERMISSION = 17;

/** Opens the phone's form for a new event, filled in. In a browser, it downloads an .ics file. */
export async function addToCalendar({ title, start, end, allDay = false, notes, location }: CalendarEvent) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) throw new Refusal('calendar_denied', 'The calendar may not be used.');
  }
  // Android keeps whole days in UTC, up to the midnight that ends them.
  const span =
    allDay && Platform.OS === 'android'
      ? { startDate: new Date(dayOf(start)), endDate: new Date(dayAfter(end)) }
      : { startDate: dayjs(start).toDate(), endDate: dayjs(end).toDate() };
  await createEventInCalendarAsync({ title, allDay, notes, location, ...span });
}
