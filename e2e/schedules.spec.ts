import { createSchedule, listScheduledTasks, runSchedulesAt, SCHEDULE_TEST_START } from '@trm/server/test/schedules';
import { createSite } from '@trm/server/test/sites';
import {
  fillField,
  getButton,
  getDialog,
  getField,
  getRow,
  getText,
  pressButton,
  selectOption,
  selectOptions,
} from './support/actions';
import { expect, test as appTest } from './support/fixtures';
import { checkScreen, VIEWPORTS } from './support/screens';

const test = appTest.extend({
  shop: async ({ server, shop }, use) => {
    server.clock.setNow(SCHEDULE_TEST_START);
    await use(shop);
  },
  /** Sets the browser's clock to the server's, because the default start date comes from the device. */
  openApp: async ({ server, openApp }, use) => {
    await use(async (member, path = '/', options = {}) => {
      const page = await openApp(member, 'about:blank', options);
      await page.clock.setSystemTime(server.clock.getNow());
      await page.goto(path);
      return page;
    });
  },
});

const chooseRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const getNextRuns = (page) => page.getByRole('list', { name: 'Next runs' }).getByRole('listitem');
const getLatestTasks = (page) => page.getByRole('group', { name: 'Latest tasks' }).getByRole('button');

test('acceptance check 8: weekly schedule', async ({ server, shop, ana, openApp }) => {
  const manager = await openApp(shop.manager);
  const staff = await openApp(ana);
  await pressButton(manager, 'New task');
  await fillField(manager, 'Title', 'Check the fridges');
  await selectOptions(manager, 'Assignee', ['Ana']);
  await chooseRadio(manager, 'Recurring');
  await chooseRadio(manager, 'Weekly');
  await manager.getByRole('checkbox', { name: 'Mon' }).click();

  await expect(getText(manager, 'Every Monday at 09:00, Europe/London time')).toBeVisible();
  await expect(getNextRuns(manager)).toHaveText(
    [2, 9, 16, 23, 30].map((day) => new RegExp(`^Mon,? ${day} Mar 2026\\s*09:00$`)),
  );
  await getNextRuns(manager).last().scrollIntoViewIfNeeded();
  await checkScreen(manager, 'schedule-new');
  await pressButton(manager, 'Save');
  await expect(getText(manager, 'This schedule has not made a task yet.')).toBeVisible();

  await runSchedulesAt(server, '2026-03-02T09:00:00Z');
  await runSchedulesAt(server, '2026-03-02T09:05:00Z');
  await expect(getRow(staff, 'Check the fridges')).toHaveCount(1);
  await expect(getLatestTasks(manager)).toHaveText([/^Ana/]);
});

test('acceptance check 9: paused schedule', async ({ server, shop, ana, openApp }) => {
  const schedule = await createSchedule(shop.manager, { assigneeId: ana.id });
  const page = await openApp(shop.manager, '/schedules');
  await getRow(page, 'Check the fridges').click();
  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Resume')).toBeVisible();

  for (const day of [2, 3, 4]) await runSchedulesAt(server, `2026-03-0${day}T09:00:00Z`);
  expect(await listScheduledTasks(ana, schedule)).toEqual([]);

  await pressButton(page, 'Resume');
  await expect(getLatestTasks(page)).toHaveCount(1);
  await runSchedulesAt(server, '2026-03-04T09:05:00Z');
  expect(await listScheduledTasks(ana, schedule)).toHaveLength(1);
  await checkScreen(page, 'schedules');
});

test('switching between one-off and recurring keeps the input', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/schedules/new');
  await fillField(page, 'Title', 'Count the float');
  await fillField(page, 'Due after', '3');
  await chooseRadio(page, 'One-off');
  await expect(getButton(page, /^Due date:/)).toBeVisible();
  await chooseRadio(page, 'Recurring');
  await expect(getField(page, 'Title')).toHaveValue('Count the float');
  await expect(getField(page, 'Due after')).toHaveValue('3');
});

test('a schedule for site leads is created, edited and deleted on a phone', async ({ shop, ana, openApp }) => {
  await createSite(shop, 'Leeds', ana, []);
  const page = await openApp(shop.manager, '/schedules', { viewport: VIEWPORTS.phone });
  await pressButton(page, 'New schedule');
  await fillField(page, 'Title', 'Stocktake');
  await chooseRadio(page, 'Site leads');
  await selectOptions(page, 'Sites', ['Leeds']);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Site leads at Leeds')).toBeVisible();

  await pressButton(page, 'Edit');
  await chooseRadio(page, 'Weekly');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Choose at least one day')).toBeVisible();
  await checkScreen(page, 'schedule-edit');
  await chooseRadio(page, 'Monthly');
  await selectOption(page, 'Day of the month', 'Last day');
  await fillField(page, 'Due after', '4');
  await selectOption(page, 'Unit', 'hours');
  await pressButton(page, 'Save');
  await expect(getText(page, '4 hours')).toBeVisible();
  await expect(getText(page, 'Every month on the last day at 09:00, each site’s local time')).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(getDialog(page), 'Delete');
  await expect(getText(page, 'No schedules yet')).toBeVisible();
});

test('a run to many shows as one row, names who is left out, and links to its tasks', async ({
  server,
  shop,
  ana,
  openApp,
}) => {
  const ben = await shop.addMember('Ben');
  const audience = { type: 'members', memberIds: [ana.id, ben.id, shop.manager.id] };
  const schedule = await createSchedule(shop.manager, { audience });
  await shop.manager.patch(`/members/${ben.id}`, { active: false });
  await runSchedulesAt(server, schedule.nextRunAt);
  const page = await openApp(shop.manager, `/schedules/${schedule.id}`);

  await expect(getLatestTasks(page)).toHaveText([/0 of 2 submitted/]);
  await expect(getText(page, 'No task will go to Ben')).toBeVisible();
  await checkScreen(page, 'schedule-group');
  await pressButton(page, 'All tasks');
  await expect(getRow(page, 'Check the fridges')).toHaveCount(2);
});

test('a schedule whose assignee was deactivated is reassigned and resumed', async ({ shop, ana, openApp }) => {
  const schedule = await createSchedule(shop.manager, { assigneeId: ana.id });
  await shop.addMember('Ben');
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  const page = await openApp(shop.manager, `/schedules/${schedule.id}`);
  await expect(getText(page, /^Nobody was left to do it/)).toBeVisible();

  await pressButton(page, 'Edit');
  await selectOptions(page, 'Assignee', ['Ben']);
  await pressButton(page, 'Save');
  await pressButton(page, 'Resume');
  await expect(getText(page, 'Active')).toBeVisible();
  await expect(getText(page, 'Ben')).toBeVisible();
});

test('offline, only a one-off task for one person can be saved', async ({ shop, ana, openApp }) => {
  const page = await openApp(shop.manager, '/tasks/new');
  await selectOptions(page, 'Assignee', [ana.name]);
  await page.context().setOffline(true);

  await chooseRadio(page, 'Recurring');
  await expect(getText(page, /^A recurring task needs a connection/)).toBeVisible();
  await chooseRadio(page, 'One-off');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await selectOptions(page, 'Assignee', ['Maria']);
  await expect(getText(page, /^Sending to several people needs a connection/)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});
