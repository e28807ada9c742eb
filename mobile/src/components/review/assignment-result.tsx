import Focus from 'lucide-react-native/icons/focus';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { themedStyles } from '../../theme';
import { TrackSwatch } from '../map';
import { LateTag } from '../missions/log/event-row';
import { Card, Column, Figures, IconButton, Inline, ProgressBar, Text } from '../ui';
import type { ReviewedAssignment, ReviewedTrack } from './use-review';
import type { ReviewWords } from './use-review-words';

export function TrackLines({ tracks, words }: { tracks: ReviewedTrack[]; words: ReviewWords }) {
  return tracks.map((track) => (
    <Inline key={track.id}>
      <TrackSwatch role={track.role} />
      <Column gap="none" align="flex-start" grow>
        <Text variant="label">{words.carrier(track)}</Text>
        <Text variant="note" tone={track.pointCount > 0 ? 'muted' : 'caution'}>
          {words.trackFacts(track)}
        </Text>
        {track.late && <LateTag />}
      </Column>
    </Inline>
  ));
}

type Props = {
  assignment: ReviewedAssignment;
  percent: number | undefined;
  words: ReviewWords;
  selected: boolean;
  onPress(): void;
};

export function AssignmentResult({ assignment, percent, words, selected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { name, areaPolygon, time, distances, tracks } = assignment;
  const coverage = words.coverage(assignment) ?? t('review.measuring');
  const figures = [
    ...(time ? [{ label: t('review.time'), value: format.duration(time.searchedS) }] : []),
    ...distances.map(({ role, distanceM }) => ({
      label: t(`trackRoles.${role}`),
      value: format.distance(distanceM),
    })),
  ];
  return (
    <Card role="group" aria-label={name} style={selected && styles.selected}>
      <Inline align="flex-start">
        <Column gap="hair" grow>
          <Text variant="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="note" tone="muted">
            {[words.task(assignment), words.team(assignment), time && words.span(time.from, time.to)]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </Column>
        <IconButton
          icon={Focus}
          tone="accent"
          label={t('review.showOnMap', { name })}
          selected={selected}
          onPress={onPress}
        />
      </Inline>
      {areaPolygon && (
        <Column gap="xs">
          <Text variant="strong">{coverage}</Text>
          <ProgressBar share={(percent ?? 0) / 100} label={coverage} />
        </Column>
      )}
      {figures.length > 0 && <Figures figures={figures} />}
      <TrackLines tracks={tracks} words={words} />
      {tracks.length === 0 && (
        <Text variant="note" tone="caution">
          {t('review.noTrack')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((color) => ({ selected: { borderColor: color.accent } }));
