import { addMilliseconds, MINUTE_MS } from '@trm/domain/durations';
import { createScheduleSchema, LAST_MONTH_DAY, type Schedule } from '@trm/domain/schedules/schemas';
import type { TaskActionInput } from '@trm/domain/tasks/schemas';
import { createSchedule, updateSchedule } from '@trm/server/schedules/commands';
import { runDueSchedules } from '@trm/server/schedules/due-schedules';
import { selectSites } from '@trm/server/sites/queries';
import { performTaskAction } from '@trm/server/tasks/commands';
import { selectVisibleTasks } from '@trm/server/tasks/queries';
import { findKey } from 'es-toolkit';
import type { z } from 'zod';
import { getRelativeInstant, writeAs, writeHistory, type Demo } from './demo';

interface DemoSchedule extends Omit<z.input<typeof createScheduleSchema>, 'timezone' | 'startDate'> {
  /** The answers to its past runs. */
  submission?: TaskActionInput<'submit'>;
}

const AGE_HOURS = 8 * 24;
const SUBMISSION_DELAY_MS = 40 * MINUTE_MS;

function listDemoSchedules({ memberIds, templates }: Demo, siteIds: string[]): DemoSchedule[] {
  return [
    {
      taskDraft: {
        title: 'Opening checks',
        description: 'Finish these before unlocking the front door.',
        audience: { type: 'site_leads', siteIds },
        templateId: templates.openingChecks.id,
        autoAccept: true,
      },
      frequency: 'daily',
      time: '07:00',
      dueOffsetMinutes: 120,
      submission: { values: { exits: true, float: 150, equipment: ['Lights', 'Card reader', 'Receipt printer'] } },
    },
    {
      taskDraft: {
        title: 'Count carrier bags',
        assigneeId: memberIds.ben,
        templateId: templates.stockCount.id,
        autoAccept: true,
      },
      frequency: 'weekly',
      weekdays: [1, 4],
      time: '09:00',
      submission: { values: { shelf: 120, stockroom: 500, condition: 'Good' } },
    },
    {
      taskDraft: { title: 'Reconcile the petty cash box', assigneeId: memberIds.priya, priority: 'high' },
      frequency: 'monthly',
      monthDay: LAST_MONTH_DAY,
      time: '16:00',
    },
    {
      taskDraft: { title: 'Water the pavement planters', description: 'Summer only.', assigneeId: memberIds.hana },
      frequency: 'daily',
      time: '08:00',
      paused: true,
    },
  ];
}

/** Makes each past run at its own time, and submits its tasks. */
async function seedPastRuns(
  demo: Demo,
  { id, nextRunAt }: Schedule,
  submission: TaskActionInput<'submit'>,
): Promise<void> {
  if (nextRunAt === null || nextRunAt >= getRelativeInstant(-1)) return;
  const { advancedSchedule, tasks } = await writeHistory(demo, 'maria', nextRunAt, async (write) => ({
    // An update makes the run that is due.
    advancedSchedule: await updateSchedule(write, id, {}),
    tasks: await selectVisibleTasks(write)
      .select(['id', 'assigneeId'])
      .where('scheduleId', '=', id)
      .where('status', '=', 'open')
      .execute(),
  }));
  for (const task of tasks) {
    const person = findKey(demo.memberIds, (memberId) => memberId === task.assigneeId);
    if (!person) continue;
    await writeHistory(demo, person, addMilliseconds(nextRunAt, SUBMISSION_DELAY_MS), (write) =>
      performTaskAction(write, task.id, { ...submission, type: 'submit' }),
    );
  }
  await seedPastRuns(demo, advancedSchedule, submission);
}

/** Creates the schedules in the past, so that the daily and weekly ones have runs to show. */
export async function seedSchedules(demo: Demo): Promise<void> {
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  const createdAt = getRelativeInstant(-AGE_HOURS);
  const [startDate] = createdAt.split('T');
  const siteIds = (await selectSites(demo.services.db, demo.orgId).execute()).map(({ id }) => id);

  for (const { submission, ...settings } of listDemoSchedules(demo, siteIds)) {
    const input = createScheduleSchema.parse({ ...settings, timezone, startDate });
    const schedule = await writeAs(demo, 'maria', createdAt, (write) => createSchedule(write, input));
    if (submission) await seedPastRuns(demo, schedule, submission);
  }
  await runDueSchedules(demo.services);
}
