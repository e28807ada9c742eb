import { ON_TRAIL_M, trailAgeS, type Track, type TrailComparison } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../lib/use-format';
import { Figures } from '../../ui';

type Tracks = { runner: Track; dog: Track };

export function ComparisonFigures({ comparison, runner, dog }: Tracks & { comparison: TrailComparison }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ageS = trailAgeS(runner, dog);
  return (
    <Figures
      figures={[
        {
          label: t('compare.within', { distance: format.distance(ON_TRAIL_M) }),
          value: format.percent(comparison.withinPercent),
        },
        { label: t('compare.followed'), value: format.percent(comparison.followedPercent) },
        { label: t('compare.finishGap'), value: format.distance(comparison.finishGapM) },
        { label: t('compare.average'), value: format.distance(comparison.averageM, 1) },
        { label: t('compare.max'), value: format.distance(comparison.maxM, 1) },
        { label: t('compare.trailAge'), value: ageS === null ? t('compare.unknown') : format.duration(ageS) },
      ]}
    />
  );
}

export function PaceFigures(tracks: Tracks) {
  const { t } = useTranslation();
  const format = useFormat();
  const paceOf = ({ distanceM, durationS }: Track) =>
    durationS > 0 ? format.speed(distanceM / durationS) : t('compare.unknown');
  const sides = ['runner', 'dog'] as const;
  return (
    <Figures
      perRow={2}
      figures={sides.map((side) => ({ label: t(`compare.pace.${side}`), value: paceOf(tracks[side]) }))}
    />
  );
}
