import { z } from 'zod';
import { ValidationError } from '../errors';
import { createRequiredTextSchema, hasDuplicates, idSchema } from '../primitives';

const MAX_APPROVER_COUNT = 50;

const requestTypeSettingsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter a name for the request type'),
  templateId: z.guid('Choose a form').toLowerCase(),
  approverIds: z
    .array(idSchema)
    .max(MAX_APPROVER_COUNT, `List at most ${MAX_APPROVER_COUNT} approvers`)
    .refine((ids) => !hasDuplicates(ids), 'List each approver once')
    .describe('In routing order'),
  hasAmount: z.boolean(),
  hasDateRange: z.boolean(),
  isLeave: z.boolean().describe('Whether an approved request makes its requester absent on its dates'),
});

export const requestTypeSchema = requestTypeSettingsSchema.extend({
  id: idSchema,
  orgId: idSchema,
  archived: z.boolean(),
});
export type RequestType = z.infer<typeof requestTypeSchema>;

const { approverIds, hasAmount, hasDateRange, isLeave } = requestTypeSettingsSchema.shape;

export const createRequestTypeSchema = requestTypeSettingsSchema.extend({
  id: idSchema.optional(),
  approverIds: approverIds.default([]),
  hasAmount: hasAmount.default(false),
  hasDateRange: hasDateRange.default(false),
  isLeave: isLeave.default(false),
});
export type CreateRequestTypeInput = z.infer<typeof createRequestTypeSchema>;

export const updateRequestTypeSchema = requestTypeSchema.omit({ id: true, orgId: true }).partial();
export type UpdateRequestTypeInput = z.infer<typeof updateRequestTypeSchema>;

export function assertLeaveHasDates(requestType: RequestType): void {
  if (requestType.isLeave && !requestType.hasDateRange) {
    throw new ValidationError({ hasDateRange: 'Leave needs a start and an end date' });
  }
}
