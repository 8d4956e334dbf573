import { expect, test } from 'vitest';
import { getOnTimePercentage, ZERO_FIGURES } from './figures';

test.for([
  { counts: { onTime: 2, late: 1, overdue: 1 }, expected: 50 },
  { counts: { onTime: 999, late: 1 }, expected: 99 },
  { counts: { onTime: 29, late: 71 }, expected: 29 },
  { counts: { flagged: 1 }, expected: null },
])('the on-time percentage of $counts is $expected', ({ counts, expected }) => {
  expect(getOnTimePercentage({ ...ZERO_FIGURES, ...counts })).toBe(expected);
});
