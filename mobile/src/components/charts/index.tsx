import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Inline, Text } from '../ui';
import { AXIS_WIDTH, PLOT_HEIGHT, type Bar, type ChartPoint, type Scale } from './chart-shape';

const LinePlot = lazy(async () => ({ default: (await import('./plots')).LinePlot }));
const BarPlot = lazy(async () => ({ default: (await import('./plots')).BarPlot }));

/** What the chart shows, for those who cannot see it. */
type Described = { label: string };

/** A line over a true x axis, such as time or distance. `points` are sorted by x; a few hundred at most. */
export function TrendChart({
  label,
  formatX,
  ...plot
}: Described & Scale & { points: ChartPoint[]; formatX(x: number): string }) {
  const [first, last] = [plot.points[0]?.x ?? 0, plot.points.at(-1)?.x ?? 0];
  const ticks = [...new Set([first, (first + last) / 2, last].map(formatX))];
  return (
    <View accessible role="img" aria-label={label}>
      <Measured>{(width) => <LinePlot width={width} {...plot} />}</Measured>
      <Inline justify={ticks.length === 1 ? 'center' : 'space-between'} style={styles.ticks}>
        {ticks.map((tick) => (
          <Text key={tick} variant="tiny" tone="muted">
            {tick}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

export function BarsChart({ label, ...plot }: Described & Scale & { bars: Bar[] }) {
  const figures = plot.bars.map((bar) => `${bar.label}: ${plot.formatY(bar.value)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}. ${figures}`}>
      <Measured>{(width) => <BarPlot width={width} {...plot} />}</Measured>
      <Inline gap="none" align="flex-start" style={styles.ticks}>
        {plot.bars.map((bar, index) => (
          <Text key={index} variant="tiny" tone="muted" centered grow>
            {bar.label}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

function Measured({ children }: { children(width: number): ReactNode }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Suspense>{width > AXIS_WIDTH && children(width - AXIS_WIDTH)}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.lg, overflow: 'hidden', pointerEvents: 'none' },
  ticks: { paddingLeft: AXIS_WIDTH },
});
