import { expect, test } from 'vitest';
import { createFormat } from './format';

const spaced = (texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

test('figures follow the language and the units', () => {
  const german = createFormat(null, 'de', 'metric');
  const imperial = createFormat(null, 'en', 'imperial');
  expect(spaced([german.distance(999.6), german.distance(1234), german.area(25_000)])).toEqual([
    '1 km',
    '1,23 km',
    '2,5 ha',
  ]);
  expect(spaced([imperial.distance(30.48), imperial.distance(3218.7), imperial.temperature(-5)])).toEqual([
    '100 ft',
    '2 mi',
    '23 °F',
  ]);
});

test('times roll over into the next unit', () => {
  const { duration, stopwatch } = createFormat(null, 'en', 'metric');
  expect(spaced([45, 59.7, 3_590, 7_500].map(duration))).toEqual(['45 s', '1 min', '1 h', '2 h 5 min']);
  expect([59.9, 3_845].map(stopwatch)).toEqual(['0:59', '1:04:05']);
});
