import { formResponseSchema } from '@trm/domain/forms/schemas';
import { statusEventSchema } from '@trm/domain/history/events';
import { createPageSchema, pageQuerySchema } from '@trm/domain/pagination';
import { idSchema } from '@trm/domain/primitives';
import { registerRecordRoute } from '../http/read-routes';
import { getReadContext, orgParamsSchema, type App } from '../http/routing';
import { paginateChildren } from './pagination';
import { loadEvents, loadResponses } from './queries';

export function registerHistoryRoutes(app: App): void {
  registerRecordRoute(app, {
    path: 'events',
    recordName: 'event',
    access: 'member',
    schema: statusEventSchema,
    loadRecords: loadEvents,
  });
  registerRecordRoute(app, {
    path: 'responses',
    recordName: 'response',
    access: 'member',
    schema: formResponseSchema,
    loadRecords: loadResponses,
  });

  app.get(
    '/orgs/:orgId/events',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List status events',
        params: orgParamsSchema,
        querystring: pageQuerySchema.extend({ parentId: idSchema.optional() }),
        response: { 200: createPageSchema(statusEventSchema) },
      },
    },
    (request) => paginateChildren(getReadContext(request), 'statusEvents', loadEvents, request.query),
  );

  app.get(
    '/orgs/:orgId/responses',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List submitted forms',
        params: orgParamsSchema,
        querystring: pageQuerySchema.extend({ taskId: idSchema.optional(), requestId: idSchema.optional() }),
        response: { 200: createPageSchema(formResponseSchema) },
      },
    },
    (request) => {
      const parentId = request.query.taskId ?? request.query.requestId;
      return paginateChildren(getReadContext(request), 'responses', loadResponses, { ...request.query, parentId });
    },
  );
}
