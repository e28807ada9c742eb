import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { useDogNameOf } from '../dogs/use-dogs';
import { SyncTag } from '../sync/sync-tag';
import { BlindTag } from '../trails/blind-tag';
import { Column, Figures, Inline, Text } from '../ui';
import { UnfinishedTag } from './unfinished-track';

export function TrackSummary({ track, mine }: { track: Stored<'track'>; mine: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dogName = useDogNameOf()(track.dogId);
  const ownerName = useNameOf()(track.ownerId);
  const { distanceM, durationS, startedAt, receivedFrom } = track;
  const timed = [
    { label: t('tracks.duration'), value: format.duration(durationS) },
    { label: t('tracks.pace'), value: format.speed(distanceM / durationS) },
  ];
  return (
    <Column gap="md">
      <Figures
        perRow={2}
        figures={[
          { label: t('tracks.distance'), value: format.distance(distanceM) },
          ...(durationS > 0 ? timed : []),
          { label: t('tracks.points'), value: format.number(track.pointCount) },
        ]}
      />
      <Text variant="note" tone="muted">
        {joinParts(
          !mine && ownerName,
          dogName,
          startedAt ? format.dayAndTime(startedAt) : t('tracks.noTimes'),
          receivedFrom
            ? t('tracks.receivedFrom', { name: receivedFrom })
            : t(`tracks.sources.${track.source}`),
        )}
      </Text>
      <Inline wrap>
        {track.status === 'recording' && <UnfinishedTag track={track} />}
        {mine && <SyncTag state={track.syncState} />}
        <BlindTag track={track} withTime />
      </Inline>
    </Column>
  );
}
