import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { useDogNameOf } from '../dogs/use-dogs';
import { SyncTag } from '../sync/sync-tag';
import { TrackThumbnail } from '../tracks/track-thumbnail';
import { Row } from '../ui';
import { ResultTag } from './result-tag';
import { SEARCH_TYPE_ICONS } from './search-type-icons';

type Props = { training: Stored<'trainingRecord'>; underDay?: boolean };

/** `underDay` leaves out the date, for a list that is grouped by it. */
export const TrainingRow = memo(function TrainingRow({ training, underDay }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dogNameOf = useDogNameOf();
  const { id, type, date, score, result } = training;
  return (
    <Row
      title={t(`searchTypes.${type}`)}
      subtitle={joinParts(
        dogNameOf(training.dogId),
        underDay ? format.time(date) : format.date(date),
        score !== null && t('training.points', { count: score }),
      )}
      icon={SEARCH_TYPE_ICONS[type]}
      leading={
        training.trackIds.length > 0 ? <LinkedThumbnail trackId={training.trackIds.at(-1)!} /> : undefined
      }
      tag={
        <>
          <ResultTag result={result} />
          <SyncTag state={training.syncState} quiet />
        </>
      }
      onPress={() => router.push(`/training/${id}`)}
    />
  );
}, isEqual);

const NOT_LOADED = { shape: '', role: 'dog', blind: null } as const;

function LinkedThumbnail({ trackId }: { trackId: string }) {
  return <TrackThumbnail track={useRecord('track', trackId).data ?? NOT_LOADED} />;
}
