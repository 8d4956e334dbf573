import {
  createRequestTypeSchema,
  requestTypeSchema,
  updateRequestTypeSchema,
} from '@trm/domain/requests/request-types';
import { registerReadRoutes } from '../http/read-routes';
import { handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { loadRequestTypes } from './queries';
import { createRequestType, updateRequestType } from './type-commands';

export function registerRequestTypeRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'requestTypes',
    recordName: 'request type',
    access: 'member',
    schema: requestTypeSchema,
    loadRecords: loadRequestTypes,
  });

  app.post(
    '/orgs/:orgId/requestTypes',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Create a request type',
        params: orgParamsSchema,
        body: createRequestTypeSchema,
        response: { 201: requestTypeSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createRequestType(write, request.body)),
  );

  app.patch(
    '/orgs/:orgId/requestTypes/:id',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Edit, archive or restore a request type',
        params: recordParamsSchema,
        body: updateRequestTypeSchema,
        response: { 200: requestTypeSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => updateRequestType(write, request.params.id, request.body)),
  );
}
