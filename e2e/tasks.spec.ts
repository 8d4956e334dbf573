import {
  fillField,
  getButton,
  getCalendarDay,
  getDialog,
  getField,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  pressButton,
  selectOption,
  selectOptions,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen, VIEWPORTS } from './support/screens';

for (const size of ['tablet', 'phone']) {
  test(`a one-off task goes from creation to acceptance on a ${size}`, async ({ shop, ana, openApp }) => {
    await shop.createTemplate();
    const manager = await openApp(shop.manager, '/', { viewport: VIEWPORTS[size] });
    const staff = await openApp(ana, '/', { viewport: VIEWPORTS[size] });
    await expect(getText(staff, 'No tasks yet')).toBeVisible();

    await pressButton(manager, 'New task');
    await fillField(manager, 'Title', 'Count oat milk');
    await selectOptions(manager, 'Assignee', ['Ana']);
    await selectOption(manager, 'Form template', 'Stock count');
    await pressButton(manager, 'Save');

    await getRow(staff, 'Count oat milk').click();
    await pressButton(staff, 'Start');
    await fillField(staff, 'Units on shelf', '5');
    await pressButton(staff, 'Submit');
    await pressButton(manager, 'Accept');

    await expect(staff.getByRole('listitem')).toContainText([
      'Created by Maria',
      'Started by Ana',
      'Submitted by Ana',
      'Accepted by Maria',
    ]);
  });
}

test('acceptance check 3: a blank mandatory field blocks Submit, and 5 is submitted', async ({
  shop,
  ana,
  openApp,
}) => {
  const task = await shop.createTask(ana, { templateId: (await shop.createTemplate()).id });
  const page = await openApp(ana, `/tasks/${task.id}`);

  await pressButton(page, 'Submit');
  await expect(page.getByRole('alert')).toHaveText('This field is required');
  await checkScreen(page, 'task-blocked');

  await fillField(page, 'Units on shelf', '5');
  await pressButton(page, 'Submit');
  await expect(getText(page, 'Submitted')).toBeVisible();
  await expect(getField(page, 'Units on shelf')).toBeHidden();
  await expect
    .poll(async () => (await ana.get(`/tasks/${task.id}`)).body.attempts)
    .toMatchObject([{ values: { count: 5 } }]);
});

test('acceptance check 4: a returned task shows the comment and is submitted again', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana, { templateId: (await shop.createTemplate()).id });
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } });
  const manager = await openApp(shop.manager, `/tasks/${task.id}`);
  const staff = await openApp(ana, `/tasks/${task.id}`);

  await pressButton(manager, 'Return');
  await fillField(manager, 'Comment', 'Photo missing');
  await checkScreen(manager, 'return-dialog');
  await pressButton(getDialog(manager), 'Return');

  await expect(getText(staff, 'Returned')).toBeVisible();
  await expect(getTaskDetail(staff).getByRole('status')).toContainText('Photo missing');
  await expect(getField(staff, 'Units on shelf')).toHaveValue('5');
  await fillField(staff, 'Units on shelf', '6');
  await pressButton(staff, 'Submit');

  const answer = manager.getByRole('group', { name: 'Units on shelf' });
  await expect(answer).toContainText('6');
  await checkScreen(manager, 'task-review');
  await manager.getByRole('radio', { name: 'Attempt 1' }).click();
  await expect(answer).toContainText('5');
});

test('Return needs a comment', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  await ana.post(`/tasks/${task.id}/submit`);
  const page = await openApp(shop.manager, `/tasks/${task.id}`);
  await pressButton(page, 'Return');
  await pressButton(getDialog(page), 'Return');

  await expect(page.getByRole('alert')).toHaveText('Say what needs to change');
  await expect(getField(page, 'Comment')).toHaveAttribute('aria-invalid', 'true');
});

test('an empty title is explained and the other input stays', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/tasks/new');
  await fillField(page, 'Description', 'Check the cold room too');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(['Enter a title', 'Choose who should do this']);
  await expect(getField(page, 'Description')).toHaveValue('Check the cold room too');
  await checkScreen(page, 'new-task');
});

test('a past due date from the pickers is explained and the input stays', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await page.clock.setSystemTime('2031-03-10T09:00:00Z');
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Count oat milk');
  await selectOptions(page, 'Assignee', ['Maria']);
  await pressButton(page, /^Due time:/);
  await expect(getButton(getDialog(page), 'Done')).toBeVisible();
  await checkScreen(page, 'time-picker');
  await pressButton(getDialog(page), 'Done');
  await pressButton(page, /^Due date:/);
  await expect(getCalendarDay(page, '2031-03-03')).toBeVisible();
  await checkScreen(page, 'date-picker');
  await getCalendarDay(page, '2031-03-03').click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The due time is in the past');
  await expect(getField(page, 'Title')).toHaveValue('Count oat milk');
});

test('leaving a filled-in form asks first', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Count oat milk');
  await openDestination(page, 'Settings');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Count oat milk');

  await openDestination(page, 'Settings');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an edit and a reassignment appear in the history', async ({ shop, ana, openApp }) => {
  await shop.addMember('Ben');
  const task = await shop.createTask(ana);
  const page = await openApp(shop.manager, `/tasks/${task.id}`);
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', 'Count soy milk');
  await selectOption(page, 'Assignee', 'Ben');
  await checkScreen(page, 'edit-task');
  await pressButton(page, 'Save');

  await expect(page.getByRole('listitem')).toContainText(['Created', 'Changed the title', 'Now assigned to Ben']);
  await expect.poll(async () => (await ana.get(`/tasks/${task.id}`)).status).toBe(404);
});

test('an admin reviews another creator’s task, which is not in the cache', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana, { templateId: (await shop.createTemplate()).id });
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } });
  const page = await openApp(await shop.addMember('Olga', ['admin']), `/tasks/${task.id}`);
  await pressButton(page, 'Accept');

  await expect.poll(async () => (await ana.get(`/tasks/${task.id}`)).body.status).toBe('accepted');
  await expect(getText(page, 'Accepted by Olga')).toBeVisible();
});
