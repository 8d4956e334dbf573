import { generateDueTasks } from '@trm/domain/schedules/generation';
import type { StoredSchedule } from '@trm/domain/schedules/planning';
import type { Roster } from '@trm/domain/schedules/status';
import type { Task } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import { v5 as createNameBasedId } from 'uuid';
import { updateRows } from '../db/bulk';
import { isAnyOf } from '../db/expressions';
import type { Write } from '../db/write';
import { queueTaskNotifications } from '../tasks/commands';
import { insertTasks } from '../tasks/persistence';

// An arbitrary constant. Changing it would change the ids that runs derive.
const RUN_ID_NAMESPACE = '6f1d3c0e-52b7-4c8a-9a41-d0e7b3f58c26';
/** Bounds a transaction's memory, and how long it keeps the event loop from the API. */
const TASK_COUNT_THRESHOLD = 500;

async function loadTemplateVersions(
  { db, orgId }: Write,
  schedules: readonly StoredSchedule[],
): Promise<Map<string, number>> {
  const templateIds = schedules.flatMap(({ taskDraft }) => taskDraft.templateId ?? []);
  if (templateIds.length === 0) return new Map();
  const templates = await db
    .selectFrom('templates')
    .select(['id', 'version'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', templateIds))
    .execute();
  return new Map(templates.map(({ id, version }) => [id, version]));
}

/**
 * Stores the due tasks of the locked `schedules` and advances them.
 * Stops after the schedule that reaches `TASK_COUNT_THRESHOLD`, and returns the ids of those that remain.
 */
export async function runSchedules(
  write: Write,
  schedules: readonly StoredSchedule[],
  roster: Roster,
): Promise<string[]> {
  const context = {
    ...roster,
    now: write.now,
    createId: write.createId,
    deriveId: (key: string) => createNameBasedId(key, RUN_ID_NAMESPACE),
    templateVersions: await loadTemplateVersions(write, schedules),
  };
  const tasks: Task[] = [];
  const advancedSchedules: StoredSchedule[] = [];
  for (const schedule of schedules) {
    const result = generateDueTasks(schedule, context);
    tasks.push(...result.tasks);
    advancedSchedules.push(result.schedule);
    if (tasks.length >= TASK_COUNT_THRESHOLD) break;
  }

  const rows = advancedSchedules.map((schedule) => pick(schedule, ['id', 'lastRunDates', 'lastRunAt', 'nextRunAt']));
  await updateRows(write.db, 'schedules', write.orgId, rows);
  insertTasks(write, tasks);
  const memberNames = new Map(roster.members.map(({ id, name }) => [id, name]));
  for (const task of tasks) {
    queueTaskNotifications(write, { previous: null, current: task }, memberNames.get(task.creatorId) ?? '');
  }
  return schedules.slice(advancedSchedules.length).map(({ id }) => id);
}
