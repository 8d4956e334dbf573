import { dropWhile } from 'es-toolkit';
import { ValidationError } from '../errors';
import { isAmount } from './cell-kinds';
import { normaliseHeader } from './columns';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS_MESSAGE } from './limits';
import type { SkippedRow, SourceRow, SourceTable } from './schemas';
import { isBlank, normaliseText } from './text';

const TOTALS_LABEL =
  /^(?:(?:grand |report |overall |sub[- ]?)?totals?|total general|totale|totales|totaal|sum|summe|gesamt(?:summe)?)(?: ?:| ?:? \(?\d+(?: (?:rows|items|records|lines))?\)?)?$/;

export interface ClassifiedRows {
  dataRows: SourceRow[];
  skippedRows: SkippedRow[];
}

/** A totals row has only its label and amounts, so a product named "Total" with an assignee or a date is data. */
function isTotalsRow(filledCells: readonly string[]): boolean {
  const [label = '', ...otherCells] = dropWhile(filledCells, isAmount);
  return TOTALS_LABEL.test(normaliseText(label)) && otherCells.every(isAmount);
}

export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount > MAX_IMPORT_ROWS) throw new ValidationError({ rows: TOO_MANY_ROWS_MESSAGE }, 'too-many-rows');
}

/** Separates the data from blank rows, totals and repeats of the header, and enforces `MAX_IMPORT_ROWS`. */
export function classifyRows({ headers, rows }: SourceTable): ClassifiedRows {
  const headerKeys = headers.map(normaliseHeader);
  const getSkippedKind = (cells: readonly string[]): SkippedRow['kind'] | undefined => {
    const filledCells = cells.filter((cell) => !isBlank(cell));
    if (filledCells.length === 0) return 'blank';
    if (headerKeys.every((key, index) => key === normaliseHeader(cells[index] ?? ''))) return 'header';
    return isTotalsRow(filledCells) ? 'totals' : undefined;
  };

  const dataRows: SourceRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const sourceRow of rows) {
    const kind = getSkippedKind(sourceRow.cells);
    if (kind) skippedRows.push({ row: sourceRow.row, kind });
    else dataRows.push(sourceRow);
  }
  assertRowCount(dataRows.length);
  return { dataRows, skippedRows };
}
