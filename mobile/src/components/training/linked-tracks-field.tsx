import { factsFromTracks } from '@bringsel/core';
import { without } from 'es-toolkit';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../lib/session/hooks';
import { useField } from '../forms';
import { TrackPickerSheet } from '../tracks/track-picker-sheet';
import { TrackRow } from '../tracks/track-row';
import { Button, IconButton, Labelled, RowGroup } from '../ui';
import { useLinkedTracks } from './use-linked-tracks';
import { suggest, type TrainingFormState } from './use-training-form';

/** With `fillsIn`, the chosen tracks also set the date, dog, type, duration and trail age. */
export function LinkedTracksField({ form, fillsIn }: { form: TrainingFormState; fillsIn: boolean }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [picking, setPicking] = useState(false);
  const { value, onChange, error } = useField(form, 'trackIds');
  const trackIds = (value ?? []) as string[];
  const tracks = useLinkedTracks(trackIds);

  async function link(ids: string[]) {
    onChange(ids);
    if (fillsIn) suggest(form, factsFromTracks(await store.find('track', { id: { in: ids } })));
  }

  return (
    <Labelled label={t('nav.tracks')} error={error}>
      {tracks.length > 0 && (
        <RowGroup>
          {tracks.map((track) => (
            <TrackRow
              key={track.id}
              track={track}
              onPress={() => setPicking(true)}
              action={
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('training.unlinkTrack', { name: track.name })}
                  onPress={() => link(without(trackIds, track.id))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button kind="plain" icon={Route} label={t('training.linkTracks')} onPress={() => setPicking(true)} />
      {picking && (
        <TrackPickerSheet selectedIds={trackIds} onChange={link} onClose={() => setPicking(false)} />
      )}
    </Labelled>
  );
}
