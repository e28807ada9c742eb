import { trainingRecordSchema, type Track } from '@bringsel/core';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { TrainingChoices } from '../../training/training-choices';
import { Button, goBack, Notice, PagedRows, Screen, Section } from '../../ui';
import { TrackRow } from '../track-row';

export function ImportDone({ tracks }: { tracks: Track[] }) {
  const { t } = useTranslation();
  const count = tracks.length;
  const trackIds = tracks.map(({ id }) => id);
  const fitOneTraining = trainingRecordSchema.shape.trackIds.safeParse(trackIds).success;
  const leave = (href?: string) => (href ? router.replace(href) : goBack('/tracks'));
  return (
    <Screen
      title={t('gpx.import')}
      parent="/tracks"
      footer={<Button kind="plain" label={t('common.done')} onPress={() => leave()} />}
    >
      <Notice tone="good" icon={CircleCheck} title={t('gpx.imported', { count })} />
      {fitOneTraining && (
        <Section title={t('gpx.whichTraining', { count })}>
          <TrainingChoices
            trackIds={trackIds}
            dogId={tracks.find(({ dogId }) => dogId)?.dogId ?? null}
            onDone={leave}
          />
        </Section>
      )}
      <Section title={t('nav.tracks')}>
        <PagedRows items={tracks}>
          {(track) => <TrackRow key={track.id} track={track} onPress={() => leave(`/tracks/${track.id}`)} />}
        </PagedRows>
      </Section>
    </Screen>
  );
}
