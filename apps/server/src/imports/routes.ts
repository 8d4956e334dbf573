import { MAX_TABLE_CHARACTERS } from '@trm/domain/imports/limits';
import {
  createImportSchema,
  generationOptionsSchema,
  importBatchSchema,
  previewInputSchema,
  previewResponseSchema,
  type ImportBatch,
} from '@trm/domain/imports/schemas';
import { createPageSchema, pageQuerySchema } from '@trm/domain/pagination';
import { v7 as createTimeOrderedId } from 'uuid';
import { registerRecordRoute } from '../http/read-routes';
import {
  getReadContext,
  handleWrite,
  orgParamsSchema,
  presentWrite,
  recordParamsSchema,
  type App,
} from '../http/routing';
import { cancelBatch, storeBatch } from './commands';
import { generateTasks, getBatchLockName } from './generation';
import { registerMappingRoutes } from './mapping-routes';
import { previewImport } from './preview';
import { getBatch, listBatches, loadBatches } from './queries';

// A UTF-16 code unit takes up to 3 bytes in UTF-8. The fourth leaves room for JSON's punctuation.
const MAX_IMPORT_BODY_BYTES = 4 * MAX_TABLE_CHARACTERS;

type Reply = Parameters<typeof presentWrite>[0];

async function handleGeneration(reply: Reply, batchId: string, chunkLimit: number | undefined): Promise<ImportBatch> {
  const { request } = reply;
  const version = await generateTasks(request.server.services, request.actor, batchId, chunkLimit);
  return presentWrite(reply, { outcome: await getBatch(getReadContext(request), batchId), version });
}

export function registerImportRoutes(app: App): void {
  registerMappingRoutes(app);
  registerRecordRoute(app, {
    path: 'imports',
    recordName: 'import',
    access: 'reviewTasks',
    schema: importBatchSchema,
    loadRecords: loadBatches,
  });

  app.get(
    '/orgs/:orgId/imports',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'List imports, newest first',
        params: orgParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(importBatchSchema) },
      },
    },
    (request) => listBatches(getReadContext(request), request.query),
  );

  app.post(
    '/orgs/:orgId/imports/preview',
    {
      config: { access: 'createTasks' },
      bodyLimit: MAX_IMPORT_BODY_BYTES,
      schema: {
        summary: 'Show what an import would generate',
        params: orgParamsSchema,
        body: previewInputSchema,
        response: { 200: previewResponseSchema },
      },
    },
    (request) => previewImport(getReadContext(request), request.body),
  );

  app.post(
    '/orgs/:orgId/imports',
    {
      config: { access: 'createTasks' },
      bodyLimit: MAX_IMPORT_BODY_BYTES,
      schema: {
        summary: 'Generate tasks from rows; the same id again resumes the import',
        params: orgParamsSchema,
        body: createImportSchema,
        response: { 201: importBatchSchema },
      },
    },
    async ({ body }, reply) => {
      const { id = createTimeOrderedId() } = body;
      // A replayed Idempotency-Key returns the id of the original request.
      const batchId = await handleWrite(reply, (write) => storeBatch(write, id, body), {
        lockName: getBatchLockName(id),
      });
      return handleGeneration(reply.code(201), batchId, body.chunkLimit);
    },
  );

  app.post(
    '/orgs/:orgId/imports/:id/resume',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'Generate the pending rows of an import',
        params: recordParamsSchema,
        body: generationOptionsSchema,
        response: { 200: importBatchSchema },
      },
    },
    ({ params, body }, reply) => handleGeneration(reply, params.id, body.chunkLimit),
  );

  app.post(
    '/orgs/:orgId/imports/:id/cancel',
    {
      config: { access: 'reviewTasks' },
      schema: {
        summary: 'Cancel the unfinished tasks and pending rows of an import',
        params: recordParamsSchema,
        response: { 200: importBatchSchema },
      },
    },
    ({ params: { id } }, reply) =>
      handleWrite(reply, (write) => cancelBatch(write, id), { lockName: getBatchLockName(id) }),
  );
}
