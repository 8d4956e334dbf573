import { addMilliseconds, DAY_MS, HOUR_MS } from '@trm/domain/durations';
import {
  fillField,
  getButton,
  getDialog,
  getRow,
  getText,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const getTaskRows = (page) => page.getByRole('tabpanel').getByRole('button', { name: /^Count/ });

test.describe('with an overdue, an upcoming and a distant task', () => {
  test.beforeEach(async ({ server, shop, ana }) => {
    server.clock.advanceBy(-2 * DAY_MS);
    await shop.createTask(ana, { title: 'Count beans', dueAt: addMilliseconds(server.clock.getNow(), HOUR_MS) });
    server.clock.reset();
    await shop.createTask(ana, { title: 'Count cups', priority: 'high' });
    await shop.createTask(ana, { title: 'Count napkins', dueAt: addMilliseconds(server.clock.getNow(), 20 * DAY_MS) });
  });

  test('the list is grouped and counted', async ({ ana, openApp }) => {
    const page = await openApp(ana);
    await expect(page.getByRole('tab', { name: 'My Tasks 3' })).toBeVisible();
    await expect(page.getByRole('tabpanel').getByRole('heading')).toHaveText(['Overdue', 'Later']);
    await getRow(page, 'Count cups').click();
    await checkScreen(page, 'home');
  });

  for (const [filterName, applyFilter, expectedTitle] of [
    ['status', (page) => selectOption(page, 'Status', 'Overdue'), 'Count beans'],
    ['due date', (page) => selectOption(page, 'Due date', 'Next 7 days'), 'Count cups'],
    ['text', (page) => fillField(page, 'Search tasks', 'NAPK'), 'Count napkins'],
  ]) {
    test(`the list is filtered by ${filterName}`, async ({ ana, openApp }) => {
      const page = await openApp(ana);
      await applyFilter(page);
      await expect(getTaskRows(page)).toHaveText([new RegExp(expectedTitle)]);
    });
  }
});

test('tasks finished more than 30 days ago are paged from the server', async ({ server, shop, ana, openApp }) => {
  server.clock.advanceBy(-40 * DAY_MS);
  const task = await shop.createTask(ana, { autoAccept: true });
  await ana.post(`/tasks/${task.id}/submit`);
  server.clock.reset();

  const page = await openApp(ana);
  await expect(getText(page, 'No tasks yet')).toBeVisible();
  await selectOption(page, 'Status', 'Accepted');
  await getRow(page, task.title).click();
  await expect(getText(page, 'Accepted automatically')).toBeVisible();
});

test('several tasks are accepted, reassigned and cancelled at once', async ({ shop, ana, openApp }) => {
  const ben = await shop.addMember('Ben');
  const tasks = await Promise.all([1, 2, 3, 4].map((index) => shop.createTask(ana, { title: `Count aisle ${index}` })));
  for (const task of tasks.slice(0, 2)) await ana.post(`/tasks/${task.id}/submit`);
  const listStatuses = async (member) => (await member.get('/tasks')).body.items.map(({ status }) => status);
  const page = await openApp(shop.manager);
  await openTab(page, 'Created by Me');
  const startBulkAction = async (label: string) => {
    for (const button of ['Select', 'Select all', label]) await pressButton(page, button);
  };

  await startBulkAction('Accept');
  await checkScreen(page, 'bulk-accept');
  await pressButton(getDialog(page), 'Accept');
  await startBulkAction('Reassign');
  await selectOption(page, 'Assignee', 'Ben');
  await pressButton(getDialog(page), 'Reassign');
  await startBulkAction('Cancel');
  await pressButton(page, 'Cancel 2 tasks');

  await expect.poll(() => listStatuses(ben)).toEqual(['cancelled', 'cancelled']);
  expect(await listStatuses(ana)).toEqual(['accepted', 'accepted']);
});

test('an assignee is offered no creation, also by link', async ({ ana, openApp }) => {
  const page = await openApp(ana, '/tasks/new');
  await expect(getText(page, 'Not available to you')).toBeVisible();
  await pressButton(page, 'Go to Home');
  await expect(getText(page, 'No tasks yet')).toBeVisible();
  await expect(getButton(page, 'New task')).toBeHidden();
});
