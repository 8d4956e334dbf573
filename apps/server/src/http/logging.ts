import { LogController, type FastifyLoggerOptions, type FastifyReply, type FastifyRequest } from 'fastify';

/** Allow-lists what is logged: URLs hold invite codes and search text, and driver errors hold row values. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' }),
};

/** Logs one line per request, when it ends. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(err: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const details = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (err) reply.log.error({ ...details, err }, 'Response failed');
    else reply.log.info(details, 'Request completed');
  }
}
