import { arrivalOf, type Alert, type AlertResponse } from '@bringsel/core';
import i18next from 'i18next';
import { joinParts, type Format } from '../format';
import type { AlertNews } from './news';

/** "Alert · Area" or "Exercise · Rubble". */
export const describeKind = ({ exercise, searchType }: Alert) =>
  joinParts(
    i18next.t(exercise ? 'alerts.exercise' : 'recordTypes.alert'),
    i18next.t(`searchTypes.${searchType}`),
  );

export const describeNews = ({ kind, alert }: AlertNews) =>
  kind === 'call' ? describeKind(alert) : i18next.t(`alerts.news.${kind}`);

/** "ETA 03:25 (15 min) · With Kira". */
export function describeComing(response: AlertResponse, format: Format) {
  const arrival = arrivalOf(response);
  return joinParts(
    arrival !== null && i18next.t('alerts.thereAt', { time: format.time(arrival), minutes: response.etaMin }),
    response.dogName ? i18next.t('alerts.withDog', { name: response.dogName }) : i18next.t('common.noDog'),
  );
}
