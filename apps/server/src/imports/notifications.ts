import type { Task } from '@trm/domain/tasks/schemas';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Write } from '../db/write';

/**
 * Notifies each assignee whose first tasks of the batch are among `tasks`, whose rows must already be updated.
 * That is one message per assignee, however the batch is chunked or resumed.
 */
export async function notifyNewAssignees(
  write: Write,
  batchId: string,
  tasks: readonly Task[],
  creatorName: string,
): Promise<void> {
  const { rows: newAssignees } = await sql<{ assigneeId: string; taskCount: number }>`
    select planned_task ->> 'assigneeId' as assignee_id, count(*) as task_count from import_rows
    where org_id = ${write.orgId} and batch_id = ${batchId} and error_code is null
    group by assignee_id
    having every(task_id is null or task_id = any(${tasks.map(({ id }) => id)}))
  `.execute(write.db);
  const taskCounts = new Map(newAssignees.map(({ assigneeId, taskCount }) => [assigneeId, taskCount]));

  for (const { assigneeId, title } of uniqBy(tasks, (task) => task.assigneeId)) {
    const taskCount = taskCounts.get(assigneeId);
    if (taskCount === undefined) continue;
    const text =
      taskCount === 1
        ? { title: `New task from ${creatorName}`, body: title }
        : { title: `${taskCount} new tasks from ${creatorName}`, body: `${title} and ${taskCount - 1} more` };
    write.queueNotification(assigneeId, { ...text, data: { kind: 'task_assigned', batchId } });
  }
}
