import { BarChart, LineChart } from 'react-native-gifted-charts';
import { corner, size, space, textStyles, useTheme } from '../../theme';
import { AXIS_WIDTH, PLOT_HEIGHT, type Bar, type ChartPoint, type Scale } from './chart-shape';

const SECTIONS = 4;
const MAX_DOTS = 40;
const BAR_SHARE = 0.6;

function roundTop(values: number[]) {
  const leastStep = Math.max(1, ...values.map((value) => value / SECTIONS));
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  return [1, 2, 3, 5, 10].find((factor) => factor * magnitude >= leastStep)! * magnitude * SECTIONS;
}

function useAxes({ maxY, formatY, tone = 'accent' }: Scale, values: number[], width: number) {
  const { color } = useTheme();
  const maxValue = maxY ?? roundTop(values);
  const axes = {
    width,
    height: PLOT_HEIGHT,
    maxValue,
    noOfSections: SECTIONS,
    yAxisLabelTexts: Array.from({ length: SECTIONS + 1 }, (_, step) => formatY((maxValue * step) / SECTIONS)),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { ...textStyles.tiny, color: color.muted },
    yAxisThickness: 0,
    xAxisColor: color.outline,
    rulesColor: color.divider,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };
  return { axes, paint: color[tone] };
}

export function LinePlot({ points, width, ...scale }: Scale & { points: ChartPoint[]; width: number }) {
  const { axes, paint } = useAxes(
    scale,
    points.map(({ y }) => y),
    width,
  );
  const span = (points.at(-1)?.x ?? 0) - (points[0]?.x ?? 0);
  const perUnit = span > 0 ? (width - 2 * space.sm) / span : 0;
  // The library places each point by its distance to the next.
  const data = points.map(({ x, y }, index) => ({
    value: y,
    spacing: points[index + 1] ? (points[index + 1]!.x - x) * perUnit : 0,
  }));
  return (
    <LineChart
      {...axes}
      data={data}
      // It closes the area as if all points were this far apart.
      spacing={(span * perUnit) / Math.max(1, points.length - 1)}
      initialSpacing={span > 0 ? space.sm : width / 2}
      endSpacing={space.sm}
      color={paint}
      thickness={space.hair}
      dataPointsColor={paint}
      hideDataPoints={points.length > MAX_DOTS}
      areaChart={points.length > 1}
      startFillColor={paint}
      endFillColor={paint}
      startOpacity={0.2}
      endOpacity={0.02}
    />
  );
}

export function BarPlot({ bars, width, ...scale }: Scale & { bars: Bar[]; width: number }) {
  const values = bars.map(({ value }) => value);
  const { axes, paint } = useAxes(scale, values, width);
  const slot = width / bars.length;
  const barWidth = Math.min(slot * BAR_SHARE, size.rowBadge);
  return (
    <BarChart
      {...axes}
      data={values.map((value) => ({ value }))}
      barWidth={barWidth}
      spacing={slot - barWidth}
      // The library indents by this twice.
      initialSpacing={(slot - barWidth) / 4}
      frontColor={paint}
      barBorderTopLeftRadius={corner.tiny}
      barBorderTopRightRadius={corner.tiny}
      disablePress
    />
  );
}
