import type { Page } from '@playwright/test';
import { writeCsv, writeWorkbook } from '../../packages/spreadsheet/test/writers';
import { chooseFiles, getButton } from './actions';

export const STOCK_HEADERS = ['Item', 'SKU', 'Gross Sales', 'Staff Email', 'Count by'];

/** One row per address, for the items "Item 1", "Item 2" and so on. */
export function createStockRows(emails: string[]) {
  return emails.map((email, index) => [`Item ${index + 1}`, `00${410 + index}`, '£1,200.50', email, '2099-03-04']);
}

export function createCsvFile(rows: unknown[][], encoding: BufferEncoding = 'utf8') {
  return { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(writeCsv(rows), encoding) };
}

export async function createWorkbookFile(rowsBySheetName: Record<string, unknown[][]>) {
  return { name: 'stock.xlsx', mimeType: 'application/octet-stream', buffer: await writeWorkbook(rowsBySheetName) };
}

export function chooseImportFile(page: Page, file: Parameters<typeof chooseFiles>[1][number]) {
  return chooseFiles(getButton(page, /^Choose (another )?file$/), [file]);
}
