import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import { requireSuccess } from '@trm/server/test/http';
import {
  fillField,
  getButton,
  getDialog,
  getField,
  getRow,
  getText,
  openDestination,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseImportFile, createCsvFile, createStockRows, createWorkbookFile, STOCK_HEADERS } from './support/imports';
import { checkScreen, VIEWPORTS } from './support/screens';

const STOCK_MAPPING = { columns: { title: 'Item', assignee: 'Staff Email', dueDate: 'Count by' } };

const createStockFile = (emails: string[]) => createCsvFile([STOCK_HEADERS, ...createStockRows(emails)]);

async function previewWithProposedMapping(page, file) {
  await chooseImportFile(page, file);
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
}

function importStockRows(shop, emails: string[]) {
  const rows = createStockRows(emails).map((cells, index) => ({ row: index + 2, cells }));
  const body = { id: randomUUID(), fileName: 'monday.csv', headers: STOCK_HEADERS, rows, mapping: STOCK_MAPPING };
  return requireSuccess(shop.manager.post('/imports', body));
}

test('acceptance check 6: 10 rows with 2 unknown e-mails make 8 tasks and list 2 reasons', async ({
  shop,
  ana,
  openApp,
}) => {
  const page = await openApp(shop.manager);
  await openDestination(page, 'Import');
  await expect(getText(page, 'No imports yet')).toBeVisible();
  await pressButton(page, 'New import');
  await chooseImportFile(
    page,
    createStockFile(['nobody@example.com', ...Array(8).fill(ana.email), 'left@example.com']),
  );
  await expect(getText(page, '10 rows, 5 columns')).toBeVisible();
  await checkScreen(page, 'import-file');
  await pressButton(page, 'Next');
  await expect(getButton(page, 'Assignee column: Staff Email')).toBeVisible();
  await checkScreen(page, 'import-mapping');
  await pressButton(page, 'Next');
  await expect(getText(page, '8 tasks ready, 2 rows with errors')).toBeVisible();
  await checkScreen(page, 'import-preview');
  await pressButton(page, 'Generate');

  await expect(getText(page, '8 tasks created')).toBeVisible();
  await expect(getText(page, /^Row \d+$|^No member/)).toHaveText([
    'Row 2',
    'No member matches “nobody@example.com”.',
    'Row 11',
    'No member matches “left@example.com”.',
  ]);
  await checkScreen(page, 'import-result');
  expect((await ana.get('/tasks')).body.items).toHaveLength(8);
});

test('acceptance check 7: an interrupted 300-row import resumes to 300 tasks without duplicates', async ({
  server,
  shop,
  ana,
  openApp,
}) => {
  const page = await openApp(shop.manager, '/imports/new', { serviceWorkers: 'block' });
  await page.route('**/imports/*/resume', (route) => route.abort('connectionreset'));
  await previewWithProposedMapping(page, createStockFile(Array(300).fill(ana.email)));
  await pressButton(page, 'Generate');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await page.close();

  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto('/imports');
  await getRow(reopenedPage, 'stock.csv').click();
  await expect(getText(reopenedPage, '100 of 300 tasks created')).toBeVisible();
  await checkScreen(reopenedPage, 'import-interrupted');
  await pressButton(reopenedPage, 'Resume');

  await expect(getText(reopenedPage, '300 tasks created')).toBeVisible();
  const tasks = await server.services.db.selectFrom('tasks').select('title').where('orgId', '=', shop.id).execute();
  expect(tasks).toHaveLength(300);
  expect(new Set(tasks.map(({ title }) => title)).size).toBe(300);
});

test('an uninterrupted import generates every chunk', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/imports/new', { viewport: VIEWPORTS.phone });
  await previewWithProposedMapping(page, createStockFile(Array(201).fill(ana.email)));
  await pressButton(page, 'Generate');
  await expect(getText(page, '201 tasks created')).toBeVisible();
});

test('a chosen sheet with title and totals rows is mapped with a title pattern', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/imports/new');
  const file = await createWorkbookFile({
    Prices: [
      ['Item', 'Price'],
      ['Scarf', 12],
    ],
    Sales: [
      ['Sales report'],
      [],
      ['Sold', 'Product', 'Barcode', 'Cashier'],
      [new Date('2020-03-04'), 'Scarf', 2001234567893, ana.name],
      [],
      ['Total', 1],
    ],
  });
  await chooseImportFile(page, file);
  await selectOption(page, 'Sheet', 'Sales');
  await expect(getButton(page, 'Header row: Row 3')).toBeVisible();
  await pressButton(page, 'Next');
  await selectOption(page, 'Title column', 'Own text');
  await fillField(page, 'Title', 'Count {Product} ({Barcode})');
  await expect(getButton(page, 'Due: Tomorrow')).toBeVisible();
  await checkScreen(page, 'import-defaults');
  await pressButton(page, 'Next');

  await expect(getText(page, /^Count|^Skipped/)).toHaveText([
    'Count Scarf (2001234567893)',
    'Skipped: 1 blank row',
    'Skipped: totals',
  ]);
});

