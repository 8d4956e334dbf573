import { addMilliseconds } from '@trm/domain/durations';
import { listReminders, REMINDER_LEAD_TIME_MS } from '@trm/domain/notifications/reminders';
import { ACTIVE_STATUSES } from '@trm/domain/tasks/status';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { isAnyOf } from '../db/expressions';
import type { Tables } from '../db/tables';
import type { Write } from '../db/write';
import { selectHistory } from '../history/queries';

/** Reads one day's range of the (org_id, due_at) index, however many tasks the organisation has. */
function selectUnclaimedTasks(
  db: Database,
  orgId: string | Expression<string>,
  now: string,
): SelectQueryBuilder<Tables, 'tasks', Tables['reminderClaims']> {
  return db
    .selectFrom('tasks')
    .select(['orgId', 'dueAt', 'id as taskId'])
    .where('orgId', '=', orgId)
    .where('dueAt', '>', now)
    .where('dueAt', '<=', addMilliseconds(now, REMINDER_LEAD_TIME_MS))
    .where('status', 'in', ACTIVE_STATUSES)
    .except(db.selectFrom('reminderClaims').select(['orgId', 'dueAt', 'taskId']).where('orgId', '=', orgId));
}

export function listOrganisationsToRemind(db: Database, now: string): Promise<{ orgId: string }[]> {
  return db
    .selectFrom('organisations')
    .select('id as orgId')
    .where((eb) => eb.exists(selectUnclaimedTasks(db, sql.ref('organisations.id'), now)))
    .execute();
}

/** Queues the reminders whose time has come. Of two concurrent runs, only one claims each task. */
export async function queueDueReminders(write: Write): Promise<void> {
  const { db, orgId, now } = write;
  await db.deleteFrom('reminderClaims').where('orgId', '=', orgId).where('dueAt', '<', now).execute();
  const claims = await db
    .insertInto('reminderClaims')
    .columns(['orgId', 'dueAt', 'taskId'])
    .expression(selectUnclaimedTasks(db, orgId, now))
    .onConflict((conflict) => conflict.doNothing())
    .returning('taskId')
    .execute();

  const taskIds = claims.map(({ taskId }) => taskId);
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'title', 'assigneeId', 'status', 'dueAt', 'batchId', selectHistory('tasks').as('history')])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', taskIds))
    .execute();
  for (const { memberId, message } of listReminders(tasks)) write.queueNotification(memberId, message);
}
