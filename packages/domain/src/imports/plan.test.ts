import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMember } from '../../test/builders';
import { ANA, CHLOE, PARIS_SITE, planColumn, planRows } from '../../test/imports';

test.each([
  ' CHLOE@example.com ',
  'C. Marin <Chloe@example.com>',
  'mailto:chloe@example.com',
  'chloe  marin',
  'Marin, Chloé',
])('the assignee cell %j finds the member', (text) => {
  expect(planColumn('assignee', [text]).tasks).toMatchObject([{ assigneeId: CHLOE.id }]);
});

test.each(['', 'Ana', 'Ana Reed <other@example.com>'])('the assignee cell %j is unknown', (text) => {
  expect(planColumn('assignee', [text]).errorRows).toMatchObject([{ code: 'unknown-assignee' }]);
});

test('a name that two members share is ambiguous', () => {
  const members = [ANA, buildMember({ name: ANA.name })];
  expect(planColumn('assignee', [ANA.name], {}, { members }).errorRows).toMatchObject([{ code: 'ambiguous-assignee' }]);
});

test('a deactivated member is named as such', () => {
  const members = [{ ...ANA, active: false }];
  expect(planColumn('assignee', [ANA.email], {}, { members }).errorRows[0].reason).toBe('Ana Reed is deactivated.');
});

test('one match resolves every spelling of an unknown name', () => {
  const plan = planColumn('assignee', ['Till 7', 'TILL 7'], {
    assigneeMatches: [{ text: 'till 7', memberId: CHLOE.id }],
  });
  expect(plan.tasks).toMatchObject([{ assigneeId: CHLOE.id }, { assigneeId: CHLOE.id }]);
});

test.each(['p01', 'Paris Nord'])('the site %j means its lead, in its time zone', (text) => {
  expect(planColumn('assignee', [text], { defaults: { dueDate: '2031-03-04 09:00' } }).tasks).toMatchObject([
    { assigneeId: CHLOE.id, siteId: PARIS_SITE.id, dueAt: '2031-03-04T08:00:00.000Z' },
  ]);
});

test.each([
  ['STOCK COUNT', { tasks: [{ templateId: 'count' }] }],
  ['', { tasks: [{ templateId: null }] }],
  ['Old count', { errorRows: [{ reason: 'The template “Old count” is archived.' }] }],
  ['Audit', { errorRows: [{ reason: 'No template is named “Audit”.' }] }],
])('the template cell %j is matched by name', (text, expectedPlan) => {
  expect(planColumn('template', [text])).toMatchObject(expectedPlan);
});

test.each([
  ['empty-title', 'title', ' '],
  ['title-too-long', 'title', 'a'.repeat(121)],
  ['description-too-long', 'description', 'a'.repeat(2001)],
])('a row can fail with %s', (code, field, text) => {
  expect(planColumn(field, [text]).errorRows).toMatchObject([{ code }]);
});

test.each([
  [['$& {SKU}', '0042', '3'], { tasks: [{ title: 'Count $& {SKU} (0042)' }] }],
  [['', '', '3'], { errorRows: [{ code: 'empty-title' }] }],
])('a title pattern takes the cells %j as they are', (cells, expectedPlan) => {
  expect(planRows([['Item', 'SKU', 'Qty'], cells], { defaults: { title: 'Count {item} ({SKU})' } })).toMatchObject(
    expectedPlan,
  );
});

test.each([
  ['item name', 'first'],
  ['Item Name (2)', 'second'],
  ['Column 3', 'third'],
])('the column name %j means the %s column', (title, expectedTitle) => {
  const rows = [
    [' ITEM_NAME ', 'Item Name', ''],
    ['first', 'second', 'third'],
  ];
  expect(planRows(rows, { columns: { title } }).tasks).toMatchObject([{ title: expectedTitle }]);
});

test.each([{ columns: { title: 'Product' } }, { defaults: { title: 'Count {Product}' } }])(
  '%j is refused without that column',
  (mapping) => {
    expect(() => planRows([['Item'], ['Tea']], mapping)).toThrow('The header row has no column “Product”');
  },
);

test.each([
  ['blank', ['', ' ']],
  ['header', ['ITEM', 'Value']],
  ['totals', ['Grand total:', '$1,200.50']],
  ['totals', ['32', 'Summe']],
])('a %s row is skipped', (kind, cells) => {
  expect(planRows([['Item', 'Value'], ['Tea', '1'], cells], {}).skippedRows).toEqual([{ row: 3, kind }]);
});

test('a product named Total is not a totals row', () => {
  expect(
    planRows(
      [
        ['Item', 'Date'],
        ['Total', '28.03.2031'],
      ],
      {},
    ).tasks,
  ).toHaveLength(1);
});

test('the row limit does not count skipped rows', () => {
  expect(planRows([['Item'], ...Array(1000).fill(['Tea']), [''], ['Total']], {}).tasks).toHaveLength(1000);
});

test('1,001 data rows are refused', () => {
  expect(() => planColumn('title', Array(1001).fill('Tea'))).toThrow('more than 1,000 rows');
});

test('every row becomes exactly one task, error or skipped row', () => {
  const cellArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('', 'Total', ANA.email, '03/04/2031'));
  const mapping = { columns: { title: 'A', assignee: 'B', dueDate: 'C' }, dateOrder: 'dmy' };
  fc.assert(
    fc.property(fc.array(fc.array(cellArbitrary, { maxLength: 4 })), (rows) => {
      const plannedRows = Object.values(planRows([['A', 'B', 'C'], ...rows], mapping)).flat();
      expect(plannedRows.map(({ row }) => row).sort((left, right) => left - right)).toEqual(
        rows.map((_, index) => index + 2),
      );
    }),
  );
});
