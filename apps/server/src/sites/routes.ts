import { createSiteSchema, siteSchema, updateSiteSchema } from '@trm/domain/sites/schemas';
import { registerReadRoutes } from '../http/read-routes';
import { handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { MEMBERSHIP_LOCK } from '../members/commands';
import { createSite, updateSite } from './commands';
import { loadSites } from './queries';

export function registerSiteRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'sites',
    recordName: 'site',
    access: 'member',
    schema: siteSchema,
    loadRecords: loadSites,
  });

  app.post(
    '/orgs/:orgId/sites',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Create a site',
        params: orgParamsSchema,
        body: createSiteSchema,
        response: { 201: siteSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply.code(201), (write) => createSite(write, request.body), { lockName: MEMBERSHIP_LOCK }),
  );

  app.patch(
    '/orgs/:orgId/sites/:id',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Edit, close or reopen a site',
        params: recordParamsSchema,
        body: updateSiteSchema,
        response: { 200: siteSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply, (write) => updateSite(write, request.params.id, request.body), { lockName: MEMBERSHIP_LOCK }),
  );
}
