import { dropWhile } from 'es-toolkit';
import { ValidationError } from '../errors';
import { isAmount } from './cell-kinds';
import { normaliseHeader } from './columns';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS_MESSAGE } from './limits';
import type { SkippedRow, SourceRow, SourceTable } from './schemas';
import { isBlank, normaliseText } from './text';

const TOTALS_LABEL =
  /^(?:(?:grand |report |overall |sub[- ]?)?totals?|total general|totale|totales|totaal|sum|summe|gesamt(?:summe)?)(?: ?:| ?:? \(?\d+(?: (?:rows|items|records|lines))?\)?)?$/;

// "Dairy Total" is left out: it cannot be told from a product such as "Colgate Total".
const SUBTOTAL_LABEL = /^sub[- ]?totals?\b|\bsub[- ]?totals?:?$|^totals? for /;
const FOOTER_TEXT =
  /^(?:page \d+(?: ?(?:of|\/) ?\d+)?$|(?:report )?(?:generated|printed|exported)(?::| on | by | at )|\W*end of report)/;

export interface ClassifiedRows {
  dataRows: SourceRow[];
  skippedRows: SkippedRow[];
}

/** A totals row has only its label and amounts, so a product named "Total" with an assignee or a date is data. */
function isTotalsRow(filledCells: readonly string[]): boolean {
  const [label = '', ...otherCells] = dropWhile(filledCells, isAmount);
  const plainLabel = normaliseText(label);
  return (TOTALS_LABEL.test(plainLabel) || SUBTOTAL_LABEL.test(plainLabel)) && otherCells.every(isAmount);
}

function isFooterRow([text = '', ...otherCells]: readonly string[]): boolean {
  return otherCells.length === 0 && FOOTER_TEXT.test(normaliseText(text));
}

export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount > MAX_IMPORT_ROWS) throw new ValidationError({ rows: TOO_MANY_ROWS_MESSAGE }, 'too-many-rows');
}

/** Separates the data from blank rows, totals, footers and repeats of the header, and enforces `MAX_IMPORT_ROWS`. */
export function classifyRows({ headers, rows }: SourceTable): ClassifiedRows {
  const headerKeys = headers.map(normaliseHeader);
  const getSkippedKind = (cells: readonly string[]): SkippedRow['kind'] | undefined => {
    const filledCells = cells.filter((cell) => !isBlank(cell));
    if (filledCells.length === 0) return 'blank';
    if (headerKeys.every((key, index) => key === normaliseHeader(cells[index] ?? ''))) return 'header';
    if (headers.length > 1 && isFooterRow(filledCells)) return 'footer';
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
