import { z } from 'zod';
import { idSchema } from '../primitives';

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  code: z.string(),
  timezone: z.string(),
  leadId: idSchema,
  memberIds: z.array(idSchema),
});
export type Site = z.infer<typeof siteSchema>;
