import { circleOutline, measureCoverage, pointToward } from '@bringsel/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startSurvey } from './ground-survey';

const center = { lat: 49.487, lon: 8.466 };
const polygon = circleOutline(center, 300);
const walked = (metres: number) => [
  [[center, pointToward(center, 90, metres)].map((at) => ({ ...at, ele: null, t: null, acc: null }))],
];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('measures only the newest of many updates, and is silent when nothing changed', async () => {
  const percents: unknown[] = [];
  const survey = startSurvey({ sweepWidthM: 50, shows: 'covered' }, (found) =>
    percents.push(found.get('north')?.coveredPercent),
  );
  for (const metres of [50, 100, 150, 200]) survey.follow([{ id: 'north', polygon, tracks: walked(metres) }]);
  await vi.runAllTimersAsync();
  survey.follow([{ id: 'north', polygon: [...polygon], tracks: walked(200) }]);
  await vi.runAllTimersAsync();
  survey.follow([]);
  await vi.runAllTimersAsync();

  const percentAfter = (metres: number) => measureCoverage(polygon, walked(metres), 50).coveredPercent;
  expect(percents).toEqual([percentAfter(50), percentAfter(200), undefined]);
});

it('reports nothing once it is stopped', async () => {
  const report = vi.fn();
  const survey = startSurvey({ sweepWidthM: 50, shows: 'gaps' }, report);
  survey.follow([{ id: 'north', polygon, tracks: [] }]);
  survey.stop();
  await vi.runAllTimersAsync();
  expect(report).not.toHaveBeenCalled();
});
