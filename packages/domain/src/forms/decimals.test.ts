import { expect, test } from 'vitest';
import { parseDecimal } from './decimals';

test.each([
  ['12,5', ',', 12.5],
  ['12.5', ',', 12.5],
  ['0.125', ',', 0.125],
  [' −18 ', '.', -18],
  ['١٢٫٥', '٫', 12.5],
  ['', '.', null],
  ['12,5', '.', NaN],
  ['1.234', ',', NaN],
  ['1e3', '.', NaN],
])('%j with the decimal separator %j is %s', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});
