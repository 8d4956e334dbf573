import { z } from 'zod';
import { createRequiredTextSchema, idSchema, timeZoneSchema } from '../primitives';

const MAX_SITE_MEMBERS = 1000;

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  code: z.string(),
  timezone: z.string(),
  leadId: idSchema,
  memberIds: z.array(idSchema).describe('Includes the lead. Empty while the site is closed.'),
  closed: z.boolean().describe('A closed site keeps its tasks and receives no new ones'),
});
export type Site = z.infer<typeof siteSchema>;

export const siteDetailsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the site’s name'),
  code: createRequiredTextSchema(40, 'Enter the site’s code'),
  timezone: timeZoneSchema,
  leadId: z.string().min(1, 'Choose the site’s lead').pipe(idSchema),
  memberIds: z.array(idSchema).max(MAX_SITE_MEMBERS),
});
export type SiteDetails = z.infer<typeof siteDetailsSchema>;

export const createSiteSchema = siteDetailsSchema.extend({
  id: idSchema.optional(),
  memberIds: siteDetailsSchema.shape.memberIds.default([]),
});
export type CreateSiteInput = z.infer<typeof createSiteSchema>;

export const updateSiteSchema = siteDetailsSchema.extend({ closed: z.boolean() }).partial();
export type UpdateSiteInput = z.infer<typeof updateSiteSchema>;
