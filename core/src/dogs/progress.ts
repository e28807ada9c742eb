import dayjs from 'dayjs';
import { groupBy, meanBy, sortBy, sumBy } from 'es-toolkit';
import { DIFFICULTIES, type TrainingRecord } from '../records';

const MAX_TREND_POINTS = 36;

/** Scores by date. Beyond what a phone can show, each point is the mean of an equal stretch of time. */
export function scoreTrend(trainings: readonly TrainingRecord[]) {
  const points = sortBy(
    trainings.flatMap(({ date, score }) => (score === null ? [] : { x: date, y: score })),
    ['x'],
  );
  if (points.length <= MAX_TREND_POINTS) return { points, averaged: false };
  const start = points[0]!.x;
  const stretch = (points.at(-1)!.x - start + 1) / MAX_TREND_POINTS;
  const groups = Object.values(groupBy(points, ({ x }) => Math.floor((x - start) / stretch)));
  return {
    points: groups.map((group) => ({ x: meanBy(group, ({ x }) => x), y: meanBy(group, ({ y }) => y) })),
    averaged: true,
  };
}

export const trainingTotals = (trainings: readonly TrainingRecord[]) => ({
  count: trainings.length,
  hours: sumBy(trainings, ({ durationMin }) => durationMin ?? 0) / 60,
  successPercent:
    (100 * trainings.filter(({ result }) => result === 'success').length) / (trainings.length || 1),
});

export const totalsByDifficulty = (trainings: readonly TrainingRecord[]) =>
  DIFFICULTIES.map((level) => ({
    difficulty: level,
    ...trainingTotals(trainings.filter(({ difficulty }) => difficulty === level)),
  }));

/** The twelve months up to the one that holds `until`, in the device's time zone. */
export function totalsByMonth(trainings: readonly TrainingRecord[], until: number) {
  const monthStart = (monthsBack: number) =>
    dayjs(until).startOf('month').subtract(monthsBack, 'month').valueOf();
  return Array.from({ length: 12 }, (_, index) => {
    const [month, next] = [monthStart(11 - index), monthStart(10 - index)];
    return { month, ...trainingTotals(trainings.filter(({ date }) => date >= month && date < next)) };
  });
}
