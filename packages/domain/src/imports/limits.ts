/** Counts data rows only. */
export const MAX_IMPORT_ROWS = 1000;
/** Also counts the rows that are skipped, such as titles, totals and repeated headers. */
export const MAX_SOURCE_ROWS = 3 * MAX_IMPORT_ROWS;
export const TOO_MANY_ROWS_MESSAGE = 'This sheet has more than 1,000 rows. Split it, or export a shorter period.';

export const MAX_IMPORT_COLUMNS = 1000;
export const MAX_HEADER_LENGTH = 1000;
/** More than any 5 MB CSV file holds. A workbook can exceed it, being compressed. */
export const MAX_TABLE_CHARACTERS = 6_000_000;

/** The number of tasks that one transaction generates. */
export const IMPORT_CHUNK_SIZE = 100;
