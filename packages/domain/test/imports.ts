import { planImport } from '../src/imports/plan';
import { importSourceSchema } from '../src/imports/schemas';
import { buildMember } from './builders';

export const ANA = buildMember({ name: 'Ana Reed', email: 'ana@example.com' });
export const CHLOE = buildMember({ name: 'Chloé Marin', email: 'chloe@example.com' });
export const PARIS_SITE = { id: 'paris', name: 'Paris Nord', code: 'P01', timezone: 'Europe/Paris', leadId: CHLOE.id };

export const IMPORT_CONTEXT = {
  members: [ANA, CHLOE],
  sites: [PARIS_SITE],
  templates: [
    { id: 'count', name: 'Stock count', archived: false },
    { id: 'old', name: 'Old count', archived: true },
  ],
  timezone: 'Europe/London',
  now: '2027-01-10T12:00:00.000Z',
  today: '2027-01-10',
};

export function numberRows(rows: string[][], firstRow = 1) {
  return rows.map((cells, index) => ({ row: firstRow + index, cells }));
}

/** Plans `rows`, the first of which is the header. Title and assignee have defaults. */
export function planRows([headers, ...rows]: string[][], mapping, context = {}) {
  const defaults = { title: 'Count', assignee: ANA.id, ...mapping.defaults };
  const source = importSourceSchema.parse({ headers, rows: numberRows(rows, 2), mapping: { ...mapping, defaults } });
  return planImport(source, { ...IMPORT_CONTEXT, ...context });
}

/** Plans one row for each of `cells`, which are mapped to `field`. */
export function planColumn(field: string, cells: string[], mapping = {}, context = {}) {
  const rows = [['Item', 'Value'], ...cells.map((cell) => ['Tea', cell])];
  return planRows(rows, { columns: { [field]: 'Value' }, ...mapping }, context);
}
