import { addMilliseconds, DAY_MS, HOUR_MS } from '@trm/domain/durations';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { sendRemindersJob } from './jobs';

function runJobBeforeDue(server, { dueAt }, hoursBeforeDue) {
  server.clock.setNow(addMilliseconds(dueAt, -hoursBeforeDue * HOUR_MS));
  return sendRemindersJob.run(server.services);
}

async function listReminders(member) {
  return (await member.get('/notifications')).body.items.filter(({ data }) => data.kind === 'task_due');
}

test('the reminder is queued 24 hours before the due time and no earlier', async ({ server, shop, ana }) => {
  const task = await shop.createTask(ana);

  await runJobBeforeDue(server, task, 25);
  expect(await listReminders(ana)).toEqual([]);

  await runJobBeforeDue(server, task, 24);
  expect(await listReminders(ana)).toMatchObject([{ body: task.title, data: { taskId: task.id, dueAt: task.dueAt } }]);
});

test('overlapping and later runs queue one reminder', async ({ server, shop, ana }) => {
  const task = await shop.createTask(ana);

  await Promise.all([runJobBeforeDue(server, task, 23), runJobBeforeDue(server, task, 23)]);
  await runJobBeforeDue(server, task, 22);

  expect(await listReminders(ana)).toHaveLength(1);
});

test('a task submitted early reminds nobody', async ({ server, shop, ana }) => {
  const task = await shop.createTask(ana);
  await ana.post(`/tasks/${task.id}/submit`, { values: {} });

  await runJobBeforeDue(server, task, 23);

  expect([...(await listReminders(ana)), ...(await listReminders(shop.manager))]).toEqual([]);
});

test('a reassigned task reminds only its new assignee', async ({ server, shop, ana }) => {
  const ben = await shop.addMember('Ben');
  const task = await shop.createTask(ana);
  await shop.manager.patch(`/tasks/${task.id}`, { assigneeId: ben.id });

  await runJobBeforeDue(server, task, 23);

  expect(await listReminders(ana)).toEqual([]);
  expect(await listReminders(ben)).toHaveLength(1);
});

test('a task assigned with less than 24 hours to go reminds nobody', async ({ server, shop, ana }) => {
  const task = await shop.createTask(ana, { dueAt: addMilliseconds(server.clock.getNow(), 23 * HOUR_MS) });

  await runJobBeforeDue(server, task, 22);

  expect(await listReminders(ana)).toEqual([]);
});

test('a task postponed after its reminder gets one for the new due time', async ({ server, shop, ana }) => {
  const task = await shop.createTask(ana);
  await runJobBeforeDue(server, task, 23);
  const dueAt = addMilliseconds(task.dueAt, 2 * DAY_MS);
  await shop.manager.patch(`/tasks/${task.id}`, { dueAt });

  await runJobBeforeDue(server, { dueAt }, 23);

  expect((await listReminders(ana)).map(({ data }) => data.dueAt)).toEqual([dueAt, task.dueAt]);
});

test('a task that became overdue during downtime gets no reminder', async ({ server, shop, ana }) => {
  await runJobBeforeDue(server, await shop.createTask(ana), -1);

  expect(await listReminders(ana)).toEqual([]);
});
