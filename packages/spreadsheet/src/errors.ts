const MESSAGES = {
  'too-large': 'This file is over 5 MB. Export a shorter period, or split it into smaller files.',
  'inflates-too-large': 'This workbook unpacks to over 100 MB. Copy the rows that you need into a new file.',
  empty: 'This file is empty. Export it again, and check that it has rows.',
  'old-xls': 'This is an old Excel 97–2003 file (.xls). Open it and save it as .xlsx or CSV.',
  'password-protected': 'This workbook is protected by a password. Save a copy without the password.',
  damaged: 'This file is damaged or incomplete. Export or download it again.',
  'not-a-spreadsheet': 'This is not an .xlsx or CSV file. Save or export it as .xlsx or CSV (UTF-8).',
  'unbalanced-quotes': 'A cell opens with a quotation mark (") and does not end with one. Correct it and try again.',
  'unknown-encoding': 'This text encoding is not supported. Save the file as CSV (UTF-8).',
};

/** An expected refusal of a file. `message` gives users the cause and the remedy. */
export class SpreadsheetError extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    { row, ...options }: ErrorOptions & { row?: number } = {},
  ) {
    super(row === undefined ? MESSAGES[code] : `Row ${row}: ${MESSAGES[code]}`, options);
  }
}

/** Treats any other error from a ZIP or XML reader as damage to the file. */
export function toSpreadsheetError(error: unknown): SpreadsheetError {
  return error instanceof SpreadsheetError ? error : new SpreadsheetError('damaged', { cause: error });
}
