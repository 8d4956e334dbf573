import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import {
  buildScheduleBody,
  createSchedule,
  listScheduledTasks,
  runSchedulesAt,
  SCHEDULE_TEST_START,
} from '../../test/schedules';
import { createShop } from '../../test/shop';

const test = serverTest.extend({
  schedule: async ({ server, shop, ana }, use) => {
    server.clock.setNow(SCHEDULE_TEST_START);
    await use(await createSchedule(shop.manager, { assigneeId: ana.id, priority: 'high' }, { dueOffsetMinutes: 90 }));
  },
});

test('a created schedule is listed as it was returned', async ({ shop, schedule }) => {
  expect(schedule).toMatchObject({ paused: false, lastRunAt: null, nextRunAt: '2026-03-02T09:00:00.000Z' });
  expect((await shop.manager.get('/schedules')).body.items).toEqual([schedule]);
});

test.for([
  { field: 'weekdays', overrides: { frequency: 'weekly' } },
  { field: 'weekdays.0', overrides: { frequency: 'weekly', weekdays: [0] } },
  { field: 'monthDay', overrides: { frequency: 'monthly' } },
  { field: 'monthDay', overrides: { frequency: 'monthly', monthDay: 29 } },
  { field: 'time', overrides: { time: '24:00' } },
  { field: 'timezone', overrides: { timezone: 'Mars/Olympus' } },
  { field: 'timezone', overrides: { timezone: 'BST' } },
  { field: 'endDate', overrides: { endDate: '2025-12-31' } },
  { field: 'dueOffsetMinutes', overrides: { dueOffsetMinutes: 0 } },
  { field: 'taskDraft.assigneeId', overrides: { taskDraft: { title: 'Sweep' } } },
])('creation refuses $overrides by the field $field', async ({ field, overrides }, { shop }) => {
  const input = buildScheduleBody({ assigneeId: shop.manager.id }, overrides);
  const { body } = await shop.manager.post('/schedules', input);
  expect(body).toMatchObject({ status: 422, errors: { [field]: expect.any(String) } });
});

test('ids of another organisation are refused on creation and edit', async ({ server, shop, ana, schedule }) => {
  const otherShop = await createShop(server);
  const taskDrafts = [
    { assigneeId: otherShop.manager.id },
    { audience: { type: 'members', memberIds: [ana.id, otherShop.manager.id] } },
    { assigneeId: ana.id, templateId: (await otherShop.createTemplate()).id },
  ];
  for (const taskDraft of taskDrafts) {
    expect((await shop.manager.post('/schedules', buildScheduleBody(taskDraft))).status).toBe(422);
    expect((await shop.manager.patch(`/schedules/${schedule.id}`, { taskDraft })).status).toBe(422);
  }
});

test('an edit keeps every field that it omits', async ({ shop, schedule }) => {
  const { body } = await shop.manager.patch(`/schedules/${schedule.id}`, { taskDraft: { title: 'Sweep' } });
  expect(body).toEqual({ ...schedule, taskDraft: { ...schedule.taskDraft, title: 'Sweep' } });
});

test('an edit is validated together with the stored fields', async ({ shop, schedule }) => {
  const { body } = await shop.manager.patch(`/schedules/${schedule.id}`, { frequency: 'weekly' });
  expect(body.errors).toEqual({ weekdays: 'Choose at least one day' });
});

test('an assignee cannot create a schedule', async ({ ana }) => {
  expect((await ana.post('/schedules', buildScheduleBody({ assigneeId: ana.id }))).status).toBe(403);
});

test('another creator can neither see nor change a schedule', async ({ shop, schedule }) => {
  const creator = await shop.addMember('Priya', ['creator']);
  const path = `/schedules/${schedule.id}`;
  const responses = [
    await creator.get(path),
    await creator.patch(path, { paused: true }),
    await creator.delete(path),
    await creator.post('/schedules/preview', { ...schedule, scheduleId: schedule.id }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await creator.get('/schedules')).body.items).toEqual([]);
});

test('a deleted schedule keeps its tasks and creates no more', async ({ server, shop, schedule }) => {
  await runSchedulesAt(server, '2026-03-02T09:00:00Z');
  await shop.manager.delete(`/schedules/${schedule.id}`);
  await runSchedulesAt(server, '2026-03-03T09:00:00Z');
  expect(await listScheduledTasks(shop.manager, schedule)).toHaveLength(1);
});

test('the preview of an edit starts with the run that saving it gives', async ({ server, shop, schedule }) => {
  await runSchedulesAt(server, '2026-03-02T09:00:00Z');
  const preview = await shop.manager.post('/schedules/preview', {
    ...schedule,
    time: '15:00',
    scheduleId: schedule.id,
  });
  const edit = await shop.manager.patch(`/schedules/${schedule.id}`, { time: '15:00' });
  expect([preview.body.runs[0], edit.body.nextRunAt]).toEqual(Array(2).fill('2026-03-03T15:00:00.000Z'));
});
