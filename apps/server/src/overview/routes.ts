import { overviewQuerySchema, overviewSchema, pettyCashSchema } from '@trm/domain/overview/schemas';
import { getReadContext, orgParamsSchema, type App } from '../http/routing';
import { listPettyCashTotals } from './petty-cash';
import { getOverview } from './queries';

export function registerOverviewRoutes(app: App): void {
  app.get(
    '/orgs/:orgId/overview',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Count the caller’s visible tasks by outcome, site, assignee and time',
        params: orgParamsSchema,
        querystring: overviewQuerySchema,
        response: { 200: overviewSchema },
      },
    },
    (request) => getOverview(getReadContext(request), request.query),
  );

  app.get(
    '/orgs/:orgId/overview/pettyCash',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Sum the approved amounts of the last 12 months',
        params: orgParamsSchema,
        response: { 200: pettyCashSchema },
      },
    },
    async (request) => ({ totals: await listPettyCashTotals(getReadContext(request)) }),
  );
}
