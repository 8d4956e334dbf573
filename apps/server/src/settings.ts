import { z } from 'zod';
import { StartupError } from './process';

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

const commaSeparatedSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

// Each description completes the sentence "Set NAME to ...".
const settingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('a PostgreSQL address such as postgres://user:password@host:5432/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('a mail server address such as smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/)
    .describe('the sender of e-mails, such as "Tasks <tasks@example.com>"'),
  APP_SECRET: z
    .string()
    .min(32)
    .describe('at least 32 random characters, such as the output of `openssl rand -hex 32`'),
  FILES_DIR: z.string().describe('the directory in which photos are stored'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => url.startsWith('https:') || isLoopbackUrl(url))
    .transform((url) => new URL(url).origin)
    .describe('the https:// address at which users reach this server (http:// works on loopback only)'),
  HOST: z.string().default('127.0.0.1').describe('the IP address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number up to 65535'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600).describe('a positive integer'),
  TRUSTED_PROXIES: commaSeparatedSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe('a comma-separated list of IP addresses or CIDR ranges'),
  CORS_ORIGINS: commaSeparatedSchema
    .pipe(z.array(z.url()))
    .default([])
    .describe('a comma-separated list of origins such as https://example.com'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('silent, error, warn, info or debug'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = settingsSchema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map((issue) => issue.path[0]));
  const sentences = Object.entries(settingsSchema.shape)
    .filter(([name]) => invalidNames.has(name))
    .map(([name, schema]) => `Set ${name} to ${schema.description ?? 'a valid value'}.`);
  throw new StartupError(sentences.join('\n'));
}
