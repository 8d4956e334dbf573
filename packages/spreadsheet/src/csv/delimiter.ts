import Papa from 'papaparse';

// In order of preference for a tie: commas are the likeliest to be content.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 100;

interface Candidate {
  delimiter: string;
  /** The longest run of consecutive rows that `delimiter` splits. */
  rowCount: number;
  /** The number of cells in the first row of that run. */
  columnCount: number;
}

function measureDelimiter(text: string, delimiter: string): Candidate {
  const config = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
  let best = { rowCount: 0, columnCount: 0 };
  let run: string[][] = [];
  for (const cells of Papa.parse<string[]>(text, config).data) {
    run = cells.length > 1 ? [...run, cells] : [];
    if (run.length > best.rowCount) best = { rowCount: run.length, columnCount: run[0]?.length ?? 0 };
  }
  return { delimiter, ...best };
}

/**
 * Returns the delimiter that splits the most consecutive rows: decimal commas split the data rows but not the header.
 * Papa Parse's own detection reads ten rows and compares their lengths, so title rows mislead it.
 */
export function detectDelimiter(text: string): string {
  const [best] = DELIMITERS.map((delimiter) => measureDelimiter(text, delimiter)).sort(
    (left, right) => right.rowCount - left.rowCount || right.columnCount - left.columnCount,
  );
  const minRowCount = text.trim().includes('\n') ? 2 : 1;
  return best && best.rowCount >= minRowCount ? best.delimiter : ',';
}
