import ExcelJS from 'exceljs';
import Papa from 'papaparse';

export function writeCsv(rows: unknown[][], config: Papa.UnparseConfig = {}) {
  return Papa.unparse(rows, config);
}

/** Writes a workbook with exceljs, which shares no code with the reader's XML handling. */
export async function writeWorkbook(rowsBySheetName: Record<string, unknown[][]>) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
