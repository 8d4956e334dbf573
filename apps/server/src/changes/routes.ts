import { parseInput } from '@trm/domain/errors';
import { changePageSchema, changesQuerySchema } from '@trm/domain/sync/changes';
import { getReadContext, orgParamsSchema, type App } from '../http/routing';
import { FeedConnection } from './feed-connection';
import { FeedReader } from './feed-reader';
import { readChanges } from './queries';
import { listConfirmedKeys } from './receipts';

export function registerChangeRoutes(app: App): void {
  const feedReader = new FeedReader(app.services);

  app.get(
    '/orgs/:orgId/changes',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Pull the caller’s changes since a cursor, or a snapshot',
        params: orgParamsSchema,
        querystring: changesQuerySchema,
        response: { 200: changePageSchema },
      },
    },
    async (request) => {
      const context = getReadContext(request);
      const { cursor, idempotencyKeys } = request.query;
      // Read before the changes, so that the last page includes the effect of every confirmed write.
      const confirmedKeys = idempotencyKeys && (await listConfirmedKeys(context, idempotencyKeys));
      return { ...(await readChanges(context, cursor)), confirmedKeys };
    },
  );

  app.get(
    '/orgs/:orgId/feed',
    {
      websocket: true,
      // The token arrives in the first frame: browsers cannot set headers here, and URLs get logged.
      config: { access: 'public' },
      schema: { summary: 'WebSocket that pushes the same pages', params: orgParamsSchema },
    },
    (socket, request) => {
      new FeedConnection(app.services, feedReader, socket, parseInput(orgParamsSchema, request.params).orgId).start();
    },
  );
}
