import type { Language } from '@bringsel/core';
import type { Callout } from './callout';

const en = {
  locale: 'en-GB',
  alert: 'ALERT',
  exercise: 'EXERCISE',
  standDown: 'STAND DOWN',
  searches: {
    mantrailing: 'Mantrailing',
    area: 'Area search',
    rubble: 'Rubble search',
    avalanche: 'Avalanche search',
    cadaver: 'Cadaver search',
    object: 'Object search',
    drone: 'Drone search',
  },
  canYouCome: 'Can you come?',
  raisedAt: (time: string) => `Raised ${time}.`,
  detailsInApp: 'The briefing is in the Bringsel app.',
  standDownText: 'You are no longer needed. If you are on your way, turn back.',
  closedText: 'This alert is closed. Nobody else is needed.',
  overText: 'This mission is over.',
  answeringAs: (name: string) => `You are answering as ${name}.`,
  dog: 'Dog',
  noDog: 'No dog',
  availableIn: 'Available, there in',
  unavailable: 'Unavailable',
  changeAnswer: 'Change your answer',
  youAreComing: 'The commander knows that you are coming.',
  expectedAt: (time: string) => `You are expected ${time}.`,
  youDeclined: 'The commander knows that you are unavailable.',
  meetingPoint: 'Meeting point',
  openApp: 'Open in Bringsel',
  deadLink: 'This link no longer works',
  deadLinkText: 'It has expired, or it was cut off on the way. Open Bringsel to see your alerts.',
};

const de: typeof en = {
  locale: 'de',
  alert: 'ALARM',
  exercise: 'ÜBUNG',
  standDown: 'ABBRUCH',
  searches: {
    mantrailing: 'Mantrailing',
    area: 'Flächensuche',
    rubble: 'Trümmersuche',
    avalanche: 'Lawinensuche',
    cadaver: 'Leichensuche',
    object: 'Gegenstandssuche',
    drone: 'Drohnensuche',
  },
  canYouCome: 'Kannst du kommen?',
  raisedAt: (time) => `Ausgelöst: ${time}.`,
  detailsInApp: 'Die Lage steht in der Bringsel-App.',
  standDownText: 'Du wirst nicht mehr gebraucht. Falls du unterwegs bist, kehr um.',
  closedText: 'Dieser Alarm ist geschlossen. Es wird niemand mehr gebraucht.',
  overText: 'Dieser Einsatz ist beendet.',
  answeringAs: (name) => `Du antwortest als ${name}.`,
  dog: 'Hund',
  noDog: 'Kein Hund',
  availableIn: 'Verfügbar, vor Ort in',
  unavailable: 'Nicht verfügbar',
  changeAnswer: 'Rückmeldung ändern',
  youAreComing: 'Die Einsatzleitung weiß, dass du kommst.',
  expectedAt: (time) => `Erwartete Ankunft: ${time}.`,
  youDeclined: 'Die Einsatzleitung weiß, dass du nicht verfügbar bist.',
  meetingPoint: 'Treffpunkt',
  openApp: 'In Bringsel öffnen',
  deadLink: 'Dieser Link funktioniert nicht mehr',
  deadLinkText:
    'Er ist abgelaufen oder wurde unterwegs abgeschnitten. Öffne Bringsel, um deine Alarme zu sehen.',
};

/** The text of alert mails and of the answer page. */
export const WORDS: Record<Language, typeof en> = { en, de };

export function headlineOf({ alert, organization, user }: Callout, news?: string) {
  const words = WORDS[user.language];
  const kind = [news, alert.exercise && words.exercise].filter(Boolean).join(', ') || words.alert;
  return `${kind}: ${words.searches[alert.searchType]}, ${organization.name}`;
}

export const clockTime = (instant: number, { organization: { timeZone }, user }: Callout) =>
  new Date(instant).toLocaleString(WORDS[user.language].locale, {
    timeZone,
    weekday: 'long',
    hour: '2-digit',
    minute: '2-digit',
  });
