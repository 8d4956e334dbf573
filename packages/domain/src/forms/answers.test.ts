import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildField } from '../../test/builders';
import { buildResponseContent, isUnexpectedAnswer, validateAnswer } from './answers';

test.each([
  [{ type: 'number', min: 0 }, 0],
  [{ type: 'yes_no' }, false],
  [{ type: 'date' }, '2028-02-29'],
  [{ type: 'multi_choice', options: ['A', 'B'] }, ['B', 'A']],
])('a mandatory field %j accepts %j', (field, answer) => {
  expect(validateAnswer(buildField({ ...field, mandatory: true }), answer)).toBeUndefined();
});

test.each([
  [{ type: 'text' }, '  ', 'This field is required'],
  [{ type: 'photo' }, [], 'A photo is required'],
  [{ type: 'photo' }, ['file:///photo.jpg'], 'Add the photo again'],
  [{ type: 'number' }, '5', 'Enter a number, without units or thousands separators'],
  [{ type: 'number', min: 0 }, -1, 'Enter 0 or more'],
  [{ type: 'date' }, '2027-02-29', 'Enter a date'],
  [{ type: 'single_choice', options: ['A'] }, 'B', 'Choose from the listed options'],
  [{ type: 'multi_choice', options: ['A'] }, ['A', 'A'], 'Choose from the listed options'],
])('a mandatory field %j refuses %j', (field, answer, expectedMessage) => {
  expect(validateAnswer(buildField({ ...field, mandatory: true }), answer)).toBe(expectedMessage);
});

test('a number is valid exactly when it is within the bounds', () => {
  const integer = fc.integer({ min: -5, max: 5 });
  fc.assert(
    fc.property(integer, fc.nat(5), integer, (min, width, answer) => {
      const message = validateAnswer(buildField({ type: 'number', min, max: min + width }), answer);
      expect(message === undefined).toBe(answer >= min && answer <= min + width);
    }),
  );
});

test.each([
  [{ type: 'number', expectedMax: 5 }, 9, true],
  [{ type: 'number', expectedMax: 5 }, 5, false],
  [{ type: 'yes_no', expectedAnswer: true }, false, true],
  [{ type: 'yes_no' }, false, false],
  [{ type: 'multi_choice', options: ['A', 'B'], expectedOptions: ['A'] }, ['A', 'B'], true],
])('for %j, whether %j is unexpected is %s', (field, answer, expected) => {
  expect(isUnexpectedAnswer(buildField(field), answer)).toBe(expected);
});

test('an answer to an unknown field is refused', () => {
  expect(() => buildResponseContent([], { typo: 1 })).toThrow('The form has no such field');
});
