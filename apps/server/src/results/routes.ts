import { createPageSchema } from '@trm/domain/pagination';
import {
  resultFilterSchema,
  resultListQuerySchema,
  resultRowSchema,
  resultSummarySchema,
} from '@trm/domain/results/schemas';
import { getReadContext, orgParamsSchema, type App } from '../http/routing';
import { listResults, summariseResults } from './queries';

export function registerResultRoutes(app: App): void {
  app.get(
    '/orgs/:orgId/results',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List the tasks of a template, schedule, batch or group with their latest answers',
        params: orgParamsSchema,
        querystring: resultListQuerySchema,
        response: { 200: createPageSchema(resultRowSchema) },
      },
    },
    (request) => listResults(getReadContext(request), request.query),
  );

  app.get(
    '/orgs/:orgId/results/summary',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the columns and counts of a results table',
        params: orgParamsSchema,
        querystring: resultFilterSchema,
        response: { 200: resultSummarySchema },
      },
    },
    (request) => summariseResults(getReadContext(request), request.query),
  );
}
