import type { Page } from '@playwright/test';
import { DAY_MS } from '@trm/domain/durations';
import { createImage } from '@trm/server/test/photos';
import { COUNT_FIELD } from '@trm/server/test/shop';
import sharp from 'sharp';
import {
  addPhoto,
  fillField,
  getButton,
  getDialog,
  getField,
  getRow,
  getText,
  openSetting,
  pressButton,
  signIn,
  signOut,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openNewTab, reopenApp, waitForServiceWorker } from './support/offline';
import { checkScreen } from './support/screens';

const OFFLINE_MESSAGE = 'Offline – showing saved data';
const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } as const;
const PHOTO_FIELDS = [
  { id: 'before', label: 'Before', type: 'photo' },
  { id: 'after', label: 'After', type: 'photo' },
];

async function createFormTask(shop, assignee, extraFields = []) {
  const template = await shop.createTemplate([COUNT_FIELD, ...extraFields]);
  return shop.createTask(assignee, { templateId: template.id });
}

const createPng = (width: number) => createImage(width, 50).png().toBuffer();
const getPhoto = (page: Page, fieldLabel: string) => getButton(page, `View ${fieldLabel}, photo 1`).locator('img');
const fetchAnswers = async (member) => (await member.get('/responses')).body.items.map(({ values }) => values);

async function submitCountOffline(page: Page) {
  await fillField(page, 'Units on shelf', '5');
  await page.context().setOffline(true);
  await pressButton(page, 'Submit');
  await expect(getText(page, 'Waiting to send')).toBeVisible();
}

test('a draft saved offline survives closing the app, and is submitted after reconnecting', async ({
  shop,
  ana,
  openApp,
}) => {
  await createFormTask(shop, ana);
  let page = await openApp(ana, '/', WITH_SERVICE_WORKER);
  await expect(getRow(page, 'Count oat milk')).toBeVisible();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await getRow(page, 'Count oat milk').click();
  await fillField(page, 'Units on shelf', '5');
  await pressButton(page, 'Save draft');

  page = await reopenApp(page);
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await getRow(page, 'Count oat milk').click();
  await expect(getField(page, 'Units on shelf')).toHaveValue('5');

  await page.context().setOffline(false);
  await expect(getText(page, OFFLINE_MESSAGE)).toBeHidden();
  await pressButton(page, 'Submit');
  await expect.poll(() => fetchAnswers(ana)).toEqual([{ count: 5 }]);
});

test('answers and photos come back after the app dies without Save draft', async ({ shop, ana, openApp }) => {
  const task = await createFormTask(shop, ana, PHOTO_FIELDS);
  let page = await openApp(ana, `/tasks/${task.id}`, WITH_SERVICE_WORKER);
  await fillField(page, 'Units on shelf', '5');
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await addPhoto(page, 'Before', await createPng(60));
  await addPhoto(page, 'After', await createPng(70));
  await expect(getText(page, 'On this device')).toHaveCount(2);

  page = await reopenApp(page);
  await expect(getField(page, 'Units on shelf')).toHaveValue('5');
  await expect(getPhoto(page, 'Before')).toHaveJSProperty('naturalWidth', 60);
  await expect(getPhoto(page, 'After')).toHaveJSProperty('naturalWidth', 70);
});

test('two photo fields filled quickly offline each get their own photo', async ({ shop, ana, openApp }) => {
  const task = await createFormTask(shop, ana, PHOTO_FIELDS);
  const page = await openApp(ana, `/tasks/${task.id}`);
  const [slowPng, quickPng] = [await createImage(4000, 3000).png().toBuffer(), await createPng(70)];
  await fillField(page, 'Units on shelf', '5');
  await page.context().setOffline(true);
  await addPhoto(page, 'Before', slowPng);
  await addPhoto(page, 'After', quickPng);
  await pressButton(page, 'Submit');
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => fetchAnswers(ana)).toHaveLength(1);
  const [{ before, after }] = await fetchAnswers(ana);
  const fetchWidth = async (path) => (await sharp((await ana.root.get(path)).body).metadata()).width;
  expect(await Promise.all(before.map(fetchWidth))).toEqual([1600]);
  expect(await Promise.all(after.map(fetchWidth))).toEqual([70]);
});

