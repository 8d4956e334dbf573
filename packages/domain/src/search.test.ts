import { expect, test } from 'vitest';
import { createTextMatcher } from './search';

test.each([
  ['cafe', 'Clean the Café', true],
  ['CAFÉ', 'Clean the cafe', true],
  ['café', 'Cafe\u0301', true],
  ['ΟΔΟΣ', 'οδοστρωτήρας', true],
  ['cafe', 'Coffee', false],
  ['か', 'が', false],
])('searching for %s in %s gives %s', (search, text, expected) => {
  expect(createTextMatcher(search)(text)).toBe(expected);
});
