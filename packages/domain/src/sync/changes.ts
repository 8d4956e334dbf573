import { z } from 'zod';
import { problemSchema } from '../errors';
import { recordKindSchema, type SyncedRecord } from './records';

export const MAX_CONFIRMED_KEY_COUNT = 100;

const cursorSchema = z.string().max(1000);

export const changeSchema = z.object({
  kind: recordKindSchema,
  id: z.string(),
  // Not validated field by field: that would cost a slow tablet seconds on a large snapshot.
  record: z
    .custom<SyncedRecord | null>((record) => typeof record === 'object')
    .describe('The current record of this kind, or null if it left the caller’s cache'),
});
export type Change = z.infer<typeof changeSchema>;

export const changePageSchema = z.object({
  items: z.array(changeSchema),
  fromCursor: z.string().nullable().describe('Null on the first page of a snapshot, which replaces the cache'),
  nextCursor: z.string(),
  version: z.int().describe('The organisation version that `nextCursor` has reached'),
  hasMore: z.boolean(),
  retainedSince: z.string().describe('Notifications and finished records up to this instant have left the cache'),
  confirmedKeys: z.array(z.string()).optional().describe('Those of `idempotencyKeys` whose write has committed'),
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const changesQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  idempotencyKeys: z
    .string()
    .describe('Comma-separated UUID keys of the caller’s writes, to detect any that a database restore has undone')
    .transform((keys) => keys.split(','))
    .pipe(z.array(z.guid()).max(MAX_CONFIRMED_KEY_COUNT))
    .optional(),
});

/** Sent by the client when the socket opens, and again whenever a pull moves its cursor. */
export const subscribeFrameSchema = z.object({ token: z.string().max(200), cursor: cursorSchema.nullish() });
export type SubscribeFrame = z.infer<typeof subscribeFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  changePageSchema.extend({ type: z.literal('changes') }),
  z.object({ type: z.literal('pull') }),
  z.object({ type: z.literal('problem'), problem: problemSchema }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** The response header with the organisation version at which a write committed. */
export const VERSION_HEADER = 'change-version';
