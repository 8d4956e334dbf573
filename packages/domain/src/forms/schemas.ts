import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, hasDuplicates, idSchema, instantSchema } from '../primitives';

export const MAX_FIELD_COUNT = 200;
export const MAX_OPTION_COUNT = 200;
export const MAX_PHOTOS_PER_FIELD = 10;
export const MAX_ANSWER_LENGTH = 10_000;
export const MAX_COMMENT_LENGTH = 2000;
const MAX_LABEL_LENGTH = 200;

export const FIELD_TYPES = ['text', 'number', 'date', 'single_choice', 'multi_choice', 'yes_no', 'photo'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export function isChoiceType(type: FieldType): boolean {
  return type === 'single_choice' || type === 'multi_choice';
}

// Field ids become object keys, so names inherited from Object.prototype are excluded.
const fieldIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, hyphens or underscores')
  .refine((id) => !(id in Object.prototype), 'This id is reserved');

const boundSchema = z.number('Enter a number').nullable().default(null);

const formFieldShape = z.object({
  id: fieldIdSchema,
  label: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter a label'),
  type: z.enum(FIELD_TYPES),
  mandatory: z.boolean().default(false),
  options: z
    .array(createRequiredTextSchema(MAX_LABEL_LENGTH, 'Fill in or remove the empty option'))
    .max(MAX_OPTION_COUNT, `Use at most ${MAX_OPTION_COUNT} options`)
    .default([]),
  min: boundSchema,
  max: boundSchema,
  expectedMin: boundSchema.describe('A lower answer is accepted and flagged'),
  expectedMax: boundSchema.describe('A higher answer is accepted and flagged'),
  expectedAnswer: z.boolean().nullable().default(null).describe('For yes_no: the other answer is flagged'),
  expectedOptions: z
    .array(createTextSchema(MAX_LABEL_LENGTH))
    .max(MAX_OPTION_COUNT)
    .default([])
    .describe('For choices: unless empty, any other option is flagged'),
  order: z.int().default(0).describe('Set by the server to the index in `fields`'),
});
export type FormField = z.infer<typeof formFieldShape>;

function isInverted(lowerBound: number | null, upperBound: number | null): boolean {
  return lowerBound !== null && upperBound !== null && lowerBound > upperBound;
}

export const formFieldSchema = formFieldShape.superRefine((field, context) => {
  const addIssue = (key: keyof FormField, message: string): void => {
    context.addIssue({ code: 'custom', path: [key], message });
  };
  if (isInverted(field.min, field.max)) addIssue('min', 'The minimum is above the maximum');
  if (isInverted(field.expectedMin, field.expectedMax)) {
    addIssue('expectedMin', 'The expected range starts above its end');
  }
  if (isInverted(field.expectedMin, field.max)) addIssue('expectedMin', 'This is above the maximum');
  if (isInverted(field.min, field.expectedMax)) addIssue('expectedMax', 'This is below the minimum');
  if (!isChoiceType(field.type)) return;
  if (field.options.length === 0) addIssue('options', 'Add at least one option');
  if (hasDuplicates(field.options.map((option) => option.toLowerCase()))) {
    addIssue('options', 'Each option must be different');
  }
  if (field.expectedOptions.some((option) => !field.options.includes(option))) {
    addIssue('expectedOptions', 'An expected answer must be one of the options');
  }
});

export const templateInputSchema = z.object({
  id: idSchema.optional(),
  name: createRequiredTextSchema(120, 'Enter a name for the template'),
  fields: z
    .array(formFieldSchema)
    .min(1, 'Add at least one field')
    .max(MAX_FIELD_COUNT, `Use at most ${MAX_FIELD_COUNT} fields`)
    .refine((fields) => !hasDuplicates(fields.map(({ id }) => id)), 'Each field needs its own id')
    .overwrite((fields) => fields.map((field, order) => ({ ...field, order }))),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const reviseTemplateSchema = templateInputSchema.extend({
  baseVersion: z.int().optional().describe('The version that was edited. Refused if it is no longer the newest.'),
});
export type ReviseTemplateInput = z.infer<typeof reviseTemplateSchema>;

export const templateSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  fields: z.array(formFieldShape),
  version: z.int(),
  archived: z.boolean(),
  updatedAt: instantSchema,
});
export type Template = z.infer<typeof templateSchema>;

/** An immutable version of a template, as pinned by a task or a request. */
export const templateVersionSchema = z.object({
  id: z.string(),
  templateId: idSchema,
  version: z.int(),
  name: z.string(),
  fields: z.array(formFieldShape),
});
export type TemplateVersion = z.infer<typeof templateVersionSchema>;

export interface TemplatePin {
  templateId: string | null;
  templateVersion: number | null;
}

export function formatTemplateVersionId(templateId: string, version: number): string {
  return `${templateId}:${version}`;
}

/** Returns the id of the version that a record pins, or null if it has no form. */
export function getPinnedVersionId({ templateId, templateVersion }: TemplatePin): string | null {
  return templateId === null || templateVersion === null ? null : formatTemplateVersionId(templateId, templateVersion);
}

const answerSchema = z.union([
  createTextSchema(MAX_ANSWER_LENGTH),
  z.number(),
  z.boolean(),
  z.array(createTextSchema(MAX_LABEL_LENGTH)).max(MAX_OPTION_COUNT),
]);
export type Answer = z.infer<typeof answerSchema>;

/** Answers keyed by field id. Null and absent both mean unanswered. */
export const formValuesSchema = z.record(fieldIdSchema, answerSchema.nullable());
export type FormValues = z.infer<typeof formValuesSchema>;

/** Explanations of unexpected answers, keyed by field id. */
export const formNotesSchema = z.record(fieldIdSchema, createTextSchema(MAX_COMMENT_LENGTH));
export type FormNotes = z.infer<typeof formNotesSchema>;

export const formResponseSchema = z.object({
  id: idSchema,
  taskId: idSchema.nullable(),
  requestId: idSchema.nullable(),
  attempt: z.int(),
  values: formValuesSchema,
  notes: formNotesSchema,
  photoRefs: z.array(z.string()),
  flaggedFieldIds: z.array(z.string()),
  submittedById: idSchema,
  submittedAt: instantSchema,
  returnComment: z.string().nullable(),
});
export type FormResponse = z.infer<typeof formResponseSchema>;
