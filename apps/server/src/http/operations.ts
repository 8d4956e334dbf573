import swagger from '@fastify/swagger';
import { ProblemError } from '@trm/domain/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import type { App } from './routing';

/** Collects the schemas of the routes registered after it. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Task Request Management', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
}

export function registerOperationRoutes(app: App): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await sql`select 1`.execute(app.services.db).catch(() => {
        throw new ProblemError(503, 'database-unavailable', 'The database does not answer.');
      });
      return { status: 'ok' };
    },
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'Describe the API' } }, () =>
    app.swagger(),
  );
}
