import { uniq } from 'es-toolkit';
import { ValidationError } from '../errors';
import { DEFAULT_DUE_DATE, MAPPED_FIELDS, type MappedField, type Mapping } from './mapping';
import type { SourceRow } from './schemas';
import { normaliseText, quoteText } from './text';

const PLACEHOLDER = /\{([^{}]+)\}/g;
const MAX_PLACEHOLDERS = 20;

/** Returns the trimmed text that a mapping gives `field` in `row`. */
export type RowReader = (row: SourceRow, field: MappedField) => string;

export function normaliseHeader(header: string): string {
  return normaliseText(header.replaceAll('_', ' '));
}

/** Gives each column a name that a mapping can refer to: "Column 3" for a blank header, "Email (2)" for a repeat. */
export function listColumnNames(headers: readonly string[]): string[] {
  const counts = new Map<string, number>();
  return headers.map((header, index) => {
    const name = header.replace(/\s+/g, ' ').trim() || `Column ${index + 1}`;
    const count = (counts.get(normaliseHeader(name)) ?? 0) + 1;
    counts.set(normaliseHeader(name), count);
    return count === 1 ? name : `${name} (${count})`;
  });
}

/** Returns a function that finds the index of a named column, in any case and spacing. */
export function createColumnFinder(headers: readonly string[]): (columnName: string) => number | undefined {
  const indexes = new Map(listColumnNames(headers).map((name, index) => [normaliseHeader(name), index]));
  return (columnName) => indexes.get(normaliseHeader(columnName));
}

export function getDefaultText({ defaults }: Mapping, field: MappedField): string {
  if (field === 'dueTime') return '';
  return defaults[field] ?? (field === 'dueDate' ? DEFAULT_DUE_DATE : '');
}

function listFieldColumns(mapping: Mapping, field: MappedField): string[] {
  const columnName = mapping.columns[field];
  if (columnName) return [columnName];
  if (field !== 'title' && field !== 'description') return [];
  return Array.from(getDefaultText(mapping, field).matchAll(PLACEHOLDER), ([, name = '']) => name);
}

/** Lists the names of the columns that `mapping` reads, directly or in a pattern. */
export function listUsedColumns(mapping: Mapping): string[] {
  return uniq(MAPPED_FIELDS.flatMap((field) => listFieldColumns(mapping, field)));
}

export function hasUsedColumns(mapping: Mapping, headers: readonly string[]): boolean {
  const findColumn = createColumnFinder(headers);
  return listUsedColumns(mapping).every((name) => findColumn(name) !== undefined);
}

/** Whether `headers` identify a file as one for `mapping`. A mapping that reads no column identifies none. */
export function fitsHeaders(mapping: Mapping, headers: readonly string[]): boolean {
  return listUsedColumns(mapping).length > 0 && hasUsedColumns(mapping, headers);
}

export function assertColumnsExist(mapping: Mapping, headers: readonly string[]): void {
  const findColumn = createColumnFinder(headers);
  for (const field of MAPPED_FIELDS) {
    const path = `${mapping.columns[field] ? 'columns' : 'defaults'}.${field}`;
    const columnNames = listFieldColumns(mapping, field);
    if (columnNames.length > MAX_PLACEHOLDERS) {
      throw new ValidationError({ [path]: `Use at most ${MAX_PLACEHOLDERS} columns in a pattern` });
    }
    const missingName = columnNames.find((name) => findColumn(name) === undefined);
    if (missingName !== undefined) {
      throw new ValidationError({ [path]: `The header row has no column ${quoteText(missingName)}` }, 'unknown-column');
    }
  }
}

export function createRowReader(mapping: Mapping, headers: readonly string[]): RowReader {
  assertColumnsExist(mapping, headers);
  const findColumn = createColumnFinder(headers);
  const indexesByName = new Map(listUsedColumns(mapping).map((name) => [name, findColumn(name)]));
  const columnsByField = new Map(MAPPED_FIELDS.map((field) => [field, listFieldColumns(mapping, field)]));

  return ({ cells }, field) => {
    const readCell = (name: string): string => cells[indexesByName.get(name) ?? -1]?.trim() ?? '';
    const columnName = mapping.columns[field];
    if (columnName) return readCell(columnName);

    const defaultText = getDefaultText(mapping, field);
    const patternColumns = columnsByField.get(field) ?? [];
    if (patternColumns.length === 0) return defaultText;
    // Otherwise a row without an item would get the title "Count ()".
    if (!patternColumns.some(readCell)) return '';
    return defaultText.replace(PLACEHOLDER, (_placeholder, name: string) => readCell(name)).trim();
  };
}
