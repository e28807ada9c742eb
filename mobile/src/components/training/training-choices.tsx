import type { TrainingRecord } from '@bringsel/core';
import { union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useDogNameOf } from '../dogs/use-dogs';
import { Row, RowGroup, showToast } from '../ui';
import { SEARCH_TYPE_ICONS } from './search-type-icons';

const RECENT_COUNT = 3;

type Props = { trackIds: string[]; dogId: string | null; onDone(href?: string): unknown };

/** Offers to log a new training for the tracks, or to add them to a recent one. The caller opens `href`, if given. */
export function TrainingChoices({ trackIds, dogId, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dogNameOf = useDogNameOf();
  const { store, userId } = useSession();
  const { data: recent = [] } = useRecords('trainingRecord', {
    where: { handlerId: userId, dogId: dogId ?? undefined },
    orderBy: 'date',
    descending: true,
    limit: RECENT_COUNT,
  });

  async function addTo({ id, trackIds: linked }: TrainingRecord) {
    await store.update('trainingRecord', id, { trackIds: union(linked, trackIds) });
    showToast(t('training.linked'), () => store.update('trainingRecord', id, { trackIds: linked }));
    onDone();
  }

  return (
    <RowGroup>
      <Row
        icon={Plus}
        title={t('training.logNew')}
        onPress={() => onDone(`/training/new?trackIds=${trackIds.join()}`)}
      />
      {recent
        .filter((training) => trackIds.some((id) => !training.trackIds.includes(id)))
        .map((training) => (
          <Row
            key={training.id}
            icon={SEARCH_TYPE_ICONS[training.type]}
            title={joinParts(t(`searchTypes.${training.type}`), dogNameOf(training.dogId))}
            subtitle={format.dayAndTime(training.date)}
            onPress={() => addTo(training)}
          />
        ))}
    </RowGroup>
  );
}
