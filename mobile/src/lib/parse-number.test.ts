import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber } from './parse-number';

test.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['−3', -3],
  [',5', 0.5],
  ['0,125', 0.125],
  ['', null],
  ['1,500', NaN],
  ['1e3', NaN],
  ['1.2.3', NaN],
])('reads "%s" as %s', (text, value) => expect(parseNumber(text)).toBe(value));

test('reads any amount with two decimals, by comma or point', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(',', '.'), (hundredths, sign) => {
      expect(parseNumber((hundredths / 100).toFixed(2).replace('.', sign))).toBe(hundredths / 100);
    }),
    { seed: 7 },
  );
});
