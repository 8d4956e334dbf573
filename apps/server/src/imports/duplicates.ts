import { hash } from 'node:crypto';
import type { Duplicates, SourceRow } from '@trm/domain/imports/schemas';
import { dropRightWhile } from 'es-toolkit';
import { sql } from 'kysely';
import type { ReadContext } from '../db/selection';

// 132 bits.
const FINGERPRINT_LENGTH = 22;

export function computeFingerprint(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, FINGERPRINT_LENGTH);
}

/** Ignores padding and trailing blank cells, which differ between a CSV file and a workbook. */
export function computeRowFingerprint({ cells }: SourceRow): string {
  const trimmedCells = cells.map((cell) => cell.trim());
  return computeFingerprint(dropRightWhile(trimmedCells, (cell) => cell === ''));
}

/**
 * Finds those of `rows` that already made a task that is not cancelled, and the latest batch that did so.
 * Colleagues' batches count too, since two managers may import the same export.
 */
export async function findDuplicates(
  { db, actor }: ReadContext,
  rows: readonly SourceRow[],
): Promise<Duplicates | null> {
  // Task ids are time-ordered.
  const { rows: matches } = await sql<{ row: number; batchId: string }>`
    select source."row", earlier.batch_id
    from unnest(${rows.map(({ row }) => row)}::integer[], ${rows.map(computeRowFingerprint)}::text[])
      as source ("row", fingerprint)
    cross join lateral (
      select batch_id, task_id from import_rows
      where org_id = ${actor.orgId} and fingerprint = source.fingerprint and task_id is not null
        and (select status from tasks where org_id = import_rows.org_id and id = task_id) <> 'cancelled'
      order by task_id desc limit 1
    ) as earlier
    order by earlier.task_id
  `.execute(db);
  const latestMatch = matches.at(-1);
  if (!latestMatch) return null;

  const batch = await db
    .selectFrom('importBatches')
    .select(['id', 'creatorId', 'fileName', 'createdAt'])
    .where('orgId', '=', actor.orgId)
    .where('id', '=', latestMatch.batchId)
    .executeTakeFirstOrThrow();
  return { batch, rows: matches.map(({ row }) => row) };
}
