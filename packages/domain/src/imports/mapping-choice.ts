import { isEqual, maxBy, omit } from 'es-toolkit';
import { z } from 'zod';
import { ValidationError, type FieldErrors } from '../errors';
import { assertColumnsExist, fitsHeaders, listUsedColumns } from './columns';
import { mappingSchema, type Mapping, type SavedMapping } from './mapping';
import { describeColumns, proposeColumns, type ProposalContext } from './proposal';
import type { SourceTable } from './schemas';

const mappingChoiceSchema = z.object({ mapping: mappingSchema, savedMappingId: z.string().nullable() });
/** The mapping of one import, and the saved mapping that it started from. */
export type MappingChoice = z.infer<typeof mappingChoiceSchema>;

export const lastImportSchema = mappingChoiceSchema.extend({ headers: z.array(z.string()) });
export type LastImport = z.infer<typeof lastImportSchema>;

export function toMappingChoice(savedMapping: SavedMapping): MappingChoice {
  return { mapping: mappingSchema.parse(savedMapping), savedMappingId: savedMapping.id };
}

/**
 * Finds the mapping for a file with `headers`: the saved one used last, else the saved one that reads most of its
 * columns, else the unsaved one of the last import if that had the same headers.
 */
export function findKnownMapping(
  headers: readonly string[],
  savedMappings: readonly SavedMapping[],
  lastImport: LastImport | undefined,
): MappingChoice | undefined {
  const fittingMappings = savedMappings.filter((mapping) => fitsHeaders(mapping, headers));
  const savedMapping =
    fittingMappings.find(({ id }) => id === lastImport?.savedMappingId) ??
    maxBy(fittingMappings, (mapping) => listUsedColumns(mapping).length);
  if (savedMapping) return toMappingChoice(savedMapping);
  if (lastImport?.savedMappingId !== null || !isEqual(lastImport.headers, headers)) return undefined;
  return { mapping: lastImport.mapping, savedMappingId: null };
}

/** Proposes columns for a new kind of file, with the last import's defaults except its text. */
export function proposeMapping(
  table: SourceTable,
  lastImport: LastImport | undefined,
  context: ProposalContext,
): MappingChoice {
  const columns = proposeColumns(describeColumns(table), context);
  const defaults = omit(lastImport?.mapping.defaults ?? {}, ['title', 'description']);
  return { mapping: { columns, defaults, assigneeMatches: [] }, savedMappingId: null };
}

/** Refuses a mapping with which no row could make a task. */
export function assertMappingComplete(mapping: Mapping, headers: readonly string[]): void {
  const { columns, defaults } = mapping;
  const errors: FieldErrors = {};
  if (!columns.title && !defaults.title) errors['defaults.title'] = 'Choose a column or enter a title';
  if (!columns.assignee && !defaults.assignee) errors['defaults.assignee'] = 'Choose a column or a member';
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
  assertColumnsExist(mapping, headers);
}
