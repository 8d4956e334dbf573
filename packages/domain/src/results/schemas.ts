import { z } from 'zod';
import { exportQuerySchema } from '../exports/formats';
import { FIELD_TYPES, formResponseSchema } from '../forms/schemas';
import { taskFilterSchema, taskListQuerySchema, taskSummarySchema } from '../tasks/schemas';

/** What the results are of. The other task filters narrow it. */
export const resultScopeSchema = taskFilterSchema.pick({
  templateId: true,
  scheduleId: true,
  batchId: true,
  groupId: true,
});
export type ResultScope = z.infer<typeof resultScopeSchema>;

export function hasResultScope(filter: ResultScope): boolean {
  return resultScopeSchema.keyof().options.some((name) => filter[name] !== undefined);
}

const MISSING_SCOPE_ISSUE = { path: ['templateId'], error: 'Give a templateId, scheduleId, batchId or groupId' };

export const resultFilterSchema = taskFilterSchema.refine(hasResultScope, MISSING_SCOPE_ISSUE);
export const resultListQuerySchema = taskListQuerySchema.refine(hasResultScope, MISSING_SCOPE_ISSUE);
export const resultExportQuerySchema = resultFilterSchema.safeExtend(exportQuerySchema.shape);

const resultResponseSchema = formResponseSchema.pick({ values: true, notes: true, flaggedFieldIds: true });
export type ResultResponse = z.infer<typeof resultResponseSchema>;

export const resultRowSchema = taskSummarySchema.extend({
  response: resultResponseSchema.nullable().describe('The latest attempt; null before the first'),
});
export type ResultRow = z.infer<typeof resultRowSchema>;

const answerColumnSchema = z.object({
  id: z.string(),
  label: z.string(),
  fieldId: z.string(),
  type: z.enum(FIELD_TYPES),
  versionIds: z.array(z.string()).describe('The template versions that ask this question, as templateId:version'),
});
export type AnswerColumn = z.infer<typeof answerColumnSchema>;

export const resultSummarySchema = z.object({
  columns: z.array(answerColumnSchema),
  taskCount: z.int(),
  submittedCount: z.int().describe('Tasks that are submitted or accepted'),
  flaggedCount: z.int(),
});
export type ResultSummary = z.infer<typeof resultSummarySchema>;
