import { addMilliseconds, HOUR_MS } from '@trm/domain/durations';
import { requireSuccess } from '@trm/server/test/http';
import { uploadPhoto } from '@trm/server/test/photos';
import { createSite } from '@trm/server/test/sites';
import { range } from 'es-toolkit';
import { getButton, getDialog, getRow, getTaskDetail, getText, pressButton, selectOption } from './support/actions';
import { downloadWorkbook } from './support/exports';
import { test as baseTest, expect } from './support/fixtures';
import { checkScreen, VIEWPORTS } from './support/screens';

const FIELDS = [
  { id: 'fridge', label: 'Fridge (°C)', type: 'number', expectedMax: 5 },
  { id: 'seals', label: 'Seals are intact', type: 'yes_no' },
  { id: 'display', label: 'Display', type: 'photo' },
];

const getTableRow = (page, text) => page.getByRole('row').filter({ hasText: text });

/** Carl, a creator, has a normal reading from Leeds, a flagged one from York and none from Maria. */
const test = baseTest.extend({
  carl: async ({ shop }, use) => use(await shop.addMember('Carl', ['creator'])),
  resultsPath: async ({ server, shop, ana, carl }, use) => {
    const ben = await shop.addMember('Ben');
    await createSite(shop, 'Leeds', ana, [ana]);
    await createSite(shop, 'York', ben, [ben]);
    const { id: templateId } = await shop.createTemplate(FIELDS, 'Fridge log');
    const dueAt = addMilliseconds(server.clock.getNow(), HOUR_MS);
    const [leedsTask, yorkTask] = await Promise.all(
      [ana, ben, shop.manager].map(({ id }) =>
        requireSuccess(carl.post('/tasks', { title: 'Check the fridge', assigneeId: id, dueAt, templateId })),
      ),
    );
    const { path } = await requireSuccess(uploadPhoto(ana));
    await ana.post(`/tasks/${leedsTask.id}/submit`, { values: { fridge: 3.5, seals: true, display: [path] } });
    await ben.post(`/tasks/${yorkTask.id}/submit`, {
      values: { fridge: 9, seals: false },
      notes: { fridge: 'Door was ajar' },
    });
    await use(`/results?templateId=${templateId}&title=Fridge%20log`);
  },
});

test('a template’s results show each answer under its question', async ({ carl, resultsPath, openApp }) => {
  const page = await openApp(carl, '/settings/templates');
  await pressButton(page, 'Results');
  await expect(getText(page, 'Choose a template')).toBeVisible();
  await checkScreen(page, 'results-templates');
  await getRow(page, 'Fridge log').click();

  await expect(page).toHaveURL(resultsPath);
  await expect(page.getByRole('columnheader')).toHaveText(['Task', 'Status', ...FIELDS.map(({ label }) => label)]);
  await expect(getTableRow(page, 'York').getByRole('cell')).toHaveText([/Flagged/, /^9\s*Door was ajar$/, 'No', '']);
  await expect(getButton(getTableRow(page, 'Leeds'), 'View Display, photo 1')).toBeVisible();
  await expect(getText(page, '2 of 3 submitted · 1 flagged')).toBeVisible();
  await checkScreen(page, 'results');
});

test('the workbook holds the rows of the chosen site', async ({ carl, resultsPath, openApp }) => {
  const page = await openApp(carl, resultsPath);
  await selectOption(page, 'Site', 'York');
  await expect(page.getByRole('rowheader')).toHaveText([/York/]);

  expect(await downloadWorkbook(page)).toMatchObject({
    fileName: 'results-fridge-log.xlsx',
    records: [{ Site: 'York', 'Fridge (°C)': 9, Flagged: 'Yes' }],
  });
});

test('an admin accepts another creator’s unflagged tasks together', async ({ shop, resultsPath, openApp }) => {
  const page = await openApp(shop.manager, resultsPath);
  await selectOption(page, 'Answers', 'Not flagged');
  await pressButton(page, 'Accept 1 task');
  await pressButton(getDialog(page), 'Accept');
  await expect(getTableRow(page, 'Leeds')).toContainText('Accepted');

  await selectOption(page, 'Answers', 'Flagged');
  await expect(getTableRow(page, 'York')).toContainText('Submitted');
});

test('a row accepted offline shows as accepted and waiting', async ({ carl, resultsPath, openApp }) => {
  const page = await openApp(carl, resultsPath);
  await pressButton(getTableRow(page, 'Leeds'), 'Accept');
  await page.context().setOffline(true);
  await pressButton(getDialog(page), 'Accept');

  await expect(getTableRow(page, 'Leeds')).toContainText(/Accepted\s*Waiting to send/);
});

test('export is disabled offline, with a message', async ({ carl, resultsPath, openApp }) => {
  const page = await openApp(carl, resultsPath);
  await pressButton(page, 'Export');
  await page.context().setOffline(true);

  await expect(getDialog(page)).toContainText('This needs a connection');
  await expect(getButton(getDialog(page), 'Export')).toBeDisabled();
  await checkScreen(page, 'export');
});

test('a site’s lead sees that site’s rows and cannot accept them', async ({ ana, resultsPath, openApp }) => {
  const page = await openApp(ana, resultsPath);

  await expect(page.getByRole('rowheader')).toHaveText([/Leeds/]);
  await expect(getButton(page, /^Accept/)).toHaveCount(0);
});

test('without sites there is no site filter', async ({ shop, openApp }) => {
  const { id } = await shop.createTemplate();
  const page = await openApp(shop.manager, `/settings/templates/${id}`);
  await pressButton(page, 'Results');

  await expect(getText(page, 'No results yet')).toBeVisible();
  await expect(getButton(page, /^Site:/)).toHaveCount(0);
});

test('on a phone, a large table renders only the cells near the viewport', async ({ shop, ana, openApp }) => {
  const fields = range(100).map((index) => ({ id: `q${index}`, label: `Question ${index}`, type: 'number' }));
  const { id: templateId } = await shop.createTemplate(fields);
  const oldestTask = await shop.createTask(ana, { templateId, title: 'Oldest check' });
  await ana.post(`/tasks/${oldestTask.id}/submit`, { values: { q99: 42 } });
  await Promise.all(range(110).map(() => shop.createTask(ana, { templateId })));
  const page = await openApp(shop.manager, `/results?templateId=${templateId}`, { viewport: VIEWPORTS.phone });

  await page.getByRole('rowheader').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await page.mouse.wheel(20_000, 0);
    await expect(page.getByRole('cell', { name: '42' })).toBeInViewport({ timeout: 200 });
  }).toPass();

  expect(await page.getByRole('cell').count()).toBeLessThan(500);
  await expect(getRow(page, 'Oldest check')).toBeInViewport();
});

test('a row opens its task', async ({ carl, resultsPath, openApp }) => {
  const page = await openApp(carl, resultsPath);
  await getRow(page, 'York').click();

  await expect(getTaskDetail(page)).toContainText('Door was ajar');
});
