import { range } from 'es-toolkit';
import type { SourceRow, SourceTable } from '../imports/schemas';
import { calendarDateSchema } from '../primitives';
import type { ExportColumn, TypedCell } from './cells';

// A leading zero, or 8 or more digits before the point, marks a code such as a SKU or an EAN-8 barcode.
// At most 15 digits in all, which is a spreadsheet's precision.
const DECIMAL = /^-?(0|[1-9]\d{0,6})(\.\d{1,8})?$/;
const LOCAL_ISO_DATE_TIME = /^(\d{4}-\d\d-\d\d)(?:T((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d)?)?$/;

function parseTypedCell(text: string): TypedCell | null {
  if (DECIMAL.test(text)) return { type: 'decimal', text };
  const [, date, time, seconds = ':00'] = LOCAL_ISO_DATE_TIME.exec(text) ?? [];
  if (!date || !calendarDateSchema.safeParse(date).success) return null;
  return time ? { type: 'datetime', text: `${date} ${time}${seconds}` } : { type: 'date', text: date };
}

/**
 * The columns of an imported file, whose cells are stored as text. A column is typed only if each of its cells is
 * a number, a date or empty, so that a column of codes stays text throughout.
 */
export function buildSourceColumns({ headers, rows }: SourceTable): ExportColumn<SourceRow>[] {
  const columnCount = Math.max(headers.length, ...rows.map(({ cells }) => cells.length));
  return range(columnCount).map((columnIndex) => {
    const getText = ({ cells }: SourceRow): string => cells[columnIndex] ?? '';
    const isTyped = rows.map(getText).every((text) => text === '' || parseTypedCell(text) !== null);
    return { header: headers[columnIndex] ?? '', getCell: isTyped ? (row) => parseTypedCell(getText(row)) : getText };
  });
}
