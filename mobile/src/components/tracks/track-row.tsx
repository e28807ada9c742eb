import { isHiddenTrail, type Track } from '@bringsel/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { useDogNameOf } from '../dogs/use-dogs';
import { SyncTag } from '../sync/sync-tag';
import { BlindTag } from '../trails/blind-tag';
import { Inline, Row, type RowProps } from '../ui';
import { TrackThumbnail } from './track-thumbnail';
import { UnfinishedTag } from './unfinished-track';

type Props = Pick<RowProps, 'onPress' | 'role' | 'checked' | 'action' | 'trailing'> & {
  track: Track & { syncState?: SyncState };
  /** Leaves out the date, for a list that is grouped by it. */
  underDay?: boolean;
};

/** Opens the track, unless `onPress` says otherwise. Of a blind trail it shows only the age. */
export function TrackRow({ track, underDay, ...row }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dogName = useDogNameOf()(track.dogId);
  const { id, role, date, syncState = 'synced' } = track;
  const recording = track.status === 'recording';

  const dog = !!dogName && !track.name.includes(dogName) && dogName;
  const who = joinParts((role !== 'dog' || !dog) && t(`trackRoles.${role}`), dog);
  // Until the end, the record's figures lag behind the points.
  const distance = !recording && format.distance(track.distanceM);
  const duration = !recording && track.durationS > 0 && format.duration(track.durationS);
  const facts = underDay
    ? [joinParts(who, format.time(date)), joinParts(distance, duration)]
    : [joinParts(who, distance), joinParts(format.dateAndTime(date), duration)];
  const lines = isHiddenTrail(track)
    ? [t('trails.blind'), track.startedAt && t('trails.laid', { when: format.fromNow(track.startedAt) })]
    : facts;

  return (
    <Row
      {...row}
      title={track.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<TrackThumbnail track={track} />}
      onPress={row.onPress ?? (() => router.push(`/tracks/${id}`))}
    >
      {(recording || syncState !== 'synced' || track.revealedAt !== null) && (
        <Inline wrap gap="xs">
          <BlindTag track={track} />
          {recording ? <UnfinishedTag track={track} /> : <SyncTag state={syncState} quiet />}
        </Inline>
      )}
    </Row>
  );
}
