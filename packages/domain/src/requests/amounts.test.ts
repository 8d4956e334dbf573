import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountSchema } from './amounts';

test.for([
  ['12.50', '12.50'],
  ['0.07', '0.07'],
  ['1.10', '1.10'],
  ['19.99', '19.99'],
  ['12.5', '12.50'],
  ['100', '100.00'],
  ['.5', '0.50'],
  [' 007 ', '7.00'],
])('%j is accepted as %j', ([text, expectedAmount]) => {
  expect(amountSchema.parse(text)).toBe(expectedAmount);
});

test.for([
  ['0', 'greater than 0'],
  ['0.00', 'greater than 0'],
  ['-5', 'greater than 0'],
  ['12.505', '2 decimal places'],
  ['10000000000', 'too large'],
  ['1,000', 'as a number'],
  ['1e3', 'as a number'],
  ['', 'as a number'],
  [12.5, 'as text'],
])('%j is refused with "%s"', ([input, expectedReason]) => {
  expect(amountSchema.safeParse(input).error?.issues[0].message).toContain(expectedReason);
});

test('every positive count of cents within the limit passes unchanged', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 10n ** 12n - 1n), (cents) => {
      const amount = `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
      expect(amountSchema.parse(amount)).toBe(amount);
    }),
  );
});