test('Sync now sends while the device wrongly reports being offline', async ({ shop, ana, openApp }) => {
  const task = await createFormTask(shop, ana);
  const page = await openApp(ana, '/manifest.json');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  // The server is unreachable until the button is pressed, so no automatic retry can send the submission first.
  await page.route('**/submit', async (route) =>
    (await page.evaluate('window.isReachable')) ? route.continue() : route.abort(),
  );
  await page.goto(`/tasks/${task.id}`);
  await fillField(page, 'Units on shelf', '5');
  await pressButton(page, 'Submit');
  await openSetting(page, 'Sync');
  await expect(page.getByRole('group', { name: 'Submit task: Count oat milk' })).toBeVisible();
  await checkScreen(page, 'sync-waiting');

  await page.evaluate(() => addEventListener('pointerup', () => (window.isReachable = true), true));
  await pressButton(page, 'Sync now');
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect(await fetchAnswers(ana)).toEqual([{ count: 5 }]);
});

test('the submission of a reassigned task shows its reason, answers and photos until discarded', async ({
  shop,
  ana,
  openApp,
}) => {
  const task = await createFormTask(shop, ana, PHOTO_FIELDS);
  const page = await openApp(ana, `/tasks/${task.id}`);
  await addPhoto(page, 'Before', await createPng(60));
  await submitCountOffline(page);
  await shop.manager.patch(`/tasks/${task.id}`, { assigneeId: shop.manager.id });
  await page.context().setOffline(false);

  await expect(getText(page, '1 change could not be sent')).toBeVisible();
  await checkScreen(page, 'task-refused');
  await pressButton(page, 'See why');
  const entry = page.getByRole('group', { name: 'Submit task: Count oat milk' });
  await expect(entry).toContainText('This task was reassigned');
  await expect(entry.getByRole('group', { name: 'Units on shelf' })).toContainText('5');
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 60);
  await checkScreen(page, 'sync-refused');

  await pressButton(entry, 'Discard');
  await checkScreen(page, 'sync-discard');
  await pressButton(getDialog(page), 'Discard');
  await expect(getText(page, 'Everything is sent')).toBeVisible();
});

test('work queued under an expired token waits for its own member', async ({ server, shop, ana, openApp }) => {
  const task = await createFormTask(shop, ana);
  const page = await openApp(ana, `/tasks/${task.id}`);
  await submitCountOffline(page);
  server.clock.advanceBy(31 * DAY_MS);
  await page.context().setOffline(false);

  await signIn(page, server, shop.manager.email);
  await openSetting(page, 'Sync');
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  await signOut(page);
  server.clock.reset();
  expect(await fetchAnswers(shop.manager)).toEqual([]);

  await signIn(page, server, ana.email);
  await expect.poll(() => fetchAnswers(shop.manager)).toEqual([{ count: 5 }]);
});

test('two tabs share a draft and the queue', async ({ shop, ana, openApp }) => {
  const task = await createFormTask(shop, ana, [{ id: 'remark', label: 'Remark', type: 'text' }]);
  const firstTab = await openApp(ana, `/tasks/${task.id}`);
  await expect(getField(firstTab, 'Remark')).toBeVisible();
  const secondTab = await openNewTab(firstTab);
  await fillField(secondTab, 'Remark', 'Top shelf');
  await expect(getField(firstTab, 'Remark')).toHaveValue('Top shelf');

  await submitCountOffline(firstTab);
  await expect(getText(secondTab, 'Waiting to send')).toBeVisible();
  await firstTab.close();
  await secondTab.context().setOffline(false);
  await expect.poll(() => fetchAnswers(ana)).toEqual([{ count: 5, remark: 'Top shelf' }]);
});

test('signing out in one tab signs out the other and clears the cache', async ({ shop, ana, openApp }) => {
  await shop.createTask(ana);
  const firstTab = await openApp(ana);
  const secondTab = await openNewTab(firstTab);
  await expect(getRow(secondTab, 'Count oat milk')).toBeVisible();
  await expect(getRow(firstTab, 'Count oat milk')).toBeVisible();
  // Offline, so that the second tab cannot learn of it from the server.
  await firstTab.context().setOffline(true);

  await signOut(firstTab);
  await expect(getButton(secondTab, 'Sign in')).toBeVisible();
  await expect.poll(() => secondTab.evaluate(() => JSON.stringify(localStorage))).not.toContain('Count oat milk');
});
