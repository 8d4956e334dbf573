import { parse as parsePath } from 'node:path';
import { NotFoundError } from '@trm/domain/errors';
import {
  buildErrorRowColumns,
  buildRoundTripColumns,
  type BatchRow,
  type RoundTripRow,
} from '@trm/domain/exports/batch-columns';
import { hasPermission } from '@trm/domain/members/permissions';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { chunk, keyBy } from 'es-toolkit';
import type { ReadContext } from '../db/selection';
import { loadBatchRows } from '../imports/rows';
import { isVisibleBatch } from '../imports/visibility';
import type { ExportContext } from './queries';
import { buildExportTable, EXPORT_PAGE_SIZE, type ExportTable } from './table';
import { loadExportedTasks, planTaskExport } from './task-queries';

interface BatchSource {
  /** The imported file's name without its extension. */
  name: string;
  headers: string[];
  rows: BatchRow[];
}

/** Returns undefined unless the actor may see the batch's source rows. */
export async function findBatchSource(context: ReadContext, batchId: string): Promise<BatchSource | undefined> {
  const { db, actor } = context;
  if (!hasPermission(actor, 'reviewTasks')) return undefined;
  const batch = await db
    .selectFrom('importBatches')
    .select(['fileName', 'headers'])
    .where(isVisibleBatch(actor))
    .where('id', '=', batchId)
    .executeTakeFirst();
  if (!batch) return undefined;

  // Not paged: an import's size is limited, and a column's type depends on all of its cells.
  const rows = await loadBatchRows(context, batchId);
  return { name: parsePath(batch.fileName).name, headers: batch.headers, rows };
}

async function* loadRoundTripPages(context: ReadContext, rows: readonly BatchRow[]): AsyncGenerator<RoundTripRow[]> {
  for (const pageRows of chunk(rows, EXPORT_PAGE_SIZE)) {
    const taskIds = pageRows.flatMap(({ taskId }) => taskId ?? []);
    const tasksById = keyBy(await loadExportedTasks(context, taskIds), ({ id }) => id);
    yield pageRows.map((row) => ({ ...row, task: row.taskId ? tasksById[row.taskId] : undefined }));
  }
}

/** A row without a task is included unless `filter` has a condition besides `batchId`. */
export async function buildRoundTripExport(
  context: ExportContext,
  source: BatchSource,
  filter: TaskFilter,
): Promise<ExportTable> {
  const { taskIds, layout } = await planTaskExport(context, filter);
  const matchingIds = new Set(taskIds);
  const isWholeBatch = Object.keys(filter).every((name) => name === 'batchId');
  const rows = source.rows.filter(({ taskId }) => (taskId ? matchingIds.has(taskId) : isWholeBatch));
  const columns = buildRoundTripColumns(source, layout);
  return buildExportTable(`Results ${source.name}`, columns, loadRoundTripPages(context, rows));
}

export async function buildErrorRowExport(context: ReadContext, batchId: string): Promise<ExportTable> {
  const source = await findBatchSource(context, batchId);
  if (!source) throw new NotFoundError('import');
  const errorRows = source.rows.filter(({ errorReason }) => errorReason !== null);
  return buildExportTable(`Errors ${source.name}`, buildErrorRowColumns(source), chunk(errorRows, EXPORT_PAGE_SIZE));
}
