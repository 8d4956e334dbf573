import type { BatchRow } from '@trm/domain/exports/batch-columns';
import { RowError } from '@trm/domain/imports/row-error';
import type { SourceRow } from '@trm/domain/imports/schemas';
import type { Task } from '@trm/domain/tasks/schemas';
import { sql } from 'kysely';
import type { ReadContext } from '../db/selection';
import type { Write } from '../db/write';
import { computeRowFingerprint } from './duplicates';

export interface RowOutcome extends SourceRow {
  result: Task | RowError;
}

export function insertOutcomes({ buffer, orgId }: Write, batchId: string, outcomes: readonly RowOutcome[]): void {
  const rows = outcomes.map(({ row, cells, result }) => {
    const isError = result instanceof RowError;
    return {
      orgId,
      batchId,
      row,
      cells,
      taskId: isError ? null : result.id,
      fingerprint: isError ? null : computeRowFingerprint({ row, cells }),
      errorCode: isError ? result.code : null,
      errorReason: isError ? result.reason : null,
    };
  });
  buffer.insertRows('importRows', rows);
}

/** Loads all rows of the batch `batchId`, pending ones included. The caller checks that the actor may see it. */
export async function loadBatchRows({ db, actor }: ReadContext, batchId: string): Promise<BatchRow[]> {
  const isInBatch = sql`org_id = ${actor.orgId} and batch_id = ${batchId}`;
  const { rows } = await sql<BatchRow>`
    select "row", cells, task_id, error_reason from import_rows where ${isInBatch}
    union all
    select "row", cells, null, null
    from import_chunks, json_to_recordset("rows") as pending ("row" integer, cells json) where ${isInBatch}
    order by "row"
  `.execute(db);
  return rows;
}
