import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect } from 'vitest';
import { openFeed } from '../../test/feed';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createAccount } from '../../test/shop';
import { deleteSession } from '../sign-in/sessions';

const pullPage = (member, cursor = '') => requireSuccess(member.get(`/changes?cursor=${cursor}`));
const listTaskChanges = (page) => page.items.filter(({ kind }) => kind === 'task');

test('a snapshot holds only the member’s own tasks', async ({ shop, ana }) => {
  const task = await shop.createTask(ana);
  await shop.createTask(shop.manager);
  expect(listTaskChanges(await pullPage(ana))).toEqual([{ kind: 'task', id: task.id, record: task }]);
});

test('a task travels with its pinned template version', async ({ shop, ana }) => {
  const template = await shop.createTemplate();
  const { nextCursor } = await pullPage(ana);
  await shop.createTask(ana, { templateId: template.id });

  const { items } = await pullPage(ana, nextCursor);
  expect(items[0]).toMatchObject({ kind: 'templateVersion', record: { version: 1, fields: template.fields } });
});

test('a reassigned task is a removal for its former assignee', async ({ shop, ana }) => {
  const task = await shop.createTask(ana);
  const { nextCursor } = await pullPage(ana);
  await shop.manager.patch(`/tasks/${task.id}`, { assigneeId: shop.manager.id });
  expect(listTaskChanges(await pullPage(ana, nextCursor))).toEqual([{ kind: 'task', id: task.id, record: null }]);
});

test('a role change gives a fresh snapshot', async ({ shop, ana }) => {
  const { nextCursor } = await pullPage(ana);
  await shop.manager.patch(`/members/${ana.id}`, { roles: ['creator'] });
  expect((await pullPage(ana, nextCursor)).fromCursor).toBeNull();
});

test('a reader that polls during concurrent writes misses none', async ({ shop, ana }) => {
  let cursor = (await pullPage(ana)).nextCursor;
  const seenIds = new Set();
  const pullOnce = async () => {
    const page = await pullPage(ana, cursor);
    for (const { id } of listTaskChanges(page)) seenIds.add(id);
    cursor = page.nextCursor;
  };

  let isWriting = true;
  const writes = Promise.all(Array.from({ length: 60 }, () => shop.createTask(ana))).finally(() => (isWriting = false));
  while (isWriting) await pullOnce();
  await pullOnce();

  expect(seenIds).toEqual(new Set((await writes).map(({ id }) => id)));
});

test('a pull confirms only the caller’s own committed writes', async ({ shop, ana }) => {
  const task = await shop.createTask(ana);
  const [ownKey, managerKey, unusedKey] = [randomUUID(), randomUUID(), randomUUID()];
  await ana.post(`/tasks/${task.id}/start`, {}, { 'idempotency-key': ownKey });
  await shop.manager.post(`/tasks/${task.id}/cancel`, {}, { 'idempotency-key': managerKey });

  const { body } = await ana.get(`/changes?idempotencyKeys=${ownKey},${managerKey},${unusedKey}`);
  expect(body.confirmedKeys).toEqual([ownKey]);
});

test('the feed pushes a new task', async ({ server, shop, ana }) => {
  const feed = await openFeed(server.url, ana);
  const task = await shop.createTask(ana);
  expect((await feed.waitForChange(task.id)).record).toEqual(task);
});

test('the feed refuses an invalid token', async ({ server, ana }) => {
  const feed = await openFeed(server.url, { ...ana, token: 'invalid' });
  expect(await feed.closeCode).toBe(4401);
});

test('deactivation closes an open feed', async ({ server, shop, ana }) => {
  const feed = await openFeed(server.url, ana);
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  expect(await feed.closeCode).toBe(4403);
});

test('each of a member’s sockets receives every change', async ({ server, shop, ana }) => {
  const feeds = await Promise.all([1, 2, 3].map(() => openFeed(server.url, ana)));
  const tasks = await Promise.all(Array.from({ length: 10 }, () => shop.createTask(ana)));
  for (const feed of feeds) {
    for (const task of tasks) expect((await feed.waitForChange(task.id)).record).toEqual(task);
  }
});

test('a signed-out socket does not receive the page that it shares with another', async ({ server, shop, ana }) => {
  const otherDevice = await createAccount(server, ana.email);
  const feed = await openFeed(server.url, ana);
  const signedOutFeed = await openFeed(server.url, { orgId: shop.id, token: otherDevice.token });
  await deleteSession(server.services, otherDevice.token);

  const task = await shop.createTask(ana);
  await feed.waitForChange(task.id);
  expect(await signedOutFeed.closeCode).toBe(4401);
  expect(JSON.stringify(signedOutFeed.frames)).not.toContain(task.id);
});

test('after a role change the feed asks for a pull and pushes no page', async ({ server, shop, ana }) => {
  const feed = await openFeed(server.url, ana);
  const nextFrame = once(feed.socket, 'message');
  await shop.manager.patch(`/members/${ana.id}`, { roles: ['creator'] });
  await nextFrame;
  expect(feed.frames[1]).toEqual({ type: 'pull' });
});

test('a backlog of several pages is delivered in full', async ({ shop, ana }) => {
  let page = await pullPage(ana);
  const rows = Array.from({ length: 650 }, (_, index) => ({
    row: index + 2,
    cells: [`Task ${index}`, ana.email, '2999-01-01'],
  }));
  const mapping = { columns: { title: 'Task', assignee: 'Staff', dueDate: 'Due' } };
  await requireSuccess(
    shop.manager.post('/imports', { fileName: 'tasks.csv', headers: ['Task', 'Staff', 'Due'], rows, mapping }),
  );

  const taskCounts = [];
  do {
    page = await pullPage(ana, page.nextCursor);
    taskCounts.push(listTaskChanges(page).length);
  } while (page.hasMore);
  expect(taskCounts).toEqual([500, 150]);
});
