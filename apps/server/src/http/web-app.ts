import fastifyStatic from '@fastify/static';
import { ProblemError } from '@trm/domain/errors';
import type { FastifyInstance } from 'fastify';

/** Serves the web app from `directory`, with `index.html` for every page URL, since the app routes on the client. */
export async function registerWebApp(app: FastifyInstance, directory: string | undefined): Promise<void> {
  if (directory) await app.register(fastifyStatic, { root: directory, wildcard: false });

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (directory && isPageRequest) return reply.sendFile('index.html');
    throw new ProblemError(404, 'unknown-route', 'The API has no such route.');
  });
}
