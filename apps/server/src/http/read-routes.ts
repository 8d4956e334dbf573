import { createPageSchema, pageQuerySchema } from '@trm/domain/pagination';
import type { z } from 'zod';
import { loadPage, requireRecord, type RecordLoader } from '../db/selection';
import type { Access } from './access';
import { getReadContext, orgParamsSchema, recordParamsSchema, type App } from './routing';

interface Identified {
  id: string;
}

interface Resource {
  /** The path segment under `/orgs/{orgId}`. */
  path: string;
  recordName: string;
  access: Access;
  schema: z.ZodType<Identified>;
  loadRecords: RecordLoader<Identified>;
}

/** Registers `GET /orgs/{orgId}/{path}/{id}`. */
export function registerRecordRoute(app: App, { path, recordName, access, schema, loadRecords }: Resource): void {
  app.get(
    `/orgs/:orgId/${path}/:id`,
    {
      config: { access },
      schema: { summary: `Get one ${recordName}`, params: recordParamsSchema, response: { 200: schema } },
    },
    async (request) =>
      requireRecord(await loadRecords(getReadContext(request), { ids: [request.params.id] }), recordName),
  );
}

/** Registers the record route and an unfiltered list in id order. */
export function registerReadRoutes(app: App, resource: Resource): void {
  const { path, access, schema, loadRecords } = resource;
  app.get(
    `/orgs/:orgId/${path}`,
    {
      config: { access },
      schema: {
        summary: `List ${path}`,
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(schema) },
      },
    },
    (request) => loadPage(getReadContext(request), loadRecords, request.query),
  );
  registerRecordRoute(app, resource);
}
