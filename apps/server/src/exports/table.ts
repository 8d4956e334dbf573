import type { ExportCell, ExportColumn } from '@trm/domain/exports/cells';

/** The number of rows that an export holds in memory. */
export const EXPORT_PAGE_SIZE = 200;

export interface ExportTable {
  /** The basis of the file name. */
  name: string;
  headers: string[];
  /** Each page is read from the database when it is requested. */
  pages: AsyncIterable<ExportCell[][]>;
}

export function buildExportTable<Row>(
  name: string,
  columns: readonly ExportColumn<Row>[],
  rowPages: AsyncIterable<Row[]> | Iterable<Row[]>,
): ExportTable {
  async function* generatePages(): AsyncGenerator<ExportCell[][]> {
    for await (const rows of rowPages) yield rows.map((row) => columns.map(({ getCell }) => getCell(row)));
  }
  return { name, headers: columns.map(({ header }) => header), pages: generatePages() };
}
