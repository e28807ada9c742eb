import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

export const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? 'UTC';

export const deviceWallClock = (instant: number) => dayjs(instant).format('YYYY-MM-DDTHH:mm');

const placesIn = (timeZone: string) => timeZone.replaceAll('_', ' ').split('/').reverse();

export const cityOfTimeZone = (timeZone: string) => placesIn(timeZone)[0];
export const nameOfTimeZone = (timeZone: string) => placesIn(timeZone).join(', ');
