import type { Session } from '@bringsel/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useMyDogs } from '../dogs/use-dogs';
import { TrackRow } from '../tracks/track-row';
import { TrainingRow } from '../training/training-row';
import { Button, Loaded, RowGroup, Section, Text } from '../ui';
import { useMyEntry, useSessionWork } from './queries';

/** The training that was logged at a session, and its tracks. */
export function SessionWork({
  session: { id: sessionId },
  invitesLogging,
}: {
  session: Session;
  invitesLogging: boolean;
}) {
  const { t } = useTranslation();
  const work = useSessionWork(sessionId);
  const hasDog = !!useMyDogs().data?.length;
  const broughtIds = useMyEntry('sessionAnswer', sessionId)?.dogIds ?? [];
  if (!invitesLogging && !work.data?.trainings.length) return null;

  const dogId =
    broughtIds.find((id) => !work.data?.trainings.some((training) => training.dogId === id)) ?? broughtIds[0];
  const logTraining = () =>
    router.push({ pathname: '/training/new', params: { sessionId, ...(dogId && { dogId }) } });

  return (
    <Loaded query={work}>
      {({ trainings, tracks }) => (
        <>
          <Section title={t('nav.training')}>
            {trainings.length === 0 ? (
              <Text variant="compact" tone="muted">
                {t('sessions.noTraining')}
              </Text>
            ) : (
              <RowGroup>
                {trainings.map((training) => (
                  <TrainingRow key={training.id} training={training} underDay />
                ))}
              </RowGroup>
            )}
            {hasDog && <Button icon={Plus} label={t('sessions.logTraining')} onPress={logTraining} />}
          </Section>
          {tracks.length > 0 && (
            <Section title={t('nav.tracks')}>
              <RowGroup>
                {tracks.map((track) => (
                  <TrackRow key={track.id} track={track} underDay />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </Loaded>
  );
}
