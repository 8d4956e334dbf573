import { z } from 'zod';
import { emailSchema, idSchema } from '../primitives';

export const SIGN_IN_CODE_LENGTH = 8;

export const requestCodeSchema = z.object({ email: emailSchema });

export const createSessionSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`),
});
export type CreateSessionInput = z.infer<typeof createSessionSchema>;

export const sessionSchema = z.object({ token: z.string(), memberId: idSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({
  memberId: idSchema,
  email: z.string(),
  organisations: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type Account = z.infer<typeof accountSchema>;
