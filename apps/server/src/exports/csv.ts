import { Readable } from 'node:stream';
import type { TypedCell } from '@trm/domain/exports/cells';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportTable } from './table';

const NEGATIVE_NUMBER = /^-\d[\d.,]*$/;

/** A negative number starts like a formula, but escaping it would turn it into text. */
function castText(value: string): string | (Options & { value: string }) {
  return NEGATIVE_NUMBER.test(value) ? { value, escape_formulas: false } : value;
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { string: castText, object: (cell) => castText((cell as unknown as TypedCell).text) },
};

async function* generateCsv({ headers, pages }: ExportTable): AsyncGenerator<string> {
  // Without the byte-order mark, Excel reads the file in the system's legacy encoding.
  yield stringify([headers], { ...CSV_OPTIONS, bom: true });
  for await (const rows of pages) yield stringify(rows, CSV_OPTIONS);
}

export function createCsvStream(table: ExportTable): Readable {
  return Readable.from(generateCsv(table), { objectMode: false });
}
