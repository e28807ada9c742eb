import type { Track } from '@bringsel/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordList } from '../../../lib/db/hooks';
import { ROLE_ICONS } from '../../tracks/role-icons';
import { TrackChoices } from '../../tracks/track-choices';
import { TrackRow } from '../../tracks/track-row';
import { Labelled, Row, RowGroup, Sheet } from '../../ui';
import { ROLES_OF, type Pair, type Side } from './use-pair';

/** The runner's and the dog's track. Pressing one offers others. */
export function PairChoice({ pair }: { pair: Pair }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<Side | null>(null);
  return (
    <>
      <RowGroup>
        {(['runner', 'dog'] as const).map((side) => {
          const [track, open] = [pair[side], () => setChoosing(side)];
          return track ? (
            <TrackRow key={side} track={track} onPress={open} />
          ) : (
            <Row key={side} icon={ROLE_ICONS[side]} title={t(`compare.choose.${side}`)} onPress={open} />
          );
        })}
      </RowGroup>
      {choosing && <SideSheet side={choosing} pair={pair} onClose={() => setChoosing(null)} />}
    </>
  );
}

function SideSheet({ side, pair, onClose }: { side: Side; pair: Pair; onClose(): void }) {
  const { t } = useTranslation();
  const tracks = useRecordList('track', {
    where: { role: { in: ROLES_OF[side] } },
    orderBy: 'date',
    descending: true,
  });
  const likely = pair.likely[side];
  const others = tracks.data?.filter(({ id }) => id !== likely?.id);

  const renderRow = (track: Track) => (
    <TrackRow
      key={track.id}
      track={track}
      role="radio"
      checked={track.id === pair[side]?.id}
      onPress={() => {
        onClose();
        router.setParams({ [`${side}Id`]: track.id });
      }}
    />
  );

  return (
    <Sheet title={t(`compare.choose.${side}`)} onClose={onClose}>
      {likely && (
        <Labelled label={t('compare.suggested')}>
          <RowGroup>{renderRow(likely)}</RowGroup>
        </Labelled>
      )}
      {!(likely && others?.length === 0) && (
        <TrackChoices query={{ ...tracks, data: others }} renderRow={renderRow} />
      )}
    </Sheet>
  );
}
