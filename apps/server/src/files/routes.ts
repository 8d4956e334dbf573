import multipart, { type MultipartFile } from '@fastify/multipart';
import { parseInput, ProblemError, ValidationError } from '@trm/domain/errors';
import { uploadedFileSchema } from '@trm/domain/files/paths';
import { idSchema } from '@trm/domain/primitives';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireRecord } from '../db/selection';
import { getBearerToken } from '../http/access';
import { getReadContext, handleWrite, recordParamsSchema, type App } from '../http/routing';
import { authenticateToken, requireActor } from '../sign-in/sessions';
import { storePhoto } from './commands';
import { createThumbnail, normalisePhoto } from './images';
import { loadFiles } from './queries';

const MAX_UPLOAD_MEGABYTES = 10;

const idFieldSchema = z.object({ value: idSchema }, 'Send orgId before the file').transform(({ value }) => value);
const uploadFieldsSchema = z.object({ orgId: idFieldSchema, id: idFieldSchema.optional() });
const downloadQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

function throwMalformedUpload(): never {
  throw new ValidationError({ file: 'Send multipart/form-data with the fields orgId and file' });
}

async function readFilePart(request: FastifyRequest): Promise<MultipartFile> {
  return (await request.file().catch(throwMalformedUpload)) ?? throwMalformedUpload();
}

async function readContent(part: MultipartFile): Promise<Buffer> {
  const content = await part.toBuffer().catch(throwMalformedUpload);
  if (part.file.truncated)
    throw new ProblemError(413, 'file-too-large', `A photo can be at most ${MAX_UPLOAD_MEGABYTES} MB.`);
  return content;
}

export async function registerFileRoutes(app: App): Promise<void> {
  const { services } = app;
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 100 },
  });

  app.post(
    '/files',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Upload a photo: the multipart fields orgId, optionally id, then file',
        consumes: ['multipart/form-data'],
        response: { 201: uploadedFileSchema },
      },
    },
    async (request, reply) => {
      const part = await readFilePart(request);
      const { orgId, id } = parseInput(uploadFieldsSchema, part.fields);
      // The organisation is named in the body, so the access hook could not check membership.
      request.actor = requireActor(await authenticateToken(services, getBearerToken(request), orgId));
      const photo = await normalisePhoto(await readContent(part));
      return handleWrite(reply.code(201), (write) => storePhoto(services, write, id ?? write.createId(), photo));
    },
  );

  app.get(
    '/files/:orgId/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Download a photo', params: recordParamsSchema, querystring: downloadQuerySchema },
    },
    async (request, reply) => {
      const file = requireRecord(await loadFiles(getReadContext(request), { ids: [request.params.id] }), 'photo');
      const photo = await services.fileStore.readFile(file.storageKey);
      return reply.type('image/jpeg').send(request.query.size === 'thumbnail' ? await createThumbnail(photo) : photo);
    },
  );
}
