import {
  reviseTemplateSchema,
  templateInputSchema,
  templateSchema,
  templateVersionSchema,
} from '@trm/domain/forms/schemas';
import { z } from 'zod';
import { requireRecord } from '../db/selection';
import { registerReadRoutes } from '../http/read-routes';
import { handleWrite, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { createTemplate, reviseTemplate, setTemplateArchived } from './commands';
import { loadPinnedVersions, loadTemplates } from './queries';

export function registerTemplateRoutes(app: App): void {
  registerReadRoutes(app, {
    path: 'templates',
    recordName: 'template',
    access: 'member',
    schema: templateSchema,
    loadRecords: loadTemplates,
  });

  app.get(
    '/orgs/:orgId/templates/:id/versions/:version',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get one version of a template',
        params: recordParamsSchema.extend({ version: z.coerce.number().pipe(z.int32()) }),
        response: { 200: templateVersionSchema },
      },
    },
    async ({ params }) => {
      const pin = { templateId: params.id, templateVersion: params.version };
      const versions = await loadPinnedVersions(app.services.db, params.orgId, [pin]);
      return requireRecord([...versions.values()], 'template version');
    },
  );

  app.post(
    '/orgs/:orgId/templates',
    {
      config: { access: 'manageTemplates' },
      schema: {
        summary: 'Create a template',
        params: orgParamsSchema,
        body: templateInputSchema,
        response: { 201: templateSchema },
      },
    },
    (request, reply) => handleWrite(reply.code(201), (write) => createTemplate(write, request.body)),
  );

  app.put(
    '/orgs/:orgId/templates/:id',
    {
      config: { access: 'manageTemplates' },
      schema: {
        summary: 'Save a new version of a template',
        params: recordParamsSchema,
        body: reviseTemplateSchema,
        response: { 200: templateSchema },
      },
    },
    (request, reply) => handleWrite(reply, (write) => reviseTemplate(write, request.params.id, request.body)),
  );

  app.patch(
    '/orgs/:orgId/templates/:id',
    {
      config: { access: 'manageTemplates' },
      schema: {
        summary: 'Archive or restore a template',
        params: recordParamsSchema,
        body: z.object({ archived: z.boolean() }),
        response: { 200: templateSchema },
      },
    },
    (request, reply) =>
      handleWrite(reply, (write) => setTemplateArchived(write, request.params.id, request.body.archived)),
  );
}
