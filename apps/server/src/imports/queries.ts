import type { ErrorRow, ImportBatch } from '@trm/domain/imports/schemas';
import type { Page, PageQuery } from '@trm/domain/pagination';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import { sql, type SelectQueryBuilder, type Selectable, type SqlBool } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../db/pagination';
import { applySelection, requireRecord, type ReadContext, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import { isVisibleBatch } from './visibility';

const positionSchema = z.tuple([instantSchema, idSchema]);

const batchRows = sql`import_rows where org_id = import_batches.org_id and batch_id = import_batches.id`;
const pendingCount = sql<number>`(
  select coalesce(sum(cardinality(assignee_ids)), 0) from import_chunks
  where org_id = import_batches.org_id and batch_id = import_batches.id
)`;
const errorRows = sql<ErrorRow[]>`(
  select coalesce(json_agg(json_build_object('row', "row", 'code', error_code, 'reason', error_reason) order by "row"), '[]')
  from ${batchRows} and error_code is not null
)`;
const statusCounts = sql<ImportBatch['statusCounts']>`(
  select coalesce(json_object_agg(status, task_count), '{}') from (
    select status, count(*) as task_count from tasks
    where org_id = import_batches.org_id and batch_id = import_batches.id group by status
  ) as counts
)`;

function selectBatches({ db, actor }: ReadContext): SelectQueryBuilder<Tables, 'importBatches', ImportBatch> {
  return db
    .selectFrom('importBatches')
    .select(['id', 'orgId', 'creatorId', 'fileName', 'mappingId', 'createdAt'])
    .select([
      sql<number>`(select count(*) from ${batchRows}) + ${pendingCount}`.as('rowCount'),
      sql<number>`(select count(task_id) from ${batchRows})`.as('createdCount'),
      pendingCount.as('pendingCount'),
      errorRows.as('errorRows'),
      statusCounts.as('statusCounts'),
    ])
    .where(isVisibleBatch(actor));
}

export const loadBatches: RecordLoader<ImportBatch> = (context, selection) =>
  applySelection(selectBatches(context), selection).execute();

export async function getBatch(context: ReadContext, batchId: string): Promise<ImportBatch> {
  return requireRecord(await loadBatches(context, { ids: [batchId] }), 'import');
}

/** Returns the batch's own row, without its counts, or throws a 404. */
export async function getStoredBatch(
  { db, actor }: ReadContext,
  batchId: string,
): Promise<Selectable<Tables['importBatches']>> {
  const query = db.selectFrom('importBatches').selectAll().where(isVisibleBatch(actor)).where('id', '=', batchId);
  return requireRecord(await query.execute(), 'import');
}

/** Lists batches, newest first. */
export async function listBatches(context: ReadContext, { cursor, limit }: PageQuery): Promise<Page<ImportBatch>> {
  let query = selectBatches(context)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, positionSchema);
    query = query.where(sql<SqlBool>`(created_at, id) < (${createdAt}, ${id})`);
  }
  return buildPage(await query.execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}