test('a saved mapping remembers the encoding, date order and matched names on another device', async ({
  shop,
  ana,
  openApp,
}) => {
  const createFile = (item: string) =>
    createCsvFile(
      [
        ['Item', 'Cashier', 'Date'],
        [item, 'Till 7', '03/04/2099'],
        [`${item} XL`, 'till 7', '05/04/2099'],
      ],
      'latin1',
    );
  const page = await openApp(shop.manager, '/imports/new');
  await chooseImportFile(page, createFile('Crème brûlée'));
  await expect(getButton(page, 'Text encoding: Western European (Windows-1252)')).toBeVisible();
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await expect(getText(page, 'Which date is 03/04/2099?')).toBeVisible();
  await checkScreen(page, 'import-date-order');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await pressButton(page, 'Save mapping');
  await fillField(page, 'Mapping name', 'Desserts');
  await checkScreen(page, 'import-save-mapping');
  await pressButton(getDialog(page), 'Save');
  await getButton(page, 'Match').first().click();
  await getDialog(page).getByRole('radio', { name: ana.name }).click();
  await pressButton(page, 'Generate');
  await expect(getText(page, '2 tasks created')).toBeVisible();

  const otherDevice = await openApp(shop.manager, '/imports');
  await pressButton(otherDevice, 'New import');
  await chooseImportFile(otherDevice, createFile('Pâté'));
  await pressButton(otherDevice, 'Generate');
  await expect(getText(otherDevice, '2 tasks created')).toBeVisible();
  expect((await ana.get('/tasks')).body.items).toContainEqual(
    expect.objectContaining({ title: 'Pâté', dueAt: '2099-04-03T22:59:00.000Z' }),
  );
});

test('the last mapping is reused after a restart without being saved', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/imports/new');
  await chooseImportFile(page, createCsvFile([['Item'], ['Scarf']]));
  await pressButton(page, 'Next');
  await selectOption(page, 'Assignee', ana.name);
  await pressButton(page, 'Next');
  await pressButton(page, 'Generate');
  await expect(getText(page, '1 task created')).toBeVisible();

  await page.reload();
  await chooseImportFile(page, createCsvFile([['Item'], ['Belt'], ['Hat']]));
  await expect(getText(page, '2 tasks ready')).toBeVisible();
});

test('rows that were imported before are skipped with a warning that names the batch', async ({
  shop,
  ana,
  openApp,
}) => {
  await importStockRows(shop, [ana.email, ana.email]);
  const page = await openApp(shop.manager, '/imports/new');
  await previewWithProposedMapping(page, createStockFile(Array(3).fill(ana.email)));

  await expect(getText(page, /^Most recently from monday.csv, by Maria/)).toBeVisible();
  await expect(getText(page, '1 task ready')).toBeVisible();
  await checkScreen(page, 'import-duplicates');
  await page.getByRole('checkbox', { name: 'Skip rows' }).click();
  await expect(getText(page, '3 tasks ready')).toBeVisible();
});

test('the errors-only filter hides valid rows', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/imports/new');
  await previewWithProposedMapping(page, createStockFile([ana.email, 'nobody@example.com']));
  await page.getByRole('checkbox', { name: 'Errors only' }).click();
  await expect(getText(page, /^Item \d$/)).toHaveText(['Item 2']);
});

test('a file that is no spreadsheet is refused, and the typed mapping stays', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/imports/new');
  await chooseImportFile(page, createStockFile([ana.email]));
  await pressButton(page, 'Next');
  await fillField(page, 'Description', 'Check the cold room too');
  await pressButton(page, 'Back');
  await chooseImportFile(page, { name: 'report.csv', mimeType: 'text/csv', buffer: Buffer.from('%PDF-1.7') });

  await expect(page.getByRole('alert')).toContainText('This is not an .xlsx or CSV file');
  await pressButton(page, 'Next');
  await expect(getField(page, 'Description')).toHaveValue('Check the cold room too');
});

test('the batch page cancels the unfinished tasks', async ({ shop, ana, openApp }) => {
  const batch = await importStockRows(shop, [ana.email, ana.email, 'nobody@example.com']);
  const page = await openApp(shop.manager, '/imports');
  await getRow(page, batch.fileName).click();
  await expect(getText(page, 'Open: 2')).toBeVisible();
  await checkScreen(page, 'import-batch');
  await pressButton(page, 'Cancel unfinished tasks');
  await pressButton(getDialog(page), 'Cancel tasks');
  await expect(getText(page, 'Cancelled: 2')).toBeVisible();
});

test('the batch page downloads the error rows with their reasons', async ({ shop, ana, openApp }) => {
  const batch = await importStockRows(shop, [ana.email, 'nobody@example.com']);
  const page = await openApp(shop.manager, `/imports/${batch.id}`);
  await pressButton(page, 'Download error rows');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(getDialog(page), 'Export')]);
  expect(await readText(await download.createReadStream())).toMatch(/Item 2.*No member matches/);
});

test('a saved mapping is deleted in Settings', async ({ shop, ana, openApp }) => {
  const assigneeMatches = [{ text: 'Till 7', memberId: ana.id }];
  await requireSuccess(shop.manager.post('/mappings', { ...STOCK_MAPPING, name: 'Stock count', assigneeMatches }));
  const page = await openApp(shop.manager, '/settings/mappings');
  await expect(getRow(page, 'Stock count')).toBeVisible();
  await checkScreen(page, 'mappings');
  await getRow(page, 'Stock count').click();
  await expect(getText(page, '“Till 7” is Ana')).toBeVisible();
  await checkScreen(page, 'mapping');
  await pressButton(page, 'Delete');
  await pressButton(getDialog(page), 'Delete');
  await expect(getText(page, 'No saved mappings yet')).toBeVisible();
});
