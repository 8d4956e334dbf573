import { addMilliseconds, DAY_MS, MINUTE_MS } from '@trm/domain/durations';
import { sendDigestsJob, sendRemindersJob } from '@trm/server/notifications/jobs';
import { postPettyCash } from '@trm/server/test/requests';
import { createShop } from '@trm/server/test/shop';
import {
  getButton,
  getRow,
  getTaskDetail,
  getText,
  openDestination,
  openSetting,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const WITH_PERMISSION = { permissions: ['notifications'] };

const getInboxLink = (page) => page.getByRole('navigation').getByRole('link', { name: 'Inbox' });
const listAlertTitles = (page) => page.evaluate(() => window.alerts.map(({ title }) => title));
const tapLastAlert = (page) => page.evaluate(() => window.alerts.at(-1).dispatchEvent(new Event('click')));

async function countUnreadOnServer(member) {
  return (await member.get('/notifications')).body.items.filter(({ readAt }) => readAt === null).length;
}

/** Waits for the first sync, then collects the page's real `Notification` objects in `window.alerts`. */
async function recordAlerts(page) {
  await expect(getInboxLink(page)).toBeVisible();
  await page.evaluate(() => {
    window.alerts = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.alerts.push(this);
      }
    };
  });
}

test('the inbox counts unread notifications and opens their tasks', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  await ana.post(`/tasks/${task.id}/submit`, { values: {} });
  await shop.manager.post(`/tasks/${task.id}/return`, { attempt: 1, comment: 'Include the stockroom' });
  await shop.createTask(ana, { title: 'Clean the fridge' });
  const page = await openApp(ana, '/inbox');
  await expect(getInboxLink(page)).toContainText('3');

  await getRow(page, 'Maria returned a task').click();
  await expect(getTaskDetail(page)).toContainText('Include the stockroom');
  await expect(getInboxLink(page)).toContainText('1');
  await checkScreen(page, 'inbox');

  await pressButton(page, 'Mark all as read');
  await expect(getInboxLink(page)).toHaveText('Inbox');
  await expect.poll(() => countUnreadOnServer(ana)).toBe(0);
});

test('a read mark that could not be sent survives a restart', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana);
  const page = await openApp(ana, '/inbox', { serviceWorkers: 'block' });
  await page.route('**/notifications/read', (route) => route.abort());
  await pressButton(page, 'Mark all as read');

  await page.reload();
  await expect(getInboxLink(page)).toHaveText('Inbox');
  expect(await countUnreadOnServer(ana)).toBe(1);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => countUnreadOnServer(ana)).toBe(0);
});

test('only a new notification raises an alert, and a tap opens its task', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana, { title: 'From before sign-in' });
  const page = await openApp(ana, '/', WITH_PERMISSION);
  await recordAlerts(page);

  await shop.createTask(ana);
  await expect.poll(() => listAlertTitles(page)).toEqual(['New task from Maria']);
  await tapLastAlert(page);

  await expect(getTaskDetail(page)).toContainText('Count oat milk');
});

test('a request approved from the inbox alerts the requester', async ({ shop, ana, openApp }) => {
  await postPettyCash(ana);
  const requester = await openApp(ana, '/', WITH_PERMISSION);
  await recordAlerts(requester);
  const approver = await openApp(shop.manager, '/inbox');

  await getRow(approver, 'New request from Ana').click();
  await pressButton(approver, 'Approve');

  await expect.poll(() => listAlertTitles(requester)).toEqual(['Maria approved your request']);
  await tapLastAlert(requester);
  await expect(requester.getByRole('region', { name: 'Request', exact: true })).toContainText('Approved');
});

test('a browser raises the server’s reminder', async ({ server, shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  const page = await openApp(ana, '/', WITH_PERMISSION);
  await recordAlerts(page);

  server.clock.setNow(addMilliseconds(task.dueAt, -DAY_MS));
  await sendRemindersJob.run(server.services);

  await expect.poll(() => listAlertTitles(page)).toEqual(['Due within 24 hours']);
});

test('a tap switches to the organisation that the notification belongs to', async ({ server, shop, ana, openApp }) => {
  const otherShop = await createShop(server, { name: 'South Shop' });
  await otherShop.addMember('Ana', ['assignee'], ana.email);
  const page = await openApp(ana, '/', WITH_PERMISSION);
  await recordAlerts(page);
  await shop.createTask(ana);
  await expect.poll(() => listAlertTitles(page)).toHaveLength(1);
  await openSetting(page, 'Switch organisation');
  await getRow(page, 'South Shop').click();
  await openDestination(page, 'Home');
  await expect(getText(page, 'No tasks yet')).toBeVisible();

  await tapLastAlert(page);

  await expect(getTaskDetail(page)).toContainText('Count oat milk');
});

test('a link in the digest opens its task after sign-in', async ({ server, shop, ana, openApp }) => {
  await shop.createTask(ana);
  server.clock.advanceBy(15 * MINUTE_MS);
  await sendDigestsJob.run(server.services);
  const linkPattern = /\/open\?\S+/;
  const { text } = await server.smtp.takeMail(ana.email, linkPattern);

  const page = await openApp(null, linkPattern.exec(text)[0]);
  await signIn(page, server, ana.email);

  await expect(getTaskDetail(page)).toContainText('Count oat milk');
});

test('a link to another organisation opens from a cold start', async ({ server, ana, openApp }) => {
  const otherShop = await createShop(server, { name: 'South Shop' });
  const task = await otherShop.createTask(await otherShop.addMember('Ana', ['assignee'], ana.email));

  const page = await openApp(ana, `/open?orgId=${otherShop.id}&taskId=${task.id}`);

  await expect(getTaskDetail(page)).toContainText('Count oat milk');
});

test('toggles are saved for the member', async ({ shop, openApp }) => {
  await shop.manager.patch('/notifications/preferences', { email: false });
  const page = await openApp(shop.manager, '/settings/notifications');
  await expect(page.getByRole('checkbox', { name: 'E-mail me what I miss' })).not.toBeChecked();

  await page.getByRole('checkbox', { name: 'My task is returned' }).click();

  await expect
    .poll(async () => (await shop.manager.get('/notifications/preferences')).body)
    .toEqual({ email: false, task_returned: false });
  await checkScreen(page, 'notification-settings');
});

test('a screen that crashes offers a way back to Home', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(shop.manager);
  const page = await openApp(ana, '/', { serviceWorkers: 'block' });
  // React cannot render an object as text, and only the task's own screen shows the description.
  const malformedTask = { ...task, assigneeId: ana.id, description: { text: 'Malformed' } };
  await page.route('**/changes*', async (route) => {
    const changePage = await (await route.fetch()).json();
    changePage.items.push({ kind: 'task', id: task.id, record: malformedTask });
    await route.fulfill({ json: changePage });
  });

  await page.goto(`/tasks/${task.id}`);
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await checkScreen(page, 'crash');
  await getButton(page, 'Go to Home').click();

  await expect(getRow(page, 'Count oat milk')).toBeVisible();
});
