import { createUniqueEmail } from '@trm/server/test/shop';
import {
  fillField,
  getButton,
  getField,
  getRow,
  getTaskDetail,
  getText,
  openSetting,
  pressButton,
  requestSignInCode,
  signIn,
  signOut,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

test('acceptance check 1: a new user creates an organisation and is its admin', async ({ server, openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signIn(page, server, createUniqueEmail());
  await expect(getText(page, 'Welcome')).toBeVisible();
  await checkScreen(page, 'welcome');
  await pressButton(page, 'Create an organisation');
  await fillField(page, 'Organisation name', 'North Shop');
  await fillField(page, 'Your name', 'Maria');
  await expect(getButton(page, 'Currency: GBP')).toBeVisible();
  await checkScreen(page, 'create-organisation');
  await pressButton(page, 'Create organisation');

  await expect(page.getByRole('heading', { name: 'North Shop' })).toBeVisible();
  await expect(getText(page, 'No tasks yet')).toBeVisible();
  await checkScreen(page, 'home-empty');
  await openSetting(page, 'Profile');
  await expect(getText(page, 'Admin, Creator, Assignee, Approver')).toBeVisible();
});

test('acceptance check 2: an invited colleague redeems the code on a second device', async ({
  server,
  shop,
  openApp,
}) => {
  const email = createUniqueEmail('Ben');
  const admin = await openApp(shop.manager);
  await openSetting(admin, 'Members');
  await pressButton(admin, 'Invite');
  await fillField(admin, 'E-mail addresses', email);
  await admin.getByRole('checkbox', { name: /^Approver/ }).click();
  await checkScreen(admin, 'invite');
  await pressButton(admin, 'Send invites');
  const code = await getText(admin, /^[A-Z2-9]{8}$/).innerText();

  const colleague = await openApp(null);
  await signIn(colleague, server, email);
  await pressButton(colleague, 'Enter an invite code');
  await fillField(colleague, 'Invite code', code.toLowerCase());
  await fillField(colleague, 'Your name', 'Ben Okafor');
  await checkScreen(colleague, 'redeem-invite');
  await pressButton(colleague, 'Join');

  await expect(getText(colleague, 'No tasks yet')).toBeVisible();
  await expect(getRow(admin, 'Ben Okafor')).toContainText('Assignee, Approver');
});

test('a wrong code is explained and stays in its field', async ({ server, openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  await requestSignInCode(page, email);
  const wrongCode = (await server.smtp.takeSignInCode(email)) === '11111111' ? '22222222' : '11111111';
  await fillField(page, 'Code', wrongCode);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expect(getField(page, 'Code')).toHaveValue(wrongCode);
  await checkScreen(page, 'sign-in-code');
});

test('an unreachable server is reported at sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/code', (route) => route.abort());
  await requestSignInCode(page, 'ana@example.com');
  await expect(page.getByRole('alert')).toContainText("Can't reach sign-in, try again");
});

test('a link opened while signed out leads to its task after sign-in', async ({ server, shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  const page = await openApp(null, `/tasks/${task.id}`);
  await signIn(page, server, ana.email);
  await expect(getTaskDetail(page)).toContainText(task.title);
});

test('sign-out removes the token and the cached tasks from the device', async ({ shop, ana, openApp }) => {
  const task = await shop.createTask(ana);
  const page = await openApp(ana);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(task.title);

  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readStorage()).not.toContain(task.title);
  expect(await readStorage()).not.toContain(ana.token);
});
