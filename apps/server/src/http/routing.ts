import { createHash } from 'node:crypto';
import { parseInput } from '@trm/domain/errors';
import { idSchema } from '@trm/domain/primitives';
import { IDEMPOTENCY_KEY_HEADER, VERSION_HEADER } from '@trm/domain/sync/changes';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ReceiptKey } from '../db/receipts';
import type { ReadContext } from '../db/selection';
import { runMemberWrite, type MemberWrite, type WriteOptions, type WriteResult } from '../db/write';
import type { Services } from '../services';
import { assertAccess } from './access';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type RegisterRoutes = (app: App) => void | Promise<void>;

interface Reply {
  request: FastifyRequest;
  header: (name: string, value: number) => unknown;
}

export const orgParamsSchema = z.object({ orgId: idSchema });
export const recordParamsSchema = orgParamsSchema.extend({ id: idSchema });

const writeHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Idempotency-Key must be 1 to 200 printable ASCII characters')
    .optional(),
});

export function getReadContext({ server, actor }: FastifyRequest): ReadContext {
  return { db: server.services.db, actor, now: server.services.clock.getNow() };
}

export function getReceiptKey(request: FastifyRequest): ReceiptKey | undefined {
  const key = parseInput(writeHeadersSchema, request.headers)[IDEMPOTENCY_KEY_HEADER];
  if (key === undefined) return undefined;
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([request.method, request.url, request.body]))
    .digest();
  return { memberId: request.session.accountId, key, fingerprint };
}

/** Sets the version header and returns the outcome, which is the response body. */
export function presentWrite<Outcome>(reply: Reply, { outcome, version }: WriteResult<Outcome>): Outcome {
  reply.header(VERSION_HEADER, version);
  return outcome;
}

/** Runs `operation` on the write path as the request's member, honouring its `Idempotency-Key`. */
export async function handleWrite<Outcome>(
  reply: Reply,
  operation: (write: MemberWrite) => Promise<Outcome>,
  { lockName }: Pick<WriteOptions, 'lockName'> = {},
): Promise<Outcome> {
  const { request } = reply;
  const options = {
    orgId: request.actor.orgId,
    actorId: request.actor.id,
    receiptKey: getReceiptKey(request),
    lockName,
  };
  const result = await runMemberWrite(request.server.services, options, (write) => {
    // Checked again under the member's row lock: the role may have been removed since authentication.
    assertAccess(write.actor, request.routeOptions.config.access);
    return operation(write);
  });
  return presentWrite(reply, result);
}
