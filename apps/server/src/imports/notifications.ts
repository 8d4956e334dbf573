import type { Task } from '@trm/domain/tasks/schemas';
import { countBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Write } from '../db/write';

/**
 * Maps those of `assigneeIds` who have no task of the batch yet to their count of rows in its remaining chunks.
 * Notifying only them makes one message per assignee, however the batch is chunked or resumed.
 */
export async function findNewAssignees(
  { db, orgId }: Write,
  batchId: string,
  assigneeIds: readonly string[],
): Promise<Map<string, number>> {
  const isInBatch = sql`org_id = ${orgId} and batch_id = ${batchId}`;
  const { rows } = await sql<{ id: string; pendingCount: number }>`
    select id, count(pending.id) as pending_count
    from (select unnest(${assigneeIds}::uuid[]) except select assignee_id from tasks where ${isInBatch}) as assignee (id)
    left join (select unnest(assignee_ids) from import_chunks where ${isInBatch}) as pending (id) using (id)
    group by id
  `.execute(db);
  return new Map(rows.map(({ id, pendingCount }) => [id, pendingCount]));
}

interface GeneratedChunk {
  batchId: string;
  creatorName: string;
  tasks: readonly Task[];
  /** The result of `findNewAssignees` before `tasks` were inserted. */
  pendingCounts: ReadonlyMap<string, number>;
}

export function notifyNewAssignees(write: Write, { batchId, creatorName, tasks, pendingCounts }: GeneratedChunk): void {
  const generatedCounts = countBy(tasks, (task) => task.assigneeId);
  for (const { assigneeId, title } of uniqBy(tasks, (task) => task.assigneeId)) {
    const pendingCount = pendingCounts.get(assigneeId);
    if (pendingCount === undefined) continue;
    const taskCount = (generatedCounts[assigneeId] ?? 0) + pendingCount;
    const text =
      taskCount === 1
        ? { title: `New task from ${creatorName}`, body: title }
        : { title: `${taskCount} new tasks from ${creatorName}`, body: `${title} and ${taskCount - 1} more` };
    write.queueNotification(assigneeId, { ...text, data: { kind: 'task_assigned', batchId } });
  }
}
