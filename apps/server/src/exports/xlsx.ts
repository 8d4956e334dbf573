import { once } from 'node:events';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { clamp } from 'es-toolkit';
import type { Style, Worksheet } from 'exceljs';
import type { ExportTable } from './table';
import { toInlineString, toXlsxCell } from './xlsx-cells';

// In characters. The minimum fits a date with its time, which Excel would otherwise show as ####.
const MIN_COLUMN_WIDTH = 18;
const MAX_COLUMN_WIDTH = 48;
const FILTER_BUTTON_WIDTH = 4;
const HEADER_STYLE: Partial<Style> = { numFmt: '@', font: { name: 'Calibri', size: 11, bold: true } };

function writeHeaderRow(sheet: Worksheet, headers: readonly string[]): void {
  sheet.columns = headers.map(({ length }) => ({
    width: clamp(length + FILTER_BUTTON_WIDTH, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
  }));
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: headers.length } };
  const row = sheet.addRow(headers.map(toInlineString));
  row.eachCell((cell) => (cell.style = HEADER_STYLE));
  row.commit();
}

async function writeWorkbook({ headers, pages }: ExportTable, output: Writable, signal: AbortSignal): Promise<void> {
  // Loaded on first use, since it is large and slows the server's start.
  const { default: exceljs } = await import('exceljs');
  const workbook = new exceljs.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  const sheet = workbook.addWorksheet('Export', { views: [{ state: 'frozen', ySplit: 1 }] });
  writeHeaderRow(sheet, headers);

  for await (const rows of pages) {
    signal.throwIfAborted();
    for (const cells of rows) {
      const row = sheet.addRow([]);
      cells.forEach((cell, columnIndex) => Object.assign(row.getCell(columnIndex + 1), toXlsxCell(cell)));
      row.commit();
    }
    // exceljs buffers every row that it is given, so back-pressure is applied here.
    while (output.writableNeedDrain) await once(output, 'drain', { signal });
  }
  await workbook.commit();
}

/** Destroying the stream stops the reading of `table.pages`. A page that fails destroys it with that error. */
export function createXlsxStream(table: ExportTable): Readable {
  const abortController = new AbortController();
  const output = new PassThrough().once('close', () => abortController.abort());
  writeWorkbook(table, output, abortController.signal).catch((error: unknown) => output.destroy(error as Error));
  return output;
}
