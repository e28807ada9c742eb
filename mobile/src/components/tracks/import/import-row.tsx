import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../lib/format';
import type { TrackToImport } from '../../../lib/gpx/import-tracks';
import { useFormat } from '../../../lib/use-format';
import { space } from '../../../theme';
import { Choices, Column, Inline, Labelled, Row, Tag } from '../../ui';
import { TrackThumbnail } from '../track-thumbnail';
import { useTrackOptions } from '../use-track-options';

type Props = { track: TrackToImport; onChange(changes: Partial<TrackToImport>): void };

export function ImportRow({ track, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roles, dogs } = useTrackOptions(track.dogId);
  const { name, startedAt, pointCount, wanted } = track;
  const size = joinParts(
    format.distance(track.distanceM),
    track.durationS > 0 && format.duration(track.durationS),
    t('gpx.points', { count: pointCount, amount: format.number(pointCount) }),
  );
  return (
    <Column gap="none" role="group" aria-label={name}>
      <Row
        role="checkbox"
        checked={wanted}
        onPress={() => onChange({ wanted: !wanted })}
        leading={<TrackThumbnail track={{ ...track, blind: null }} />}
        title={name}
        subtitle={`${startedAt ? format.dateAndTime(startedAt) : t('tracks.noTimes')}\n${size}`}
      >
        {track.alreadyHere && (
          <Inline>
            <Tag tone="caution" label={t('gpx.alreadyHere')} />
          </Inline>
        )}
      </Row>
      {wanted && (
        <Column gap="md" style={styles.choices}>
          <Labelled label={t('tracks.role')}>
            <Choices
              label={t('tracks.role')}
              options={roles}
              value={track.role}
              onChange={(role) => onChange({ role })}
            />
          </Labelled>
          {dogs.length > 1 && (
            <Labelled label={t('common.dog')}>
              <Choices
                label={t('common.dog')}
                options={dogs}
                value={track.dogId}
                onChange={(dogId) => onChange({ dogId })}
              />
            </Labelled>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choices: { padding: space.gutter, paddingTop: space.xs } });
