import { z } from 'zod';
import { formNotesSchema, formResponseSchema, formValuesSchema, MAX_COMMENT_LENGTH } from '../forms/schemas';
import { actionInputSchema, statusEventSchema } from '../history/events';
import { pageQuerySchema } from '../pagination';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
} from '../primitives';
import { amountSchema } from './amounts';

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** A request without its answers and history. */
export const requestSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  typeId: idSchema,
  requesterId: idSchema,
  approverId: idSchema.nullable().describe('Who it is routed to. Null while nobody qualifies.'),
  templateId: idSchema,
  templateVersion: z.int(),
  amount: z.string().nullable().describe('A decimal with two places, such as "12.50"'),
  currency: z.string(),
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable().describe('Inclusive'),
  isLeave: z.boolean().describe('Whether its type counted as leave when it was created'),
  status: z.enum(REQUEST_STATUSES),
  comment: z.string().nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable().describe('When it was approved, rejected or withdrawn'),
  decidedById: idSchema.nullable(),
});
export type RequestSummary = z.infer<typeof requestSummarySchema>;

export const requestSchema = requestSummarySchema.extend({
  response: formResponseSchema,
  history: z.array(statusEventSchema),
});
export type ApprovalRequest = z.infer<typeof requestSchema>;

/** What a request type may ask for besides its form. */
export const requestTermsSchema = z.object({
  amount: amountSchema.nullable().default(null),
  startDate: calendarDateSchema.nullable().default(null),
  endDate: calendarDateSchema.nullable().default(null),
});
export type RequestTerms = z.infer<typeof requestTermsSchema>;

export const createRequestSchema = actionInputSchema.extend({
  ...requestTermsSchema.shape,
  id: idSchema.optional(),
  typeId: idSchema,
  templateId: idSchema.optional().describe('The form that was filled in. It must still be the type’s form.'),
  templateVersion: z.int32().min(1).optional().describe('The version that was filled in. Defaults to the newest.'),
  currency: currencySchema.optional().describe('The currency of `amount`. It must still be the organisation’s.'),
  values: formValuesSchema.default({}),
  notes: formNotesSchema.optional(),
});
export type CreateRequestInput = z.infer<typeof createRequestSchema>;

const optionalCommentInputSchema = actionInputSchema.extend({
  comment: createTextSchema(MAX_COMMENT_LENGTH).nullish(),
});

/** The request body of each action on an existing request. */
export const requestActionSchemas = {
  approve: optionalCommentInputSchema,
  reject: actionInputSchema.extend({
    comment: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say why you are rejecting it'),
  }),
  withdraw: optionalCommentInputSchema,
};
export type RequestActionType = keyof typeof requestActionSchemas;

export const requestActionSchema = z.discriminatedUnion('type', [
  requestActionSchemas.approve.extend({ type: z.literal('approve') }),
  requestActionSchemas.reject.extend({ type: z.literal('reject') }),
  requestActionSchemas.withdraw.extend({ type: z.literal('withdraw') }),
]);
export type RequestAction = z.infer<typeof requestActionSchema>;

// Unlike `instantSchema`, this keeps its UTC offset, so it names both an instant and the caller's calendar date.
const offsetDateTimeSchema = z
  .string()
  .refine((text) => instantSchema.safeParse(text).success, 'Enter a date and time')
  .describe(
    'Inclusive ISO 8601 time. Its date is compared with a request’s dates; without those, `createdAt` is used.',
  );

export const requestFilterSchema = z
  .object({
    requesterId: idSchema,
    approverId: idSchema,
    typeId: idSchema,
    status: z
      .string()
      .describe('Comma-separated statuses')
      .transform((statuses) => statuses.split(','))
      .pipe(z.array(z.enum(REQUEST_STATUSES))),
    hasAmount: z.stringbool(),
    decidedFrom: instantSchema.describe('Inclusive'),
    decidedTo: instantSchema.describe('Inclusive'),
    dateFrom: offsetDateTimeSchema,
    dateTo: offsetDateTimeSchema,
    search: createTextSchema(120).describe('Text in the type’s name, the requester’s name, the amount or an answer'),
  })
  .partial();
export type RequestFilter = z.infer<typeof requestFilterSchema>;

export const requestListQuerySchema = requestFilterSchema.extend(pageQuerySchema.shape);
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;
