import { deviationProfile, type Segments } from '@bringsel/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../lib/use-format';
import { TrendChart } from '../../charts';
import { Section } from '../../ui';

const STEPS = 120;

type Props = { dog: Segments; deviationsM: ArrayLike<number> };

export const DeviationChart = memo(function DeviationChart({ dog, deviationsM }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const points = deviationProfile(dog, deviationsM, STEPS).map(({ alongM, deviationM }) => ({
    x: alongM,
    y: deviationM,
  }));
  const distance = (metres: number) => format.distance(metres);
  if (points.length < 2) return null;
  return (
    <Section title={t('compare.chart')}>
      <TrendChart
        label={t('compare.chart')}
        tone="signal"
        points={points}
        formatX={distance}
        formatY={distance}
      />
    </Section>
  );
});
