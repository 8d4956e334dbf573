import { buildPlannedTask } from '@trm/domain/imports/generate';
import { IMPORT_CHUNK_SIZE } from '@trm/domain/imports/limits';
import { RowError } from '@trm/domain/imports/row-error';
import type { PlannedTask } from '@trm/domain/imports/schemas';
import { assertPermission, type Actor } from '@trm/domain/members/permissions';
import type { Task } from '@trm/domain/tasks/schemas';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import { runMemberWrite, type MemberWrite, type Write } from '../db/write';
import { selectTemplates } from '../forms/queries';
import { lockMembers } from '../members/queries';
import type { Services } from '../services';
import { insertTasks } from '../tasks/persistence';
import { notifyNewAssignees } from './notifications';
import { getStoredBatch, isPendingRow } from './queries';

interface RowOutcome {
  row: number;
  result: Task | RowError;
}

/** Every write to a batch holds this lock, so concurrent attempts cannot generate a row twice. */
export function getBatchLockName(batchId: string): string {
  return `import:${batchId}`;
}

async function loadPendingTasks({ db, orgId }: Write, batchId: string, limit: number): Promise<PlannedTask[]> {
  const rows = await db
    .selectFrom('importRows')
    .select('plannedTask')
    .where('orgId', '=', orgId)
    .where('batchId', '=', batchId)
    .where(isPendingRow)
    .orderBy('row')
    .limit(limit)
    .execute();
  return compact(rows.map(({ plannedTask }) => plannedTask));
}

async function saveOutcomes({ db, orgId }: Write, batchId: string, outcomes: readonly RowOutcome[]): Promise<void> {
  const records = outcomes.map(({ row, result }) =>
    result instanceof RowError ? { row, code: result.code, reason: result.reason } : { row, id: result.id },
  );
  await sql`
    update import_rows set task_id = outcome.id, error_code = outcome.code, error_reason = outcome.reason
    from json_to_recordset(${JSON.stringify(records)}) as outcome ("row" integer, id uuid, code text, reason text)
    where org_id = ${orgId} and batch_id = ${batchId}
      and import_rows."row" = any(${outcomes.map(({ row }) => row)}) and import_rows."row" = outcome."row"
  `.execute(db);
}

/** Generates the next `IMPORT_CHUNK_SIZE` pending rows, and returns whether more remain. */
async function generateChunk(write: MemberWrite, batchId: string): Promise<boolean> {
  assertPermission(write.actor, 'reviewTasks');
  const [{ creatorId }, pendingTasks] = await Promise.all([
    getStoredBatch(write, batchId),
    loadPendingTasks(write, batchId, IMPORT_CHUNK_SIZE + 1),
  ]);
  const chunk = pendingTasks.slice(0, IMPORT_CHUNK_SIZE);
  if (chunk.length === 0) return false;

  const templateIds = uniq(compact(chunk.map(({ templateId }) => templateId)));
  const [members, templates] = await Promise.all([
    lockMembers(write, uniq([creatorId, ...chunk.map(({ assigneeId }) => assigneeId)])),
    selectTemplates(write.db, write.orgId).where(isAnyOf('id', templateIds)).execute(),
  ]);
  // The tasks belong to the batch's creator, also when an admin resumes it.
  const creator = members.get(creatorId) ?? write.actor;

  const outcomes = chunk.map((plannedTask) => ({
    row: plannedTask.row,
    result: buildPlannedTask(plannedTask, {
      now: write.now,
      createId: write.createId,
      actor: creator,
      assignee: members.get(plannedTask.assigneeId),
      template: templates.find(({ id }) => id === plannedTask.templateId),
      origin: { batchId },
    }),
  }));
  const tasks = outcomes.flatMap(({ result }) => (result instanceof RowError ? [] : [result]));
  insertTasks(write, tasks);
  // One round trip. The statements run in this order.
  await Promise.all([saveOutcomes(write, batchId, outcomes), notifyNewAssignees(write, batchId, tasks, creator.name)]);
  return pendingTasks.length > chunk.length;
}

/** Generates up to `chunkLimit` chunks, each in its own transaction. Returns the organisation's version after the last. */
export async function generateTasks(
  services: Services,
  actor: Actor,
  batchId: string,
  chunkLimit = Infinity,
): Promise<number> {
  const options = { orgId: actor.orgId, actorId: actor.id, lockName: getBatchLockName(batchId) };
  for (let chunkCount = 1; ; chunkCount++) {
    const { outcome: hasMore, version } = await runMemberWrite(services, options, (write) =>
      generateChunk(write, batchId),
    );
    if (!hasMore || chunkCount === chunkLimit) return version;
  }
}
