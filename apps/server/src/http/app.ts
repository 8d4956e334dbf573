import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@trm/domain/durations';
import { toFieldErrors, ValidationError } from '@trm/domain/errors';
import { VERSION_HEADER } from '@trm/domain/sync/changes';
import Fastify, { type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { registerAccessControl } from './access';
import { LOG_SERIALIZERS, RequestLogController } from './logging';
import { registerOpenApi, registerOperationRoutes } from './operations';
import { sendProblem } from './problems';
import type { RegisterRoutes } from './routing';
import { registerSecurityHeaders } from './security-headers';
import { registerWebApp } from './web-app';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 4096;
// Long enough for a photo on a poor connection.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
// Snapshots and results are worth compressing. For one page of a list, it would cost more than the query.
const MIN_COMPRESSED_BYTES = 64 * 1024;

export interface LogStream {
  write: (line: string) => void;
}

interface AppOptions {
  services: Services;
  routes: RegisterRoutes[];
  webAppDirectory: string | undefined;
}

export function createApp(settings: Settings, logStream: LogStream | undefined): FastifyInstance {
  return Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) => void sendProblem(error, request, reply),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new RequestLogController(),
  });
}

/** Many clients send a JSON content type on every request, also without a body, which Fastify would refuse. */
function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
}

function registerSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    // An absent body is valid wherever every field is optional.
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: new ValidationError(toFieldErrors(result.error.issues)) };
  });
  // Response schemas type the handlers and document the API. Parsing each response again would only cost time.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
}

export async function configureApp(
  app: FastifyInstance,
  { services, routes, webAppDirectory }: AppOptions,
): Promise<void> {
  const { CORS_ORIGINS } = services.settings;
  app.decorate('services', services);
  registerJsonParser(app);
  registerSchemaCompilers(app);
  app.setErrorHandler(sendProblem);

  if (CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [VERSION_HEADER, 'content-disposition', 'retry-after'],
    });
  }
  registerSecurityHeaders(app);
  await app.register(compress, { threshold: MIN_COMPRESSED_BYTES, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await registerOpenApi(app);
  await registerWebApp(app, webAppDirectory);

  await app.register(async (api) => {
    registerAccessControl(api);
    registerOperationRoutes(api);
    for (const registerRoutes of routes) await registerRoutes(api);
  });
}
