import { createPageSchema } from '@trm/domain/pagination';
import { absenceSchema, leaveImpactSchema } from '@trm/domain/requests/leave';
import {
  createRequestSchema,
  requestActionSchema,
  requestActionSchemas,
  requestListQuerySchema,
  requestSchema,
} from '@trm/domain/requests/schemas';
import { capitalize } from 'es-toolkit';
import { registerReadRoutes, registerRecordRoute } from '../http/read-routes';
import { getReadContext, handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createRequest, performRequestAction } from './commands';
import { getLeaveImpact, loadAbsences } from './leave';
import { listRequests, loadRequests } from './queries';
import { registerRequestTypeRoutes } from './type-routes';

const ACTION_TYPES = ['approve', 'reject', 'withdraw'] as const;

function registerLeaveRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'absences',
    recordName: 'absence',
    access: 'viewAbsences',
    schema: absenceSchema,
    loadRecords: loadAbsences,
  });

  app.get(
    '/orgs/:orgId/requests/:id/leaveImpact',
    {
      config: { access: 'decideRequests' },
      schema: {
        summary: 'Count the requester’s tasks that fall due on a request’s dates',
        params: recordParamsSchema,
        response: { 200: leaveImpactSchema },
      },
    },
    (request) => getLeaveImpact(getReadContext(request), request.params.id),
  );
}

export function registerRequestRoutes(app: App): void {
  registerRequestTypeRoutes(app);
  registerLeaveRoutes(app);
  registerRecordRoute(app, {
    path: 'requests',
    recordName: 'request',
    access: 'member',
    schema: requestSchema,
    loadRecords: loadRequests,
  });

  app.get(
    '/orgs/:orgId/requests',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List requests, newest first',
        params: orgParamsSchema,
        querystring: requestListQuerySchema,
        response: { 200: createPageSchema(requestSchema) },
      },
    },
    (request) => listRequests(getReadContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/requests',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Submit a request',
        params: orgParamsSchema,
        body: createRequestSchema,
        response: { 201: requestSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createRequest(write, request.body)),
  );

  for (const type of ACTION_TYPES) {
    app.post(
      `/orgs/:orgId/requests/:id/${type}`,
      {
        config: { access: 'member' },
        schema: {
          summary: `${capitalize(type)} a request`,
          params: recordParamsSchema,
          body: requestActionSchemas[type],
          response: { 200: requestSchema },
        },
      },
      (request, reply) => {
        const action = requestActionSchema.parse({ ...request.body, type });
        return handleWrite(reply, (write) => performRequestAction(write, request.params.id, action));
      },
    );
  }
}
