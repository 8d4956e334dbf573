import { createScheduleSchema, LAST_MONTH_DAY } from '@trm/domain/schedules/schemas';
import { createSchedule } from '@trm/server/schedules/commands';
import { runDueSchedules } from '@trm/server/schedules/due-schedules';
import { selectSites } from '@trm/server/sites/queries';
import type { z } from 'zod';
import { getRelativeInstant, writeAs, type Demo } from './demo';

type DemoSchedule = Omit<z.input<typeof createScheduleSchema>, 'timezone' | 'startDate'>;

const AGE_HOURS = 8 * 24;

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
    },
    {
      taskDraft: { title: 'Count carrier bags', assigneeId: memberIds.ben, templateId: templates.stockCount.id },
      frequency: 'weekly',
      weekdays: [1, 4],
      time: '09:00',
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

/** Creates the schedules in the past, so that the daily and weekly ones each have a run to show. */
export async function seedSchedules(demo: Demo): Promise<void> {
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  const createdAt = getRelativeInstant(-AGE_HOURS);
  const [startDate] = createdAt.split('T');
  const siteIds = (await selectSites(demo.services.db, demo.orgId).execute()).map(({ id }) => id);

  for (const schedule of listDemoSchedules(demo, siteIds)) {
    const input = createScheduleSchema.parse({ ...schedule, timezone, startDate });
    await writeAs(demo, 'maria', createdAt, (write) => createSchedule(write, input));
  }
  await runDueSchedules(demo.services);
}
