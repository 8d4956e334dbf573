import { expect, test } from 'vitest';
import { LAST_MONTH_DAY } from './schemas';
import { describeRunDays } from './summary';

test.for([
  { expected: 'Every Monday', frequency: 'weekly', weekdays: [1] },
  { expected: 'Every Monday, Thursday and Sunday', frequency: 'weekly', weekdays: [7, 1, 4] },
  { expected: 'Every Monday to Friday', frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] },
  { expected: 'Every day', frequency: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { expected: 'Every month on the 12th', frequency: 'monthly', monthDay: 12 },
  { expected: 'Every month on the 22nd', frequency: 'monthly', monthDay: 22 },
  { expected: 'Every month on the last day', frequency: 'monthly', monthDay: LAST_MONTH_DAY },
])('describes $expected', ({ expected, ...recurrence }) => {
  expect(describeRunDays(recurrence)).toBe(expected);
});
