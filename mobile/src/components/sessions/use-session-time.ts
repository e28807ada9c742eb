import { wallClockAt, type Session } from '@bringsel/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../lib/format';
import { useOrganizations } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { cityOfTimeZone, deviceTimeZone, deviceWallClock } from '../team/time-zones';

export function useTimeZoneOf(orgId: string) {
  return useOrganizations().find(({ id }) => id === orgId)?.timeZone ?? deviceTimeZone();
}

/** A session's times by the team's clock. A device that is set to another is told whose time it is. */
export function useSessionTime(session: Session) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZoneOf(session.orgId);
  const start = wallClockAt(session.start, timeZone);
  const end = wallClockAt(session.end, timeZone);
  const elsewhere = start !== deviceWallClock(session.start);

  const span = `${format.time(start)} – ${dayOf(start) === dayOf(end) ? format.time(end) : format.dateAndTime(end)}`;
  const hours = elsewhere ? t('sessions.inZone', { span, city: cityOfTimeZone(timeZone) }) : span;
  // "Tomorrow" would be ambiguous between the two places.
  const day = elsewhere ? dayjs(start).format('ddd, ll') : format.day(start);
  return { start, day, hours, whole: `${day}, ${hours}` };
}
