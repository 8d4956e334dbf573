import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createSchedule, listScheduledTasks, runSchedulesAt, SCHEDULE_TEST_START } from '../../test/schedules';

const LONDON_RUN = '2026-03-02T09:00:00.000Z';
const BOSTON_RUN = '2026-03-02T14:00:00.000Z';

async function createSiteWithLead(shop, name, timezone, memberIds = []) {
  const { id: leadId } = await shop.addMember(`${name} lead`);
  return requireSuccess(shop.manager.post('/sites', { name, code: name, timezone, leadId, memberIds }));
}

const test = serverTest.extend({
  creator: async ({ server, shop }, use) => {
    server.clock.setNow(SCHEDULE_TEST_START);
    await use(await shop.addMember('Priya', ['creator']));
  },
  london: async ({ shop, ana }, use) => use(await createSiteWithLead(shop, 'London', 'Europe/London', [ana.id])),
  boston: async ({ shop }, use) => use(await createSiteWithLead(shop, 'Boston', 'America/New_York')),
  siteSchedule: async ({ creator, london, boston }, use) =>
    use(await createSchedule(creator, { audience: { type: 'site_leads', siteIds: [london.id, boston.id] } })),
  schedule: async ({ creator, ana }, use) => use(await createSchedule(creator, { assigneeId: ana.id })),
});

async function listPausedScheduleIds(member) {
  const { items } = await requireSuccess(member.get('/changes'));
  return items.flatMap(({ record }) => (record.data?.kind === 'schedule_paused' ? record.data.scheduleId : []));
}

test('each site runs at its local time', async ({ server, creator, london, boston, siteSchedule }) => {
  await runSchedulesAt(server, LONDON_RUN);
  expect(await listScheduledTasks(creator, siteSchedule)).toHaveLength(1);
  await runSchedulesAt(server, BOSTON_RUN);
  expect(await listScheduledTasks(creator, siteSchedule)).toMatchObject([
    { siteId: london.id, assigneeId: london.leadId, dueAt: '2026-03-03T09:00:00.000Z' },
    { siteId: boston.id, assigneeId: boston.leadId, dueAt: '2026-03-03T14:00:00.000Z' },
  ]);
});

test('the tasks of one local date share a group across time zones', async ({ server, creator, siteSchedule }) => {
  for (const instant of [LONDON_RUN, BOSTON_RUN, '2026-03-03T09:00:00Z']) await runSchedulesAt(server, instant);
  const [londonTask, bostonTask, nextDayTask] = await listScheduledTasks(creator, siteSchedule);
  expect(bostonTask.groupId).toBe(londonTask.groupId);
  expect(nextDayTask.groupId).not.toBe(londonTask.groupId);
});

test('recipients are resolved at each run', async ({ server, shop, creator, london }) => {
  const schedule = await createSchedule(creator, { audience: { type: 'site_members', siteIds: [london.id] } });
  const ben = await shop.addMember('Ben');
  await shop.manager.patch(`/sites/${london.id}`, { memberIds: [ben.id] });
  await runSchedulesAt(server, LONDON_RUN);
  const assigneeIds = (await listScheduledTasks(creator, schedule)).map(({ assigneeId }) => assigneeId);
  expect(assigneeIds.sort()).toEqual([ben.id, london.leadId].sort());
});

test('a new zone and lead do not repeat a site’s run', async ({ server, shop, ana, creator, london, siteSchedule }) => {
  await runSchedulesAt(server, LONDON_RUN);
  await requireSuccess(shop.manager.patch(`/sites/${london.id}`, { timezone: 'America/New_York', leadId: ana.id }));
  await runSchedulesAt(server, BOSTON_RUN);
  const tasks = await listScheduledTasks(creator, siteSchedule);
  expect(tasks.filter(({ siteId }) => siteId === london.id)).toHaveLength(1);
});

