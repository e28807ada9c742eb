import { CLOSE_TO_TRAIL_M, linesByDeviation, ON_TRAIL_M, type Segments } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../lib/use-format';
import { corner, space, useTheme, type Colors } from '../../../theme';
import { casedLine, linesFeature, TrackLegend, type MapOverlay } from '../../map';
import { Inline, Text } from '../../ui';

/** The line also widens, for those who cannot tell green from red. */
const BANDS = [
  { band: 'close', tone: 'good', width: 3, words: 'compare.upTo', limitM: CLOSE_TO_TRAIL_M },
  { band: 'near', tone: 'caution', width: 4.5, words: 'compare.upTo', limitM: ON_TRAIL_M },
  { band: 'off', tone: 'danger', width: 6, words: 'compare.over', limitM: ON_TRAIL_M },
] as const;

export function deviationOverlays(
  dog: Segments,
  deviationsM: ArrayLike<number>,
  color: Colors,
): MapOverlay[] {
  const lines = linesByDeviation(dog, deviationsM);
  return BANDS.map(({ band, tone, width }) => ({
    id: `dog-${band}`,
    data: linesFeature(lines[band]),
    layers: casedLine(color, { 'line-color': color[tone] }, width),
  }));
}

export function DeviationLegend() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const format = useFormat();
  return (
    <TrackLegend roles={['runner']}>
      <Inline wrap>
        <Text variant="tiny">{t('trackRoles.dog')}:</Text>
        {BANDS.map(({ band, tone, width, words, limitM }) => (
          <Inline key={band} gap="xs">
            <View
              style={{
                width: space.md,
                height: width,
                borderRadius: corner.round,
                backgroundColor: color[tone],
              }}
            />
            <Text variant="tiny">{t(words, { distance: format.distance(limitM) })}</Text>
          </Inline>
        ))}
      </Inline>
    </TrackLegend>
  );
}
