import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LogEntry } from '../../lib/missions';
import { space, themedStyles, useTheme } from '../../theme';
import { MapGrip, MapPin, MapView, TrackLegend, type MapHandle, type MapMarker } from '../map';
import { EVENT_LOOKS } from '../missions/log/event-looks';
import { missionPoints } from '../missions/mission-ground';
import { useDescribeEvent } from '../missions/log/use-describe-event';
import { useAreaOverlays } from '../planner/area-overlays';
import { pointMarker } from '../planner/point-markers';
import { GROUND_LOOKS } from '../planner/use-searched-ground';
import { Text } from '../ui';
import { fineTrack } from './fine-track';
import { assignedAreas, missionBounds, placedEntries } from './review-geometry';
import { useReplayOverlays } from './use-replay-overlays';
import type { Review } from './use-review';
import { useReviewWords } from './use-review-words';

type Props = {
  ref: Ref<MapHandle>;
  review: Review;
  /** The moment that is replayed, or null for the whole mission. */
  time: number | null;
  selectedId: string | null;
  onSelect(assignmentId: string | null): void;
  onOpenEntry(entry: LogEntry): void;
};

export function ReviewMap({ ref, review, time, selectedId, onSelect, onOpenEntry }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const words = useReviewWords(review);
  const describe = useDescribeEvent();
  const { mission, assignments, tracks, entries, gaps } = review;
  const replays = time !== null;

  const fit = useMemo(
    () => missionBounds({ mission, assignments, tracks, entries }),
    [mission, assignments, tracks, entries],
  );
  const areas = useMemo(() => assignedAreas(assignments, selectedId), [assignments, selectedId]);
  const [outlines, , names] = useAreaOverlays(areas);
  // Handing a night's tracks to the map takes longer than measuring them, so the figures go first.
  const [measured, setMeasured] = useState(false);
  if (review.isComplete && !measured) setMeasured(true);
  const whole = (measured ? tracks : []).map(({ id, role, drawn, assignmentId }) =>
    fineTrack({ id, role, segments: drawn, faded: !!selectedId && assignmentId !== selectedId }, color),
  );
  const replay = useReplayOverlays(tracks, time, words.carrier);
  // Without layers they are hidden, and need not be sent to the map again when the replay ends.
  const outcome = [gaps.overlay, ...whole].map((overlay) => (replays ? { ...overlay, layers: [] } : overlay));

  const markers: MapMarker[] = [
    ...missionPoints(mission).map((point, index) => ({
      ...pointMarker(`briefed-${index}`, { ...point, label: '' }),
      label: point.label,
    })),
    ...placedEntries(entries)
      .filter(({ entry }) => entry.happenedAt <= (time ?? Infinity))
      .map(({ entry, at }) => ({
        id: entry.id,
        at,
        label: describe(entry).title,
        // Teams report their position all night, and a pin for each would bury the clues.
        view: entry.kind === 'radio' ? <MapGrip minor selected /> : <MapPin {...EVENT_LOOKS[entry.kind]} />,
        onPress: () => onOpenEntry(entry),
      })),
  ];

  return (
    <MapView
      ref={ref}
      fit={fit}
      overlays={[...outcome, outlines, ...replay, names]}
      markers={markers}
      onPress={(_at, hit) => onSelect(hit ? String(hit.properties.id) : null)}
    >
      <TrackLegend roles={tracks.map(({ role }) => role)}>
        {areas.length > 0 && !replays && (
          <View style={styles.entry}>
            <View style={styles.gap} />
            <Text variant="tiny">{t('review.gap', { width: words.width })}</Text>
          </View>
        )}
      </TrackLegend>
    </MapView>
  );
}

const useStyles = themedStyles((color) => ({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  gap: {
    width: space.md,
    height: space.md,
    backgroundColor: color[GROUND_LOOKS.gaps.tone],
    opacity: GROUND_LOOKS.gaps.opacity,
  },
}));
