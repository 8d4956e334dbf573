import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { exportRecords, readRows } from '../../test/exports';
import { test as baseTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createSite } from '../../test/sites';

const HEADERS = ['SKU', 'Item', 'Barcode', 'Margin', 'Assignee', 'Due'];
const SOURCE_ROWS = [
  ['00123', 'Crème', '5012345678900', '1.50', 'Ana', '2091-03-06'],
  ['00456', 'Beans', '0012345678905', '-0.25', 'Nobody', '2091-03-05T09:30:00'],
  ['789', 'Cups', '12345678901234567890', '-3', 'Maria', '2091-03-04'],
  ['790', '', '96385074', '2', 'Ana', '2091-03-04'],
];
const COLUMNS = { title: 'Item', assignee: 'Assignee', dueDate: 'Due' };

const numberRows = (rows) => rows.map((cells, index) => ({ row: index + 2, cells }));

const test = baseTest.extend({
  carl: async ({ shop }, use) => use(await shop.addMember('Carl', ['creator'])),
  importBatch: async ({ shop, carl, ana }, use) => {
    const assigneeMatches = [{ text: 'Ana', memberId: ana.id }];
    const mapping = { columns: COLUMNS, assigneeMatches, defaults: { template: (await shop.createTemplate()).id } };
    const body = { fileName: 'Stock.xlsx', headers: HEADERS, rows: numberRows(SOURCE_ROWS), mapping };
    await use(async () => (await requireSuccess(carl.post('/imports', body))).id);
  },
  batchId: async ({ importBatch }, use) => use(await importBatch()),
});

const exportResults = (member, query) => exportRecords(member, '/responses/export', query);

async function submitCount(member, count) {
  const [task] = (await member.get('/tasks')).body.items;
  await requireSuccess(member.post(`/tasks/${task.id}/submit`, { values: { count } }));
}

test('the source rows and columns come first, in order, with every digit', async ({ carl, batchId }) => {
  const rows = await readRows((await carl.get(`/responses/export?batchId=${batchId}&format=xlsx`)).body);

  expect(rows.map((cells) => cells.slice(0, HEADERS.length))).toEqual([
    HEADERS,
    ['00123', 'Crème', '5012345678900', 1.5, 'Ana', new Date('2091-03-06Z')],
    ['00456', 'Beans', '0012345678905', -0.25, 'Nobody', new Date('2091-03-05T09:30Z')],
    ['789', 'Cups', '12345678901234567890', -3, 'Maria', new Date('2091-03-04Z')],
    ['790', null, '96385074', 2, 'Ana', new Date('2091-03-04Z')],
  ]);
});

test('each source row gains its task’s status and answers, or its error', async ({ shop, ana, batchId }) => {
  await submitCount(ana, 0);

  expect(await exportResults(shop.manager, { batchId })).toMatchObject([
    { SKU: '00123', Status: 'Submitted', 'Assignee (2)': 'Ana', 'Units on shelf': 0, 'Import error': null },
    { SKU: '00456', Status: null, 'Import error': expect.stringContaining('Nobody') },
    { SKU: '789', Status: 'Open', 'Units on shelf': null },
    { SKU: '790', Status: null, 'Import error': expect.any(String) },
  ]);
});

test('the pending rows of an interrupted import are exported too', async ({ carl, ana }) => {
  const titles = range(101).map((index) => `Item ${index}`);
  const { id: batchId } = await requireSuccess(
    carl.post('/imports', {
      fileName: 'Stock.csv',
      headers: ['Item', 'Staff'],
      rows: numberRows(titles.map((title) => [title, ana.email])),
      mapping: { columns: { title: 'Item', assignee: 'Staff' } },
      chunkLimit: 1,
    }),
  );
  expect((await exportResults(carl, { batchId })).map(({ Item }) => Item)).toEqual(titles);
});

test('a filter keeps only the source rows whose tasks match', async ({ carl, ana, batchId }) => {
  await submitCount(ana, 4);
  expect(await exportResults(carl, { batchId, status: 'submitted' })).toMatchObject([{ SKU: '00123' }]);
});

test('an assignee and a site’s lead get their tasks without the source cells', async ({ shop, ana, importBatch }) => {
  const lead = await shop.addMember('Lena', ['creator', 'assignee']);
  await createSite(shop, 'Leeds', lead, [ana]);
  const batchId = await importBatch();

  for (const member of [ana, lead]) {
    const records = await exportResults(member, { batchId });
    expect(records).toMatchObject([{ Task: 'Crème' }]);
    expect(JSON.stringify(records)).not.toMatch(/Margin|5012345678900/);
  }
});

test('error rows are exported in order with their row numbers and reasons', async ({ carl, batchId }) => {
  const { errorRows } = (await carl.get(`/imports/${batchId}`)).body;

  expect(await exportRecords(carl, `/imports/${batchId}/errors/export`)).toMatchObject([
    { SKU: '00456', 'Original row': 3, 'Import error': errorRows[0].reason },
    { SKU: '790', 'Original row': 5, 'Import error': errorRows[1].reason },
  ]);
});

test('a corrected error row imports with the same mapping', async ({ carl, ana, batchId }) => {
  const csv = (await carl.get(`/imports/${batchId}/errors/export?format=csv`)).body.toString();
  const [headers, ...rows] = await readRows(Buffer.from(csv.replace('Nobody', 'Ana')), 'csv');

  const { body } = await carl.post('/imports/preview', {
    headers,
    rows: numberRows(rows),
    mapping: { columns: COLUMNS },
  });
  expect(body.tasks).toMatchObject([{ title: 'Beans', assigneeId: ana.id, dueAt: '2091-03-05T09:30:00.000Z' }]);
});

test('an assignee and another creator cannot export the error rows', async ({ shop, ana, batchId }) => {
  for (const member of [ana, await shop.addMember('Cleo', ['creator'])]) {
    expect((await member.get(`/imports/${batchId}/errors/export`)).status).toBe(404);
  }
});

test('a creator who lost the role no longer gets the source cells', async ({ shop, carl, batchId }) => {
  await requireSuccess(shop.manager.patch(`/members/${carl.id}`, { roles: ['assignee'] }));
  expect(Object.keys((await exportResults(carl, { batchId }))[0])).not.toContain('Margin');
});
