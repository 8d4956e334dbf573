import { ConflictError, ValidationError } from '@trm/domain/errors';
import { assertRowCount } from '@trm/domain/imports/data-rows';
import { RowError } from '@trm/domain/imports/row-error';
import type { CreateImportInput, ImportBatch, ImportPlan, SourceRow } from '@trm/domain/imports/schemas';
import { FINISHED_STATUSES } from '@trm/domain/tasks/status';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { MemberWrite } from '../db/write';
import { performTaskActions } from '../tasks/commands';
import { insertChunks, takePendingRows } from './chunks';
import { computeFingerprint } from './duplicates';
import { lockMapping } from './mappings';
import { planRows, previewImport } from './preview';
import { getBatch, getStoredBatch } from './queries';
import { insertOutcomes, loadBatchRows } from './rows';

class ImportIdReusedError extends ConflictError {
  constructor() {
    super('import-id-reused', 'This import was started with other rows or another mapping. Start a new import.');
  }
}

/** Inserts the batch unless it exists. Returns the cells that it already holds, by row number. */
async function openBatch(write: MemberWrite, id: string, input: CreateImportInput): Promise<Map<number, string[]>> {
  const { db, orgId, actor, now } = write;
  const { fileName, mappingId, headers, mapping } = input;
  if (mappingId !== null && !(await lockMapping(write, mappingId))) {
    throw new ValidationError({ mappingId: 'This saved mapping no longer exists' });
  }

  const fingerprint = computeFingerprint([headers, mapping]);
  await db
    .insertInto('importBatches')
    .values({
      orgId,
      id,
      creatorId: actor.id,
      fileName,
      mappingId,
      headers: JSON.stringify(headers),
      fingerprint,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await getStoredBatch(write, id)).fingerprint !== fingerprint) throw new ImportIdReusedError();

  const storedRows = await loadBatchRows(write, id);
  return new Map(storedRows.map(({ row, cells }) => [row, cells]));
}

/** Stores those of `rows` that `plan` does not skip, and returns their count. */
function insertPlannedRows(write: MemberWrite, batchId: string, rows: readonly SourceRow[], plan: ImportPlan): number {
  const cellsByRow = new Map(rows.map(({ row, cells }) => [row, cells]));
  const pendingRows = plan.tasks.flatMap((plannedTask) => {
    const cells = cellsByRow.get(plannedTask.row);
    return cells ? { row: plannedTask.row, cells, plannedTask } : [];
  });
  const errorOutcomes = plan.errorRows.flatMap(({ row, code, reason }) => {
    const cells = cellsByRow.get(row);
    return cells ? { row, cells, result: new RowError(code, reason) } : [];
  });
  insertChunks(write, batchId, pendingRows);
  insertOutcomes(write, batchId, errorOutcomes);
  return pendingRows.length + errorOutcomes.length;
}

/** Stores the batch and the plan of each row that it does not hold yet. After this, generation needs no file. */
export async function storeBatch(write: MemberWrite, batchId: string, input: CreateImportInput): Promise<string> {
  const storedCellsByRow = await openBatch(write, batchId, input);
  if (input.rows.some(({ row, cells }) => !isEqual(storedCellsByRow.get(row) ?? cells, cells))) {
    throw new ImportIdReusedError();
  }

  const plan = await (input.skipDuplicates ? previewImport(write, input) : planRows(write, input));
  if ('question' in plan) {
    const message = `Say whether ${plan.sample} has the day or the month first`;
    throw new ValidationError({ 'mapping.dateOrder': message }, plan.question);
  }
  const newRows = input.rows.filter(({ row }) => !storedCellsByRow.has(row));
  const rowCount = storedCellsByRow.size + insertPlannedRows(write, batchId, newRows, plan);
  if (rowCount === 0) throw new ValidationError({ rows: 'There are no rows to import' }, 'no-rows');
  assertRowCount(rowCount);
  return batchId;
}

/** Cancels the batch's unfinished tasks, and the rows that have not been generated yet. */
export async function cancelBatch(write: MemberWrite, batchId: string): Promise<ImportBatch> {
  const { id } = await getStoredBatch(write, batchId);
  const result = new RowError('cancelled', 'The import was cancelled before this row.');
  const outcomes = (await takePendingRows(write, id)).map(({ row, cells }) => ({ row, cells, result }));
  insertOutcomes(write, id, outcomes);
  const isFinished = isAnyOf('tasks.status', FINISHED_STATUSES);
  await performTaskActions(write, sql`tasks.batch_id = ${id} and not (${isFinished})`, { type: 'cancel' });
  return getBatch(write, id);
}
