import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../ui';
import { TrackChoices } from './track-choices';
import { TrackRow } from './track-row';
import { useMyTracks } from './use-my-tracks';

type Props = { selectedIds: readonly string[]; onChange(ids: string[]): unknown; onClose(): void };

/** Ticks any number of the user's own tracks. Like every sheet, it is open while it is rendered. */
export function TrackPickerSheet({ selectedIds, onChange, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('tracks.choose')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TrackChoices
        query={useMyTracks()}
        renderRow={(track) => (
          <TrackRow
            key={track.id}
            track={track}
            role="checkbox"
            checked={selectedIds.includes(track.id)}
            onPress={() => onChange(xor(selectedIds, [track.id]))}
          />
        )}
      />
    </Sheet>
  );
}
