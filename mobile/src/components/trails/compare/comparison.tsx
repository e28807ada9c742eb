import {
  boundsOf,
  compareTrails,
  countPoints,
  replayTogether,
  USABLE_ACCURACY_M,
  usableSegments,
} from '@bringsel/core';
import type { Segments, Track } from '@bringsel/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../lib/use-format';
import { useTheme } from '../../../theme';
import { MapLayout, MapPin, MapView, trackOverlay, type MapHandle } from '../../map';
import { ROLE_ICONS } from '../../tracks/role-icons';
import { TrackMarks, useMarksOnMap } from '../../tracks/track-marks';
import { Inline, Notice, Section, Text } from '../../ui';
import { BlindTag } from '../blind-tag';
import { ReplaySlider } from '../replay-slider';
import { ComparisonFigures, PaceFigures } from './comparison-figures';
import { DeviationLegend, deviationOverlays } from './deviation-bands';
import { DeviationChart } from './deviation-chart';

/** No scent drifts this far, so the tracks cannot belong together. */
const UNRELATED_M = 500;

const WALKERS = [
  { role: 'runner', tone: 'accent' },
  { role: 'dog', tone: 'signal' },
] as const;

function analyse(runnerSegments: Segments, dogSegments: Segments) {
  const [trail, worked] = [usableSegments(runnerSegments), usableSegments(dogSegments)];
  return {
    trail,
    worked,
    comparison: compareTrails(trail, worked),
    replay: replayTogether([trail, worked]),
    bounds: boundsOf([...trail, ...worked]),
    leftOut: countPoints([...runnerSegments, ...dogSegments]) - countPoints([...trail, ...worked]),
    hasLonePoint: countPoints(trail) === 1 || countPoints(worked) === 1,
  };
}

type Props = {
  runner: Track;
  dog: Track;
  runnerSegments: Segments;
  dogSegments: Segments;
  children: ReactNode;
};

export function Comparison({ runner, dog, runnerSegments, dogSegments, children }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const [share, setShare] = useState(0);
  const analysis = useMemo(() => analyse(runnerSegments, dogSegments), [runnerSegments, dogSegments]);
  const { trail, worked, comparison, replay, leftOut } = analysis;
  const waypoints = useMemo(() => [...dog.waypoints, ...runner.waypoints], [dog.waypoints, runner.waypoints]);
  const marks = useMarksOnMap(waypoints);
  const overlays = useMemo(
    () => [
      trackOverlay({ id: 'runner', role: 'runner', segments: trail, ends: true }, color),
      ...deviationOverlays(worked, comparison.deviationsM, color),
      ...marks.overlays,
    ],
    [trail, worked, comparison, marks, color],
  );
  const walkers = replay.positionsAt(share).map((at, index) => {
    const { role, tone } = WALKERS[index]!;
    return {
      id: role,
      at,
      label: t(`trackRoles.${role}`),
      view: <MapPin icon={ROLE_ICONS[role]} tone={tone} />,
    };
  });
  const unrelated = comparison.minM > UNRELATED_M;

  return (
    <MapLayout
      label={t('compare.result')}
      maxShare={0.42}
      map={
        <MapView
          ref={map}
          fit={analysis.bounds}
          overlays={overlays}
          markers={[...marks.markers, ...walkers]}
        />
      }
      top={
        <Inline>
          <DeviationLegend />
        </Inline>
      }
    >
      {unrelated && (
        <Notice tone="caution" text={t('compare.farApart', { distance: format.distance(comparison.minM) })} />
      )}
      {analysis.hasLonePoint && <Notice tone="caution" text={t('compare.onePoint')} />}
      <ComparisonFigures comparison={comparison} runner={runner} dog={dog} />
      {runner.blind && (
        <Inline>
          <BlindTag track={runner} withTime />
        </Inline>
      )}
      <ReplaySlider
        from={0}
        to={1}
        value={share}
        onChange={setShare}
        valueText={
          replay.durationMs
            ? format.stopwatch((share * replay.durationMs) / 1000)
            : format.percent(share * 100)
        }
      />
      {!unrelated && <DeviationChart dog={worked} deviationsM={comparison.deviationsM} />}
      <PaceFigures runner={runner} dog={dog} />
      {leftOut > 0 && (
        <Text variant="note" tone="muted">
          {t('compare.leftOut', { count: leftOut, distance: format.distance(USABLE_ACCURACY_M) })}
        </Text>
      )}
      <Section title={t('nav.tracks')}>{children}</Section>
      <TrackMarks
        waypoints={waypoints}
        onShow={(at) => map.current?.flyTo(at)}
        noteOn={(index) => t(index < dog.waypoints.length ? 'trackRoles.dog' : 'trackRoles.runner')}
      />
    </MapLayout>
  );
}
