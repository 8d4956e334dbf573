import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../durations';
import { calendarDateSchema, idSchema, instantSchema, timeZoneSchema } from '../primitives';
import { taskDraftChangesSchema, taskDraftSchema } from './task-draft';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_MONTH_DAY = 28;
/** The `monthDay` that means the last day of each month. */
export const LAST_MONTH_DAY = -1;
export const DEFAULT_DUE_OFFSET_MINUTES = DAY_MS / MINUTE_MS;

const MAX_DUE_OFFSET_DAYS = 366;
const DUE_OFFSET_MESSAGE = `Enter a time between 1 minute and ${MAX_DUE_OFFSET_DAYS} days`;
const MONTH_DAY_MESSAGE = `Use a day from 1 to ${MAX_MONTH_DAY}, or ${LAST_MONTH_DAY} for the last day`;

const dueOffsetSchema = z
  .int(DUE_OFFSET_MESSAGE)
  .min(1, DUE_OFFSET_MESSAGE)
  .max((MAX_DUE_OFFSET_DAYS * DAY_MS) / MINUTE_MS, DUE_OFFSET_MESSAGE);

const recurrenceSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  weekdays: z
    .array(z.literal(WEEKDAYS, 'Use 1 for Monday to 7 for Sunday'))
    .describe('For a weekly schedule: 1 is Monday and 7 is Sunday'),
  monthDay: z
    .int(MONTH_DAY_MESSAGE)
    .refine((day) => day === LAST_MONTH_DAY || (day >= 1 && day <= MAX_MONTH_DAY), MONTH_DAY_MESSAGE)
    .nullable()
    .describe(`For a monthly schedule: 1 to ${MAX_MONTH_DAY}, or ${LAST_MONTH_DAY} for the last day`),
  time: z.iso.time({ precision: z.TimePrecision.Minute, error: 'Enter a time such as 09:00' }),
  timezone: timeZoneSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable().describe('Inclusive'),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const RECURRENCE_KEYS = recurrenceSchema.keyof().options;

export const recurrenceInputSchema = recurrenceSchema
  .extend({
    weekdays: recurrenceSchema.shape.weekdays.default([]),
    monthDay: recurrenceSchema.shape.monthDay.default(null),
    endDate: recurrenceSchema.shape.endDate.default(null),
  })
  .refine(({ frequency, weekdays }) => frequency !== 'weekly' || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day',
  })
  .refine(({ frequency, monthDay }) => frequency !== 'monthly' || monthDay !== null, {
    path: ['monthDay'],
    error: 'Choose a day of the month',
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date must be on or after the start date',
  });

export const PAUSE_REASONS = ['no-recipients', 'creator-unavailable'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

export const scheduleSchema = recurrenceSchema.extend({
  id: idSchema,
  orgId: idSchema,
  creatorId: idSchema,
  taskDraft: taskDraftSchema,
  dueOffsetMinutes: dueOffsetSchema,
  paused: z.boolean(),
  pauseReason: z.enum(PAUSE_REASONS).nullable().describe('Set if the server paused the schedule'),
  lastRunAt: instantSchema.nullable(),
  nextRunAt: instantSchema.nullable().describe('Null once ended. In the past if a run was missed while paused'),
  createdAt: instantSchema,
  // Not validated again: the app parses this schema, and a device may know fewer zones than the server.
  timezone: z.string(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const createScheduleSchema = recurrenceInputSchema.safeExtend({
  id: idSchema.optional(),
  taskDraft: taskDraftSchema,
  dueOffsetMinutes: dueOffsetSchema.default(DEFAULT_DUE_OFFSET_MINUTES),
  paused: z.boolean().default(false),
});
export type CreateScheduleInput = z.infer<typeof createScheduleSchema>;

export const updateScheduleSchema = recurrenceSchema
  .extend({ taskDraft: taskDraftChangesSchema, dueOffsetMinutes: dueOffsetSchema, paused: z.boolean() })
  .partial();
export type UpdateScheduleInput = z.infer<typeof updateScheduleSchema>;

export const previewInputSchema = recurrenceInputSchema.safeExtend({
  after: instantSchema.optional().describe('Exclusive. Defaults to now'),
  scheduleId: idSchema.optional().describe('Leaves out the dates on which this schedule has already run'),
});
export type PreviewInput = z.infer<typeof previewInputSchema>;

export const previewSchema = z.object({
  runs: z.array(instantSchema),
  localRuns: z.array(z.object({ date: z.string(), time: z.string() })).describe('The same runs in `timezone`'),
});
export type Preview = z.infer<typeof previewSchema>;
