import type { Track, TrainingRecord } from '@bringsel/core';
import { without } from 'es-toolkit';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { TrainingChoices } from '../training/training-choices';
import { TrainingRow } from '../training/training-row';
import { Button, Row, RowGroup, Section, Sheet, showToast } from '../ui';

/** The trainings that a track is linked to. */
export function TrackTrainings({ track, mine }: { track: Track; mine: boolean }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [linking, setLinking] = useState(false);
  const { data: trainings = [] } = useRecords('trainingRecord', {
    where: { handlerId: track.ownerId, trackIds: { has: track.id } },
    orderBy: 'date',
  });

  async function unlink({ id, trackIds }: TrainingRecord) {
    await store.update('trainingRecord', id, { trackIds: without(trackIds, track.id) });
    showToast(t('tracks.unlinked'), () => store.update('trainingRecord', id, { trackIds }));
  }

  function finishLinking(href?: string) {
    setLinking(false);
    if (href) router.push(href);
  }

  if (!mine && trainings.length === 0) return null;
  return (
    <Section title={t('nav.training')}>
      {trainings.map((training) => (
        <RowGroup key={training.id}>
          <TrainingRow training={training} />
          {mine && (
            <Button kind="quiet" icon={Unlink} label={t('tracks.unlink')} onPress={() => unlink(training)} />
          )}
        </RowGroup>
      ))}
      {mine && (
        <RowGroup>
          <Row icon={Link} title={t('tracks.link')} onPress={() => setLinking(true)} />
        </RowGroup>
      )}
      {linking && (
        <Sheet title={t('tracks.link')} onClose={() => finishLinking()}>
          <TrainingChoices trackIds={[track.id]} dogId={track.dogId} onDone={finishLinking} />
        </Sheet>
      )}
    </Section>
  );
}
