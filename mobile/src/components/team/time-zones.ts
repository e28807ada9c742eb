import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import i18next from 'i18next';

export const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? 'UTC';

export const deviceWallClock = (instant: number) => dayjs(instant).format('YYYY-MM-DDTHH:mm');

// `Intl` has no call that names a zone's city.
const placesIn = (timeZone: string) =>
  timeZone
    .split('/')
    .map((place) => i18next.t(`timeZonePlaces.${place}`, place.replaceAll('_', ' ')))
    .reverse();

export const cityOfTimeZone = (timeZone: string) => placesIn(timeZone)[0];
export const nameOfTimeZone = (timeZone: string) => placesIn(timeZone).join(', ');
