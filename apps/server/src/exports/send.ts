import { MEDIA_TYPES, type ExportFormat } from '@trm/domain/exports/formats';
import { deburr } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { createCsvStream } from './csv';
import type { ExportTable } from './table';
import { createXlsxStream } from './xlsx';

const MAX_NAME_LENGTH = 80;

const WRITERS = {
  csv: { createStream: createCsvStream, contentType: `${MEDIA_TYPES.csv}; charset=utf-8` },
  xlsx: { createStream: createXlsxStream, contentType: MEDIA_TYPES.xlsx },
};

/** Keeps only ASCII letters and digits of `name`, which are safe in a header and on every file system. */
function formatFileName(name: string, format: ExportFormat): string {
  const words =
    deburr(name)
      .slice(0, MAX_NAME_LENGTH)
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return `${words.join('-')}.${format}`;
}

/** Fastify destroys the stream if the client disconnects, and the connection if the stream fails. */
export function sendExport(reply: FastifyReply, format: ExportFormat, table: ExportTable): FastifyReply {
  const { createStream, contentType } = WRITERS[format];
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${formatFileName(table.name, format)}"`)
    .send(createStream(table));
}
