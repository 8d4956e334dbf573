import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../primitives';
import { MAX_DESCRIPTION_LENGTH, PRIORITIES } from '../tasks/schemas';
import { MAX_HEADER_LENGTH, MAX_IMPORT_ROWS } from './limits';

export const MAPPED_FIELDS = ['title', 'description', 'assignee', 'dueDate', 'dueTime', 'template'] as const;
export type MappedField = (typeof MAPPED_FIELDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DEFAULT_DUE_DATE = 'tomorrow 17:00';
export const MAX_ASSIGNEE_TEXT_LENGTH = 400;

const patternSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).describe(
  'Text in which {Header} stands for the row’s cell in that column',
);

export const mappingSchema = z.object({
  columns: z
    .partialRecord(z.enum(MAPPED_FIELDS), createTextSchema(MAX_HEADER_LENGTH).nullish())
    .default({})
    .describe('The header of each field’s column'),
  defaults: z
    .strictObject({
      title: patternSchema,
      description: patternSchema,
      assignee: createTextSchema(MAX_ASSIGNEE_TEXT_LENGTH).describe('A member’s id, e-mail address or name, or a site'),
      dueDate: createTextSchema(100).describe('A date, or a relative one such as "tomorrow 17:00" or "in 3 days"'),
      template: createTextSchema(200).describe('A template’s id or name'),
      priority: z.enum(PRIORITIES),
    })
    .partial()
    .default({})
    .describe('The value of each field that has no column'),
  assigneeMatches: z
    .array(z.object({ text: createTextSchema(MAX_ASSIGNEE_TEXT_LENGTH), memberId: idSchema }))
    .max(MAX_IMPORT_ROWS)
    .default([])
    .describe('The members that otherwise unknown assignee cells stand for'),
  dateOrder: z.enum(DATE_ORDERS).nullish().describe('Applies where no row settles the order of day and month'),
  encoding: createTextSchema(40).optional().describe('Applies to a CSV file that is not Unicode'),
});
export type Mapping = z.infer<typeof mappingSchema>;

const mappingNameSchema = createRequiredTextSchema(120, 'Enter a name');

export const savedMappingInputSchema = mappingSchema.extend({ id: idSchema.optional(), name: mappingNameSchema });
export type SavedMappingInput = z.infer<typeof savedMappingInputSchema>;

export const savedMappingSchema = mappingSchema.extend({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  updatedAt: instantSchema,
});
export type SavedMapping = z.infer<typeof savedMappingSchema>;
