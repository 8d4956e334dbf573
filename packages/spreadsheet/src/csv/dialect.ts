// In order of preference for a tie: commas are the likeliest to be content.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 100;
const QUOTED_CELL = /(?<=^|[,;\t|\r\n])(?:"[^"]*")+/g;
const QUOTED_CELL_OR_LINE_END = new RegExp(`${QUOTED_CELL.source}|\\r\\n?`, 'g');

interface Candidate {
  delimiter: string;
  /** The length of the longest run of consecutive lines that `delimiter` splits. */
  lineCount: number;
  /** The number of cells in the first line of that run. */
  columnCount: number;
}

/** Papa Parse accepts one kind of line end per file, but files that were joined or edited mix them. */
export function normaliseLineEnds(text: string): string {
  return text.replace(QUOTED_CELL_OR_LINE_END, (match) => (match.startsWith('"') ? match : '\n'));
}

function measureDelimiter(lines: readonly string[], delimiter: string): Candidate {
  let longestRun: string[] = [];
  let run: string[] = [];
  for (const line of lines) {
    run = line.includes(delimiter) ? [...run, line] : [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return { delimiter, lineCount: longestRun.length, columnCount: longestRun[0]?.split(delimiter).length ?? 0 };
}

/**
 * Returns the delimiter that splits the most consecutive rows: decimal commas split the data rows but not the header.
 * Papa Parse's own detection reads ten rows and compares their lengths, so title rows mislead it.
 */
export function detectDelimiter(text: string): string {
  const lines = text
    .replace(QUOTED_CELL, '""')
    .split('\n', SAMPLE_LINE_COUNT)
    .filter((line) => line.trim());
  const [best] = DELIMITERS.map((delimiter) => measureDelimiter(lines, delimiter)).sort(
    (left, right) => right.lineCount - left.lineCount || right.columnCount - left.columnCount,
  );
  return best && best.lineCount >= Math.min(2, lines.length) ? best.delimiter : ',';
}
