import { z } from 'zod';
import { memberNameSchema } from '../members/schemas';
import { createRequiredTextSchema, currencySchema, idSchema, instantSchema, timeZoneSchema } from '../primitives';

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  createdAt: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationSettingsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the organisation’s name'),
  timezone: timeZoneSchema,
  currency: currencySchema,
});

export const createOrganisationSchema = organisationSettingsSchema.extend({
  id: idSchema.optional(),
  memberName: memberNameSchema,
});
export type CreateOrganisationInput = z.infer<typeof createOrganisationSchema>;

export const updateOrganisationSchema = organisationSettingsSchema.partial();
export type UpdateOrganisationInput = z.infer<typeof updateOrganisationSchema>;
