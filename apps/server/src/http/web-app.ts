import fastifyStatic from '@fastify/static';
import { ProblemError } from '@trm/domain/errors';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[^/\\]*$/;

/** Serves the web app from `directory`, with `index.html` for every page URL, since the app routes on the client. */
export async function registerWebApp(app: FastifyInstance, directory: string | undefined): Promise<void> {
  if (directory) {
    await app.register(fastifyStatic, {
      root: directory,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          HASHED_FILE_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (directory && isPageRequest) return reply.sendFile('index.html');
    throw new ProblemError(404, 'unknown-route', 'The API has no such route.');
  });
}