test('moving a site to an earlier zone moves its next run', async ({ shop, creator, boston, siteSchedule }) => {
  await shop.manager.patch(`/sites/${boston.id}`, { timezone: 'Asia/Tokyo' });
  expect((await creator.get(`/schedules/${siteSchedule.id}`)).body.nextRunAt).toBe('2026-03-02T00:00:00.000Z');
});

test('changing from people to sites does not repeat a run', async ({ server, creator, boston, schedule }) => {
  await runSchedulesAt(server, LONDON_RUN);
  const taskDraft = { audience: { type: 'site_leads', siteIds: [boston.id] } };
  const { body } = await creator.patch(`/schedules/${schedule.id}`, { taskDraft });
  expect(body.nextRunAt).toBe('2026-03-03T14:00:00.000Z');
});

test('a scheduled task can be accepted on submission', async ({ server, creator, ana }) => {
  const schedule = await createSchedule(creator, { assigneeId: ana.id, autoAccept: true });
  await runSchedulesAt(server, LONDON_RUN);
  const [task] = await listScheduledTasks(ana, schedule);
  expect((await ana.post(`/tasks/${task.id}/submit`)).body.status).toBe('accepted');
});

test.for([{ active: false }, { roles: ['approver'] }])(
  'the change %j to the only assignee pauses the schedule and notifies its creator',
  async (changes, { shop, creator, ana, schedule }) => {
    await shop.manager.patch(`/members/${ana.id}`, changes);
    const { body } = await creator.get(`/schedules/${schedule.id}`);
    expect(body).toMatchObject({ paused: true, pauseReason: 'no-recipients' });
    expect(await listPausedScheduleIds(creator)).toEqual([schedule.id]);
  },
);

test('a schedule continues for its remaining recipients', async ({ server, shop, london, boston, siteSchedule }) => {
  await requireSuccess(shop.manager.patch(`/members/${london.leadId}`, { active: false }));
  await runSchedulesAt(server, BOSTON_RUN);
  expect(await listScheduledTasks(shop.manager, siteSchedule)).toMatchObject([{ siteId: boston.id }]);
});

test('a run that finds every site closed pauses the schedule', async ({ server, shop, creator, siteSchedule }) => {
  for (const id of siteSchedule.taskDraft.audience.siteIds) await shop.manager.patch(`/sites/${id}`, { closed: true });
  await runSchedulesAt(server, LONDON_RUN);
  expect(await listPausedScheduleIds(creator)).toEqual([siteSchedule.id]);
});

test('a schedule without recipients resumes only once reassigned', async ({ shop, creator, ana, schedule }) => {
  const path = `/schedules/${schedule.id}`;
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  expect((await creator.patch(path, { paused: false })).body).toMatchObject({ status: 409, code: 'no-recipients' });
  const { body } = await creator.patch(path, { paused: false, taskDraft: { assigneeId: shop.manager.id } });
  expect(body).toMatchObject({ paused: false, pauseReason: null });
});

test('deactivating the creator pauses the schedule and notifies admins', async ({ shop, creator, schedule }) => {
  const admin = await shop.addMember('Omar', ['admin']);
  await shop.manager.patch(`/members/${creator.id}`, { active: false });
  expect((await admin.get(`/schedules/${schedule.id}`)).body.pauseReason).toBe('creator-unavailable');
  expect(await listPausedScheduleIds(admin)).toEqual([schedule.id]);
});

test('an admin who resumes a deactivated creator’s schedule takes it over', async ({ shop, creator, schedule }) => {
  await shop.manager.patch(`/members/${creator.id}`, { active: false });
  const { body } = await shop.manager.patch(`/schedules/${schedule.id}`, { paused: false });
  expect(body).toMatchObject({ paused: false, creatorId: shop.manager.id });
});

test('an admin who deactivates the assignee of their own schedule is told that it paused', async ({ shop, ana }) => {
  const schedule = await createSchedule(shop.manager, { assigneeId: ana.id });
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  expect(await listPausedScheduleIds(shop.manager)).toEqual([schedule.id]);
});
