import { z } from 'zod';
import { createRequiredTextSchema, emailSchema, idSchema, instantSchema } from '../primitives';

export const ROLES = ['admin', 'creator', 'assignee', 'approver'] as const;
export type Role = (typeof ROLES)[number];

const rolesSchema = z
  .array(z.enum(ROLES))
  .min(1, 'Choose at least one role')
  .overwrite((roles) => ROLES.filter((role) => roles.includes(role)));

export const memberNameSchema = createRequiredTextSchema(120, 'Enter your name');

export const memberSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  email: z.string().nullable().describe('Null unless the caller is this member, a creator or an admin'),
  roles: rolesSchema,
  active: z.boolean(),
  siteIds: z.array(idSchema),
});
export type Member = z.infer<typeof memberSchema>;

export const updateMemberSchema = z
  .object({ name: memberNameSchema, roles: rolesSchema, active: z.boolean() })
  .partial();
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `Enter the ${INVITE_CODE_LENGTH} characters of your invite code`,
  );

export const inviteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  code: z.string(),
  email: z.string(),
  roles: rolesSchema,
  expiresAt: instantSchema,
  used: z.boolean(),
  revoked: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const createInviteSchema = z.object({ id: idSchema.optional(), email: emailSchema, roles: rolesSchema });
export type CreateInviteInput = z.infer<typeof createInviteSchema>;

export const redeemInviteSchema = z.object({ memberName: memberNameSchema });
