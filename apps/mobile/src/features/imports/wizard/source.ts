import { ValidationError } from '@trm/domain/errors';
import { fitsHeaders } from '@trm/domain/imports/columns';
import { MAX_SOURCE_ROWS } from '@trm/domain/imports/limits';
import type { Mapping } from '@trm/domain/imports/mapping';
import type { SourceRow, SourceTable } from '@trm/domain/imports/schemas';
import { assertSheetSize, extractTable, findHeaderRow } from '@trm/domain/imports/table';
import { assertFileSize, readSpreadsheet } from '@trm/spreadsheet/read';
import { findDefaultSheet, toTextRows } from '@trm/spreadsheet/sheets';
import type { Sheet, Spreadsheet } from '@trm/spreadsheet/types';
import { getDocumentAsync } from 'expo-document-picker';
import { readDocument } from './read-document';

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

interface OpenFile extends PickedFile, Spreadsheet {
  /** The encoding that was chosen for a file that is not Unicode. */
  encoding: string | undefined;
}

/** The choices of the wizard's first step, with the table that they give or the reason why they give none. */
export interface Source {
  file: OpenFile;
  sheet: Sheet;
  rows: SourceRow[];
  headerRow?: number;
  table?: SourceTable;
  error?: ValidationError;
}

/** Returns null if the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's file providers give CSV files many different MIME types.
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  assertFileSize(asset.size ?? 0);
  return { name: asset.name, bytes: await readDocument(asset) };
}

export function selectSheet(
  file: OpenFile,
  sheet: Sheet,
  knownMappings: readonly Mapping[],
  headerRow?: number,
): Source {
  const source: Source = { file, sheet, rows: toTextRows(sheet) };
  try {
    assertSheetSize(source.rows);
    source.headerRow = headerRow ?? findHeaderRow(source.rows, knownMappings);
    return { ...source, table: extractTable(source.rows, source.headerRow) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return { ...source, error };
  }
}

function fitsAnyMapping({ table }: Source, mappings: readonly Mapping[]): boolean {
  return table !== undefined && mappings.some((mapping) => fitsHeaders(mapping, table.headers));
}

/** Reads the file and selects the first visible sheet that one of `knownMappings` fits, or else the default sheet. */
export async function readSource(
  { name, bytes }: PickedFile,
  knownMappings: readonly Mapping[],
  encoding?: string,
): Promise<Source> {
  const spreadsheet = await readSpreadsheet(bytes, { encoding, maxRowCount: MAX_SOURCE_ROWS + 1 });
  const file = { name, bytes, encoding, ...spreadsheet };
  const visibleSources = file.sheets
    .filter(({ isHidden }) => !isHidden)
    .map((sheet) => selectSheet(file, sheet, knownMappings));
  const defaultSheet = findDefaultSheet(file.sheets);
  return (
    visibleSources.find((source) => fitsAnyMapping(source, knownMappings)) ??
    visibleSources.find(({ sheet }) => sheet === defaultSheet) ??
    selectSheet(file, defaultSheet, knownMappings)
  );
}

/** Like `readSource`, but a file that is not Unicode takes the encoding of a mapping that fits it. */
export async function openSource(file: PickedFile, knownMappings: readonly Mapping[]): Promise<Source> {
  const source = await readSource(file, knownMappings);
  if (source.file.encodingSamples.length === 0) return source;
  for (const { encoding } of source.file.encodingSamples) {
    const mappings = knownMappings.filter((mapping) => mapping.encoding === encoding);
    if (mappings.length === 0) continue;
    const decodedSource = await readSource(file, mappings, encoding);
    if (fitsAnyMapping(decodedSource, mappings)) return decodedSource;
  }
  return source;
}

export function hasEncodingQuestion({ file }: Source): boolean {
  return file.encodingSamples.length > 0 && file.encoding === undefined;
}
