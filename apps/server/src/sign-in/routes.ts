import { accountSchema, createSessionSchema, requestCodeSchema, sessionSchema } from '@trm/domain/sign-in/schemas';
import { z } from 'zod';
import { getBearerToken } from '../http/access';
import type { App } from '../http/routing';
import { consumeSignInCode, sendSignInCode } from './codes';
import { getAccount } from './queries';
import { createSession, deleteSession } from './sessions';

export function registerSignInRoutes(app: App): void {
  const { services } = app;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'E-mail a sign-in code', body: requestCodeSchema, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await sendSignInCode(services, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: { summary: 'Exchange a code for a token', body: createSessionSchema, response: { 200: sessionSchema } },
    },
    async (request) => {
      await consumeSignInCode(services, request.body);
      return createSession(services, request.body.email);
    },
  );

  app.delete(
    '/auth/session',
    { config: { access: 'account' }, schema: { summary: 'Sign out', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteSession(services, getBearerToken(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the account and its organisations', response: { 200: accountSchema } },
    },
    (request) => getAccount(services.db, request.session.accountId),
  );
}
