import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { requireSuccess } from './http';
import type { ShopMember } from './shop';

/** Reads an exported file with libraries that the server does not write with. */
export async function readRows(content: Buffer, format = 'xlsx') {
  if (format === 'xlsx') return readSheet(content, { trim: false });
  return Papa.parse(content.toString(), { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
}

/** Returns each data row keyed by the headers. */
export async function readRecords(content: Buffer, format = 'xlsx') {
  const [headers, ...rows] = await readRows(content, format);
  return rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

export async function exportRecords(member: ShopMember, path: string, { format = 'xlsx', ...query } = {}) {
  return readRecords(await requireSuccess(member.get(`${path}?${new URLSearchParams({ ...query, format })}`)), format);
}
