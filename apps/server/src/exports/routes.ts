import { exportQuerySchema } from '@trm/domain/exports/formats';
import { requestFilterSchema } from '@trm/domain/requests/schemas';
import { resultExportQuerySchema } from '@trm/domain/results/schemas';
import type { FastifyRequest } from 'fastify';
import { getReadContext, orgParamsSchema, recordParamsSchema, type App } from '../http/routing';
import { buildErrorRowExport } from './batches';
import type { ExportContext } from './queries';
import { buildRequestExport } from './requests';
import { buildResultExport } from './results';
import { sendExport } from './send';

// Fastify would answer HEAD by generating the whole file and discarding it.
const ROUTE_OPTIONS = { config: { access: 'member' }, exposeHeadRoute: false } as const;

function getExportContext(request: FastifyRequest): ExportContext {
  return { ...getReadContext(request), appUrl: request.server.services.settings.PUBLIC_URL };
}

export function registerExportRoutes(app: App): void {
  app.get(
    '/orgs/:orgId/responses/export',
    {
      ...ROUTE_OPTIONS,
      schema: {
        summary: 'Export the results of a template, schedule, batch or group',
        params: orgParamsSchema,
        querystring: resultExportQuerySchema,
      },
    },
    async (request, reply) => {
      const { format, ...filter } = request.query;
      return sendExport(reply, format, await buildResultExport(getExportContext(request), filter));
    },
  );

  app.get(
    '/orgs/:orgId/requests/export',
    {
      ...ROUTE_OPTIONS,
      schema: {
        summary: 'Export requests',
        params: orgParamsSchema,
        querystring: requestFilterSchema.extend(exportQuerySchema.shape),
      },
    },
    async (request, reply) => {
      const { format, ...filter } = request.query;
      return sendExport(reply, format, await buildRequestExport(getExportContext(request), filter));
    },
  );

  app.get(
    '/orgs/:orgId/imports/:id/errors/export',
    {
      ...ROUTE_OPTIONS,
      schema: {
        summary: 'Export the error rows of an import with their reasons',
        params: recordParamsSchema,
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) =>
      sendExport(reply, request.query.format, await buildErrorRowExport(getReadContext(request), request.params.id)),
  );
}
