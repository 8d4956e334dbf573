import { savedMappingInputSchema, savedMappingSchema } from '@trm/domain/imports/mapping';
import { registerReadRoutes } from '../http/read-routes';
import { handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createMapping, deleteMapping, loadMappings, replaceMapping } from './mappings';

export function registerMappingRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'mappings',
    recordName: 'mapping',
    access: 'reviewTasks',
    schema: savedMappingSchema,
    loadRecords: loadMappings,
  });

  app.post(
    '/orgs/:orgId/mappings',
    {
      config: { access: 'createTasks' },
      schema: {
        summary: 'Save a mapping',
        params: orgParamsSchema,
        body: savedMappingInputSchema,
        response: { 201: savedMappingSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createMapping(write, request.body)),
  );

  app.put(
    '/orgs/:orgId/mappings/:id',
    {
      config: { access: 'createTasks' },
      schema: {
        summary: 'Replace a saved mapping',
        params: recordParamsSchema,
        body: savedMappingInputSchema,
        response: { 200: savedMappingSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => replaceMapping(write, request.params.id, request.body)),
  );

  app.delete(
    '/orgs/:orgId/mappings/:id',
    {
      config: { access: 'createTasks' },
      schema: { summary: 'Delete a saved mapping', params: recordParamsSchema, response: { 200: savedMappingSchema } },
    },
    (request, reply) => handleWrite(reply, (write) => deleteMapping(write, request.params.id)),
  );
}
