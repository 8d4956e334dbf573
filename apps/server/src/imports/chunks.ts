import { IMPORT_CHUNK_SIZE } from '@trm/domain/imports/limits';
import { chunk, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Write } from '../db/write';
import type { PendingRow } from './tables';

interface TakenChunk {
  rows: PendingRow[];
  hasMore: boolean;
}

/** Stores `pendingRows` in the chunks in which they will be generated. */
export function insertChunks({ buffer, orgId }: Write, batchId: string, pendingRows: readonly PendingRow[]): void {
  const chunks = chunk(sortBy(pendingRows, ['row']), IMPORT_CHUNK_SIZE).map((rows) => ({
    orgId,
    batchId,
    firstRow: rows[0]?.row,
    assigneeIds: rows.map(({ plannedTask }) => plannedTask.assigneeId),
    rows,
  }));
  buffer.insertRows('importChunks', chunks);
}

/** Deletes the batch's first chunk and returns it. The same write must insert an outcome for each of its rows. */
export async function takeFirstChunk({ db, orgId }: Write, batchId: string): Promise<TakenChunk | undefined> {
  const chunks = sql`import_chunks where org_id = ${orgId} and batch_id = ${batchId}`;
  const { rows } = await sql<TakenChunk>`
    delete from ${chunks} and first_row = (select min(first_row) from ${chunks})
    returning "rows", (select count(*) > 1 from ${chunks}) as has_more
  `.execute(db);
  return rows[0];
}

/** Like `takeFirstChunk`, for all of the batch's chunks. */
export async function takePendingRows({ db, orgId }: Write, batchId: string): Promise<PendingRow[]> {
  const chunks = await db
    .deleteFrom('importChunks')
    .where('orgId', '=', orgId)
    .where('batchId', '=', batchId)
    .returning('rows')
    .execute();
  return chunks.flatMap(({ rows }) => rows);
}
