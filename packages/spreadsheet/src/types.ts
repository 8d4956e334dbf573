export interface NumberCell {
  /** The number as the file spells it, since a long barcode does not survive conversion to a double. */
  literal: string;
  /** The cell's number format, if it pads with zeros. */
  paddingFormat?: string;
}

/** `datetime` is `YYYY-MM-DDTHH:mm:ss` and `time` is `HH:mm:ss`, both without a time zone. */
export type Cell = string | boolean | NumberCell | { datetime: string } | { time: string } | { error: string };

export interface SheetRow {
  /** The row number that a spreadsheet program shows, from 1. */
  row: number;
  /** Indexed by column. May be sparse. */
  cells: (Cell | undefined)[];
}

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** The rows that are not empty, in order. */
  rows: SheetRow[];
}

export interface EncodingSample {
  encoding: string;
  label: string;
  line: string;
}

export interface Spreadsheet {
  sheets: Sheet[];
  /** For a text file that is not Unicode, one of its lines in each offered encoding. Otherwise empty. */
  encodingSamples: EncodingSample[];
}

export interface ReadOptions {
  /** The encoding of a text file that is not Unicode. */
  encoding?: string;
  /** Each sheet is cut off after this many rows that are not empty. */
  maxRowCount?: number;
}
