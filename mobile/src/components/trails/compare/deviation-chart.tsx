import { deviationProfile, type Segments } from '@bringsel/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { METRES_PER_FOOT } from '../../../lib/format';
import { useFormat } from '../../../lib/use-format';
import { TrendChart } from '../../charts';
import { Section } from '../../ui';

const STEPS = 120;

type Props = { dog: Segments; deviationsM: ArrayLike<number> };

export const DeviationChart = memo(function DeviationChart({ dog, deviationsM }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  // Plotted in the user's unit, so that the axis gets round numbers.
  const unitM = format.imperial ? METRES_PER_FOOT : 1;
  const profile = deviationProfile(dog, deviationsM, STEPS);
  if (profile.length < 2) return null;
  return (
    <Section title={t('compare.chart')}>
      <TrendChart
        label={t('compare.chart')}
        tone="signal"
        points={profile.map(({ alongM, deviationM }) => ({ x: alongM, y: deviationM / unitM }))}
        formatX={(alongM) => format.distance(alongM)}
        formatY={(units) => format.distance(units * unitM)}
      />
    </Section>
  );
});
