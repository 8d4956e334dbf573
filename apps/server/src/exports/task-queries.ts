import type { ExportedTask, TaskExportLayout } from '@trm/domain/exports/task-columns';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { isAnyOf } from '../db/expressions';
import type { ReadContext } from '../db/selection';
import { selectLatestResponse } from '../results/queries';
import { matchesTaskFilter } from '../tasks/filters';
import { selectVisibleTasks } from '../tasks/queries';
import { loadExportLayout, loadExportSelection, selectName, type ExportContext } from './queries';

interface TaskExportPlan {
  /** Sorted by due time. */
  taskIds: string[];
  layout: TaskExportLayout;
}

export async function planTaskExport(context: ExportContext, filter: TaskFilter): Promise<TaskExportPlan> {
  const { db, actor, now } = context;
  const tasks = selectVisibleTasks(context)
    .select(['id', 'templateId', 'templateVersion'])
    .where(matchesTaskFilter(filter, now))
    .orderBy('dueAt')
    .orderBy('id');
  const { ids, pins } = await loadExportSelection(context, tasks);
  const site = await db.selectFrom('sites').select('id').where('orgId', '=', actor.orgId).limit(1).executeTakeFirst();
  return { taskIds: ids, layout: { ...(await loadExportLayout(context, pins)), hasSites: site !== undefined } };
}

export function loadExportedTasks(context: ReadContext, ids: readonly string[]): Promise<ExportedTask[]> {
  return selectVisibleTasks(context)
    .select(['id', 'title', 'status', 'dueAt', 'submittedAt', 'flagged', 'templateId', 'templateVersion'])
    .select([
      selectName(context, 'members', 'tasks.assigneeId').as('assigneeName'),
      selectName(context, 'sites', 'tasks.siteId').as('siteName'),
      selectLatestResponse('tasks').as('response'),
    ])
    .where(isAnyOf('tasks.id', ids))
    .execute();
}
