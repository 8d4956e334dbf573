import Papa from 'papaparse';
import { SpreadsheetError } from '../errors';
import type { SheetRow, Spreadsheet } from '../types';
import { detectDelimiter, normaliseLineEnds } from './dialect';
import { decodeText } from './encodings';

const MAX_NUL_RATIO = 0.1;
const OTHER_TEXT_FORMAT = /^\s*(?:%PDF-|\{\\rtf|<(?:\?xml|!doctype|html|table)|(?:\[\s*)?\{\s*")/i;
const SEPARATOR_LINE = /^"?sep=([^"\n])"?[,;\t]*\n/i;

function parseRows(text: string, delimiter: string, maxRowCount: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      row++;
      // After a quoting error the parser merges the following rows into one cell.
      if (errors.length > 0) throw new SpreadsheetError('unbalanced-quotes', { row });
      if (cells.some((cell) => cell.trim())) rows.push({ row, cells });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

export function readCsv(bytes: Uint8Array, encoding: string | undefined, maxRowCount: number): Spreadsheet {
  const { text: decodedText, encodingSamples } = decodeText(bytes, encoding);
  const printableText = decodedText.replaceAll('\0', '');
  const nulCount = decodedText.length - printableText.length;
  // Unicode text may hold a stray NUL. Many, or any beside invalid bytes, mean a binary file.
  const isBinary = nulCount > (encodingSamples.length > 0 ? 0 : decodedText.length * MAX_NUL_RATIO);
  if (isBinary || OTHER_TEXT_FORMAT.test(printableText)) throw new SpreadsheetError('not-a-spreadsheet');

  const text = normaliseLineEnds(printableText);
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? detectDelimiter(text);
  const rows = parseRows(text.replace(SEPARATOR_LINE, ''), delimiter, maxRowCount);
  return { sheets: [{ name: 'Sheet1', isHidden: false, rows }], encodingSamples };
}
