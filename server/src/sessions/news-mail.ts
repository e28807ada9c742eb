import { formatCoordinate, type Language, type Organization, type Session } from '@bringsel/core';
import { compact } from 'es-toolkit';
import type { News } from './news';

const en = {
  locale: 'en-GB',
  headline: { calledOff: 'Called off', onAgain: 'On again', moved: 'Moved' },
  lead: {
    calledOff: 'This session will not take place.',
    onAgain: 'This session takes place after all.',
    moved: 'This session has a new time or meeting point.',
  },
  meetingPoint: 'Meeting point',
  before: 'Before',
};

const de: typeof en = {
  locale: 'de',
  headline: { calledOff: 'Fällt aus', onAgain: 'Findet doch statt', moved: 'Verlegt' },
  lead: {
    calledOff: 'Diese Übung fällt aus.',
    onAgain: 'Diese Übung findet doch statt.',
    moved: 'Diese Übung hat eine neue Zeit oder einen neuen Treffpunkt.',
  },
  meetingPoint: 'Treffpunkt',
  before: 'Bisher',
};

const WORDS: Record<Language, typeof en> = { en, de };

type Facts = {
  news: News;
  known: Session;
  current: Session;
  team: Organization;
  language: Language;
  link: string;
};

export function newsMail({ news, known, current, team, language, link }: Facts) {
  const words = WORDS[language];
  const startOf = ({ start }: Session) =>
    new Date(start).toLocaleString(words.locale, {
      timeZone: team.timeZone,
      dateStyle: 'full',
      timeStyle: 'short',
    });
  function whenAndWhere(session: Session) {
    const { place, meetingPoint } = session;
    const where = compact([place, meetingPoint && formatCoordinate(meetingPoint, 'DD')]).join(', ');
    return compact([startOf(session), where && `${words.meetingPoint}: ${where}`]).join('\n');
  }

  const shown = news === 'calledOff' ? known : current;
  return {
    subject: `${words.headline[news]}: ${shown.title}, ${startOf(shown)}`,
    text: compact([
      words.lead[news],
      `${shown.title} (${team.name})\n${whenAndWhere(shown)}`,
      news === 'moved' && `${words.before}:\n${whenAndWhere(known)}`,
      link,
    ]).join('\n\n'),
  };
}
