import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@trm/domain/durations';
import { createTaskGroupSchema } from '@trm/domain/groups/schemas';
import { createTaskGroup } from '@trm/server/groups/commands';
import { createSite } from '@trm/server/sites/commands';
import { performTaskAction } from '@trm/server/tasks/commands';
import { selectVisibleTasks } from '@trm/server/tasks/queries';
import { DEMO_ROUTINES, DEMO_SITES, type DemoRoutine } from './chain-data';
import { getRelativeInstant, writeAs, writeHistory, type Demo } from './demo';

/** Newer work is left unreviewed, and may be left undone, so that the manager has something to act on. */
const SETTLED_AFTER_DAYS = 3;

function getPastInstant(daysAgo: number, hour: number): string {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  return new Date(date.setHours(hour, 0, 0, 0)).toISOString();
}

async function seedSites(demo: Demo): Promise<string[]> {
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  const siteIds: string[] = [];
  for (const { name, code, lead, staff } of DEMO_SITES) {
    const input = {
      name,
      code,
      timezone,
      leadId: demo.memberIds[lead],
      memberIds: staff.map((person) => demo.memberIds[person]),
    };
    const site = await writeAs(demo, 'maria', getRelativeInstant(-24 * 29), (write) => createSite(write, input));
    siteIds.push(site.id);
  }
  return siteIds;
}

async function seedRun(demo: Demo, siteIds: string[], routine: DemoRoutine, daysAgo: number): Promise<void> {
  const dueAt = getPastInstant(daysAgo, routine.dueHour);
  const input = createTaskGroupSchema.parse({
    title: routine.title,
    autoAccept: routine.autoAccept,
    templateId: routine.template && demo.templates[routine.template].id,
    audience: { type: routine.audienceType, siteIds },
    dueAt,
  });
  const copies = await writeHistory(demo, 'maria', addMilliseconds(dueAt, -3 * HOUR_MS), async (write) => {
    const group = await createTaskGroup(write, input);
    return selectVisibleTasks(write).select(['id', 'assigneeId']).where('groupId', '=', group.id).execute();
  });

  const isSettled = daysAgo > SETTLED_AFTER_DAYS;
  for (const [siteIndex, { lead, staff, lateEveryDays }] of DEMO_SITES.entries()) {
    const isLate = daysAgo % lateEveryDays === 0;
    const variation = daysAgo * DEMO_SITES.length + siteIndex;
    const submittedAt = addMilliseconds(dueAt, (isLate ? 1 : -1) * (10 + ((variation * 7) % 50)) * MINUTE_MS);
    for (const person of [lead, ...staff]) {
      const copy = copies.find(({ assigneeId }) => assigneeId === demo.memberIds[person]);
      if (!copy || (isLate && !isSettled)) continue;
      const { status } = await writeHistory(demo, person, submittedAt, (write) =>
        performTaskAction(write, copy.id, { ...routine.buildSubmission(variation), type: 'submit' }),
      );
      if (status === 'accepted' || !isSettled) continue;
      await writeHistory(demo, 'maria', addMilliseconds(dueAt, 2 * HOUR_MS), (write) =>
        performTaskAction(write, copy.id, { type: 'accept', attempt: 1 }),
      );
    }
  }
}

/** Adds the sites and four weeks of their routine work. */
export async function seedChain(demo: Demo): Promise<void> {
  const siteIds = await seedSites(demo);
  for (const routine of DEMO_ROUTINES) {
    for (const daysAgo of routine.runsDaysAgo) await seedRun(demo, siteIds, routine, daysAgo);
  }
}
