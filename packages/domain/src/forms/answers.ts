import { match } from 'ts-pattern';
import { ValidationError } from '../errors';
import { parseFilePath } from '../files/paths';
import { calendarDateSchema, createTextSchema, hasDuplicates } from '../primitives';
import {
  MAX_ANSWER_LENGTH,
  MAX_PHOTOS_PER_FIELD,
  type Answer,
  type FormField,
  type FormNotes,
  type FormResponse,
  type FormValues,
} from './schemas';

const textAnswerSchema = createTextSchema(MAX_ANSWER_LENGTH);
const INVALID_OPTION_MESSAGE = 'Choose from the listed options';

/** `0` and `false` are answers; blank text and an empty list are not. */
export function isAnswered(answer: Answer | null | undefined): answer is Answer {
  if (typeof answer === 'string') return answer.trim() !== '';
  if (Array.isArray(answer)) return answer.length > 0;
  return answer !== null && answer !== undefined;
}

function validateNumber({ min, max }: FormField, answer: Answer): string | undefined {
  if (typeof answer !== 'number' || !Number.isFinite(answer))
    return 'Enter a number, without units or thousands separators';
  if (min !== null && answer < min) return `Enter ${min} or more`;
  if (max !== null && answer > max) return `Enter ${max} or less`;
  return undefined;
}

function validateOptions({ options }: FormField, selectedOptions: string[]): string | undefined {
  const isValid = !hasDuplicates(selectedOptions) && selectedOptions.every((option) => options.includes(option));
  return isValid ? undefined : INVALID_OPTION_MESSAGE;
}

function validatePhotos(answer: Answer): string | undefined {
  if (!Array.isArray(answer) || hasDuplicates(answer) || answer.some((path) => parseFilePath(path) === null)) {
    return 'Add the photo again';
  }
  return answer.length > MAX_PHOTOS_PER_FIELD ? `Add at most ${MAX_PHOTOS_PER_FIELD} photos` : undefined;
}

/** Returns the message to show beside `field`, or undefined if `answer` can be submitted. */
export function validateAnswer(field: FormField, answer: Answer | null | undefined): string | undefined {
  if (!isAnswered(answer)) {
    if (!field.mandatory) return undefined;
    return field.type === 'photo' ? 'A photo is required' : 'This field is required';
  }
  return match(field.type)
    .with('text', () => textAnswerSchema.safeParse(answer).error?.issues[0]?.message)
    .with('number', () => validateNumber(field, answer))
    .with('date', () => calendarDateSchema.safeParse(answer).error?.issues[0]?.message)
    .with('single_choice', () =>
      typeof answer === 'string' ? validateOptions(field, [answer]) : INVALID_OPTION_MESSAGE,
    )
    .with('multi_choice', () => (Array.isArray(answer) ? validateOptions(field, answer) : INVALID_OPTION_MESSAGE))
    .with('yes_no', () => (typeof answer === 'boolean' ? undefined : 'Choose Yes or No'))
    .with('photo', () => validatePhotos(answer))
    .exhaustive();
}

/** Whether `answer` is outside the field's expected range or answers. It is flagged, not refused. */
export function isUnexpectedAnswer(field: FormField, answer: Answer | null | undefined): boolean {
  if (!isAnswered(answer)) return false;
  const { expectedMin, expectedMax, expectedAnswer, expectedOptions } = field;
  return match(field.type)
    .with(
      'number',
      () => typeof answer === 'number' && (answer < (expectedMin ?? -Infinity) || answer > (expectedMax ?? Infinity)),
    )
    .with('yes_no', () => expectedAnswer !== null && answer !== expectedAnswer)
    .with('single_choice', 'multi_choice', () => {
      const selectedOptions = Array.isArray(answer) ? answer : [String(answer)];
      return expectedOptions.length > 0 && selectedOptions.some((option) => !expectedOptions.includes(option));
    })
    .with('text', 'date', 'photo', () => false)
    .exhaustive();
}

export function listPhotoPaths(fields: readonly FormField[], values: FormValues): string[] {
  return fields.flatMap((field) => {
    const answer = values[field.id];
    return field.type === 'photo' && Array.isArray(answer) ? answer : [];
  });
}

function assertValidValues(fields: readonly FormField[], values: FormValues): void {
  const fieldIds = new Set(fields.map(({ id }) => id));
  const errors = new Map<string, string>();
  for (const field of fields) {
    const message = validateAnswer(field, values[field.id]);
    if (message !== undefined) errors.set(`values.${field.id}`, message);
  }
  // Dropping the answer to a mistyped field id would lose it silently.
  for (const fieldId of Object.keys(values)) {
    if (!fieldIds.has(fieldId)) errors.set(`values.${fieldId}`, 'The form has no such field');
  }
  if (errors.size > 0) throw new ValidationError(Object.fromEntries(errors));
}

export type ResponseContent = Pick<FormResponse, 'values' | 'notes' | 'photoRefs' | 'flaggedFieldIds'>;

/** Validates a submission against `fields` and returns what is stored of it. */
export function buildResponseContent(
  fields: readonly FormField[],
  values: FormValues,
  notes: FormNotes = {},
): ResponseContent {
  assertValidValues(fields, values);
  const flaggedFieldIds = fields.filter((field) => isUnexpectedAnswer(field, values[field.id])).map(({ id }) => id);
  return {
    values: Object.fromEntries(Object.entries(values).filter(([, answer]) => isAnswered(answer))),
    notes: Object.fromEntries(
      Object.entries(notes).filter(([fieldId, note]) => flaggedFieldIds.includes(fieldId) && isAnswered(note)),
    ),
    photoRefs: listPhotoPaths(fields, values),
    flaggedFieldIds,
  };
}
