import { range } from 'es-toolkit';
import {
  fillField,
  getField,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a required field at the end of a long form blocks Submit', async ({ shop, ana, openApp }) => {
  const fields = range(100).map((index) => ({
    id: `q${index}`,
    label: `Question ${index}`,
    type: 'number',
    mandatory: index === 99,
  }));
  const { id: templateId } = await shop.createTemplate(fields);
  const task = await shop.createTask(ana, { templateId });
  const page = await openApp(ana, `/tasks/${task.id}`);
  await pressButton(page, 'Submit');

  await expect(getField(page, 'Question 99')).toHaveAttribute('aria-invalid', 'true');
  await expect(getField(page, 'Question 99')).toBeInViewport();
});

test('a tab that was left keeps its search and closes its task', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana, { title: 'Count cups' });
  const page = await openApp(ana);
  await fillField(page, 'Search tasks', 'cups');
  await getRow(page, 'Count cups').click();
  await openTab(page, 'Requests');
  await expect(getText(page, 'No requests yet')).toBeVisible();
  await expect(page.getByText('No task open')).toBeAttached();
  await openTab(page, 'My Tasks');

  await expect(getField(page, 'Search tasks')).toHaveValue('cups');
  await expect(getText(page, 'No task open')).toBeVisible();
});

test('the selected tab survives a reload', async ({ ana, openApp }) => {
  const page = await openApp(ana);
  await openTab(page, 'Requests');
  await expect(page).toHaveURL(/tab=requests/);
  await page.reload();

  await expect(getText(page, 'No requests yet')).toBeVisible();
});

test('each task opened beside the list starts at the top, with its own answers', async ({ shop, ana, openApp }) => {
  const fields = range(20).map((index) => ({ id: `q${index}`, label: `Question ${index}`, type: 'number' }));
  const { id: templateId } = await shop.createTemplate(fields);
  for (const title of ['Count cups', 'Count lids']) await shop.createTask(ana, { title, templateId });
  const page = await openApp(ana);
  await getRow(page, 'Count cups').click();
  await fillField(page, 'Question 19', '7');

  await getRow(page, 'Count lids').click();
  await expect(getText(getTaskDetail(page), 'Count lids')).toBeInViewport();
  await expect(getField(page, 'Question 19')).toHaveValue('');

  await getRow(page, 'Count cups').click();
  await expect(getField(page, 'Question 19')).toHaveValue('7');
});

test('a filter change scrolls the list back to the top', async ({ shop, ana, openApp }) => {
  await Promise.all(range(20).map((index) => shop.createTask(ana, { title: `Count shelf ${index}` })));
  const page = await openApp(ana);
  const heading = page.getByRole('tabpanel').getByRole('heading');
  await heading.hover();
  await page.mouse.wheel(0, 1000);
  await expect(heading).not.toBeInViewport();
  await fillField(page, 'Search tasks', 'shelf');

  await expect(heading).toBeInViewport();
});

test('Back returns to a list where it was left, with only its nearby rows mounted', async ({ shop, ana, openApp }) => {
  await Promise.all(range(40).map((index) => shop.createTask(ana, { title: `Count shelf ${index}` })));
  const page = await openApp(ana, '/', { viewport: { width: 390, height: 844 } });
  const heading = page.getByRole('tabpanel').getByRole('heading');
  await heading.hover();
  await page.mouse.wheel(0, 1000);
  await expect(heading).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.click(200, 500);
    await expect(getTaskDetail(page)).toBeVisible({ timeout: 1000 });
  }).toPass();
  const title = await getTaskDetail(page).getByText('Count shelf').innerText();
  await pressButton(page, 'Back');

  await expect(getText(page.getByRole('tabpanel'), title)).toBeInViewport();
  expect(await getRow(page, 'Count shelf').count()).toBeLessThan(30);
});

test('a screen that failed offline loads when the connection returns', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/overview');
  await expect(getText(page, 'No tasks in this period')).toBeVisible();
  await page.context().setOffline(true);
  await selectOption(page, 'Period', 'Last 7 days');
  await expect(getText(page, 'Offline – showing saved data')).toBeVisible();
  await expect(getText(page, 'Can’t show this')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getText(page, 'No tasks in this period')).toBeVisible();
});

test('a screen whose download failed opens on Retry', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await page.route('**/OverviewScreen-*.js', (route) => route.abort(), { times: 1 });
  await openDestination(page, 'Overview');
  await expect(getText(page, 'This needs a connection the first time.')).toBeVisible();
  await pressButton(page, 'Retry');

  await expect(getText(page, 'No tasks in this period')).toBeVisible();
});

test('a picker whose download failed is retried, and the form keeps its input', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await page.route('**/date-pickers-*.js', (route) => route.abort());
  await page.goto('/tasks/new');
  await fillField(page, 'Title', 'Count oat milk');
  await pressButton(page, /^Due time:/);
  await expect(getText(page, 'This needs a connection the first time.')).toBeVisible();
  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, /^Due time:/);
  await pressButton(page, 'Done');

  await expect(getField(page, 'Title')).toHaveValue('Count oat milk');
});
