import { addMilliseconds, DAY_MS, HOUR_MS } from '@trm/domain/durations';
import { MAX_PAGE_SIZE } from '@trm/domain/pagination';
import { requireSuccess } from '@trm/server/test/http';
import { createSite } from '@trm/server/test/sites';
import { zipObject } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import {
  fillField,
  getButton,
  getCalendarDay,
  getDialog,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  openTab,
  pressButton,
  selectOption,
  selectOptions,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const FRIDGE_FIELD = { id: 'fridge', label: 'Fridge (°C)', type: 'number', mandatory: true, expectedMax: 5 };
const TITLE = 'Morning check';

const getOwnTask = async (member) => (await member.get(`/tasks?assigneeId=${member.id}`)).body.items[0];
const getTotals = (page) => page.getByRole('group', { name: 'Totals' }).getByRole('button');

function sendToMembers(shop, members, dueAt) {
  const audience = { type: 'members', memberIds: members.map(({ id }) => id) };
  return requireSuccess(shop.manager.post('/taskGroups', { title: TITLE, audience, dueAt, autoAccept: true }));
}

test('one check goes to 40 sites, and its answers come back', async ({ server, shop, openApp }) => {
  // No submission may fall on a later day than the one on which the page opened.
  server.clock.advanceBy(-HOUR_MS);
  await shop.createTemplate([FRIDGE_FIELD], 'Fridge log');
  const leads = await Promise.all(
    Array.from({ length: 40 }, async (_, index) => {
      const lead = await shop.addMember(`Lead ${index + 1}`);
      await createSite(shop, `Shop ${index + 1}`, lead);
      return lead;
    }),
  );
  const page = await openApp(shop.manager, '/tasks/new');

  await test.step('the manager fills in one form', async () => {
    await fillField(page, 'Title', TITLE);
    await page.getByRole('radio', { name: 'Site leads' }).click();
    for (const button of [/^Sites:/, 'Select all', 'Done']) await pressButton(page, button);
    await selectOption(page, 'Form template', 'Fridge log');
    await page.getByRole('checkbox', { name: 'Accept on submission' }).click();
    await pressButton(page, 'Save');
    await expect(getText(page, /^0 of 40 submitted/)).toBeVisible();
  });

  await test.step('31 leads submit, one of them a warm fridge', async () => {
    for (const lead of leads.slice(1, 31)) {
      await requireSuccess(lead.post(`/tasks/${(await getOwnTask(lead)).id}/submit`, { values: { fridge: 3.5 } }));
    }
    const leadPage = await openApp(leads[0]);
    await getRow(leadPage, TITLE).click();
    await fillField(leadPage, FRIDGE_FIELD.label, '9');
    await fillField(leadPage, `Note about ${FRIDGE_FIELD.label}`, 'Door left open');
    await pressButton(leadPage, 'Submit');
    await expect(getText(page, /^31 of 40 submitted/)).toBeVisible();
    await getRow(page, 'Shop 1 · Lead 1').click();
    await expect(getTaskDetail(page)).toContainText('Door left open');
    await checkScreen(page, 'group');
  });

  await test.step('the overview counts them and opens the flagged one', async () => {
    await openDestination(page, 'Overview');
    await expect(getTotals(page)).toHaveText([
      'On time100%31 of 31',
      'Late0',
      'Overdue0',
      'Awaiting review1',
      'Flagged1',
    ]);
    await checkScreen(page, 'overview');
    await pressButton(page, 'Shop 1, Flagged: 1');
    await expect(getText(page, '1 task')).toBeVisible();
    await expect(getRow(page, TITLE)).toHaveText([/Shop 1 · Lead 1/]);
    await checkScreen(page, 'task-list');
  });

  await test.step('Created by Me has one row for the check, and one for its flag', async () => {
    await openDestination(page, 'Home');
    await openTab(page, 'Created by Me');
    await expect(getRow(page, TITLE)).toHaveText([
      /Shop 1 · Lead 1.*Flagged/,
      /31 of 40 submitted.*1 to review1 flagged/,
    ]);
  });

  await test.step('the exported workbook has a row for each site', async () => {
    await getRow(page, '31 of 40 submitted').click();
    for (const button of ['Results', 'Export']) await pressButton(page, button);
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(getDialog(page), 'Export')]);
    const [headers, ...rows] = await readSheet(await download.path());
    const records = rows.map((row) => zipObject(headers, row));

    expect(records.map((record) => record.Site)).toEqual(leads.map((_, index) => `Shop ${index + 1}`));
    expect(records.map((record) => record[FRIDGE_FIELD.label])).toEqual([
      9,
      ...Array(30).fill(3.5),
      ...Array(9).fill(null),
    ]);
    expect(records[0]).toMatchObject({
      Assignee: 'Lead 1',
      Status: 'Submitted',
      Flagged: 'Yes',
      'Flagged answers': expect.stringContaining('Door left open'),
    });
    expect(records[1]).toMatchObject({ Status: 'Accepted', Flagged: 'No' });
  });
});

