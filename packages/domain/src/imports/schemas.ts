import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, hasDuplicates, idSchema, instantSchema } from '../primitives';
import { PRIORITIES, TASK_STATUSES } from '../tasks/schemas';
import {
  IMPORT_CHUNK_SIZE,
  MAX_HEADER_LENGTH,
  MAX_IMPORT_COLUMNS,
  MAX_SOURCE_ROWS,
  TOO_MANY_ROWS_MESSAGE,
} from './limits';
import { mappingSchema } from './mapping';

// PostgreSQL stores neither NUL nor lone surrogates. One in a cell must not refuse the other rows.
const cellSchema = z.string().overwrite((text) => text.replace(/[\0\uD800-\uDFFF]/gu, ''));

const sourceRowSchema = z.object({
  row: z.int32().min(1).describe('The row number that a spreadsheet program shows'),
  cells: z.array(cellSchema).max(MAX_IMPORT_COLUMNS),
});
export type SourceRow = z.infer<typeof sourceRowSchema>;

const sourceTableSchema = z.object({
  headers: z
    .array(createTextSchema(MAX_HEADER_LENGTH))
    .max(MAX_IMPORT_COLUMNS)
    .refine((headers) => headers.some(Boolean), 'A header row that names the columns is required'),
  rows: z
    .array(sourceRowSchema)
    .max(MAX_SOURCE_ROWS, TOO_MANY_ROWS_MESSAGE)
    .refine((rows) => !hasDuplicates(rows.map(({ row }) => row)), 'Each row needs its own row number'),
});
export type SourceTable = z.infer<typeof sourceTableSchema>;

export const importSourceSchema = sourceTableSchema.extend({ mapping: mappingSchema });
export type ImportSource = z.infer<typeof importSourceSchema>;

export const previewInputSchema = importSourceSchema.extend({
  skipDuplicates: z.boolean().default(false).describe('Skip the rows that an earlier import made tasks of'),
});
export type PreviewInput = z.infer<typeof previewInputSchema>;

export const generationOptionsSchema = z.object({
  chunkLimit: z.int().min(1).optional().describe(`Stop after this many chunks of ${IMPORT_CHUNK_SIZE} tasks`),
});

export const createImportSchema = previewInputSchema.extend({
  ...generationOptionsSchema.shape,
  id: idSchema.optional(),
  fileName: createRequiredTextSchema(255, 'Enter the file’s name'),
  mappingId: idSchema.nullable().default(null),
});
export type CreateImportInput = z.infer<typeof createImportSchema>;

const plannedTaskSchema = z.object({
  row: z.int(),
  title: z.string(),
  description: z.string(),
  assigneeId: idSchema,
  dueAt: instantSchema,
  priority: z.enum(PRIORITIES),
  templateId: idSchema.nullable(),
  siteId: idSchema.nullable().describe('The site that the assignee cell named'),
});
export type PlannedTask = z.infer<typeof plannedTaskSchema>;

const errorRowSchema = z.object({
  row: z.int(),
  code: z.enum([
    'empty-title',
    'title-too-long',
    'description-too-long',
    'unknown-assignee',
    'ambiguous-assignee',
    'unparseable-date',
    'past-date',
    'unknown-template',
    'cancelled',
  ]),
  reason: z.string(),
});
export type ErrorRow = z.infer<typeof errorRowSchema>;
export type RowErrorCode = ErrorRow['code'];

const skippedRowSchema = z.object({ row: z.int(), kind: z.enum(['blank', 'header', 'footer', 'totals', 'duplicate']) });
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const importPlanSchema = z.object({
  tasks: z.array(plannedTaskSchema),
  errorRows: z.array(errorRowSchema),
  skippedRows: z.array(skippedRowSchema),
});
export type ImportPlan = z.infer<typeof importPlanSchema>;

const dateOrderQuestionSchema = z.object({
  question: z.literal('date-order'),
  sample: z.string().describe('A cell that can be read either way'),
});
export type DateOrderQuestion = z.infer<typeof dateOrderQuestionSchema>;

const batchSummarySchema = z.object({
  id: idSchema,
  creatorId: idSchema,
  fileName: z.string(),
  createdAt: instantSchema,
});

const duplicatesSchema = z.object({
  rows: z.array(z.int()).describe('The rows that already made a task that is not cancelled'),
  batch: batchSummarySchema.describe('The latest import of any of them'),
});
export type Duplicates = z.infer<typeof duplicatesSchema>;

const importPreviewSchema = importPlanSchema.extend({
  duplicates: duplicatesSchema.nullable(),
});

export const previewResponseSchema = z.union([importPreviewSchema, dateOrderQuestionSchema]);
export type PreviewResponse = z.infer<typeof previewResponseSchema>;

export const importBatchSchema = batchSummarySchema.extend({
  orgId: idSchema,
  mappingId: idSchema.nullable(),
  rowCount: z.int().describe('Data rows, without the skipped ones'),
  createdCount: z.int(),
  pendingCount: z.int().describe('Rows whose tasks are still to be generated'),
  errorRows: z.array(errorRowSchema),
  statusCounts: z.partialRecord(z.enum(TASK_STATUSES), z.int()),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
