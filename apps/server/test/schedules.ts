import { runDueSchedules } from '../src/schedules/due-schedules';
import { requireSuccess } from './http';
import type { TestServer } from './server';
import type { ShopMember } from './shop';

/** A Sunday evening. In the past, so that moving the clock on from it never expires a session. */
export const SCHEDULE_TEST_START = '2026-03-01T18:00:00.000Z';

/** Creates a daily 09:00 schedule in London, where 09:00 is 09:00 UTC until 29 March 2026. */
export function createSchedule(creator: ShopMember, taskDraft: object, overrides: object = {}) {
  return requireSuccess(creator.post('/schedules', buildScheduleBody(taskDraft, overrides)));
}

export function buildScheduleBody(taskDraft: object, overrides: object = {}) {
  return {
    taskDraft: { title: 'Check the fridges', ...taskDraft },
    frequency: 'daily',
    time: '09:00',
    timezone: 'Europe/London',
    startDate: '2026-01-01',
    ...overrides,
  };
}

export function runSchedulesAt(server: TestServer, instant: string) {
  server.clock.setNow(instant);
  return runDueSchedules(server.services);
}

export async function listScheduledTasks(member: ShopMember, schedule: { id: string }) {
  return (await requireSuccess(member.get(`/tasks?scheduleId=${schedule.id}`))).items;
}
