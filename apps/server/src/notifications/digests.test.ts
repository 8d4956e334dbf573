import { MINUTE_MS } from '@trm/domain/durations';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';
import { sendDigestsJob } from './jobs';

const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

async function listMailJobs(server) {
  const query = sql`select last_error from graphile_worker.jobs where task_identifier = 'send-mail'`;
  return (await query.execute(server.services.db)).rows;
}

function runJobAfter(server, minutes) {
  server.clock.advanceBy(minutes * MINUTE_MS);
  return sendDigestsJob.run(server.services);
}

/** Waits until every enqueued mail is delivered, then lists the digests that `member` has received. */
async function listDigests(server, member) {
  await vi.waitFor(async () => expect(await listMailJobs(server)).toEqual([]), WAIT_OPTIONS);
  return server.smtp.unreadMails.filter(({ to, text }) => to === member.email && text.includes('/open?'));
}

test('nothing is e-mailed before 15 minutes have passed', async ({ server, shop, ana }) => {
  await shop.createTask(ana);

  await runJobAfter(server, 14);

  expect(await listDigests(server, ana)).toEqual([]);
});

test('unread notifications go out in one digest, each with its link', async ({ server, shop, ana }) => {
  const tasks = [await shop.createTask(ana), await shop.createTask(ana, { title: 'Clean the fridge' })];

  await runJobAfter(server, 15);

  const digests = await listDigests(server, ana);
  expect(digests).toMatchObject([{ subject: 'North Shop: 2 unread notifications' }]);
  for (const { id, title } of tasks) {
    expect(digests[0].text).toContain(`${title}\nhttp://localhost/open?orgId=${shop.id}&taskId=${id}`);
  }
});

test('overlapping and later runs e-mail a notification once', async ({ server, shop, ana }) => {
  await shop.createTask(ana);

  await Promise.all([runJobAfter(server, 15), runJobAfter(server, 0)]);
  await runJobAfter(server, 15);

  expect(await listDigests(server, ana)).toMatchObject([{ subject: 'North Shop: New task from Maria' }]);
});

test('a long digest lists 20 notifications and links to the inbox', async ({ server, shop, ana }) => {
  await Promise.all(Array.from({ length: 22 }, () => shop.createTask(ana)));

  await runJobAfter(server, 15);

  const [{ text }] = await listDigests(server, ana);
  expect(text.match(/taskId=/g)).toHaveLength(20);
  expect(text).toContain('2 more in your inbox');
});

async function markAllRead(member) {
  const { items } = (await member.get('/notifications')).body;
  return member.post('/notifications/read', { ids: items.map(({ id }) => id) });
}

test.for([
  ['the notification was read', ({ ana }) => markAllRead(ana)],
  ['e-mail is turned off', ({ ana }) => ana.patch('/notifications/preferences', { email: false })],
  ['its kind is turned off', ({ ana }) => ana.patch('/notifications/preferences', { task_assigned: false })],
  ['the task was cancelled', ({ manager, task }) => manager.post(`/tasks/${task.id}/cancel`, {})],
  ['the member was deactivated', ({ manager, ana }) => manager.patch(`/members/${ana.id}`, { active: false })],
])('no digest is sent if %s', async ([, applyChange], { server, shop, ana }) => {
  await applyChange({ ana, manager: shop.manager, task: await shop.createTask(ana) });

  await runJobAfter(server, 15);

  expect(await listDigests(server, ana)).toEqual([]);
});

test('a digest that SMTP refuses is retried', async ({ server, shop, ana }) => {
  await shop.createTask(ana);
  expect(await listDigests(server, ana)).toEqual([]);
  server.smtp.setAvailable(false);
  await runJobAfter(server, 15);
  await vi.waitUntil(async () => (await listMailJobs(server)).some(({ lastError }) => lastError), WAIT_OPTIONS);

  server.smtp.setAvailable(true);

  expect(await listDigests(server, ana)).toHaveLength(1);
});
