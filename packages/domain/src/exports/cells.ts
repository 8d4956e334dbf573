/** A typed cell that is held as text, so that neither a time zone nor a float can change it. */
export interface TypedCell {
  /** `date` is `YYYY-MM-DD`, `datetime` is `YYYY-MM-DD HH:mm:ss` in local time, and `decimal` is such as `-12.50`. */
  type: 'date' | 'datetime' | 'decimal';
  text: string;
}

export type ExportCell = string | number | TypedCell | null;

export interface ExportColumn<Row> {
  header: string;
  getCell: (row: Row) => ExportCell;
}

export function toTypedCell(type: TypedCell['type'], text: string | null | undefined): TypedCell | null {
  return text ? { type, text } : null;
}

/** A column of instants as local times in `timeZone`, which its header names. */
export function createInstantColumn<Row>(
  label: string,
  timeZone: string,
  getInstant: (row: Row) => string | null,
): ExportColumn<Row> {
  // Swedish formats as YYYY-MM-DD HH:mm:ss.
  const dateTimeFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return {
    header: `${label} (${timeZone})`,
    getCell: (row) => {
      const instant = getInstant(row);
      return toTypedCell('datetime', instant && dateTimeFormat.format(new Date(instant)));
    },
  };
}

/** Appends `addedColumns` to `columns`, numbering each added header that is already in use. */
export function appendColumns<Row>(
  columns: readonly ExportColumn<Row>[],
  addedColumns: readonly ExportColumn<Row>[],
): ExportColumn<Row>[] {
  const usedHeaders = new Set(columns.map(({ header }) => header.toLowerCase()));
  const renamedColumns = addedColumns.map((column) => {
    let { header } = column;
    for (let count = 2; usedHeaders.has(header.toLowerCase()); count++) header = `${column.header} (${count})`;
    usedHeaders.add(header.toLowerCase());
    return { ...column, header };
  });
  return [...columns, ...renamedColumns];
}
