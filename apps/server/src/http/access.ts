import { MINUTE_MS } from '@trm/domain/durations';
import { parseInput, ProblemError } from '@trm/domain/errors';
import { assertPermission, type Actor, type Permission } from '@trm/domain/members/permissions';
import { idSchema } from '@trm/domain/primitives';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticateToken, requireActor, type AuthenticatedSession } from '../sign-in/sessions';

/** Who may call a route: anyone, any signed-in account, any active member of `:orgId`, or one with a permission. */
export type Access = 'public' | 'account' | 'member' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    session: AuthenticatedSession;
    /** Set on every route that requires a member. */
    actor: Actor;
  }
}

const tenantParamsSchema = z.object({ orgId: idSchema.optional() });

export function assertAccess(actor: Actor, access: Access | undefined): void {
  if (access && access !== 'public' && access !== 'account' && access !== 'member') assertPermission(actor, access);
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Enforces each route's `config.access` and the rate limit, before the body is read. */
export function registerAccessControl(api: FastifyInstance): void {
  const { services } = api;
  const checkRateLimit = api.createRateLimit({
    max: services.settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.session.accountId,
  });
  api.decorateRequest('session');
  api.decorateRequest('actor');

  api.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`Route ${route.url} has no config.access`);
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    if (access === 'public') return;

    const { orgId } = parseInput(tenantParamsSchema, request.params);
    request.session = await authenticateToken(services, getBearerToken(request), orgId ?? null);

    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new ProblemError(429, 'rate-limited', 'Too many requests. Wait a minute and try again.');
    }

    if (access === 'account') return;
    request.actor = requireActor(request.session);
    assertAccess(request.actor, access);
  });
}
