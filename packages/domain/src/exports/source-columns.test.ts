import { expect, test } from 'vitest';
import { buildSourceColumns } from './source-columns';

function convertColumn(texts) {
  const rows = texts.map((text, index) => ({ row: index + 2, cells: [text] }));
  const [column] = buildSourceColumns({ headers: ['Column'], rows });
  return rows.map(column.getCell);
}

test.each([
  ['-3', { type: 'decimal', text: '-3' }],
  ['12.50', { type: 'decimal', text: '12.50' }],
  ['2031-03-04', { type: 'date', text: '2031-03-04' }],
  ['2031-03-04T09:05', { type: 'datetime', text: '2031-03-04 09:05:00' }],
  ['2031-03-04T09:05:07', { type: 'datetime', text: '2031-03-04 09:05:07' }],
])('a column of %s and an empty cell is typed', (text, expectedCell) => {
  expect(convertColumn([text, ''])).toEqual([expectedCell, null]);
});

test.each(['00123', '96385074', '5012345678900', '12345678901234567890', '1E5', '2031-02-30', '3/4/31'])(
  '%s keeps its whole column as text',
  (text) => {
    expect(convertColumn(['123', text])).toEqual(['123', text]);
  },
);

test('cells beyond the last header have a column', () => {
  const row = { row: 2, cells: ['Milk', 'Top shelf'] };
  const columns = buildSourceColumns({ headers: ['Item'], rows: [row] });
  expect(columns.map(({ getCell }) => getCell(row))).toEqual(row.cells);
});
