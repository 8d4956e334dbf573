import { STATUS_CODES } from 'node:http';
import { ConflictError, ProblemError, type Problem } from '@trm/domain/errors';
import { kebabCase } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isPostgresError } from '../db/database';

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isPostgresError(error, 'uniqueViolation')) {
    return new ConflictError('duplicate-id', 'A record with this id already exists.');
  }
  // Fastify and its plugins mark malformed and oversized requests with a 4xx statusCode.
  if (
    error instanceof Error &&
    'statusCode' in error &&
    typeof error.statusCode === 'number' &&
    error.statusCode < 500
  ) {
    return new ProblemError(
      error.statusCode,
      kebabCase(STATUS_CODES[error.statusCode] ?? 'Bad Request'),
      error.message,
    );
  }
  return new ProblemError(500, 'internal-error', 'Something went wrong on the server. Try again.');
}

export function toProblem(error: unknown): Problem {
  const { status, code, message, errors } = toProblemError(error);
  return { type: 'about:blank', title: STATUS_CODES[status] ?? 'Error', status, code, detail: message, errors };
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const problem = toProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.code(problem.status).type('application/problem+json').send(problem);
}
