import { NotFoundError } from '@trm/domain/errors';
import { buildTaskColumns } from '@trm/domain/exports/task-columns';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import type { ReadContext } from '../db/selection';
import { findTemplate } from '../forms/queries';
import { listTasks } from '../tasks/queries';
import { buildRoundTripExport, findBatchSource } from './batches';
import { loadRecordPages, type ExportContext } from './queries';
import { buildExportTable, type ExportTable } from './table';
import { loadExportedTasks, planTaskExport } from './task-queries';

/** Returns the template's name, or else the latest task's title. Throws a 404 if the scope is unknown to the actor. */
async function requireScopeName(context: ReadContext, filter: TaskFilter): Promise<string> {
  if (filter.templateId) {
    const template = await findTemplate(context.db, context.actor.orgId, filter.templateId);
    if (!template) throw new NotFoundError('template');
    return template.name;
  }
  const scope = pick(filter, ['scheduleId', 'batchId', 'groupId']);
  const [latestTask] = (await listTasks(context, { ...scope, order: 'desc', limit: 1 })).items;
  if (latestTask) return latestTask.title;
  // A schedule has no task before its first run.
  if (filter.scheduleId) return '';
  throw new NotFoundError(filter.batchId ? 'import' : 'task');
}

export async function buildResultExport(context: ExportContext, filter: TaskFilter): Promise<ExportTable> {
  const batchSource = filter.batchId && (await findBatchSource(context, filter.batchId));
  if (batchSource) return buildRoundTripExport(context, batchSource, filter);

  const scopeName = await requireScopeName(context, filter);
  const { taskIds, layout } = await planTaskExport(context, filter);
  const pages = loadRecordPages(taskIds, (pageIds) => loadExportedTasks(context, pageIds));
  return buildExportTable(`Results ${scopeName}`, buildTaskColumns(layout), pages);
}
