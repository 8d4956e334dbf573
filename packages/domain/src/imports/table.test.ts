import { expect, test } from 'vitest';
import { numberRows } from '../../test/imports';
import { mappingSchema } from './mapping';
import { assertSheetSize, extractTable, findHeaderRow } from './table';

const HEADERS = ['Item', 'Staff', 'Qty'];
const DATA = ['Tea', 'Ana Reed', '3'];

test.each([
  ['a title', [['Stock report'], HEADERS, DATA], 2],
  ['labelled facts', [['Store', 'North'], ['Printed', '2031-03-04'], HEADERS, DATA], 3],
  ['only text in its data', [HEADERS, ['Tea', 'Ana Reed', 'many']], 1],
  ['one column', [['Item'], ['Tea']], 1],
])('the header is found in a sheet with %s', (_trait, rows, expectedRow) => {
  expect(findHeaderRow(numberRows(rows))).toBe(expectedRow);
});

test('a known mapping identifies a header that holds numbers', () => {
  const mapping = mappingSchema.parse({ columns: { title: 'Item' } });
  expect(findHeaderRow(numberRows([['Sales'], ['Item', '2030', '2031'], DATA]), [mapping])).toBe(2);
});

test.each([
  ['No header row', [['Stock report'], DATA, DATA]],
  ['no rows below the header', [HEADERS, ['Total', '', '0']]],
])('a sheet is refused with "%s"', (message, cells) => {
  const rows = numberRows(cells);
  expect(() => extractTable(rows, findHeaderRow(rows))).toThrow(message);
});

test.each([
  ['more than 1,000 rows', Array(3001).fill(DATA)],
  ['more than 1,000 columns', [Array(1001).fill('a')]],
  ['too much text', Array(1000).fill(['a'.repeat(6001)])],
])('a sheet with %s is refused', (message, rows) => {
  expect(() => assertSheetSize(numberRows(rows))).toThrow(message);
});
