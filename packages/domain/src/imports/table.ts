import { median, sumBy } from 'es-toolkit';
import { ValidationError } from '../errors';
import { isLabel } from './cell-kinds';
import { fitsHeaders } from './columns';
import { assertRowCount, classifyRows } from './data-rows';
import { MAX_IMPORT_COLUMNS, MAX_SOURCE_ROWS, MAX_TABLE_CHARACTERS } from './limits';
import type { Mapping } from './mapping';
import type { SourceRow, SourceTable } from './schemas';
import { isBlank } from './text';

/** The header must be among this many of a sheet's first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
// Below 1, because a header may leave a column unnamed.
const MIN_HEADER_WIDTH_RATIO = 0.75;

function countDistinctCells({ cells }: SourceRow): number {
  return new Set(cells.filter((cell) => !isBlank(cell))).size;
}

/**
 * Returns the header's row number: the first row that one of `knownMappings` fits, or else the first row of labels
 * that is about as wide as the table. Title rows are narrower, and data rows hold amounts, dates or addresses.
 */
export function findHeaderRow(rows: readonly SourceRow[], knownMappings: readonly Mapping[] = []): number | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const mappedRow = firstRows.find(({ cells }) => knownMappings.some((mapping) => fitsHeaders(mapping, cells)));
  if (mappedRow) return mappedRow.row;

  const tableWidth = median(firstRows.map(countDistinctCells));
  const candidates = firstRows.filter((row) => countDistinctCells(row) > tableWidth / 2 && row.cells.every(isLabel));
  const minWidth = MIN_HEADER_WIDTH_RATIO * Math.max(...candidates.map(countDistinctCells));
  return candidates.find((row) => countDistinctCells(row) >= minWidth)?.row;
}

/** Refuses a sheet that is too large to analyse or send. */
export function assertSheetSize(rows: readonly SourceRow[]): void {
  if (rows.length > MAX_SOURCE_ROWS) assertRowCount(rows.length);
  if (rows.some(({ cells }) => cells.length > MAX_IMPORT_COLUMNS)) {
    throw new ValidationError({ rows: 'This sheet has more than 1,000 columns. Delete those that you don’t need.' });
  }
  if (sumBy(rows, ({ cells }) => sumBy(cells, (cell) => cell.length)) > MAX_TABLE_CHARACTERS) {
    throw new ValidationError({ rows: 'This sheet holds too much text. Delete the columns that you don’t need.' });
  }
}

/** Returns the row numbered `headerRow` as the headers, with the rows below it. Throws if they cannot be imported. */
export function extractTable(rows: readonly SourceRow[], headerRow: number | undefined): SourceTable {
  const headers = rows.find(({ row }) => row === headerRow)?.cells;
  if (!headers) {
    const message = 'No header row was found. Add a row that names the columns, or choose the row that does.';
    throw new ValidationError({ headers: message }, 'no-header');
  }
  const table = { headers, rows: rows.filter(({ row }) => row > Number(headerRow)) };
  if (classifyRows(table).dataRows.length === 0) {
    throw new ValidationError({ rows: 'There are no rows below the header. Choose another sheet or file.' }, 'no-rows');
  }
  return table;
}
