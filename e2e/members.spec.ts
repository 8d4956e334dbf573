import {
  fillField,
  getDialog,
  getRow,
  getText,
  openDestination,
  openSetting,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

test('pasted addresses are all invited, and an invite can be revoked', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager, '/settings/members');
  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail addresses', 'Ben <ben@example.com>; chloe@example.com\ndev@example.com');
  await pressButton(page, 'Send invites');
  const invites = page.getByRole('group', { name: 'Invite for' });
  await expect(invites).toHaveCount(3);

  await pressButton(page.getByRole('group', { name: 'Invite for ben@example.com' }), 'Revoke');
  await pressButton(getDialog(page), 'Revoke');
  await expect(invites).toHaveCount(2);
  await getRow(page, 'Maria').click();
  await checkScreen(page, 'members');
});

test('a new role reaches the member’s open app', async ({ shop, ana, openApp }) => {
  const staff = await openApp(ana);
  const admin = await openApp(shop.manager, `/settings/members/${ana.id}`);
  await admin.getByRole('checkbox', { name: /^Creator/ }).click();
  await pressButton(admin, 'Save roles');
  await expect(staff.getByRole('tab', { name: 'Created by Me' })).toBeVisible();
});

test('deactivation ends access at once and flags open tasks as Unassigned', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  const staff = await openApp(ana);
  await expect(getRow(staff, task.title)).toBeVisible();
  const admin = await openApp(shop.manager, `/settings/members/${ana.id}`);
  await pressButton(admin, 'Deactivate');
  await pressButton(getDialog(admin), 'Deactivate');

  await expect(getText(staff, /You no longer have access/)).toBeVisible();
  await openDestination(admin, 'Home');
  await openTab(admin, 'Created by Me');
  await expect(getRow(admin, task.title)).toContainText('Unassigned');
});

test('a deactivated member is reactivated', async ({ shop, ana, openApp }) => {
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  const admin = await openApp(shop.manager, `/settings/members/${ana.id}`);
  await pressButton(admin, 'Reactivate');
  await pressButton(getDialog(admin), 'Reactivate');
  await expect.poll(async () => (await ana.get('/tasks')).status).toBe(200);
});

test('an admin changes the organisation’s settings', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await openSetting(page, 'Organisation');
  await fillField(page, 'Organisation name', 'South Shop');
  await pressButton(page, /^Time zone:/);
  await fillField(page, 'Search', 'new york');
  await checkScreen(page, 'select-dialog');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await selectOption(page, 'Currency', 'AED');
  await checkScreen(page, 'organisation');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'South Shop' })).toBeVisible();
  await checkScreen(page, 'settings');
  expect((await shop.manager.get('')).body).toMatchObject({ timezone: 'America/New_York', currency: 'AED' });
});

test('a member changes their own name', async ({ ana, openApp }) => {
  const page = await openApp(ana);
  await openSetting(page, 'Profile');
  await fillField(page, 'Your name', 'Ana Silva');
  await checkScreen(page, 'profile');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ana Silva' })).toBeVisible();
});

test('a member of two organisations switches between them', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana);
  await ana.root.post('/orgs', { name: 'Market Stall', memberName: 'Ana', timezone: 'UTC', currency: 'EUR' });
  const page = await openApp(ana);
  await openSetting(page, 'Switch organisation');
  await pressButton(page, 'Market Stall');
  await expect(page.getByRole('heading', { name: 'Market Stall' })).toBeVisible();
  await expect(getText(page, 'No tasks yet')).toBeVisible();
});