test('a task sent to many is moved and cancelled for all', async ({ shop, ana, openApp }) => {
  const group = await sendToMembers(shop, [ana, await shop.addMember('Ben')], '2099-01-10T09:00:00Z');
  const page = await openApp(shop.manager, `/groups/${group.id}`);

  await pressButton(page, 'Move due time');
  await checkScreen(page, 'group-move');
  await pressButton(getDialog(page), /^Due date:/);
  await getCalendarDay(page, '2099-01-12').click();
  await pressButton(page, 'Move');
  await pressButton(page, 'Cancel for all');
  await checkScreen(page, 'group-cancel');
  await pressButton(page, 'Cancel 2 tasks');

  await expect(getRow(page, 'Cancelled')).toHaveCount(2);
  expect(await getOwnTask(ana)).toMatchObject({ dueAt: '2099-01-12T09:00:00.000Z', status: 'cancelled' });
});

test('a group’s row counts copies that have left the cache', async ({ server, shop, ana, openApp }) => {
  const ben = await shop.addMember('Ben');
  server.clock.advanceBy(-40 * DAY_MS);
  await sendToMembers(shop, [ana, ben], addMilliseconds(server.clock.getNow(), HOUR_MS));
  await ana.post(`/tasks/${(await getOwnTask(ana)).id}/submit`);
  server.clock.reset();

  const page = await openApp(shop.manager, '/?tab=created');
  await expect(getRow(page, TITLE)).toHaveText([/1 of 2 submitted.*1 overdue/]);
});

test('offline, a group shows its copies and disables changes to all', async ({ shop, ana, openApp }) => {
  await sendToMembers(shop, [ana, await shop.addMember('Ben')], '2099-01-10T09:00:00Z');
  const page = await openApp(shop.manager, '/?tab=created');
  await expect(getRow(page, TITLE)).toBeVisible();
  await page.context().setOffline(true);

  await getRow(page, TITLE).click();
  await expect(getButton(page, /^(Ana|Ben)/)).toHaveCount(2);
  await expect(getButton(page, 'Cancel for all')).toBeDisabled();
});

test('a list longer than one page shows its full count, latest first', async ({ shop, ana, openApp }) => {
  await Promise.all(Array.from({ length: MAX_PAGE_SIZE }, () => shop.createTask(ana)));
  await shop.createTask(ana, { title: 'Count last', dueAt: '2999-01-01T09:00:00Z' });
  const page = await openApp(await shop.addMember('Priya', ['admin']), '/tasks');
  await expect(getText(page, `${MAX_PAGE_SIZE + 1} tasks`)).toBeVisible();
  await expect(getRow(page, 'Count').first()).toContainText('Count last');
});

