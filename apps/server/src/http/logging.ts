import type { FastifyLoggerOptions } from 'fastify';

/** Allow-lists what is logged: URLs hold invite codes and search text, and driver errors hold row values. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' }),
};
