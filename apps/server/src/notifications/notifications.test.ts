import { expect } from 'vitest';
import { test } from '../../test/fixtures';

const listNotifications = async (member) => (await member.get('/notifications')).body.items;

test('assignment, submission and return each notify the other party, newest first', async ({ shop, ana }) => {
  const task = await shop.createTask(ana);
  await ana.post(`/tasks/${task.id}/submit`, { values: {} });
  await shop.manager.post(`/tasks/${task.id}/return`, { attempt: 1, comment: 'Photo missing' });

  expect(await listNotifications(ana)).toMatchObject([
    { body: 'Count oat milk: Photo missing', data: { kind: 'task_returned', taskId: task.id } },
    { title: 'New task from Maria', data: { kind: 'task_assigned', taskId: task.id } },
  ]);
  expect(await listNotifications(shop.manager)).toMatchObject([{ data: { kind: 'task_submitted' } }]);
});

test('the list pages by cursor', async ({ shop, ana }) => {
  for (const title of ['First', 'Second', 'Third']) await shop.createTask(ana, { title });

  const { nextCursor } = (await ana.get('/notifications?limit=2')).body;

  const { body } = await ana.get(`/notifications?limit=2&cursor=${nextCursor}`);
  expect(body).toMatchObject({ items: [{ body: 'First' }], nextCursor: null });
});

test('a read mark reaches the member’s other devices', async ({ shop, ana }) => {
  await shop.createTask(ana);
  const [{ id }] = await listNotifications(ana);
  const { nextCursor } = (await ana.get('/changes')).body;

  await ana.post('/notifications/read', { ids: [id] });

  const { items } = (await ana.get(`/changes?cursor=${nextCursor}`)).body;
  expect(items).toMatchObject([{ kind: 'notification', id, record: { readAt: expect.any(String) } }]);
});

test('a member cannot mark another member’s notification as read', async ({ shop, ana }) => {
  await shop.createTask(ana);
  const [{ id }] = await listNotifications(ana);

  expect((await shop.manager.post('/notifications/read', { ids: [id] })).body).toEqual({ ids: [] });
  expect(await listNotifications(ana)).toMatchObject([{ readAt: null }]);
});

test('changing one toggle keeps the others', async ({ ana }) => {
  await ana.patch('/notifications/preferences', { email: false });
  await ana.patch('/notifications/preferences', { task_due: false });

  expect((await ana.get('/notifications/preferences')).body).toEqual({ email: false, task_due: false });
});

test('an unknown toggle is refused', async ({ ana }) => {
  expect((await ana.patch('/notifications/preferences', { sms: true })).status).toBe(422);
});