test('an admin creates, closes and reopens a site', async ({ shop, ana, openApp }) => {
  await createSite(shop, 'York', shop.manager);
  const page = await openApp(shop.manager, '/settings/sites');

  await pressButton(page, 'New site');
  await fillField(page, 'Name', 'Leeds');
  await fillField(page, 'Code', 's-york');
  await selectOption(page, 'Lead', ana.name);
  await selectOptions(page, 'Members', ['Maria']);
  await pressButton(page, 'Save');
  await expect(getText(page, /^York \(S-York\) already uses this/)).toBeVisible();
  await checkScreen(page, 'site');
  await fillField(page, 'Code', 'LDS');
  await pressButton(page, 'Save');

  await getRow(page, 'LDS · Led by Ana · 2 members').click();
  await pressButton(page, 'Close site');
  await checkScreen(page, 'site-close');
  await pressButton(getDialog(page), 'Close site');
  await expect(getRow(page, 'Leeds')).toContainText('Closed');
  await checkScreen(page, 'sites');

  await getRow(page, 'Leeds').click();
  await pressButton(page, 'Reopen site');
  await expect(getRow(page, 'Leeds')).toContainText('1 member');
});

test('a lead reaches their site’s tasks from the overview', async ({ shop, ana, openApp }) => {
  const lead = await shop.addMember('Leo');
  await createSite(shop, 'York', lead, [ana]);
  await shop.createTask(ana, { title: 'Count cups' });
  await shop.createTask(shop.manager, { title: 'Count the safe' });

  const page = await openApp(lead, '/overview');
  await pressButton(page, 'All tasks');
  await expect(getRow(page, 'Count')).toHaveText([/Count cups/]);
  await getRow(page, 'Count cups').click();
  await expect(getTaskDetail(page)).toContainText('York');
  await expect(getButton(page, 'Cancel task')).toBeHidden();
});

test('an admin filters and cancels another creator’s tasks', async ({ shop, ana, openApp }) => {
  const creator = await shop.addMember('Priya', ['creator', 'assignee']);
  await createSite(shop, 'York', ana);
  for (const [title, assignee] of [
    ['Count cups', ana],
    ['Count beans', ana],
    ['Count cups', creator],
  ]) {
    await requireSuccess(creator.post('/tasks', { title, assigneeId: assignee.id, dueAt: '2999-01-01T09:00:00Z' }));
  }

  const page = await openApp(shop.manager, '/tasks');
  await selectOption(page, 'Site', 'York');
  await fillField(page, 'Search tasks', 'cups');
  await expect(getRow(page, 'Count')).toHaveText([/Count cups.*York/]);
  for (const button of ['Select', 'Select all', 'Cancel', 'Cancel task']) await pressButton(page, button);
  await expect(getRow(page, 'Count')).toHaveText([/Cancelled/]);
});

test('without sites, the overview mentions none', async ({ shop, ana, openApp }) => {
  await ana.post(`/tasks/${(await shop.createTask(ana)).id}/submit`);
  const page = await openApp(shop.manager, '/overview');
  await expect(getButton(page, 'Ana, On time: 100%')).toBeVisible();
  await expect(getText(page, /site/i)).toHaveCount(0);
});

test('a month’s petty cash opens its requests', async ({ shop, ana, openApp }) => {
  const { id: templateId } = await shop.createTemplate();
  const type = { name: 'Expenses', templateId, approverIds: [shop.manager.id], hasAmount: true, hasDateRange: false };
  const { id: typeId } = await requireSuccess(shop.manager.post('/requestTypes', type));
  const createRequest = (amount) => requireSuccess(ana.post('/requests', { typeId, amount, values: { count: 1 } }));
  await createRequest('99.00');
  await shop.manager.post(`/requests/${(await createRequest('12.50')).id}/approve`);

  const page = await openApp(shop.manager, '/overview');
  await openTab(page, 'Petty cash');
  await expect(getRow(page, '1 request')).toContainText('£12.50');
  await checkScreen(page, 'petty-cash');
  await getRow(page, '1 request').click();
  await expect(getRow(page, 'Expenses')).toHaveText([/£12\.50/]);
});
