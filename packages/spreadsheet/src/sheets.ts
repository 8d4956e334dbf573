import { format } from 'numfmt';
import { SpreadsheetError } from './errors';
import type { Cell, NumberCell, Sheet } from './types';

const SIGNIFICANT_DIGITS = 15;
const CANONICAL_NUMBER = /^-?\d+(?:\.\d*[1-9])?$/;
const PLAIN_NUMBER_FORMAT = `0.${'#'.repeat(20)}`;

export interface TextRow {
  row: number;
  cells: string[];
}

function formatNumberCell({ literal, paddingFormat }: NumberCell): string {
  if (!paddingFormat && literal.length <= SIGNIFICANT_DIGITS && CANONICAL_NUMBER.test(literal)) return literal;
  const value = Number(literal);
  if (paddingFormat && Number.isInteger(value) && Math.abs(value) < 10 ** SIGNIFICANT_DIGITS) {
    return format(paddingFormat, value);
  }
  if (/^-?\d+$/.test(literal)) return literal;
  // Rounding as spreadsheet programs do removes binary noise, as in 0.30000000000000004.
  const text = String(Number.isSafeInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return text.includes('e') ? format(PLAIN_NUMBER_FORMAT, value).replace(/\.$/, '') : text;
}

function formatCell(cell: Cell | undefined): string {
  if (cell === undefined) return '';
  if (typeof cell === 'string') return cell;
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  if ('literal' in cell) return formatNumberCell(cell);
  // A workbook stores a date without a time as midnight.
  if ('datetime' in cell) return cell.datetime.replace('T00:00:00', '');
  return 'time' in cell ? cell.time : cell.error;
}

/** Converts cells to text: dates to local ISO 8601, and numbers with every digit and their zero padding. */
export function toTextRows({ rows }: Sheet): TextRow[] {
  return rows.map(({ row, cells }) => ({ row, cells: Array.from(cells, formatCell) }));
}

/** Returns the first visible sheet with a table, which passes over a cover sheet, or else the first with content. */
export function findDefaultSheet(sheets: readonly Sheet[]): Sheet {
  const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
  const visibleSheets = filledSheets.filter(({ isHidden }) => !isHidden);
  const hasTable = ({ rows }: Sheet): boolean => rows.filter(({ cells }) => cells.length > 1).length > 1;
  const sheet = visibleSheets.find(hasTable) ?? visibleSheets[0] ?? filledSheets[0];
  if (!sheet) throw new SpreadsheetError('empty');
  return sheet;
}
