import { z } from 'zod';
import { DAY_MS } from '../durations';
import { calendarDateSchema, idSchema, instantSchema, timeZoneSchema } from '../primitives';

const MAX_PERIOD_DAYS = 366;

export const overviewQuerySchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.describe('Inclusive'),
    timezone: timeZoneSchema.optional().describe('Defaults to the organisation’s'),
    siteId: idSchema.optional(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day must be on or after the first',
  })
  .refine(({ startDate, endDate }) => Date.parse(endDate) - Date.parse(startDate) < MAX_PERIOD_DAYS * DAY_MS, {
    path: ['endDate'],
    error: `Choose a period of at most ${MAX_PERIOD_DAYS} days`,
  });
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

/** A run of local days, with its first and last instant. */
export const periodSchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  from: z.iso.datetime(),
  to: z.iso.datetime(),
});
export type Period = z.infer<typeof periodSchema>;

export const figuresSchema = z.object({
  onTime: z.int(),
  late: z.int(),
  overdue: z.int(),
  awaitingReview: z.int(),
  flagged: z.int(),
});
export type Figures = z.infer<typeof figuresSchema>;
export type FigureName = keyof Figures;

export const overviewSchema = z.object({
  period: periodSchema,
  totals: figuresSchema,
  bySite: z.array(figuresSchema.extend({ siteId: idSchema.nullable() })),
  byAssignee: z.array(figuresSchema.extend({ assigneeId: idSchema })),
  trend: z.array(figuresSchema.extend(periodSchema.shape)).describe('By day for up to 31 days, otherwise by week'),
});
export type Overview = z.infer<typeof overviewSchema>;
export type TrendPoint = Overview['trend'][number];

export const pettyCashTotalSchema = z.object({
  month: z.string().describe('`YYYY-MM` in the organisation’s time zone'),
  from: instantSchema,
  to: instantSchema,
  currency: z.string(),
  amount: z.string().describe('An exact decimal'),
  requestCount: z.int(),
});
export type PettyCashTotal = z.infer<typeof pettyCashTotalSchema>;

export const pettyCashSchema = z.object({ totals: z.array(pettyCashTotalSchema) });
