import { addMilliseconds } from '@trm/domain/durations';
import type { Page } from '@trm/domain/pagination';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import type { Task, TaskCount, TaskFilter, TaskListQuery, TaskSummary } from '@trm/domain/tasks/schemas';
import { FINISHED_STATUSES } from '@trm/domain/tasks/status';
import { sql, type SqlBool } from 'kysely';
import { applySelection, type ReadContext, type RecordLoader } from '../db/selection';
import { selectAttempts, selectHistory } from '../history/queries';
import { matchesTaskFilter } from './filters';
import { paginateTasks, type TaskQuery } from './pagination';
import { isVisibleTask, OWNER_COLUMNS } from './visibility';

const DETAIL_COLUMNS = [selectAttempts('tasks').as('attempts'), selectHistory('tasks').as('history')] as const;
const IS_FINISHED = sql`status in (${sql.join(FINISHED_STATUSES.map((status) => sql.lit(status)))})`;

export function selectVisibleTasks({ db, actor }: ReadContext, filter?: TaskFilter): TaskQuery<object> {
  return db.selectFrom('tasks').where(isVisibleTask(actor, filter));
}

function selectTaskDetails(context: ReadContext): TaskQuery<Task> {
  return selectVisibleTasks(context).selectAll('tasks').select(DETAIL_COLUMNS);
}

export const loadTasks: RecordLoader<Task> = (context, selection) =>
  applySelection(selectTaskDetails(context), selection).execute();

/** The tasks that belong in the actor's device cache: their own, unless finished long ago. */
export const loadCachedTasks: RecordLoader<Task> = (context, selection) => {
  const { actor, now } = context;
  const retainedSince = addMilliseconds(now, -CACHE_RETENTION_MS);
  // Multiplied out, so that each alternative matches one partial index.
  const alternatives = OWNER_COLUMNS.flatMap((column) => [
    sql`${sql.ref(column)} = ${actor.id} and not ${IS_FINISHED}`,
    sql`${sql.ref(column)} = ${actor.id} and ${IS_FINISHED} and updated_at > ${retainedSince}`,
  ]);
  const tasks = selectTaskDetails(context).where(sql<SqlBool>`(${sql.join(alternatives, sql` or `)})`);
  return applySelection(tasks, selection).execute();
};

export function listTasks(context: ReadContext, query: TaskListQuery): Promise<Page<TaskSummary>> {
  return paginateTasks(context, selectVisibleTasks(context, query).selectAll('tasks'), query);
}

export function countTasks(context: ReadContext, filter: TaskFilter): Promise<TaskCount> {
  return selectVisibleTasks(context, filter)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(matchesTaskFilter(filter, context.now))
    .executeTakeFirstOrThrow();
}
