export const MAX_IMPORT_ROWS = 1000;
export const MAX_IMPORT_COLUMNS = 1000;
export const MAX_HEADER_LENGTH = 1000;
/** The number of tasks that one transaction generates. */
export const IMPORT_CHUNK_SIZE = 100;
