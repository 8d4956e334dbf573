import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { createSchedule, listScheduledTasks, runSchedulesAt, SCHEDULE_TEST_START } from '../../test/schedules';
import { insertRows } from '../db/bulk';
import { startServer } from '../server';
import { runDueSchedules } from './due-schedules';
import { sweepSchedules } from './jobs';

const test = serverTest.extend({
  schedule: async ({ server, shop, ana }, use) => {
    server.clock.setNow(SCHEDULE_TEST_START);
    await use(await createSchedule(shop.manager, { assigneeId: ana.id }));
    await server.services.db.deleteFrom('schedules').execute();
  },
});

async function listDueTimes(member, schedule) {
  return (await listScheduledTasks(member, schedule)).map(({ dueAt }) => dueAt.slice(0, 16));
}

async function copySchedule({ db }, schedule, copyCount, overrides = {}) {
  const row = await db.selectFrom('schedules').selectAll().where('id', '=', schedule.id).executeTakeFirstOrThrow();
  const copies = range(copyCount).map(() => ({ ...row, id: randomUUID(), ...overrides }));
  await insertRows(db, 'schedules', copies);
  return copies;
}

async function countTasks({ db }, orgId) {
  return (await db.selectFrom('tasks').select('id').where('orgId', '=', orgId).execute()).length;
}

async function countJobs({ db }, runAt) {
  const query = sql`select id from graphile_worker.jobs where task_identifier = 'run-schedules' and run_at = ${runAt}`;
  return (await query.execute(db)).rows.length;
}

test('no task is created before the first run, even with a past start date', async ({ server, ana, schedule }) => {
  await runSchedulesAt(server, '2026-03-02T08:55:00Z');
  expect(await listScheduledTasks(ana, schedule)).toEqual([]);
});

test('a run creates one task, due a day after the run time', async ({ server, shop, ana, schedule }) => {
  await runSchedulesAt(server, '2026-03-02T09:04:00Z');
  expect(await listScheduledTasks(ana, schedule)).toMatchObject([
    { title: 'Check the fridges', creatorId: shop.manager.id, dueAt: '2026-03-03T09:00:00.000Z', groupId: null },
  ]);
});

test('a run notifies the assignee', async ({ server, ana, schedule }) => {
  await runSchedulesAt(server, schedule.nextRunAt);
  const notifications = (await ana.get('/changes')).body.items.filter(({ kind }) => kind === 'notification');
  expect(notifications).toMatchObject([{ record: { title: 'New task from Maria' } }]);
});

test('three days of downtime give one task, and the schedule continues', async ({ server, shop, ana, schedule }) => {
  await runSchedulesAt(server, '2026-03-04T15:00:00Z');
  expect((await shop.manager.get(`/schedules/${schedule.id}`)).body).toMatchObject({
    lastRunAt: '2026-03-04T09:00:00.000Z',
    nextRunAt: '2026-03-05T09:00:00.000Z',
  });
  await runSchedulesAt(server, '2026-03-05T09:00:00Z');
  expect(await listDueTimes(ana, schedule)).toEqual(['2026-03-05T09:00', '2026-03-06T09:00']);
});

test('a catch-up task is not created overdue', async ({ server, shop, ana, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { dueOffsetMinutes: 120 });
  await runSchedulesAt(server, '2026-03-02T15:00:00Z');
  const [{ createdAt, dueAt }] = await listScheduledTasks(ana, schedule);
  expect(Date.parse(dueAt) - Date.parse(createdAt)).toBe(120 * 60_000);
});

test('a schedule stops after its end date', async ({ server, shop, ana, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { endDate: '2026-03-02' });
  await runSchedulesAt(server, '2026-03-02T09:00:00Z');
  await runSchedulesAt(server, '2026-03-03T09:00:00Z');
  expect(await listDueTimes(ana, schedule)).toEqual(['2026-03-03T09:00']);
  expect((await shop.manager.get(`/schedules/${schedule.id}`)).body.nextRunAt).toBeNull();
});

test('overlapping jobs on two servers create one task without an error', async ({ server, ana, schedule }) => {
  const secondServer = await startServer(server.services);
  const logger = { error: vi.fn() };
  server.clock.setNow(schedule.nextRunAt);
  const servers = [server, server, secondServer, secondServer];
  await Promise.all(servers.map(({ services }) => runDueSchedules({ ...services, logger })));
  await secondServer.stop();

  expect(await listScheduledTasks(ana, schedule)).toHaveLength(1);
  expect(logger.error).not.toHaveBeenCalled();
});

