import { expect, test } from 'vitest';
import { parseInput } from '../errors';
import { templateInputSchema } from './schemas';

test.each([
  [{ type: 'number', min: 2, max: 1 }, 'The minimum is above the maximum'],
  [{ type: 'single_choice' }, 'Add at least one option'],
  [{ type: 'multi_choice', options: ['Red', ' red'] }, 'Each option must be different'],
  [{ type: 'text', id: 'constructor' }, 'This id is reserved'],
])('a template with the field %j is refused', (field, expectedMessage) => {
  const input = { name: 'Check', fields: [{ id: 'answer', label: 'Answer', ...field }] };
  expect(() => parseInput(templateInputSchema, input)).toThrow(expectedMessage);
});
