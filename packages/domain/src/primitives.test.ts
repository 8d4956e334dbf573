import { expect, test } from 'vitest';
import { createTextSchema, instantSchema } from './primitives';

test('an instant with an offset is normalised to UTC', () => {
  expect(instantSchema.parse('2031-03-03T09:00:00+01:00')).toBe('2031-03-03T08:00:00.000Z');
});

test.each(['2999-12-31T23:59:59-01:00', '9999-12-31T23:59:59-01:00', '0000-01-01T00:00:00+01:00'])(
  'the instant %s is outside the supported years once in UTC',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

test('the length of text is counted in code points', () => {
  expect(createTextSchema(2).safeParse('😀😀').success).toBe(true);
});

test.each(['a\0', 'a\uD800'])('the text %j is refused, because PostgreSQL cannot store it', (text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});