test('a failing schedule is logged and does not block its batch', async ({ server, shop, schedule }) => {
  await copySchedule(server.services, schedule, 9);
  const [brokenSchedule] = await copySchedule(server.services, schedule, 1, { timezone: 'Mars/Olympus' });
  const logger = { error: vi.fn() };
  await runDueSchedules({ ...server.services, logger, clock: { getNow: () => schedule.nextRunAt } });

  expect(await countTasks(server.services, shop.id)).toBe(10);
  expect(logger.error.mock.calls).toMatchObject([[{ scheduleId: brokenSchedule.id }, 'Schedule run failed']]);
});

test('more tasks than fit one transaction are all created', async ({ server, shop, ana, schedule }) => {
  const memberIds = [shop.manager.id, ana.id, (await shop.addMember('Ben')).id];
  const taskDraft = { ...schedule.taskDraft, assigneeId: null, audience: { type: 'members', memberIds } };
  await copySchedule(server.services, schedule, 210, { taskDraft });
  await runSchedulesAt(server, schedule.nextRunAt);
  expect(await countTasks(server.services, shop.id)).toBe(1 + 210 * 3);
});

test('a run pins the newest version of an archived template', async ({ server, shop, ana, schedule }) => {
  const { id: templateId, name, fields } = await shop.createTemplate();
  await shop.manager.patch(`/schedules/${schedule.id}`, { taskDraft: { templateId } });
  await shop.manager.put(`/templates/${templateId}`, { name: `${name} 2`, fields });
  expect((await shop.manager.patch(`/templates/${templateId}`, { archived: true })).body.archived).toBe(true);

  await runSchedulesAt(server, schedule.nextRunAt);
  expect(await listScheduledTasks(ana, schedule)).toMatchObject([{ templateId, templateVersion: 2 }]);
});

test('resuming creates one task, for the latest missed run', async ({ server, shop, ana, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { paused: true });
  await runSchedulesAt(server, '2026-03-02T09:00:00Z');
  await runSchedulesAt(server, '2026-03-05T10:00:00Z');
  await shop.manager.patch(`/schedules/${schedule.id}`, { paused: false });
  expect(await listDueTimes(ana, schedule)).toEqual(['2026-03-06T09:00']);
});

test('resuming creates no task if no run was missed', async ({ server, shop, ana, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { paused: true });
  await shop.manager.patch(`/schedules/${schedule.id}`, { paused: false });
  await runSchedulesAt(server, '2026-03-02T08:00:00Z');
  expect(await listScheduledTasks(ana, schedule)).toEqual([]);
});

test.for([{ time: '15:00' }, { time: '08:00' }, { timezone: 'America/New_York' }])(
  'the edit %j does not repeat the run of that day',
  async (changes, { server, shop, ana, schedule }) => {
    await runSchedulesAt(server, '2026-03-02T09:00:00Z');
    const { body } = await shop.manager.patch(`/schedules/${schedule.id}`, changes);
    await runSchedulesAt(server, '2026-03-02T23:00:00Z');
    expect(body.nextRunAt).toMatch(/^2026-03-03/);
    expect(await listScheduledTasks(ana, schedule)).toHaveLength(1);
  },
);

test('adding a weekday that has passed creates no catch-up task', async ({ server, shop, ana, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { frequency: 'weekly', weekdays: [5] });
  server.clock.setNow('2026-03-04T12:00:00Z');
  await shop.manager.patch(`/schedules/${schedule.id}`, { weekdays: [2, 5] });
  await runDueSchedules(server.services);
  expect(await listScheduledTasks(ana, schedule)).toEqual([]);
});

// The queue follows the database's clock, so only a job in the real future stays there to be counted.
test('the sweep queues one job for the exact time of upcoming runs', async ({ server, shop, schedule }) => {
  await shop.manager.patch(`/schedules/${schedule.id}`, { startDate: '2999-01-01', time: '09:02' });
  await copySchedule(server.services, schedule, 2);
  await sweepSchedules({ ...server.services, clock: { getNow: () => '2999-01-01T09:00:00.000Z' } });
  expect(await countJobs(server.services, '2999-01-01T09:02:00Z')).toBe(1);
});
