import { z } from 'zod';
import { formNotesSchema, formResponseSchema, formValuesSchema, MAX_COMMENT_LENGTH } from '../forms/schemas';
import { actionInputSchema, statusEventSchema } from '../history/events';
import { pageQuerySchema } from '../pagination';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../primitives';

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;

export const TASK_STATUSES = ['open', 'in_progress', 'submitted', 'returned', 'accepted', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const PRIORITIES = ['low', 'normal', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A task as it appears in lists. */
export const taskSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  title: z.string(),
  description: z.string(),
  creatorId: idSchema,
  assigneeId: idSchema,
  dueAt: instantSchema,
  priority: z.enum(PRIORITIES),
  status: z.enum(TASK_STATUSES),
  templateId: idSchema.nullable(),
  templateVersion: z.int().nullable(),
  scheduleId: idSchema.nullable(),
  batchId: idSchema.nullable(),
  groupId: idSchema.nullable().describe('Shared by the copies of a task sent to many people'),
  siteId: idSchema.nullable(),
  autoAccept: z.boolean().describe('Accept on submission unless an answer is flagged'),
  flagged: z.boolean().describe('Whether the latest attempt has an unexpected answer'),
  attempt: z.int().describe('The number of the latest attempt; 0 before the first'),
  submittedAt: instantSchema.nullable().describe('When the latest attempt was done'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;

export const taskSchema = taskSummarySchema.extend({
  attempts: z.array(formResponseSchema),
  history: z.array(statusEventSchema),
});
export type Task = z.infer<typeof taskSchema>;

const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title');
const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);
const attemptSchema = z.int().min(1);

/** What a task says, without who does it and when. */
export const taskContentSchema = z.object({
  title: titleSchema,
  description: descriptionSchema.default(''),
  priority: z.enum(PRIORITIES).default('normal'),
  templateId: idSchema.nullable().default(null),
  autoAccept: z.boolean().default(false),
});
export type TaskContent = z.infer<typeof taskContentSchema>;

export const createTaskSchema = taskContentSchema.extend({
  id: idSchema.optional(),
  assigneeId: idSchema,
  dueAt: instantSchema,
  siteId: idSchema.nullish().describe('Defaults to the assignee’s site if they have exactly one'),
});
export type CreateTaskInput = z.infer<typeof createTaskSchema>;

/** The request body of each action on an existing task. */
export const taskActionSchemas = {
  edit: actionInputSchema
    .extend({
      title: titleSchema,
      description: descriptionSchema,
      priority: z.enum(PRIORITIES),
      assigneeId: idSchema,
      dueAt: instantSchema,
    })
    .partial(),
  start: actionInputSchema,
  submit: actionInputSchema.extend({
    values: formValuesSchema.default({}),
    notes: formNotesSchema.optional(),
    attempt: attemptSchema.optional(),
  }),
  accept: actionInputSchema.extend({ attempt: attemptSchema }),
  return: actionInputSchema.extend({
    attempt: attemptSchema,
    comment: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say what needs to change'),
  }),
  cancel: actionInputSchema,
};

export type TaskActionType = keyof typeof taskActionSchemas;
export type TaskActionInput<Type extends TaskActionType> = z.infer<(typeof taskActionSchemas)[Type]>;

export const taskActionSchema = z.discriminatedUnion('type', [
  taskActionSchemas.edit.extend({ type: z.literal('edit') }),
  taskActionSchemas.start.extend({ type: z.literal('start') }),
  taskActionSchemas.submit.extend({ type: z.literal('submit') }),
  taskActionSchemas.accept.extend({ type: z.literal('accept') }),
  taskActionSchemas.return.extend({ type: z.literal('return') }),
  taskActionSchemas.cancel.extend({ type: z.literal('cancel') }),
]);
export type TaskAction = z.infer<typeof taskActionSchema>;

export const taskFilterSchema = z
  .object({
    assigneeId: idSchema,
    creatorId: idSchema,
    status: z
      .string()
      .describe('Comma-separated statuses')
      .transform((statuses) => statuses.split(','))
      .pipe(z.array(z.enum(TASK_STATUSES))),
    overdue: z.stringbool(),
    flagged: z.stringbool(),
    timeliness: z.enum(['on_time', 'late']).describe('Submitted or accepted tasks, by when the work was done'),
    templateId: idSchema,
    batchId: idSchema,
    scheduleId: idSchema,
    groupId: idSchema,
    siteId: idSchema,
    hasSite: z.stringbool(),
    dueFrom: instantSchema.describe('Inclusive'),
    dueTo: instantSchema.describe('Inclusive'),
    countedFrom: instantSchema.describe('Inclusive. A task counts at the earlier of `submittedAt` and `dueAt`.'),
    countedTo: instantSchema.describe('Inclusive'),
    updatedBefore: instantSchema,
    search: createTextSchema(MAX_TITLE_LENGTH).describe('Text in the title or description, ignoring case and accents'),
  })
  .partial();
export type TaskFilter = z.infer<typeof taskFilterSchema>;

export const taskCountSchema = z.object({ count: z.int() });
export type TaskCount = z.infer<typeof taskCountSchema>;

export const taskListQuerySchema = taskFilterSchema.extend({
  ...pageQuerySchema.shape,
  order: z.enum(['asc', 'desc']).default('asc').describe('Direction of the sort by due time'),
});
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;
