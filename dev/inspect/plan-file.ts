import { parseInput } from '@trm/domain/errors';
import { MAX_SOURCE_ROWS } from '@trm/domain/imports/limits';
import { mappingSchema } from '@trm/domain/imports/mapping';
import { planImport } from '@trm/domain/imports/plan';
import { importSourceSchema } from '@trm/domain/imports/schemas';
import { assertSheetSize, extractTable, findHeaderRow } from '@trm/domain/imports/table';
import type { Member } from '@trm/domain/members/schemas';
import { timeZoneSchema } from '@trm/domain/primitives';
import { readSpreadsheet } from '@trm/spreadsheet/read';
import { findDefaultSheet, toTextRows } from '@trm/spreadsheet/sheets';
import { z } from 'zod';

const namedSchema = z.object({ id: z.string(), name: z.string() });

const planOptionsSchema = z.object({
  timezone: timeZoneSchema,
  members: z.array(
    namedSchema
      .extend({ email: z.string() })
      .transform((member): Member => ({ ...member, orgId: '', roles: ['assignee'], active: true, siteIds: [] })),
  ),
  sites: z.array(namedSchema.extend({ code: z.string(), timezone: timeZoneSchema, leadId: z.string() })).default([]),
  templates: z.array(namedSchema.extend({ archived: z.boolean().default(false) })).default([]),
  mapping: mappingSchema,
  sheet: z.string().nullish(),
  encoding: z.string().nullish(),
});

function parsePlanOptions(json: string): z.infer<typeof planOptionsSchema> {
  try {
    return planOptionsSchema.parse(JSON.parse(json));
  } catch (cause) {
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`--plan is not valid:\n${detail}`, { cause });
  }
}

/** Returns the import preview of the file `bytes`, or the question that the wizard would ask. */
export async function planFile(bytes: Uint8Array, optionsJson: string): Promise<object> {
  const { mapping, ...options } = parsePlanOptions(optionsJson);
  const encoding = options.encoding ?? mapping.encoding;
  const { sheets, encodingSamples } = await readSpreadsheet(bytes, { encoding, maxRowCount: MAX_SOURCE_ROWS + 1 });
  if (encodingSamples.length > 0 && !encoding) return { question: 'encoding', samples: encodingSamples };

  const sheet = options.sheet ? sheets.find(({ name }) => name === options.sheet) : findDefaultSheet(sheets);
  if (!sheet) throw new Error(`sheet must be one of: ${sheets.map(({ name }) => name).join(', ')}`);
  const rows = toTextRows(sheet);
  assertSheetSize(rows);
  const table = extractTable(rows, findHeaderRow(rows, [mapping]));
  return planImport(parseInput(importSourceSchema, { ...table, mapping }), {
    ...options,
    now: new Date().toISOString(),
  });
}
