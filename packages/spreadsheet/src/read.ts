import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readCsv } from './csv/read-csv';
import { SpreadsheetError } from './errors';
import type { ReadOptions, Spreadsheet } from './types';
import { readWorkbook } from './xlsx/workbook';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of both .xls files and encrypted .xlsx files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new SpreadsheetError('too-large');
}

/** Reads an .xlsx or CSV file, told apart by content. Rejects only with a `SpreadsheetError`. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  { encoding, maxRowCount = Infinity }: ReadOptions = {},
): Promise<Spreadsheet> {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    const isEncrypted = legacyHookDecode(bytes, 'utf-16le').includes('EncryptedPackage');
    throw new SpreadsheetError(isEncrypted ? 'password-protected' : 'old-xls');
  }

  const spreadsheet = hasSignature(bytes, ZIP_SIGNATURE)
    ? { sheets: await readWorkbook(bytes, maxRowCount), encodingSamples: [] }
    : readCsv(bytes, encoding, maxRowCount);
  if (spreadsheet.sheets.every(({ rows }) => rows.length === 0)) throw new SpreadsheetError('empty');
  return spreadsheet;
}
