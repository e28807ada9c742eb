import type { TrainingRecord } from '@bringsel/core';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { TrackPickerSheet } from '../tracks/track-picker-sheet';
import { TrackRow } from '../tracks/track-row';
import { CompareRow } from '../trails/compare-row';
import { Row, RowGroup, Section } from '../ui';
import { useLinkedTracks } from './use-linked-tracks';

export function TrainingTracks({ training, isOwn }: { training: TrainingRecord; isOwn: boolean }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [picking, setPicking] = useState(false);
  const tracks = useLinkedTracks(training.trackIds);
  const pick = () => setPicking(true);
  if (!isOwn && tracks.length === 0) return null;
  return (
    <Section
      title={t('nav.tracks')}
      action={isOwn && tracks.length > 0 && { label: t('training.linkTracks'), onPress: pick }}
    >
      <RowGroup>
        {tracks.length === 0 && <Row icon={Route} title={t('training.linkTracks')} onPress={pick} />}
        {tracks.map((track) => (
          <TrackRow key={track.id} track={track} />
        ))}
        {tracks.length > 1 && <CompareRow tracks={tracks} />}
      </RowGroup>
      {picking && (
        <TrackPickerSheet
          selectedIds={training.trackIds}
          onChange={(trackIds) => store.update('trainingRecord', training.id, { trackIds })}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
