import type { ExportCell } from '@trm/domain/exports/cells';
import { memoize } from 'es-toolkit';
import type { CellValue, Style } from 'exceljs';

interface XlsxCell {
  value: CellValue;
  style: Partial<Style>;
}

// Excel counts a 29 February 1900, so it would show an earlier date one day off.
const MIN_DATE = '1900-03-01';

// What XML cannot hold, and an underscore that a reader would take for the start of an `_xHHHH_` escape.
const ESCAPED_CHARACTER = /(?![\t\n])[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

// exceljs serialises a style again for each cell, unless it is the same object.
const getStyle = memoize((numFmt: string): Partial<Style> => ({ numFmt }));

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** As rich text, which exceljs writes as an inline string. It would mark a plain string as a formula's result. */
export function toInlineString(text: string): CellValue {
  return text === '' ? null : { richText: [{ text: text.replace(ESCAPED_CHARACTER, escapeCharacter) }] };
}

export function toXlsxCell(cell: ExportCell): XlsxCell {
  if (cell === null || typeof cell === 'number') return { value: cell, style: getStyle('General') };
  // The text format keeps leading zeros, and keeps `=1+1` text, when somebody edits the cell.
  if (typeof cell === 'string') return { value: toInlineString(cell), style: getStyle('@') };

  const { type, text } = cell;
  if (type === 'decimal') {
    const [, fraction = ''] = text.split('.');
    return { value: Number(text), style: getStyle(fraction ? `0.${'0'.repeat(fraction.length)}` : 'General') };
  }
  if (text < MIN_DATE) return toXlsxCell(text);
  // A workbook's dates have no time zone; exceljs writes a Date's UTC fields.
  if (type === 'date') return { value: new Date(`${text}T00:00:00Z`), style: getStyle('yyyy-mm-dd') };
  return { value: new Date(`${text.replace(' ', 'T')}Z`), style: getStyle('yyyy-mm-dd hh:mm') };
}
