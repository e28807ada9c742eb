import type { Session } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOrganizations } from '../../lib/session/hooks';
import { useNow } from '../../lib/use-now';
import { HeroCard } from '../home/hero-card';
import { Button } from '../ui';
import { standingOf, useMyEntry, useNextSessionIn } from './queries';
import { StandingTag } from './standing-tag';
import { useSessionTime } from './use-session-time';

/** Across all the user's organizations: null if there is none, undefined while it loads. */
export const useNextSession = () =>
  useNextSessionIn(useOrganizations().flatMap(({ id, modules }) => (modules.includes('training') ? id : [])));

export function NextSessionHero({ session }: { session: Session }) {
  const { t } = useTranslation();
  const answer = useMyEntry('sessionAnswer', session.id);
  const running = useNow() >= session.start;
  const { whole } = useSessionTime(session);
  return (
    <HeroCard
      eyebrow={t(running ? 'sessions.running' : 'sessions.next')}
      title={session.title}
      text={`${whole}\n${session.place}`.trim()}
    >
      <Button
        label={t(answer === null && !running ? 'sessions.answerNow' : 'sessions.open')}
        onPress={() => router.push(`/sessions/${session.id}`)}
      />
      {answer && <StandingTag standing={standingOf(answer)} />}
    </HeroCard>
  );
}
